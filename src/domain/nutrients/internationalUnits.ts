import type { Intake } from '../../types/nutrient.type';
import type { Decimal } from '../../types/primitive.type';
import type { NutrientAmount } from '../../types/supplement.type';
import type { Portion } from '../../types/timing.type';
import {
  addDecimals,
  divideDecimals,
  roundDecimal,
  subtractDecimals,
} from '../common/decimal';
import { getServingIntake } from './nutrientIntake';

function divideByIuAmount(
  amount: Decimal,
  nutrientId: string,
  eForm: NutrientAmount['eForm'],
): Decimal {
  const oneIu = getServingIntake({
    nutrientId,
    amount: '1',
    unit: 'IU',
    eForm,
  });
  return divideDecimals(amount, oneIu.intakeTowardTarget);
}

/** Synthetic vitamin E counts twice toward the limit, so the two totals differ by its amount. */
function convertVitaminEToIu({
  intakeTowardTarget,
  intakeTowardUpperLimit,
}: Intake): Decimal {
  const syntheticAmount = subtractDecimals(
    intakeTowardUpperLimit,
    intakeTowardTarget,
  );
  const naturalAmount = subtractDecimals(intakeTowardTarget, syntheticAmount);
  return addDecimals(
    divideByIuAmount(naturalAmount, 'vitamin-e', 'natural'),
    divideByIuAmount(syntheticAmount, 'vitamin-e', 'synthetic'),
  );
}

/** Whole IU. `nutrientId` must be that of vitamin A, D or E. */
export function convertToIu(nutrientId: string, intake: Intake): Decimal {
  const amount =
    nutrientId === 'vitamin-e'
      ? convertVitaminEToIu(intake)
      : divideByIuAmount(intake.intakeTowardTarget, nutrientId, null);
  return roundDecimal(amount, 0);
}

/** True when the label of any of `portions` states the nutrient in IU. */
export function isEnteredInIu(
  portions: readonly Pick<Portion, 'revision'>[],
  nutrientId: string,
): boolean {
  return portions.some(({ revision }) =>
    revision.nutrients.some(
      row => row.nutrientId === nutrientId && row.unit === 'IU',
    ),
  );
}
