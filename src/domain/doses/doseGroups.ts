import { partition, takeWhile, uniqBy } from 'es-toolkit/array';
import type { Dose } from '../../types/history.type';
import type {
  LocalDate,
  LocalDateTime,
  LocalTime,
} from '../../types/primitive.type';
import { countDaysBetween } from '../common/localDate';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../common/localTime';
import { getPlannedTime } from './doses';

/** A group is due for this long after its time, and then overdue. */
const DUE_DURATION_MINUTES = 60;
/** A day with more slots than this no longer fits on a screen. */
const MAX_SHORT_DAY_SLOT_COUNT = 5;
/** More logged rows than this above the first unlogged one can push it off a small screen. */
const MAX_LEADING_LOGGED_COUNT = 1;

/** The slots of one date that share a planned time. */
export interface DoseGroup {
  plannedDate: LocalDate;
  time: LocalTime;
  doseIds: string[];
}

export type GroupUrgency =
  | { kind: 'none' | 'optional' | 'due' }
  | { kind: 'overdue'; hourCount: number };

/** `doses` are slots of one date, in order of planned time. */
export function groupDosesByTime(doses: readonly Dose[]): DoseGroup[] {
  return uniqBy(doses, getPlannedTime).map(firstDose => {
    const time = getPlannedTime(firstDose);
    return {
      plannedDate: firstDose.plannedDate,
      time,
      doseIds: doses
        .filter(dose => getPlannedTime(dose) === time)
        .map(({ id }) => id),
    };
  });
}

export function getGroupUrgency(
  { plannedDate, time }: DoseGroup,
  pendingDoses: readonly Dose[],
  now: LocalDateTime,
): GroupUrgency {
  const elapsedMinutes =
    countDaysBetween(plannedDate, now.date) * MINUTES_PER_DAY +
    toMinuteOfDay(now.time) -
    toMinuteOfDay(time);
  if (pendingDoses.length === 0 || elapsedMinutes < 0) {
    return { kind: 'none' };
  }
  if (pendingDoses.every(({ isOptional }) => isOptional)) {
    return { kind: 'optional' };
  }
  return elapsedMinutes < DUE_DURATION_MINUTES
    ? { kind: 'due' }
    : { kind: 'overdue', hourCount: Math.floor(elapsedMinutes / 60) };
}

/**
 * The slots that a long day can collapse: its finished groups, and the logged
 * start of an unfinished one. `slots` are in order of planned time.
 */
export function listCollapsibleDoseIds(slots: readonly Dose[]): string[] {
  if (slots.length <= MAX_SHORT_DAY_SLOT_COUNT) {
    return [];
  }
  const isLogged = ({ status }: Dose): boolean => status !== 'pending';
  const pendingTimes = slots
    .filter(dose => !isLogged(dose))
    .map(getPlannedTime);
  const [unfinishedSlots, finishedSlots] = partition(slots, dose =>
    pendingTimes.includes(getPlannedTime(dose)),
  );
  const leadingSlots = takeWhile(unfinishedSlots, isLogged);
  return [
    ...finishedSlots,
    ...(leadingSlots.length > MAX_LEADING_LOGGED_COUNT ? leadingSlots : []),
  ].map(({ id }) => id);
}
