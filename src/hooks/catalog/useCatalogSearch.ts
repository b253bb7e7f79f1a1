import { useMemo } from 'react';
import {
  searchCatalogFuzzyIgnoringBrand,
  searchCatalogIgnoringBrand,
} from '../../domain/catalog/brandedQuery';
import {
  searchCatalog,
  searchCatalogFuzzy,
} from '../../domain/catalog/catalogSearch';
import type { CatalogMatch } from '../../types/catalog.type';
import { useIsQuerySettled } from '../common/useIsQuerySettled';

interface CatalogSearch {
  /** `branded` ignores words of the query. `pending` means no match before the spelling is checked. */
  kind: 'exact' | 'corrected' | 'branded' | 'pending';
  matches: CatalogMatch[];
}

function runCatalogSearch(
  query: string,
  correctsSpelling: boolean,
): CatalogSearch {
  const exactMatches = searchCatalog(query);
  if (exactMatches.length > 0) {
    return { kind: 'exact', matches: exactMatches };
  }
  const correctedMatches = correctsSpelling ? searchCatalogFuzzy(query) : [];
  if (correctedMatches.length > 0) {
    return { kind: 'corrected', matches: correctedMatches };
  }
  const brandedMatches = searchCatalogIgnoringBrand(query);
  if (brandedMatches.length > 0) {
    return { kind: 'branded', matches: brandedMatches };
  }
  return correctsSpelling
    ? { kind: 'branded', matches: searchCatalogFuzzyIgnoringBrand(query) }
    : { kind: 'pending', matches: [] };
}

export function useCatalogSearch(query: string): CatalogSearch {
  const isSettled = useIsQuerySettled(query);
  return useMemo(() => runCatalogSearch(query, isSettled), [query, isSettled]);
}
