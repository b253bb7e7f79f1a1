import { groupBy, uniq } from 'es-toolkit/array';
import isDeepEqual from 'fast-deep-equal';
import { getCompletionPercent } from '../../domain/adherence/completion';
import { addDays } from '../../domain/common/localDate';
import type { SupplementSummary } from '../../domain/report/reportSummary';
import { findPauseOnDate, isPausedOnDate } from '../../domain/schedule/pauses';
import { isPhaseReached, listPhasePeriods } from '../../domain/schedule/phases';
import { sortDoseSlots } from '../../domain/schedule/schedule';
import { hasSameLabelAmounts } from '../../domain/supplements/labelCorrections';
import {
  findRevisionOnDate,
  getRevisionOnDate,
} from '../../domain/supplements/revisions';
import {
  formatDate,
  formatShortRange,
  formatTime,
} from '../../helpers/date.helper';
import { formatUnits } from '../../helpers/number.helper';
import { formatSchedulePattern } from '../../helpers/schedule.helper';
import { describeLabelRows } from '../../helpers/supplement.helper';
import { formatCount, formatPercent } from '../../helpers/text.helper';
import type { DateRange, LocalDate } from '../../types/primitive.type';
import type { Phase } from '../../types/schedule.type';
import type {
  ServingUnitLabel,
  Supplement,
  SupplementRevision,
} from '../../types/supplement.type';
import { renderHtml, type Markup } from './markup';
import { formatCompletionCounts, type ReportFormat } from './reportFormat';

/** Keeps a row shorter than a page when the range spans years. */
const MAX_LISTED_CHANGE_COUNT = 4;
/** A longer label is printed under its row, at the full width of the page. */
const MAX_INLINE_LABEL_ROW_COUNT = 3;

/** Null when nothing that the report shows has changed. */
function describeChange(
  revision: SupplementRevision,
  previous: SupplementRevision | undefined,
): string | null {
  if (!previous) {
    return 'Added';
  }
  if (
    revision.servingUnitLabel !== previous.servingUnitLabel ||
    !hasSameLabelAmounts(revision, previous)
  ) {
    return 'Amounts changed';
  }
  return isDeepEqual(revision.schedule, previous.schedule)
    ? null
    : 'Schedule changed';
}

function describePauseChange(
  supplement: Supplement,
  date: LocalDate,
): string | null {
  const pause = findPauseOnDate(supplement, date);
  const wasPaused = isPausedOnDate(supplement, addDays(date, -1));
  if (pause && !wasPaused) {
    return supplement.archivedAt !== null && pause.endDate === null
      ? 'Deleted'
      : 'Paused';
  }
  return !pause && wasPaused ? 'Resumed' : null;
}

function renderChanges(
  { supplement }: SupplementSummary,
  range: DateRange,
  { today }: ReportFormat,
): Markup[] {
  const changeDates = [
    ...supplement.revisions.map(({ effectiveFrom }) => effectiveFrom),
    ...supplement.pauses.flatMap(({ startDate, endDate }) =>
      endDate ? [startDate, addDays(endDate, 1)] : startDate,
    ),
  ];
  return uniq(changeDates)
    .filter(date => range.startDate <= date && date <= range.endDate)
    .sort()
    .flatMap(date => {
      const change =
        describePauseChange(supplement, date) ??
        describeChange(
          getRevisionOnDate(supplement, date),
          findRevisionOnDate(supplement, addDays(date, -1)),
        );
      return change
        ? renderHtml`<small>${change} ${formatDate(date, 'short', today)}</small>`
        : [];
    })
    .slice(-MAX_LISTED_CHANGE_COUNT);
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

function renderSchedule(
  { schedule, servingUnitLabel }: SupplementRevision,
  format: ReportFormat,
): Markup {
  const { locale, today } = format;
  if (schedule?.laterPhases) {
    return renderHtml`${listPhasePeriods(schedule)
      .filter(isPhaseReached)
      .map(
        period =>
          renderHtml`${formatSchedulePattern(period.phase, locale)}, ${formatShortRange(period, today)}${renderPortions(period.phase, servingUnitLabel, format)}`,
      )}`;
  }
  const end = schedule?.endDate
    ? ` until ${formatDate(schedule.endDate, 'short', today)}`
    : null;
  return renderHtml`${formatSchedulePattern(schedule, locale)}${end}${renderPortions(schedule, servingUnitLabel, format)}`;
}

function renderAdherence(
  { completion, extraDoseCount }: SupplementSummary,
  format: ReportFormat,
): Markup {
  if (completion.dueCount === 0) {
    return renderHtml`${formatCount(extraDoseCount, 'dose')}`;
  }
  return renderHtml`${formatPercent(getCompletionPercent(completion))}
    <small>${formatCompletionCounts(completion, format)}</small>
    ${extraDoseCount > 0 && renderHtml`<small>and ${extraDoseCount} extra</small>`}`;
}

function renderSupplementRow(
  summary: SupplementSummary,
  range: DateRange,
  format: ReportFormat,
): Markup {
  const { supplement, displayedRevision: revision } = summary;
  const { servingSize, servingUnitLabel } = revision;
  const labelRows = describeLabelRows(revision, format.locale);
  const label =
    labelRows.length > 0 ? renderItems(labelRows, ';') : 'No amounts entered';
  const isLongLabel = labelRows.length > MAX_INLINE_LABEL_ROW_COUNT;
  const serving =
    labelRows.length > 0 &&
    renderHtml`<small>in ${formatUnits(servingSize, servingUnitLabel, format.locale)}</small>`;
  return renderHtml`<tr>
    <th scope="row">${supplement.name}${supplement.brand !== '' && renderHtml`<small>${supplement.brand}</small>`}${renderChanges(summary, range, format)}</th>
    <td>${isLongLabel ? `${labelRows.length} ingredients, listed below` : label}${serving}</td>
    <td>${renderSchedule(revision, format)}</td>
    <td>${renderAdherence(summary, format)}</td>
    ${isLongLabel && renderHtml`<td class="long-label">${label}</td>`}
  </tr>`;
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
    .map(summary => renderSupplementRow(summary, range, format));
  return renderHtml`<table class="supplements">
    <thead><tr><th>Supplement</th><th>Label amounts</th><th>Schedule</th><th>Taken</th></tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}
