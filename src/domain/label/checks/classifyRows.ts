import { groupBy, partition, uniqBy } from 'es-toolkit/array';
import type { AmountQuestion, ParsedLabel } from '../../../types/label.type';
import {
  isKnownName,
  isOmittedName,
  isSubstance,
} from '../names/nutrientNames';
import { listNutrientRows, type NutrientRow } from '../rows/nutrientRows';
import {
  isUnknownNutrient,
  listContainedNutrientIds,
  parseOtherIngredients,
} from '../rows/otherIngredients';
import type { LabelRow } from '../rows/rows';
import { checkNutrients } from './checkNutrient';
import type { LabelContext } from './checkRow';
import {
  createCompoundQuestion,
  identifyCompoundNutrientId,
} from './compounds';
import { selectDailyValueTables, type DailyValueTable } from './dailyValues';
import { listReadings } from './readings';
import { addRowsByOrder } from './rowOrder';
import {
  createUnknownNameQuestion,
  inferNutrientRow,
  inferRowWithoutAmount,
} from './unknownNames';

/** The part of a label that its rows determine. */
export interface LabelContent extends Pick<
  ParsedLabel,
  'nutrients' | 'confirmedNutrientIds' | 'otherIngredients' | 'unparsedLines'
> {
  questions: AmountQuestion[];
}

interface RowsQuestion {
  rows: LabelRow[];
  question: AmountQuestion;
}

const DFE_MENTION = /\bdfe\b|dietary folate equivalent/i;
/** The number of a trace amount: `<1`. */
const UPPER_BOUND = /^(?:[<≤]|less than)/i;
/** The units of vitamins and minerals. An unknown name with grams and a %DV is a macronutrient. */
const MICRONUTRIENT_UNITS = ['mg', 'mcg', 'IU'];

/** True for `Sodium 0 mg`, which adds nothing to a supplement. */
function isZeroRow({ baseName, quantities, percents }: LabelRow): boolean {
  return (
    quantities.length > 0 &&
    quantities.every(({ amount }) => amount === '0') &&
    percents.every(({ value }) => Number(value) <= 2) &&
    isKnownName(baseName)
  );
}

function isTraceRow({ quantities: [quantity] }: LabelRow): boolean {
  return quantity !== undefined && UPPER_BOUND.test(quantity.numberText);
}

function createContext(
  rows: readonly LabelRow[],
  nutrientRows: readonly NutrientRow[],
  expectedTables?: readonly DailyValueTable[],
): LabelContext {
  const tables = selectDailyValueTables(
    nutrientRows
      .filter(row => row.percents.length > 0)
      .map(row => ({ readings: listReadings(row), percents: row.percents })),
    expectedTables,
  );
  const statesFolateInDfe =
    tables.every(({ standard }) => standard === 'us-current') ||
    rows.some(row => row.quantities.length === 0 && DFE_MENTION.test(row.text));
  return { tables, statesFolateInDfe };
}

function excludeNutrientRows(
  rows: readonly LabelRow[],
  nutrientRows: readonly NutrientRow[],
): LabelRow[] {
  const nutrientIndexes = new Set(
    nutrientRows.filter(row => !row.isEmbedded).map(row => row.index),
  );
  return rows.filter(row => !nutrientIndexes.has(row.index));
}

/** The nutrient rows among `rows` whose name or amount is illegible. */
function inferNutrientRows(
  rows: readonly LabelRow[],
  namedRows: readonly NutrientRow[],
  { tables }: LabelContext,
): NutrientRow[] {
  const ownRows = namedRows.filter(row => !row.isEmbedded);
  const namedIds = new Set(ownRows.map(row => row.nutrientId));
  return excludeNutrientRows(rows, namedRows)
    .filter(row => !isTraceRow(row))
    .flatMap(
      row =>
        (row.quantities.length > 0
          ? inferNutrientRow(row, tables, namedIds)
          : inferRowWithoutAmount(row, ownRows)) ?? [],
    );
}

