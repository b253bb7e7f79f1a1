import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { AppText } from '../Display/AppText';
import { CenteredColumn, Column } from '../Layout/Flex';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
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
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </CenteredColumn>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.md },
  text: { alignSelf: 'stretch', paddingHorizontal: SPACING.md },
});
