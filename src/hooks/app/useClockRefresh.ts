import { useEffect } from 'react';
import { MILLISECONDS_PER_MINUTE } from '../../domain/common/localTime';
import { refreshClock } from '../../store/thunks/clockThunks';
import { useAppDispatch } from './useAppStore';

/** Refreshes the store's date and time at the start of every minute. */
export function useClockRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refreshAndReschedule = (): void => {
      const { timestamp } = dispatch(refreshClock());
      const delayMs =
        MILLISECONDS_PER_MINUTE - (timestamp % MILLISECONDS_PER_MINUTE);
      timer = setTimeout(refreshAndReschedule, delayMs);
    };
    refreshAndReschedule();
    return () => clearTimeout(timer);
  }, [dispatch]);
}
