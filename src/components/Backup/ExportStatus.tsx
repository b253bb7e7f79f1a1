import type { ReactElement } from 'react';
import type { Task } from '../../hooks/common/useTask';
import { Banner } from '../Feedback/Banner';
import { TaskProgress } from '../Feedback/TaskProgress';

export function ExportStatus({ task }: { task: Task }): ReactElement | null {
  switch (task.status) {
    case 'idle':
      return null;
    case 'running':
      return (
        <TaskProgress label="Preparing the file…" progress={task.progress} />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title="The file couldn’t be saved"
          message="Check that there is free space, then try again."
        />
      );
  }
}
