import type { z } from 'zod';
import { monthIndexSchema, type HistoryMonth } from '../types/history.type';
import type { PersistedState } from '../types/persistedState.type';
import type { LocalMonth } from '../types/primitive.type';
import { profileSchema } from '../types/profile.type';
import { purchaseSchema, type Purchase } from '../types/purchase.type';
import { reminderStateSchema } from '../types/reminder.type';
import type { KeyValueStorage } from '../types/services.type';
import { stockSchema } from '../types/stock.type';
import { supplementSchema } from '../types/supplement.type';
import { EMPTY_STATE } from './emptyState';
import { historyRowSchema } from './historyRow';
import {
  FORMAT_VERSION,
  getHistoryKey,
  getIndexKey,
  getStockKey,
  getSupplementKey,
  MANIFEST_KEY,
  manifestSchema,
  NewerFormatError,
  parseRow,
  PROFILE_KEY,
  PURCHASE_KEY,
  REMINDERS_KEY,
  versionSchema,
  type Manifest,
  type ReadRows,
} from './rows';

/** Every stored key but that of the purchase. */
export async function listUserDataKeys(
  storage: KeyValueStorage,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key !== PURCHASE_KEY);
}

/** The row only caches the app store's answer, so an invalid one must not block launch. */
function parsePurchase(rows: ReadRows): Purchase {
  try {
    return parseRow(rows, PURCHASE_KEY, purchaseSchema);
  } catch {
    return EMPTY_STATE.purchase;
  }
}

function parseManifest(rows: ReadRows): Manifest {
  const { formatVersion } = parseRow(rows, MANIFEST_KEY, versionSchema);
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
  return parseRow(rows, MANIFEST_KEY, manifestSchema);
}

async function readCollection<Value>(
  storage: KeyValueStorage,
  ids: string[],
  getKey: (id: string) => string,
  schema: z.ZodType<Value>,
): Promise<Record<string, Value>> {
  const rows = await storage.getMany(ids.map(getKey));
  return Object.fromEntries(
    ids.map(id => [id, parseRow(rows, getKey(id), schema)]),
  );
}

export async function readHistoryRow(
  storage: KeyValueStorage,
  month: LocalMonth,
): Promise<HistoryMonth> {
  const key = getHistoryKey(month);
  return parseRow(await storage.getMany([key]), key, historyRowSchema);
}

/**
 * Reads every row but the history outside `historyMonths`. Rejects on any
 * failure: only storage without user data counts as a first launch.
 */
export async function readState(
  storage: KeyValueStorage,
  historyMonths: LocalMonth[],
): Promise<PersistedState> {
  const rows = await storage.getMany([
    MANIFEST_KEY,
    PROFILE_KEY,
    REMINDERS_KEY,
    PURCHASE_KEY,
  ]);
  const purchase = parsePurchase(rows);
  if (!rows[MANIFEST_KEY] && (await listUserDataKeys(storage)).length === 0) {
    return { ...EMPTY_STATE, purchase };
  }

  const { supplementIds, months } = parseManifest(rows);
  const loadedMonths = historyMonths.filter(month => months.includes(month));
  const [supplements, stocks, history, adherenceIndex] = await Promise.all([
    readCollection(storage, supplementIds, getSupplementKey, supplementSchema),
    readCollection(storage, supplementIds, getStockKey, stockSchema),
    readCollection(storage, loadedMonths, getHistoryKey, historyRowSchema),
    readCollection(storage, months, getIndexKey, monthIndexSchema),
  ]);
  return {
    profile: parseRow(rows, PROFILE_KEY, profileSchema),
    reminders: parseRow(rows, REMINDERS_KEY, reminderStateSchema),
    purchase,
    supplements,
    stocks,
    history,
    adherenceIndex,
  };
}
