import { useDeferredValue, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Feedback/Banner';
import { SearchField } from '../../components/Form/SearchField';
import { Column } from '../../components/Layout/Flex';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { MedicineResults } from '../../components/Medicines/MedicineResults';
import type { ScreenProps } from '../../types/navigation.type';

export function MedicineSearchScreen({
  route,
}: ScreenProps<'MedicineSearch'>): ReactElement {
  const [query, setQuery] = useState(route.params?.query ?? '');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <ScrollScreen
      header={
        <Column gap="sm">
          <StackHeader title="Add a medicine" />
          <SearchField
            label="Generic or brand name"
            query={query}
            autoFocus={route.params === undefined}
            onChange={setQuery}
          />
        </Column>
      }
    >
      {deferredQuery === '' ? (
        <Banner
          tone="neutral"
          icon="magnify"
          title="Type the name on the pack"
          message="Such as levothyroxine, Eliquis or ibuprofen. Over 550 medicines are listed, and the search stays on your phone."
        />
      ) : (
        <MedicineResults query={deferredQuery} />
      )}
    </ScrollScreen>
  );
}
