import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { CenteredColumn, Column } from '../Layout/Flex';
import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';

interface EmptyStateProps extends PropsWithChildren<CenteredMessageProps> {
  illustration: ReactNode;
}

/** Centered in the space that the screen leaves. `children` say what to do next. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <CenteredColumn gap="md" align="center" style={styles.container}>
      {!isCompact && illustration}
      <Column style={[styles.text, !isCompact && styles.inset]}>
        <CenteredMessage title={title} message={message} />
      </Column>
      {children}
    </CenteredColumn>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.md },
  text: { alignSelf: 'stretch' },
  inset: { paddingHorizontal: SPACING.md },
});
