import type {
  AdherenceSource,
  Completion,
  DayStatus,
} from '../../types/adherence.type';
import type { Dose } from '../../types/history.type';
import type {
  DateRange,
  LocalDate,
  LocalDateTime,
} from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { getOrCreate } from '../common/collections';
import { addDays, getMonth } from '../common/localDate';
import { getFirstRevision } from '../supplements/revisions';
import {
  countDays,
  DAY_BITS,
  getDayBit,
  getDaysAfter,
  listMonthMasks,
} from './dayMask';
import { getMonthAdherence, listOptionalDates } from './monthAdherence';

/** From the first date on which anything could be due, to `today`. */
export function getTrackedRange(
  supplements: readonly Supplement[],
  today: LocalDate,
): DateRange {
  const startDate = supplements
    .map(supplement => getFirstRevision(supplement).effectiveFrom)
    .reduce((earliest, date) => (date < earliest ? date : earliest), today);
  return { startDate, endDate: today };
}

export function getDayStatus(
  source: AdherenceSource,
  date: LocalDate,
  today: LocalDate,
): DayStatus {
  const adherence = getMonthAdherence(source, getMonth(date));
  const dayBit = getDayBit(date);
  const isIncomplete = (adherence.incompleteDays & dayBit) !== 0;
  if (date <= today && adherence.takenDays & dayBit) {
    return isIncomplete ? 'partial' : 'full';
  }
  if (date >= today) {
    return adherence.scheduledDays & dayBit ? 'upcoming' : 'none';
  }
  return isIncomplete ? 'missed' : 'none';
}

/**
 * The complete days since the last incomplete day of `range`, which ends no
 * later than `today`. Days with nothing due, and `today`, do not break it.
 */
export function getCurrentStreak(
  source: AdherenceSource,
  range: DateRange,
  today: LocalDate,
): number {
  const currentMonth = getMonth(today);
  let streak = 0;
  for (const { month, rangeMask } of [...listMonthMasks(range)].reverse()) {
    const { takenDays, incompleteDays } = getMonthAdherence(source, month);
    const todayBit = month === currentMonth ? getDayBit(today) : 0;
    const breakingDays = incompleteDays & rangeMask & ~todayBit;
    const completeDays = takenDays & rangeMask & ~incompleteDays;
    streak += countDays(completeDays & getDaysAfter(breakingDays));
    if (breakingDays !== 0) {
      break;
    }
  }
  return streak;
}

/** The longest streak within `range`, which ends no later than today. */
export function getLongestStreak(
  source: AdherenceSource,
  range: DateRange,
): number {
  let longestStreak = 0;
  let streak = 0;
  for (const { month, rangeMask } of listMonthMasks(range)) {
    const { takenDays, incompleteDays } = getMonthAdherence(source, month);
    for (const dayBit of DAY_BITS) {
      if (dayBit & rangeMask & incompleteDays) {
        streak = 0;
      } else if (dayBit & rangeMask & takenDays) {
        streak += 1;
        longestStreak = Math.max(longestStreak, streak);
      }
    }
  }
  return longestStreak;
}

/** A slot of today counts once it is logged or its time has passed. */
function isCountedToday(
  { doseSlot, status, supplement }: Dose,
  now: LocalDateTime,
): boolean {
  if (!doseSlot) {
    return false;
  }
  if (status === 'taken') {
    return true;
  }
  const isOptional = listOptionalDates(supplement, doseSlot).includes(now.date);
  return !isOptional && (status === 'skipped' || doseSlot.time < now.time);
}

/** Taken and due slots within `range`, per id of a supplement that had any. Future days never count. */
export function getCompletionBySupplement(
  source: AdherenceSource,
  range: DateRange,
  { now, todayDoses }: { now: LocalDateTime; todayDoses: readonly Dose[] },
): Map<string, Completion> {
  const completions = new Map<string, Completion>();
  const addCounts = (supplementId: string, counts: Completion): void => {
    if (counts.dueCount === 0) {
      return;
    }
    const completion = getOrCreate(completions, supplementId, () => ({
      takenCount: 0,
      dueCount: 0,
    }));
    completion.takenCount += counts.takenCount;
    completion.dueCount += counts.dueCount;
  };

  const pastRange =
    range.endDate < now.date
      ? range
      : { ...range, endDate: addDays(now.date, -1) };
  for (const { month, rangeMask } of listMonthMasks(pastRange)) {
    for (const slot of getMonthAdherence(source, month).slots) {
      addCounts(slot.supplementId, {
        takenCount: countDays(slot.takenDays & rangeMask),
        dueCount: countDays(slot.dueDays & rangeMask),
      });
    }
  }
  if (range.startDate <= now.date && now.date <= range.endDate) {
    for (const dose of todayDoses.filter(dose => isCountedToday(dose, now))) {
      addCounts(dose.supplement.id, {
        takenCount: dose.status === 'taken' ? 1 : 0,
        dueCount: 1,
      });
    }
  }
  return completions;
}

export function sumCompletions(completions: Iterable<Completion>): Completion {
  const sum = { takenCount: 0, dueCount: 0 };
  for (const { takenCount, dueCount } of completions) {
    sum.takenCount += takenCount;
    sum.dueCount += dueCount;
  }
  return sum;
}

/** Counts every listed slot of one date, whatever the time. Extra doses do not count. */
export function getDayCompletion(doses: readonly Dose[]): Completion {
  const scheduledDoses = doses.filter(({ doseSlot }) => doseSlot !== null);
  return {
    takenCount: scheduledDoses.filter(({ status }) => status === 'taken')
      .length,
    dueCount: scheduledDoses.length,
  };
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
