import type { ReactElement } from 'react';
import { shortenName } from '../../helpers/text.helper';
import type { SafetyFinding } from '../../types/finding.type';
import type { Supplement } from '../../types/supplement.type';
import { Button } from '../Controls/Button';
import { PromptSheet } from '../Sheet/PromptSheet';
import { AddedFindingsBanner } from './AddedFindingsBanner';
import { getWarningTone } from './findingStyles';

interface ResumeSheetProps {
  supplement: Supplement;
  /** What resuming would add. */
  findings: readonly SafetyFinding[];
  onResume: () => void;
  onClose: () => void;
}

export function ResumeSheet({
  supplement,
  findings,
  onResume,
  onClose,
}: ResumeSheetProps): ReactElement {
  return (
    <PromptSheet
      icon="play-outline"
      tone={getWarningTone(findings)}
      title={`Resume ${shortenName(supplement.name)}?`}
      message="This is what your Safety check would show."
      closeLabel="Keep it paused"
      onClose={onClose}
    >
      <AddedFindingsBanner findings={findings} />
      <Button label="Resume anyway" onPress={onResume} />
    </PromptSheet>
  );
}
