import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { formatPercent } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { selectRecentCompletionPercent } from '../../store/selectors/adherenceSelectors';
import { SummaryCard } from '../Display/Card';
import { ProgressRing } from '../Display/ProgressRing';
import { Row } from '../Layout/Flex';

const DAY_COUNTS = [7, 30, 90];

function CompletionRing({ dayCount }: { dayCount: number }): ReactElement {
  const percent = useAppSelector(state =>
    selectRecentCompletionPercent(state, dayCount),
  );
  const accessibilityValueText =
    percent === null ? 'nothing due' : `${percent}% taken`;
  return (
    <ProgressRing
      fraction={(percent ?? 0) / 100}
      value={formatPercent(percent)}
      caption={`${dayCount} days`}
      accessibilityLabel={`Last ${dayCount} days: ${accessibilityValueText}`}
    />
  );
}

export function CompletionRings(): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <SummaryCard>
      <Row
        wraps
        gap="none"
        rowGap="sm"
        justify="space-around"
        style={!isCompact && styles.row}
      >
        {DAY_COUNTS.map(dayCount => (
          <CompletionRing key={dayCount} dayCount={dayCount} />
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SPACING.sm } });
