import type { NutrientAmount } from '../../../types/supplement.type';
import { DAILY_VALUE_TABLES, matchesPercent } from '../checks/dailyValues';
import { isPlausibleAmount, listLabelUnits } from '../checks/plausibility';
import { readAsDfe } from '../checks/readings';
import type { PrintedPercent } from '../text/percents';
import type { Quantity } from '../text/quantities';
import type { TableRow } from './blocks';

/** What the content of a cell adds to the score of its link. A well-aligned link scores 2. */
export const SCORES = {
  confirmed: 2,
  plausible: 0.7,
  unknown: 0,
  implausible: -1,
  heading: -3,
};

const MACRONUTRIENT_SCORES_BY_UNIT: Record<string, number> = {
  g: SCORES.plausible,
  mcg: SCORES.implausible,
  IU: SCORES.implausible,
};
const HEADING = /^(?:serving|amount|supplement|nutrition)|daily value/i;

/** The readings of `quantity` as an amount of the nutrient. */
export function listAmounts(
  nutrientId: string,
  quantity: Quantity,
): NutrientAmount[] {
  const unit = listLabelUnits(nutrientId).find(
    allowedUnit => allowedUnit === quantity.unit,
  );
  if (!unit || !quantity.amount) {
    return [];
  }
  const nutrient = { nutrientId, amount: quantity.amount, unit, eForm: null };
  return [nutrient, readAsDfe(nutrient) ?? []].flat();
}

/** True when `quantity` of the nutrient gives one of `percents` under any standard. */
function isConfirmedQuantity(
  nutrientId: string,
  quantity: Quantity,
  percents: readonly PrintedPercent[],
): boolean {
  return listAmounts(nutrientId, quantity).some(nutrient =>
    matchesPercent(nutrient, percents, DAILY_VALUE_TABLES),
  );
}

/** How well `quantity`, with the percentages near it, suits the name of `row`. */
export function scoreAmountCell(
  row: TableRow,
  quantity: Quantity,
  percents: readonly PrintedPercent[],
): number {
  if (HEADING.test(row.lines[0].text)) {
    return SCORES.heading;
  }
  if (row.isMacronutrient) {
    return MACRONUTRIENT_SCORES_BY_UNIT[quantity.unit] ?? SCORES.unknown;
  }
  if (!row.nutrientId || !quantity.amount || quantity.amount === '0') {
    return SCORES.unknown;
  }
  if (!listAmounts(row.nutrientId, quantity).some(isPlausibleAmount)) {
    return SCORES.implausible;
  }
  return isConfirmedQuantity(row.nutrientId, quantity, percents)
    ? SCORES.confirmed
    : SCORES.plausible;
}

/** How well `percents` suit `row`, whose last amount is `quantity`. */
export function scorePercentCell(
  row: TableRow,
  quantity: Quantity | undefined,
  percents: readonly PrintedPercent[],
): number {
  if (HEADING.test(row.lines[0].text)) {
    return SCORES.heading;
  }
  return row.nutrientId &&
    quantity &&
    isConfirmedQuantity(row.nutrientId, quantity, percents)
    ? SCORES.confirmed
    : SCORES.unknown;
}
