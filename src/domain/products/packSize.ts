import type { Decimal } from '../../types/primitive.type';
import type { ProductSummary } from '../../types/product.type';
import type { ServingUnitLabel } from '../../types/supplement.type';

/** Null unless `product` has exactly one pack size, and is counted in `unit`. */
export function findPackSize(
  { packSizes, servingUnitLabel }: ProductSummary,
  unit: ServingUnitLabel | null,
): Decimal | null {
  return packSizes.length === 1 && servingUnitLabel === unit
    ? (packSizes[0] ?? null)
    : null;
}
