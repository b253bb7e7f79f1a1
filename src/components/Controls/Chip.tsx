import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { AppText } from '../Display/AppText';
import { PressableArea } from './PressableArea';

interface ChipLabelProps {
  label: string;
  leading?: ReactNode;
  isSelected?: boolean;
  isRemoved?: boolean;
}

interface ChipProps extends ChipLabelProps {
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  onPress: () => void;
}

/** The look of a chip, without being a control. */
export function ChipLabel({
  label,
  leading,
  isSelected,
  isRemoved,
}: ChipLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.chip,
        isSelected && styles.selected,
        isRemoved && styles.removed,
      ]}
    >
      {leading}
      <AppText
        variant="captionStrong"
        color={isSelected ? 'action' : 'text'}
        style={isRemoved && styles.removedText}
      >
        {label}
      </AppText>
    </View>
  );
}

export function Chip({
  role = 'button',
  accessibilityLabel,
  onPress,
  ...labelProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableArea
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={labelProps.isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <ChipLabel {...labelProps} />
    </PressableArea>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: 13,
    paddingVertical: 3,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.brand,
    backgroundColor: colors.actionContainer,
  },
  removed: { borderStyle: 'dashed', borderColor: colors.outline },
  removedText: {
    color: colors.textSecondary,
    textDecorationLine: 'line-through',
  },
}));
