import { useState, type ReactElement } from 'react';
import type { Task } from '../../hooks/common/useTask';
import { Button } from '../Controls/Button';
import { TaskProgress } from '../Feedback/TaskProgress';
import { PasswordField } from './PasswordField';

export function UnlockForm({
  task,
  onSubmit,
}: {
  task: Task;
  onSubmit: (password: string) => unknown;
}): ReactElement {
  const [password, setPassword] = useState('');
  const isRunning = task.status === 'running';
  const submitPassword = (): unknown => password !== '' && onSubmit(password);
  return (
    <>
      <PasswordField
        label="Password"
        autoComplete="current-password"
        value={password}
        error={
          task.status === 'failed'
            ? 'That password is wrong, or the file is damaged. Nothing was changed.'
            : undefined
        }
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      {isRunning && <TaskProgress label="Opening…" progress={task.progress} />}
      <Button
        label="Open backup"
        isDisabled={password === ''}
        isBusy={isRunning}
        onPress={submitPassword}
      />
    </>
  );
}
