import { compact, countBy, groupBy, uniqBy } from 'es-toolkit/array';
import { getCompletionPercent } from '../../domain/adherence/completion';
import {
  compareDecimals,
  getMaxDecimal,
  getMinDecimal,
} from '../../domain/common/decimal';
import { filterDosesByBasis } from '../../domain/nutrients/nutrientTotals';
import type { SupplementSummary } from '../../domain/report/reportSummary';
import { sortDoseSlots } from '../../domain/schedule/schedule';
import { hasSameLabelAmounts } from '../../domain/supplements/labelCorrections';
import {
  formatDate,
  formatShortRange,
  formatTime,
} from '../../helpers/date.helper';
import { formatNumber, formatUnits } from '../../helpers/number.helper';
import { formatSchedulePattern } from '../../helpers/schedule.helper';
import { describeLabelRows } from '../../helpers/supplement.helper';
import {
  formatCount,
  formatPercent,
  insertNonBreakingSpaces,
} from '../../helpers/text.helper';
import type { Dose } from '../../types/history.type';
import type { DateRange, LocalDate } from '../../types/primitive.type';
import type { Phase } from '../../types/schedule.type';
import type { ServingUnitLabel, Supplement } from '../../types/supplement.type';
import { renderHtml, type Markup } from './markup';
import { formatCompletionCounts, type ReportFormat } from './reportFormat';

/** Keeps a row shorter than a page when the range spans years. */
const MAX_LISTED_PAUSE_COUNT = 3;
/** More distinct amounts are given as a range. */
const MAX_LISTED_AMOUNT_COUNT = 3;
/** A longer label is printed under its row, at the full width of the page. */
const MAX_INLINE_LABEL_ROW_COUNT = 3;

type Period = SupplementSummary['periods'][number];

function describePauses(
  { pauses, archivedAt }: Supplement,
  range: DateRange,
  today: LocalDate,
): string[] {
  const texts = pauses
    .filter(
      ({ startDate, endDate }) =>
        startDate <= range.endDate &&
        range.startDate <= (endDate ?? range.endDate),
    )
    .map(pause =>
      archivedAt !== null && pause.endDate === null
        ? `Deleted ${formatDate(pause.startDate, 'short', today)}`
        : `Paused ${formatShortRange(pause, today)}`,
    );
  const omittedCount = texts.length - MAX_LISTED_PAUSE_COUNT;
  return omittedCount > 0
    ? [formatCount(omittedCount, 'earlier pause'), ...texts.slice(omittedCount)]
    : texts;
}

/** Lines break between items, so that an amount stays with its name and unit. */
function renderItems(items: readonly string[], separator: string): Markup[] {
  return items.map(
    (item, index) =>
      renderHtml`<span class="item">${item}${index < items.length - 1 && separator}</span> `,
  );
}

function renderPortions(
  phase: Phase | null,
  servingUnitLabel: ServingUnitLabel,
  { locale }: ReportFormat,
): Markup[] {
  const slotsByPortion = groupBy(
    sortDoseSlots(phase?.doseSlots ?? []),
    ({ units, withFood }) =>
      formatUnits(units, servingUnitLabel, locale) +
      (withFood ? ' with food' : ''),
  );
  return Object.entries(slotsByPortion).map(([portion, doseSlots]) => {
    const times = doseSlots.map(({ time }) => formatTime(time, locale));
    return renderHtml`<small>${portion} at ${times.length > 1 && 'each of '}${renderItems(times, ',')}</small>`;
  });
}

/** "29 × 4 capsules" per logged amount, or "1 to 6 capsules each". */
function describeTakenAmounts(
  takenDoses: readonly Dose[],
  unitLabel: ServingUnitLabel,
  { locale }: ReportFormat,
): string[] {
  const counts = countBy(takenDoses, ({ units }) => units);
  const amounts = Object.keys(counts).sort(compareDecimals);
  if (amounts.length > MAX_LISTED_AMOUNT_COUNT) {
    return [
      `${formatNumber(amounts.reduce(getMinDecimal), locale)} to ${formatUnits(amounts.reduce(getMaxDecimal), unitLabel, locale)} each`,
    ];
  }
  return amounts.map(
    units => `${counts[units]} × ${formatUnits(units, unitLabel, locale)}`,
  );
}

