import { useState, type ReactElement } from 'react';
import { BackupSheet } from '../../components/Backup/BackupSheet';
import { ExportStatus } from '../../components/Backup/ExportStatus';
import { RawExportRow } from '../../components/Backup/RawExportRow';
import { RestoreRow } from '../../components/Backup/RestoreRow';
import { Button } from '../../components/Controls/Button';
import { AppText, Caption } from '../../components/Display/AppText';
import { CardList, SummaryCard } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { ListRow } from '../../components/Display/ListRow';
import { Column } from '../../components/Layout/Flex';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { formatRelativeDate } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useFileExport } from '../../hooks/backup/useFileExport';
import { selectToday } from '../../store/selectors/baseSelectors';
import { exportDoseHistory } from '../../store/thunks/exportThunks';

export function BackupScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const lastBackupDate = useAppSelector(state => state.profile?.lastBackupDate);

  const fileExport = useFileExport();
  const { task, exportFile } = fileExport;
  const [isBackupSheetOpen, setIsBackupSheetOpen] = useState(false);
  return (
    <ScrollScreen
      header={<StackHeader title="Back up and restore" />}
      footer={
        <Button
          icon="tray-arrow-up"
          label="Back up now"
          isBusy={task.status === 'running'}
          onPress={() => {
            task.clearFailure();
            setIsBackupSheetOpen(true);
          }}
        />
      }
    >
      <SummaryCard>
        <Column>
          <Caption color="onSummarySecondary">Last backup</Caption>
          <AppText
            variant="heading"
            color={lastBackupDate ? 'onSummary' : 'summaryAmber'}
          >
            {lastBackupDate
              ? formatRelativeDate(lastBackupDate, today)
              : 'None yet'}
          </AppText>
        </Column>
        <Caption color="onSummarySecondary">
          Your data is only on this phone, and is kept out of its cloud backup.
          A backup file is how you move it to a new phone.
        </Caption>
      </SummaryCard>
      {!isBackupSheetOpen && <ExportStatus {...fileExport} />}
      <CardList>
        <RestoreRow />
        <ListRow
          leading={<IconTile icon="table-arrow-right" />}
          title="Export dose history"
          subtitle="A CSV file for spreadsheets"
          onPress={() => exportFile(exportDoseHistory, 'Dose history saved')}
        />
        <RawExportRow exportFile={exportFile} />
      </CardList>
      <Caption>
        A CSV file, or a backup without a password, can be read by anyone who
        gets it.
      </Caption>
      {isBackupSheetOpen && (
        <BackupSheet
          fileExport={fileExport}
          onClose={() => setIsBackupSheetOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
