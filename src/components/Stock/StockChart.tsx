import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { countDaysBetween } from '../../domain/common/localDate';
import type { StockLevel } from '../../domain/stock/stockHistory';
import { useLayoutSize } from '../../hooks/appearance/useLayoutSize';
import { useTheme } from '../../hooks/appearance/useTheme';
import type { Decimal, LocalDate } from '../../types/primitive.type';

const HEIGHT = 88;
const DOT_RADIUS = 4;
const TOP_PADDING = 14;
const PLOT_HEIGHT = HEIGHT - TOP_PADDING - DOT_RADIUS;
const BASELINE_Y = HEIGHT - DOT_RADIUS;
const LINE = { fill: 'none', strokeWidth: 2, strokeLinejoin: 'round' } as const;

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
}: StockChartProps): ReactElement | null {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const firstLevel = levels[0];
  const currentLevel = levels.at(-1);
  if (!firstLevel || !currentLevel) {
    return null;
  }

  const dayCount = Math.max(
    countDaysBetween(firstLevel.date, depletionDate ?? currentLevel.date),
    1,
  );
  const maxUnits = Math.max(1, ...levels.map(({ units }) => Number(units)));
  const getX = (date: LocalDate): number =>
    DOT_RADIUS +
    ((width - 2 * DOT_RADIUS) * countDaysBetween(firstLevel.date, date)) /
      dayCount;
  const getY = (units: Decimal): number =>
    BASELINE_Y - (PLOT_HEIGHT * Number(units)) / maxUnits;
  const buildPath = (
    points: readonly Pick<StockLevel, 'date' | 'units'>[],
  ): string =>
    `M${points.map(({ date, units }) => `${getX(date)} ${getY(units)}`).join('L')}`;
  const pastPath = buildPath(levels);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path
            d={`${pastPath}V${BASELINE_Y}H${DOT_RADIUS}z`}
            fill={colors.summaryGreen}
            opacity={0.16}
          />
          <Path d={`M0 ${BASELINE_Y}H${width}`} stroke={colors.summaryTrack} />
          <Path {...LINE} d={pastPath} stroke={colors.summaryGreen} />
          {depletionDate && (
            <Path
              {...LINE}
              d={buildPath([currentLevel, { date: depletionDate, units: '0' }])}
              stroke={colors.summaryAmber}
              strokeDasharray="4 5"
            />
          )}
          <Circle
            cx={getX(currentLevel.date)}
            cy={getY(currentLevel.units)}
            r={DOT_RADIUS}
            fill={colors.summaryAmber}
          />
        </Svg>
      )}
    </View>
  );
}
