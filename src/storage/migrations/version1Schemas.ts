import { zipObject } from 'es-toolkit/array';
import { z } from 'zod';

// Format version 1 as released. These schemas are frozen, and import no live schema.

const id = z.string().min(1);
const decimal = z.string().regex(/^\d+(\.\d+)?$/);
const date = z.iso.date();
const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const timestamp = z.number().min(0).max(253_402_128_000_000);
const dayCount = z.int().positive();

export const version1ManifestSchema = z.object({
  formatVersion: z.literal(1),
  supplementIds: z.array(id),
  months: z.array(month),
});

export const version1ProfileSchema = z.object({
  id,
  birthDate: date,
  sex: z.enum(['female', 'male']),
  lifeStage: z.enum(['none', 'pregnant', 'lactating']),
  theme: z.enum(['system', 'light', 'dark']),
  disclaimerAcceptedAt: timestamp,
  remindersOn: z.boolean(),
  lowStockAlertsOn: z.boolean(),
  namesInNotificationsOn: z.boolean(),
  acceptedTotals: z.record(id, decimal),
  lastBackupDate: date.nullable(),
});

export const version1RemindersSchema = z.object({
  snoozes: z.array(
    z.object({
      plannedDate: date,
      doseSlotIds: z.array(id),
      triggerAt: timestamp,
    }),
  ),
  alertedSupplementIds: z.array(id),
});

const scheduleBase = z.object({
  startDate: date,
  endDate: date.nullable(),
  doseSlots: z
    .array(z.object({ id, time, units: decimal, withFood: z.boolean() }))
    .min(1),
});

const schedule = z.discriminatedUnion('type', [
  scheduleBase.extend({ type: z.literal('daily') }),
  scheduleBase.extend({
    type: z.literal('weekdays'),
    weekdays: z.array(z.int().min(0).max(6)),
  }),
  scheduleBase.extend({ type: z.literal('interval'), intervalDays: dayCount }),
  scheduleBase.extend({
    type: z.literal('cycle'),
    cycleOnDays: dayCount,
    cycleOffDays: dayCount,
  }),
]);

const revision = z.object({
  effectiveFrom: date,
  status: z.enum(['active', 'paused', 'deleted']),
  form: z.enum(['tablet', 'capsule', 'softgel', 'gummy', 'powder', 'liquid']),
  servingUnitLabel: z.enum([
    'tablet',
    'lozenge',
    'capsule',
    'softgel',
    'gummy',
    'scoop',
    'packet',
    'g',
    'mL',
    'drop',
    'spray',
    'teaspoon',
    'tablespoon',
  ]),
  servingSize: decimal.regex(/^(\d*[1-9]|0+\.\d{0,11}[1-9])/),
  nutrients: z.array(
    z.object({
      nutrientId: id,
      amount: decimal,
      unit: z.enum(['g', 'mg', 'mcg', 'IU', 'mcgDFE']),
      eForm: z.enum(['natural', 'synthetic']).nullable(),
      betaCarotenePercent: decimal.optional(),
    }),
  ),
  otherIngredients: z.array(
    z.object({
      name: z.string(),
      amount: decimal.nullable(),
      unit: z.string(),
    }),
  ),
  schedule: schedule.nullable(),
});

export const version1SupplementSchema = z.object({
  id,
  catalogId: id.nullable(),
  name: z.string(),
  notes: z.string(),
  tint: z.enum([
    'green',
    'amber',
    'rose',
    'blue',
    'violet',
    'teal',
    'orange',
    'slate',
  ]),
  remindersOn: z.boolean(),
  /** In ascending order of `effectiveFrom`. Each lasts until the next. */
  revisions: z
    .array(revision)
    .min(1)
    .refine(revisions =>
      revisions.every(
        ({ effectiveFrom }, index) =>
          effectiveFrom > (revisions[index - 1]?.effectiveFrom ?? ''),
      ),
    ),
  /** When it was added or resumed. Earlier slots of those dates count only if taken. */
  activations: z.array(z.object({ date, time })),
  archivedAt: timestamp.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const version1StockSchema = z.object({
  stockUnits: decimal.nullable(),
  lowStockDays: z.int().nonnegative(),
  lastRefill: z.object({ date, units: decimal }).nullable(),
  lastCountDate: date.nullable(),
});

/** Per slot id, or supplement id for extra doses: the taken days as bits. Bit 0 is the first day. */
export const version1MonthIndexSchema = z.record(z.string(), z.int());

const doseLog = z.object({
  id,
  supplementId: id,
  doseSlotId: id.nullable(),
  plannedDate: date,
  status: z.enum(['taken', 'skipped']),
  takenAt: timestamp.nullable(),
  utcOffsetMinutes: z.number().min(-1080).max(1080),
  units: decimal,
  deductedUnits: decimal,
  createdAt: timestamp,
});

const stockEvent = z.object({
  id,
  supplementId: id,
  delta: z.string().regex(/^-?\d+(\.\d+)?$/),
  reason: z.enum(['refill', 'dose', 'undo', 'adjust']),
  at: timestamp,
});

export const version1HistoryMonthSchema = z.record(
  date,
  z.object({ doseLogs: z.array(doseLog), stockEvents: z.array(stockEvent) }),
);

/** A history row stores a record as an array of its values, in the field order of `recordSchema`. */
function createValuesSchema<Schema extends z.ZodObject>(
  recordSchema: Schema,
): z.ZodType<z.output<Schema>> {
  const fieldNames = Object.keys(recordSchema.shape);
  return z.preprocess(
    values => (Array.isArray(values) ? zipObject(fieldNames, values) : null),
    recordSchema,
  );
}

export const version1HistoryRowSchema = z.record(
  date,
  z.object({
    doseLogs: z.array(createValuesSchema(doseLog)),
    stockEvents: z.array(createValuesSchema(stockEvent)),
  }),
);

export const version1BackupSupplementsSchema = z.array(
  version1SupplementSchema.extend(version1StockSchema.shape),
);

export type Version1Profile = z.infer<typeof version1ProfileSchema>;
export type Version1Supplement = z.infer<typeof version1SupplementSchema>;
export type Version1Stock = z.infer<typeof version1StockSchema>;
export type Version1MonthIndex = z.infer<typeof version1MonthIndexSchema>;
export type Version1DoseLog = z.infer<typeof doseLog>;
export type Version1StockEvent = z.infer<typeof stockEvent>;
export type Version1HistoryMonth = z.infer<typeof version1HistoryMonthSchema>;
