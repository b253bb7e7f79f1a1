import {
  divideDecimals,
  multiplyDecimals,
} from '../../src/domain/common/decimal';
import { getNutrient } from '../../src/domain/nutrients/nutrients';
import { splitStems } from '../../src/domain/products/productWords';
import type { SummarizedProduct } from './summarizeProduct';

/** Vitamin D is labeled in mcg and still asked for in IU, or the reverse. */
function listStrengthAmounts({ name, strength }: SummarizedProduct): string[] {
  if (!strength) {
    return [];
  }
  const { amount, unit } = strength;
  if (!splitStems(name).some(stem => /^d[23]?$/.test(stem))) {
    return [amount];
  }
  const microgramsPerIu = String(getNutrient('vitamin-d').iuFactor);
  const convertAmount = unit === 'IU' ? multiplyDecimals : divideDecimals;
  return [amount, convertAmount(amount, microgramsPerIu)];
}

/** The form and strength of `product`, which people type although its name may lack them. */
export function formatSearchDetails(product: SummarizedProduct): string {
  return [product.form, ...listStrengthAmounts(product)].join('; ');
}
