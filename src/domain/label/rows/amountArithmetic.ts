import type { NutrientAmount } from '../../../types/supplement.type';
import {
  divideDecimals,
  multiplyDecimals,
  sumDecimals,
} from '../../common/decimal';
import { convertAmount } from '../text/quantities';
import { isValidAmount } from './nutrientAmounts';
import { setBetaCarotenePercent } from './vitaminForms';

export function hasSameAmount(
  left: NutrientAmount,
  right: NutrientAmount,
): boolean {
  return convertAmount(left, right.unit) === right.amount;
}

/**
 * Sums amounts of one nutrient in the unit of the first. Null when their scales
 * or vitamin E forms differ, or the sum is out of range.
 */
export function sumAmounts(
  parts: readonly NutrientAmount[],
): NutrientAmount | null {
  const [first] = parts;
  if (!first || parts.some(({ eForm }) => eForm !== first.eForm)) {
    return null;
  }
  const partAmounts = parts.flatMap(
    part => convertAmount(part, first.unit) ?? [],
  );
  const amount = sumDecimals(partAmounts);
  if (partAmounts.length < parts.length || !isValidAmount(amount)) {
    return null;
  }
  const weightedPercents = partAmounts.map((partAmount, index) =>
    multiplyDecimals(partAmount, parts[index]?.betaCarotenePercent ?? '0'),
  );
  return setBetaCarotenePercent(
    { ...first, amount },
    divideDecimals(sumDecimals(weightedPercents), amount),
  );
}
