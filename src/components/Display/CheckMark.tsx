import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { RADII } from '../../constants/dimensions';
import { useEasedValue } from '../../hooks/appearance/useEasedValue';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { Icon } from './Icon';

const DIAMETER = 32;

/** The circle of a checkbox. The row around it is the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  const progress = useEasedValue(isChecked ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({
    // Opaque within two frames, so that a tap shows at once.
    opacity: interpolate(progress.get(), [0, 0.2, 1], [0, 1, 1]),
    transform: [
      { scale: interpolate(progress.get(), [0, 0.8, 1], [0.4, 1.15, 1]) },
    ],
  }));
  return (
    <View>
      <View style={[styles.circle, styles.outline]} />
      <Animated.View style={[styles.circle, styles.fill, fillStyle]}>
        <Icon name="check-bold" color="onAction" size={19} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: { width: DIAMETER, height: DIAMETER, borderRadius: RADII.full },
  outline: { borderWidth: 2, borderColor: colors.outline },
  fill: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
  },
}));
