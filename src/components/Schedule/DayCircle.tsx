import type { ReactElement } from 'react';
import { RADII } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { AppText } from '../Display/AppText';
import { Column } from '../Layout/Flex';

/** Seven of these share one line, which limits how far their text can grow. */
const MAX_FONT_SCALE = 1.3;

export function DayCircle({
  label,
  isOn,
}: {
  label: string;
  isOn: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.circle, isOn && styles.on]}
    >
      <AppText
        variant={isOn ? 'captionStrong' : 'caption'}
        color={isOn ? 'action' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: {
    alignSelf: 'center',
    width: 35,
    height: 35,
    borderRadius: RADII.full,
    backgroundColor: colors.track,
  },
  on: {
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.actionContainer,
  },
}));
