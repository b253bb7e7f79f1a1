import { useEffect, useMemo, useState } from 'react';
import { listMonths } from '../../domain/common/localDate';
import { selectIsMonthLoaded } from '../../store/selectors/doseSelectors';
import { loadIntactMonths } from '../../store/thunks/historyThunks';
import type { DateRange, LocalMonth } from '../../types/primitive.type';
import { useAppDispatch, useAppSelector } from '../app/useAppStore';

export interface HistoryLoad {
  status: 'loading' | 'loaded' | 'failed';
  /** Empty when the read itself failed, which says nothing about the months. */
  damagedMonths: LocalMonth[];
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
  const [failure, setFailure] = useState<{
    months: LocalMonth[];
    damagedMonths: LocalMonth[];
  } | null>(null);
  const hasFailed = failure?.months === months;

  useEffect(() => {
    if (!isLoaded && !hasFailed) {
      dispatch(loadIntactMonths(months)).then(
        damagedMonths =>
          damagedMonths.length > 0 && setFailure({ months, damagedMonths }),
        () => setFailure({ months, damagedMonths: [] }),
      );
    }
  }, [dispatch, months, isLoaded, hasFailed]);

  const unloadedStatus = hasFailed ? 'failed' : 'loading';
  return {
    status: isLoaded ? 'loaded' : unloadedStatus,
    damagedMonths: hasFailed ? failure.damagedMonths : [],
    retryLoad: () => setFailure(null),
  };
}
