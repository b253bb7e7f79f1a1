import { compact } from 'es-toolkit/array';
import type { DateRange, LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays, getEarlierDate, listDates } from '../common/localDate';
import { findScheduledRevision, getLatestRevision } from './revisions';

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

/** The runs of dates in `range` on which `supplement` had no running schedule. */
function listUnscheduledRanges(
  supplement: Supplement,
  range: DateRange,
): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of listDates(range)) {
    if (findScheduledRevision(supplement, date)) {
      continue;
    }
    const lastRange = ranges.at(-1);
    if (lastRange?.endDate === addDays(date, -1)) {
      lastRange.endDate = date;
    } else {
      ranges.push({ startDate: date, endDate: date });
    }
  }
  return ranges;
}

/** The past dates between `startDate` and `endDate` that lie before or after `savedDates`. */
function listExtendedRanges(
  savedDates: ScheduleDates | null | undefined,
  { startDate, endDate }: ScheduleDates,
  today: LocalDate,
): DateRange[] {
  const exclusiveEndDate = addDays(endDate ?? today, 1);
  if (!savedDates || (savedDates.endDate ?? startDate) < startDate) {
    return compact([getPastRange(startDate, exclusiveEndDate, today)]);
  }
  return compact([
    getPastRange(
      startDate,
      getEarlierDate(savedDates.startDate, exclusiveEndDate),
      today,
    ),
    // An ended course whose new end is not in the past resumes today.
    savedDates.endDate !== null &&
      exclusiveEndDate <= today &&
      getPastRange(addDays(savedDates.endDate, 1), exclusiveEndDate, today),
  ]);
}

/** The past dates that `dates` add. `supplement` is undefined for a new one. */
export function listAddedRanges(
  supplement: Supplement | undefined,
  dates: ScheduleDates,
  today: LocalDate,
): DateRange[] {
  const savedSchedule = supplement && getLatestRevision(supplement).schedule;
  return listExtendedRanges(savedSchedule, dates, today).flatMap(range =>
    supplement ? listUnscheduledRanges(supplement, range) : range,
  );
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
