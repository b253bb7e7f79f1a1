import { memo, type ReactElement } from 'react';
import type { ColorName } from '../../constants/colors';
import { getCompletion } from '../../domain/adherence/completion';
import { formatRelativeDate, formatTime } from '../../helpers/date.helper';
import {
  formatCount,
  formatPercent,
  NO_VALUE,
} from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useIsNarrowLayout } from '../../hooks/appearance/useFontScale';
import {
  selectCurrentStreak,
  selectRecentCompletionPercent,
} from '../../store/selectors/adherenceSelectors';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectTodayDoses } from '../../store/selectors/doseSelectors';
import {
  selectHasDueDose,
  selectNextDose,
} from '../../store/selectors/todaySelectors';
import { AppText } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { Icon, type IconName } from '../Display/Icon';
import { ProgressRing } from '../Display/ProgressRing';
import { Column, Row, SpacedRow } from '../Layout/Flex';

const COMPLETION_DAY_COUNT = 30;
const MIN_METRICS_WIDTH = 150;

interface SummaryMetricProps {
  icon: IconName;
  iconColor: ColorName;
  label: string;
  value: string;
}

const SummaryMetric = memo(function SummaryMetric({
  icon,
  iconColor,
  label,
  value,
}: SummaryMetricProps): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}, ${value}`} gap="xs">
      <Icon name={icon} color={iconColor} size={18} />
      <SpacedRow fills gap="xs">
        <AppText variant="caption" color="onSummarySecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" color="onSummary">
          {value}
        </AppText>
      </SpacedRow>
    </Row>
  );
});

function useNextDoseText(): string {
  const locale = useLocale();
  return useAppSelector(state => {
    const dose = selectNextDose(state);
    const today = selectToday(state);
    if (selectHasDueDose(state)) {
      return 'Due now';
    }
    if (!dose) {
      return NO_VALUE;
    }
    return dose.plannedDate === today
      ? formatTime(dose.time, locale)
      : formatRelativeDate(dose.plannedDate, today);
  });
}

export function TodaySummary(): ReactElement {
  const { takenCount, dueCount } = getCompletion(
    useAppSelector(selectTodayDoses),
  );
  const streak = useAppSelector(selectCurrentStreak);
  const percent = useAppSelector(state =>
    selectRecentCompletionPercent(state, COMPLETION_DAY_COUNT),
  );

  const nextDoseText = useNextDoseText();
  const isNarrow = useIsNarrowLayout();
  return (
    <SummaryCard>
      <Row wraps gap="md" justify="center">
        {dueCount > 0 ? (
          <ProgressRing
            fraction={takenCount / dueCount}
            value={`${takenCount} of ${dueCount}`}
            caption={takenCount === dueCount ? 'all done' : 'taken'}
            accessibilityLabel={`${takenCount} of ${formatCount(dueCount, 'dose')} taken today`}
          />
        ) : (
          <ProgressRing
            fraction={0}
            value={NO_VALUE}
            caption="none due"
            accessibilityLabel="No doses due today"
          />
        )}
        <Column gap="xs" minWidth={MIN_METRICS_WIDTH}>
          <SummaryMetric
            icon="fire"
            iconColor="summaryAmber"
            label="Streak"
            value={formatCount(streak, 'day')}
          />
          <SummaryMetric
            icon="clock-outline"
            iconColor="summaryBlue"
            label={isNarrow ? 'Next' : 'Next dose'}
            value={nextDoseText}
          />
          <SummaryMetric
            icon="chart-line"
            iconColor="summaryGreen"
            label={`Last ${COMPLETION_DAY_COUNT} days`}
            value={formatPercent(percent)}
          />
        </Column>
      </Row>
    </SummaryCard>
  );
}
