import {
  getCatalogItem,
  setItemAmounts,
} from '../../src/domain/catalog/catalog';
import type { CatalogItem } from '../../src/types/catalog.type';

/** Fixed, so that measuring the catalog again changes no scenario. Amounts are in the item's row order. */
const LABELS_BY_CATALOG_ID: Partial<
  Record<string, [servingSize: string, amounts: string]>
> = {
  'vitamin-d3': ['1', '2000'],
  multivitamin: [
    '1',
    '900 90 25 15 30 1.2 1.3 16 2 400 6 30 5 200 8 20 150 50 15 55 0.9 2.3 35 45 72 80',
  ],
  creatine: ['1', '5'],
  'iron-bisglycinate': ['1', '25'],
  'calcium-citrate': ['2', '500'],
  'zinc-picolinate': ['1', '30'],
  'magnesium-glycinate': ['2', '200'],
  ashwagandha: ['1', '600'],
  melatonin: ['1', '1'],
  'fish-oil': ['1', '180 120 1000'],
  'vitamin-c': ['1', '500'],
  prenatal: [
    '1',
    '770 85 25 15 90 1.4 1.4 18 1.9 1360 5.2 30 6 250 27 150 45 11',
  ],
};

export function getFixtureItem(catalogId: string): CatalogItem {
  const item = getCatalogItem(catalogId);
  const [servingSize = item.servingSize, amounts] =
    LABELS_BY_CATALOG_ID[catalogId] ?? [];
  return { ...setItemAmounts(item, amounts?.split(' ') ?? []), servingSize };
}
