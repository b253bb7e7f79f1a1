import { z } from 'zod';
import {
  idSchema,
  localMonthSchema,
  type LocalMonth,
} from '../types/primitive.type';

/** The version of both the stored rows and the backup file. */
export const FORMAT_VERSION = 1;

export const MANIFEST_KEY = 'manifest';
export const PROFILE_KEY = 'profile';
export const REMINDERS_KEY = 'reminders';
export const PURCHASE_KEY = 'purchase';

export const getSupplementKey = (id: string): string => `supplement:${id}`;
export const getStockKey = (id: string): string => `stock:${id}`;
export const getHistoryKey = (month: LocalMonth): string => `history:${month}`;
export const getIndexKey = (month: LocalMonth): string =>
  `adherenceIndex:${month}`;

export type Rows = Record<string, string>;
/** A missing row has the value null. */
export type ReadRows = Record<string, string | null>;

export const versionSchema = z.object({ formatVersion: z.int().positive() });

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  supplementIds: z.array(idSchema),
  months: z.array(localMonthSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(
      `formatVersion ${formatVersion} is newer than the supported ${FORMAT_VERSION}`,
    );
  }
}

/** Throws when the row is missing, is not JSON or does not match `schema`. */
export function parseRow<Value>(
  rows: ReadRows,
  key: string,
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(JSON.parse(rows[key] ?? ''));
  } catch (error) {
    throw new Error(`Storage row "${key}" is missing or invalid`, {
      cause: error,
    });
  }
}
