import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { CHART_THEME } from '../../constants/chartTheme';
import { toDayNumber } from '../../domain/common/localDate';
import type { StockLevel } from '../../domain/stock/stockHistory';
import { useLayoutSize } from '../../hooks/appearance/useLayoutSize';
import { useTheme } from '../../hooks/appearance/useTheme';
import type { LocalDate } from '../../types/primitive.type';

const HEIGHT = 104;

interface StockChartProps {
  /** In ascending order, ending today. */
  levels: readonly StockLevel[];
  depletionDate: LocalDate | null;
  accessibilityLabel: string;
}

/** Past stock as a solid line, continued as a dashed one to the depletion date. */
export function StockChart({
  levels,
  depletionDate,
  accessibilityLabel,
}: StockChartProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const pastPoints = levels.map((level, index) => {
    const current = index === levels.length - 1 ? Number(level.units) : null;
    return {
      day: toDayNumber(level.date),
      past: Number(level.units),
      current,
      forecast: current,
    };
  });
  const forecastPoints = depletionDate
    ? [
        {
          day: toDayNumber(depletionDate),
          past: null,
          current: null,
          forecast: 0,
        },
      ]
    : [];
  return (
    <View onLayout={onLayout} style={{ height: HEIGHT }}>
      {width > 0 && (
        <LineChart
          data={[...pastPoints, ...forecastPoints]}
          xKey="day"
          series={[
            {
              yKey: 'past',
              color: colors.summaryGreen,
              strokeWidth: 2,
              area: true,
              dot: false,
            },
            {
              yKey: 'forecast',
              color: colors.summaryAmber,
              strokeWidth: 2,
              strokeDasharray: [4, 5],
              dot: false,
            },
            {
              yKey: 'current',
              color: colors.summaryAmber,
              dot: { radius: 4, fill: 'series' },
            },
          ]}
          yDomain={[0, Math.max(1, ...pastPoints.map(({ past }) => past))]}
          width={width}
          height={HEIGHT}
          theme={CHART_THEME}
          legend={false}
          labelStrategy="hide"
          yAxisLabelWidth={0}
          formatYLabel={() => ''}
          accessibilityLabel={accessibilityLabel}
        />
      )}
    </View>
  );
}
