import { createSerialQueue } from '../helpers/async.helper';
import type { ErrorLog } from '../helpers/errorLog.helper';
import type { HistoryMonth } from '../types/history.type';
import type { PersistedState } from '../types/persistedState.type';
import type { LocalMonth, Timestamp } from '../types/primitive.type';
import type { KeyValueStorage } from '../types/services.type';
import type { Supplement } from '../types/supplement.type';
import { createGuardedStorage } from './guardedStorage';
import { readHistoryRow } from './historyRow';
import { listUserDataKeys, readState, type ReadOptions } from './hydration';
import { readQuarantineRows } from './repair';
import { getEntryKey, ROW_DESCRIPTORS } from './rowDescriptors';
import { TOMBSTONE, type NullableRows, type Rows } from './rows';
import { getChangedRows } from './serialization';

function isUnloadedMonth(state: PersistedState, month: LocalMonth): boolean {
  return month in state.adherenceIndex && !(month in state.history);
}

/** The only access to storage. Its operations run one at a time, in call order. */
export class Repository {
  private readonly storage: KeyValueStorage;
  private readonly errorLog: ErrorLog;
  private readonly enqueueTask = createSerialQueue();
  /** What storage holds. While it is null, `saveChanges` writes nothing. */
  private savedState: PersistedState | null = null;

  constructor(storage: KeyValueStorage, errorLog: ErrorLog) {
    this.storage = createGuardedStorage(storage);
    this.errorLog = errorLog;
  }

  /**
   * `applyState` runs before the next queued operation, so that no save can
   * compare an older store state with the rows just read.
   */
  loadState(
    options: ReadOptions,
    applyState: (state: PersistedState) => void,
  ): Promise<void> {
    return this.enqueueTask(async () => {
      this.savedState = await readState(this.storage, options, this.errorLog);
      applyState(this.savedState);
    });
  }

  /** Reads a month that the store will not keep. */
  readHistoryMonth(
    month: LocalMonth,
    supplements: Record<string, Supplement>,
  ): Promise<HistoryMonth> {
    return this.enqueueTask(() =>
      readHistoryRow(this.storage, month, supplements),
    );
  }

  /** Counts the month as saved, so that adding it to the state causes no write. */
  loadHistoryMonth(
    month: LocalMonth,
    applyMonth: (historyMonth: HistoryMonth) => void,
  ): Promise<void> {
    return this.enqueueTask(async () => {
      const { savedState } = this;
      // An earlier operation may have loaded, replaced or erased the month.
      if (savedState === null || !isUnloadedMonth(savedState, month)) {
        return;
      }
      const historyMonth = await readHistoryRow(
        this.storage,
        month,
        savedState.supplements,
      );
      const history = { ...savedState.history, [month]: historyMonth };
      this.savedState = { ...savedState, history };
      applyMonth(historyMonth);
    });
  }

  /** Keeps the bytes of a damaged month, and then has `replaceMonth` put an empty one into the state. */
  quarantineMonth(
    month: LocalMonth,
    timestamp: Timestamp,
    replaceMonth: () => void,
  ): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.savedState && isUnloadedMonth(this.savedState, month)) {
        const key = getEntryKey(ROW_DESCRIPTORS.history, month);
        await this.storage.setMany(
          await readQuarantineRows(this.storage, [{ key }], timestamp),
        );
        replaceMonth();
      }
    });
  }

  /** Writes the changed rows atomically. After a failure, the next call includes them again. */
  saveChanges(getState: () => PersistedState): Promise<void> {
    return this.enqueueTask(async () => {
      const state = getState();
      if (this.savedState === null || this.savedState === state) {
        return;
      }
      const rows = getChangedRows(this.savedState, state);
      if (Object.keys(rows).length > 0) {
        await this.writeRows(rows);
      }
      this.savedState = state;
    });
  }

  /** Replaces the user data atomically. Saving stops until the next `loadState`. */
  replaceUserData(rows: Rows): Promise<void> {
    return this.enqueueTask(async () => {
      const storedKeys = await listUserDataKeys(this.storage);
      const tombstones = Object.fromEntries(
        storedKeys.map(key => [key, TOMBSTONE]),
      );
      await this.writeRows({ ...tombstones, ...rows });
      this.savedState = null;
    });
  }

  /** Removes every row but the purchase. Saving stops until the next `loadState`. */
  eraseUserData(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.storage.removeMany(await listUserDataKeys(this.storage));
      this.savedState = null;
    });
  }

  /** The user's rows without validation. A row that cannot be read is null. */
  readRawRows(): Promise<NullableRows> {
    return this.enqueueTask(async () => {
      const rows: NullableRows = {};
      for (const key of await listUserDataKeys(this.storage)) {
        const row = await this.storage
          .getMany([key])
          .catch(this.errorLog.recordError);
        rows[key] = row?.[key] ?? null;
      }
      return rows;
    });
  }

  /** Writes `rows` atomically. The manifest lists no tombstone, so a failure to remove them is harmless. */
  private async writeRows(rows: Rows): Promise<void> {
    await this.storage.setMany(rows);
    const deletedKeys = Object.keys(rows).filter(
      key => rows[key] === TOMBSTONE,
    );
    if (deletedKeys.length > 0) {
      await this.storage
        .removeMany(deletedKeys)
        .catch(this.errorLog.recordError);
    }
  }
}
