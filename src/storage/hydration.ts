import { union, without } from 'es-toolkit/array';
import { buildMonthIndex } from '../domain/adherence/adherenceIndex';
import { UNCOUNTED_STOCK } from '../domain/stock/stockCounts';
import { toMissingRecord } from '../helpers/damage.helper';
import type { ErrorLog } from '../helpers/errorLog.helper';
import type { DamagedRow } from '../types/damage.type';
import type { PersistedState } from '../types/persistedState.type';
import type { ClockReading, LocalMonth } from '../types/primitive.type';
import type { Purchase } from '../types/purchase.type';
import type { KeyValueStorage } from '../types/services.type';
import { EMPTY_STATE } from './emptyState';
import { createDamageHandler, readHistoryRow } from './historyRow';
import { parseLaunchRows, readLaunchRows, type LaunchRows } from './launchRows';
import { migrateVersion1Rows } from './migrations/version1Rows';
import {
  createPlaceholderSupplement,
  DamagedDataError,
  needsConsent,
  readQuarantineRows,
} from './repair';
import { getEntryKey, PURCHASE_KEY, ROW_DESCRIPTORS } from './rowDescriptors';
import {
  FORMAT_NAME,
  MANIFEST_KEY,
  manifestSchema,
  NewerFormatError,
  STORAGE_VERSION,
  tryParseRow,
  versionSchema,
} from './rows';
import { serializeManifest, serializeState } from './serialization';

export interface ReadOptions {
  /** The months to load, where they are stored. */
  historyMonths: readonly LocalMonth[];
  reading: ClockReading;
  /** The user has agreed to continue without the damaged records. */
  acceptsLoss?: boolean;
}

/** Every stored key but that of the purchase. */
export async function listUserDataKeys(
  storage: KeyValueStorage,
): Promise<string[]> {
  return without(await storage.getAllKeys(), PURCHASE_KEY);
}

/** The row only caches the app store's answer, so an invalid one must not block launch. */
function parsePurchase({ rows }: LaunchRows, errorLog: ErrorLog): Purchase {
  if (!rows[PURCHASE_KEY]) {
    return EMPTY_STATE.purchase;
  }
  return (
    tryParseRow(
      rows,
      PURCHASE_KEY,
      ROW_DESCRIPTORS.purchase.schema,
      errorLog,
    ) ?? EMPTY_STATE.purchase
  );
}

/** The manifest is not trusted alone: version 1 has no `lastChange` row, and a newer one has another `formatName`. */
function detectFormatVersion(
  { keys, rows }: LaunchRows,
  errorLog: ErrorLog,
): number {
  if (rows[MANIFEST_KEY]?.includes(`"${FORMAT_NAME}"`)) {
    return STORAGE_VERSION;
  }
  const statedVersion =
    tryParseRow(rows, MANIFEST_KEY, versionSchema, errorLog)?.formatVersion ??
    1;
  return Math.max(
    statedVersion,
    keys.includes(ROW_DESCRIPTORS.lastChange.key) ? STORAGE_VERSION : 1,
  );
}

/**
 * Loads `historyMonths` into `state`, and rebuilds each index that is missing or
 * that a lost supplement has outdated. A damaged month becomes empty, and is returned.
 */
async function loadMonths(
  storage: KeyValueStorage,
  state: PersistedState,
  {
    historyMonths,
    outdatedMonths,
  }: Record<'historyMonths' | 'outdatedMonths', readonly LocalMonth[]>,
  errorLog: ErrorLog,
): Promise<DamagedRow[]> {
  const damagedRows: DamagedRow[] = [];
  for (const month of union(
    historyMonths.filter(month => month in state.adherenceIndex),
    outdatedMonths,
  )) {
    const historyMonth = await readHistoryRow(
      storage,
      month,
      state.supplements,
    ).catch(createDamageHandler(errorLog));
    if (!historyMonth) {
      damagedRows.push({
        sliceName: 'history',
        id: month,
        key: getEntryKey(ROW_DESCRIPTORS.history, month),
      });
    }
    if (!historyMonth || historyMonths.includes(month)) {
      state.history[month] = historyMonth ?? {};
    }
    if (!historyMonth || outdatedMonths.includes(month)) {
      state.adherenceIndex[month] = buildMonthIndex(
        month,
        historyMonth ?? {},
        Object.values(state.supplements),
      );
    }
  }
  return damagedRows;
}

