import { useState } from 'react';
import { shortenName } from '../../helpers/text.helper';
import { showChangeFailedToast, showToast } from '../../helpers/toast.helper';
import { selectLabelChangeKind } from '../../store/selectors/editorSelectors';
import {
  addSupplement,
  updateSupplement,
} from '../../store/thunks/supplementThunks';
import type { SupplementDraft } from '../../types/supplement.type';
import { useAppStore } from '../app/useAppStore';
import { useRunOnce } from '../common/useRunOnce';

export interface CorrectionQuestion {
  onAnswer: (answer: { isCorrection: boolean }) => void;
  onClose: () => void;
}

interface DraftSaving {
  submitDraft: (draft: SupplementDraft) => void;
  /** Present while saving waits for the reason why label amounts changed. */
  correctionQuestion: CorrectionQuestion | null;
}

/** `supplementId` is absent for a new supplement. */
export function useDraftSaving(
  supplementId: string | undefined,
  onSaved: () => void,
): DraftSaving {
  const { dispatch, getState } = useAppStore();
  const [pendingDraft, setPendingDraft] = useState<SupplementDraft | null>(
    null,
  );

  const storeDraft = useRunOnce(
    async (draft: SupplementDraft, isCorrection: boolean) => {
      await dispatch(
        supplementId
          ? updateSupplement(supplementId, draft, { isCorrection })
          : addSupplement(draft),
      );
      onSaved();
      showToast({ message: `${shortenName(draft.name)} saved` });
    },
  );
  const saveDraft = (draft: SupplementDraft, isCorrection: boolean): void => {
    setPendingDraft(null);
    storeDraft(draft, isCorrection).catch(showChangeFailedToast);
  };

  return {
    submitDraft: draft => {
      const changeKind =
        supplementId &&
        selectLabelChangeKind(getState(), supplementId, draft.content);
      if (changeKind === 'ambiguous') {
        setPendingDraft(draft);
      } else {
        saveDraft(draft, changeKind === 'correction');
      }
    },
    correctionQuestion: pendingDraft && {
      onAnswer: ({ isCorrection }) => saveDraft(pendingDraft, isCorrection),
      onClose: () => setPendingDraft(null),
    },
  };
}
