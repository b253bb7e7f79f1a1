import { sortBy, takeRightWhile, uniqBy } from 'es-toolkit/array';
import type {
  ClockReading,
  DateRange,
  LocalDate,
  OpenDateRange,
  Timestamp,
} from '../../types/primitive.type';
import type {
  Pause,
  Supplement,
  SupplementStatus,
} from '../../types/supplement.type';
import { addDays, getLaterDate } from '../common/localDate';
import { getFirstDate } from '../supplements/revisions';

/** The order of `Supplement.pauses`: by end date, and those without one last. */
export function sortPauses(pauses: readonly Pause[]): Pause[] {
  return sortBy(pauses, [({ endDate }) => endDate === null, 'endDate']);
}

function hasPauseEnded({ endDate }: Pause, date: LocalDate): boolean {
  return endDate !== null && endDate < date;
}

/** Of the pauses that cover `date`, the one that ends last. It reads at most one past pause. */
function findPauseOnDate(
  { pauses }: Supplement,
  date: LocalDate,
): Pause | undefined {
  const candidate = pauses.findLast(pause => pause.startDate <= date);
  return candidate && !hasPauseEnded(candidate, date) ? candidate : undefined;
}

/** The first unpaused date from `date` on. Null when a pause without an end comes first. */
export function getResumeDate(
  supplement: Supplement,
  date: LocalDate,
): LocalDate | null {
  const pause = findPauseOnDate(supplement, date);
  if (!pause) {
    return date;
  }
  return pause.endDate && getResumeDate(supplement, addDays(pause.endDate, 1));
}

/** The pauses that end on or after `date`. */
export function listPausesFrom(
  { pauses }: Supplement,
  date: LocalDate,
): Pause[] {
  return takeRightWhile(pauses, pause => !hasPauseEnded(pause, date));
}

/** The pauses that start after `today`, earliest first. */
export function listUpcomingPauses(
  { pauses }: Supplement,
  today: LocalDate,
): Pause[] {
  return sortBy(
    pauses.filter(({ startDate }) => startDate > today),
    ['startDate'],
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

/** The parts of `pause` before and after `dates`. */
function subtractDates(
  pause: Pause,
  { startDate, endDate }: OpenDateRange,
  today: LocalDate,
): Pause[] {
  if (
    hasPauseEnded(pause, startDate) ||
    (endDate !== null && endDate < pause.startDate)
  ) {
    return [pause];
  }
  const parts: Pause[] = [];
  if (pause.startDate < startDate) {
    parts.push({ ...pause, endDate: addDays(startDate, -1), changedOn: today });
  }
  if (endDate !== null && !hasPauseEnded(pause, addDays(endDate, 1))) {
    parts.push({ ...pause, startDate: addDays(endDate, 1), changedOn: today });
  }
  return parts;
}

function replacePauses(
  supplement: Supplement,
  pauses: readonly Pause[],
  timestamp: Timestamp,
): Supplement {
  const distinctPauses = uniqBy(
    pauses,
    ({ startDate, endDate }) => `${startDate}/${endDate}`,
  );
  return {
    ...supplement,
    pauses: sortPauses(distinctPauses),
    updatedAt: timestamp,
  };
}

/**
 * Pauses those of `dates` that are not past. Overlapping pauses are not merged,
 * so that ending one preserves the other.
 */
export function addPause(
  supplement: Supplement,
  dates: OpenDateRange,
  { now, timestamp }: ClockReading,
): Supplement {
  const startDate = getLaterDate(dates.startDate, now.date);
  const pause = { startDate, endDate: dates.endDate, changedOn: now.date };
  const isRedundant = supplement.pauses.some(
    other => other.startDate <= startDate && other.endDate === pause.endDate,
  );
  return isRedundant || hasPauseEnded(pause, startDate)
    ? supplement
    : replacePauses(supplement, [...supplement.pauses, pause], timestamp);
}

/** Ends each pause that matches `predicate` yesterday, or removes it if it has no past date. */
function endPauses(
  supplement: Supplement,
  predicate: (pause: Pause) => boolean,
  { now, timestamp }: ClockReading,
): Supplement {
  const dates = { startDate: now.date, endDate: null };
  const pauses = supplement.pauses.flatMap(pause =>
    predicate(pause) ? subtractDates(pause, dates, now.date) : pause,
  );
  return replacePauses(supplement, pauses, timestamp);
}

/** Ends the one pause that has exactly these dates. */
export function removePause(
  supplement: Supplement,
  { startDate, endDate }: OpenDateRange,
  reading: ClockReading,
): Supplement {
  return endPauses(
    supplement,
    pause => pause.startDate === startDate && pause.endDate === endDate,
    reading,
  );
}

/** Removes the dates of `range` that are not past from every pause. */
export function unpauseRange(
  supplement: Supplement,
  range: DateRange,
  { now, timestamp }: ClockReading,
): Supplement {
  const dates = {
    ...range,
    startDate: getLaterDate(range.startDate, now.date),
  };
  if (dates.endDate < dates.startDate) {
    return supplement;
  }
  return replacePauses(
    supplement,
    supplement.pauses.flatMap(pause => subtractDates(pause, dates, now.date)),
    timestamp,
  );
}

/** Deleting a supplement on the date that it was added also removes its backdated dates, so that none counts as missed. */
function deleteSupplement(
  supplement: Supplement,
  { now, timestamp }: ClockReading,
): Supplement {
  const startDate =
    supplement.addedOn === now.date ? getFirstDate(supplement) : now.date;
  const finalPause = { startDate, endDate: null, changedOn: now.date };
  const earlierPauses = supplement.pauses.flatMap(pause =>
    subtractDates(pause, finalPause, now.date),
  );
  return {
    ...replacePauses(supplement, [...earlierPauses, finalPause], timestamp),
    archivedAt: timestamp,
  };
}

/** Pauses, resumes or deletes from today on. Resuming preserves the pauses that start later. */
export function changeSupplementStatus(
  supplement: Supplement,
  status: SupplementStatus,
  reading: ClockReading,
): Supplement {
  const today = reading.now.date;
  const unarchived = { ...supplement, archivedAt: null };
  switch (status) {
    case 'active':
      return endPauses(
        unarchived,
        ({ startDate }) => startDate <= today,
        reading,
      );
    case 'paused':
      return addPause(unarchived, { startDate: today, endDate: null }, reading);
    case 'deleted':
      return deleteSupplement(supplement, reading);
  }
}
