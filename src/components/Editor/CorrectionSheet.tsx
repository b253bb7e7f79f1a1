import type { ReactElement } from 'react';
import type { CorrectionQuestion } from '../../hooks/editor/useDraftSaving';
import { DividedList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { PromptSheet } from '../Sheet/PromptSheet';

export function CorrectionSheet({
  onAnswer,
  onClose,
}: CorrectionQuestion): ReactElement {
  return (
    <PromptSheet
      icon="history"
      title="Why did the amounts change?"
      message="This decides how the doses you already logged are counted."
      onClose={onClose}
    >
      <DividedList>
        <ListRow
          leading={<IconTile icon="swap-horizontal" />}
          title="The product changed"
          subtitle="Earlier doses keep the old amounts"
          onPress={() => onAnswer({ isCorrection: false })}
        />
        <ListRow
          leading={<IconTile icon="eraser" />}
          title="I entered it wrong"
          subtitle="Earlier doses are corrected too"
          onPress={() => onAnswer({ isCorrection: true })}
        />
      </DividedList>
    </PromptSheet>
  );
}
