import type { ClockReading, LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import type {
  Pause,
  Supplement,
  SupplementDraft,
} from '../../types/supplement.type';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
} from '../common/localDate';
import {
  addRevision,
  findRevisionOnDate,
  getLatestRevision,
} from '../supplements/revisions';
import { sortPauses } from './pauses';

/** Travel across the date line moves the local date back by at most this much. */
const TOLERATED_DAY_COUNT = 2;
/** No release is older than this date, so an earlier clock is always wrong. */
const EARLIEST_VALID_DATE = '2026-01-01';

/** True when either the clock or the date of the last stored change is wrong. */
export function isClockBehind(
  today: LocalDate,
  lastChange: ClockReading | null,
): boolean {
  return (
    lastChange !== null &&
    countDaysBetween(today, lastChange.now.date) > TOLERATED_DAY_COUNT
  );
}

export function isPlausibleDate(today: LocalDate): boolean {
  return today >= EARLIEST_VALID_DATE;
}

/** Applies `mapDate` to each bound of `schedule` that differs from `savedSchedule`. */
function mapChangedDates(
  schedule: Schedule,
  savedSchedule: Schedule | null | undefined,
  mapDate: (date: LocalDate) => LocalDate,
): Schedule {
  const { startDate, endDate } = schedule;
  return {
    ...schedule,
    startDate:
      startDate === savedSchedule?.startDate ? startDate : mapDate(startDate),
    endDate:
      endDate === null || endDate === savedSchedule?.endDate
        ? endDate
        : mapDate(endDate),
  };
}

/** Moves dates that were entered under a clock that is behind up to `editDate`, so that no past date changes. */
export function clampDraftDates(
  draft: SupplementDraft,
  supplement: Supplement | undefined,
  editDate: LocalDate,
): SupplementDraft {
  const savedSchedule = supplement && getLatestRevision(supplement).schedule;
  const schedule =
    draft.content.schedule &&
    mapChangedDates(draft.content.schedule, savedSchedule, date =>
      getLaterDate(date, editDate),
    );
  return { ...draft, content: { ...draft.content, schedule } };
}

function redateRevisions(
  supplement: Supplement,
  reading: ClockReading,
): Supplement {
  const today = reading.now.date;
  const { effectiveFrom, schedule } = getLatestRevision(supplement);
  if (effectiveFrom <= today) {
    return supplement;
  }
  const dayOffset = countDaysBetween(effectiveFrom, today);
  const savedSchedule = findRevisionOnDate(supplement, today)?.schedule;
  const shiftDate = (date: LocalDate): LocalDate =>
    date > today ? addDays(date, dayOffset) : date;
  return addRevision(
    supplement,
    {
      schedule: schedule && mapChangedDates(schedule, savedSchedule, shiftDate),
    },
    reading,
  );
}

function redatePause(pause: Pause, today: LocalDate): Pause[] {
  if (pause.changedOn <= today) {
    return [pause];
  }
  const dayOffset = countDaysBetween(pause.changedOn, today);
  const startDate =
    pause.startDate > today
      ? getLaterDate(addDays(pause.startDate, dayOffset), today)
      : pause.startDate;
  const endDate = pause.endDate && addDays(pause.endDate, dayOffset);
  return endDate !== null && endDate < startDate
    ? []
    : [{ startDate, endDate, changedOn: today }];
}

/** Makes the changes that were dated by a clock that was ahead take effect today. */
export function redateSupplement(
  supplement: Supplement,
  reading: ClockReading,
): Supplement {
  const today = reading.now.date;
  return {
    ...redateRevisions(supplement, reading),
    pauses: sortPauses(
      supplement.pauses.flatMap(pause => redatePause(pause, today)),
    ),
    addedOn: getEarlierDate(supplement.addedOn, today),
  };
}
