import { omit } from 'es-toolkit/object/omit';
import type { z } from 'zod';
import { addDays, getMonthRange } from '../../domain/common/localDate';
import type { ErrorLog } from '../../helpers/errorLog.helper';
import type { History, MonthIndex } from '../../types/history.type';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import type { KeyValueStorage } from '../../types/services.type';
import type { Supplement } from '../../types/supplement.type';
import { EMPTY_STATE } from '../emptyState';
import { createDamageHandler, readHistoryRow } from '../historyRow';
import { listEntryIds, listStoredMonths, type LaunchRows } from '../launchRows';
import { tryParseRow } from '../rows';
import { serializeState } from '../serialization';
import { convertMonthIndex } from './version1History';
import {
  convertSupplements,
  convertUserData,
  type Version1Records,
} from './version1Records';
import {
  version1ManifestSchema,
  version1MonthIndexSchema,
  version1ProfileSchema,
  version1RemindersSchema,
  version1StockSchema,
  version1SupplementSchema,
  type Version1Profile,
  type Version1Stock,
} from './version1Schemas';

/** Lets the other records convert when the profile is damaged. It is never stored. */
const FALLBACK_PROFILE: Version1Profile = {
  id: 'damaged',
  birthDate: '1970-01-01',
  sex: 'female',
  lifeStage: 'none',
  theme: 'system',
  disclaimerAcceptedAt: 0,
  remindersOn: false,
  lowStockAlertsOn: false,
  namesInNotificationsOn: false,
  acceptedTotals: {},
  lastBackupDate: null,
};
const FALLBACK_STOCK: Version1Stock = {
  stockUnits: null,
  lowStockDays: 7,
  lastRefill: null,
  lastCountDate: null,
};

/** Omits a damaged month, so that it does not block the migration. Rejects when a read fails. */
async function readAvailableMonths(
  storage: KeyValueStorage,
  months: readonly LocalMonth[],
  supplements: Record<string, Supplement>,
  errorLog: ErrorLog,
): Promise<History> {
  const history: History = {};
  for (const month of months) {
    try {
      history[month] = await readHistoryRow(storage, month, supplements);
    } catch (error) {
      createDamageHandler(errorLog)(error);
    }
  }
  return history;
}

/** The last date with a taken dose, of each month that has one. */
function listLastTakenDates(
  indexEntries: readonly [LocalMonth, MonthIndex][],
): LocalDate[] {
  return indexEntries.flatMap(([month, { takenCounts }]) => {
    const dayIndex = takenCounts.findLastIndex(count => count > 0);
    return dayIndex === -1
      ? []
      : addDays(getMonthRange(month).startDate, dayIndex);
  });
}

/**
 * Converts every row that a launch reads, except history, in one atomic write, so any
 * failure leaves version 1 intact. A damaged row stays as it is, for the launch to report.
 */
export async function migrateVersion1Rows(
  storage: KeyValueStorage,
  launchRows: LaunchRows,
  errorLog: ErrorLog,
): Promise<void> {
  const damagedKeys: string[] = [];
  const parseValue = <Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Value | undefined => {
    const value = tryParseRow(launchRows.rows, key, schema, errorLog);
    if (value === undefined) {
      damagedKeys.push(key);
    }
    return value;
  };

  const manifest = tryParseRow(
    launchRows.rows,
    'manifest',
    version1ManifestSchema,
    errorLog,
  );
  const months = listStoredMonths(launchRows, manifest?.months);
  const records: Version1Records = {
    profile: parseValue('profile', version1ProfileSchema) ?? FALLBACK_PROFILE,
    supplements: listEntryIds(
      launchRows,
      ['supplement'],
      manifest?.supplementIds,
    ).flatMap(id => {
      const supplement = parseValue(
        `supplement:${id}`,
        version1SupplementSchema.refine(record => record.id === id),
      );
      return supplement
        ? {
            ...supplement,
            ...(parseValue(`stock:${id}`, version1StockSchema) ??
              FALLBACK_STOCK),
          }
        : [];
    }),
  };
  const supplements = convertSupplements(records.supplements);
  const indexEntries = months.flatMap((month): [LocalMonth, MonthIndex][] => {
    const takenDaysById = parseValue(
      `adherenceIndex:${month}`,
      version1MonthIndexSchema,
    );
    return takenDaysById
      ? [
          [
            month,
            convertMonthIndex(takenDaysById, month, Object.values(supplements)),
          ],
        ]
      : [];
  });
  const stockCountMonths = months.filter(month =>
    records.supplements.some(({ lastCountDate }) =>
      lastCountDate?.startsWith(month),
    ),
  );
  const stockCountHistory = await readAvailableMonths(
    storage,
    stockCountMonths,
    supplements,
    errorLog,
  );

  const migratedRows = serializeState({
    ...EMPTY_STATE,
    ...convertUserData(
      records,
      stockCountHistory,
      listLastTakenDates(indexEntries),
    ),
    history: {},
    adherenceIndex: Object.fromEntries(indexEntries),
    reminders: {
      ...EMPTY_STATE.reminders,
      ...parseValue('reminders', version1RemindersSchema),
    },
  });
  // An emptied index row would pass for a tombstone, and hide its month.
  const invalidIndexRows = damagedKeys
    .filter(key => key.startsWith('adherenceIndex:'))
    .map(key => [key, '{}']);
  await storage.setMany({
    ...omit(migratedRows, damagedKeys),
    ...Object.fromEntries(invalidIndexRows),
  });
}
