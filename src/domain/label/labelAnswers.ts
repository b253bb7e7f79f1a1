import type { LabelAnswer, ParsedLabel } from '../../types/label.type';
import type { NutrientAmount } from '../../types/supplement.type';
import { combineLabels } from './combineLabels';

function setNutrient(
  label: ParsedLabel,
  nutrient: NutrientAmount,
): ParsedLabel {
  const { nutrientId } = nutrient;
  return {
    ...label,
    nutrients: [
      ...label.nutrients.filter(row => row.nutrientId !== nutrientId),
      nutrient,
    ],
    confirmedNutrientIds: label.confirmedNutrientIds.filter(
      id => id !== nutrientId,
    ),
  };
}

/**
 * Removes the question `questionId` and applies `answer`. A nutrient replaces any
 * row of the same nutrient, and a column adds its own questions. Returns `label`
 * unchanged when it has no such question.
 */
export function applyLabelAnswer(
  label: ParsedLabel,
  questionId: string,
  answer: LabelAnswer,
): ParsedLabel {
  const questions = label.questions.filter(({ id }) => id !== questionId);
  if (questions.length === label.questions.length) {
    return label;
  }
  const answeredLabel = { ...label, questions };
  switch (answer.kind) {
    case 'omit':
      return answeredLabel;
    case 'column':
      return combineLabels(answer.label, answeredLabel);
    case 'servingBasis':
      return {
        ...answeredLabel,
        servingSize: answer.servingSize,
        servingUnitLabel: answer.servingUnitLabel,
      };
    case 'ingredient':
      return {
        ...answeredLabel,
        otherIngredients: [...label.otherIngredients, answer.ingredient],
      };
    default:
      return setNutrient(answeredLabel, answer.nutrient);
  }
}
