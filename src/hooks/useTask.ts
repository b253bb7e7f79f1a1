import { useRef, useState } from 'react';
import type { ProgressListener } from '../types/userData.type';

export interface Task {
  status: 'idle' | 'running' | 'failed';
  /** From 0 to 1. */
  progress: number;
  error: unknown;
  /** Ignored while a run is in progress. Never rejects. */
  run: (
    operation: (onProgress: ProgressListener) => Promise<unknown>,
  ) => Promise<void>;
  reset: () => void;
}

const IDLE_STATE: Pick<Task, 'status' | 'progress' | 'error'> = {
  status: 'idle',
  progress: 0,
  error: null,
};

/** The state of an asynchronous operation that the user starts and waits for. */
export function useTask(): Task {
  const [state, setState] = useState(IDLE_STATE);
  const isRunning = useRef(false);

  const run: Task['run'] = async operation => {
    if (isRunning.current) {
      return;
    }
    const setProgress: ProgressListener = progress =>
      setState({ status: 'running', progress, error: null });
    isRunning.current = true;
    setProgress(0);
    try {
      await operation(setProgress);
      setState(IDLE_STATE);
    } catch (error) {
      setState({ status: 'failed', progress: 0, error });
    }
    isRunning.current = false;
  };
  return { ...state, run, reset: () => setState(IDLE_STATE) };
}
