import type { ErrorLog } from '../../helpers/errorLog.helper';
import type { History } from '../../types/history.type';
import type { LocalMonth } from '../../types/primitive.type';
import type { KeyValueStorage } from '../../types/services.type';
import type { Supplement } from '../../types/supplement.type';
import { EMPTY_STATE } from '../emptyState';
import { readHistoryRow } from '../historyRow';
import { parseRow, type Rows } from '../rows';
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
} from './version1Schemas';

/** Omits a month that cannot be read, so that it does not block the migration. */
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
      errorLog.recordError(error);
    }
  }
  return history;
}

/**
 * Converts every row that a launch reads, except history, and resolves to the new
 * rows. They replace the old ones in one atomic write, so any failure leaves version 1 intact.
 */
export async function migrateVersion1Rows(
  storage: KeyValueStorage,
  errorLog: ErrorLog,
): Promise<Rows> {
  const launchKeys = (await storage.getAllKeys()).filter(
    key => !key.startsWith('history:'),
  );
  const rows = await storage.getMany(launchKeys);
  const { supplementIds, months } = parseRow(
    rows,
    'manifest',
    version1ManifestSchema,
  );
  const records: Version1Records = {
    profile: parseRow(rows, 'profile', version1ProfileSchema),
    supplements: supplementIds.map(id => ({
      ...parseRow(rows, `supplement:${id}`, version1SupplementSchema),
      ...parseRow(rows, `stock:${id}`, version1StockSchema),
    })),
  };
  const supplements = convertSupplements(records.supplements);
  const indexEntries = months.map(month => [
    month,
    convertMonthIndex(
      parseRow(rows, `adherenceIndex:${month}`, version1MonthIndexSchema),
      month,
      Object.values(supplements),
    ),
  ]);
  const countMonths = months.filter(month =>
    records.supplements.some(({ lastCountDate }) =>
      lastCountDate?.startsWith(month),
    ),
  );
  const countHistory = await readAvailableMonths(
    storage,
    countMonths,
    supplements,
    errorLog,
  );

  const migratedRows = serializeState({
    ...EMPTY_STATE,
    ...convertUserData(records, countHistory),
    history: {},
    adherenceIndex: Object.fromEntries(indexEntries),
    reminders: {
      ...parseRow(rows, 'reminders', version1RemindersSchema),
      dismissedProblem: null,
    },
  });
  await storage.setMany(migratedRows);
  return migratedRows;
}
