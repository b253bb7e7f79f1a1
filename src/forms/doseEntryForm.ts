import { z } from 'zod';
import { addDays } from '../domain/common/localDate';
import { isInFollowingNight } from '../domain/doses/doses';
import type { Dose } from '../types/history.type';
import type {
  Decimal,
  LocalDate,
  LocalDateTime,
  LocalTime,
} from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import { createAmountSchema } from './numberFields';

interface DoseEntryValues {
  time: LocalTime;
  /** Typed text before validation. */
  units: Decimal;
}

export interface DoseEntryTarget {
  plannedDate: LocalDate;
  /** Absent for a new extra dose. */
  dose?: Dose;
}

/** For an evening slot of a past date, a time before 04:00 means the night after. */
export function resolveTakenAt(
  time: LocalTime,
  { plannedDate, dose }: DoseEntryTarget,
  today: LocalDate,
): LocalDateTime {
  const nextNight = { date: addDays(plannedDate, 1), time };
  const isNextNight =
    plannedDate < today && dose && isInFollowingNight(dose, nextNight);
  return isNextNight ? nextNight : { date: plannedDate, time };
}

export function createDoseEntrySchema(
  target: DoseEntryTarget,
  now: LocalDateTime,
  locale: LocaleSettings,
): z.ZodType<DoseEntryValues, DoseEntryValues> {
  const hasPassed = (time: LocalTime): boolean => {
    const { date } = resolveTakenAt(time, target, now.date);
    return date < now.date || time <= now.time;
  };
  // After westward travel, the logged time can be later than the local time.
  const isLoggedTime = (time: LocalTime): boolean =>
    target.dose?.status === 'taken' && target.dose.time === time;
  return z.object({
    time: z
      .string()
      .refine(
        time => hasPassed(time) || isLoggedTime(time),
        'That time hasn’t come yet.',
      ),
    units: createAmountSchema(locale),
  });
}
