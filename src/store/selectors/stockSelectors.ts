import { sumDecimals } from '../../domain/common/decimal';
import {
  getStockForecast,
  isStockLow,
  type StockForecastInput,
} from '../../domain/stock/stockForecast';
import { isInStockUnit } from '../../domain/supplements/revisions';
import type { Decimal } from '../../types/primitive.type';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectStock,
  selectSupplement,
  selectToday,
} from './baseSelectors';
import { selectTodayDoses } from './doseSelectors';

/** The units of the supplement's unlogged slots today that draw on its stock. */
function selectPendingUnits(state: RootState, supplementId: string): Decimal {
  return sumDecimals(
    selectTodayDoses(state)
      .filter(
        ({ supplement, revision, status }) =>
          supplement.id === supplementId &&
          status === 'pending' &&
          isInStockUnit(supplement, revision),
      )
      .map(({ units }) => units),
  );
}

/** Null when stock is not counted. */
export const selectStockForecastInput = createAppSelector(
  [selectSupplement, selectStock, selectToday, selectPendingUnits],
  (supplement, stock, today, pendingUnits): StockForecastInput | null =>
    supplement && stock && stock.stockUnits !== null
      ? {
          ...stock,
          stockUnits: stock.stockUnits,
          supplement,
          today,
          pendingUnits,
        }
      : null,
);

/** Null when stock is not counted. It looks a year ahead, so prefer `selectIsStockLow` where that suffices. */
export const selectStockForecast = createAppSelector(
  [selectStockForecastInput],
  input => input && getStockForecast(input),
);

export const selectIsStockLow = createAppSelector(
  [selectStockForecastInput],
  input => input !== null && isStockLow(input),
);
