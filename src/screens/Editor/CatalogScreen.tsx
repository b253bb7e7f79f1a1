import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { CatalogResults } from '../../components/Catalog/CatalogResults';
import { CATEGORY_OPTIONS } from '../../components/Catalog/categories';
import { ChipGroup } from '../../components/Controls/ChipGroup';
import { SearchField } from '../../components/Form/SearchField';
import { Column } from '../../components/Layout/Flex';
import { Screen } from '../../components/Layout/Screen';
import { StackHeader } from '../../components/Layout/StackHeader';
import type { CatalogCategory } from '../../types/catalog.type';

/** Two frames, in which the typed character appears before the results render. */
const RESULTS_DELAY_MS = 32;

export function CatalogScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<CatalogCategory | null>(null);
  // Not `useDeferredValue`: a virtualized list fails when a scroll interrupts its render.
  const [listedQuery] = useDebounce(query, RESULTS_DELAY_MS);
  return (
    <Screen
      header={
        <Column gap="sm">
          <StackHeader title="Add a supplement" />
          <SearchField
            label="Search by name"
            query={query}
            onChange={setQuery}
          />
          <ChipGroup
            isScrollable
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        </Column>
      }
    >
      <CatalogResults key={category} query={listedQuery} category={category} />
    </Screen>
  );
}
