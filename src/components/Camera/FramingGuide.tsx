import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { AppText, LimitedFontScale } from '../Display/AppText';
import { Column } from '../Layout/Flex';

export interface FramingGuideProps {
  hint: string;
  /** Width over height. Without it, the frame takes the available height. */
  aspectRatio?: number;
}

/** A frame over the camera's preview, which dims what is outside it. `children` overlay its lower edge. */
export function FramingGuide({
  hint,
  aspectRatio,
  children,
}: PropsWithChildren<FramingGuideProps>): ReactElement {
  const styles = useStyles();
  return (
    <LimitedFontScale>
      <Column fills gap="card" style={styles.container}>
        <View
          style={[
            styles.frame,
            aspectRatio ? [styles.anchored, { aspectRatio }] : styles.fill,
          ]}
        >
          {children}
        </View>
        <AppText align="center">{hint}</AppText>
      </Column>
    </LimitedFontScale>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.card,
    // Taps and pinches reach the camera, for focus and zoom.
    pointerEvents: 'none',
  },
  fill: { flex: 1 },
  // A centered frame would move when the footer's height changes.
  anchored: { marginTop: '18%' },
  frame: {
    justifyContent: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADII.sheet,
    borderWidth: 3,
    borderColor: colors.action,
    boxShadow: `0 0 0 1000px ${applyOpacity(colors.background, 0.72)}`,
  },
}));
