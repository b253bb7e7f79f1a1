import { sum } from 'es-toolkit/math';
import type { Decimal, LocalDate } from '../../types/primitive.type';
import type { DoseSlot, Phase, Schedule } from '../../types/schedule.type';
import type { RevisionContent } from '../../types/supplement.type';
import { addDays, countDaysBetween, getEarlierDate } from '../common/localDate';

export interface PhasePosition {
  phase: Phase;
  phaseIndex: number;
  /** Days since the first date of `phase`. Negative before the schedule starts. */
  dayIndex: number;
}

/** A phase with its dates, both inclusive. */
export interface PhasePeriod {
  phase: Phase;
  startDate: LocalDate;
  /** Limited by the schedule's end, so it precedes `startDate` for a phase that is never reached. */
  endDate: LocalDate | null;
  /** The entered duration. Null for the last phase. */
  dayCount: number | null;
}

export function listPhases(schedule: Schedule): Phase[] {
  return [schedule, ...(schedule.laterPhases ?? [])];
}

/** The slots of every phase. */
export function listDoseSlots(schedule: Schedule | null): DoseSlot[] {
  return schedule
    ? listPhases(schedule).flatMap(({ doseSlots }) => doseSlots)
    : [];
}

/** Ignores `schedule.endDate`. A date before the start is in the first phase. */
export function getPhasePosition(
  schedule: Schedule,
  date: LocalDate,
): PhasePosition {
  let position: PhasePosition = {
    phase: schedule,
    phaseIndex: 0,
    dayIndex: countDaysBetween(schedule.startDate, date),
  };
  for (const phase of schedule.laterPhases ?? []) {
    if (position.dayIndex < phase.startsAfterDays) {
      break;
    }
    position = {
      phase,
      phaseIndex: position.phaseIndex + 1,
      dayIndex: position.dayIndex - phase.startsAfterDays,
    };
  }
  return position;
}

/** The phase of `date` as a schedule of its own, which starts with the phase and has no end. */
export function getPhaseSchedule(
  schedule: Schedule,
  date: LocalDate,
): Schedule {
  const { phase, dayIndex } = getPhasePosition(schedule, date);
  return {
    ...phase,
    startDate: addDays(date, -dayIndex),
    endDate: null,
    laterPhases: undefined,
  };
}

export function listPhasePeriods(schedule: Schedule): PhasePeriod[] {
  const dayCounts =
    schedule.laterPhases?.map(({ startsAfterDays }) => startsAfterDays) ?? [];
  return listPhases(schedule).map((phase, index) => {
    const startDate = addDays(
      schedule.startDate,
      sum(dayCounts.slice(0, index)),
    );
    const dayCount = dayCounts[index] ?? null;
    const lastDate =
      dayCount === null ? schedule.endDate : addDays(startDate, dayCount - 1);
    const endDate =
      lastDate && getEarlierDate(lastDate, schedule.endDate ?? lastDate);
    return { phase, startDate, endDate, dayCount };
  });
}

/** False when the schedule ends before the phase starts. */
export function isPhaseReached({ startDate, endDate }: PhasePeriod): boolean {
  return startDate <= (endDate ?? startDate);
}

/** Replaces the slots of each phase with the result of `mapSlots`. */
export function mapPhaseSlots(
  schedule: Schedule,
  mapSlots: (doseSlots: readonly DoseSlot[]) => DoseSlot[],
): Schedule {
  const laterPhases = schedule.laterPhases?.map(phase => ({
    ...phase,
    doseSlots: mapSlots(phase.doseSlots),
  }));
  return {
    ...schedule,
    doseSlots: mapSlots(schedule.doseSlots),
    ...(laterPhases && { laterPhases }),
  };
}

/** The amount that an extra dose on `date` starts with: that of its phase's first slot, else one serving. */
export function getDefaultDoseUnits(
  { schedule, servingSize }: RevisionContent,
  date: LocalDate,
): Decimal {
  const doseSlot =
    schedule && getPhasePosition(schedule, date).phase.doseSlots[0];
  return doseSlot?.units ?? servingSize;
}
