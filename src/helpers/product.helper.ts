import { findPackSize } from '../domain/products/packSize';
import type { ProductSummary } from '../types/product.type';
import type { LocaleSettings } from '../types/services.type';
import type { DoseForm, Tint } from '../types/supplement.type';
import { formatServing } from './label.helper';
import { formatLabelAmount, formatUnits } from './number.helper';
import { formatCount } from './text.helper';

/** The tint of a branded product, which has none of its own. */
export const TINTS_BY_FORM: Record<DoseForm, Tint> = {
  tablet: 'blue',
  capsule: 'violet',
  softgel: 'amber',
  gummy: 'orange',
  powder: 'teal',
  liquid: 'rose',
};

function describeRows(
  { strength, nutrientCount, otherIngredientCount }: ProductSummary,
  locale: LocaleSettings,
): string {
  if (strength) {
    return formatLabelAmount(strength.amount, strength.unit, locale);
  }
  return formatCount(
    nutrientCount + otherIngredientCount,
    otherIngredientCount > 0 ? 'ingredient' : 'nutrient',
  );
}

/** "50 mcg in 1 softgel", "20 nutrients in 2 tablets". */
export function describeProductContents(
  product: ProductSummary,
  locale: LocaleSettings,
): string {
  const rowsText = describeRows(product, locale);
  const serving = formatServing(product, locale);
  return serving ? `${rowsText} in ${serving}` : rowsText;
}

/** "90 softgels". Null unless the product has exactly one pack size. */
export function formatPackSize(
  product: ProductSummary,
  locale: LocaleSettings,
): string | null {
  const unit = product.servingUnitLabel;
  const packSize = findPackSize(product, unit);
  return packSize && unit && formatUnits(packSize, unit, locale);
}

/** "Fernhill’s label of 2023". A brand that holds a possessive or ends in s gets no second one. */
export function describeProductLabel({
  brand,
  labelYear,
}: ProductSummary): string {
  if (brand === '') {
    return `Label of ${labelYear}`;
  }
  return `${/s$|['’]/i.test(brand) ? brand : `${brand}’s`} label of ${labelYear}`;
}
