import type { ReactElement } from 'react';
import { getRangeEndingOn } from '../../domain/common/localDate';
import type { StockForecastInput } from '../../domain/stock/stockForecast';
import {
  listStockEvents,
  listStockLevels,
} from '../../domain/stock/stockHistory';
import { isInStockUnit } from '../../domain/supplements/revisions';
import { formatDateInSentence } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useHistoryMonths } from '../../hooks/doses/useHistoryMonths';
import type { LocalDate } from '../../types/primitive.type';
import { HistoryLoadState } from '../Feedback/HistoryLoadState';
import { StockChart } from './StockChart';

const DAY_COUNT = 60;

interface StockTrendProps {
  position: StockForecastInput;
  depletionDate: LocalDate | null;
}

/** Renders nothing while there is neither a past nor a forecast to draw. */
export function StockTrend({
  position: { supplement, stockUnits, today },
  depletionDate,
}: StockTrendProps): ReactElement | null {
  const range = getRangeEndingOn(today, DAY_COUNT);
  const load = useHistoryMonths(range);
  const history = useAppSelector(state => state.history);
  if (load.status !== 'loaded') {
    return <HistoryLoadState load={load} />;
  }

  const allLevels = listStockLevels(
    stockUnits,
    listStockEvents(history, supplement.id, range.startDate),
    range,
  ).filter(({ date }) => date === today || isInStockUnit(supplement, date));
  // Without any stock in the range the index is -1, which keeps only today.
  const levels = allLevels.slice(
    allLevels.findIndex(({ units }) => units !== '0'),
  );
  const forecastDate =
    depletionDate !== null && depletionDate > today ? depletionDate : null;
  if (levels.length === 1 && !forecastDate) {
    return null;
  }
  const forecastText = forecastDate
    ? `, running out ${formatDateInSentence(forecastDate, today)}`
    : '';
  return (
    <StockChart
      levels={levels}
      depletionDate={forecastDate}
      accessibilityLabel={`Chart of your stock${forecastText}`}
    />
  );
}
