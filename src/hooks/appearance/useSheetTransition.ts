import { useWindowDimensions } from 'react-native';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useEasedValue } from './useEasedValue';

const OPEN_DURATION_MS = 280;
const CLOSE_DURATION_MS = 180;

export interface SheetTransition {
  /** The panel's distance below its open position. */
  offset: SharedValue<number>;
  isDismissible: boolean;
  /** Slides the panel out, then calls `onClose`. */
  dismissSheet: () => void;
}

/** Slides a sheet in on mount. */
export function useSheetTransition(
  onClose: () => void,
  isDismissible = true,
): SheetTransition {
  const windowHeight = useWindowDimensions().height;
  const offset = useEasedValue(0, {
    initialValue: windowHeight,
    durationMs: OPEN_DURATION_MS,
  });
  const dismissSheet = (): void => {
    if (isDismissible) {
      offset.set(
        withTiming(
          windowHeight,
          { duration: CLOSE_DURATION_MS },
          isFinished => {
            if (isFinished) {
              scheduleOnRN(onClose);
            }
          },
        ),
      );
    }
  };
  return { offset, isDismissible, dismissSheet };
}
