import { REFERENCE_SOURCE } from '../../constants/legalText';
import { getCompletionPercent } from '../../domain/adherence/completion';
import type {
  ReportSummary,
  SupplementSummary,
} from '../../domain/report/reportSummary';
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
import { renderDocument, renderHtml, type Markup } from './markup';
import { renderExcesses } from './reportExcesses';
import { formatCompletionCounts, type ReportFormat } from './reportFormat';
import { renderNutrientTable } from './reportNutrients';
import { renderSafety } from './reportSafety';
import { REPORT_STYLES } from './reportStyles';
import { renderSupplementTable } from './reportSupplements';

const NO_RECORDS_NOTICE = renderHtml`<p class="notice"><b>There are no records for this period.</b></p>`;

function renderHeader(
  { range }: ReportSummary,
  { profile, today }: ReportFormat,
): Markup {
  const person = joinDetails([
    SEX_NAMES[profile.sex],
    `Age ${formatAgeBand(profile.birthDate, today)}`,
    profile.sex === 'female' && LIFE_STAGE_NAMES[profile.lifeStage],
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
      <p>${formatCount(longestStreak, 'day')}<small>Longest streak in the period</small></p>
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

export function renderReportHtml(
  summary: ReportSummary,
  format: ReportFormat,
): string {
  const nutrientSection =
    summary.nutrients.length > 0 &&
    renderHtml`<section><h2>Nutrients taken from supplements</h2>${renderNutrientTable(summary, format)}</section>`;
  const body = renderHtml`${renderHeader(summary, format)}
        ${renderExcesses(summary, format)}
        ${summary.hasRecords ? renderAdherence(summary, format) : NO_RECORDS_NOTICE}
        ${renderSupplementSections(summary, format)}
        ${renderSafety(summary.findings, format)}
        ${nutrientSection}
        <footer>
          <p>Self-reported: a dose that was not logged counts as not taken. A streak counts days on which every scheduled dose was taken. Food, drink and medicines are not counted. Each day is compared with its own limits; the table shows those of the last day. ${REFERENCE_SOURCE}</p>
          <p>Made with Vitasprig on ${formatDate(format.today, 'long')}. For information only, not for diagnosis or treatment.</p>
        </footer>`;
  return renderDocument('Supplement report', REPORT_STYLES, body);
}
