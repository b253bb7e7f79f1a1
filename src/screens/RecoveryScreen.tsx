import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { CardList } from '../components/Card';
import { DeleteAllRow } from '../components/Data/DeleteAllRow';
import { ExportStatus } from '../components/Data/ExportStatus';
import { RawExportRow } from '../components/Data/RawExportRow';
import { RestoreRow } from '../components/Data/RestoreRow';
import { EmptyState } from '../components/EmptyState';
import { IconTile } from '../components/IconTile';
import { ScrollScreen } from '../components/Layout/ScrollScreen';
import { showToast } from '../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useFileExport } from '../hooks/useFileExport';
import { loadData } from '../store/thunks/persistenceThunks';

export function RecoveryScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isNewerFormat = useAppSelector(
    state => state.session.dataStatus === 'newerFormat',
  );
  const { task, exportFile } = useFileExport();
  const retryLoading = async (): Promise<void> => {
    if (!(await dispatch(loadData()))) {
      showToast({ kind: 'error', message: 'Your data still can’t be opened' });
    }
  };
  const advice = isNewerFormat
    ? 'It was saved by a newer version of Vitasprig, so update the app.'
    : 'Restarting your phone often helps.';
  return (
    <ScrollScreen
      footer={
        <>
          <ExportStatus task={task} />
          <Button label="Try again" onPress={retryLoading} />
        </>
      }
    >
      <EmptyState
        illustration={
          <IconTile icon="database-alert-outline" tone="warning" size="hero" />
        }
        title="Your data couldn’t be opened"
        message={`Nothing has been changed or deleted. ${advice}`}
      />
      <CardList>
        <RawExportRow exportFile={exportFile} />
        <RestoreRow />
        <DeleteAllRow />
      </CardList>
    </ScrollScreen>
  );
}