function renderTakenDoses(
  { completion, doses, revision }: Period,
  format: ReportFormat,
): Markup {
  const takenDoses = filterDosesByBasis(doses, 'taken');
  const extraCount = takenDoses.length - completion.takenCount;
  const dayCount = uniqBy(takenDoses, ({ plannedDate }) => plannedDate).length;
  const headline =
    completion.dueCount > 0
      ? `${formatCompletionCounts(completion, format)} (${formatPercent(getCompletionPercent(completion))})${extraCount > 0 ? `, ${extraCount} extra` : ''}`
      : `${formatCount(extraCount, 'dose')}${extraCount > 0 ? ` on ${formatCount(dayCount, 'day')}` : ''}`;
  return renderHtml`${headline}${renderDetails(describeTakenAmounts(takenDoses, revision.servingUnitLabel, format))}`;
}

function renderDetails(texts: readonly string[]): Markup[] {
  return texts.map(text => renderHtml`<small>${text}</small>`);
}

function renderPeriodRow(
  heading: Markup,
  period: Period,
  previousPeriod: Period | undefined,
  format: ReportFormat,
): Markup {
  const { revision, phase } = period;
  const { servingSize, servingUnitLabel } = revision;
  const labelRows = describeLabelRows(revision, format.locale);
  const label =
    labelRows.length > 0
      ? renderItems(labelRows.map(insertNonBreakingSpaces), ';')
      : 'No amounts entered';
  const isLongLabel = labelRows.length > MAX_INLINE_LABEL_ROW_COUNT;
  const isRepeatedLabel =
    previousPeriod !== undefined &&
    hasSameLabelAmounts(previousPeriod.revision, revision);
  const serving =
    labelRows.length > 0 &&
    renderHtml`<small>in ${formatUnits(servingSize, servingUnitLabel, format.locale)}</small>`;
  return renderHtml`<tr>
    <th scope="row">${heading}</th>
    <td>${isLongLabel ? `${labelRows.length} ingredients, listed ${isRepeatedLabel ? 'above' : 'below'}` : label}${serving}</td>
    <td>${formatSchedulePattern(phase, format.locale)}${renderPortions(phase, servingUnitLabel, format)}</td>
    <td>${renderTakenDoses(period, format)}</td>
    ${isLongLabel && !isRepeatedLabel && renderHtml`<td class="long-label">${label}</td>`}
  </tr>`;
}

/** One row per period. The last also lists the pauses. */
function renderSupplementRows(
  { supplement, periods }: SupplementSummary,
  range: DateRange,
  format: ReportFormat,
): Markup[] {
  return periods.map((period, index) => {
    const isWholeRange =
      period.startDate === range.startDate && period.endDate === range.endDate;
    const details = compact([
      supplement.brand,
      !isWholeRange && formatShortRange(period, format.today),
      ...(period === periods.at(-1)
        ? describePauses(supplement, range, format.today)
        : []),
    ]);
    return renderPeriodRow(
      renderHtml`${supplement.name}${renderDetails(details)}`,
      period,
      periods[index - 1],
      format,
    );
  });
}

export function renderSupplementTable(
  summaries: readonly SupplementSummary[],
  range: DateRange,
  format: ReportFormat,
): Markup {
  if (summaries.length === 0) {
    return renderHtml`<p>No supplements were in use in this period.</p>`;
  }
  const rows = [...summaries]
    .sort((left, right) =>
      left.supplement.name.localeCompare(right.supplement.name),
    )
    .map(summary => renderSupplementRows(summary, range, format));
  return renderHtml`<table class="supplements">
    <thead><tr><th>Supplement</th><th>Label amounts</th><th>Schedule</th><th>Taken</th></tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}
