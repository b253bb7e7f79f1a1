import type { ReactElement } from 'react';
import type { DraftChecks } from '../../hooks/editor/useDraftChecks';
import { Button } from '../Controls/Button';
import { FindingNotes } from '../Safety/FindingNotes';

interface EditorFooterProps {
  checks: DraftChecks;
  onSave: () => void;
}

/** Repeats each warning in one line, because its banner may be scrolled out of view. */
export function EditorFooter({
  checks,
  onSave,
}: EditorFooterProps): ReactElement {
  return (
    <>
      <FindingNotes findings={checks.findings} />
      <Button label="Save" onPress={onSave} />
    </>
  );
}
