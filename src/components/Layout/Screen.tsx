import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/dimensions';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { LimitedFontScale } from '../Display/AppText';

/** The background and top inset of a screen, with a fixed header above `children`. */
export function Screen({
  header,
  children,
}: PropsWithChildren<{ header?: ReactNode }>): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header !== undefined && (
        <View style={styles.header}>
          <LimitedFontScale>{header}</LimitedFontScale>
        </View>
      )}
      {children}
    </View>
  );
}

/** The main actions of a screen, above the home bar. */
export function ScreenFooter(viewProps: ViewProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <LimitedFontScale>
      <View
        style={[styles.footer, { paddingBottom: bottom + SPACING.xs }]}
        {...viewProps}
      />
    </LimitedFontScale>
  );
}

/** Pads scrolling content so that its end clears the home bar and the raised Add button. */
export function useScrollContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: 2,
    paddingBottom: bottom + SPACING.xl,
  };
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
  header: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
}));
