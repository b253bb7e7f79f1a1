import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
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
  return (
    <CenteredColumn gap="md" align="center" style={styles.container}>
      {illustration}
      <Column style={styles.text}>
        <CenteredMessage title={title} message={message} />
      </Column>
      {children}
    </CenteredColumn>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.md },
  text: { alignSelf: 'stretch', paddingHorizontal: SPACING.md },
});
