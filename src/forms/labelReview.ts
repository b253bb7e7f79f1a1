import { keyBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object/omit';
import isDeepEqual from 'fast-deep-equal';
import { applyLabelAnswer } from '../domain/label/labelAnswers';
import type {
  LabelAnswer,
  LabelQuestion,
  LabelServing,
  ParsedLabel,
  ServingBasisAnswer,
  ServingBasisQuestion,
} from '../types/label.type';
import type {
  NutrientAmount,
  ServingUnitLabel,
} from '../types/supplement.type';

/** The user's input on the label check. It is kept apart from the parsed label, which another photo replaces. */
export interface LabelEdits {
  /** To amount and column questions. The last one for a question applies. */
  answers: { question: LabelQuestion; answer: LabelAnswer }[];
  serving: ServingBasisAnswer | null;
  /** By nutrient id. Null removes the row. */
  nutrients: Record<string, NutrientAmount | null>;
  removedIngredientNames: string[];
}

export interface ReviewQuestion {
  question: LabelQuestion;
  answer: LabelAnswer | null;
}

export interface LabelReview {
  /** With every answer and edit applied. */
  label: ParsedLabel;
  /** Includes the answered ones, so that an answer can be changed. */
  questions: ReviewQuestion[];
}

export const NO_LABEL_EDITS: LabelEdits = {
  answers: [],
  serving: null,
  nutrients: {},
  removedIngredientNames: [],
};

const COMMON_UNITS: ServingUnitLabel[] = [
  'tablet',
  'capsule',
  'softgel',
  'gummy',
];

/** Offers the common servings that agree with the known part of `serving`. */
function createServingQuestion(serving: LabelServing): ServingBasisQuestion {
  const units = serving.servingUnitLabel
    ? [serving.servingUnitLabel]
    : COMMON_UNITS;
  const sizes = serving.servingSize ? [serving.servingSize] : ['1', '2'];
  return {
    kind: 'servingBasis',
    id: 'missing-serving',
    answers: units.flatMap(servingUnitLabel =>
      sizes.map(servingSize => ({
        kind: 'servingBasis' as const,
        servingSize,
        servingUnitLabel,
      })),
    ),
  };
}

/** Compares questions by content, because another photo or column can reuse an id. */
function findAnswer(
  question: LabelQuestion,
  edits: LabelEdits,
): LabelAnswer | null {
  if (question.kind === 'servingBasis') {
    return edits.serving;
  }
  const entry = edits.answers
    .filter(answered =>
      isDeepEqual({ ...answered.question, id: question.id }, question),
    )
    .at(-1);
  return entry?.answer ?? null;
}

/** Recursive, because the answer to a column question adds that column's questions. */
function applyAnswers(review: LabelReview, edits: LabelEdits): LabelReview {
  const { label, questions } = review;
  const question = label.questions.find(({ id }) =>
    questions.every(listed => listed.question.id !== id),
  );
  if (!question) {
    return review;
  }
  const answer = findAnswer(question, edits);
  return applyAnswers(
    {
      label: answer ? applyLabelAnswer(label, question.id, answer) : label,
      questions: [...questions, { question, answer }],
    },
    edits,
  );
}

function applyRowEdits(label: ParsedLabel, edits: LabelEdits): ParsedLabel {
  const rowsById = {
    ...keyBy(label.nutrients, row => row.nutrientId),
    ...edits.nutrients,
  };
  const { servingSize, servingUnitLabel } = edits.serving ?? label;
  return {
    ...label,
    servingSize,
    servingUnitLabel,
    nutrients: Object.values(rowsById).filter(row => row !== null),
    confirmedNutrientIds: label.confirmedNutrientIds.filter(
      id => !(id in edits.nutrients),
    ),
    otherIngredients: label.otherIngredients.filter(
      ({ name }) => !edits.removedIngredientNames.includes(name),
    ),
  };
}

export function reviewLabel(
  parsedLabel: ParsedLabel,
  edits: LabelEdits,
): LabelReview {
  const { label, questions } = applyAnswers(
    { label: parsedLabel, questions: [] },
    edits,
  );
  const review = { label: applyRowEdits(label, edits), questions };
  // An open column or serving question may still supply the serving.
  if (
    isServingKnown(label) ||
    label.questions.some(({ kind }) => kind !== 'amount')
  ) {
    return review;
  }
  const answer = isServingKnown(review.label) ? edits.serving : null;
  return {
    ...review,
    questions: [
      ...questions,
      { question: createServingQuestion(label), answer },
    ],
  };
}

function isServingKnown({
  servingSize,
  servingUnitLabel,
}: LabelServing): boolean {
  return servingSize !== null && servingUnitLabel !== null;
}

/** An answer supersedes the earlier edits of what it decides. */
export function addAnswer(
  edits: LabelEdits,
  question: LabelQuestion,
  answer: LabelAnswer,
): LabelEdits {
  if (answer.kind === 'servingBasis') {
    return { ...edits, serving: answer };
  }
  const answers = [...edits.answers, { question, answer }];
  if (question.kind !== 'amount') {
    return { ...edits, answers, serving: null };
  }
  const nutrientId =
    'nutrient' in answer ? answer.nutrient.nutrientId : question.nutrientId;
  return {
    ...edits,
    answers,
    nutrients: nutrientId
      ? omit(edits.nutrients, [nutrientId])
      : edits.nutrients,
  };
}
