import { z } from 'zod';
import type { HistoryMonth } from '../types/history.type';
import type { LocalMonth } from '../types/primitive.type';
import type { KeyValueStorage } from '../types/services.type';
import type { Supplement } from '../types/supplement.type';
import { convertHistoryMonth } from './migrations/version1History';
import { version1HistoryRowSchema } from './migrations/version1Schemas';
import { getEntryKey, ROW_DESCRIPTORS } from './rowDescriptors';
import { NewerFormatError, parseRow, STORAGE_VERSION } from './rows';

/** A row of version 1 is the month itself, without a version. */
const envelopeSchema = z.looseObject({ formatVersion: z.int().optional() });

/** Reads one month, and converts it if it has an earlier format version. */
export async function readHistoryRow(
  storage: KeyValueStorage,
  month: LocalMonth,
  supplements: Record<string, Supplement>,
): Promise<HistoryMonth> {
  const descriptor = ROW_DESCRIPTORS.history;
  const key = getEntryKey(descriptor, month);
  const rowSchema = envelopeSchema.transform(row => {
    if (row.formatVersion === undefined) {
      return convertHistoryMonth(
        version1HistoryRowSchema.parse(row),
        supplements,
      );
    }
    if (row.formatVersion > STORAGE_VERSION) {
      throw new NewerFormatError(row.formatVersion);
    }
    return descriptor.schema.parse(row.value);
  });
  return parseRow(await storage.getMany([key]), key, rowSchema);
}
