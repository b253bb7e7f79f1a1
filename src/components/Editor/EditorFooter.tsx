import type { ReactElement } from 'react';
import type { EditorControl } from '../../forms/editorForm';
import type { DraftChecks } from '../../hooks/editor/useDraftChecks';
import { Button } from '../Controls/Button';
import { Deferred } from '../Layout/Deferred';
import { FindingNotes } from '../Safety/FindingNotes';
import { PlanLine } from './PlanLine';

interface EditorFooterProps {
  control: EditorControl;
  checks: DraftChecks;
  onSave: () => void;
}

/** Summarizes the findings and the plan, which may be scrolled out of view. */
export function EditorFooter({
  control,
  checks,
  onSave,
}: EditorFooterProps): ReactElement {
  return (
    <>
      <FindingNotes findings={checks.findings} />
      <Deferred>
        <PlanLine control={control} />
      </Deferred>
      <Button label="Save" onPress={onSave} />
    </>
  );
}
