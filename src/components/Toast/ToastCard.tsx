import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SHADOWS, SIZES, SPACING } from '../../constants/dimensions';
import {
  TOAST_DURATION_MS,
  type ToastContent,
} from '../../helpers/toast.helper';
import { useIsNarrowLayout } from '../../hooks/appearance/useFontScale';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { LinkButton } from '../Controls/LinkButton';
import { AppText } from '../Display/AppText';
import { Icon } from '../Display/Icon';
import { Row } from '../Layout/Flex';

/** The toast stays clear of the check circles, so that a tap on the next dose cannot hit Undo. */
const CHECK_COLUMN_WIDTH = 84;

const ICONS = {
  success: { name: 'check-circle', color: 'summaryGreen' },
  warning: { name: 'alert', color: 'summaryAmber' },
  error: { name: 'alert-octagon', color: 'summaryRed' },
} as const;

export function ToastCard({
  message,
  kind = 'success',
  action,
  onHide,
}: ToastContent & { onHide: () => void }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const remainingFraction = useSharedValue(1);
  const countdownStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));
  useEffect(() => {
    remainingFraction.set(
      withTiming(0, { duration: TOAST_DURATION_MS, easing: Easing.linear }),
    );
  }, [remainingFraction]);

  const runAction = (): void => {
    onHide();
    action?.onPress();
  };
  return (
    <View style={styles.card}>
      <Row style={styles.content}>
        {(kind !== 'success' || !isNarrow) && <Icon {...ICONS[kind]} />}
        <AppText color="onSummary" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <LinkButton
            label={action.label}
            color="summaryGreen"
            // The toast library claims any touch that moves by 2 points.
            isCancelable={false}
            onPress={runAction}
          />
        )}
      </Row>
      {action && <Animated.View style={[styles.countdown, countdownStyle]} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    alignSelf: 'stretch',
    marginLeft: SPACING.md,
    marginRight: CHECK_COLUMN_WIDTH,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.toastSurface,
    boxShadow: SHADOWS.raised,
  },
  content: { minHeight: SIZES.field, paddingHorizontal: 14 },
  message: { flex: 1, paddingVertical: SPACING.sm },
  countdown: {
    height: 3,
    backgroundColor: colors.summaryGreen,
    transformOrigin: 'left',
  },
}));
