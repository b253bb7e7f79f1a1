import { memo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { getHighlightWords } from '../../domain/catalog/searchHighlight';
import { useCatalogSearch } from '../../hooks/catalog/useCatalogSearch';
import type { CatalogCategory } from '../../types/catalog.type';
import { ChipGroup } from '../Controls/ChipGroup';
import { CardSegment } from '../Display/Card';
import { Section, SectionHeader } from '../Display/Section';
import { Banner } from '../Feedback/Banner';
import { Column } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';
import { CaptureChoices } from './CaptureChoices';
import { CatalogRow } from './CatalogRow';
import { CATEGORY_OPTIONS } from './categories';
import { ManualEntryChoices } from './ManualEntryChoices';

export const CatalogResults = memo(function CatalogResults({
  query,
}: {
  query: string;
}): ReactElement {
  const contentStyle = useScrollContentStyle();
  const [category, setCategory] = useState<CatalogCategory | null>(null);
  const { kind, matches } = useCatalogSearch(query, category);
  const highlightWords = getHighlightWords(query);
  const isInitial = kind === 'common';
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
          {isInitial && (
            <Column gap="card" style={styles.start}>
              <CaptureChoices />
              <ManualEntryChoices name="" />
              <Section title="Common supplements">
                <ChipGroup
                  isScrollable
                  label="Category"
                  options={CATEGORY_OPTIONS}
                  value={category}
                  onChange={setCategory}
                />
              </Section>
            </Column>
          )}
          {kind === 'corrected' && matches.length > 0 && (
            <SectionHeader title="Did you mean" />
          )}
          {kind === 'corrected' && matches.length === 0 && (
            <Banner
              tone="neutral"
              icon="magnify-close"
              title={`Nothing found for “${query.trim()}”`}
              message="Check the spelling, or add it yourself."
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
            <ManualEntryChoices name={query.trim()} includesPhoto />
          </Column>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  start: { marginBottom: SPACING.xs },
});
