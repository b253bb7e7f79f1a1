import type {
  CatalogCategory,
  CatalogItem,
  CatalogMatch,
} from '../../types/catalog.type';
import { removeLabelDetails, splitSearchWords } from '../common/searchWords';
import { getCatalogItem } from './catalog';
import { COMMON_CATALOG_IDS, listItemsCommonFirst } from './searchIndex';
import { findMatches } from './searchRanking';
import { correctSpelling } from './searchSpelling';

/** Bounds the work of fuse.js. It equals the longest valid supplement name. */
const MAX_FUZZY_QUERY_LENGTH = 80;

function searchByWords(words: readonly string[]): CatalogMatch[] {
  const literalMatches = findMatches(words);
  return literalMatches.length > 0
    ? literalMatches
    : findMatches(removeLabelDetails(words));
}

/** The common items when `category` is null, else that whole category, common items first. */
export function listCommonItems(
  category: CatalogCategory | null,
): CatalogItem[] {
  return category === null
    ? COMMON_CATALOG_IDS.map(getCatalogItem)
    : listItemsCommonFirst().filter(item => item.category === category);
}

/**
 * Orders matches from exact to partial, then names before aliases, then common
 * items first. Amounts and forms in `query` are ignored when no item has them.
 * A blank query matches nothing.
 */
export function searchCatalog(query: string): CatalogMatch[] {
  return searchByWords(splitSearchWords(query));
}

/** `searchCatalog` after correcting each misspelled word. Too slow for every keystroke. */
export function searchCatalogFuzzy(query: string): CatalogMatch[] {
  return query.length > MAX_FUZZY_QUERY_LENGTH
    ? []
    : searchByWords(splitSearchWords(query).map(correctSpelling));
}
