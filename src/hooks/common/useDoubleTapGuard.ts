import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
/** Less than the distance between the centers of two adjacent controls. */
const DOUBLE_TAP_DISTANCE = 28;

/** An activation by assistive technology has no event, or one without a position. */
type PressHandler = (event?: GestureResponderEvent) => void;

interface Tap {
  controlId: string;
  timeMs: number;
  x: number;
  y: number;
}

/** Shared by all controls, because the first tap can remove its control and uncover another. */
let previousTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const isAtSamePosition =
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DISTANCE;
  return (
    second.timeMs - first.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    (isAtSamePosition || second.controlId === first.controlId)
  );
}

/** Wraps `onPress` so that it ignores the second tap of a double tap, whichever control received the first. */
export function useDoubleTapGuard(
  onPress: (() => unknown) | undefined,
  { isRepeatable = false } = {},
): PressHandler {
  const controlId = useId();
  return event => {
    const tap = {
      controlId,
      timeMs: performance.now(),
      x: event?.nativeEvent.pageX ?? NaN,
      y: event?.nativeEvent.pageY ?? NaN,
    };
    const isRepetition = isRepeatable && previousTap?.controlId === controlId;
    if (previousTap && !isRepetition && isDoubleTap(previousTap, tap)) {
      return;
    }
    previousTap = tap;
    onPress?.();
  };
}
