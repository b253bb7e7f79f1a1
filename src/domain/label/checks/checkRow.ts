import type { AmountQuestionReason } from '../../../types/label.type';
import type { NutrientAmount } from '../../../types/supplement.type';
import { isGreaterThan } from '../../common/decimal';
import { parseNutrientAmount } from '../rows/nutrientAmounts';
import type { NutrientRow } from '../rows/nutrientRows';
import {
  DAILY_VALUE_TABLES,
  matchesPercent,
  type DailyValueTable,
} from './dailyValues';
import {
  hasFolateCell,
  isOrphanedSubRow,
  isWeaklyConfirmed,
} from './mispairedRows';
import {
  findFractionalReading,
  hasDoubtfulUnit,
  hasTruncatedPercent,
  restoreDecimalPoint,
} from './misreadDigits';
import { getPlausibility } from './plausibility';
import {
  convertToServing,
  getEvidence,
  listReadings,
  readAsDfe,
} from './readings';

/** What the label as a whole says about each of its rows. */
export interface LabelContext {
  tables: DailyValueTable[];
  /** True when a footnote or the current US daily values put folate in DFE. */
  statesFolateInDfe: boolean;
}

interface RowContext extends LabelContext {
  /** False when the nutrient has other rows, so that this one may be a minor source. */
  isOnlyRow: boolean;
}

export type RowCheck =
  | { kind: 'accepted'; nutrient: NutrientAmount; isConfirmed: boolean }
  | { kind: 'question'; reason: AmountQuestionReason };

const FOLIC_ACID_LIMIT_MCG = '1000';
const UNCLEAR: RowCheck = { kind: 'question', reason: 'unclearLine' };

/**
 * A percentage can settle one unknown, so not both a name and a unit. A similar
 * name is a recognition error in a photo, but may be another substance in text.
 */
function isNameUnclear({
  nameMatch,
  quantities,
  source,
}: NutrientRow): boolean {
  return (
    nameMatch === 'ambiguous' ||
    (nameMatch === 'similar' && source === 'text') ||
    (nameMatch !== 'exact' && quantities[0]?.unit === '')
  );
}

/** Labels with the earlier daily values seldom exceed the limit, so `Folate 1,333 mcg` among them may still be DFE. */
function isDoubtfulFolicAcid(
  nutrient: NutrientAmount,
  row: NutrientRow,
): boolean {
  const dfeReading = row.isForm ? null : readAsDfe(nutrient);
  return (
    dfeReading !== null &&
    isGreaterThan(dfeReading.amount, FOLIC_ACID_LIMIT_MCG) &&
    matchesPercent(dfeReading, row.percents, DAILY_VALUE_TABLES)
  );
}

/** Checks a row that nothing confirms as it was read. */
function checkPrintedAmount(
  printed: NutrientAmount,
  row: NutrientRow,
  context: RowContext,
): RowCheck {
  const restored = restoreDecimalPoint(printed, row, context.tables);
  if (restored) {
    return { kind: 'accepted', nutrient: restored, isConfirmed: true };
  }
  const evidence = getEvidence(
    printed,
    hasTruncatedPercent(printed, row, context.tables)
      ? { ...row, percents: [] }
      : row,
    context.tables,
  );
  if (evidence === 'percentMismatch' || evidence === 'secondUnitMismatch') {
    return { kind: 'question', reason: evidence };
  }
  const plausibility = getPlausibility(convertToServing(printed, row));
  if (
    plausibility === 'tooHigh' ||
    (plausibility === 'tooLow' && context.isOnlyRow)
  ) {
    return { kind: 'question', reason: 'implausibleAmount' };
  }
  if (
    row.needsConfirmation ||
    row.nameMatch !== 'exact' ||
    isOrphanedSubRow(row, context.isOnlyRow) ||
    hasFolateCell(row) ||
    hasDoubtfulUnit(printed, row) ||
    findFractionalReading(printed, row, context.tables)
  ) {
    return UNCLEAR;
  }
  const dfeReading =
    context.statesFolateInDfe && !row.isForm ? readAsDfe(printed) : null;
  return {
    kind: 'accepted',
    nutrient: dfeReading ?? printed,
    isConfirmed: false,
  };
}

/** Checks the amount of `row` against its percentage, its second unit and the range of one serving. */
export function checkRow(row: NutrientRow, context: RowContext): RowCheck {
  if (row.unknownBasisReason) {
    return { kind: 'question', reason: row.unknownBasisReason };
  }
  if (isNameUnclear(row)) {
    return UNCLEAR;
  }
  const confirmedReadings = listReadings(row).filter(
    reading => getEvidence(reading, row, context.tables) === 'confirmed',
  );
  // Both US standards count 400 mcg as 100%, but a row named `Folic acid` is a mass.
  const [nutrient, ...otherReadings] =
    row.isForm && confirmedReadings.length > 1
      ? confirmedReadings.filter(({ unit }) => unit !== 'mcgDFE')
      : confirmedReadings;
  if (!nutrient) {
    const printed = parseNutrientAmount(row, row.nutrientId);
    return printed ? checkPrintedAmount(printed, row, context) : UNCLEAR;
  }
  const isAmbiguous =
    otherReadings.length > 0 &&
    !(nutrient.unit === 'mcgDFE' && context.statesFolateInDfe);
  return isAmbiguous ||
    isDoubtfulFolicAcid(nutrient, row) ||
    isWeaklyConfirmed(row)
    ? UNCLEAR
    : { kind: 'accepted', nutrient, isConfirmed: true };
}
