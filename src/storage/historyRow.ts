import { z } from 'zod';
import type { ErrorLog } from '../helpers/errorLog.helper';
import type { HistoryMonth } from '../types/history.type';
import type { LocalMonth } from '../types/primitive.type';
import type { KeyValueStorage } from '../types/services.type';
import type { Supplement } from '../types/supplement.type';
import { findHistoryInconsistency } from './consistency';
import { convertHistoryMonth } from './migrations/version1History';
import { version1HistoryRowSchema } from './migrations/version1Schemas';
import { getEntryKey, ROW_DESCRIPTORS } from './rowDescriptors';
import { DamagedRowError, decodeRow, STORAGE_VERSION } from './rows';

/** A row of version 1 is the month itself, without a version. */
const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_VERSION).optional(),
  value: z.unknown().optional(),
});

/** Reads one month, and converts it if it has an earlier format version. Rejects with `DamagedRowError` for wrong content. */
export async function readHistoryRow(
  storage: KeyValueStorage,
  month: LocalMonth,
  supplements: Record<string, Supplement>,
): Promise<HistoryMonth> {
  const descriptor = ROW_DESCRIPTORS.history;
  const key = getEntryKey(descriptor, month);
  return decodeRow(await storage.getMany([key]), key, row => {
    const { formatVersion, value } = envelopeSchema.parse(row);
    const historyMonth =
      formatVersion === undefined
        ? convertHistoryMonth(version1HistoryRowSchema.parse(row), supplements)
        : descriptor.schema.parse(value);
    const inconsistency = findHistoryInconsistency(
      month,
      historyMonth,
      supplements,
    );
    if (inconsistency) {
      throw new Error(`Month ${month} is inconsistent: ${inconsistency}`);
    }
    return historyMonth;
  });
}

/** A rejection handler that records a `DamagedRowError` and rethrows any other error. */
export function createDamageHandler(
  errorLog: ErrorLog,
): (error: unknown) => undefined {
  return error => {
    if (!(error instanceof DamagedRowError)) {
      throw error;
    }
    return errorLog.recordError(error);
  };
}
