import { z } from 'zod';
import {
  decimalSchema,
  divisorSchema,
  idSchema,
  localDateSchema,
  signedDecimalSchema,
  timestampSchema,
  type LocalDate,
} from './primitive.type';
import { SERVING_UNIT_LABELS } from './supplement.type';

const unitLabelSchema = z.enum(SERVING_UNIT_LABELS);

export const MAX_STOCK_UNITS = '100000';

const packSchema = z.object({
  /** In the unit of the latest revision. */
  units: divisorSchema,
  /** In the currency of the device. */
  price: decimalSchema.nullable(),
});

export const stockSchema = z.object({
  /** In the unit of the latest revision. Null when the user does not count this supplement. */
  stockUnits: decimalSchema.nullable(),
  /** The threshold of a scheduled supplement. */
  lowStockDays: z.int().nonnegative(),
  /** The threshold of an as-needed supplement. */
  lowStockServings: z.int().nonnegative(),
  lastRefill: z
    .object({
      date: localDateSchema,
      units: decimalSchema,
      unitLabel: unitLabelSchema,
    })
    .nullable(),
  /** The last count reflects every dose that was taken before this instant. */
  countedAt: timestampSchema.nullable(),
  pack: packSchema.nullable(),
});

export const stockEventSchema = z.object({
  id: idSchema,
  supplementId: idSchema,
  delta: signedDecimalSchema,
  /** `adjust` is a count, and `stop` the end of counting. */
  reason: z.enum(['refill', 'dose', 'undo', 'adjust', 'stop']),
  at: timestampSchema,
  unitLabel: unitLabelSchema,
  /** The stock after the event. Null for an event of format version 1. */
  resultingUnits: decimalSchema.nullable(),
});

export type Pack = z.infer<typeof packSchema>;
export type Stock = z.infer<typeof stockSchema>;
export type StockEvent = z.infer<typeof stockEventSchema>;
export type LowStockThresholds = Pick<
  Stock,
  'lowStockDays' | 'lowStockServings'
>;

/** The one figure that says how long stock lasts. */
export type RunOut =
  | { kind: 'daysRemaining'; dayCount: number }
  | { kind: 'servingsRemaining'; servingCount: number }
  | { kind: 'date'; dayCount: number; lastCoveredDate: LocalDate | null }
  | {
      kind:
        'enoughToFinish' | 'enoughUntilPause' | 'overOneYear' | 'nothingDue';
    };

export interface StockForecast {
  runOut: RunOut;
  /** The date of the first unlogged dose that stock cannot cover, within a year. */
  depletionDate: LocalDate | null;
  isLow: boolean;
}
