import { z } from 'zod';
import type { ErrorLog } from '../helpers/errorLog.helper';

/** The version of the stored rows. A backup file has its own. */
export const STORAGE_VERSION = 2;

export const MANIFEST_KEY = 'manifest';

/** The value of a deleted row. One `setMany` can write it atomically with other rows. */
export const TOMBSTONE = '';

export type Rows = Record<string, string>;
/** A missing row has the value null. */
export type NullableRows = Record<string, string | null>;

export const versionSchema = z.object({ formatVersion: z.int().positive() });

/** Repeats the version, so that one damaged digit is not taken for a newer format. */
export const FORMAT_NAME = `vitasprig-${STORAGE_VERSION}`;

export const manifestSchema = z.object({
  formatVersion: z.literal(STORAGE_VERSION),
  formatName: z.literal(FORMAT_NAME),
  /** Per collection name, the ids of its entries in order of creation. */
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

/** The row was read, and its content is wrong. */
export class DamagedRowError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Storage row "${key}" is missing or invalid`, { cause });
  }
}

/** Throws `DamagedRowError` when the row is missing, is not JSON or makes `parseValue` throw. */
export function decodeRow<Value>(
  rows: NullableRows,
  key: string,
  parseValue: (json: unknown) => Value,
): Value {
  try {
    return parseValue(JSON.parse(rows[key] ?? ''));
  } catch (error) {
    throw new DamagedRowError(key, error);
  }
}

/** Like `decodeRow`, for a row that must match `schema`. */
function parseRow<Value>(
  rows: NullableRows,
  key: string,
  schema: z.ZodType<Value>,
): Value {
  // Zod's code generation costs more than it saves on the few rows of a launch.
  return decodeRow(rows, key, json => schema.parse(json, { jitless: true }));
}

/** Like `parseRow`, but records the error and returns undefined. */
export function tryParseRow<Value>(
  rows: NullableRows,
  key: string,
  schema: z.ZodType<Value>,
  errorLog: ErrorLog,
): Value | undefined {
  try {
    return parseRow(rows, key, schema);
  } catch (error) {
    return errorLog.recordError(error);
  }
}

/** The ids of those of `keys` that have the form `<keyPrefix>:<id>`. */
export function listIdsOfKeys(
  keys: readonly string[],
  keyPrefix: string,
): string[] {
  const prefix = `${keyPrefix}:`;
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
