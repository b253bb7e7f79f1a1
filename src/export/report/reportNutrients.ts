import { compact, sortBy } from 'es-toolkit/array';
import type { NutrientSummary } from '../../domain/report/nutrientSummaries';
import type { ReportSummary } from '../../domain/report/reportSummary';
import { formatAmount } from '../../helpers/number.helper';
import {
  formatNameInSentence,
  formatTargetAmount,
} from '../../helpers/nutrient.helper';
import { formatCount, NO_VALUE } from '../../helpers/text.helper';
import type { NutrientLimit } from '../../types/nutrient.type';
import type { Decimal } from '../../types/primitive.type';
import { renderHtml, type Markup } from './markup';
import type { ReportFormat } from './reportFormat';

function hasLimitNote({
  limits,
  highestIntake,
  highestLimitIntake,
}: NutrientSummary): boolean {
  return limits.length > 0 && highestLimitIntake !== highestIntake;
}

function renderReference(amountText: string, kind = ''): Markup {
  return renderHtml`<div>${amountText}<span class="kind">${kind}</span></div>`;
}

/** The only US guidance is sodium's Chronic Disease Risk Reduction intake. */
function abbreviateLimit({ authority, kind }: NutrientLimit): string {
  if (authority === 'EFSA') {
    return authority;
  }
  return kind === 'UL' ? kind : 'CDRR';
}

function renderNutrientRow(
  summary: NutrientSummary,
  { locale }: ReportFormat,
): Markup {
  const { nutrient, average, highestIntake, targetDayCount, excesses } =
    summary;
  const formatTotal = (amount: Decimal): string =>
    formatTargetAmount(amount, nutrient, locale);
  const targets = summary.targets.map(({ amount, kind }) =>
    renderReference(formatTotal(amount), kind),
  );
  const limits = summary.limits.map(limit =>
    renderReference(
      formatAmount(limit.amount, nutrient.unit, locale),
      abbreviateLimit(limit),
    ),
  );
  const isOver = excesses.length > 0;
  return renderHtml`<tr class="${isOver && 'over'}">
    <td>${nutrient.name}${hasLimitNote(summary) && '*'}${isOver && renderHtml`<span class="badge">Over</span>`}</td>
    <td>${average ? formatTotal(average.intakeTowardTarget) : NO_VALUE}</td>
    <td>${formatTotal(highestIntake)}</td>
    <td>${targets.length > 0 ? targets : renderReference(NO_VALUE)}</td>
    <td>${targets.length > 0 && average ? targetDayCount : NO_VALUE}</td>
    <td>${limits.length > 0 ? limits : renderReference('None set')}</td>
    <td>${limits.length > 0 ? excesses.length : NO_VALUE}</td>
  </tr>`;
}

function listNotes(
  nutrients: readonly NutrientSummary[],
  { locale }: ReportFormat,
): string[] {
  const amounts = nutrients
    .filter(hasLimitNote)
    .map(
      ({ nutrient, highestLimitIntake }) =>
        `${formatNameInSentence(nutrient)} ${formatAmount(highestLimitIntake, nutrient.unit, locale)}`,
    );
  return compact([
    amounts.length > 0 &&
      `* The limit counts the forms of this nutrient differently. Highest day toward the limit: ${amounts.join('; ')}.`,
    nutrients.some(
      ({ targets, limits }) => targets.length > 1 || limits.length > 1,
    ) &&
      'A target or limit that changed with age or life stage is listed in that order. Each day is compared with its own.',
  ]);
}

/** The nutrients that were over their limit come first. */
export function renderNutrientTable(
  { nutrients, finishedDayCount }: ReportSummary,
  format: ReportFormat,
): Markup {
  const rows = sortBy(nutrients, [({ excesses }) => excesses.length === 0]).map(
    summary => renderNutrientRow(summary, format),
  );
  return renderHtml`<table class="nutrients">
    <thead><tr>
      <th>Nutrient</th>
      <th>Average of ${formatCount(finishedDayCount, 'finished day')}</th>
      <th>Highest day</th>
      <th>Target<span class="kind"></span></th>
      <th>Days met</th>
      <th>Limit<span class="kind"></span></th>
      <th>Days over</th>
    </tr></thead>
    <tbody>${rows}</tbody>
  </table>${listNotes(nutrients, format).map(note => renderHtml`<p class="note">${note}</p>`)}`;
}
