import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SIZES } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';

interface FieldBoxProps extends PropsWithChildren {
  isFocused?: boolean;
  isInvalid: boolean;
}

/** The outline that every input shares. */
export function FieldBox({
  isFocused = false,
  isInvalid,
  children,
}: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.field,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));
