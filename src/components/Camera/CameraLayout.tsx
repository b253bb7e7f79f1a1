import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { THEME_COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/dimensions';
import { ColorSchemeContext } from '../../hooks/appearance/useTheme';
import { LimitedFontScale } from '../Display/AppText';
import { StackHeader } from '../Layout/StackHeader';

interface CameraLayoutProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  /** Fills the screen, behind everything else. */
  background?: ReactNode;
  footer?: ReactNode;
}

/** The screen of a camera flow, which is dark in both themes. */
export function CameraLayout({
  title,
  headerAction,
  background,
  footer,
  children,
}: CameraLayoutProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ColorSchemeContext value="dark">
      <View style={styles.screen}>
        {background}
        <View style={[styles.header, { paddingTop: top + SPACING.xs }]}>
          <LimitedFontScale>
            <StackHeader title={title} action={headerAction} />
          </LimitedFontScale>
        </View>
        {children}
        {footer !== undefined && (
          <View style={[styles.footer, { paddingBottom: bottom + SPACING.sm }]}>
            <LimitedFontScale>{footer}</LimitedFontScale>
          </View>
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: THEME_COLORS.dark.background,
  },
  header: {
    zIndex: 1,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: THEME_COLORS.dark.surface,
  },
});
