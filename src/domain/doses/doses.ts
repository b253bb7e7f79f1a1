import type { Dose, DoseLog } from '../../types/history.type';
import type { LocalDate, LocalDateTime } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import {
  addDays,
  countDaysBetween,
  fromDayNumber,
  toDayNumber,
} from '../common/localDate';
import {
  getDayPeriod,
  MINUTES_PER_DAY,
  toLocalDateTime,
  toMinuteOfDay,
} from '../common/localTime';
import { listDueSlots } from '../schedule/dueDays';
import { getRevisionOnDate } from '../supplements/revisions';

/** Until this time, yesterday's evening doses can still be taken late. */
const LATE_DOSE_CUTOFF_TIME = '04:00';
/** Long enough to hold two doses of a 365-day interval. */
const LOOKAHEAD_DAY_COUNT = 732;

/** The local time at which the dose was taken, or at which it was skipped. */
export function getLogDateTime(doseLog: DoseLog): LocalDateTime {
  return toLocalDateTime(
    doseLog.takenAt ?? doseLog.createdAt,
    doseLog.utcOffsetMinutes,
  );
}

function getLogTiming(doseLog: DoseLog): Pick<Dose, 'time' | 'minuteOffset'> {
  const { date, time } = getLogDateTime(doseLog);
  const dayOffset = countDaysBetween(doseLog.plannedDate, date);
  return {
    time,
    minuteOffset: dayOffset * MINUTES_PER_DAY + toMinuteOfDay(time),
  };
}

function compareByMinuteOffset(left: Dose, right: Dose): number {
  return left.minuteOffset - right.minuteOffset;
}

/** Every due slot of `date` as a pending dose, in order of planned time. */
export function listScheduledDoses(
  supplements: readonly Supplement[],
  date: LocalDate,
): Dose[] {
  const dayNumber = toDayNumber(date);
  return supplements
    .flatMap(supplement =>
      listDueSlots(supplement, dayNumber).map((doseSlot): Dose => ({
        id: doseSlot.id,
        plannedDate: date,
        supplement,
        revision: getRevisionOnDate(supplement, date),
        doseSlot,
        doseLog: null,
        status: 'pending',
        units: doseSlot.units,
        time: doseSlot.time,
        minuteOffset: toMinuteOfDay(doseSlot.time),
      })),
    )
    .sort(compareByMinuteOffset);
}

/** By pending dose. */
const loggedDoses = new WeakMap<Dose, Dose>();

function attachLog(dose: Dose, doseLog: DoseLog): Dose {
  let loggedDose = loggedDoses.get(dose);
  if (loggedDose?.doseLog !== doseLog) {
    loggedDose = {
      ...dose,
      ...(doseLog.status === 'taken' && getLogTiming(doseLog)),
      doseLog,
      status: doseLog.status,
      units: doseLog.units,
    };
    loggedDoses.set(dose, loggedDose);
  }
  return loggedDose;
}

function createExtraDose(supplement: Supplement, doseLog: DoseLog): Dose {
  return {
    id: doseLog.id,
    plannedDate: doseLog.plannedDate,
    supplement,
    revision: getRevisionOnDate(supplement, doseLog.plannedDate),
    doseSlot: null,
    doseLog,
    status: doseLog.status,
    units: doseLog.units,
    ...getLogTiming(doseLog),
  };
}

/**
 * The due slots of `date` in order of planned time, then its extra doses in
 * order of logged time. `doseLogs` are the logs of `date`. A caller that passes
 * the same `pendingDoses` again gets the same object for each unchanged slot.
 */
export function listDoses(
  supplements: readonly Supplement[],
  date: LocalDate,
  doseLogs: readonly DoseLog[],
  pendingDoses: readonly Dose[] = listScheduledDoses(supplements, date),
): Dose[] {
  const unmatchedLogs = new Map(
    doseLogs.map(doseLog => [doseLog.doseSlotId ?? doseLog.id, doseLog]),
  );
  const scheduledDoses = pendingDoses.map(dose => {
    const doseLog = unmatchedLogs.get(dose.id);
    unmatchedLogs.delete(dose.id);
    return doseLog ? attachLog(dose, doseLog) : dose;
  });
  const extraDoses = [...unmatchedLogs.values()].flatMap(doseLog => {
    const supplement = supplements.find(
      ({ id }) => id === doseLog.supplementId,
    );
    return supplement ? [createExtraDose(supplement, doseLog)] : [];
  });
  return [...scheduledDoses, ...extraDoses.sort(compareByMinuteOffset)];
}

/** True when `dose` is an evening slot, and `moment` is before 04:00 of the next date. */
export function isInFollowingNight(
  { doseSlot, plannedDate }: Dose,
  moment: LocalDateTime,
): boolean {
  return (
    doseSlot !== null &&
    moment.time < LATE_DOSE_CUTOFF_TIME &&
    plannedDate === addDays(moment.date, -1) &&
    getDayPeriod(doseSlot.time) === 'evening'
  );
}

/** True for a pending slot of yesterday evening, until 04:00. */
export function isLateEveningDose(dose: Dose, now: LocalDateTime): boolean {
  return dose.status === 'pending' && isInFollowingNight(dose, now);
}

/** The dates from `startDate` on which any of `supplements` is due, for two years. */
export function* iterateDueDates(
  supplements: readonly Supplement[],
  startDate: LocalDate,
): Generator<LocalDate, undefined> {
  const startDayNumber = toDayNumber(startDate);
  for (let offset = 0; offset < LOOKAHEAD_DAY_COUNT; offset += 1) {
    const dayNumber = startDayNumber + offset;
    if (
      supplements.some(
        supplement => listDueSlots(supplement, dayNumber).length > 0,
      )
    ) {
      yield fromDayNumber(dayNumber);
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
