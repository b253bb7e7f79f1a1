import { z } from 'zod';
import { mapWithProgress } from '../../helpers/async.helper';
import { convertHistoryMonth } from '../../storage/migrations/version1History';
import {
  convertSupplements,
  convertUserData,
} from '../../storage/migrations/version1Records';
import {
  version1BackupSchema,
  version1HistoryMonthSchema,
} from '../../storage/migrations/version1Schemas';
import {
  BACKUP_SLICE_NAMES,
  ROW_DESCRIPTORS,
} from '../../storage/rowDescriptors';
import { versionSchema } from '../../storage/rows';
import {
  historyMonthSchema,
  type History,
  type HistoryMonth,
} from '../../types/history.type';
import {
  idSchema,
  localDateSchema,
  localMonthSchema,
  type LocalDate,
  type LocalMonth,
} from '../../types/primitive.type';
import type { PickedFile } from '../../types/services.type';
import type { ProgressListener, UserData } from '../../types/userData.type';
import {
  findDanglingLog,
  findDuplicateIds,
  findHistoryInconsistency,
  findSupplementInconsistency,
} from './backupConsistency';
import { BACKUP_FORMAT, BACKUP_VERSION, RAW_DATA_FORMAT } from './backupFile';

const MAX_BACKUP_BYTE_COUNT = 100_000_000;

const formatSchema = z.object({ format: z.string() });

function getSliceSchema(name: keyof UserData): z.ZodType {
  const { kind, schema } = ROW_DESCRIPTORS[name];
  return kind === 'single' ? schema : z.record(idSchema, schema);
}

/** The months are validated one at a time, so that progress can be shown. */
const backupSchema = z.object({
  ...Object.fromEntries(
    BACKUP_SLICE_NAMES.map(name => [name, getSliceSchema(name)]),
  ),
  exportedOn: localDateSchema,
  history: z.record(localMonthSchema, z.unknown()),
}) as z.ZodType as z.ZodType<
  Omit<Backup, 'history'> & { history: Record<LocalMonth, unknown> }
>;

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
  } catch (cause) {
    if (text.trim() === '') {
      throw new InvalidBackupError('This file is empty.');
    }
    throw new InvalidBackupError(
      text.includes(BACKUP_FORMAT)
        ? 'This backup is cut short or damaged. Try copying it to this phone again.'
        : FOREIGN_FILE_MESSAGE,
      { cause },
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
      { cause: result.error },
    );
  }
  return result.data;
}

function readFormatVersion(json: unknown): number {
  const format = formatSchema.safeParse(json).data?.format;
  if (format === RAW_DATA_FORMAT) {
    throw new InvalidBackupError(
      'This file is a raw data export, not a backup.',
    );
  }
  if (format !== BACKUP_FORMAT) {
    throw new InvalidBackupError(FOREIGN_FILE_MESSAGE);
  }
  const { formatVersion } = parsePart(versionSchema, json);
  if (formatVersion > BACKUP_VERSION) {
    throw new InvalidBackupError(
      'This backup was made by a newer version of Vitasprig. Update the app, then try again.',
    );
  }
  return formatVersion;
}

function assertConsistent(inconsistency: string | undefined): void {
  if (inconsistency !== undefined) {
    throw new InvalidBackupError(
      `This backup is inconsistent: ${inconsistency}.`,
    );
  }
}

async function parseHistory(
  values: Record<LocalMonth, unknown>,
  parseMonth: (month: LocalMonth, value: unknown) => HistoryMonth,
  onProgress?: ProgressListener,
): Promise<History> {
  const entries = await mapWithProgress(
    Object.entries(values),
    ([month, value]) => [month, parseMonth(month, value)] as const,
    onProgress,
  );
  return Object.fromEntries(entries);
}

async function parseVersion1Backup(
  json: unknown,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const backup = parsePart(version1BackupSchema, json);
  assertConsistent(findDuplicateIds(backup.supplements));
  const supplements = convertSupplements(backup.supplements);
  const history = await parseHistory(
    backup.history,
    (month, value) => {
      const historyMonth = parsePart(version1HistoryMonthSchema, value, [
        'history',
        month,
      ]);
      assertConsistent(
        findHistoryInconsistency(month, historyMonth, supplements),
      );
      return convertHistoryMonth(historyMonth, supplements);
    },
    onProgress,
  );
  const userData = convertUserData(backup, history, [backup.exportedOn]);
  assertConsistent(findSupplementInconsistency(userData));
  return { ...userData, exportedOn: backup.exportedOn };
}

async function parseCurrentBackup(
  json: unknown,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const backup = parsePart(backupSchema, json);
  assertConsistent(findSupplementInconsistency(backup));
  const history = await parseHistory(
    backup.history,
    (month, value) => {
      const historyMonth = parsePart(historyMonthSchema, value, [
        'history',
        month,
      ]);
      assertConsistent(
        findHistoryInconsistency(month, historyMonth, backup.supplements) ??
          findDanglingLog(historyMonth, backup.supplements),
      );
      return historyMonth;
    },
    onProgress,
  );
  return { ...backup, history };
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
  return readFormatVersion(json) === 1
    ? parseVersion1Backup(json, onProgress)
    : parseCurrentBackup(json, onProgress);
}
