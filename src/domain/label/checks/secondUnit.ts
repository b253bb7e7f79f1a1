import type { NutrientAmount } from '../../../types/supplement.type';
import { getNutrient } from '../../nutrients/nutrients';
import type { LabelRow } from '../rows/rows';
import { listNumberReadings } from '../text/numbers';
import {
  isMassUnit,
  listQuantities,
  removeQuantities,
} from '../text/quantities';
import { getRoundingError, listRatios } from './amountRatios';

/** Labels round the second amount to a customary figure. */
const RELATIVE_TOLERANCE = 0.05;

/** True for a note that holds only an amount. In a longer note, the amount may be one source's. */
function isAmountNote(note: string): boolean {
  return /^ [*†‡]*$/.test(removeQuantities(note));
}

/** Each reading of the amount that `row` repeats on the other scale: the IU of `25 mcg (1,000 IU)`. */
export function listSecondAmounts(
  row: LabelRow,
  nutrient: NutrientAmount,
): NutrientAmount[] {
  if (getNutrient(nutrient.nutrientId).iuFactor === null) {
    return [];
  }
  const noteQuantities = row.notes.filter(isAmountNote).flatMap(listQuantities);
  return [...row.quantities.slice(1), ...noteQuantities].flatMap(
    ({ numberText, unit }) => {
      const isOtherScale = (unit === 'IU') !== (nutrient.unit === 'IU');
      return isOtherScale && (unit === 'IU' || isMassUnit(unit))
        ? listNumberReadings(numberText).map((amount): NutrientAmount => ({
            ...nutrient,
            amount,
            unit,
          }))
        : [];
    },
  );
}

export function matchesSecondAmount(
  nutrient: NutrientAmount,
  secondAmount: NutrientAmount,
): boolean {
  // Labels outside the US give the mass of dl-alpha-tocopheryl acetate, of which 1 mg is 1 IU.
  const isEsterMass =
    nutrient.nutrientId === 'vitamin-e' &&
    nutrient.amount === secondAmount.amount &&
    [nutrient.unit, secondAmount.unit].includes('mg');
  const tolerance = Math.max(RELATIVE_TOLERANCE, getRoundingError(nutrient));
  return (
    isEsterMass ||
    listRatios(nutrient, secondAmount).some(
      ratio => Math.abs(ratio - 1) < tolerance,
    )
  );
}
