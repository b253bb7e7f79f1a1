import type { ReactElement } from 'react';
import { findPackSize } from '../../domain/products/packSize';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectStock } from '../../store/selectors/baseSelectors';
import type { ProductSummary } from '../../types/product.type';
import type { Supplement } from '../../types/supplement.type';
import { StockSheet } from '../Stock/StockSheet';

export interface ScanRefill {
  supplement: Supplement;
  /** The scanned product, whose pack size is the suggested amount. */
  product: ProductSummary | undefined;
}

export function ScanRefillSheet({
  supplement,
  product,
  onClose,
}: ScanRefill & { onClose: () => void }): ReactElement | undefined {
  const navigation = useAppNavigation();
  const stock = useAppSelector(state => selectStock(state, supplement.id));
  const { servingUnitLabel } = getLatestRevision(supplement);
  return (
    stock && (
      <StockSheet
        mode="refill"
        supplement={supplement}
        stock={stock}
        suggestedUnits={product && findPackSize(product, servingUnitLabel)}
        onRefilled={() => navigation.popTo('Tabs', { screen: 'Supplements' })}
        onClose={onClose}
      />
    )
  );
}
