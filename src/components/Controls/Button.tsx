import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADII, SIZES, SPACING } from '../../constants/dimensions';
import { useTheme } from '../../hooks/appearance/useTheme';
import { AppText } from '../Display/AppText';
import { Icon, type IconName } from '../Display/Icon';
import { PressableArea } from './PressableArea';

const VARIANTS = {
  primary: { foreground: 'onAction', background: 'action' },
  tonal: { foreground: 'action', background: 'actionContainer' },
  danger: { foreground: 'onDanger', background: 'danger' },
  onSummary: { foreground: 'summarySurface', background: 'summaryGreen' },
  text: { foreground: 'action', background: null },
  dangerText: { foreground: 'danger', background: null },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName | null }
>;

interface ButtonProps {
  label: string;
  /** Adds context to `label`, and must start with it. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress: () => unknown;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={20} />}
      <AppText
        variant={size === 'small' ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
      >
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  regular: { minHeight: SIZES.button },
  small: { minHeight: SIZES.touchTarget },
});
