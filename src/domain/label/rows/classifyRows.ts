import { groupBy } from 'es-toolkit/array';
import type { ParsedLabel } from '../../../types/label.type';
import { mergeNutrientRows } from './mergeRows';
import { isKnownName, isSubstance } from './nutrientNames';
import { listNutrientRows } from './nutrientRows';
import {
  listContainedNutrientIds,
  parseOtherIngredients,
} from './otherIngredients';
import type { LabelRow } from './rows';

/** True for `Sodium 0 mg`, which adds nothing to a supplement. */
function isZeroRow({ baseName, quantities }: LabelRow): boolean {
  return (
    quantities.length > 0 &&
    quantities.every(({ amount }) => amount === '0') &&
    isKnownName(baseName)
  );
}

/**
 * The row of a vitamin or mineral covers every ingredient of the label. The row
 * of a substance covers only the ingredients before it, such as its fish oil.
 */
function containsUncountedNutrient(
  row: LabelRow,
  lastIndexByNutrientId: ReadonlyMap<string, number>,
): boolean {
  return listContainedNutrientIds(row).some(nutrientId => {
    const lastIndex = lastIndexByNutrientId.get(nutrientId);
    return (
      lastIndex === undefined ||
      (isSubstance(nutrientId) && lastIndex < row.index)
    );
  });
}

/**
 * Sorts `allRows` into nutrients, other ingredients and unparsed lines. An
 * ingredient that contains a nutrient without a row of its own, such as
 * `Zinc picolinate 50 mg`, is also unparsed: that nutrient's amount is missing.
 */
export function classifyRows(
  allRows: readonly LabelRow[],
): Pick<ParsedLabel, 'nutrients' | 'otherIngredients' | 'unparsedLines'> {
  const rows = allRows.filter(row => !isZeroRow(row));
  const nutrientRows = rows.flatMap(listNutrientRows);
  const rowsByNutrient = groupBy(nutrientRows, row => row.nutrientId);
  const results = Object.values(rowsByNutrient).map(mergeNutrientRows);
  const nutrients = results.flatMap(({ nutrient }) => nutrient ?? []);
  const lastIndexByNutrientId = new Map(
    nutrientRows.map(row => [row.nutrientId, row.index]),
  );
  const unparsedIndexes = new Set(
    results.flatMap(({ unparsedRows }) => unparsedRows.map(row => row.index)),
  );

  const nutrientIndexes = new Set(
    nutrientRows.filter(row => !row.isEmbedded).map(row => row.index),
  );
  const otherRows = rows.filter(row => !nutrientIndexes.has(row.index));
  const ingredientsByIndex = parseOtherIngredients(otherRows);
  for (const row of otherRows) {
    if (
      !ingredientsByIndex.has(row.index) ||
      containsUncountedNutrient(row, lastIndexByNutrientId)
    ) {
      unparsedIndexes.add(row.index);
    }
  }

  return {
    nutrients,
    otherIngredients: [...ingredientsByIndex.values()],
    unparsedLines: rows
      .filter(row => unparsedIndexes.has(row.index))
      .map(row => row.text),
  };
}
