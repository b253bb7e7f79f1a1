import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppDispatch } from '../../hooks/app/useAppStore';
import { useServices } from '../../hooks/app/useServices';
import { useTask } from '../../hooks/common/useTask';
import { generateReport } from '../../store/thunks/reportThunks';
import type { DateRange } from '../../types/primitive.type';
import { describeExportFailure } from '../Backup/ExportStatus';
import { Button } from '../Controls/Button';
import { Banner } from '../Feedback/Banner';
import { TaskProgress } from '../Feedback/TaskProgress';
import { Column, Row } from '../Layout/Flex';
import { ShareFailedBanner } from './ShareFailedBanner';

type ReportAction = 'preview' | 'share';

interface ReportActionsProps {
  range: DateRange;
  isDisabled: boolean;
}

/** Share mounts no PDF viewer, because unmounting one can crash Android. */
export function ReportActions({
  range,
  isDisabled,
}: ReportActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { shareSheet } = useServices();
  const generation = useTask();
  const sharing = useTask();
  const [lastAction, setLastAction] = useState<ReportAction | null>(null);
  const runningAction = generation.status === 'running' ? lastAction : null;

  const runAction = (action: ReportAction): Promise<void> =>
    generation.runOperation(async onProgress => {
      setLastAction(action);
      sharing.clearFailure();
      const file = await dispatch(generateReport(range, onProgress));
      if (!navigation.isFocused()) {
        return;
      }
      if (action === 'preview') {
        navigation.navigate('ReportPreview', { file });
      } else {
        void sharing.runOperation(() => shareSheet.shareFile(file));
      }
    });
  return (
    <>
      {generation.status === 'running' && (
        <TaskProgress
          label="Making your report…"
          progress={generation.progress}
        />
      )}
      {generation.status === 'failed' && (
        <Banner
          tone="danger"
          title="The report couldn’t be made"
          message={describeExportFailure(generation.error)}
        />
      )}
      {sharing.status === 'failed' && <ShareFailedBanner />}
      <Row wraps rowGap="xs">
        <Column style={styles.button}>
          <Button
            variant="tonal"
            icon="eye-outline"
            label="Preview"
            isBusy={runningAction === 'preview'}
            isDisabled={isDisabled || runningAction === 'share'}
            onPress={() => runAction('preview')}
          />
        </Column>
        <Column style={styles.button}>
          <Button
            icon="export-variant"
            label="Share"
            isBusy={runningAction === 'share'}
            isDisabled={isDisabled || runningAction === 'preview'}
            onPress={() => runAction('share')}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Not `minWidth`, which doubles with the text size: a footer's text grows only to 125%.
  button: { flexBasis: 150, flexGrow: 1 },
});
