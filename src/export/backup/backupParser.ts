import { z } from 'zod';
import { mapWithProgress } from '../../helpers/async.helper';
import { FORMAT_VERSION, versionSchema } from '../../storage/rows';
import { historyMonthSchema } from '../../types/history.type';
import {
  localDateSchema,
  localMonthSchema,
  type LocalDate,
} from '../../types/primitive.type';
import { profileSchema } from '../../types/profile.type';
import type { PickedFile } from '../../types/services.type';
import { supplementWithStockSchema } from '../../types/supplement.type';
import type { ProgressListener, UserData } from '../../types/userData.type';
import {
  findHistoryInconsistency,
  findSupplementInconsistency,
} from './backupConsistency';
import { BACKUP_FORMAT, RAW_DATA_FORMAT } from './backupFile';

const MAX_BACKUP_BYTE_COUNT = 100_000_000;

const formatSchema = z.object({ format: z.string() });

/** The months are validated one at a time, so that progress can be shown. */
const backupSchema = z.object({
  exportedOn: localDateSchema,
  profile: profileSchema,
  supplements: z.array(supplementWithStockSchema),
  history: z.record(localMonthSchema, z.unknown()),
});

export interface Backup extends UserData {
  exportedOn: LocalDate;
}

/** Its message names the cause in the user's words, and is shown as it is. */
export class InvalidBackupError extends Error {}

const FOREIGN_FILE_MESSAGE =
  'This file isn’t a Vitasprig backup. Look for one whose name starts with “Vitasprig-backup”.';

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    if (text.trim() === '') {
      throw new InvalidBackupError('This file is empty.');
    }
    throw new InvalidBackupError(
      text.includes(BACKUP_FORMAT)
        ? 'This backup is cut short or damaged. Try copying it to this phone again.'
        : FOREIGN_FILE_MESSAGE,
    );
  }
}

function parsePart<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: string[] = [],
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const fullPath = [...path, ...(result.error.issues[0]?.path ?? [])].join(
      ' › ',
    );
    throw new InvalidBackupError(
      `This backup has a missing or invalid value at “${fullPath}”.`,
    );
  }
  return result.data;
}

function assertSupportedFormat(json: unknown): void {
  const format = formatSchema.safeParse(json).data?.format;
  if (format === RAW_DATA_FORMAT) {
    throw new InvalidBackupError(
      'This file is a raw data export, not a backup.',
    );
  }
  if (format !== BACKUP_FORMAT) {
    throw new InvalidBackupError(FOREIGN_FILE_MESSAGE);
  }
  if (parsePart(versionSchema, json).formatVersion > FORMAT_VERSION) {
    throw new InvalidBackupError(
      'This backup was made by a newer version of Vitasprig. Update the app, then try again.',
    );
  }
}

function assertConsistent(inconsistency: string | undefined): void {
  if (inconsistency !== undefined) {
    throw new InvalidBackupError(
      `This backup is inconsistent: ${inconsistency}.`,
    );
  }
}

/** Reads and validates the whole file. Rejects with `InvalidBackupError` for bad content. */
export async function readBackup(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new InvalidBackupError(
      'This file is larger than 100 MB, the most that can be restored.',
    );
  }
  const json = parseJson(await file.readText());
  assertSupportedFormat(json);
  const backup = parsePart(backupSchema, json);
  assertConsistent(findSupplementInconsistency(backup.supplements));

  const monthEntries = await mapWithProgress(
    Object.entries(backup.history),
    ([month, value]) => {
      const historyMonth = parsePart(historyMonthSchema, value, [
        'history',
        month,
      ]);
      assertConsistent(
        findHistoryInconsistency(month, historyMonth, backup.supplements),
      );
      return [month, historyMonth] as const;
    },
    onProgress,
  );
  return { ...backup, history: Object.fromEntries(monthEntries) };
}
