import catalogRows from '../../data/catalog.json';
import type { CatalogItem } from '../../types/catalog.type';
import type { Decimal } from '../../types/primitive.type';

/** Grouped by category. Each category starts with its best-known items. */
export const CATALOG_ITEMS = catalogRows as CatalogItem[];

export function getCatalogItem(catalogId: string): CatalogItem {
  const item = CATALOG_ITEMS.find(({ id }) => id === catalogId);
  if (!item) {
    throw new Error(`Unknown catalogId "${catalogId}"`);
  }
  return item;
}

/** `item` with `amounts`, which are in the order of an entry of `commonAmounts`. */
export function setItemAmounts(
  item: CatalogItem,
  amounts: readonly Decimal[],
): CatalogItem {
  const { nutrients, otherIngredients } = item;
  return {
    ...item,
    nutrients: nutrients.map((row, index) => ({
      ...row,
      amount: amounts[index] ?? row.amount,
    })),
    otherIngredients: otherIngredients.map((row, index) => ({
      ...row,
      amount: amounts[nutrients.length + index] ?? row.amount,
    })),
  };
}
