import { groupBy } from 'es-toolkit/array';
import { sumUnits } from '../../domain/schedule/schedule';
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

/** Today's unlogged slots that draw on the stock, by supplement id. */
const selectPendingStockDoses = createAppSelector([selectTodayDoses], doses =>
  groupBy(
    doses.filter(
      ({ supplement, revision, status }) =>
        status === 'pending' && isInStockUnit(supplement, revision),
    ),
    ({ supplement }) => supplement.id,
  ),
);

const selectPendingUnits = (state: RootState, supplementId: string): Decimal =>
  sumUnits(selectPendingStockDoses(state)[supplementId] ?? []);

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

/** True when the current crossing has raised its low-stock alert. */
export const selectIsAlerted = (
  state: RootState,
  supplementId: string,
): boolean => state.reminders.alertedSupplementIds.includes(supplementId);
