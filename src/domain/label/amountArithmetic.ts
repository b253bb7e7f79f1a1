import type { Decimal } from '../../types/primitive.type';
import type { AmountUnit, NutrientAmount } from '../../types/supplement.type';
import { divideDecimals, multiplyDecimals, sumDecimals } from '../decimal';
import { convertMass } from '../massUnits';
import { isValidAmount } from './nutrientAmounts';
import { isMassUnit } from './quantities';
import { setBetaCarotenePercent } from './vitaminForms';

/** Null unless the units are equal or both are mass units. */
export function convertAmount(
  { amount, unit }: NutrientAmount,
  toUnit: AmountUnit,
): Decimal | null {
  if (isMassUnit(unit) && isMassUnit(toUnit)) {
    return convertMass(amount, unit, toUnit);
  }
  return unit === toUnit ? amount : null;
}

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
