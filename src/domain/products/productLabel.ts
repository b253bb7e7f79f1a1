import { unionBy, uniq } from 'es-toolkit/array';
import type { AmountQuestion, ParsedLabel } from '../../types/label.type';
import { createAmountQuestion } from '../label/checks/questions';
import { identifyNutrient } from '../label/names/nutrientNames';
import { createColumnChoice, createEmptyLabel } from '../label/panel';
import { parseName } from '../label/rows/rows';
import {
  createServing,
  createServingBasisQuestion,
} from '../label/servingBasis';
import {
  checkStructuredRows,
  type StructuredRow,
} from '../label/structuredRows';
import type { Measure } from '../label/text/measures';

/** One set of amounts on a product's label. */
export interface ProductColumn {
  /** The servings that the amounts may describe. More than one becomes a question. */
  servings: Measure[];
  rows: StructuredRow[];
}

export function findNutrientId(name: string): string | null {
  return identifyNutrient(parseName(name).baseName)?.nutrientId ?? null;
}

/** The nutrients that `label` accepts or asks about. */
function listLabelNutrientIds({
  nutrients,
  questions,
}: Pick<ParsedLabel, 'nutrients' | 'questions'>): string[] {
  return [
    ...nutrients.map(row => row.nutrientId),
    ...questions.flatMap(question =>
      question.kind === 'amount' ? (question.nutrientId ?? []) : [],
    ),
  ];
}

/** The names of the `rows` without an amount, except those of the nutrients that `label` lists. */
function listUnmeasuredNames(
  rows: readonly StructuredRow[],
  label: Pick<ParsedLabel, 'nutrients' | 'questions'>,
): string[] {
  const listedIds = listLabelNutrientIds(label);
  return uniq(
    rows.filter(row => row.amount === null).map(row => row.name),
  ).filter(name => !listedIds.includes(findNutrientId(name) ?? ''));
}

/** Null unless `name` is that of a nutrient with an amount in one of `columns`. */
function createMissingAmountQuestion(
  name: string,
  columns: readonly ProductColumn[],
): AmountQuestion | null {
  const nutrientId = findNutrientId(name);
  const isStatedElsewhere = columns.some(({ rows }) =>
    rows.some(row => row.name === name && Number(row.amount) > 0),
  );
  return nutrientId && isStatedElsewhere
    ? createAmountQuestion({
        reason: 'unclearLine',
        lineText: name,
        nutrientId,
        nutrientAnswers: [],
      })
    : null;
}

function checkColumn(
  { servings, rows }: ProductColumn,
  columns: readonly ProductColumn[],
): ParsedLabel {
  const content = checkStructuredRows(rows);
  const amountQuestions = unionBy(
    content.questions,
    listUnmeasuredNames(rows, content).flatMap(
      name => createMissingAmountQuestion(name, columns) ?? [],
    ),
    ({ id }) => id,
  );
  // Unlike a line of text, a row without an amount is known to be an ingredient.
  const ingredientNames = listUnmeasuredNames(rows, {
    ...content,
    questions: amountQuestions,
  });
  const isServingAmbiguous = servings.length > 1;
  return {
    ...content,
    ...createServing(isServingAmbiguous ? null : servings[0]),
    servingsPerContainer: null,
    otherIngredients: [
      ...content.otherIngredients.filter(({ amount }) => amount !== null),
      ...ingredientNames.map(name => ({
        name,
        amount: null,
        unit: '',
      })),
    ],
    questions: isServingAmbiguous
      ? [createServingBasisQuestion(servings), ...amountQuestions]
      : amountQuestions,
    unparsedLines: content.unparsedLines.filter(line =>
      rows.every(({ name }) => name !== line),
    ),
  };
}

/** Checks a product's rows as the label parser does. Several columns become one question. */
export function checkProductColumns(
  columns: readonly ProductColumn[],
): ParsedLabel {
  const labels = columns.map(column => checkColumn(column, columns));
  return labels.length > 1
    ? createColumnChoice(labels)
    : (labels[0] ?? createEmptyLabel());
}
