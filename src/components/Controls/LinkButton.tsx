import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SIZES, SPACING } from '../../constants/dimensions';
import { AppText } from '../Display/AppText';
import { PressableArea } from './PressableArea';

export interface LinkAction {
  label: string;
  /** Adds context to `label`, and must start with it. */
  accessibilityLabel?: string;
  onPress: () => unknown;
}

interface LinkButtonProps extends LinkAction {
  color?: ColorName;
  /** False rejects responder termination requests. */
  isCancelable?: boolean;
}

/** An inline text button with a full-size touch target. */
export function LinkButton({
  label,
  accessibilityLabel,
  color = 'action',
  isCancelable,
  onPress,
}: LinkButtonProps): ReactElement {
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      cancelable={isCancelable}
      onPress={onPress}
      style={styles.link}
    >
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
});
