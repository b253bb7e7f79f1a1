import catalogRows from '../../data/catalog.json';
import type { CatalogItem } from '../../types/catalog.type';

/** Grouped by category. Each category starts with its best-known items. */
export const CATALOG_ITEMS = catalogRows as CatalogItem[];

export function getCatalogItem(catalogId: string): CatalogItem {
  const item = CATALOG_ITEMS.find(({ id }) => id === catalogId);
  if (!item) {
    throw new Error(`Unknown catalogId "${catalogId}"`);
  }
  return item;
}
