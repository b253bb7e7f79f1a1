import type { ReactElement } from 'react';
import { formatPercent } from '../../helpers/text.helper';
import { Caption } from '../Display/AppText';
import { MeterBar } from '../Display/MeterBar';
import { Column, SpacedRow } from '../Layout/Flex';

/** `progress` is from 0 to 1. */
export function TaskProgress({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  const percent = formatPercent(Math.round(progress * 100));
  return (
    <Column>
      <SpacedRow>
        <Caption>{label}</Caption>
        <Caption>{percent}</Caption>
      </SpacedRow>
      <MeterBar
        fraction={progress}
        accessibilityLabel={`${label} ${percent}`}
      />
    </Column>
  );
}
