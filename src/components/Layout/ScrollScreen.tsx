import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/dimensions';
import { useLayoutSize } from '../../hooks/appearance/useLayoutSize';
import {
  ErrorViewsContext,
  useScrollToFirstError,
} from '../../hooks/common/useScrollToFirstError';
import { useToastClearance } from '../Toast/ToastProvider';
import { Screen, ScreenFooter, useScrollContentStyle } from './Screen';

export interface ScrollScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays visible, also above the keyboard. */
  footer?: ReactNode;
  /** Each increase scrolls to the first field that shows an error. */
  submitCount?: number;
}

/** A screen whose content scrolls, and keeps the focused field above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  submitCount = 0,
  children,
}: ScrollScreenProps): ReactElement {
  const contentStyle = useScrollContentStyle();
  const { bottom } = useSafeAreaInsets();
  const { height: footerHeight, onLayout: onFooterLayout } = useLayoutSize();
  const { scrollViewRef, contentRef, errorViews } =
    useScrollToFirstError(submitCount);
  const hasFooter = Boolean(footer);
  useToastClearance(hasFooter ? footerHeight : 0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SPACING.md}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, hasFooter && styles.aboveFooter]}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <ScreenFooter onLayout={onFooterLayout}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.card },
  aboveFooter: { paddingBottom: SPACING.md },
});
