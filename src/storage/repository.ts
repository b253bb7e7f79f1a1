import { createSerialQueue } from '../helpers/async.helper';
import { historyMonthSchema, type HistoryMonth } from '../types/history.type';
import type { PersistedState } from '../types/persistedState.type';
import type { LocalMonth } from '../types/primitive.type';
import type { KeyValueStorage } from '../types/services.type';
import { listUserDataKeys, readState } from './hydration';
import { getHistoryKey, parseRow, type ReadRows, type Rows } from './rows';
import { getChangedRows } from './serialization';

/** The only access to storage. Its operations run one at a time, in call order. */
export class Repository {
  private readonly storage: KeyValueStorage;
  private readonly enqueueTask = createSerialQueue();
  /** What storage holds. While it is null, `saveChanges` writes nothing. */
  private savedState: PersistedState | null = null;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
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
      this.savedState = await readState(this.storage, historyMonths);
      applyState(this.savedState);
    });
  }

  readHistoryMonth(month: LocalMonth): Promise<HistoryMonth> {
    const key = getHistoryKey(month);
    return this.enqueueTask(async () =>
      parseRow(await this.storage.getMany([key]), key, historyMonthSchema),
    );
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
        await this.storage.setMany(rows);
      }
      this.savedState = state;
    });
  }

  /** Replaces the user data atomically. Saving stops until the next `loadState`. */
  replaceUserData(rows: Rows): Promise<void> {
    return this.enqueueTask(async () => {
      const storedKeys = await listUserDataKeys(this.storage);
      const obsoleteKeys = storedKeys.filter(key => !(key in rows));
      const blankRows = Object.fromEntries(obsoleteKeys.map(key => [key, '']));
      await this.storage.setMany({ ...blankRows, ...rows });
      this.savedState = null;
      // The obsolete rows are blank and unlisted, so a failed removal is harmless.
      await this.storage.removeMany(obsoleteKeys).catch(() => undefined);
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
          .catch((): ReadRows => ({}));
        rows[key] = row[key] ?? null;
      }
      return rows;
    });
  }
}
