import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { CatalogStart } from '../../components/Catalog/CatalogStart';
import { SearchResults } from '../../components/Catalog/SearchResults';
import { SearchField } from '../../components/Form/SearchField';
import { Column } from '../../components/Layout/Flex';
import { Screen } from '../../components/Layout/Screen';
import { StackHeader } from '../../components/Layout/StackHeader';

/** Two frames, in which the typed character appears before the results render. */
const RESULTS_DELAY_MS = 32;

export function CatalogScreen(): ReactElement {
  const [query, setQuery] = useState('');
  // Not `useDeferredValue`: a virtualized list fails when a scroll interrupts its render.
  const [deferredQuery] = useDebounce(query.trim(), RESULTS_DELAY_MS);
  return (
    <Screen
      header={
        <Column gap="sm">
          <StackHeader title="Add a supplement" />
          <SearchField
            label="Brand, product or ingredient"
            query={query}
            onChange={setQuery}
          />
        </Column>
      }
    >
      {deferredQuery === '' ? (
        <CatalogStart />
      ) : (
        <SearchResults query={deferredQuery} />
      )}
    </Screen>
  );
}
