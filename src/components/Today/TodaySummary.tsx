import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { getDayCompletion } from '../../domain/adherence/adherence';
import { formatRelativeDate, formatTime } from '../../helpers/date.helper';
import {
  formatCount,
  formatPercent,
  NO_VALUE,
} from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useTheme } from '../../hooks/appearance/useTheme';
import {
  selectCurrentStreak,
  selectRecentCompletionPercent,
} from '../../store/selectors/adherenceSelectors';
import { selectNow } from '../../store/selectors/baseSelectors';
import {
  selectNextDose,
  selectTodayDoses,
} from '../../store/selectors/doseSelectors';
import { selectNutrientHighlights } from '../../store/selectors/nutrientSelectors';
import { AppText } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { Icon, type IconName } from '../Display/Icon';
import { ProgressRing } from '../Display/ProgressRing';
import { Column, Row, SpacedRow } from '../Layout/Flex';
import { NutrientTiles } from './NutrientTiles';

const COMPLETION_DAY_COUNT = 30;
const MIN_METRICS_WIDTH = 150;

interface SummaryMetricProps {
  icon: IconName;
  iconColor: ColorName;
  label: string;
  value: string;
}

function SummaryMetric({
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
}

function useNextDoseText(): string {
  const locale = useLocale();
  return useAppSelector(state => {
    const dose = selectNextDose(state);
    const { date: today, time } = selectNow(state);
    if (
      selectTodayDoses(state).some(
        todayDose => todayDose.status === 'pending' && todayDose.time <= time,
      )
    ) {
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
  const { colors } = useTheme();
  const { takenCount, dueCount } = getDayCompletion(
    useAppSelector(selectTodayDoses),
  );
  const streak = useAppSelector(selectCurrentStreak);
  const percent = useAppSelector(state =>
    selectRecentCompletionPercent(state, COMPLETION_DAY_COUNT),
  );
  const highlights = useAppSelector(selectNutrientHighlights);
  const nextDoseText = useNextDoseText();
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
            label="Next dose"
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
      {highlights.length > 0 && (
        <>
          <Svg aria-hidden width="100%" height={5}>
            <Line
              x1={0}
              x2="100%"
              y1={2.5}
              y2={2.5}
              stroke={colors.summaryTrack}
              strokeDasharray="3 3"
            />
          </Svg>
          <NutrientTiles highlights={highlights} />
        </>
      )}
    </SummaryCard>
  );
}
