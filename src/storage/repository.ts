import { createSerialQueue } from '../helpers/async.helper';
import { ErrorLog } from '../helpers/errorLog.helper';
import type { HistoryMonth } from '../types/history.type';
import type { PersistedState } from '../types/persistedState.type';
import type { LocalMonth } from '../types/primitive.type';
import type { KeyValueStorage } from '../types/services.type';
import type { Supplement } from '../types/supplement.type';
import { readHistoryRow } from './historyRow';
import { listUserDataKeys, readState } from './hydration';
import { TOMBSTONE, type ReadRows, type Rows } from './rows';
import { getChangedRows } from './serialization';

/** The only access to storage. Its operations run one at a time, in call order. */
export class Repository {
  private readonly storage: KeyValueStorage;
  private readonly errorLog: ErrorLog;
  private readonly enqueueTask = createSerialQueue();
  /** What storage holds. While it is null, `saveChanges` writes nothing. */
  private savedState: PersistedState | null = null;

  constructor(storage: KeyValueStorage, errorLog: ErrorLog) {
    this.storage = storage;
    this.errorLog = errorLog;
  }

  /**
   * `applyState` runs before the next queued operation, so that no save can
   * compare an older store state with the rows just read.
   */
  loadState(
    historyMonths: LocalMonth[],
    applyState: (state: PersistedState) => void,
  ): Promise<void> {
    return this.enqueueTask(async () => {
      this.savedState = await readState(
        this.storage,
        historyMonths,
        this.errorLog,
      );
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
      if (
        savedState === null ||
        month in savedState.history ||
        !(month in savedState.adherenceIndex)
      ) {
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

  /** Writes the changed rows atomically. After a failure, the next call includes them again. */
  saveChanges(getState: () => PersistedState): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.savedState === null) {
        return;
      }
      const state = getState();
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
  readRawRows(): Promise<ReadRows> {
    return this.enqueueTask(async () => {
      const rows: ReadRows = {};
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
