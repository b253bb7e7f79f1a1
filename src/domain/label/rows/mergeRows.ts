import { compact, orderBy, uniqBy } from 'es-toolkit/array';
import type { NutrientAmount } from '../../../types/supplement.type';
import { isSubstance } from '../names/nutrientNames';
import { setVitaminForm } from './nutrientAmounts';
import {
  areSeparateSources,
  getRowKey,
  hasTotalMarker,
  isDuplicateRow,
  isFormWeight,
  isSiblingRow,
  isSubRow,
  isSumOf,
  sumRows,
  type ParsedRow,
} from './rowRelations';

/** The signs that a row states the label's total, strongest first. */
const TOTAL_CRITERIA: ((row: ParsedRow) => boolean)[] = [
  row => !row.isEmbedded,
  row => row.percents.length > 0,
  hasTotalMarker,
  row => !row.isForm,
];

/** The amount of the row that states the total, then the other readings when rows neither repeat nor divide it. */
function listTotalReadings(rows: readonly ParsedRow[]): NutrientAmount[] {
  const [total] = orderBy(
    rows.filter(row => row.isConfirmed || !isFormWeight(row)),
    TOTAL_CRITERIA,
    ['desc'],
  );
  if (!total) {
    return [];
  }
  const others = rows.filter(row => row !== total);
  const isSumOfOthers = isSumOf(total, others);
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
      !isFormWeight(row) &&
      !isDuplicateRow(row, total),
  );
  const totalAmount = setVitaminForm(total.nutrient, total, [...subRows]);
  if (conflictingRows.length === 0) {
    return [totalAmount];
  }
  const sum = sumRows([total, ...conflictingRows]);
  const likelyReadings = conflictingRows.some(row => isSiblingRow(row, total))
    ? [sum, totalAmount]
    : [totalAmount, sum];
  return compact([
    ...likelyReadings,
    ...conflictingRows.map(row => row.nutrient),
  ]);
}

/**
 * The possible totals of one nutrient's rows, which are in label order: one when
 * the rows agree, several when they conflict, and none when no row can be a total.
 */
export function mergeNutrientRows(
  allRows: readonly ParsedRow[],
): NutrientAmount[] {
  const rows = uniqBy(allRows, getRowKey);
  const [first, ...others] = rows;
  const sum = areSeparateSources(rows) && sumRows(rows);
  if (!first || !sum) {
    return listTotalReadings(rows);
  }
  return isSumOf(first, others) ? [sum, first.nutrient] : [sum];
}
