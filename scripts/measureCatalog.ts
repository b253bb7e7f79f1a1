import sqlite from 'node-sqlite3-wasm';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { CATALOG_ITEMS } from '../src/domain/catalog/catalog';
import type { CatalogItem } from '../src/types/catalog.type';
import type { ProductDatabase } from '../src/types/product.type';
import { listLabelSamples } from './catalog/labelSamples';
import { measureItem } from './catalog/measureItem';
import { DATABASE_PATH } from './products/databaseFile';

const CATALOG_PATH = 'src/data/catalog.json';

async function measureCatalog(): Promise<void> {
  if (!existsSync(DATABASE_PATH)) {
    throw new Error(
      `${DATABASE_PATH} is missing. Run "npm run products:build".`,
    );
  }
  const connection = new sqlite.Database(DATABASE_PATH, { readOnly: true });
  // Otherwise every query locks the file again and discards the page cache.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  const database: ProductDatabase = {
    selectRows: async (sql, parameters) => connection.all(sql, parameters),
  };
  const items: CatalogItem[] = [];
  for (const item of CATALOG_ITEMS) {
    items.push(measureItem(item, await listLabelSamples(database, item)));
  }
  connection.close();
  await writeFile(CATALOG_PATH, JSON.stringify(items));
  const measuredCount = items.filter(item => item.measuredLabelCount).length;
  console.log(
    `Measured ${measuredCount} of ${items.length} items in ${CATALOG_PATH}`,
  );
}

measureCatalog().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
