import type { Decimal } from '../../types/primitive.type';
import type { AmountUnit, NutrientAmount } from '../../types/supplement.type';
import {
  divideDecimals,
  isGreaterThan,
  multiplyDecimals,
  sumDecimals,
} from '../decimal';
import { convertMass } from '../massUnits';
import { isValidAmount, parseNutrientAmount } from './nutrientAmounts';
import { isSubstance } from './nutrientNames';
import type { NutrientRow } from './nutrientRows';
import { splitWords } from './nutrientTerms';
import { isMassUnit } from './quantities';
import { setBetaCarotenePercent } from './vitaminForms';

export interface MergeResult {
  nutrient: NutrientAmount | null;
  /** The rows that `nutrient` does not account for. */
  unparsedRows: NutrientRow[];
}

interface ParsedRow extends NutrientRow {
  nutrient: NutrientAmount;
}

/** Forms of vitamins A and E whose mass differs from their vitamin activity. */
const FORM_WITH_ACTIVITY_FACTOR = /caroten|palmitate|acetate|tocopher/i;
/** Marks a row as the amount of the whole nutrient. */
const TOTAL_MARKER = /\b(?:total|elemental)\b/i;

function toKey(...texts: string[]): string {
  return splitWords(texts.join(' ')).join('');
}

function convertAmount(
  { amount, unit }: NutrientAmount,
  toUnit: AmountUnit,
): Decimal | null {
  if (isMassUnit(unit) && isMassUnit(toUnit)) {
    return convertMass(amount, unit, toUnit);
  }
  return unit === toUnit ? amount : null;
}

/** True for `Beta-carotene 6 mg`, which is not 6 mg of vitamin A. */
function isFormWeight({
  baseName,
  isForm,
  quantities: [quantity],
}: NutrientRow): boolean {
  return (
    isForm &&
    FORM_WITH_ACTIVITY_FACTOR.test(baseName) &&
    quantity?.unit !== 'IU' &&
    !quantity?.equivalent
  );
}

/** Null when the units or vitamin E forms of `rows` differ, or the sum is out of range. */
function sumRows(rows: readonly ParsedRow[]): NutrientAmount | null {
  const first = rows[0]?.nutrient;
  if (!first || rows.some(({ nutrient }) => nutrient.eForm !== first.eForm)) {
    return null;
  }
  const amounts = rows.flatMap(
    ({ nutrient }) => convertAmount(nutrient, first.unit) ?? [],
  );
  const amount = sumDecimals(amounts);
  if (amounts.length < rows.length || !isValidAmount(amount)) {
    return null;
  }
  const weightedPercents = amounts.map((rowAmount, index) =>
    multiplyDecimals(
      rowAmount,
      rows[index]?.nutrient.betaCarotenePercent ?? '0',
    ),
  );
  return setBetaCarotenePercent(
    { ...first, amount },
    divideDecimals(sumDecimals(weightedPercents), amount),
  );
}

function hasSameAmount(
  left: NutrientAmount | null,
  right: NutrientAmount,
): boolean {
  return left !== null && convertAmount(left, right.unit) === right.amount;
}

/** True when each row gives a different source, and none is the total of the others. */
function areSeparateSources(rows: readonly ParsedRow[]): boolean {
  const [first, ...others] = rows;
  if (
    !first ||
    others.length === 0 ||
    rows.some(row => TOTAL_MARKER.test(row.baseName) && !row.isEmbedded) ||
    rows.some(isFormWeight)
  ) {
    return false;
  }
  const isFirstParent =
    (!first.isEmbedded &&
      others.some(
        row => row.index === first.index + 1 && isNestedUnder(row, first),
      )) ||
    (others.length > 1 && hasSameAmount(sumRows(others), first.nutrient));
  const namesEverySource = isSubstance(first.nutrientId)
    ? rows.every(row => row.isForm || row.isEmbedded || row.notes.length > 0)
    : rows.every(row => row.isEmbedded) ||
      rows.every(row => !row.isEmbedded && row.isForm) ||
      rows.every(row => !row.isEmbedded && !row.isForm && row.notes.length > 0);
  const sourceKeys = new Set(rows.map(row => toKey(row.name)));
  // `Vitamin D3` and `Vitamin D3 (as cholecalciferol)` are one source.
  const hasRepeatedSource =
    sourceKeys.size < rows.length ||
    rows.some(
      row => row.name !== row.baseName && sourceKeys.has(toKey(row.baseName)),
    );
  return namesEverySource && !isFirstParent && !hasRepeatedSource;
}

