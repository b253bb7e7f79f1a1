import { z } from 'zod';
import {
  decimalSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
} from './primitive.type';

const doseSlotSchema = z.object({
  /** Stable across revisions, and unique among all phases and supplements. */
  id: idSchema,
  time: localTimeSchema,
  units: decimalSchema,
  withFood: z.boolean(),
});

const dayCountSchema = z.int().positive();

export const MAX_PHASE_COUNT = 6;
/** Of a phase or a course. It allows a phase to be added to a schedule that started ten years ago. */
export const MAX_DURATION_DAY_COUNT = 7000;

const doseSlotsSchema = z.array(doseSlotSchema).min(1);

const dailySchema = z.object({ type: z.literal('daily') });
const weekdaysSchema = z.object({
  type: z.literal('weekdays'),
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)),
});
const intervalSchema = z.object({
  type: z.literal('interval'),
  intervalDays: dayCountSchema,
});
const cycleSchema = z.object({
  type: z.literal('cycle'),
  cycleOnDays: dayCountSchema,
  cycleOffDays: dayCountSchema,
});

/** Intervals and cycles count from the first date of the phase. */
const patternSchema = z.discriminatedUnion('type', [
  dailySchema,
  weekdaysSchema,
  intervalSchema,
  cycleSchema,
]);

const laterPhaseSchema = patternSchema.and(
  z.object({
    doseSlots: doseSlotsSchema,
    /** The duration of the preceding phase. */
    startsAfterDays: dayCountSchema.max(MAX_DURATION_DAY_COUNT),
  }),
);

/** The slots of the first phase, and the fields that apply to all phases. */
const scheduleFields = {
  doseSlots: doseSlotsSchema,
  /** The first date of the first phase. */
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  /** Absent rather than empty, so that equal schedules are deeply equal. */
  laterPhases: z
    .array(laterPhaseSchema)
    .min(1)
    .max(MAX_PHASE_COUNT - 1)
    .optional(),
  /** The supplement whose end date determines `startDate`, until that date has passed. */
  predecessorId: idSchema.optional(),
};

/** Not `patternSchema.and`, which would parse every revision's schedule twice at launch. */
export const scheduleSchema = z.discriminatedUnion('type', [
  dailySchema.extend(scheduleFields),
  weekdaysSchema.extend(scheduleFields),
  intervalSchema.extend(scheduleFields),
  cycleSchema.extend(scheduleFields),
]);

export type DoseSlot = z.infer<typeof doseSlotSchema>;
export type SchedulePattern = z.infer<typeof patternSchema>;
export type Phase = SchedulePattern & { doseSlots: DoseSlot[] };
export type LaterPhase = z.infer<typeof laterPhaseSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
