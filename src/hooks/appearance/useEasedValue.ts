import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Follows `targetValue` with an ease-out, or at once under Reduce Motion. */
export function useEasedValue(
  targetValue: number,
  { initialValue = targetValue, durationMs = 400 } = {},
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(
      withTiming(targetValue, {
        duration: durationMs,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [value, targetValue, durationMs]);
  return value;
}
