import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/colors';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { Column, Row } from '../Layout/Flex';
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
  const Layout = useIsCompactLayout() ? Row : Column;
  return (
    <Row wraps gap="xs" align="stretch">
      {tiles.map(({ count, label, color }) => (
        <SummaryTile key={label}>
          <Layout align="center">
            <AppText
              variant="heading"
              color={count === 0 ? 'onSummarySecondary' : color}
            >
              {count}
            </AppText>
            <AppText variant="tab" color="onSummary" align="center">
              {label}
            </AppText>
          </Layout>
        </SummaryTile>
      ))}
    </Row>
  );
}
