import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII } from '../../constants/dimensions';
import { useEasedValue } from '../../hooks/appearance/useEasedValue';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { ListRow, type ListRowProps } from '../Display/ListRow';

const THUMB_OFFSET = 20;

interface ToggleRowProps extends Pick<ListRowProps, 'leading'> {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch: a press anywhere on it toggles. */
export function ToggleRow({
  isOn,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const offset = useEasedValue(isOn ? THUMB_OFFSET : 0, { durationMs: 180 });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADII.full,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.action },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.full,
    backgroundColor: colors.white,
  },
  thumbOn: { backgroundColor: colors.onAction },
}));
