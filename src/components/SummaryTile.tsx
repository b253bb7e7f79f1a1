import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../constants/dimensions';
import { createStylesHook } from '../hooks/useTheme';
import { useFontScale } from '../hooks/useFontScale';
import { PressableArea } from './PressableArea';

interface SummaryTileProps extends PropsWithChildren {
  /** At the default text size. Tiles that do not fit wrap onto another line. */
  minWidth?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** A figure on a `SummaryCard`, inside a wrapping row. */
export function SummaryTile({
  minWidth = 80,
  accessibilityLabel,
  onPress,
  children,
}: SummaryTileProps): ReactElement {
  const style = [useStyles().tile, { flexBasis: minWidth * useFontScale() }];
  return onPress ? (
    <PressableArea
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={style}
    >
      {children}
    </PressableArea>
  ) : (
    <View accessible style={style}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    gap: 3,
    padding: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.summaryTile,
  },
}));
