import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { LocalDate, OpenDateRange } from '../../types/primitive.type';
import type { DoseSlot } from '../../types/schedule.type';
import type {
  Supplement,
  SupplementRevision,
} from '../../types/supplement.type';
import { addDays, countDaysBetween, toDayNumber } from '../common/localDate';
import { getRevisionOnDate, listRevisionsFrom } from '../supplements/revisions';
import { isInUseOnDate } from './dueDays';
import { listPausesFrom } from './pauses';
import { getPhasePosition, listPhasePeriods } from './phases';
import { matchesPattern } from './schedule';

/** Consecutive unpaused dates with one revision and one phase. */
export interface DueSpan {
  startDate: LocalDate;
  revision: SupplementRevision;
  doseSlots: DoseSlot[];
  /** The days on which `doseSlots` are due, in ascending order. Never empty. */
  dayIndexes: number[];
}

/** The dates of every revision, phase and pause that can apply from `startDate` on. */
function listPeriods(
  supplement: Supplement,
  startDate: LocalDate,
): OpenDateRange[] {
  const revisionPeriods = listRevisionsFrom(supplement, startDate).flatMap(
    ({ effectiveFrom, effectiveUntil, schedule }) => [
      { startDate: effectiveFrom, endDate: effectiveUntil },
      ...(schedule ? listPhasePeriods(schedule) : []),
    ],
  );
  return [...revisionPeriods, ...listPausesFrom(supplement, startDate)];
}

/** 0, and each day on which a period starts or which follows the end of one, in ascending order. */
function listStartIndexes(
  supplement: Supplement,
  startDate: LocalDate,
  dayCount: number,
): number[] {
  const boundaries = listPeriods(supplement, startDate).flatMap(period => [
    countDaysBetween(startDate, period.startDate),
    period.endDate ? countDaysBetween(startDate, period.endDate) + 1 : dayCount,
  ]);
  return uniq([0, ...boundaries])
    .filter(dayIndex => dayIndex >= 0 && dayIndex < dayCount)
    .sort((left, right) => left - right);
}

/** `startDate` is the date of `startIndex`. `endIndex` is exclusive. */
function findDueSpan(
  supplement: Supplement,
  startDate: LocalDate,
  startIndex: number,
  endIndex: number,
): DueSpan | null {
  const revision = getRevisionOnDate(supplement, startDate);
  if (!revision.schedule || !isInUseOnDate(supplement, startDate)) {
    return null;
  }
  const { phase, dayIndex } = getPhasePosition(revision.schedule, startDate);
  const dayNumber = toDayNumber(startDate);
  const isDue = (index: number): boolean => {
    const offset = index - startIndex;
    return matchesPattern(phase, dayIndex + offset, dayNumber + offset);
  };
  const allIndexes = range(startIndex, endIndex);
  const dayIndexes =
    phase.type === 'daily' ? allIndexes : allIndexes.filter(isDue);
  return dayIndexes.length > 0
    ? { startDate, revision, doseSlots: phase.doseSlots, dayIndexes }
    : null;
}

/**
 * What `listDueSlots` returns for each of `dayCount` days, without creating
 * their dates. `startDate` has the day index 0.
 */
export function listDueSpans(
  supplement: Supplement,
  startDate: LocalDate,
  dayCount: number,
): DueSpan[] {
  const startIndexes = listStartIndexes(supplement, startDate, dayCount);
  return startIndexes.flatMap(
    (startIndex, spanIndex) =>
      findDueSpan(
        supplement,
        addDays(startDate, startIndex),
        startIndex,
        startIndexes[spanIndex + 1] ?? dayCount,
      ) ?? [],
  );
}
