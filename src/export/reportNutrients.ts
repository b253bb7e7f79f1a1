import type { NutrientSummary, ReportSummary } from '../domain/reportSummary';
import { formatAmount } from '../helpers/number.helper';
import {
  formatIntake,
  formatLimitIntake,
  formatTarget,
  formatTargetAmount,
  LIMIT_NAMES,
} from '../helpers/nutrient.helper';
import { formatCount, NO_VALUE } from '../helpers/text.helper';
import type { NutrientReference } from '../types/nutrient.type';
import { markup, type Markup } from './markup';
import type { ReportFormat } from './reportFormat';

function renderExcess(
  { nutrient, limit }: NutrientReference,
  finding: string,
  { profile, locale }: ReportFormat,
): Markup {
  const limitText =
    limit &&
    `${LIMIT_NAMES[limit.kind]} ${formatAmount(limit.amount, nutrient.unit, locale)}`;
  const acceptedTotal = profile.acceptedTotals[nutrient.id];
  const advice =
    acceptedTotal !== undefined &&
    ` Marked as advised by a clinician up to ${formatAmount(acceptedTotal, nutrient.unit, locale)}.`;
  return markup`<li><b>${nutrient.name}</b> (${limitText}): ${finding}.${advice}</li>`;
}

/** Every nutrient that was taken above its limit, or is planned above it today. */
export function renderExcesses(
  summary: ReportSummary,
  format: ReportFormat,
): Markup | false {
  const takenExcesses = summary.nutrients.filter(
    ({ overLimitDayCount }) => overLimitDayCount > 0,
  );
  const takenItems = takenExcesses.map(
    ({ average, highestLimitIntake, overLimitDayCount }) => {
      const highest = formatAmount(
        highestLimitIntake,
        average.nutrient.unit,
        format.locale,
      );
      const days = `${overLimitDayCount} of ${formatCount(summary.trackedDayCount, 'day')}`;
      return renderExcess(average, `over on ${days}, up to ${highest}`, format);
    },
  );
  const plannedItems = summary.plannedExcesses
    .filter(
      ({ nutrient }) =>
        !takenExcesses.some(({ average }) => average.nutrient === nutrient),
    )
    .map(excess =>
      renderExcess(
        excess,
        `${formatLimitIntake(excess, format.locale)} planned for today`,
        format,
      ),
    );

  const items = [...takenItems, ...plannedItems];
  if (items.length === 0) {
    return (
      summary.hasRecords &&
      markup`<h2>Limits</h2><p>No nutrient was over its limit on any day.</p>`
    );
  }
  return markup`<section class="notice"><h2>Over a limit</h2><ul>${items}</ul></section>`;
}

function renderLimit(
  { nutrient, limit }: NutrientReference,
  { locale }: ReportFormat,
): Markup {
  if (!limit) {
    return markup`None set`;
  }
  const note =
    limit.kind === 'guidance' && markup`<small>EFSA guidance, not a UL</small>`;
  return markup`${formatAmount(limit.amount, nutrient.unit, locale)}${note}`;
}

function renderNutrientRow(
  {
    average,
    highestIntake,
    highestLimitIntake,
    overLimitDayCount,
  }: NutrientSummary,
  format: ReportFormat,
): Markup {
  const { nutrient, target, limit } = average;
  const { locale } = format;
  const limitNote =
    limit &&
    highestLimitIntake !== highestIntake &&
    markup`<small>${formatAmount(highestLimitIntake, nutrient.unit, locale)} toward UL</small>`;
  return markup`<tr class="${overLimitDayCount > 0 && 'over'}">
    <td>${nutrient.name}</td>
    <td>${formatIntake(average, locale)}</td>
    <td>${formatTargetAmount(highestIntake, nutrient, locale)}${limitNote}</td>
    <td>${target ? formatTarget(average, locale) : NO_VALUE}</td>
    <td>${renderLimit(average, format)}</td>
    <td>${limit ? overLimitDayCount : NO_VALUE}</td>
  </tr>`;
}

export function renderNutrientTable(
  { nutrients, trackedDayCount }: ReportSummary,
  format: ReportFormat,
): Markup {
  return markup`<table class="nutrients">
    <thead><tr>
      <th>Nutrient</th>
      <th>Daily average<small>over ${formatCount(trackedDayCount, 'day')}</small></th>
      <th>Highest day</th><th>Target</th><th>Upper limit (UL)</th><th>Days over limit</th>
    </tr></thead>
    <tbody>${nutrients.map(summary => renderNutrientRow(summary, format))}</tbody>
  </table>`;
}
