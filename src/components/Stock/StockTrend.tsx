import type { ReactElement } from 'react';
import { getRangeEndingOn } from '../../domain/common/localDate';
import type { StockForecastInput } from '../../domain/stock/stockForecast';
import {
  listStockEvents,
  listStockLevels,
} from '../../domain/stock/stockHistory';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useHistoryMonths } from '../../hooks/doses/useHistoryMonths';
import type { LocalDate } from '../../types/primitive.type';
import { HistoryLoadState } from '../Feedback/HistoryLoadState';
import { StockChart } from './StockChart';

const DAY_COUNT = 60;

interface StockTrendProps {
  input: StockForecastInput;
  depletionDate: LocalDate | null;
}

/** Renders nothing while there is neither a past nor a forecast to draw. */
export function StockTrend({
  input: { supplement, stockUnits, today },
  depletionDate,
}: StockTrendProps): ReactElement | null {
  const range = getRangeEndingOn(today, DAY_COUNT);
  const load = useHistoryMonths(range);
  const history = useAppSelector(state => state.history);
  if (load.status !== 'loaded') {
    return <HistoryLoadState load={load} />;
  }

  const levels = listStockLevels(
    listStockEvents(
      history,
      { supplementId: supplement.id, stockUnits },
      range,
    ),
    { stockUnits, unitLabel: getLatestRevision(supplement).servingUnitLabel },
    range,
  );
  const forecastDate =
    depletionDate !== null && depletionDate > today ? depletionDate : null;
  if (levels.length === 1 && !forecastDate) {
    return null;
  }

  return (
    <StockChart
      levels={levels}
      depletionDate={forecastDate}
      accessibilityLabel="Chart of your stock"
    />
  );
}
