import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { formatMissingRecords } from '../../helpers/damage.helper';
import { capitalizeText } from '../../helpers/text.helper';
import { showChangeFailedToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/app/useAppStore';
import { useTheme } from '../../hooks/appearance/useTheme';
import type { HistoryLoad } from '../../hooks/doses/useHistoryMonths';
import { replaceDamagedMonth } from '../../store/thunks/historyThunks';
import type { LocalMonth } from '../../types/primitive.type';
import { Button } from '../Controls/Button';
import { Column } from '../Layout/Flex';
import { Banner } from './Banner';

function DamagedMonths({
  months,
}: {
  months: readonly LocalMonth[];
}): ReactElement {
  const dispatch = useAppDispatch();
  const replaceMonths = (): unknown =>
    Promise.all(
      months.map(month => dispatch(replaceDamagedMonth(month))),
    ).catch(showChangeFailedToast);
  return (
    <Column gap="xs">
      <Banner
        tone="warning"
        title={`${capitalizeText(formatMissingRecords(months.map(month => ({ kind: 'month', month }))))} are damaged`}
        message="Restore a backup to get them back. If you continue without them, those days count as missed until you fill them in, and the damaged part stays in the raw export."
      />
      <Button
        variant="tonal"
        size="small"
        label="Continue without them"
        onPress={replaceMonths}
      />
    </Column>
  );
}

/** What stands in for history that is still loading or failed to load. */
export function HistoryLoadState({
  load,
}: {
  load: HistoryLoad;
}): ReactElement {
  const { colors } = useTheme();
  if (load.damagedMonths.length > 0) {
    return <DamagedMonths months={load.damagedMonths} />;
  }
  return load.status === 'failed' ? (
    <Banner
      tone="danger"
      title="Your history couldn’t be read"
      message="Tap to try again."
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
