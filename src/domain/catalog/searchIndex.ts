import { uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import type { CatalogItem } from '../../types/catalog.type';
import { splitSearchWords } from '../common/searchWords';
import { CATALOG_ITEMS, getCatalogItem } from './catalog';

export const COMMON_CATALOG_IDS = [
  'vitamin-d3',
  'multivitamin',
  'magnesium-glycinate',
  'fish-oil',
  'vitamin-c',
  'vitamin-b12',
  'creatine',
  'zinc-picolinate',
  'probiotic',
  'iron-bisglycinate',
  'calcium-citrate',
  'melatonin',
];

/** The name or one alias of an item. */
export interface SearchTerm {
  alias: string | null;
  /** Each word preceded by a space: ` fish oil`. */
  spacedText: string;
  /** The words without separators: `fishoil`. */
  compactText: string;
}

export interface IndexEntry {
  item: CatalogItem;
  /** The name, then the aliases. */
  terms: SearchTerm[];
  /** The `spacedText` of all terms, concatenated. */
  spacedText: string;
  /** The `compactText` of all terms, separated by spaces. */
  compactText: string;
}

export function listItemsCommonFirst(): CatalogItem[] {
  return uniq([...COMMON_CATALOG_IDS.map(getCatalogItem), ...CATALOG_ITEMS]);
}

function createIndexEntry(item: CatalogItem): IndexEntry {
  const terms = [null, ...item.aliases].map((alias): SearchTerm => {
    const words = splitSearchWords(alias ?? item.name);
    return {
      alias,
      spacedText: ` ${words.join(' ')}`,
      compactText: words.join(''),
    };
  });
  return {
    item,
    terms,
    spacedText: terms.map(term => term.spacedText).join(''),
    compactText: terms.map(term => term.compactText).join(' '),
  };
}

/** Built on first use, to keep it out of the launch time. */
export const getSearchIndex = once((): IndexEntry[] =>
  listItemsCommonFirst().map(createIndexEntry),
);
