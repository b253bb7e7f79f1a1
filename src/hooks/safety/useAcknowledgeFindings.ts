import { showToast } from '../../helpers/toast.helper';
import { profileChanged } from '../../store/slices/profileSlice';
import { acknowledgeFindings } from '../../store/thunks/safetyThunks';
import type { AcknowledgmentReason } from '../../types/acknowledgment.type';
import type { SafetyFinding } from '../../types/finding.type';
import { useAppDispatch } from '../app/useAppStore';

/** Returns a function that marks findings as reviewed, and offers Undo. */
export function useAcknowledgeFindings(): (
  findings: readonly SafetyFinding[],
  reason: AcknowledgmentReason,
) => void {
  const dispatch = useAppDispatch();
  return (findings, reason) => {
    const undoChanges = dispatch(acknowledgeFindings(findings, reason));
    showToast({
      message: 'Moved to Reviewed',
      action: {
        label: 'Undo',
        onPress: () => dispatch(profileChanged(undoChanges)),
      },
    });
  };
}
