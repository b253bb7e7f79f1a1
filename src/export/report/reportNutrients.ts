import type {
  NutrientSummary,
  ReportSummary,
} from '../../domain/report/reportSummary';
import { formatAmount } from '../../helpers/number.helper';
import {
  formatIntake,
  formatNameInSentence,
  formatTargetAmount,
} from '../../helpers/nutrient.helper';
import { formatCount, NO_VALUE } from '../../helpers/text.helper';
import type {
  NutrientLimit,
  NutrientReference,
} from '../../types/nutrient.type';
import { renderHtml, type Markup } from './markup';
import type { ReportFormat } from './reportFormat';

function hasLimitNote({
  average,
  highestIntake,
  highestLimitIntake,
}: NutrientSummary): boolean {
  return average.limit !== null && highestLimitIntake !== highestIntake;
}

function renderTarget(
  { nutrient, target }: NutrientReference,
  { locale }: ReportFormat,
): Markup {
  const amount = target
    ? formatTargetAmount(target.amount, nutrient, locale)
    : NO_VALUE;
  return renderHtml`${amount}<span class="kind">${target && target.kind}</span>`;
}

/** The only US guidance is sodium's Chronic Disease Risk Reduction intake. */
function abbreviateLimit({ authority, kind }: NutrientLimit): string {
  if (authority === 'EFSA') {
    return authority;
  }
  return kind === 'UL' ? kind : 'CDRR';
}

function renderLimit(
  { nutrient, limit }: NutrientReference,
  { locale }: ReportFormat,
): Markup {
  const amount = limit
    ? formatAmount(limit.amount, nutrient.unit, locale)
    : 'None set';
  const kind = limit && abbreviateLimit(limit);
  return renderHtml`${amount}<span class="kind">${kind}</span>`;
}

function renderNutrientRow(
  summary: NutrientSummary,
  format: ReportFormat,
): Markup {
  const { average, highestIntake, overLimitDayCount } = summary;
  const { nutrient, limit } = average;
  return renderHtml`<tr class="${overLimitDayCount > 0 && 'over'}">
    <td>${nutrient.name}${hasLimitNote(summary) && '*'}${overLimitDayCount > 0 && renderHtml`<span class="badge">Over</span>`}</td>
    <td>${formatIntake(average, format.locale)}</td>
    <td>${formatTargetAmount(highestIntake, nutrient, format.locale)}</td>
    <td>${renderTarget(average, format)}</td>
    <td>${renderLimit(average, format)}</td>
    <td>${limit ? overLimitDayCount : NO_VALUE}</td>
  </tr>`;
}

function renderLimitNote(
  nutrients: readonly NutrientSummary[],
  { locale }: ReportFormat,
): Markup | false {
  const amounts = nutrients
    .filter(hasLimitNote)
    .map(
      ({ average: { nutrient }, highestLimitIntake }) =>
        `${formatNameInSentence(nutrient)} ${formatAmount(highestLimitIntake, nutrient.unit, locale)}`,
    );
  return (
    amounts.length > 0 &&
    renderHtml`<p class="note">* The limit counts the forms of this nutrient differently. Highest day toward the limit: ${amounts.join('; ')}.</p>`
  );
}

/** The nutrients that were over their limit come first. */
export function renderNutrientTable(
  { nutrients, trackedDayCount }: ReportSummary,
  format: ReportFormat,
): Markup {
  const rows = [
    ...nutrients.filter(({ overLimitDayCount }) => overLimitDayCount > 0),
    ...nutrients.filter(({ overLimitDayCount }) => overLimitDayCount === 0),
  ].map(summary => renderNutrientRow(summary, format));
  return renderHtml`<table class="nutrients">
    <thead><tr>
      <th>Nutrient</th>
      <th>Daily average, ${formatCount(trackedDayCount, 'day')}</th>
      <th>Highest day</th>
      <th>Target<span class="kind"></span></th>
      <th>Limit<span class="kind"></span></th>
      <th>Days over</th>
    </tr></thead>
    <tbody>${rows}</tbody>
  </table>${renderLimitNote(nutrients, format)}`;
}
