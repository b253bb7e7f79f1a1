import { uniq } from 'es-toolkit/array';
import labelAmountRanges from '../../../data/labelAmountRanges.json';
import type { AmountQuestion } from '../../../types/label.type';
import type {
  AmountUnit,
  NutrientAmount,
} from '../../../types/supplement.type';
import { listAmountUnits } from '../../nutrients/nutrientIntake';
import { getNutrient } from '../../nutrients/nutrients';
import { listRatios } from './amountRatios';
import { createAmountQuestion, createRankedAnswers } from './questions';

/** The amounts that one serving of a real product can hold. */
interface AmountRange {
  unit: AmountUnit;
  min: number;
  max: number;
}

const RANGES = labelAmountRanges as Record<string, AmountRange>;

/** The unit in which labels state the nutrient: mg for copper, whose totals are in mcg. */
export function getLabelUnit(nutrientId: string): AmountUnit {
  return RANGES[nutrientId]?.unit ?? getNutrient(nutrientId).unit;
}

/** The units that the nutrient allows, with the unit of labels first. */
export function listLabelUnits(nutrientId: string): AmountUnit[] {
  return uniq([
    getLabelUnit(nutrientId),
    ...listAmountUnits(getNutrient(nutrientId)),
  ]);
}

/** Compares `nutrient` with the range of one serving. */
export function getPlausibility(
  nutrient: NutrientAmount,
): 'tooLow' | 'plausible' | 'tooHigh' {
  const range = RANGES[nutrient.nutrientId];
  if (!range) {
    return 'plausible';
  }
  const amounts = listRatios(nutrient, { amount: '1', unit: range.unit });
  if (amounts.every(amount => amount < range.min)) {
    return 'tooLow';
  }
  return amounts.every(amount => amount > range.max) ? 'tooHigh' : 'plausible';
}

export function isPlausibleAmount(nutrient: NutrientAmount): boolean {
  return getPlausibility(nutrient) === 'plausible';
}

/** The number of `nutrient` in each unit that the nutrient allows. */
export function listUnitVariants(nutrient: NutrientAmount): NutrientAmount[] {
  return listLabelUnits(nutrient.nutrientId).map(unit => ({
    ...nutrient,
    unit,
  }));
}

/** Null when `nutrient` is plausible for one serving. */
export function checkTypedAmount(
  nutrient: NutrientAmount,
): AmountQuestion | null {
  if (isPlausibleAmount(nutrient)) {
    return null;
  }
  return createAmountQuestion({
    reason: 'implausibleAmount',
    lineText: '',
    nutrientId: nutrient.nutrientId,
    nutrientAnswers: [
      ...createRankedAnswers(
        listUnitVariants(nutrient).filter(isPlausibleAmount).slice(0, 2),
      ),
      { kind: 'printed', nutrient },
    ],
  });
}
