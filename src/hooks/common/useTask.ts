import { useRef, useState } from 'react';
import { recordError } from '../../store/thunks/persistenceThunks';
import type { ProgressListener } from '../../types/userData.type';
import { useAppDispatch } from '../app/useAppStore';

/** Progress moves in steps of 5%, because each step renders the screen. */
const PROGRESS_STEP_COUNT = 20;

export interface Task {
  status: 'idle' | 'running' | 'failed';
  /** From 0 to 1. */
  progress: number;
  /** Why the last run failed. */
  error: unknown;
  /** Resolves to undefined when `operation` fails, or is ignored because a run is in progress. */
  runOperation: <Result>(
    operation: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result | undefined>;
  clearFailure: () => void;
}

/** The state of an asynchronous operation that the user starts and waits for. */
export function useTask(): Task {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<Task['status']>('idle');
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const isRunning = useRef(false);

  const runOperation: Task['runOperation'] = async operation => {
    if (isRunning.current) {
      return undefined;
    }
    isRunning.current = true;
    setStatus('running');
    setProgress(0);
    try {
      const result = await operation(fraction =>
        setProgress(
          Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
        ),
      );
      setStatus('idle');
      return result;
    } catch (cause) {
      setError(cause);
      setStatus('failed');
      dispatch(recordError(cause));
      return undefined;
    } finally {
      isRunning.current = false;
    }
  };
  return {
    status,
    progress,
    error,
    runOperation,
    clearFailure: () => setStatus('idle'),
  };
}
