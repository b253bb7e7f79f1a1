import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDoubleTapGuard } from '../../hooks/common/useDoubleTapGuard';

export interface PressableAreaProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  /** Accepts quick successive taps, as a stepper must. Otherwise a double tap is one press. */
  isRepeatable?: boolean;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function PressableArea({
  style,
  disabled,
  isRepeatable,
  onPress,
  ...pressableProps
}: PressableAreaProps): ReactElement {
  const handlePress = useDoubleTapGuard(onPress, { isRepeatable });
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
