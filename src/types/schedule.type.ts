import { z } from 'zod';
import {
  decimalSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
} from './primitive.type';

const doseSlotSchema = z.object({
  /** Stable across revisions, and unique among all supplements. */
  id: idSchema,
  time: localTimeSchema,
  units: decimalSchema,
  withFood: z.boolean(),
});

const dayCountSchema = z.int().positive();

const scheduleBaseSchema = z.object({
  /** The first date that can be due. It also anchors intervals and cycles. */
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  doseSlots: z.array(doseSlotSchema).min(1),
});

export const scheduleSchema = z.discriminatedUnion('type', [
  scheduleBaseSchema.extend({ type: z.literal('daily') }),
  scheduleBaseSchema.extend({
    type: z.literal('weekdays'),
    /** 0 is Sunday. */
    weekdays: z.array(z.int().min(0).max(6)),
  }),
  scheduleBaseSchema.extend({
    type: z.literal('interval'),
    intervalDays: dayCountSchema,
  }),
  scheduleBaseSchema.extend({
    type: z.literal('cycle'),
    cycleOnDays: dayCountSchema,
    cycleOffDays: dayCountSchema,
  }),
]);

export type DoseSlot = z.infer<typeof doseSlotSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
