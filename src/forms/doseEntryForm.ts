import isDeepEqual from 'fast-deep-equal';
import { z } from 'zod';
import { addDays } from '../domain/common/localDate';
import { toMinuteOfDay } from '../domain/common/localTime';
import {
  getDefaultTakenAt,
  getLogDateTime,
  isInFollowingNight,
} from '../domain/doses/doses';
import type { Dose } from '../types/history.type';
import {
  localDateSchema,
  type Decimal,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import { createAmountSchema } from './numberFields';
import { DESPITE_OTHER_ERRORS } from './refinement';

/** A time this far ahead of now is more likely last night's than a mistake. */
const PREVIOUS_NIGHT_LEAD_MINUTES = 12 * 60;

interface TakenAtValues {
  /** Null until the user picks a date: it then follows from the time. */
  date: LocalDate | null;
  time: LocalTime;
}

interface DoseEntryValues extends TakenAtValues {
  /** Typed text before validation. */
  units: Decimal;
}

export interface DoseEntryTarget {
  plannedDate: LocalDate;
  /** Absent for a new extra dose. */
  dose?: Dose;
}

function inferDate(
  time: LocalTime,
  { plannedDate, dose }: DoseEntryTarget,
  now: LocalDateTime,
): LocalDate {
  const nextDate = addDays(plannedDate, 1);
  if (dose?.doseSlot) {
    return plannedDate < now.date &&
      isInFollowingNight(dose, { date: nextDate, time })
      ? nextDate
      : plannedDate;
  }
  const leadMinutes = toMinuteOfDay(time) - toMinuteOfDay(now.time);
  return plannedDate === now.date && leadMinutes > PREVIOUS_NIGHT_LEAD_MINUTES
    ? addDays(plannedDate, -1)
    : plannedDate;
}

/** Without a picked date, 00:30 for a past evening slot is the night after, and an extra dose at 23:50 entered at 00:10 is yesterday's. */
export function resolveTakenAt(
  { date, time }: TakenAtValues,
  target: DoseEntryTarget,
  now: LocalDateTime,
): LocalDateTime {
  return { date: date ?? inferDate(time, target, now), time };
}

export function isLoggedTime(
  takenAt: LocalDateTime,
  { dose }: DoseEntryTarget,
): boolean {
  return (
    dose?.doseLog?.status === 'taken' &&
    isDeepEqual(takenAt, getLogDateTime(dose.doseLog))
  );
}

export function getInitialTakenAt(
  target: DoseEntryTarget,
  now: LocalDateTime,
): TakenAtValues {
  const { dose, plannedDate } = target;
  const defaultTakenAt = dose
    ? getDefaultTakenAt(dose, now)
    : { date: plannedDate, time: now.time };
  const { date, time } =
    dose?.doseLog?.status === 'taken'
      ? getLogDateTime(dose.doseLog)
      : defaultTakenAt;
  return { date: date === inferDate(time, target, now) ? null : date, time };
}

export function createDoseEntrySchema(
  target: DoseEntryTarget,
  now: LocalDateTime,
  locale: LocaleSettings,
): z.ZodType<DoseEntryValues, DoseEntryValues> {
  return z
    .object({
      date: localDateSchema.nullable(),
      time: z.string(),
      units: createAmountSchema(locale),
    })
    .superRefine((values, context) => {
      const takenAt = resolveTakenAt(values, target, now);
      const rejectField = (name: keyof TakenAtValues, message: string): void =>
        context.addIssue({ code: 'custom', path: [name], message });
      // After westward travel, the logged time can be later than the local time.
      if (isLoggedTime(takenAt, target)) {
        return;
      }
      if (takenAt.date > now.date) {
        rejectField('date', 'That day hasn’t come yet.');
      } else if (target.dose?.doseSlot && takenAt.date < target.plannedDate) {
        rejectField('date', 'This can’t be before the planned day.');
      } else if (takenAt.date === now.date && takenAt.time > now.time) {
        rejectField('time', 'That time hasn’t come yet.');
      }
    }, DESPITE_OTHER_ERRORS);
}
