import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { capitalizeText } from '../../helpers/text.helper';
import { useEasedValue } from '../../hooks/appearance/useEasedValue';
import {
  useFontScale,
  useIsCompactLayout,
} from '../../hooks/appearance/useFontScale';
import { useTheme } from '../../hooks/appearance/useTheme';
import { SpacedRow } from '../Layout/Flex';
import { AppText, Caption } from './AppText';

const DIAMETER = 83;
const STROKE_WIDTH = 8;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
/** A longer value, such as "12 of 15", needs the smaller type to fit. */
const MAX_LARGE_VALUE_LENGTH = 6;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  value: string;
  caption: string;
  accessibilityLabel: string;
}

/** It grows with the text inside it. */
function Ring({
  fraction,
  value,
  caption,
  accessibilityLabel,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const size = DIAMETER * useFontScale();
  const progress = useEasedValue(fraction, {
    initialValue: 0,
    durationMs: 600,
  });
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}>
          <Circle {...CIRCLE} stroke={colors.summaryTile} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.summaryGreen}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText
        variant={
          value.length > MAX_LARGE_VALUE_LENGTH ? 'bodyStrong' : 'section'
        }
        color="onSummary"
      >
        {value}
      </AppText>
      <AppText variant="tab" color="onSummarySecondary">
        {caption}
      </AppText>
    </View>
  );
}

/** A ring on a `SummaryCard`, or a line of text where the ring would fill the screen. */
export function ProgressRing(props: ProgressRingProps): ReactElement {
  const { value, caption, accessibilityLabel } = props;
  return useIsCompactLayout() ? (
    <SpacedRow
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.line}
    >
      <Caption color="onSummarySecondary">{capitalizeText(caption)}</Caption>
      <AppText variant="section" color="summaryGreen">
        {value}
      </AppText>
    </SpacedRow>
  ) : (
    <Ring {...props} />
  );
}

const styles = StyleSheet.create({
  line: { width: '100%' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
