import { useRef, useState } from 'react';
import type { ProgressListener } from '../../types/userData.type';

/** Progress moves in steps of 5%, because each step renders the screen. */
const PROGRESS_STEP_COUNT = 20;

export interface Task {
  status: 'idle' | 'running' | 'failed';
  /** From 0 to 1. */
  progress: number;
  /** Why the last run failed. */
  error: unknown;
  /** Ignored while a run is in progress. Never rejects. */
  runOperation: (
    operation: (onProgress: ProgressListener) => Promise<unknown>,
  ) => Promise<void>;
  clearFailure: () => void;
}

/** The state of an asynchronous operation that the user starts and waits for. */
export function useTask(): Task {
  const [status, setStatus] = useState<Task['status']>('idle');
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const isRunning = useRef(false);

  const runOperation: Task['runOperation'] = async operation => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setStatus('running');
    setProgress(0);
    try {
      await operation(fraction =>
        setProgress(
          Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
        ),
      );
      setStatus('idle');
    } catch (cause) {
      setError(cause);
      setStatus('failed');
    }
    isRunning.current = false;
  };
  return {
    status,
    progress,
    error,
    runOperation,
    clearFailure: () => setStatus('idle'),
  };
}
