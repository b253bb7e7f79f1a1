import type { DateRange, LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays, getEarlierDate } from '../common/localDate';
import { getLatestRevision } from './revisions';

// The edits that change which past dates were due.

type ScheduleDates = Pick<Schedule, 'startDate' | 'endDate'>;

function getPastRange(
  startDate: LocalDate,
  exclusiveEndDate: LocalDate,
  today: LocalDate,
): DateRange | null {
  const endDate = addDays(getEarlierDate(exclusiveEndDate, today), -1);
  return startDate <= endDate ? { startDate, endDate } : null;
}

/** The past dates that an earlier start adds. `supplement` is undefined for a new one. */
export function getBackdatedRange(
  supplement: Supplement | undefined,
  { startDate }: ScheduleDates,
  today: LocalDate,
): DateRange | null {
  const savedSchedule = supplement && getLatestRevision(supplement).schedule;
  return getPastRange(startDate, savedSchedule?.startDate ?? today, today);
}

/**
 * The backdated dates that a later start removes again. A start after `addedOn`
 * begins a new course and removes nothing, unless it is set on that date.
 */
export function getWithdrawnRange(
  supplement: Supplement,
  { startDate }: ScheduleDates,
  today: LocalDate,
): DateRange | null {
  const savedSchedule = getLatestRevision(supplement).schedule;
  const isCorrection =
    startDate <= supplement.addedOn || supplement.addedOn === today;
  return savedSchedule && isCorrection
    ? getPastRange(savedSchedule.startDate, startDate, today)
    : null;
}

/** The past dates that an earlier end removes. */
export function getTruncatedRange(
  supplement: Supplement,
  { endDate }: ScheduleDates,
  today: LocalDate,
): DateRange | null {
  const savedSchedule = getLatestRevision(supplement).schedule;
  return savedSchedule && endDate !== null
    ? getPastRange(
        addDays(endDate, 1),
        addDays(savedSchedule.endDate ?? today, 1),
        today,
      )
    : null;
}
