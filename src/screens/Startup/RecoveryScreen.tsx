import type { ReactElement } from 'react';
import { DeleteAllRow } from '../../components/Backup/DeleteAllRow';
import { ExportStatus } from '../../components/Backup/ExportStatus';
import { RawExportRow } from '../../components/Backup/RawExportRow';
import { RestoreRow } from '../../components/Backup/RestoreRow';
import { Button } from '../../components/Controls/Button';
import { CardList } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useFileExport } from '../../hooks/backup/useFileExport';
import { loadData } from '../../store/thunks/persistenceThunks';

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
