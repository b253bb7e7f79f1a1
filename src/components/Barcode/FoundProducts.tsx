import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useAnnouncement } from '../../hooks/appearance/useAnnouncement';
import { useIsNarrowLayout } from '../../hooks/appearance/useFontScale';
import { useOpenProduct } from '../../hooks/products/useOpenProduct';
import type { Gtin, ProductSummary } from '../../types/product.type';
import { Button } from '../Controls/Button';
import { AppText, Caption } from '../Display/AppText';
import { Badge } from '../Display/Badge';
import { DividedList } from '../Display/Card';
import { Column } from '../Layout/Flex';
import { ProductRow } from '../Products/ProductRow';

/** Of the window's height. It leaves room for the viewfinder. */
const MAX_LIST_HEIGHT_FRACTION = 0.3;

export function FoundProduct({
  product,
  barcode,
}: {
  product: ProductSummary;
  barcode: Gtin;
}): ReactElement {
  const openProduct = useOpenProduct();
  const hasBadge = !useIsNarrowLayout();
  useAnnouncement(`Found ${product.brand} ${product.name}`);
  return (
    <>
      <ProductRow
        product={product}
        showsPackSize
        trailing={
          hasBadge && <Badge tone="action" icon="check" label="Found" />
        }
      />
      <Button label="Add this" onPress={() => openProduct(product, barcode)} />
    </>
  );
}

export function LabelChoice({
  products,
  barcode,
}: {
  products: readonly ProductSummary[];
  barcode: Gtin;
}): ReactElement {
  const openProduct = useOpenProduct();
  const { height } = useWindowDimensions();
  const title = `${products.length} labels have this barcode`;
  useAnnouncement(title);
  return (
    <Column>
      <AppText variant="bodyStrong">{title}</AppText>
      <Caption>Choose the one that matches your bottle.</Caption>
      <ScrollView
        persistentScrollbar
        style={{ maxHeight: height * MAX_LIST_HEIGHT_FRACTION }}
      >
        <DividedList>
          {products.map(product => (
            <ProductRow
              key={product.id}
              product={product}
              showsYear
              onPress={() => openProduct(product, barcode)}
            />
          ))}
        </DividedList>
      </ScrollView>
    </Column>
  );
}
