import { groupBy, partition, sortBy } from 'es-toolkit/array';
import type { Dose, DoseLog } from '../../types/history.type';
import type {
  LocalDate,
  LocalDateTime,
  LocalTime,
  Timestamp,
} from '../../types/primitive.type';
import type { DoseSlot } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays, toDayNumber } from '../common/localDate';
import {
  fromMinuteOfDay,
  getDayPeriod,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toLocalDateTime,
  toMinuteOfDay,
} from '../common/localTime';
import { listDueSlots } from '../schedule/dueDays';
import { findDoseSlot } from '../schedule/schedule';
import { getLogRevision, getRevisionOnDate } from '../supplements/revisions';

/** Until this time, yesterday's evening doses can still be taken late. */
const LATE_DOSE_CUTOFF_TIME = '04:00';
/** Long enough to hold two doses of a 365-day interval. */
const LOOKAHEAD_DAY_COUNT = 732;

function getLogTimestamp({ takenAt, createdAt }: DoseLog): Timestamp {
  return takenAt ?? createdAt;
}

/** The local time at which the dose was taken, or at which it was skipped. */
export function getLogDateTime(doseLog: DoseLog): LocalDateTime {
  return toLocalDateTime(getLogTimestamp(doseLog), doseLog.utcOffsetMinutes);
}

function getLogTiming(doseLog: DoseLog): Pick<Dose, 'time' | 'minuteOffset'> {
  const minuteOffset =
    Math.floor(
      getLogTimestamp(doseLog) / MILLISECONDS_PER_MINUTE +
        doseLog.utcOffsetMinutes,
    ) -
    toDayNumber(doseLog.plannedDate) * MINUTES_PER_DAY;
  const dayOffset = Math.floor(minuteOffset / MINUTES_PER_DAY);
  return {
    time: fromMinuteOfDay(minuteOffset - dayOffset * MINUTES_PER_DAY),
    minuteOffset,
  };
}

function createPendingDose(
  supplement: Supplement,
  doseSlot: DoseSlot,
  plannedDate: LocalDate,
): Dose {
  return {
    id: doseSlot.id,
    plannedDate,
    supplement,
    revision: getRevisionOnDate(supplement, plannedDate),
    doseSlot,
    doseLog: null,
    status: 'pending',
    isOptional: supplement.optionalSlots.some(
      ({ date, time }) => date === plannedDate && time === doseSlot.time,
    ),
    units: doseSlot.units,
    time: doseSlot.time,
    minuteOffset: toMinuteOfDay(doseSlot.time),
  };
}

/** Depends on the log's own revision only, so only a label correction changes it. */
function createLoggedDose(supplement: Supplement, doseLog: DoseLog): Dose {
  const revision = getLogRevision(supplement, doseLog);
  const doseSlot = findDoseSlot(revision.schedule, doseLog.doseSlotId) ?? null;
  const { time, minuteOffset } =
    doseSlot && doseLog.status === 'skipped'
      ? { time: doseSlot.time, minuteOffset: toMinuteOfDay(doseSlot.time) }
      : getLogTiming(doseLog);
  return {
    id: doseSlot?.id ?? doseLog.id,
    plannedDate: doseLog.plannedDate,
    supplement,
    revision,
    doseSlot,
    doseLog,
    status: doseLog.status,
    isOptional: false,
    units: doseLog.units,
    time,
    minuteOffset,
  };
}

/** `doseLogs` are the logs of `supplement` on `date`. Its logged doses come first. */
export function listSupplementDoses(
  supplement: Supplement,
  date: LocalDate,
  doseLogs: readonly DoseLog[] = [],
): Dose[] {
  const pendingSlots = listDueSlots(supplement, date).filter(({ id }) =>
    doseLogs.every(({ doseSlotId }) => doseSlotId !== id),
  );
  return [
    ...doseLogs.map(doseLog => createLoggedDose(supplement, doseLog)),
    ...pendingSlots.map(doseSlot =>
      createPendingDose(supplement, doseSlot, date),
    ),
  ];
}

/**
 * The slots of `date` in order of planned time, then its extra doses in order
 * of logged time. `doseLogs` are the logs of `date`.
 */
export function listDoses(
  supplements: readonly Supplement[],
  date: LocalDate,
  doseLogs: readonly DoseLog[],
): Dose[] {
  const logsBySupplementId = groupBy(doseLogs, doseLog => doseLog.supplementId);
  const doses = supplements.flatMap(supplement =>
    listSupplementDoses(supplement, date, logsBySupplementId[supplement.id]),
  );
  const [scheduledDoses, extraDoses] = partition(
    doses,
    ({ doseSlot }) => doseSlot !== null,
  );
  return [
    ...sortBy(scheduledDoses, [getPlannedTime]),
    ...sortBy(extraDoses, ['minuteOffset']),
  ];
}

/** Every due slot of `date` as a pending dose, in order of planned time. */
export function listScheduledDoses(
  supplements: readonly Supplement[],
  date: LocalDate,
): Dose[] {
  return listDoses(supplements, date, []);
}

/** The time of the slot. For an extra dose, the time at which it was taken. */
export function getPlannedTime({ doseSlot, time }: Dose): LocalTime {
  return doseSlot?.time ?? time;
}

/** `doses` without the optional slots whose date has ended. */
export function removeExpiredDoses(
  doses: readonly Dose[],
  today: LocalDate,
): Dose[] {
  return doses.filter(
    ({ isOptional, plannedDate }) => !isOptional || plannedDate >= today,
  );
}

/** When a dose counts as taken unless the user says otherwise: now, or at its planned time on a past date. */
export function getDefaultTakenAt(
  dose: Dose,
  now: LocalDateTime,
): LocalDateTime {
  return dose.plannedDate < now.date
    ? { date: dose.plannedDate, time: getPlannedTime(dose) }
    : now;
}

/** True when `dose` is an evening slot, and `dateTime` is before 04:00 of the next date. */
export function isInFollowingNight(
  { doseSlot, plannedDate }: Dose,
  dateTime: LocalDateTime,
): boolean {
  return (
    doseSlot !== null &&
    dateTime.time < LATE_DOSE_CUTOFF_TIME &&
    plannedDate === addDays(dateTime.date, -1) &&
    getDayPeriod(doseSlot.time) === 'evening'
  );
}

/** The dates from `startDate` on which any of `supplements` is due, for two years. */
export function* iterateDueDates(
  supplements: readonly Supplement[],
  startDate: LocalDate,
): Generator<LocalDate, undefined> {
  for (let offset = 0; offset < LOOKAHEAD_DAY_COUNT; offset += 1) {
    const date = addDays(startDate, offset);
    if (
      supplements.some(supplement => listDueSlots(supplement, date).length > 0)
    ) {
      yield date;
    }
  }
}

/** The first scheduled dose on or after `startDate`. */
export function findNextScheduledDose(
  supplements: readonly Supplement[],
  startDate: LocalDate,
): Dose | undefined {
  const [date] = iterateDueDates(supplements, startDate);
  return date === undefined
    ? undefined
    : listScheduledDoses(supplements, date)[0];
}
