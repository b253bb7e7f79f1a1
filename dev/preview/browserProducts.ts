import type { Database } from '@sqlite.org/sqlite-wasm';
import { memoizeUntilRejected } from '../../src/helpers/async.helper';
import type { ProductDatabase } from '../../src/types/product.type';
import { INVENTED_LABELS } from '../products/inventedLabels';
import { serializeDsldLabel } from '../products/labelBuilders';

/** Unlike an import, a glob is valid when the file has not been built. */
const [builtFileUrl] = Object.values(
  import.meta.glob<string>('../../build/products/products.sqlite', {
    eager: true,
    query: '?url',
    import: 'default',
  }),
);

/** `mode` is the `products` URL parameter. Browser tests set `VITE_PRODUCTS`, so that a built file does not affect them. */
export function getDatabaseUrl(mode: string | null): string | undefined {
  return [mode, import.meta.env.VITE_PRODUCTS].includes('invented')
    ? undefined
    : builtFileUrl;
}

async function openConnection(mode: string | null): Promise<Database> {
  if (mode === 'error') {
    throw new Error('Simulated product database error');
  }
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const { capi, oo1 } = await initializeSqlite();
  const url = getDatabaseUrl(mode);
  if (url) {
    const response = await fetch(url);
    capi.sqlite3_js_posix_create_file(
      'products.sqlite',
      await response.arrayBuffer(),
    );
    return new oo1.DB('products.sqlite', 'r');
  }
  const { buildDatabase } =
    await import('../../scripts/products/buildDatabase');
  const connection = new oo1.DB();
  await buildDatabase(INVENTED_LABELS.map(serializeDsldLabel), (sql, bind) =>
    connection.exec({ sql, bind }),
  );
  return connection;
}

export function createBrowserProductDatabase(
  mode: string | null,
): ProductDatabase {
  const getConnection = memoizeUntilRejected(() => openConnection(mode));
  return {
    selectRows: async (sql, parameters) =>
      (await getConnection()).selectObjects(sql, parameters),
  };
}
