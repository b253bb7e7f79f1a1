import { sortBy } from 'es-toolkit/array';
import type { LocalDate } from '../../types/primitive.type';
import type { DoseSlot, Schedule } from '../../types/schedule.type';
import { countDaysBetween, getWeekday, toDayNumber } from '../common/localDate';

/** How many days ahead the average use of stock looks. */
export const PROJECTION_DAY_COUNT = 28;

function matchesPattern(schedule: Schedule, date: LocalDate): boolean {
  const daysSinceStart = countDaysBetween(schedule.startDate, date);
  switch (schedule.type) {
    case 'daily':
      return true;
    case 'weekdays':
      return schedule.weekdays.includes(getWeekday(toDayNumber(date)));
    case 'interval':
      return daysSinceStart % schedule.intervalDays === 0;
    case 'cycle':
      return (
        daysSinceStart % (schedule.cycleOnDays + schedule.cycleOffDays) <
        schedule.cycleOnDays
      );
  }
}

/** The number of days after which the pattern of `schedule` repeats. */
export function getPeriodDayCount(schedule: Schedule): number {
  switch (schedule.type) {
    case 'daily':
      return 1;
    case 'weekdays':
      return 7;
    case 'interval':
      return schedule.intervalDays;
    case 'cycle':
      return schedule.cycleOnDays + schedule.cycleOffDays;
  }
}

export function isWithinSchedule(
  { startDate, endDate }: Schedule,
  date: LocalDate,
): boolean {
  return startDate <= date && date <= (endDate ?? date);
}

export function isDueOnDate(schedule: Schedule, date: LocalDate): boolean {
  return isWithinSchedule(schedule, date) && matchesPattern(schedule, date);
}

export function findDoseSlot(
  schedule: Schedule | null,
  doseSlotId: string | null,
): DoseSlot | undefined {
  return schedule?.doseSlots.find(({ id }) => id === doseSlotId);
}

export function sortDoseSlots(doseSlots: readonly DoseSlot[]): DoseSlot[] {
  return sortBy(doseSlots, ['time']);
}

interface CyclePosition {
  phase: 'on' | 'off';
  /** From 1 to `phaseDayCount`. */
  dayOfPhase: number;
  phaseDayCount: number;
}

/** Null unless `schedule` is a cycle that runs on `date`. */
export function getCyclePosition(
  schedule: Schedule,
  date: LocalDate,
): CyclePosition | null {
  if (schedule.type !== 'cycle' || !isWithinSchedule(schedule, date)) {
    return null;
  }
  const { cycleOnDays, cycleOffDays } = schedule;
  const dayOfCycle =
    (countDaysBetween(schedule.startDate, date) %
      (cycleOnDays + cycleOffDays)) +
    1;
  return dayOfCycle <= cycleOnDays
    ? { phase: 'on', dayOfPhase: dayOfCycle, phaseDayCount: cycleOnDays }
    : {
        phase: 'off',
        dayOfPhase: dayOfCycle - cycleOnDays,
        phaseDayCount: cycleOffDays,
      };
}
