import { without } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object/mapValues';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import type { z } from 'zod';
import { mapWithProgress } from '../../helpers/async.helper';
import {
  describeMissingRecord,
  describeSlice,
} from '../../helpers/damage.helper';
import { MAX_SUPPLEMENT_COUNT } from '../../storage/capacity';
import {
  findDuplicateIds,
  findHistoryInconsistency,
  findSupplementInconsistency,
  type RecordedDay,
} from '../../storage/consistency';
import { convertHistoryMonth } from '../../storage/migrations/version1History';
import {
  convertSupplements,
  convertUserData,
} from '../../storage/migrations/version1Records';
import {
  version1BackupSupplementsSchema,
  version1HistoryMonthSchema,
  version1ProfileSchema,
} from '../../storage/migrations/version1Schemas';
import {
  BACKUP_SLICE_NAMES,
  ROW_DESCRIPTORS,
} from '../../storage/rowDescriptors';
import {
  localDateSchema,
  localMonthSchema,
  type LocalDate,
  type LocalMonth,
} from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import type { ProgressListener, UserData } from '../../types/userData.type';
import { InvalidBackupError } from './backupFormat';
import { findLimitViolation } from './backupLimits';

/** Above this JSON length, listing every issue of an invalid value could exhaust memory. */
const MAX_DIAGNOSED_LENGTH = 50_000;

export interface BackupContent extends UserData {
  exportedOn: LocalDate;
}

function createInvalidValueError(
  description: string,
  cause?: unknown,
): InvalidBackupError {
  return new InvalidBackupError(
    `This backup has a missing or invalid value in ${description}.`,
    { cause },
  );
}

function parseField<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  description: string,
): Value {
  const isLarge = (JSON.stringify(value) ?? '').length > MAX_DIAGNOSED_LENGTH;
  const result =
    isLarge && !schema.validate(value) ? undefined : schema.safeParse(value);
  if (!result?.success) {
    throw createInvalidValueError(description, result?.error);
  }
  return result.data;
}

function assertConsistent(inconsistency: string | undefined): void {
  if (inconsistency !== undefined) {
    throw new InvalidBackupError(
      `This backup is inconsistent: ${inconsistency}.`,
    );
  }
}

function assertEntryCount(entries: object): void {
  if (Object.keys(entries).length > MAX_SUPPLEMENT_COUNT) {
    throw new InvalidBackupError(
      `This backup has more than ${MAX_SUPPLEMENT_COUNT} supplements or months, the most that can be restored.`,
    );
  }
}

function requireRecord(
  value: unknown,
  description: string,
): Record<string, unknown> {
  if (!isPlainObject(value)) {
    throw createInvalidValueError(description);
  }
  assertEntryCount(value);
  return value;
}

function parseSlice(name: keyof UserData, value: unknown): unknown {
  const { kind, schema } = ROW_DESCRIPTORS[name];
  const description = describeSlice(name);
  if (kind === 'single') {
    return parseField<unknown>(schema, value, description);
  }
  return mapValues(requireRecord(value, description), entry =>
    parseField<unknown>(schema, entry, description),
  );
}

/** Validates day by day, so that it stops at the first bad one and can report progress. */
async function parseHistory<Day extends RecordedDay>(
  months: Record<string, unknown>,
  {
    monthSchema,
    supplements,
  }: {
    monthSchema: z.ZodType<Record<LocalDate, Day>>;
    supplements: Record<string, Supplement>;
  },
  onProgress?: ProgressListener,
): Promise<Record<LocalMonth, Record<LocalDate, Day>>> {
  const parseMonth = ([key, days]: [string, unknown]): [
    LocalMonth,
    Record<LocalDate, Day>,
  ] => {
    const month = parseField(localMonthSchema, key, describeSlice('history'));
    const description = describeMissingRecord({ kind: 'month', month });
    const parsedDays = Object.entries(requireRecord(days, description)).map(
      ([date, day]) => parseField(monthSchema, { [date]: day }, description),
    );
    const historyMonth = Object.assign({}, ...parsedDays);
    assertConsistent(
      findHistoryInconsistency(month, historyMonth, supplements),
    );
    return [month, historyMonth];
  };
  return Object.fromEntries(
    await mapWithProgress(Object.entries(months), parseMonth, onProgress),
  );
}

async function parseVersion1Data(
  json: Record<string, unknown>,
  exportedOn: LocalDate,
  onProgress?: ProgressListener,
): Promise<UserData> {
  const profile = parseField(
    version1ProfileSchema,
    json.profile,
    describeSlice('profile'),
  );
  const sources = parseField(
    version1BackupSupplementsSchema,
    json.supplements,
    describeSlice('supplements'),
  );
  assertEntryCount(sources);
  assertConsistent(findDuplicateIds(sources));
  const supplements = convertSupplements(sources);
  const history = await parseHistory(
    requireRecord(json.history, describeSlice('history')),
    { monthSchema: version1HistoryMonthSchema, supplements },
    onProgress,
  );
  return convertUserData(
    { profile, supplements: sources },
    mapValues(history, historyMonth =>
      convertHistoryMonth(historyMonth, supplements),
    ),
    [exportedOn],
  );
}

async function parseCurrentData(
  json: Record<string, unknown>,
  onProgress?: ProgressListener,
): Promise<UserData> {
  requireRecord(json.profile, describeSlice('profile'));
  const slices = without(BACKUP_SLICE_NAMES, 'history').map(name => [
    name,
    parseSlice(name, json[name]),
  ]);
  const launchData: Omit<UserData, 'history'> = Object.fromEntries(slices);
  assertConsistent(findSupplementInconsistency(launchData));
  const history = await parseHistory(
    requireRecord(json.history, describeSlice('history')),
    {
      monthSchema: ROW_DESCRIPTORS.history.schema,
      supplements: launchData.supplements,
    },
    onProgress,
  );
  return { ...launchData, history };
}

/** Validates every record, and converts an earlier version. Rejects with `InvalidBackupError` at the first bad one. */
export async function parseBackupContent(
  json: Record<string, unknown>,
  onProgress?: ProgressListener,
): Promise<BackupContent> {
  const exportedOn = parseField(localDateSchema, json.exportedOn, 'its date');
  const userData =
    json.formatVersion === 1
      ? await parseVersion1Data(json, exportedOn, onProgress)
      : await parseCurrentData(json, onProgress);
  assertConsistent(
    findLimitViolation(userData) ?? findSupplementInconsistency(userData),
  );
  return { ...userData, exportedOn };
}
