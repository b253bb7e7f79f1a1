import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADII, SPACING } from '../../constants/dimensions';
import { useEasedValue } from '../../hooks/appearance/useEasedValue';
import { createStylesHook } from '../../hooks/appearance/useTheme';

const OPEN_DURATION_MS = 280;
const CLOSE_DURATION_MS = 180;
const DISMISS_DRAG_DISTANCE = 60;

export interface SheetProps extends PropsWithChildren {
  accessibilityLabel: string;
  /** False while an operation runs that the user must wait for. */
  isDismissible?: boolean;
  /** Keeps the full height, so that the sheet does not jump as its content changes. */
  isFullHeight?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactElement;
  onClose: () => void;
}

/**
 * A bottom sheet that is open while mounted. iOS cannot replace one modal with
 * another in the same frame, so a flow of several steps swaps `children`.
 */
export function Sheet({
  accessibilityLabel,
  isDismissible = true,
  isFullHeight = false,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInsetStyle = { paddingBottom: insets.bottom + SPACING.md };
  const windowHeight = useWindowDimensions().height;
  const offset = useEasedValue(0, {
    initialValue: windowHeight,
    durationMs: OPEN_DURATION_MS,
  });
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / windowHeight,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => Keyboard.dismiss(), []);

  const dismissSheet = (): void => {
    if (isDismissible) {
      offset.set(
        withTiming(windowHeight, { duration: CLOSE_DURATION_MS }, () =>
          scheduleOnRN(onClose),
        ),
      );
    }
  };
  const dragGesture = usePanGesture({
    enabled: isDismissible,
    runOnJS: true,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) =>
      translationY > DISMISS_DRAG_DISTANCE
        ? dismissSheet()
        : offset.set(withTiming(0)),
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={dismissSheet}
    >
      <GestureHandlerRootView>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
        >
          <Pressable
            role="button"
            aria-label="Close"
            onPress={dismissSheet}
            onAccessibilityTap={dismissSheet}
            style={styles.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
        >
          <Animated.View
            onAccessibilityEscape={dismissSheet}
            style={[
              styles.panel,
              isFullHeight && styles.fullHeight,
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                !footer && bottomInsetStyle,
              ]}
            >
              {children}
            </ScrollView>
            {footer && (
              <View style={[styles.footer, bottomInsetStyle]}>{footer}</View>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  fullHeight: { flexGrow: 1 },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingVertical: SPACING.card },
  handle: {
    width: 40,
    height: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.outline,
  },
  content: { flexGrow: 1, gap: SPACING.card, paddingHorizontal: SPACING.md },
  footer: { paddingTop: SPACING.card, paddingHorizontal: SPACING.md },
}));