/** Questions about the `rows` that may state a nutrient outside `listedIds`. */
function listMissingNutrientQuestions(
  rows: readonly LabelRow[],
  { tables }: LabelContext,
  listedIds: ReadonlySet<string>,
): RowsQuestion[] {
  const { unknown: unknownRows = [], ...compoundRowsByNutrientId } = groupBy(
    rows.filter(row => row.quantities.length > 0 && !isTraceRow(row)),
    row => identifyCompoundNutrientId(row) ?? 'unknown',
  );
  return [
    ...Object.entries(compoundRowsByNutrientId)
      .filter(([nutrientId]) => !listedIds.has(nutrientId))
      .map(([nutrientId, compoundRows]) => ({
        rows: compoundRows,
        question: createCompoundQuestion(
          nutrientId,
          uniqBy(compoundRows, row => row.text),
        ),
      })),
    ...unknownRows
      .filter(
        row =>
          isUnknownNutrient(row) &&
          MICRONUTRIENT_UNITS.includes(row.quantities[0]?.unit ?? ''),
      )
      .map(row => ({
        rows: [row],
        question: createUnknownNameQuestion(row, tables, listedIds),
      })),
  ];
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

/** An ingredient that contains a nutrient without an amount, such as `Guarana (22% caffeine)`, is also unparsed. */
function classifyOtherRows(
  rows: readonly LabelRow[],
  nutrientRows: readonly NutrientRow[],
): Pick<LabelContent, 'otherIngredients' | 'unparsedLines'> {
  const lastIndexByNutrientId = new Map(
    nutrientRows.map(row => [row.nutrientId, row.index]),
  );
  const ingredientsByIndex = parseOtherIngredients(rows);
  return {
    otherIngredients: uniqBy(
      [...ingredientsByIndex.values()],
      ({ name, amount }) => `${name} ${amount}`,
    ),
    unparsedLines: rows
      .filter(
        row =>
          !ingredientsByIndex.has(row.index) ||
          containsUncountedNutrient(row, lastIndexByNutrientId),
      )
      .map(row => row.text),
  };
}

/** Sorts `allRows` into checked nutrients, questions, other ingredients and unparsed lines. */
export function classifyRows(
  allRows: readonly LabelRow[],
  expectedTables?: readonly DailyValueTable[],
): LabelContent {
  const rows = allRows.filter(
    row => !isZeroRow(row) && !isOmittedName(row.baseName),
  );
  const namedRows = rows
    .flatMap(listNutrientRows)
    .filter(row => !isTraceRow(row));
  const context = createContext(rows, namedRows, expectedTables);
  const inferredRows = inferNutrientRows(rows, namedRows, context);
  const nutrientRows = addRowsByOrder(
    rows,
    [...namedRows, ...inferredRows],
    context.tables,
  ).sort((left, right) => left.index - right.index);

  const [accepted, nutrientQuestions] = partition(
    checkNutrients(nutrientRows, context),
    check => check.kind === 'accepted',
  );
  const otherRows = excludeNutrientRows(rows, nutrientRows);
  const rowsQuestions = listMissingNutrientQuestions(
    otherRows,
    context,
    new Set(nutrientRows.map(row => row.nutrientId)),
  );
  const askedRows = new Set(rowsQuestions.flatMap(item => item.rows));
  return {
    nutrients: accepted.map(({ nutrient }) => nutrient),
    confirmedNutrientIds: accepted
      .filter(({ isConfirmed }) => isConfirmed)
      .map(({ nutrient }) => nutrient.nutrientId),
    questions: uniqBy(
      [...nutrientQuestions, ...rowsQuestions.map(({ question }) => question)],
      ({ id }) => id,
    ),
    ...classifyOtherRows(
      otherRows.filter(row => !askedRows.has(row)),
      nutrientRows,
    ),
  };
}
