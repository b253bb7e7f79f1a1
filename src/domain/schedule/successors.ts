import type { ClockReading, LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays, countDaysBetween, getLaterDate } from '../common/localDate';
import { addRevision, getLatestRevision } from '../supplements/revisions';

// A successor is a supplement that starts when another, its predecessor, ends.

/** The date after the last date of `supplement`. Null when it has no end or is deleted. */
function getDateAfterEnd(supplement: Supplement): LocalDate | null {
  const endDate = getLatestRevision(supplement).schedule?.endDate;
  return endDate && supplement.archivedAt === null ? addDays(endDate, 1) : null;
}

/** The direct successors of `predecessorId` whose start date has not passed. */
export function listWaitingSuccessors(
  supplements: readonly Supplement[],
  predecessorId: string,
  today: LocalDate,
): Supplement[] {
  return supplements.filter(supplement => {
    const { schedule } = getLatestRevision(supplement);
    return (
      supplement.archivedAt === null &&
      schedule?.predecessorId === predecessorId &&
      schedule.startDate >= today
    );
  });
}

/** The predecessor of a schedule, while its end still determines `startDate`. */
export function findPredecessor(
  supplements: readonly Supplement[],
  { predecessorId, startDate }: Pick<Schedule, 'predecessorId' | 'startDate'>,
): Supplement | undefined {
  return supplements.find(
    supplement =>
      supplement.id === predecessorId &&
      getDateAfterEnd(supplement) === startDate,
  );
}

/** The supplements that end yesterday or later, and that `supplementId` can follow without a circular reference. */
export function listPredecessorOptions(
  supplements: readonly Supplement[],
  supplementId: string | undefined,
  today: LocalDate,
): { predecessor: Supplement; startDate: LocalDate }[] {
  const dependentIds = new Set(supplementId ? [supplementId] : []);
  // A Set's iterator also visits the values that are added during the loop.
  for (const id of dependentIds) {
    listWaitingSuccessors(supplements, id, today).forEach(successor =>
      dependentIds.add(successor.id),
    );
  }
  return supplements.flatMap(predecessor => {
    const startDate = getDateAfterEnd(predecessor);
    return startDate && startDate >= today && !dependentIds.has(predecessor.id)
      ? { predecessor, startDate }
      : [];
  });
}

/** Moves the start to `startDate`, and the end by as many days. */
function moveSchedule(
  supplement: Supplement,
  startDate: LocalDate,
  reading: ClockReading,
): Supplement {
  const { schedule } = getLatestRevision(supplement);
  if (!schedule || schedule.startDate === startDate) {
    return supplement;
  }
  const dayOffset = countDaysBetween(schedule.startDate, startDate);
  const endDate = schedule.endDate && addDays(schedule.endDate, dayOffset);
  return addRevision(
    supplement,
    { schedule: { ...schedule, startDate, endDate } },
    reading,
  );
}

/**
 * `changedSupplements`, and the direct and indirect successors that their new end
 * dates move. No start moves into the past, where its doses would count as missed.
 * Each supplement changes at most once, so a circular reference terminates.
 */
export function includeMovedSuccessors(
  changedSupplements: readonly Supplement[],
  savedSupplements: Record<string, Supplement>,
  reading: ClockReading,
): Supplement[] {
  const today = reading.now.date;
  const results = new Map(
    changedSupplements.map(supplement => [supplement.id, supplement]),
  );
  // A Map's iterator also visits the entries that are added during the loop.
  for (const [id, predecessor] of results) {
    const startDate = getDateAfterEnd(predecessor);
    const saved = savedSupplements[id];
    if (!saved || startDate === null || startDate === getDateAfterEnd(saved)) {
      continue;
    }
    for (const successor of listWaitingSuccessors(
      Object.values(savedSupplements),
      id,
      today,
    )) {
      if (!results.has(successor.id)) {
        results.set(
          successor.id,
          moveSchedule(successor, getLaterDate(startDate, today), reading),
        );
      }
    }
  }
  return [...results.values()];
}
