import type { ReactElement } from 'react';
import { formatMissingRecords } from '../../helpers/damage.helper';
import { UserFacingError } from '../../helpers/error.helper';
import type { Task } from '../../hooks/common/useTask';
import { StorageReadError } from '../../storage/guardedStorage';
import type { MissingRecord } from '../../types/damage.type';
import { Banner } from '../Feedback/Banner';
import { TaskProgress } from '../Feedback/TaskProgress';

/** The cause of a failed export, in the user's words. */
export function describeExportFailure(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  return error instanceof StorageReadError
    ? 'Your data couldn’t be read just now. Restarting your phone often helps.'
    : 'Something unexpected went wrong. Please try again.';
}

export function ExportStatus({
  task,
  missingRecords = [],
}: {
  task: Task;
  missingRecords?: readonly MissingRecord[];
}): ReactElement | null {
  switch (task.status) {
    case 'idle':
      return missingRecords.length > 0 ? (
        <Banner
          tone="warning"
          title="Saved without what is damaged"
          message={`The file lacks ${formatMissingRecords(missingRecords)}.`}
        />
      ) : null;
    case 'running':
      return (
        <TaskProgress label="Preparing the file…" progress={task.progress} />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title="The file couldn’t be saved"
          message={describeExportFailure(task.error)}
        />
      );
  }
}
