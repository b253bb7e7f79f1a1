import type { ReactElement } from 'react';
import { DeleteAllRow } from '../../components/Backup/DeleteAllRow';
import { ExportStatus } from '../../components/Backup/ExportStatus';
import { RawExportRow } from '../../components/Backup/RawExportRow';
import { RestoreRow } from '../../components/Backup/RestoreRow';
import { Button } from '../../components/Controls/Button';
import { CardList } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { Banner } from '../../components/Feedback/Banner';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { describeDamagedRow } from '../../helpers/damage.helper';
import { capitalizeText, formatList } from '../../helpers/text.helper';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useFileExport } from '../../hooks/backup/useFileExport';
import { useTask } from '../../hooks/common/useTask';
import type { ReadFailure } from '../../store/slices/sessionSlice';
import { loadData } from '../../store/thunks/persistenceThunks';

const UNOPENED_TITLE = 'Your data couldn’t be opened';

const FAILURE_TEXTS: Record<ReadFailure, { title: string; message: string }> = {
  unreadable: {
    title: UNOPENED_TITLE,
    message:
      'This phone’s storage isn’t answering. Restarting your phone often helps.',
  },
  unwritable: {
    title: UNOPENED_TITLE,
    message:
      'It needs an update that couldn’t be saved. Free up some space, then try again.',
  },
  newerFormat: {
    title: UNOPENED_TITLE,
    message: 'It was saved by a newer version of Vitasprig, so update the app.',
  },
  damaged: {
    title: 'Some of your data is damaged',
    message:
      'You can continue with everything else. The damaged part stays in the raw export.',
  },
};

export function RecoveryScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const dataStatus = useAppSelector(state => state.session.dataStatus);
  const damagedRows = useAppSelector(state => state.session.damagedRows);
  const { task, exportFile } = useFileExport();
  const loading = useTask();
  const isDamaged = dataStatus === 'damaged';
  const retryLoading = (): Promise<void> =>
    loading.runOperation(async () => {
      if (!(await dispatch(loadData({ acceptsLoss: isDamaged })))) {
        showToast({
          kind: 'error',
          message: 'Your data still can’t be opened',
        });
      }
    });
  // The screen stays mounted during its closing transition.
  const failure =
    dataStatus === 'ready' || dataStatus === 'loading'
      ? 'unreadable'
      : dataStatus;
  return (
    <ScrollScreen
      footer={
        <>
          <ExportStatus task={task} />
          <Button
            label={isDamaged ? 'Continue with the rest' : 'Try again'}
            isBusy={loading.status === 'running'}
            onPress={retryLoading}
          />
        </>
      }
    >
      <EmptyState
        illustration={
          <IconTile icon="database-alert-outline" tone="warning" size="hero" />
        }
        {...FAILURE_TEXTS[failure]}
      />
      {isDamaged && (
        <Banner
          tone="warning"
          title="What can’t be read"
          message={`${capitalizeText(formatList(damagedRows.map(describeDamagedRow)))}.`}
        />
      )}
      <CardList>
        <RawExportRow exportFile={exportFile} />
        <RestoreRow />
        <DeleteAllRow />
      </CardList>
    </ScrollScreen>
  );
}
