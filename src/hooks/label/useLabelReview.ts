import { useMemo, useState } from 'react';
import {
  addAnswer,
  NO_LABEL_EDITS,
  reviewLabel,
  type LabelReview,
} from '../../forms/labelReview';
import type {
  LabelAnswer,
  LabelQuestion,
  ParsedLabel,
  ServingBasisAnswer,
} from '../../types/label.type';
import type { NutrientAmount } from '../../types/supplement.type';

export interface EditableLabelReview extends LabelReview {
  hasEdits: boolean;
  answerQuestion: (question: LabelQuestion, answer: LabelAnswer) => void;
  setServing: (serving: ServingBasisAnswer) => void;
  /** A null `row` removes the nutrient. */
  setNutrient: (nutrientId: string, row: NutrientAmount | null) => void;
  removeIngredient: (name: string) => void;
}

/** The edits persist when `parsedLabel` changes. */
export function useLabelReview(parsedLabel: ParsedLabel): EditableLabelReview {
  const [edits, setEdits] = useState(NO_LABEL_EDITS);
  const review = useMemo(
    () => reviewLabel(parsedLabel, edits),
    [parsedLabel, edits],
  );
  return {
    ...review,
    hasEdits: edits !== NO_LABEL_EDITS,
    answerQuestion: (question, answer) =>
      setEdits(addAnswer(edits, question, answer)),
    setServing: serving => setEdits({ ...edits, serving }),
    setNutrient: (nutrientId, row) =>
      setEdits({
        ...edits,
        nutrients: { ...edits.nutrients, [nutrientId]: row },
      }),
    removeIngredient: name =>
      setEdits({
        ...edits,
        removedIngredientNames: [...edits.removedIngredientNames, name],
      }),
  };
}
