import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { getCatalogItem } from '../../domain/catalog/catalog';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { BrandIllustration } from '../Artwork/BrandIllustration';
import { DoseFormArtwork } from '../Artwork/DoseFormArtwork';
import { Button } from '../Controls/Button';
import { Chip } from '../Controls/Chip';
import { EmptyState } from '../Feedback/EmptyState';
import { Column, Row } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';

const SUGGESTIONS = [
  { catalogId: 'vitamin-d3', label: 'Vitamin D3' },
  { catalogId: 'magnesium-glycinate', label: 'Magnesium' },
  { catalogId: 'multivitamin', label: 'Multivitamin' },
  { catalogId: 'creatine', label: 'Creatine' },
];

/** What a tab shows until the first supplement is added. */
export function NoSupplements({
  title = 'No supplements yet',
  message,
  notices,
}: {
  title?: string;
  message: string;
  notices?: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <Column gap="card">{notices}</Column>
      <EmptyState
        illustration={<BrandIllustration maxSize={250} />}
        title={title}
        message={message}
      >
        <Button
          icon="plus"
          label="Add a supplement"
          onPress={() => navigation.navigate('Catalog')}
        />
        <Row wraps gap="xs" justify="center" rowGap="none">
          {SUGGESTIONS.map(({ catalogId, label }) => {
            const item = getCatalogItem(catalogId);
            return (
              <Chip
                key={catalogId}
                label={label}
                leading={
                  <DoseFormArtwork form={item.defaultForm} tint={item.tint} />
                }
                onPress={() =>
                  navigation.navigate('SupplementEditor', {
                    kind: 'catalog',
                    item,
                  })
                }
              />
            );
          })}
        </Row>
      </EmptyState>
    </ScrollView>
  );
}