function isNestedUnder(row: NutrientRow, parent: NutrientRow): boolean {
  return row.isSourceOnly || row.indentWidth > parent.indentWidth;
}

/** Copied text often loses its indentation, so a form without a %DV can also be a sub-row. */
function isSubRow(row: ParsedRow, parent: ParsedRow): boolean {
  if (isNestedUnder(row, parent) || TOTAL_MARKER.test(parent.baseName)) {
    return toKey(row.name) !== toKey(parent.name);
  }
  const amount = convertAmount(row.nutrient, parent.nutrient.unit) ?? '0';
  const isPossibleSource =
    parent.notes.length === 0 ||
    parent.nutrient.unit === 'mcgDFE' ||
    toKey(...parent.notes).includes(toKey(row.baseName));
  return (
    row.isForm &&
    !row.hasDailyValue &&
    !isSubstance(row.nutrientId) &&
    isPossibleSource &&
    !isGreaterThan(amount, parent.nutrient.amount)
  );
}

/** Higher for a row that is more likely to state the label's total. */
function getRank(row: NutrientRow): number {
  const criteriaByPriority = [
    !row.isEmbedded,
    row.hasDailyValue,
    TOTAL_MARKER.test(row.baseName),
    !row.isForm,
  ];
  return criteriaByPriority.reduce(
    (rank, isMet) => rank * 2 + Number(isMet),
    0,
  );
}

/** Takes the row that states the total. Rows that neither repeat nor divide it are unparsed. */
function selectTotal(rows: ParsedRow[]): MergeResult {
  const [total] = rows
    .filter(row => !isFormWeight(row))
    .sort((left, right) => getRank(right) - getRank(left));
  if (!total) {
    return { nutrient: null, unparsedRows: rows };
  }
  const others = rows.filter(row => row !== total);
  const isSumOfOthers =
    others.length > 1 && hasSameAmount(sumRows(others), total.nutrient);
  const subRows = new Set(
    others
      .filter(row => row.index > total.index)
      .filter(
        (row, offset) =>
          row.index === total.index + offset + 1 &&
          (isSumOfOthers || isSubRow(row, total)),
      ),
  );
  // The row of a vitamin or mineral already includes what other ingredients provide.
  const includesEmbeddedRows =
    !total.isEmbedded && !isSubstance(total.nutrientId);
  const conflictingRows = others.filter(
    row =>
      !subRows.has(row) &&
      !(row.isEmbedded && includesEmbeddedRows) &&
      !(
        row.isForm === total.isForm &&
        hasSameAmount(row.nutrient, total.nutrient)
      ),
  );
  return conflictingRows.some(row => getRank(row) === getRank(total))
    ? { nutrient: null, unparsedRows: rows }
    : {
        nutrient: parseNutrientAmount(total, total.nutrientId, [...subRows]),
        unparsedRows: conflictingRows,
      };
}

/** Reduces the rows of one nutrient, in label order, to at most one amount. */
export function mergeNutrientRows(rows: NutrientRow[]): MergeResult {
  const parsedRows: ParsedRow[] = [];
  const unreadableRows: NutrientRow[] = [];
  for (const row of rows) {
    const nutrient = parseNutrientAmount(row, row.nutrientId);
    if (nutrient) {
      parsedRows.push({ ...row, nutrient });
    } else if (row === rows[0]) {
      // The later rows may be its sub-rows, which must not stand in for it.
      return { nutrient: null, unparsedRows: rows };
    } else {
      unreadableRows.push(row);
    }
  }
  const sum = areSeparateSources(parsedRows) && sumRows(parsedRows);
  const { nutrient, unparsedRows } = sum
    ? { nutrient: sum, unparsedRows: [] }
    : selectTotal(parsedRows);
  return { nutrient, unparsedRows: [...unreadableRows, ...unparsedRows] };
}
