import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object/mapValues';
import type {
  AdherenceSource,
  Completion,
  CurrentDay,
} from '../../types/adherence.type';
import type { Dose } from '../../types/history.type';
import type {
  DateRange,
  LocalDateTime,
  LocalMonth,
} from '../../types/primitive.type';
import {
  addDays,
  getDayOfMonth,
  getMonth,
  getRangeEndingOn,
  listMonths,
} from '../common/localDate';
import { removeExpiredDoses } from '../doses/doses';

/** Counts every slot among `doses`, whatever its time. Extra doses do not count. */
export function getCompletion(doses: readonly Dose[]): Completion {
  const scheduledDoses = doses.filter(({ doseSlot }) => doseSlot !== null);
  return {
    takenCount: scheduledDoses.filter(({ status }) => status === 'taken')
      .length,
    dueCount: scheduledDoses.length,
  };
}

/** Those of `doses` that count toward completion at `now`: logged, or past their time and not expired. */
export function filterElapsedDoses(
  doses: readonly Dose[],
  now: LocalDateTime,
): Dose[] {
  return removeExpiredDoses(doses, now.date).filter(
    ({ plannedDate, status, time }) =>
      plannedDate === now.date
        ? status !== 'pending' || time < now.time
        : plannedDate < now.date,
  );
}

export function sumCompletions(completions: readonly Completion[]): Completion {
  return {
    takenCount: sumBy(completions, ({ takenCount }) => takenCount),
    dueCount: sumBy(completions, ({ dueCount }) => dueCount),
  };
}

/** The counts with which each date of `month` within `range` ends, in ascending order. */
export function listDayCompletions(
  source: AdherenceSource,
  month: LocalMonth,
  { startDate, endDate }: DateRange,
): Completion[] {
  const { takenCounts, dueCounts } = source.getMonthIndex(month);
  return dueCounts
    .map((dueCount, dayIndex) => ({
      takenCount: takenCounts[dayIndex] ?? 0,
      dueCount,
    }))
    .slice(
      getMonth(startDate) === month ? getDayOfMonth(startDate) - 1 : 0,
      getMonth(endDate) === month ? getDayOfMonth(endDate) : undefined,
    );
}

/** Over the `dayCount` days that end today. */
export function getRecentCompletion(
  source: AdherenceSource,
  dayCount: number,
  { now, todayDoses }: CurrentDay,
): Completion {
  const pastRange = getRangeEndingOn(addDays(now.date, -1), dayCount - 1);
  return sumCompletions([
    ...listMonths(pastRange).flatMap(month =>
      listDayCompletions(source, month, pastRange),
    ),
    getCompletion(filterElapsedDoses(todayDoses, now)),
  ]);
}

/** Per id of a supplement with an elapsed slot among `doses`. */
export function getCompletionBySupplement(
  doses: readonly Dose[],
  now: LocalDateTime,
): Record<string, Completion> {
  const elapsedDoses = filterElapsedDoses(doses, now).filter(
    ({ doseSlot }) => doseSlot !== null,
  );
  return mapValues(
    groupBy(elapsedDoses, ({ supplement }) => supplement.id),
    getCompletion,
  );
}

/** A whole percentage that is 0 or 100 only when exactly so. Null when nothing was due. */
export function getCompletionPercent({
  takenCount,
  dueCount,
}: Completion): number | null {
  if (dueCount === 0) {
    return null;
  }
  const percent = Math.round((100 * takenCount) / dueCount);
  const isPartial = takenCount > 0 && takenCount < dueCount;
  return isPartial ? Math.min(Math.max(percent, 1), 99) : percent;
}
