import type { AdherenceSource, Completion } from '../../types/adherence.type';
import type { DateRange, LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import {
  addDays,
  addMonths,
  getEarlierDate,
  getMonth,
  listMonths,
} from '../common/localDate';
import { getFirstDate } from '../supplements/revisions';
import { listDayCompletions } from './completion';

/** From the first date on which anything could be due, to `today`. */
export function getTrackedRange(
  supplements: readonly Supplement[],
  today: LocalDate,
): DateRange {
  return {
    startDate: supplements.map(getFirstDate).reduce(getEarlierDate, today),
    endDate: today,
  };
}

function isIncomplete({ takenCount, dueCount }: Completion): boolean {
  return takenCount < dueCount;
}

/** The complete days after the last incomplete day of `range`. It reads no month before that day. */
function getEndingStreak(source: AdherenceSource, range: DateRange): number {
  const firstMonth = getMonth(range.startDate);
  let streak = 0;
  for (
    let month = getMonth(range.endDate);
    month >= firstMonth;
    month = addMonths(month, -1)
  ) {
    for (const day of listDayCompletions(source, month, range).reverse()) {
      if (isIncomplete(day)) {
        return streak;
      }
      streak += day.dueCount > 0 ? 1 : 0;
    }
  }
  return streak;
}

/** The streak at the end of `range`, which is no later than `today`. Days with nothing due, and `today`, do not break it. */
export function getCurrentStreak(
  source: AdherenceSource,
  range: DateRange,
  today: LocalDate,
): number {
  const streak = getEndingStreak(source, range);
  return streak === 0 && range.endDate === today
    ? getEndingStreak(source, { ...range, endDate: addDays(today, -1) })
    : streak;
}

/** The longest streak within `range`, which ends no later than today. */
export function getLongestStreak(
  source: AdherenceSource,
  range: DateRange,
): number {
  let longestStreak = 0;
  let streak = 0;
  for (const day of listMonths(range).flatMap(month =>
    listDayCompletions(source, month, range),
  )) {
    if (isIncomplete(day)) {
      streak = 0;
    } else if (day.dueCount > 0) {
      streak += 1;
      longestStreak = Math.max(longestStreak, streak);
    }
  }
  return longestStreak;
}
