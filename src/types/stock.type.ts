import { z } from 'zod';
import {
  decimalSchema,
  idSchema,
  localDateSchema,
  signedDecimalSchema,
  timestampSchema,
  type LocalDate,
} from './primitive.type';

export const stockSchema = z.object({
  /** Null when the user does not count this supplement. */
  stockUnits: decimalSchema.nullable(),
  lowStockDays: z.int().nonnegative(),
  lastRefill: z
    .object({ date: localDateSchema, units: decimalSchema })
    .nullable(),
  /** The count of this date already reflects every dose of earlier dates. */
  lastCountDate: localDateSchema.nullable(),
});

export const stockEventSchema = z.object({
  id: idSchema,
  supplementId: idSchema,
  delta: signedDecimalSchema,
  reason: z.enum(['refill', 'dose', 'undo', 'adjust']),
  at: timestampSchema,
});

export type Stock = z.infer<typeof stockSchema>;
export type StockEvent = z.infer<typeof stockEventSchema>;

export interface StockForecast {
  /** Null when nothing is due in the next 28 days. */
  daysRemaining: number | null;
  isLow: boolean;
  /** The depletion date, when stock is low and it precedes `daysRemaining`. */
  earlyDepletionDate: LocalDate | null;
}
