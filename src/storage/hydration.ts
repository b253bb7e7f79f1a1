import { ErrorLog } from '../helpers/errorLog.helper';
import type { PersistedState } from '../types/persistedState.type';
import type { LocalMonth } from '../types/primitive.type';
import type { Purchase } from '../types/purchase.type';
import type { KeyValueStorage } from '../types/services.type';
import { EMPTY_STATE } from './emptyState';
import { readHistoryRow } from './historyRow';
import { migrateVersion1Rows } from './migrations/version1Rows';
import {
  getEntryKey,
  PURCHASE_KEY,
  ROW_DESCRIPTORS,
  USER_SLICE_NAMES,
  type SliceName,
} from './rowDescriptors';
import {
  MANIFEST_KEY,
  manifestSchema,
  NewerFormatError,
  parseRow,
  STORAGE_VERSION,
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
function parsePurchase(rows: ReadRows, errorLog: ErrorLog): Purchase {
  try {
    return rows[PURCHASE_KEY]
      ? parseRow(rows, PURCHASE_KEY, ROW_DESCRIPTORS.purchase.schema)
      : EMPTY_STATE.purchase;
  } catch (error) {
    errorLog.recordError(error);
    return EMPTY_STATE.purchase;
  }
}

/** Migrates the launch rows first if they have an earlier version. */
async function readManifest(
  storage: KeyValueStorage,
  rows: ReadRows,
  errorLog: ErrorLog,
): Promise<Manifest> {
  const { formatVersion } = parseRow(rows, MANIFEST_KEY, versionSchema);
  if (formatVersion > STORAGE_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
  const currentRows =
    formatVersion === 1 ? await migrateVersion1Rows(storage, errorLog) : rows;
  return parseRow(currentRows, MANIFEST_KEY, manifestSchema);
}

async function readSlice(
  storage: KeyValueStorage,
  name: SliceName,
  { entryIds }: Manifest,
): Promise<unknown> {
  const descriptor = ROW_DESCRIPTORS[name];
  if (descriptor.kind === 'single') {
    return parseRow<unknown>(
      await storage.getMany([descriptor.key]),
      descriptor.key,
      descriptor.schema,
    );
  }
  const ids = 'listStoredIds' in descriptor ? [] : (entryIds[name] ?? []);
  const rows = await storage.getMany(
    ids.map(id => getEntryKey(descriptor, id)),
  );
  return Object.fromEntries(
    ids.map(id => [
      id,
      parseRow<unknown>(rows, getEntryKey(descriptor, id), descriptor.schema),
    ]),
  );
}

/**
 * Reads every row but the history outside `historyMonths`. Rejects on any
 * failure: only storage without user data counts as a first launch.
 */
export async function readState(
  storage: KeyValueStorage,
  historyMonths: LocalMonth[],
  errorLog: ErrorLog,
): Promise<PersistedState> {
  const rows = await storage.getMany([MANIFEST_KEY, PURCHASE_KEY]);
  const purchase = parsePurchase(rows, errorLog);
  if (!rows[MANIFEST_KEY] && (await listUserDataKeys(storage)).length === 0) {
    return { ...EMPTY_STATE, purchase };
  }

  const manifest = await readManifest(storage, rows, errorLog);
  const slices = await Promise.all(
    USER_SLICE_NAMES.map(async name => [
      name,
      await readSlice(storage, name, manifest),
    ]),
  );
  const state: PersistedState = { ...Object.fromEntries(slices), purchase };
  for (const month of historyMonths.filter(
    month => month in state.adherenceIndex,
  )) {
    state.history[month] = await readHistoryRow(
      storage,
      month,
      state.supplements,
    );
  }
  return state;
}
