import { z } from 'zod';

/** The version of the stored rows. A backup file has its own. */
export const STORAGE_VERSION = 2;

export const MANIFEST_KEY = 'manifest';

/** The value of a deleted row. One `setMany` can write it atomically with other rows. */
export const TOMBSTONE = '';

export type Rows = Record<string, string>;
/** A missing row has the value null. */
export type ReadRows = Record<string, string | null>;

export const versionSchema = z.object({ formatVersion: z.int().positive() });

export const manifestSchema = z.object({
  formatVersion: z.literal(STORAGE_VERSION),
  /** Per collection name, the ids of its entries. */
  entryIds: z.record(z.string(), z.array(z.string())),
});

export type Manifest = z.infer<typeof manifestSchema>;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(
      `formatVersion ${formatVersion} is newer than the supported ${STORAGE_VERSION}`,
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
