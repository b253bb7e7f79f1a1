import {
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/dimensions';
import type { SheetTransition } from '../../hooks/appearance/useSheetTransition';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { PressableArea } from '../Controls/PressableArea';

const DISMISS_DRAG_DISTANCE = 60;

interface SheetPanelProps extends PropsWithChildren {
  transition: SheetTransition;
  /** A fixed height, so that the panel does not jump as its content changes. */
  height?: DimensionValue;
  /** Stay in place while `children` scroll. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** The scrim and the draggable panel of a bottom sheet. They fill their parent. */
export function SheetPanel({
  transition: { offset, isDismissible, dismissSheet },
  height,
  header,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / windowHeight,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => Keyboard.dismiss(), []);

  const bottomPadding = { paddingBottom: insets.bottom + SPACING.md };
  const dragGesture = usePanGesture({
    enabled: isDismissible,
    disableReanimated: true,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) =>
      translationY > DISMISS_DRAG_DISTANCE
        ? dismissSheet()
        : offset.set(withTiming(0)),
  });

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      >
        <PressableArea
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
          style={[styles.panel, { height }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          {header && <View style={styles.content}>{header}</View>}
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              styles.grow,
              !footer && bottomPadding,
            ]}
          >
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.content, styles.footer, bottomPadding]}>
              {footer}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  footer: { paddingTop: SPACING.sm },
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
  content: { gap: SPACING.card, paddingHorizontal: SPACING.md },
}));
