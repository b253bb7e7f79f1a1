import { useEffect, useMemo, useState } from 'react';
import { listMonths } from '../../domain/common/localDate';
import { selectIsMonthLoaded } from '../../store/selectors/doseSelectors';
import { loadHistoryMonths } from '../../store/thunks/historyThunks';
import type { DateRange, LocalMonth } from '../../types/primitive.type';
import { useAppDispatch, useAppSelector } from '../app/useAppStore';

export interface HistoryLoad {
  status: 'loading' | 'loaded' | 'failed';
  retryLoad: () => void;
}

/** Loads the history of every month that the range touches into the store. */
export function useHistoryMonths({
  startDate,
  endDate,
}: DateRange): HistoryLoad {
  const dispatch = useAppDispatch();
  const months = useMemo(
    () => listMonths({ startDate, endDate }),
    [startDate, endDate],
  );
  const isLoaded = useAppSelector(state =>
    months.every(month => selectIsMonthLoaded(state, month)),
  );
  const [failedMonths, setFailedMonths] = useState<LocalMonth[] | null>(null);
  const hasFailed = failedMonths === months;

  useEffect(() => {
    if (!isLoaded && !hasFailed) {
      dispatch(loadHistoryMonths(months)).catch(() => setFailedMonths(months));
    }
  }, [dispatch, months, isLoaded, hasFailed]);

  const unloadedStatus = hasFailed ? 'failed' : 'loading';
  return {
    status: isLoaded ? 'loaded' : unloadedStatus,
    retryLoad: () => setFailedMonths(null),
  };
}
