import { REFERENCE_SOURCE } from '../constants/legalText';
import { getCompletionPercent } from '../domain/adherence';
import type { ReportSummary } from '../domain/reportSummary';
import { formatDate, formatDateRange } from '../helpers/date.helper';
import {
  formatAgeBand,
  LIFE_STAGE_NAMES,
  SEX_NAMES,
} from '../helpers/profile.helper';
import {
  formatCount,
  formatPercent,
  joinDetails,
} from '../helpers/text.helper';
import { markup, type Markup } from './markup';
import type { ReportFormat } from './reportFormat';
import { renderExcesses, renderNutrientTable } from './reportNutrients';
import { REPORT_STYLES } from './reportStyles';
import { renderSupplementTable } from './reportSupplements';

const NO_RECORDS_NOTICE = markup`<p class="notice"><b>There are no records for this period.</b></p>`;

function renderHeader(
  { range }: ReportSummary,
  { profile, today }: ReportFormat,
): Markup {
  const person = joinDetails([
    SEX_NAMES[profile.sex],
    `Age ${formatAgeBand(profile.birthDate, today)}`,
    profile.sex === 'female' && LIFE_STAGE_NAMES[profile.lifeStage],
  ]);
  return markup`<header>
    <h1>Supplement report</h1>
    <p><b>${formatDateRange(range)}</b></p>
    <p>${person}</p>
  </header>`;
}

function renderAdherence({
  completion,
  endingStreak,
  longestStreak,
}: ReportSummary): Markup {
  const percent = formatPercent(getCompletionPercent(completion));
  const doses = `${completion.takenCount} of ${formatCount(completion.dueCount, 'dose')}`;
  return markup`<h2>Adherence</h2>
    <table class="figures"><tr>
      <td>${percent}<small>Completion: ${doses}</small></td>
      <td>${formatCount(endingStreak, 'day')}<small>Streak at the end of the period</small></td>
      <td>${formatCount(longestStreak, 'day')}<small>Longest streak in the period</small></td>
    </tr></table>`;
}

/** A self-contained document. Its policy blocks scripts and every request. */
export function renderReportHtml(
  summary: ReportSummary,
  format: ReportFormat,
): string {
  const nutrientSection =
    summary.nutrients.length > 0 &&
    markup`<h2>Nutrients taken from supplements</h2>${renderNutrientTable(summary, format)}`;
  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>Supplement report</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${renderHeader(summary, format)}
        ${renderExcesses(summary, format)}
        ${summary.hasRecords ? renderAdherence(summary) : NO_RECORDS_NOTICE}
        <h2>Supplements</h2>
        ${renderSupplementTable(summary.supplements, summary.range, format)}
        ${nutrientSection}
        <footer>
          <p>Self-reported. Food, drink and medicines are not counted. Targets and limits are those of the current profile. ${REFERENCE_SOURCE}</p>
          <p>Made with Vitasprig on ${formatDate(format.today, 'long')}. For information only, not for diagnosis or treatment.</p>
        </footer>
      </body>
    </html>`.html;
}
