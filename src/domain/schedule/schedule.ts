import { sortBy } from 'es-toolkit/array';
import type { Decimal, LocalDate } from '../../types/primitive.type';
import type { DoseSlot, Phase, Schedule } from '../../types/schedule.type';
import { sumDecimals } from '../common/decimal';
import {
  containsDate,
  DAYS_PER_WEEK,
  getWeekday,
  toDayNumber,
} from '../common/localDate';
import { getPhasePosition, listDoseSlots } from './phases';

/** How many days ahead the average use of stock looks. */
export const PROJECTION_DAY_COUNT = 28;

/** `dayIndex` is the day of `dayNumber`, counted from the first date of `phase`. */
export function matchesPattern(
  phase: Phase,
  dayIndex: number,
  dayNumber: number,
): boolean {
  switch (phase.type) {
    case 'daily':
      return true;
    case 'weekdays':
      return phase.weekdays.includes(getWeekday(dayNumber));
    case 'interval':
      return dayIndex % phase.intervalDays === 0;
    case 'cycle':
      return dayIndex % getPeriodDayCount(phase) < phase.cycleOnDays;
  }
}

/** The number of days after which the pattern of `phase` repeats. */
export function getPeriodDayCount(phase: Phase): number {
  switch (phase.type) {
    case 'daily':
      return 1;
    case 'weekdays':
      return DAYS_PER_WEEK;
    case 'interval':
      return phase.intervalDays;
    case 'cycle':
      return phase.cycleOnDays + phase.cycleOffDays;
  }
}

/** The slots that `schedule` has on `date`, regardless of pauses. */
export function listScheduledSlots(
  schedule: Schedule,
  date: LocalDate,
): DoseSlot[] {
  if (!containsDate(schedule, date)) {
    return [];
  }
  // The common case needs no date arithmetic.
  if (schedule.type === 'daily' && !schedule.laterPhases) {
    return schedule.doseSlots;
  }
  const { phase, dayIndex } = getPhasePosition(schedule, date);
  return matchesPattern(phase, dayIndex, toDayNumber(date))
    ? phase.doseSlots
    : [];
}

export function isDueOnDate(schedule: Schedule, date: LocalDate): boolean {
  return listScheduledSlots(schedule, date).length > 0;
}

export function findDoseSlot(
  schedule: Schedule | null,
  doseSlotId: string | null,
): DoseSlot | undefined {
  const hasId = ({ id }: DoseSlot): boolean => id === doseSlotId;
  // This runs once per log, so the common case allocates no list.
  return schedule?.doseSlots.find(hasId) ?? listDoseSlots(schedule).find(hasId);
}

export function sumUnits(doses: readonly Pick<DoseSlot, 'units'>[]): Decimal {
  return sumDecimals(doses.map(({ units }) => units));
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

/** Null unless `schedule` runs a cycle on `date`. */
export function getCyclePosition(
  schedule: Schedule,
  date: LocalDate,
): CyclePosition | null {
  const { phase, dayIndex } = getPhasePosition(schedule, date);
  if (phase.type !== 'cycle' || !containsDate(schedule, date)) {
    return null;
  }
  const { cycleOnDays, cycleOffDays } = phase;
  const dayOfCycle = (dayIndex % getPeriodDayCount(phase)) + 1;
  return dayOfCycle <= cycleOnDays
    ? { phase: 'on', dayOfPhase: dayOfCycle, phaseDayCount: cycleOnDays }
    : {
        phase: 'off',
        dayOfPhase: dayOfCycle - cycleOnDays,
        phaseDayCount: cycleOffDays,
      };
}
