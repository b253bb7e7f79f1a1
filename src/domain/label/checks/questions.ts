import { uniqBy } from 'es-toolkit/array';
import type {
  AmountAnswer,
  AmountQuestion,
  NutrientAnswer,
} from '../../../types/label.type';
import type {
  NutrientAmount,
  OtherIngredient,
} from '../../../types/supplement.type';
import { isValidAmount } from '../rows/nutrientAmounts';
import { collapseWhitespace } from '../text/normalizeText';

interface QuestionOptions extends Pick<
  AmountQuestion,
  'reason' | 'lineText' | 'nutrientId'
> {
  percent?: AmountQuestion['percent'];
  nutrientAnswers: readonly NutrientAnswer[];
  ingredient?: OtherIngredient | null;
}

const MAX_NUTRIENT_ANSWER_COUNT = 3;

/** Answers for `readings`, of which the first is the likely one. */
export function createRankedAnswers(
  readings: readonly NutrientAmount[],
): NutrientAnswer[] {
  return readings.map((nutrient, index) => ({
    kind: index === 0 ? 'likely' : 'alternative',
    nutrient,
  }));
}

/** A label has at most one question for each nutrient, so the nutrient is the question's id. */
export function createAmountQuestion({
  reason,
  lineText,
  nutrientId,
  percent = null,
  nutrientAnswers,
  ingredient,
}: QuestionOptions): AmountQuestion {
  const answers: AmountAnswer[] = uniqBy(
    nutrientAnswers.filter(({ nutrient }) => isValidAmount(nutrient.amount)),
    ({ nutrient }) =>
      `${nutrient.nutrientId} ${nutrient.amount} ${nutrient.unit} ${nutrient.eForm}`,
  ).slice(0, MAX_NUTRIENT_ANSWER_COUNT);
  if (ingredient) {
    answers.push({ kind: 'ingredient', ingredient });
  }
  const text = collapseWhitespace(lineText);
  return {
    kind: 'amount',
    id: nutrientId ?? `line ${text}`,
    reason,
    lineText: text,
    nutrientId,
    percent,
    answers: [...answers, { kind: 'omit' }],
  };
}
