import { useState, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { BackupSheet } from '../../components/Backup/BackupSheet';
import { DeleteAllRow } from '../../components/Backup/DeleteAllRow';
import { ExportStatus } from '../../components/Backup/ExportStatus';
import { RawExportRow } from '../../components/Backup/RawExportRow';
import { RestoreRow } from '../../components/Backup/RestoreRow';
import { Button } from '../../components/Controls/Button';
import { CardList } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { ListRow } from '../../components/Display/ListRow';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { ToastHost } from '../../components/Toast/ToastHost';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useFileExport } from '../../hooks/backup/useFileExport';

/** The error boundary's screen. It is outside navigation, but the store still works. */
export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const hasData = useAppSelector(state => state.profile !== null);
  const fileExport = useFileExport();
  const [isBackupSheetOpen, setIsBackupSheetOpen] = useState(false);
  return (
    <>
      <ScrollScreen
        footer={<Button label="Try again" onPress={resetErrorBoundary} />}
      >
        <EmptyState
          illustration={<IconTile icon="leaf-off" tone="warning" size="hero" />}
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you saved is still on this phone."
        />
        {!isBackupSheetOpen && <ExportStatus {...fileExport} />}
        <CardList>
          {hasData && (
            <ListRow
              leading={<IconTile icon="tray-arrow-up" />}
              title="Back up my data"
              onPress={() => setIsBackupSheetOpen(true)}
            />
          )}
          <RawExportRow exportFile={fileExport.exportFile} />
          <RestoreRow onRestored={resetErrorBoundary} />
          <DeleteAllRow onDeleted={resetErrorBoundary} />
        </CardList>
      </ScrollScreen>
      {isBackupSheetOpen && (
        <BackupSheet
          fileExport={fileExport}
          onClose={() => setIsBackupSheetOpen(false)}
        />
      )}
      <ToastHost />
    </>
  );
}
