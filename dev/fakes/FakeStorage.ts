import type { KeyValueStorage } from '../../src/types/services.type';

/** In-memory storage whose reads or writes can be made to reject. */
export class FakeStorage implements KeyValueStorage {
  readonly rows: Map<string, string>;
  failsReads = false;
  failsWrites = false;

  constructor(rows: Record<string, string> = {}) {
    this.rows = new Map(Object.entries(rows));
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    throwIf(this.failsReads, 'getMany');
    return Object.fromEntries(
      keys.map(key => [key, this.rows.get(key) ?? null]),
    );
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.rows.keys()];
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    throwIf(this.failsWrites, 'setMany');
    Object.entries(entries).forEach(([key, value]) =>
      this.rows.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    throwIf(this.failsWrites, 'removeMany');
    keys.forEach(key => this.rows.delete(key));
  }
}

function throwIf(shouldFail: boolean, methodName: string): void {
  if (shouldFail) {
    throw new Error(`Simulated failure of ${methodName}`);
  }
}
