import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from './AppText';

/** Names the body or study behind a statement. */
export function SourceNote({ source }: { source: string }): ReactElement {
  return (
    <Caption variant="tab" style={styles.note}>
      Source: {source}
    </Caption>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 2 },
});
