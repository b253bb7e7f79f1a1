import type { ClockReading, LocalDate } from '../../types/primitive.type';
import type {
  Pause,
  Supplement,
  SupplementStatus,
} from '../../types/supplement.type';
import { addDays } from '../common/localDate';
import { getFirstDate } from '../supplements/revisions';

export function findPauseOnDate(
  { pauses }: Supplement,
  date: LocalDate,
): Pause | undefined {
  return pauses.find(
    ({ startDate, endDate }) => startDate <= date && date <= (endDate ?? date),
  );
}

export function isPausedOnDate(
  supplement: Supplement,
  date: LocalDate,
): boolean {
  return findPauseOnDate(supplement, date) !== undefined;
}

export function getSupplementStatus(
  supplement: Supplement,
  today: LocalDate,
): SupplementStatus {
  if (supplement.archivedAt !== null) {
    return 'deleted';
  }
  return isPausedOnDate(supplement, today) ? 'paused' : 'active';
}

/** `pauses` without their dates from `startDate` on. */
function truncatePauses(
  pauses: readonly Pause[],
  startDate: LocalDate,
  today: LocalDate,
): Pause[] {
  return pauses
    .filter(pause => pause.startDate < startDate)
    .map(pause =>
      pause.endDate !== null && pause.endDate < startDate
        ? pause
        : { ...pause, endDate: addDays(startDate, -1), changedOn: today },
    );
}

/**
 * Pauses, resumes or deletes from today on. Deleting a supplement on the date
 * that it was added also removes its backdated dates, so that none counts as missed.
 */
export function changeSupplementStatus(
  supplement: Supplement,
  status: SupplementStatus,
  { now, timestamp }: ClockReading,
): Supplement {
  const isDeleted = status === 'deleted';
  const startDate =
    isDeleted && supplement.addedOn === now.date
      ? getFirstDate(supplement)
      : now.date;
  const earlierPauses = truncatePauses(supplement.pauses, startDate, now.date);
  return {
    ...supplement,
    pauses:
      status === 'active'
        ? earlierPauses
        : [...earlierPauses, { startDate, endDate: null, changedOn: now.date }],
    archivedAt: isDeleted ? timestamp : null,
    updatedAt: timestamp,
  };
}
