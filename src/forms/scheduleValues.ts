import { createId } from '../helpers/id.helper';
import type { LocalDate, LocalTime } from '../types/primitive.type';
import type { Schedule } from '../types/schedule.type';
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
export interface ScheduleValues {
  type: Schedule['type'] | 'asNeeded';
  weekdays: number[];
  intervalDays: string;
  cycleOnDays: string;
  cycleOffDays: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  doseSlots: DoseSlotValues[];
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

export function createScheduleValues(
  startDate: LocalDate,
  units: string,
): ScheduleValues {
  return {
    type: 'daily',
    weekdays: [],
    intervalDays: '2',
    cycleOnDays: '5',
    cycleOffDays: '2',
    startDate,
    endDate: null,
    doseSlots: [createDoseSlot(units)],
  };
}

/** `defaults` supplies the fields that the type of `schedule` does not have. */
export function toScheduleValues(
  schedule: Schedule | null,
  defaults: ScheduleValues,
  locale: LocaleSettings,
): ScheduleValues {
  if (!schedule) {
    return { ...defaults, type: 'asNeeded' };
  }
  return {
    ...defaults,
    type: schedule.type,
    startDate: schedule.startDate,
    endDate: schedule.endDate,
    doseSlots: schedule.doseSlots.map(({ id, time, units, withFood }) => ({
      slotId: id,
      time,
      units: toFieldText(units, locale),
      isDefaultDose: false,
      withFood,
    })),
    ...(schedule.type === 'weekdays' && { weekdays: schedule.weekdays }),
    ...(schedule.type === 'interval' && {
      intervalDays: String(schedule.intervalDays),
    }),
    ...(schedule.type === 'cycle' && {
      cycleOnDays: String(schedule.cycleOnDays),
      cycleOffDays: String(schedule.cycleOffDays),
    }),
  };
}
