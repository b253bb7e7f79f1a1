import { memo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { listCommonItems } from '../../domain/catalog/catalogSearch';
import type { CatalogCategory } from '../../types/catalog.type';
import { ChipGroup } from '../Controls/ChipGroup';
import { CardSegment } from '../Display/Card';
import { Section } from '../Display/Section';
import { Column } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';
import { CaptureChoices } from './CaptureChoices';
import { CatalogRow } from './CatalogRow';
import { CATEGORY_OPTIONS } from './categories';
import { ManualEntryChoices } from './ManualEntryChoices';

/** The ways of adding a supplement and the generic items, shown while the query is blank. */
export const CatalogStart = memo(function CatalogStart(): ReactElement {
  const contentStyle = useScrollContentStyle();
  const [category, setCategory] = useState<CatalogCategory | null>(null);
  const items = listCommonItems(category);
  return (
    <FlatList
      data={items}
      initialNumToRender={9}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Column gap="card" style={styles.header}>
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
      }
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={items.length}>
          <CatalogRow item={item} />
        </CardSegment>
      )}
    />
  );
});

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.xs },
});
