import type { NutrientAmount } from '../../../types/supplement.type';
import { getServingIntake } from '../../nutrients/nutrientIntake';

export type Measurement = Pick<NutrientAmount, 'amount' | 'unit'>;

const VITAMIN_E_FORMS = ['natural', 'synthetic'] as const;

function getIntake(nutrient: NutrientAmount): number {
  return Number(getServingIntake(nutrient).intakeTowardTarget);
}

/**
 * `nutrient` divided by `divisor`, an amount of the same nutrient. Vitamin E has a
 * ratio for each form, because labels do not always convert IU by the form they name.
 */
export function listRatios(
  nutrient: NutrientAmount,
  { amount, unit }: Measurement,
): number[] {
  if (nutrient.unit === unit) {
    return [Number(nutrient.amount) / Number(amount)];
  }
  const eForms = nutrient.nutrientId === 'vitamin-e' ? VITAMIN_E_FORMS : [null];
  return eForms.map(
    eForm =>
      getIntake({ ...nutrient, eForm }) /
      getIntake({ ...nutrient, amount, unit, eForm }),
  );
}

/** Half of the last digit of `amount`, as a share of it: a printed 2 stands for 1.5 to 2.5. */
export function getRoundingError({ amount }: Measurement): number {
  const [, fractionDigits = ''] = amount.split('.');
  return 0.5 / 10 ** fractionDigits.length / Number(amount);
}
