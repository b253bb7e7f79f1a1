import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { SPACING } from '../../constants/dimensions';
import { useTheme } from '../../hooks/appearance/useTheme';
import type { NutrientLimit, NutrientTotal } from '../../types/nutrient.type';
import { STATUS_STYLES } from './statusStyles';

const HEIGHT = 116;
/** Keeps a limit line at the maximum inside the drawing. */
const PLOT_HEIGHT = HEIGHT - 2;
/** A day without intake still shows where its bar would be. */
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_FRACTION = 0.7;

interface IntakeChartProps {
  totals: readonly NutrientTotal[];
  limit: NutrientLimit | null;
  accessibilityLabel: string;
}

/** One bar per day. With a limit, the bars show what counts toward it. At least one day has intake. */
export function IntakeChart({
  totals,
  limit,
  accessibilityLabel,
}: IntakeChartProps): ReactElement {
  const { colors } = useTheme();
  const limitAmount = Number(limit?.amount ?? 0);
  const getAmount = (total: NutrientTotal): number =>
    Number(limit ? total.intakeTowardUpperLimit : total.intakeTowardTarget);
  const pointsPerUnit =
    PLOT_HEIGHT / Math.max(limitAmount, ...totals.map(getAmount));
  const limitY = HEIGHT - limitAmount * pointsPerUnit;
  const columnPercent = 100 / totals.length;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.chart}
    >
      <Svg width="100%" height={HEIGHT}>
        {totals.map((total, index) => {
          const amount = getAmount(total);
          const height = Math.max(amount * pointsPerUnit, MIN_BAR_HEIGHT);
          return (
            <Rect
              key={index}
              x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * columnPercent}%`}
              y={HEIGHT - height}
              width={`${BAR_WIDTH_FRACTION * columnPercent}%`}
              height={height}
              rx={4}
              fill={
                amount > 0
                  ? colors[STATUS_STYLES[total.status].barColor]
                  : colors.track
              }
            />
          );
        })}
        {limit && (
          <Line
            x1={0}
            x2="100%"
            y1={limitY}
            y2={limitY}
            stroke={colors.textSecondary}
            strokeDasharray="4 3"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { marginVertical: SPACING.xs } });
