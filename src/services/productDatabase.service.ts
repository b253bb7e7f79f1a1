import {
  copyFileAssets,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  moveFile,
  readFileAssets,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { open, type DB } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { memoizeUntilRejected } from '../helpers/async.helper';
import type { ProductDatabase } from '../types/product.type';

// Loading op-sqlite installs its native bindings. Metro's inline requires defer
// that to the first query, provided that `open` is not read at module level.

const DATABASE_NAME = 'products.sqlite';
const VERSION_FILE_NAME = 'products.sqlite.version';

/** SQLite cannot read inside an APK. The rename ensures that a copy with its final name is complete. */
async function extractAndroidAsset(): Promise<{
  name: string;
  location: string;
}> {
  const location = `${DocumentDirectoryPath}/products`;
  const name = `${await readFileAssets(VERSION_FILE_NAME)}.sqlite`;
  if (!(await exists(`${location}/${name}`))) {
    if (await exists(location)) {
      await unlink(location);
    }
    await mkdir(location);
    await copyFileAssets(DATABASE_NAME, `${location}/partial`);
    await moveFile(`${location}/partial`, `${location}/${name}`);
  }
  return { name, location };
}

async function openConnection(): Promise<DB> {
  const file =
    Platform.OS === 'ios'
      ? { name: DATABASE_NAME, location: MainBundlePath }
      : await extractAndroidAsset();
  return open({ ...file, readOnly: true });
}

export function createProductDatabase(): ProductDatabase {
  const getConnection = memoizeUntilRejected(openConnection);
  return {
    async selectRows(sql, parameters) {
      const { rows } = await (await getConnection()).execute(sql, parameters);
      return rows;
    },
  };
}
