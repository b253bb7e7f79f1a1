import { useEffect, useRef, useState } from 'react';
import { requestUnlock } from '../../store/thunks/purchaseThunks';
import type { UnlockMethod, UnlockResult } from '../../types/purchase.type';
import { useAppDispatch } from '../app/useAppStore';

const TIMEOUT_MS = 30_000;

export interface UnlockRequest {
  method: UnlockMethod;
  status: 'running' | 'timedOut' | 'failed' | UnlockResult;
  /** The app store's error message, when `status` is `failed`. */
  failureMessage?: string;
}

/** The timeout changes only this state: a late success still unlocks through the store. */
export function useUnlockRequest(): {
  request: UnlockRequest | null;
  startRequest: (method: UnlockMethod) => Promise<void>;
} {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState<UnlockRequest | null>(null);
  const requestCount = useRef(0);

  useEffect(() => {
    if (request?.status !== 'running') {
      return undefined;
    }
    const timer = setTimeout(
      () => setRequest({ ...request, status: 'timedOut' }),
      TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [request]);

  const startRequest = async (method: UnlockMethod): Promise<void> => {
    requestCount.current += 1;
    const requestNumber = requestCount.current;
    setRequest({ method, status: 'running' });
    const outcome = await dispatch(requestUnlock(method)).then(
      (status): UnlockRequest => ({ method, status }),
      (error: Error): UnlockRequest => ({
        method,
        status: 'failed',
        failureMessage: error.message,
      }),
    );
    if (requestNumber === requestCount.current) {
      setRequest(outcome);
    }
  };
  return { request, startRequest };
}
