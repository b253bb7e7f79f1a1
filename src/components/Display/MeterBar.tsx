import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { useEasedValue } from '../../hooks/appearance/useEasedValue';
import { useLayoutSize } from '../../hooks/appearance/useLayoutSize';
import { useTheme } from '../../hooks/appearance/useTheme';

const MARK_WIDTH = 2;
/** How far a mark extends above and below the bar. */
const MARK_OVERHANG = 3;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface MeterBarProps {
  /** From 0 to 1, as are `marks`. */
  fraction: number;
  marks?: readonly number[];
  color?: ColorName;
  thickness?: number;
  isOnSummary?: boolean;
  accessibilityLabel: string;
}

export function MeterBar({
  fraction,
  marks = [],
  color = 'brand',
  thickness = 8,
  isOnSummary = false,
  accessibilityLabel,
}: MeterBarProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const progress = useEasedValue(fraction, { initialValue: 0 });
  const fillProps = useAnimatedProps(() => ({
    width: progress.get() > 0 ? Math.max(progress.get() * width, thickness) : 0,
  }));
  const height = thickness + 2 * MARK_OVERHANG;
  const bar = { y: MARK_OVERHANG, height: thickness, rx: thickness / 2 };
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={{ height }}
    >
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        <Rect
          {...bar}
          width="100%"
          fill={isOnSummary ? colors.summaryTrack : colors.track}
        />
        <AnimatedRect {...bar} fill={colors[color]} animatedProps={fillProps} />
        {marks.map(mark => (
          <Rect
            key={mark}
            x={`${mark * 100}%`}
            width={MARK_WIDTH}
            height={height}
            rx={MARK_WIDTH / 2}
            fill={isOnSummary ? colors.onSummary : colors.text}
            opacity={0.6}
          />
        ))}
      </Svg>
    </View>
  );
}
