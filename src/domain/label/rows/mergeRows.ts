import type { NutrientAmount } from '../../../types/supplement.type';
import { parseNutrientAmount } from './nutrientAmounts';
import { isSubstance } from './nutrientNames';
import type { NutrientRow } from './nutrientRows';
import {
  areSeparateSources,
  hasTotalMarker,
  isDuplicateRow,
  isFormWeight,
  isSubRow,
  isSumOf,
  sumRows,
  type ParsedRow,
} from './rowRelations';

interface MergeResult {
  nutrient: NutrientAmount | null;
  /** The rows that `nutrient` does not account for. */
  unparsedRows: NutrientRow[];
}

/** Higher for a row that is more likely to state the label's total. */
function getRank(row: NutrientRow): number {
  const criteriaByPriority = [
    !row.isEmbedded,
    row.hasDailyValue,
    hasTotalMarker(row),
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
      !isDuplicateRow(row, total),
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
  const parsedRows = rows.flatMap(row => {
    const nutrient = parseNutrientAmount(row, row.nutrientId);
    return nutrient ? [{ ...row, nutrient }] : [];
  });
  // An unreadable row may be the total, and its parts must not be taken for it.
  if (parsedRows.length < rows.length) {
    return { nutrient: null, unparsedRows: rows };
  }
  const sum = areSeparateSources(parsedRows) && sumRows(parsedRows);
  return sum ? { nutrient: sum, unparsedRows: [] } : selectTotal(parsedRows);
}
