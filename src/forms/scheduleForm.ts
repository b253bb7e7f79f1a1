import { memoize } from 'es-toolkit/function';
import { z } from 'zod';
import { DAYS_PER_UNIT, type DurationUnit } from '../domain/common/duration';
import { DAYS_PER_WEEK, getRangeStartingOn } from '../domain/common/localDate';
import { sortDoseSlots } from '../domain/schedule/schedule';
import { localDateSchema, localTimeSchema } from '../types/primitive.type';
import {
  MAX_DURATION_DAY_COUNT,
  type DoseSlot,
  type LaterPhase,
  type Schedule,
  type SchedulePattern,
} from '../types/schedule.type';
import type { LocaleSettings } from '../types/services.type';
import { MAX_DAY_COUNT } from '../types/supplement.type';
import { END_BEFORE_START_MESSAGE, findEndDateError } from './endDate';
import {
  createAmountSchema,
  createDayCountSchema,
  type TextSchema,
} from './numberFields';
import { DESPITE_OTHER_ERRORS, rejectDuplicateTimes } from './refinement';
import type { DoseSlotValues, ScheduleValues } from './scheduleValues';

function createDoseSlotsSchema(
  locale: LocaleSettings,
): z.ZodType<DoseSlot[], Omit<DoseSlotValues, 'isDefaultDose'>[]> {
  const doseSlot = z.object({
    slotId: z.string(),
    time: localTimeSchema,
    units: createAmountSchema(locale),
    withFood: z.boolean(),
  });
  return z
    .array(doseSlot)
    .min(1, 'Add at least one time.')
    .superRefine(
      rejectDuplicateTimes('Another dose already has this time.'),
      DESPITE_OTHER_ERRORS,
    )
    .transform(slots =>
      sortDoseSlots(
        slots.map(({ slotId, ...slot }) => ({ id: slotId, ...slot })),
      ),
    );
}

/** A count of `unit` as a number of days, from one unit to `maxDayCount`. */
function createDurationSchema(
  locale: LocaleSettings,
  unit: DurationUnit,
  maxDayCount: number,
): TextSchema<number> {
  const unitDayCount = DAYS_PER_UNIT[unit];
  return createDayCountSchema(
    locale,
    1,
    Math.floor(maxDayCount / unitDayCount),
  ).transform(count => count * unitDayCount);
}

/** Validates only the fields of the chosen type. */
function createPatternSchema(
  locale: LocaleSettings,
): z.ZodType<SchedulePattern> {
  const days = createDurationSchema(locale, 'day', MAX_DAY_COUNT);
  const weeks = createDurationSchema(locale, 'week', MAX_DAY_COUNT);
  const cycle = z.discriminatedUnion('cycleUnit', [
    z.object({
      type: z.literal('cycle'),
      cycleUnit: z.literal('day'),
      cycleOnCount: days,
      cycleOffCount: days,
    }),
    z.object({
      type: z.literal('cycle'),
      cycleUnit: z.literal('week'),
      cycleOnCount: weeks,
      cycleOffCount: weeks,
    }),
  ]);
  return z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('daily') }),
      z.object({
        type: z.literal('weekdays'),
        weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
      }),
      z.object({ type: z.literal('interval'), intervalDays: days }),
      cycle,
    ])
    .transform(pattern =>
      pattern.type === 'cycle'
        ? {
            type: pattern.type,
            cycleOnDays: pattern.cycleOnCount,
            cycleOffDays: pattern.cycleOffCount,
          }
        : pattern,
    );
}

function createLaterPhaseSchema(locale: LocaleSettings): z.ZodType<LaterPhase> {
  const startsAfter = z.discriminatedUnion('unit', [
    z.object({
      unit: z.literal('day'),
      count: createDurationSchema(locale, 'day', MAX_DURATION_DAY_COUNT),
    }),
    z.object({
      unit: z.literal('week'),
      count: createDurationSchema(locale, 'week', MAX_DURATION_DAY_COUNT),
    }),
  ]);
  return createPatternSchema(locale).and(
    z
      .object({ doseSlots: createDoseSlotsSchema(locale), startsAfter })
      .transform(phase => ({
        doseSlots: phase.doseSlots,
        startsAfterDays: phase.startsAfter.count,
      })),
  );
}

/** "As needed" becomes null, without validating the hidden fields. */
function createScheduleFormSchema(
  locale: LocaleSettings,
): z.ZodType<Schedule | null, ScheduleValues> {
  const sharedFields = z
    .object({
      doseSlots: createDoseSlotsSchema(locale),
      startDate: localDateSchema,
      predecessorId: z.string().nullable(),
      endDate: localDateSchema.nullable(),
      weekCount: createDayCountSchema(
        locale,
        1,
        MAX_DURATION_DAY_COUNT / DAYS_PER_WEEK,
      ).nullable(),
      laterPhases: z.array(createLaterPhaseSchema(locale)),
    })
    .refine(dates => findEndDateError(dates) === undefined, {
      ...DESPITE_OTHER_ERRORS,
      path: ['endDate'],
      message: END_BEFORE_START_MESSAGE,
    })
    .transform(({ predecessorId, weekCount, laterPhases, ...fields }) => ({
      ...fields,
      ...(weekCount !== null &&
        getRangeStartingOn(fields.startDate, weekCount * DAYS_PER_WEEK)),
      ...(laterPhases.length > 0 && { laterPhases }),
      ...(predecessorId !== null && { predecessorId }),
    }));
  const schedule = createPatternSchema(locale).and(sharedFields);
  return z
    .custom<ScheduleValues>()
    .transform((values): z.input<typeof schedule> | null =>
      values.type === 'asNeeded' ? null : values,
    )
    .pipe(schedule.nullable());
}

/** Cached, because building the schema takes longer than parsing with it. */
export const getScheduleFormSchema = memoize(createScheduleFormSchema);
