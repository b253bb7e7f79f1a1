import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { useFontScale } from '../../hooks/appearance/useFontScale';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { PressableArea } from '../Controls/PressableArea';

interface SummaryTileProps extends PropsWithChildren {
  /** At the default text size. Tiles of one line share it equally. */
  minWidth?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** A figure on a `SummaryCard`, inside a wrapping row. */
export function SummaryTile({
  minWidth = 82,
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
    paddingHorizontal: 7,
    paddingVertical: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.summaryTile,
  },
}));
