import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BarChart,
  type BarChartRenderBarProps,
} from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';
import { CHART_THEME } from '../../constants/chartTheme';
import { useLayoutSize } from '../../hooks/appearance/useLayoutSize';
import { useTheme } from '../../hooks/appearance/useTheme';
import type {
  NutrientLimit,
  NutrientStatus,
  NutrientTotal,
} from '../../types/nutrient.type';
import { STATUS_STYLES } from './statusStyles';

const HEIGHT = 150;
/** The space that the library reserves for axis labels, even hidden ones. */
const AXIS_INSETS = { left: 14, right: 14, bottom: 26, top: 8 };
/** A day without intake still shows where its bar would be. */
const MIN_BAR_HEIGHT = 3;

type Datum = { day: string; amount: number; status: NutrientStatus };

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
  const { width, onLayout } = useLayoutSize();
  const limitAmount = Number(limit?.amount ?? 0);
  const amounts = totals.map(total =>
    Number(limit ? total.intakeTowardUpperLimit : total.intakeTowardTarget),
  );
  const maxAmount = Math.max(limitAmount, ...amounts);
  // The library lays out full-height columns, so that the limit line has a scale even when every amount is 0.
  const data = totals.map(({ status }, index) => ({
    day: String(index),
    amount: amounts[index] ?? 0,
    maxAmount,
    status,
  }));

  const renderBar = ({
    bar,
    radius,
  }: BarChartRenderBarProps<Datum>): ReactElement => {
    const { amount = 0, status = 'noTarget' } = bar.raw ?? {};
    const height = Math.max((bar.height * amount) / maxAmount, MIN_BAR_HEIGHT);
    const limitY = bar.baselineY - (bar.height * limitAmount) / maxAmount;
    const fill =
      amount > 0 ? colors[STATUS_STYLES[status].barColor] : colors.track;
    return (
      <G>
        <Rect
          x={bar.x}
          y={bar.baselineY - height}
          width={bar.width}
          height={height}
          rx={radius}
          fill={fill}
        />
        {limit && bar.dataIndex === data.length - 1 && (
          <Line
            x1={AXIS_INSETS.left}
            x2={width - AXIS_INSETS.right}
            y1={limitY}
            y2={limitY}
            stroke={colors.textSecondary}
            strokeDasharray="4 3"
          />
        )}
      </G>
    );
  };
  return (
    <View onLayout={onLayout} style={styles.chart}>
      {width > 0 && (
        <BarChart
          data={data}
          xKey="day"
          yKey="maxAmount"
          yDomain={[0, maxAmount]}
          width={width}
          height={HEIGHT}
          theme={CHART_THEME}
          barRadius={4}
          showXAxisLabels={false}
          showYAxisLabels={false}
          formatYLabel={() => ''}
          showHorizontalGridLines={false}
          renderBar={renderBar}
          accessibilityLabel={accessibilityLabel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: HEIGHT,
    marginLeft: -AXIS_INSETS.left,
    marginRight: -AXIS_INSETS.right,
    marginTop: -AXIS_INSETS.top,
    marginBottom: -AXIS_INSETS.bottom,
  },
});
