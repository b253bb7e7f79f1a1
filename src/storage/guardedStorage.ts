import { CapacityError } from '../helpers/error.helper';
import type { KeyValueStorage } from '../types/services.type';
import type { Rows } from './rows';

/** Android cannot read back a row that exceeds its 2 MiB cursor window. */
const MAX_ROW_BYTE_COUNT = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const READ_ATTEMPT_COUNT = 3;

/** A read that failed says nothing about the content of the rows. */
export class StorageReadError extends Error {}

export class StorageWriteError extends Error {}

/** Encodes `text` as UTF-8 only when its length does not decide. */
export function exceedsByteCount(text: string, maxByteCount: number): boolean {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > maxByteCount &&
    new TextEncoder().encode(text).length > maxByteCount
  );
}

export function assertRowsFit(rows: Rows): void {
  for (const [key, text] of Object.entries(rows)) {
    if (exceedsByteCount(text, MAX_ROW_BYTE_COUNT)) {
      throw new CapacityError(
        `Storage row "${key}" exceeds ${MAX_ROW_BYTE_COUNT} bytes`,
      );
    }
  }
}

async function retryRead<Result>(
  readRows: () => Promise<Result>,
  attemptCount = READ_ATTEMPT_COUNT,
): Promise<Result> {
  try {
    return await readRows();
  } catch (cause) {
    if (attemptCount === 1) {
      throw new StorageReadError(
        `Reading storage failed ${READ_ATTEMPT_COUNT} times`,
        { cause },
      );
    }
    return retryRead(readRows, attemptCount - 1);
  }
}

/** Wraps `storage` so that a failed read is retried, and no oversized row is written. */
export function createGuardedStorage(
  storage: KeyValueStorage,
): KeyValueStorage {
  return {
    getMany: keys => retryRead(() => storage.getMany(keys)),
    getAllKeys: () => retryRead(() => storage.getAllKeys()),
    removeMany: keys => storage.removeMany(keys),
    async setMany(rows) {
      assertRowsFit(rows);
      await storage.setMany(rows).catch((cause: unknown) => {
        throw new StorageWriteError('setMany failed', { cause });
      });
    },
  };
}
