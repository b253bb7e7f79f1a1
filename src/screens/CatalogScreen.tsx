import { useDeferredValue, useState, type ReactElement } from 'react';
import { CatalogResults } from '../components/Catalog/CatalogResults';
import { CATEGORY_OPTIONS } from '../components/Catalog/categories';
import { ChipGroup } from '../components/ChipGroup';
import { SearchField } from '../components/Form/SearchField';
import { Column } from '../components/Layout/Flex';
import { Screen } from '../components/Layout/Screen';
import { StackHeader } from '../components/Layout/StackHeader';
import type { CatalogCategory } from '../types/catalog.type';

export function CatalogScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<CatalogCategory | null>(null);
  const deferredQuery = useDeferredValue(query);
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
      <CatalogResults
        key={category}
        query={deferredQuery}
        category={category}
      />
    </Screen>
  );
}
