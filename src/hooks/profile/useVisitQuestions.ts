import { useState } from 'react';
import { formatCount } from '../../helpers/text.helper';
import { selectProfile } from '../../store/selectors/baseSelectors';
import { profileChanged } from '../../store/slices/profileSlice';
import { MAX_VISIT_QUESTIONS_LENGTH } from '../../types/profile.type';
import { useAppStore } from '../app/useAppStore';

interface VisitQuestionsField {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

function findLengthError(text: string): string | undefined {
  const excessCount = text.length - MAX_VISIT_QUESTIONS_LENGTH;
  return excessCount > 0
    ? `Shorten this by ${formatCount(excessCount, 'character')} to keep it.`
    : undefined;
}

/** Every valid text is saved to the profile as it is typed. */
export function useVisitQuestions(): VisitQuestionsField {
  const { dispatch, getState } = useAppStore();
  const [value, setValue] = useState(
    () => selectProfile(getState())?.visitQuestions ?? '',
  );
  return {
    value,
    error: findLengthError(value),
    onChangeText(text) {
      setValue(text);
      if (!findLengthError(text)) {
        dispatch(profileChanged({ visitQuestions: text }));
      }
    },
  };
}
