import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/colors';
import { Row } from '../Layout/Flex';
import { AppText } from './AppText';
import { SummaryTile } from './SummaryTile';

interface CountTile {
  count: number;
  label: string;
  color: ColorName;
}

/** A row of labeled counts on a `SummaryCard`. */
export function CountTiles({
  tiles,
}: {
  tiles: readonly CountTile[];
}): ReactElement {
  return (
    <Row wraps gap="xs" align="stretch">
      {tiles.map(({ count, label, color }) => (
        <SummaryTile key={label}>
          <AppText variant="heading" color={color} align="center">
            {count}
          </AppText>
          <AppText variant="tab" color="onSummary" align="center">
            {label}
          </AppText>
        </SummaryTile>
      ))}
    </Row>
  );
}
