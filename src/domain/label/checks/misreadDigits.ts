import type { NutrientAmount } from '../../../types/supplement.type';
import { multiplyDecimals } from '../../common/decimal';
import { isWithinEditDistance } from '../../common/spelling';
import { isSubstance } from '../names/nutrientNames';
import type { NutrientRow } from '../rows/nutrientRows';
import { isIdentifyingPercent } from '../text/percents';
import {
  calculateAmountFromPercent,
  listExpectedPercents,
  type DailyValueTable,
} from './dailyValues';
import { listUnitVariants } from './plausibility';
import { getEvidence, listReadings, listShortenedQuantities } from './readings';

/** A lower percentage has one digit, which does not determine two digits of an amount. */
const MIN_PRECISE_PERCENT = 10;
/** Amounts far above the daily value are whole numbers, so there the percentage is the likelier error. */
const MAX_FRACTIONAL_PERCENT = 250;
/** A larger amount seldom ends in 1. */
const MAX_UNROUNDED_AMOUNT = 100;

/** A whole number that could have had one decimal. */
const POSSIBLE_FRACTION = /^[1-9]\d?[1-9]$/;

function listImpliedAmounts(
  printed: NutrientAmount,
  percents: NutrientRow['percents'],
  tables: readonly DailyValueTable[],
): NutrientAmount[] {
  return percents
    .filter(({ value }) => Number(value) >= MIN_PRECISE_PERCENT)
    .flatMap(
      percent => calculateAmountFromPercent(printed, percent, tables) ?? [],
    );
}

/** 1.3 mg for a photo's `Riboflavin 13 mg 100%`, whose percentage gives the same digits. Otherwise null. */
export function restoreDecimalPoint(
  printed: NutrientAmount,
  row: NutrientRow,
  tables: readonly DailyValueTable[],
): NutrientAmount | null {
  if (row.source !== 'photo' || row.nameMatch !== 'exact') {
    return null;
  }
  const percents = row.percents.filter(
    ({ value, isSignMissing }) =>
      !isSignMissing && Number(value) <= MAX_FRACTIONAL_PERCENT,
  );
  return (
    listImpliedAmounts(printed, percents, tables).find(
      implied =>
        implied.amount.replace('.', '') === printed.amount &&
        getEvidence(implied, row, tables) === 'confirmed',
    ) ?? null
  );
}

/** 1.2 mcg for a photo's `Vitamin B12 12 mcg`, when its digits are doubtful or far above the daily value. Otherwise null. */
export function findFractionalReading(
  printed: NutrientAmount,
  row: NutrientRow,
  tables: readonly DailyValueTable[],
): NutrientAmount | null {
  if (row.source !== 'photo' || !POSSIBLE_FRACTION.test(printed.amount)) {
    return null;
  }
  const percents = tables.flatMap(table =>
    listExpectedPercents(printed, table),
  );
  const isHigh =
    percents.length > 0 && Math.min(...percents) > MAX_FRACTIONAL_PERCENT;
  return isHigh || row.needsConfirmation
    ? { ...printed, amount: multiplyDecimals(printed.amount, '0.1') }
    : null;
}

/** True for a photo's `Calcium 2g` or `Calcium 401mg`, whose `m` may have been lost or read as a further digit. */
export function hasDoubtfulUnit(
  printed: NutrientAmount,
  row: NutrientRow,
): boolean {
  const isUnusualGram =
    row.source === 'photo' &&
    printed.unit === 'g' &&
    !isSubstance(row.nutrientId);
  return (
    isUnusualGram ||
    (Number(printed.amount) > MAX_UNROUNDED_AMOUNT &&
      listShortenedQuantities(row).length > 0)
  );
}

/** True for a photo's `Zinc 2 mg 8%`, whose percentage is that of `printed` without its first digit. */
export function hasTruncatedPercent(
  printed: NutrientAmount,
  row: NutrientRow,
  tables: readonly DailyValueTable[],
): boolean {
  const [percent] = row.percents;
  if (
    row.source !== 'photo' ||
    !percent ||
    percent.isSignMissing ||
    percent.isUpperBound
  ) {
    return false;
  }
  return tables
    .flatMap(table => listExpectedPercents(printed, table))
    .map(expected => expected.toFixed(0).slice(1))
    .some(digits => digits !== '' && Number(digits) === Number(percent.value));
}

/** True when a photo's `printed` contradicts its percentage, and neither another unit nor one misread digit explains that. */
export function isPercentLikelierError(
  printed: NutrientAmount,
  row: NutrientRow,
  tables: readonly DailyValueTable[],
): boolean {
  if (
    row.source !== 'photo' ||
    row.needsConfirmation ||
    !row.quantities[0]?.unit ||
    getEvidence(printed, row, tables) !== 'percentMismatch'
  ) {
    return false;
  }
  const hasConfirmedVariant =
    row.percents.some(isIdentifyingPercent) &&
    listReadings(row)
      .flatMap(listUnitVariants)
      .some(variant => getEvidence(variant, row, tables) === 'confirmed');
  return (
    !hasConfirmedVariant &&
    !listImpliedAmounts(printed, row.percents, tables).some(({ amount }) =>
      isWithinEditDistance(amount, printed.amount, 1),
    )
  );
}