/** The state with a replacement for every damaged row. It writes nothing. */
async function readRepairedState(
  storage: KeyValueStorage,
  launchRows: LaunchRows,
  { historyMonths, reading }: ReadOptions,
  errorLog: ErrorLog,
): Promise<{ state: PersistedState; damagedRows: DamagedRow[] }> {
  const manifest = tryParseRow(
    launchRows.rows,
    MANIFEST_KEY,
    manifestSchema,
    errorLog,
  );
  const { state, damagedRows } = parseLaunchRows(
    launchRows,
    manifest,
    errorLog,
  );
  const outdatedMonths: LocalMonth[] = [];
  for (const { sliceName, key, id = '' } of damagedRows) {
    if (sliceName === 'supplements') {
      state.supplements[id] = createPlaceholderSupplement(
        id,
        launchRows.rows[key],
        reading,
      );
      outdatedMonths.push(...Object.keys(state.adherenceIndex));
    } else if (sliceName === 'stocks') {
      state.stocks[id] = UNCOUNTED_STOCK;
    } else if (sliceName === 'adherenceIndex') {
      outdatedMonths.push(id);
    }
  }
  const damagedMonths = await loadMonths(
    storage,
    state,
    { historyMonths, outdatedMonths },
    errorLog,
  );
  return {
    state,
    damagedRows: [...damagedRows, ...damagedMonths].map(row => ({
      ...row,
      supplementName: state.supplements[row.id ?? '']?.name,
    })),
  };
}

/**
 * Reads every row but the history outside `historyMonths`, migrating and repairing
 * them as needed. Only storage without user data counts as a first launch. Rejects
 * with `DamagedDataError` when records would be lost, unless `acceptsLoss` is set.
 */
export async function readState(
  storage: KeyValueStorage,
  options: ReadOptions,
  errorLog: ErrorLog,
): Promise<PersistedState> {
  let launchRows = await readLaunchRows(storage);
  const purchase = parsePurchase(launchRows, errorLog);
  if (launchRows.keys.every(key => key === PURCHASE_KEY)) {
    return { ...EMPTY_STATE, purchase };
  }
  const formatVersion = detectFormatVersion(launchRows, errorLog);
  if (formatVersion > STORAGE_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
  if (formatVersion === 1) {
    await migrateVersion1Rows(storage, launchRows, errorLog);
    launchRows = await readLaunchRows(storage);
  }

  const { state, damagedRows } = await readRepairedState(
    storage,
    launchRows,
    options,
    errorLog,
  );
  const lostRows = damagedRows.filter(needsConsent);
  if (lostRows.length > 0 && !options.acceptsLoss) {
    throw new DamagedDataError(lostRows);
  }
  const repairedState = {
    ...state,
    purchase,
    missingRecords: [
      ...state.missingRecords,
      ...lostRows.flatMap(row => toMissingRecord(row) ?? []),
    ],
  };
  if (lostRows.length > 0) {
    await storage.setMany({
      ...(await readQuarantineRows(
        storage,
        lostRows,
        options.reading.timestamp,
      )),
      ...serializeState(repairedState),
    });
  } else if (
    damagedRows.length > 0 ||
    launchRows.rows[MANIFEST_KEY] !== serializeManifest(state)
  ) {
    // The next launch repeats a repair that cannot be written.
    await storage
      .setMany(serializeState({ ...repairedState, history: {} }))
      .catch(errorLog.recordError);
  }
  return repairedState;
}
