import dailyValues from '../../../data/dailyValues.json';
import type {
  AmountUnit,
  NutrientAmount,
} from '../../../types/supplement.type';
import { normalizeDecimal } from '../../common/decimal';
import type { PrintedPercent } from '../text/percents';
import { getRoundingError, listRatios } from './amountRatios';

/** The amounts that one labeling standard counts as 100% for one population. */
export interface DailyValueTable {
  standard: 'us-current' | 'us-before-2016' | 'eu-nrv';
  group: 'adult' | 'pregnant-lactating' | 'children-1-3';
  values: Partial<Record<string, { amount: number; unit: AmountUnit }>>;
}

interface RowReadings {
  readings: readonly NutrientAmount[];
  percents: readonly PrintedPercent[];
}

/** Most common first. */
export const DAILY_VALUE_TABLES = dailyValues as DailyValueTable[];

/** Labels truncate as well as round, and calculate from unrounded amounts. */
const MIN_PERCENT_TOLERANCE = 1;
const RELATIVE_PERCENT_TOLERANCE = 0.02;
/** An amount of one digit would otherwise agree with its neighbor's percentage. */
const MAX_ROUNDING_ERROR = 0.1;

/** In rows. One misread row often agrees with one of the seven tables by chance. */
const UNEXPECTED_TABLE_PENALTY = 1.5;

/** A Nutrition Facts panel rounds a percentage to a multiple of its step. */
const NUTRITION_FACTS_STEPS = [
  { maxPercent: 10, step: 2 },
  { maxPercent: 50, step: 5 },
  { maxPercent: Infinity, step: 10 },
];

export function listExpectedPercents(
  nutrient: NutrientAmount,
  table: DailyValueTable,
): number[] {
  const dailyValue = table.values[nutrient.nutrientId];
  return dailyValue
    ? listRatios(nutrient, {
        amount: String(dailyValue.amount),
        unit: dailyValue.unit,
      }).map(ratio => ratio * 100)
    : [];
}

function roundAsNutritionFacts(percent: number): number {
  const step =
    NUTRITION_FACTS_STEPS.find(({ maxPercent }) => percent <= maxPercent)
      ?.step ?? 1;
  return Math.round(percent / step) * step;
}

function isWithinRounding(
  expected: number,
  percent: PrintedPercent,
  nutrient: NutrientAmount,
): boolean {
  const printed = Number(percent.value);
  const relativeTolerance = Math.max(
    RELATIVE_PERCENT_TOLERANCE,
    Math.min(getRoundingError(nutrient), MAX_ROUNDING_ERROR),
  );
  const tolerance = Math.max(
    MIN_PERCENT_TOLERANCE,
    expected * relativeTolerance,
  );
  return percent.isUpperBound
    ? expected <= printed + tolerance
    : Math.abs(expected - printed) <= tolerance ||
        roundAsNutritionFacts(expected) === printed;
}

export function hasDailyValue(
  nutrientId: string,
  tables: readonly DailyValueTable[],
): boolean {
  return tables.some(({ values }) => nutrientId in values);
}

/** True when `nutrient` gives one of `percents` under one of `tables`. */
export function matchesPercent(
  nutrient: NutrientAmount,
  percents: readonly PrintedPercent[],
  tables: readonly DailyValueTable[],
): boolean {
  return (
    percents.length > 0 &&
    tables.some(table =>
      listExpectedPercents(nutrient, table).some(expected =>
        percents.some(percent => isWithinRounding(expected, percent, nutrient)),
      ),
    )
  );
}

/**
 * The tables that explain the most `rows`: all of `expectedTables` when no row has
 * a percentage. Any other table must explain at least two rows more than they do.
 */
export function selectDailyValueTables(
  rows: readonly RowReadings[],
  expectedTables: readonly DailyValueTable[] = DAILY_VALUE_TABLES,
): DailyValueTable[] {
  const scores = DAILY_VALUE_TABLES.map(
    table =>
      rows.filter(({ readings, percents }) =>
        readings.some(reading => matchesPercent(reading, percents, [table])),
      ).length -
      (expectedTables.includes(table) ? 0 : UNEXPECTED_TABLE_PENALTY),
  );
  const maxScore = Math.max(...scores);
  return DAILY_VALUE_TABLES.filter(
    (_table, index) => scores[index] === maxScore,
  );
}

/** The amount, in the unit of `nutrient`, that `percent` means, with the fewest digits that give it. */
export function calculateAmountFromPercent(
  nutrient: NutrientAmount,
  percent: PrintedPercent,
  tables: readonly DailyValueTable[],
): NutrientAmount | null {
  const [percentPerUnit] = tables.flatMap(table =>
    listExpectedPercents({ ...nutrient, amount: '1' }, table),
  );
  if (!percentPerUnit || percent.isUpperBound) {
    return null;
  }
  const printed = Number(percent.value);
  const exactAmount = printed / percentPerUnit;
  const amount =
    [1, 2, 3, 4]
      .map(digitCount => Number(exactAmount.toPrecision(digitCount)))
      .find(rounded => Math.abs(rounded * percentPerUnit - printed) <= 0.5) ??
    exactAmount;
  return { ...nutrient, amount: normalizeDecimal(amount.toFixed(4)) };
}
