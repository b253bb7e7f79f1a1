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
  isEmphasized = false,
}: {
  label: string;
  isOn: boolean;
  isEmphasized?: boolean;
}): ReactElement {
  const styles = useStyles();
  const onColor = isEmphasized ? 'onAction' : 'action';
  return (
    <Column
      align="center"
      justify="center"
      style={[
        styles.circle,
        isOn && styles.on,
        isEmphasized && styles.emphasized,
      ]}
    >
      <AppText
        variant={isOn ? 'captionStrong' : 'caption'}
        color={isOn ? onColor : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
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
  emphasized: { borderWidth: 0, backgroundColor: colors.action },
}));
