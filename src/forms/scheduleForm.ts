import { z } from 'zod';
import { sortDoseSlots } from '../domain/schedule/schedule';
import { localDateSchema, localTimeSchema } from '../types/primitive.type';
import type { Schedule } from '../types/schedule.type';
import type { LocaleSettings } from '../types/services.type';
import { createAmountSchema, createDayCountSchema } from './numberFields';
import { DESPITE_OTHER_ERRORS } from './refinement';
import type { DoseSlotValues, ScheduleValues } from './scheduleValues';

function rejectDuplicateTimes(
  slots: Pick<DoseSlotValues, 'time'>[],
  context: z.RefinementCtx,
): void {
  slots.forEach(({ time }, index) => {
    if (slots.findIndex(slot => slot.time === time) < index) {
      context.addIssue({
        code: 'custom',
        path: [index, 'time'],
        message: 'Another dose already has this time.',
      });
    }
  });
}

/** Validates only the fields of the chosen type. "As needed" becomes null. */
export function createScheduleFormSchema(
  locale: LocaleSettings,
): z.ZodType<Schedule | null, ScheduleValues> {
  const dayCount = createDayCountSchema(locale, 1);
  const doseSlot = z.object({
    slotId: z.string(),
    time: localTimeSchema,
    units: createAmountSchema(locale),
    withFood: z.boolean(),
  });
  const base = z.object({
    startDate: localDateSchema,
    endDate: localDateSchema.nullable(),
    doseSlots: z
      .array(doseSlot)
      .min(1, 'Add at least one time.')
      .superRefine(rejectDuplicateTimes, DESPITE_OTHER_ERRORS)
      .transform(slots =>
        sortDoseSlots(
          slots.map(({ slotId, ...slot }) => ({ id: slotId, ...slot })),
        ),
      ),
  });
  const schedule = z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('asNeeded') }),
      base.extend({ type: z.literal('daily') }),
      base.extend({
        type: z.literal('weekdays'),
        weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
      }),
      base.extend({ type: z.literal('interval'), intervalDays: dayCount }),
      base.extend({
        type: z.literal('cycle'),
        cycleOnDays: dayCount,
        cycleOffDays: dayCount,
      }),
    ])
    .refine(
      value =>
        value.type === 'asNeeded' ||
        value.endDate === null ||
        value.endDate >= value.startDate,
      {
        ...DESPITE_OTHER_ERRORS,
        path: ['endDate'],
        message: 'This can’t be before the start.',
      },
    );
  return z
    .custom<ScheduleValues>()
    .transform((values): z.input<typeof schedule> => values)
    .pipe(schedule)
    .transform(value => (value.type === 'asNeeded' ? null : value));
}
