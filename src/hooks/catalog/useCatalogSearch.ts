import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import {
  listCommonItems,
  searchCatalog,
  searchCatalogFuzzy,
} from '../../domain/catalog/catalogSearch';
import type { CatalogCategory, CatalogMatch } from '../../types/catalog.type';

/** Spelling correction waits for a pause, so that typing never waits for it. */
const FUZZY_SEARCH_DELAY_MS = 200;

interface CatalogSearch {
  /** `pending` means that nothing matches as typed, and spelling is yet to be checked. */
  kind: 'common' | 'exact' | 'pending' | 'corrected';
  matches: CatalogMatch[];
}

/** `category` filters the list of a blank `query`. A search covers every category. */
export function useCatalogSearch(
  query: string,
  category: CatalogCategory | null,
): CatalogSearch {
  const [debouncedQuery] = useDebounce(query, FUZZY_SEARCH_DELAY_MS);
  const isSettled = debouncedQuery === query;
  return useMemo(() => {
    if (query.trim() === '') {
      return {
        kind: 'common',
        matches: listCommonItems(category).map(item => ({
          item,
          matchedAlias: null,
        })),
      };
    }
    const matches = searchCatalog(query, null);
    if (matches.length > 0) {
      return { kind: 'exact', matches };
    }
    return isSettled
      ? { kind: 'corrected', matches: searchCatalogFuzzy(query, null) }
      : { kind: 'pending', matches };
  }, [query, category, isSettled]);
}
