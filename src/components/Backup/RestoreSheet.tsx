import type { ReactElement } from 'react';
import { countDoseLogs } from '../../domain/common/historyDays';
import { DecryptionError } from '../../export/backup/backupEncryption';
import type { Backup } from '../../export/backup/backupParser';
import { formatDate } from '../../helpers/date.helper';
import { UserFacingError } from '../../helpers/error.helper';
import { formatNumber } from '../../helpers/number.helper';
import { formatCount } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { Restore } from '../../hooks/backup/useRestore';
import type { LocaleSettings } from '../../types/services.type';
import { TaskProgress } from '../Feedback/TaskProgress';
import { PromptSheet } from '../Sheet/PromptSheet';
import { RestoreConfirmation } from './RestoreConfirmation';
import { UnlockForm } from './UnlockForm';

function describeBackup(
  { exportedOn, supplements, history }: Backup,
  locale: LocaleSettings,
): string {
  const supplementCount = Object.values(supplements).filter(
    ({ archivedAt }) => archivedAt === null,
  ).length;
  const logCount = countDoseLogs(history);
  const logs = `${formatNumber(String(logCount), locale)} logged ${logCount === 1 ? 'dose' : 'doses'}`;
  return `Made on ${formatDate(exportedOn, 'long')}. It holds a profile, ${formatCount(supplementCount, 'supplement')} and ${logs}.`;
}

/** Every step of a restore after a file is picked, in one sheet. */
export function RestoreSheet({
  restore,
}: {
  restore: Restore;
}): ReactElement | null {
  const { step, task, submitPassword, confirmRestore, closeRestore } = restore;
  const locale = useLocale();
  const sheetProps = {
    icon: 'tray-arrow-down',
    isDismissible: task.status !== 'running',
    onClose: closeRestore,
  } as const;

  if (step.name === 'confirmation') {
    return (
      <PromptSheet
        {...sheetProps}
        title="Restore this backup?"
        message={describeBackup(step.backup, locale)}
      >
        <RestoreConfirmation
          backup={step.backup}
          task={task}
          onConfirm={() => confirmRestore(step.backup)}
        />
      </PromptSheet>
    );
  }
  if (task.status === 'failed' && !(task.error instanceof DecryptionError)) {
    const cause =
      task.error instanceof UserFacingError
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
  if (step.name === 'password') {
    return (
      <PromptSheet
        {...sheetProps}
        icon="lock-outline"
        title="This backup is protected"
        message="Enter the password that you chose when you saved it."
      >
        <UnlockForm
          task={task}
          onSubmit={password => submitPassword(step.protectedBackup, password)}
        />
      </PromptSheet>
    );
  }
  return step.name === 'reading' ? (
    <PromptSheet
      {...sheetProps}
      title="Checking the backup"
      message="Nothing changes until you confirm."
    >
      <TaskProgress label="Reading…" progress={task.progress} />
    </PromptSheet>
  ) : null;
}
