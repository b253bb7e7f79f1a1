import { groupBy } from 'es-toolkit/array';
import type {
  AmountQuestion,
  AmountQuestionReason,
  NutrientAnswer,
} from '../../../types/label.type';
import type { NutrientAmount } from '../../../types/supplement.type';
import { mergeNutrientRows } from '../rows/mergeRows';
import { isValidAmount } from '../rows/nutrientAmounts';
import type { NutrientRow } from '../rows/nutrientRows';
import { parseMeasuredIngredient } from '../rows/otherIngredients';
import { isFormWeight, type ParsedRow } from '../rows/rowRelations';
import { checkRow, type LabelContext } from './checkRow';
import { createCompoundQuestion } from './compounds';
import { listRowAnswers } from './corrections';
import { hasDailyValue } from './dailyValues';
import { createAmountQuestion, createRankedAnswers } from './questions';
import { convertToServing } from './readings';

export type NutrientCheck =
  | { kind: 'accepted'; nutrient: NutrientAmount; isConfirmed: boolean }
  | AmountQuestion;

interface DoubtfulRow {
  row: NutrientRow;
  reason: AmountQuestionReason;
  answers: NutrientAnswer[];
}

/** When this many of a photo's nutrients are illegible, its unconfirmed amounts are often misread too. */
const MIN_ILLEGIBLE_COUNT = 3;
const MIN_ILLEGIBLE_SHARE = 1 / 3;

function formatLines(rows: readonly NutrientRow[]): string {
  return [...new Set(rows.map(row => row.text.trim()))].join('; ');
}

/** The possible totals per serving. Rows on one basis are merged first, since their notes hold printed amounts. */
function listServingTotals(
  unsortedRows: readonly ParsedRow[],
): NutrientAmount[] {
  const rows = [...unsortedRows].sort(
    (left, right) => left.index - right.index,
  );
  const [first] = rows;
  return first && rows.every(row => row.servingFactor === first.servingFactor)
    ? mergeNutrientRows(rows).map(total => convertToServing(total, first))
    : mergeNutrientRows(
        rows.map(row => ({
          ...row,
          nutrient: convertToServing(row.nutrient, row),
        })),
      );
}

/** Each answer about `doubtfulRow` as the total that it gives together with `otherRows`. */
function listTotalAnswers(
  { row, answers }: DoubtfulRow,
  otherRows: readonly ParsedRow[],
): NutrientAnswer[] {
  return answers.flatMap(({ kind, nutrient }) =>
    listServingTotals([
      ...otherRows,
      { ...row, nutrient, isConfirmed: true },
    ]).map((total, index): NutrientAnswer => ({
      kind: index === 0 ? kind : 'alternative',
      nutrient: total,
    })),
  );
}

function assumeLikelyAnswer({
  row,
  answers: [likely],
}: DoubtfulRow): ParsedRow[] {
  return likely
    ? [{ ...row, nutrient: likely.nutrient, isConfirmed: false }]
    : [];
}

/**
 * True when the doubtful `row` of a photo cannot change the confirmed `total`: it is
 * a form listed under it, or the first line of its name.
 */
function isCoveredByTotal(row: NutrientRow, total: ParsedRow): boolean {
  // A dagger is often read as 1.
  const hasPercent = row.percents.some(
    ({ isSignMissing, value }) => !isSignMissing || value !== '1',
  );
  if (row.source !== 'photo' || hasPercent || !total.isConfirmed) {
    return false;
  }
  return total.nameMatch === 'mentioned'
    ? row.quantities.length === 0 && row.index === total.index - 1
    : row.isForm && !total.isForm && row.indentWidth > total.indentWidth;
}

/** Reduces the rows of one nutrient to its amount per serving, or to one question. */
function checkNutrient(
  nutrientId: string,
  rows: readonly NutrientRow[],
  context: LabelContext,
): NutrientCheck {
  const acceptedRows: ParsedRow[] = [];
  const doubtfulRows: DoubtfulRow[] = [];
  const isOnlyRow = new Set(rows.map(row => row.name)).size === 1;
  for (const row of rows) {
    const check = checkRow(row, { ...context, isOnlyRow });
    if (check.kind === 'accepted') {
      acceptedRows.push({
        ...row,
        nutrient: check.nutrient,
        isConfirmed: check.isConfirmed,
      });
    } else if (!isFormWeight(row)) {
      doubtfulRows.push({
        row,
        reason: check.reason,
        answers: listRowAnswers(row, context.tables),
      });
    }
  }

  const [doubtfulRow, ...otherDoubtfulRows] = doubtfulRows.filter(
    ({ row }) => !acceptedRows.some(total => isCoveredByTotal(row, total)),
  );
  if (doubtfulRow) {
    const { row, reason } = doubtfulRow;
    const canBeIngredient =
      row.nameMatch !== 'exact' && row.percents.length === 0;
    return createAmountQuestion({
      reason,
      nutrientId,
      lineText: formatLines(rows),
      percent: row.percents[0]?.value,
      nutrientAnswers: listTotalAnswers(doubtfulRow, [
        ...acceptedRows,
        ...otherDoubtfulRows.flatMap(assumeLikelyAnswer),
      ]),
      ingredient: canBeIngredient ? parseMeasuredIngredient(row) : null,
    });
  }

  const totals = listServingTotals(acceptedRows);
  const [nutrient] = totals;
  if (nutrient && totals.length === 1 && isValidAmount(nutrient.amount)) {
    const [confirmedTotal] = listServingTotals(
      acceptedRows.filter(row => row.isConfirmed),
    );
    return {
      kind: 'accepted',
      nutrient,
      isConfirmed: confirmedTotal?.amount === nutrient.amount,
    };
  }
  const formWeightRow = rows.find(isFormWeight);
  return !nutrient && formWeightRow
    ? createCompoundQuestion(nutrientId, [formWeightRow])
    : createAmountQuestion({
        reason: 'conflictingRows',
        nutrientId,
        lineText: formatLines(rows),
        nutrientAnswers: createRankedAnswers(totals),
      });
}

function isPoorlyRecognized(checks: readonly NutrientCheck[]): boolean {
  const illegibleCount = checks.filter(
    check => check.kind === 'amount' && check.reason === 'unclearLine',
  ).length;
  return (
    illegibleCount >=
    Math.max(MIN_ILLEGIBLE_COUNT, MIN_ILLEGIBLE_SHARE * checks.length)
  );
}

/** Checks each nutrient of `rows`. In a poorly recognized photo, each nutrient with a daily value needs confirmation. */
export function checkNutrients(
  rows: readonly NutrientRow[],
  context: LabelContext,
): NutrientCheck[] {
  const checks = Object.entries(groupBy(rows, row => row.nutrientId)).map(
    ([nutrientId, ownRows]) => checkNutrient(nutrientId, ownRows, context),
  );
  if (rows[0]?.source !== 'photo' || !isPoorlyRecognized(checks)) {
    return checks;
  }
  return checks.map(check => {
    if (
      check.kind !== 'accepted' ||
      check.isConfirmed ||
      !hasDailyValue(check.nutrient.nutrientId, context.tables)
    ) {
      return check;
    }
    const { nutrientId } = check.nutrient;
    const doubtfulRows = rows
      .filter(row => row.nutrientId === nutrientId)
      .map(row => ({ ...row, needsConfirmation: true }));
    return checkNutrient(nutrientId, doubtfulRows, context);
  });
}
