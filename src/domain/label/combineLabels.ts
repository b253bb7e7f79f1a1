import { groupBy, union, unionBy, uniq, uniqWith, zip } from 'es-toolkit/array';
import type {
  AmountQuestion,
  ColumnQuestion,
  LabelQuestion,
  ParsedLabel,
} from '../../types/label.type';
import type { NutrientAmount } from '../../types/supplement.type';
import { getNutrient } from '../nutrients/nutrients';
import { createAmountQuestion, createRankedAnswers } from './checks/questions';
import { toKey } from './names/nutrientTerms';
import { hasSameAmount } from './rows/amountArithmetic';
import { createServing, createServingBasisQuestion } from './servingBasis';
import { isSameMeasure, type Measure } from './text/measures';

/** The readings of one nutrient that no better one overrides. A confirmed reading overrides an unconfirmed one. */
function listBestReadings(
  nutrientId: string,
  labels: readonly ParsedLabel[],
): NutrientAmount[] {
  const confirmingLabels = labels.filter(label =>
    label.confirmedNutrientIds.includes(nutrientId),
  );
  const readings = (confirmingLabels.length > 0 ? confirmingLabels : labels)
    .flatMap(label => label.nutrients)
    .filter(row => row.nutrientId === nutrientId);
  return uniqWith(readings, hasSameAmount);
}

/** The distinct servings of `labels`. One with a unit overrides one without. */
function listServings(labels: readonly ParsedLabel[]): Measure[] {
  const servings = labels.flatMap(({ servingSize, servingUnitLabel }) =>
    servingSize ? [{ count: servingSize, unitLabel: servingUnitLabel }] : [],
  );
  const completeServings = servings.filter(({ unitLabel }) => unitLabel);
  return uniqWith(
    completeServings.length > 0 ? completeServings : servings,
    isSameMeasure,
  );
}

function createConflictQuestion(
  nutrientId: string,
  readings: readonly NutrientAmount[],
): AmountQuestion {
  return createAmountQuestion({
    reason: 'conflictingRows',
    nutrientId,
    lineText: getNutrient(nutrientId).name,
    nutrientAnswers: createRankedAnswers(readings),
  });
}

function combineColumnQuestions(
  first: ColumnQuestion,
  second: ColumnQuestion,
): ColumnQuestion {
  if (first.answers.length !== second.answers.length) {
    return { ...first, answers: [...first.answers, ...second.answers] };
  }
  return {
    ...first,
    answers: zip(first.answers, second.answers).map(([left, right]) => ({
      kind: 'column',
      label: combineLabels(left.label, right.label),
    })),
  };
}

/** Combines two questions with one id. */
function combineQuestions(
  first: LabelQuestion,
  second: LabelQuestion,
): LabelQuestion {
  if (first.kind === 'column' && second.kind === 'column') {
    return combineColumnQuestions(first, second);
  }
  return second.answers.length > first.answers.length ? second : first;
}

/** True when `label` has a confirmed row of the question's nutrient, or a row that the question does not contradict. */
function isAnsweredBy(question: LabelQuestion, label: ParsedLabel): boolean {
  if (question.kind !== 'amount') {
    return false;
  }
  const readings = question.answers.flatMap(answer =>
    'nutrient' in answer ? [answer.nutrient] : [],
  );
  return label.nutrients.some(row => {
    const isOffered = readings.some(
      reading =>
        reading.nutrientId === row.nutrientId && hasSameAmount(reading, row),
    );
    const isSettled =
      row.nutrientId === question.nutrientId &&
      (readings.length === 0 ||
        label.confirmedNutrientIds.includes(row.nutrientId));
    return (
      isSettled ||
      (isOffered && ['unclearLine', 'multiplePanels'].includes(question.reason))
    );
  });
}

/**
 * Combines the labels read from two photos of one panel. A row in both counts once,
 * rows that disagree become a question, and a row can answer the other photo's question.
 */
export function combineLabels(
  first: ParsedLabel,
  second: ParsedLabel,
): ParsedLabel {
  const openQuestions = [
    ...first.questions.filter(question => !isAnsweredBy(question, second)),
    ...second.questions.filter(question => !isAnsweredBy(question, first)),
  ];
  const questions = Object.values(groupBy(openQuestions, ({ id }) => id)).map(
    group => group.reduce(combineQuestions),
  );
  const askedIds = new Set(questions.map(({ id }) => id));
  const nutrientIds = uniq(
    [...first.nutrients, ...second.nutrients].map(row => row.nutrientId),
  );

  const nutrients: NutrientAmount[] = [];
  for (const nutrientId of nutrientIds.filter(id => !askedIds.has(id))) {
    const readings = listBestReadings(nutrientId, [first, second]);
    if (readings.length === 1) {
      nutrients.push(...readings);
    } else {
      questions.push(createConflictQuestion(nutrientId, readings));
    }
  }

  const servings = listServings([first, second]);
  const hasServingConflict = servings.length > 1;
  if (hasServingConflict) {
    questions.unshift(createServingBasisQuestion(servings));
  }
  return {
    ...createServing(hasServingConflict ? null : servings[0]),
    servingsPerContainer:
      first.servingsPerContainer ?? second.servingsPerContainer,
    nutrients,
    confirmedNutrientIds: union(
      first.confirmedNutrientIds,
      second.confirmedNutrientIds,
    ).filter(id => nutrients.some(row => row.nutrientId === id)),
    otherIngredients: unionBy(
      first.otherIngredients,
      second.otherIngredients,
      ({ name, amount }) => `${toKey(name)} ${amount}`,
    ),
    questions,
    unparsedLines: union(first.unparsedLines, second.unparsedLines),
  };
}
