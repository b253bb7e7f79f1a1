import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { getHighlightWords } from '../../domain/catalog/searchHighlight';
import { useCatalogSearch } from '../../hooks/catalog/useCatalogSearch';
import type { CatalogCategory } from '../../types/catalog.type';
import { CardSegment } from '../Display/Card';
import { SectionHeader } from '../Display/Section';
import { Banner } from '../Feedback/Banner';
import { Column } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';
import { CatalogRow } from './CatalogRow';
import { ManualEntryChoices } from './ManualEntryChoices';

interface CatalogResultsProps {
  query: string;
  category: CatalogCategory | null;
}

export const CatalogResults = memo(function CatalogResults({
  query,
  category,
}: CatalogResultsProps): ReactElement {
  const contentStyle = useScrollContentStyle();
  const { kind, matches } = useCatalogSearch(query, category);
  const highlightWords = getHighlightWords(query);
  const isInitial = kind === 'common' && category === null;
  const manualEntry = <ManualEntryChoices name={query.trim()} />;
  return (
    <FlatList
      data={matches}
      keyExtractor={({ item }) => item.id}
      initialNumToRender={9}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Column>
          {isInitial && manualEntry}
          {isInitial && <SectionHeader title="Common supplements" />}
          {kind === 'corrected' && matches.length > 0 && (
            <SectionHeader title="Did you mean" />
          )}
          {kind === 'corrected' && matches.length === 0 && (
            <Banner
              tone="neutral"
              icon="magnify-close"
              title={`Nothing found for “${query.trim()}”`}
              message={
                category
                  ? 'Try All, or add it yourself.'
                  : 'Check the spelling, or add it yourself.'
              }
            />
          )}
        </Column>
      }
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={matches.length}>
          <CatalogRow match={item} highlightWords={highlightWords} />
        </CardSegment>
      )}
      ListFooterComponent={
        isInitial ? undefined : (
          <Column>
            <SectionHeader title="Not in the list?" />
            {manualEntry}
          </Column>
        )
      }
    />
  );
});
