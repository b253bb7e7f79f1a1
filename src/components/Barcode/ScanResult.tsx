import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatBarcode } from '../../domain/products/barcode';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useTheme } from '../../hooks/appearance/useTheme';
import { useProductQuery } from '../../hooks/products/useProductQuery';
import { lookUpBarcode } from '../../storage/products/productQueries';
import { selectSupplementByBarcode } from '../../store/selectors/baseSelectors';
import type { Gtin } from '../../types/product.type';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { FoundProduct, LabelChoice } from './FoundProducts';
import { OwnedSupplement } from './OwnedSupplement';
import type { ScanRefill } from './ScanRefillSheet';
import { UnknownBarcode } from './UnknownBarcode';

interface ScanResultProps {
  barcode: Gtin;
  onRefill: (refill: ScanRefill) => void;
}

/** What `barcode` identifies, with its actions. Give it `barcode` as its key. */
export function ScanResult({
  barcode,
  onRefill,
}: ScanResultProps): ReactElement {
  const { colors } = useTheme();
  const { result, isPending, hasFailed } = useProductQuery(
    lookUpBarcode,
    barcode,
  );
  const { products = [], relatedBarcodes = [] } = result ?? {};
  const supplement = useAppSelector(state =>
    selectSupplementByBarcode(state, [barcode, ...relatedBarcodes]),
  );
  const [isAddingAsNew, setIsAddingAsNew] = useState(false);
  const [product] = products;

  if (isPending) {
    return (
      <ListRow
        leading={<IconTile icon="barcode" tone="neutral" />}
        overline={formatBarcode(barcode)}
        title="Looking it up…"
        trailing={
          <ActivityIndicator aria-label="Looking it up" color={colors.action} />
        }
      />
    );
  }
  if (supplement && !isAddingAsNew) {
    return (
      <OwnedSupplement
        supplement={supplement}
        onRefill={() => onRefill({ supplement, product })}
        onAddAsNew={() => setIsAddingAsNew(true)}
      />
    );
  }
  if (!product) {
    return <UnknownBarcode barcode={barcode} hasLookupFailed={hasFailed} />;
  }
  return products.length > 1 ? (
    <LabelChoice products={products} barcode={barcode} />
  ) : (
    <FoundProduct product={product} barcode={barcode} />
  );
}
