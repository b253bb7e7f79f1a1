import { buildMonthIndex } from '../domain/adherence/adherenceIndex';
import { mapWithProgress } from '../helpers/async.helper';
import type { PersistedState } from '../types/persistedState.type';
import { stockSchema } from '../types/stock.type';
import { supplementSchema } from '../types/supplement.type';
import type { ProgressListener, UserData } from '../types/userData.type';
import { EMPTY_STATE } from './emptyState';
import { serializeHistoryRow } from './historyRow';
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

function serializeManifest(supplementIds: string[], months: string[]): string {
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    supplementIds,
    months,
  };
  return JSON.stringify(manifest);
}

function listChangedEntries<Value>(
  saved: Record<string, Value>,
  current: Record<string, Value>,
): [string, Value][] {
  return saved === current
    ? []
    : Object.entries(current).filter(([key, value]) => value !== saved[key]);
}

function getChangedUserRows(
  saved: PersistedState,
  current: PersistedState,
): Rows {
  const rows: Rows = {};
  const changedSupplements = listChangedEntries(
    saved.supplements,
    current.supplements,
  );
  for (const [id, supplement] of changedSupplements) {
    rows[getSupplementKey(id)] = JSON.stringify(supplement);
  }
  for (const [id, stock] of listChangedEntries(saved.stocks, current.stocks)) {
    rows[getStockKey(id)] = JSON.stringify(stock);
  }
  // A month's index changes only together with its history.
  const changedMonths = listChangedEntries(saved.history, current.history);
  for (const [month, historyMonth] of changedMonths) {
    rows[getHistoryKey(month)] = serializeHistoryRow(historyMonth);
    rows[getIndexKey(month)] = JSON.stringify(current.adherenceIndex[month]);
  }

  const isFirstWrite = saved.profile === null;
  if (
    isFirstWrite ||
    changedSupplements.some(([id]) => !(id in saved.supplements)) ||
    changedMonths.some(([month]) => !(month in saved.adherenceIndex))
  ) {
    rows[MANIFEST_KEY] = serializeManifest(
      Object.keys(current.supplements),
      Object.keys(current.adherenceIndex),
    );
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
  // No user row is written without a profile, so the first write includes them all.
  const savedUserState = saved.profile === null ? EMPTY_STATE : saved;
  const rows =
    current.profile === null ? {} : getChangedUserRows(savedUserState, current);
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
      [getHistoryKey(month)]: serializeHistoryRow(historyMonth),
      [getIndexKey(month)]: JSON.stringify(buildMonthIndex(historyMonth)),
    }),
    onProgress,
  );
  return Object.assign(rows, ...monthRows);
}
