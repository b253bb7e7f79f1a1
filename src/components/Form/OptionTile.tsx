import type { ReactElement, ReactNode } from 'react';
import { RADII, SIZES, SPACING } from '../../constants/dimensions';
import { useFontScale } from '../../hooks/appearance/useFontScale';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { PressableArea } from '../Controls/PressableArea';
import { AppText } from '../Display/AppText';

const MIN_TILE_WIDTH = 104;

interface OptionTileProps {
  label: string;
  illustration: ReactNode;
  layout: 'row' | 'column';
  isSelected: boolean;
  onPress: () => void;
}

/** An illustrated radio button, inside a wrapping row. */
export function OptionTile({
  label,
  illustration,
  layout,
  isSelected,
  onPress,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <PressableArea
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        styles[layout],
        isSelected && styles.selected,
        { flexBasis },
      ]}
    >
      {illustration}
      <AppText
        variant={layout === 'row' ? 'captionStrong' : 'bodyStrong'}
        color={isSelected ? 'action' : 'text'}
      >
        {label}
      </AppText>
    </PressableArea>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: SIZES.field,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  column: { padding: 14 },
  selected: {
    borderColor: colors.brand,
    backgroundColor: colors.actionContainer,
  },
}));
