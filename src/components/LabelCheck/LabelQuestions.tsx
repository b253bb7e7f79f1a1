import { useState, type ReactElement } from 'react';
import type { ReviewQuestion } from '../../forms/labelReview';
import type { EditableLabelReview } from '../../hooks/label/useLabelReview';
import type { NutrientAmount } from '../../types/supplement.type';
import { CardList } from '../Display/Card';
import { NutrientSheet } from './NutrientSheet';
import { QuestionRow } from './QuestionRow';
import { ServingSheet } from './ServingSheet';

interface LabelQuestionsProps {
  review: EditableLabelReview;
  /** Marks each unanswered question with an error. */
  isSubmitted: boolean;
}

/** The row to prefill: the current answer, else the most likely reading. */
function findInitialRow({
  question,
  answer,
}: ReviewQuestion): NutrientAmount | undefined {
  return [answer, ...question.answers].find(
    option => option !== null && 'nutrient' in option,
  )?.nutrient;
}

export function LabelQuestions({
  review,
  isSubmitted,
}: LabelQuestionsProps): ReactElement | null {
  const [editedEntry, setEditedEntry] = useState<ReviewQuestion | null>(null);
  const closeSheet = (): void => setEditedEntry(null);
  if (review.questions.length === 0) {
    return null;
  }
  return (
    <>
      <CardList>
        {review.questions.map(entry => (
          <QuestionRow
            key={entry.question.id}
            {...entry}
            error={
              isSubmitted && !entry.answer
                ? 'Choose an answer to continue.'
                : undefined
            }
            onAnswer={answer => review.answerQuestion(entry.question, answer)}
            onEnterAnswer={() => setEditedEntry(entry)}
          />
        ))}
      </CardList>
      {editedEntry?.question.kind === 'amount' && (
        <NutrientSheet
          title="What does the label say?"
          lineText={editedEntry.question.lineText}
          initialRow={findInitialRow(editedEntry)}
          initialNutrientId={editedEntry.question.nutrientId}
          excludedIds={review.label.nutrients.map(row => row.nutrientId)}
          onSubmit={nutrient =>
            review.answerQuestion(editedEntry.question, {
              kind: 'entered',
              nutrient,
            })
          }
          onClose={closeSheet}
        />
      )}
      {editedEntry?.question.kind === 'servingBasis' && (
        <ServingSheet
          serving={review.label}
          onSubmit={review.setServing}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
