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

/** A slot at a time that `otherSlots` do not use. */
export function createDoseSlotValues(
  units: string,
  otherSlots: readonly DoseSlotValues[],
): DoseSlotValues {
  const freeTime = SUGGESTED_TIMES.find(time =>
    otherSlots.every(slot => slot.time !== time),
  );
  return {
    slotId: createId(),
    time: freeTime ?? DEFAULT_TIME,
    units,
    withFood: false,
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
    doseSlots: [createDoseSlotValues(units, [])],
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
