import type { ReactElement } from 'react';
import { formatBarcode } from '../../domain/products/barcode';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAnnouncement } from '../../hooks/appearance/useAnnouncement';
import type { Gtin } from '../../types/product.type';
import { Button } from '../Controls/Button';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';

interface UnknownBarcodeProps {
  barcode: Gtin;
  hasLookupFailed: boolean;
}

export function UnknownBarcode({
  barcode,
  hasLookupFailed,
}: UnknownBarcodeProps): ReactElement {
  const navigation = useAppNavigation();
  const title = hasLookupFailed
    ? 'The product list didn’t open'
    : 'Not in the product list';
  useAnnouncement(title);
  return (
    <>
      <ListRow
        leading={
          <IconTile
            icon={hasLookupFailed ? 'alert-outline' : 'barcode'}
            tone={hasLookupFailed ? 'warning' : 'neutral'}
          />
        }
        overline={formatBarcode(barcode)}
        title={title}
        subtitle="Add it from its label, and this barcode is remembered."
      />
      <Button
        icon="camera-outline"
        label="Photo of label"
        onPress={() =>
          navigation.navigate('LabelPhoto', {
            name: '',
            barcode,
            earlierPhotos: [],
          })
        }
      />
      <Button
        variant="tonal"
        label="Enter it yourself"
        onPress={() =>
          navigation.navigate('SupplementEditor', {
            kind: 'custom',
            name: '',
            barcode,
          })
        }
      />
    </>
  );
}
