import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ExportStatus } from '../../components/Backup/ExportStatus';
import { Button } from '../../components/Controls/Button';
import { IconTile } from '../../components/Display/IconTile';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { ToastHost } from '../../components/Toast/ToastHost';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useFileExport } from '../../hooks/backup/useFileExport';
import { exportBackup } from '../../store/thunks/exportThunks';

/** The error boundary's screen. It is outside navigation, but the store still works. */
export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const hasData = useAppSelector(state => state.profile !== null);
  const { task, exportFile } = useFileExport();
  return (
    <>
      <ScrollScreen
        footer={
          <>
            <ExportStatus task={task} />
            <Button label="Try again" onPress={resetErrorBoundary} />
            {hasData && (
              <Button
                variant="text"
                label="Back up my data"
                onPress={() => exportFile(exportBackup, 'Backup saved')}
              />
            )}
          </>
        }
      >
        <EmptyState
          illustration={<IconTile icon="leaf-off" tone="warning" size="hero" />}
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you saved is still on this phone."
        />
      </ScrollScreen>
      <ToastHost />
    </>
  );
}
