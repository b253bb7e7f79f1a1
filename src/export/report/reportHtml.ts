import { REFERENCE_SOURCE } from '../../constants/legalText';
import { getCompletionPercent } from '../../domain/adherence/completion';
import {
  getLifeStageOnDate,
  listLifeStagePeriods,
} from '../../domain/nutrients/lifeStages';
import type {
  ReportSummary,
  SupplementSummary,
} from '../../domain/report/reportSummary';
import { formatMissingRecords } from '../../helpers/damage.helper';
import { formatDate, formatDateRange } from '../../helpers/date.helper';
import {
  formatAgeBand,
  LIFE_STAGE_NAMES,
  SEX_NAMES,
} from '../../helpers/profile.helper';
import {
  formatCount,
  formatPercent,
  joinDetails,
} from '../../helpers/text.helper';
import type { DateRange } from '../../types/primitive.type';
import { renderDocument, renderHtml, type Markup } from './markup';
import { renderExcesses } from './reportExcesses';
import { formatCompletionCounts, type ReportFormat } from './reportFormat';
import { renderNutrientTable } from './reportNutrients';
import { renderSafety } from './reportSafety';
import { REPORT_STYLES } from './reportStyles';
import { renderSupplementTable } from './reportSupplements';
import { renderUpcomingChanges } from './reportUpcoming';

const NO_RECORDS_NOTICE = renderHtml`<p class="notice"><b>There are no records for this period.</b></p>`;

/** "Pregnant", or "Pregnant, then breastfeeding from Jan 5". */
function describeLifeStages(
  range: DateRange,
  { profile, today }: ReportFormat,
): string {
  const laterTexts = listLifeStagePeriods(profile).flatMap(
    ({ lifeStage, startDate }) =>
      startDate !== null &&
      range.startDate < startDate &&
      startDate <= range.endDate
        ? `${LIFE_STAGE_NAMES[lifeStage].toLowerCase()} from ${formatDate(startDate, 'short', today)}`
        : [],
  );
  return [
    LIFE_STAGE_NAMES[getLifeStageOnDate(profile, range.startDate)],
    ...laterTexts,
  ].join(', then ');
}

function renderHeader({ range }: ReportSummary, format: ReportFormat): Markup {
  const { profile } = format;
  const person = joinDetails([
    SEX_NAMES[profile.sex],
    `Age ${formatAgeBand(profile.birthDate, range.endDate)}`,
    profile.sex === 'female' && describeLifeStages(range, format),
  ]);
  // The app stores no name, and a clinician needs one to file the report.
  return renderHtml`<header>
    <div><h1>Supplement report</h1><p><b>${formatDateRange(range)}</b></p></div>
    <div><p class="name-field">Name</p><p>${person}</p></div>
  </header>`;
}

/** Omitted when no dose was scheduled, since a streak of 0 would mislead. */
function renderAdherence(
  { completion, endingStreak, longestStreak }: ReportSummary,
  format: ReportFormat,
): Markup | false {
  const percent = getCompletionPercent(completion);
  return (
    percent !== null &&
    renderHtml`<section class="figures">
      <p>${formatPercent(percent)}<small>Completion: ${formatCompletionCounts(completion, format)} scheduled doses</small></p>
      <p>${formatCount(endingStreak, 'day')}<small>Streak at the end of the period</small></p>
      <p>${formatCount(longestStreak, 'day')}<small>Longest streak until then</small></p>
    </section>`
  );
}

function renderSupplementSections(
  { supplements, range }: ReportSummary,
  format: ReportFormat,
): Markup {
  const renderSection = (
    title: string,
    summaries: SupplementSummary[],
  ): Markup =>
    renderHtml`<h2>${title}</h2>${renderSupplementTable(summaries, range, format)}`;
  if (supplements.length === 0) {
    return renderSection('Supplements', []);
  }
  const ongoing = supplements.filter(({ isOngoing }) => isOngoing);
  const ended = supplements.filter(({ isOngoing }) => !isOngoing);
  return renderHtml`${ongoing.length > 0 && renderSection(`Supplements in use (${ongoing.length})`, ongoing)}
    ${ended.length > 0 && renderSection(`Paused or ended in this period (${ended.length})`, ended)}`;
}

function renderMissingRecords({
  missingRecords,
}: ReportSummary): Markup | false {
  return (
    missingRecords.length > 0 &&
    renderHtml`<p class="notice"><b>Some records were damaged.</b> This report lacks ${formatMissingRecords(missingRecords)}.</p>`
  );
}

function renderQuestions({ profile }: ReportFormat): Markup | false {
  const questions = profile.visitQuestions.trim();
  return (
    questions !== '' &&
    renderHtml`<h2>Questions for my visit</h2><p class="questions">${questions}</p>`
  );
}

export function renderReportHtml(
  summary: ReportSummary,
  format: ReportFormat,
): string {
  const nutrientSection =
    summary.nutrients.length > 0 &&
    renderHtml`<h2>Nutrients taken from supplements</h2>${renderNutrientTable(summary, format)}`;
  const body = renderHtml`${renderHeader(summary, format)}
        ${renderMissingRecords(summary)}
${renderExcesses(summary, format)}
        ${summary.hasRecords ? renderAdherence(summary, format) : NO_RECORDS_NOTICE}
        ${renderSupplementSections(summary, format)}
        ${renderUpcomingChanges(summary.upcomingChanges, format)}
${renderSafety(summary.findings, format)}
        ${nutrientSection}
${renderQuestions(format)}
        <footer>
          <p>Self-reported: a dose that was not logged counts as not taken. A streak counts days on which every scheduled dose was taken. Food, drink and medicines are not counted. ${REFERENCE_SOURCE}</p>
          <p>Made with Vitasprig on ${formatDate(format.today, 'long')}. For information only, not for diagnosis or treatment.</p>
        </footer>`;
  return renderDocument('Supplement report', REPORT_STYLES, body);
}
