import sqlite, { type Database } from 'node-sqlite3-wasm';
import { buildDatabase } from '../../scripts/products/buildDatabase';
import type { ProductDatabase, SqlValue } from '../../src/types/product.type';
import { INVENTED_LABELS } from '../products/inventedLabels';
import { serializeDsldLabel } from '../products/labelBuilders';

/** In-memory SQLite for Node, which the real builder fills with `labels` on first use. */
export class FakeProductDatabase implements ProductDatabase {
  error: Error | null = null;
  queryCount = 0;
  private connection: Promise<Database> | undefined;

  constructor(private readonly labels = INVENTED_LABELS) {}

  async selectRows(sql: string, parameters: SqlValue[]): Promise<unknown[]> {
    this.queryCount += 1;
    if (this.error) {
      throw this.error;
    }
    this.connection ??= this.openConnection();
    return (await this.connection).all(sql, parameters);
  }

  private async openConnection(): Promise<Database> {
    const connection = new sqlite.Database();
    await buildDatabase(
      this.labels.map(serializeDsldLabel),
      (sql, parameters) => connection.run(sql, parameters),
    );
    return connection;
  }
}
