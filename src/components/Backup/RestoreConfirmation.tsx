import type { ReactElement } from 'react';
import type { Backup } from '../../export/backup/backupParser';
import { formatMissingRecords } from '../../helpers/damage.helper';
import { CapacityError } from '../../helpers/error.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import type { Task } from '../../hooks/common/useTask';
import {
  selectAllSupplements,
  selectIsDataReady,
} from '../../store/selectors/baseSelectors';
import { Button } from '../Controls/Button';
import { Banner } from '../Feedback/Banner';
import { TaskProgress } from '../Feedback/TaskProgress';

interface RestoreConfirmationProps {
  backup: Backup;
  task: Task;
  onConfirm: () => unknown;
}

export function RestoreConfirmation({
  backup: { isAltered, missingRecords },
  task,
  onConfirm,
}: RestoreConfirmationProps): ReactElement {
  const replacesData = useAppSelector(
    state =>
      state.profile !== null ||
      selectAllSupplements(state).length > 0 ||
      !selectIsDataReady(state),
  );
  const isRunning = task.status === 'running';
  const label = replacesData ? 'Replace my data' : 'Restore';
  return (
    <>
      {task.status === 'failed' && (
        <Banner
          tone="danger"
          title="It couldn’t be restored"
          message={`Nothing was changed. ${task.error instanceof CapacityError ? 'One of its records is too large to store.' : 'Free up some space, then try again.'}`}
        />
      )}
      {isAltered && (
        <Banner
          tone="danger"
          title="This file was altered"
          message="It changed after it was saved, so its doses or amounts may be wrong. Use another backup if you have one."
        />
      )}
      {missingRecords.length > 0 && (
        <Banner
          tone="warning"
          message={`It was saved without ${formatMissingRecords(missingRecords)}.`}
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
        variant={isAltered ? 'danger' : 'primary'}
        label={isAltered ? `${label} anyway` : label}
        isBusy={isRunning}
        onPress={onConfirm}
      />
    </>
  );
}
