import {
  DAYS_PER_UNIT,
  getDurationUnit,
  type DurationUnit,
} from '../domain/common/duration';
import { createId } from '../helpers/id.helper';
import type { LocalDate, LocalTime } from '../types/primitive.type';
import type { Phase, Schedule } from '../types/schedule.type';
import type { LocaleSettings } from '../types/services.type';
import { toFieldText } from './numberFields';

const DEFAULT_TIME = '08:00';
/** The times that further doses get, in order. */
const SUGGESTED_TIMES = [
  DEFAULT_TIME,
  '20:00',
  '13:00',
  '17:00',
  '10:00',
  '22:00',
];

export interface DoseSlotValues {
  /** Not `id`, which `useFieldArray` reserves. */
  slotId: string;
  time: LocalTime;
  units: string;
  /** True until the user sets `units`, which until then equal the serving size. */
  isDefaultDose: boolean;
  withFood: boolean;
}

/** Holds the fields of every type, so that switching type loses nothing typed. */
export interface PhaseValues {
  /** Only a schedule with one phase can be as needed. */
  type: Schedule['type'] | 'asNeeded';
  weekdays: number[];
  intervalDays: string;
  cycleOnCount: string;
  cycleOffCount: string;
  cycleUnit: DurationUnit;
  doseSlots: DoseSlotValues[];
}

export interface DurationValues {
  count: string;
  unit: DurationUnit;
}

export interface LaterPhaseValues extends PhaseValues {
  /** The duration of the preceding phase. */
  startsAfter: DurationValues;
}

export interface ScheduleValues extends PhaseValues {
  startDate: LocalDate;
  predecessorId: string | null;
  endDate: LocalDate | null;
  /** Replaces `endDate` unless it is null. */
  weekCount: string | null;
  laterPhases: LaterPhaseValues[];
}

function createDoseSlot(units: string): DoseSlotValues {
  return {
    slotId: createId(),
    time: DEFAULT_TIME,
    units,
    isDefaultDose: true,
    withFood: false,
  };
}

/** A slot with the dose of the last of `slots`, at a time that none of them uses. */
export function createNextDoseSlot(
  slots: readonly DoseSlotValues[],
): DoseSlotValues {
  const { units = '1', isDefaultDose = true } = slots.at(-1) ?? {};
  const unusedTime = SUGGESTED_TIMES.find(time =>
    slots.every(slot => slot.time !== time),
  );
  return {
    ...createDoseSlot(units),
    time: unusedTime ?? DEFAULT_TIME,
    isDefaultDose,
  };
}

export function createDailyPhaseValues(
  doseSlots: DoseSlotValues[],
): PhaseValues {
  return {
    type: 'daily',
    weekdays: [],
    intervalDays: '2',
    cycleOnCount: '5',
    cycleOffCount: '2',
    cycleUnit: 'day',
    doseSlots,
  };
}

export function createScheduleValues(
  startDate: LocalDate,
  units: string,
): ScheduleValues {
  return {
    ...createDailyPhaseValues([createDoseSlot(units)]),
    startDate,
    predecessorId: null,
    endDate: null,
    weekCount: null,
    laterPhases: [],
  };
}

export function toDurationValues(
  dayCount: number,
  unit = getDurationUnit([dayCount]),
): DurationValues {
  return { count: String(dayCount / DAYS_PER_UNIT[unit]), unit };
}

function toPhaseValues(phase: Phase, locale: LocaleSettings): PhaseValues {
  const doseSlots = phase.doseSlots.map(({ id, time, units, withFood }) => ({
    slotId: id,
    time,
    units: toFieldText(units, locale),
    isDefaultDose: false,
    withFood,
  }));
  const values = { ...createDailyPhaseValues(doseSlots), type: phase.type };
  switch (phase.type) {
    case 'daily':
      return values;
    case 'weekdays':
      return { ...values, weekdays: phase.weekdays };
    case 'interval':
      return { ...values, intervalDays: String(phase.intervalDays) };
    case 'cycle': {
      const cycleUnit = getDurationUnit([
        phase.cycleOnDays,
        phase.cycleOffDays,
      ]);
      return {
        ...values,
        cycleUnit,
        cycleOnCount: toDurationValues(phase.cycleOnDays, cycleUnit).count,
        cycleOffCount: toDurationValues(phase.cycleOffDays, cycleUnit).count,
      };
    }
  }
}

/** `defaults` supplies the hidden fields of an as-needed supplement. */
export function toScheduleValues(
  schedule: Schedule | null,
  defaults: ScheduleValues,
  locale: LocaleSettings,
): ScheduleValues {
  if (!schedule) {
    return { ...defaults, type: 'asNeeded' };
  }
  return {
    ...toPhaseValues(schedule, locale),
    startDate: schedule.startDate,
    predecessorId: schedule.predecessorId ?? null,
    endDate: schedule.endDate,
    weekCount: null,
    laterPhases: (schedule.laterPhases ?? []).map(phase => ({
      ...toPhaseValues(phase, locale),
      startsAfter: toDurationValues(phase.startsAfterDays),
    })),
  };
}
