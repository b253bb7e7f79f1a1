import {
  divideDecimals,
  multiplyDecimals,
  roundDecimal,
} from '../domain/common/decimal';
import { getServingIntake } from '../domain/nutrients/nutrientIntake';
import { getNutrient } from '../domain/nutrients/nutrients';
import type { NutrientReference } from '../types/nutrient.type';
import type { LocaleSettings } from '../types/services.type';
import type { NutrientAmount } from '../types/supplement.type';
import { formatNumber } from './number.helper';
import { formatIntake } from './nutrient.helper';

/** "= 50 mcg". Null when the row is already in the unit of the totals. */
export function formatConversion(
  row: NutrientAmount,
  locale: LocaleSettings,
): string | null {
  const intake = getServingIntake(row);
  return intake.intakeTowardTarget === row.amount
    ? null
    : `= ${formatIntake({ ...intake, nutrient: getNutrient(row.nutrientId) }, locale)}`;
}

/** "63% of target". Null for a nutrient without a target. */
export function formatTargetShare(
  row: NutrientAmount,
  references: readonly NutrientReference[],
  locale: LocaleSettings,
): string | null {
  const target = references.find(
    ({ nutrient }) => nutrient.id === row.nutrientId,
  )?.target;
  if (!target) {
    return null;
  }
  const product = multiplyDecimals(
    getServingIntake(row).intakeTowardTarget,
    '100',
  );
  const percent = roundDecimal(divideDecimals(product, target.amount), 0);
  return `${percent === '0' ? 'Under 1' : formatNumber(percent, locale)}% of target`;
}
