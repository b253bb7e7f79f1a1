import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/colors';
import { RADII, SIZES } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { Icon, type IconName } from '../Display/Icon';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  accessibilityLabel,
  color,
  isOutlined = false,
  isDisabled,
  isRepeatable,
  onPress,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon name={icon} color={color} />
    </PressableArea>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
