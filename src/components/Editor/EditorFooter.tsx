import type { ReactElement } from 'react';
import type { EditorControl } from '../../forms/editorForm';
import { formatExcessNames } from '../../helpers/limit.helper';
import type { DraftChecks } from '../../hooks/editor/useDraftChecks';
import { Button } from '../Controls/Button';
import { Caption } from '../Display/AppText';
import { Icon } from '../Display/Icon';
import { Row } from '../Layout/Flex';
import { getCautionTitle } from '../Supplements/LifeStageCautions';
import { PlanLine } from './PlanLine';

const MAX_NAMED_EXCESS_COUNT = 3;

interface EditorFooterProps {
  control: EditorControl;
  checks: DraftChecks;
  onSave: () => void;
}

function FooterNote({
  color,
  text,
}: {
  color: 'danger' | 'warning';
  text: string;
}): ReactElement {
  return (
    <Row gap="xs" justify="center">
      <Icon
        name={color === 'danger' ? 'alert-octagon-outline' : 'alert-outline'}
        color={color}
        size={16}
      />
      <Caption variant="captionStrong" color={color}>
        {text}
      </Caption>
    </Row>
  );
}

/** Summarizes the warnings and the plan, which may be scrolled out of view. */
export function EditorFooter({
  control,
  checks: { warnings, cautions, lifeStage },
  onSave,
}: EditorFooterProps): ReactElement {
  const excessNames =
    warnings.length > MAX_NAMED_EXCESS_COUNT
      ? `${warnings.length} nutrients`
      : formatExcessNames(warnings.map(({ excess }) => excess));
  return (
    <>
      {warnings.length > 0 && (
        <FooterNote color="danger" text={`Over the limit: ${excessNames}`} />
      )}
      {cautions.length > 0 && (
        <FooterNote
          color="warning"
          text={`${getCautionTitle(lifeStage)} applies`}
        />
      )}
      <PlanLine control={control} />
      <Button label="Save" onPress={onSave} />
    </>
  );
}
