import { buildMonthIndex } from '../domain/adherenceIndex';
import { getOrCreate } from '../domain/collections';
import { mapWithProgress } from '../helpers/async.helper';
import type { HistoryDay, HistoryMonth } from '../types/history.type';
import type { PersistedState } from '../types/persistedState.type';
import { stockSchema } from '../types/stock.type';
import { supplementSchema } from '../types/supplement.type';
import type { ProgressListener, UserData } from '../types/userData.type';
import { EMPTY_STATE } from './emptyState';
import {
  FORMAT_VERSION,
  getHistoryKey,
  getIndexKey,
  getStockKey,
  getSupplementKey,
  MANIFEST_KEY,
  PROFILE_KEY,
  PURCHASE_KEY,
  REMINDERS_KEY,
  type Manifest,
  type Rows,
} from './rows';

const serializedDays = new WeakMap<HistoryDay, string>();

/** Equals `JSON.stringify(historyMonth)`, but serializes only the days that changed. */
function serializeHistoryMonth(historyMonth: HistoryMonth): string {
  const members = Object.entries(historyMonth).map(
    ([date, day]) =>
      `"${date}":${getOrCreate(serializedDays, day, () => JSON.stringify(day))}`,
  );
  return `{${members.join(',')}}`;
}

function serializeManifest(supplementIds: string[], months: string[]): string {
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    supplementIds,
    months,
  };
  return JSON.stringify(manifest);
}

function serializeStateManifest(state: PersistedState): string {
  return serializeManifest(
    Object.keys(state.supplements),
    Object.keys(state.adherenceIndex),
  );
}

function getChangedCollectionRows<Value>(
  saved: Record<string, Value>,
  current: Record<string, Value>,
  getKey: (id: string) => string,
  serializeValue: (value: Value) => string = JSON.stringify,
): Rows {
  const rows: Rows = {};
  for (const [id, value] of saved === current ? [] : Object.entries(current)) {
    if (value !== saved[id]) {
      rows[getKey(id)] = serializeValue(value);
    }
  }
  return rows;
}

function getChangedUserRows(
  saved: PersistedState,
  current: PersistedState,
): Rows {
  const rows = {
    ...getChangedCollectionRows(
      saved.supplements,
      current.supplements,
      getSupplementKey,
    ),
    ...getChangedCollectionRows(saved.stocks, current.stocks, getStockKey),
    ...getChangedCollectionRows(
      saved.history,
      current.history,
      getHistoryKey,
      serializeHistoryMonth,
    ),
    ...getChangedCollectionRows(
      saved.adherenceIndex,
      current.adherenceIndex,
      getIndexKey,
    ),
  };
  const isFirstWrite = saved.profile === null;
  const manifest = serializeStateManifest(current);
  if (isFirstWrite || manifest !== serializeStateManifest(saved)) {
    rows[MANIFEST_KEY] = manifest;
  }
  if (isFirstWrite || current.reminders !== saved.reminders) {
    rows[REMINDERS_KEY] = JSON.stringify(current.reminders);
  }
  if (current.profile !== saved.profile) {
    rows[PROFILE_KEY] = JSON.stringify(current.profile);
  }
  return rows;
}

/** The rows whose value in `current` is not the same object as in `saved`. */
export function getChangedRows(
  saved: PersistedState,
  current: PersistedState,
): Rows {
  const rows =
    current.profile === null ? {} : getChangedUserRows(saved, current);
  if (current.purchase !== saved.purchase) {
    rows[PURCHASE_KEY] = JSON.stringify(current.purchase);
  }
  return rows;
}

/** Every row that storage needs to hold exactly `userData`. */
export async function serializeUserData(
  { profile, supplements, history }: UserData,
  onProgress?: ProgressListener,
): Promise<Rows> {
  const rows: Rows = {
    [MANIFEST_KEY]: serializeManifest(
      supplements.map(({ id }) => id),
      Object.keys(history),
    ),
    [PROFILE_KEY]: JSON.stringify(profile),
    [REMINDERS_KEY]: JSON.stringify(EMPTY_STATE.reminders),
  };
  for (const supplement of supplements) {
    // Each schema keeps only its own fields.
    rows[getSupplementKey(supplement.id)] = JSON.stringify(
      supplementSchema.parse(supplement),
    );
    rows[getStockKey(supplement.id)] = JSON.stringify(
      stockSchema.parse(supplement),
    );
  }
  const monthRows = await mapWithProgress(
    Object.entries(history),
    ([month, historyMonth]) => ({
      [getHistoryKey(month)]: JSON.stringify(historyMonth),
      [getIndexKey(month)]: JSON.stringify(buildMonthIndex(historyMonth)),
    }),
    onProgress,
  );
  return Object.assign(rows, ...monthRows);
}
