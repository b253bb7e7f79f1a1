import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/appearance/useTheme';
import type { HistoryLoad } from '../../hooks/doses/useHistoryMonths';
import { Banner } from './Banner';

/** What stands in for history that is still loading or failed to load. */
export function HistoryLoadState({
  load,
}: {
  load: HistoryLoad;
}): ReactElement {
  const { colors } = useTheme();
  return load.status === 'failed' ? (
    <Banner
      tone="danger"
      title="Your history couldn’t be read"
      message="Nothing was changed. Tap to try again."
      onPress={load.retryLoad}
    />
  ) : (
    <ActivityIndicator
      aria-label="Loading history"
      color={colors.brand}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { height: 88 },
});
