import labelAmountRanges from '../../../data/labelAmountRanges.json';
import type { AmountQuestion } from '../../../types/label.type';
import type {
  AmountUnit,
  NutrientAmount,
} from '../../../types/supplement.type';
import {
  getServingIntake,
  listAmountUnits,
} from '../../nutrients/nutrientIntake';
import { getNutrient } from '../../nutrients/nutrients';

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

function getIntake(nutrient: NutrientAmount): number {
  return Number(getServingIntake(nutrient).intakeTowardTarget);
}

function isPlausibleAmount(nutrient: NutrientAmount): boolean {
  const range = RANGES[nutrient.nutrientId];
  if (!range) {
    return true;
  }
  const amount =
    getIntake(nutrient) /
    getIntake({ ...nutrient, amount: '1', unit: range.unit });
  return amount >= range.min && amount <= range.max;
}

/** Null when `nutrient` is plausible for one serving. */
export function checkTypedAmount(
  nutrient: NutrientAmount,
): AmountQuestion | null {
  if (isPlausibleAmount(nutrient)) {
    return null;
  }
  const { nutrientId } = nutrient;
  const likely = [
    getLabelUnit(nutrientId),
    ...listAmountUnits(getNutrient(nutrientId)),
  ]
    .map(unit => ({ ...nutrient, unit }))
    .find(isPlausibleAmount);
  return {
    kind: 'amount',
    id: nutrientId,
    reason: 'implausibleAmount',
    lineText: '',
    nutrientId,
    percent: null,
    answers: [
      ...(likely ? [{ kind: 'likely' as const, nutrient: likely }] : []),
      { kind: 'printed', nutrient },
      { kind: 'omit' },
    ],
  };
}
