import { useMemo, type ReactElement } from 'react';
import {
  InvalidBackupError,
  type Backup,
} from '../../export/backup/backupParser';
import { formatDate } from '../../helpers/date.helper';
import { formatNumber } from '../../helpers/number.helper';
import { formatCount } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import type { Restore } from '../../hooks/backup/useRestore';
import { selectIsDataReady } from '../../store/selectors/baseSelectors';
import type { LocaleSettings } from '../../types/services.type';
import { Button } from '../Controls/Button';
import { Banner } from '../Feedback/Banner';
import { TaskProgress } from '../Feedback/TaskProgress';
import { PromptSheet } from '../Sheet/PromptSheet';

function describeBackup(
  { exportedOn, supplements, history }: Backup,
  locale: LocaleSettings,
): string {
  const supplementCount = Object.values(supplements).filter(
    ({ archivedAt }) => archivedAt === null,
  ).length;
  const logCount = Object.values(history)
    .flatMap(historyMonth => Object.values(historyMonth))
    .reduce((count, { doseLogs }) => count + doseLogs.length, 0);
  const logs = `${formatNumber(String(logCount), locale)} logged ${logCount === 1 ? 'dose' : 'doses'}`;
  return `Made on ${formatDate(exportedOn, 'long')}. It holds a profile, ${formatCount(supplementCount, 'supplement')} and ${logs}.`;
}

/** Every step of a restore after a file is picked, in one sheet. */
export function RestoreSheet({
  restore,
}: {
  restore: Restore;
}): ReactElement | null {
  const { isOpen, backup, task, confirmRestore, closeRestore } = restore;
  const locale = useLocale();
  const replacesData = useAppSelector(
    state => state.profile !== null || !selectIsDataReady(state),
  );
  const description = useMemo(
    () => (backup ? describeBackup(backup, locale) : ''),
    [backup, locale],
  );
  const isRunning = task.status === 'running';
  const sheetProps = {
    icon: 'tray-arrow-down',
    isDismissible: !isRunning,
    onClose: closeRestore,
  } as const;

  if (!isOpen) {
    return null;
  }
  if (!backup && task.status === 'failed') {
    const cause =
      task.error instanceof InvalidBackupError
        ? task.error.message
        : 'The file couldn’t be opened.';
    return (
      <PromptSheet
        {...sheetProps}
        icon="file-alert-outline"
        tone="danger"
        title="This can’t be restored"
        message={`${cause} Nothing was changed.`}
        closeLabel="OK"
      />
    );
  }
  if (!backup) {
    return (
      <PromptSheet
        {...sheetProps}
        title="Checking the backup"
        message="Nothing changes until you confirm."
      >
        <TaskProgress label="Reading…" progress={task.progress} />
      </PromptSheet>
    );
  }
  return (
    <PromptSheet
      {...sheetProps}
      title="Restore this backup?"
      message={description}
    >
      {task.status === 'failed' && (
        <Banner
          tone="danger"
          title="It couldn’t be restored"
          message="Nothing was changed. Free up some space, then try again."
        />
      )}
      {task.status === 'idle' && replacesData && (
        <Banner
          tone="warning"
          message="It replaces everything that is in Vitasprig on this phone."
        />
      )}
      {isRunning && (
        <TaskProgress label="Restoring…" progress={task.progress} />
      )}
      <Button
        label={replacesData ? 'Replace my data' : 'Restore'}
        isBusy={isRunning}
        onPress={() => confirmRestore(backup)}
      />
    </PromptSheet>
  );
}
