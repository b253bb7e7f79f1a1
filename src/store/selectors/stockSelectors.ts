import { groupBy } from 'es-toolkit/array';
import {
  getStockForecast,
  type StockForecastInput,
} from '../../domain/stock/stockForecast';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectStock,
  selectSupplement,
  selectToday,
} from './baseSelectors';
import { selectDoseLogs } from './doseSelectors';

const selectSlotLogsBySupplement = createAppSelector(
  [state => selectDoseLogs(state, selectToday(state))],
  doseLogs =>
    groupBy(
      doseLogs.filter(({ doseSlotId }) => doseSlotId !== null),
      ({ supplementId }) => supplementId,
    ),
);

/** A string, so that another supplement's log does not invalidate this one's forecast. */
function selectLoggedSlotIdsJson(
  state: RootState,
  supplementId: string,
): string {
  const doseLogs = selectSlotLogsBySupplement(state)[supplementId] ?? [];
  return JSON.stringify(doseLogs.map(({ doseSlotId }) => doseSlotId));
}

/** Null when stock is not counted. */
export const selectStockForecastInput = createAppSelector(
  [selectSupplement, selectStock, selectToday, selectLoggedSlotIdsJson],
  (supplement, stock, today, slotIdsJson): StockForecastInput | null =>
    supplement && stock && stock.stockUnits !== null
      ? {
          supplement,
          stockUnits: stock.stockUnits,
          today,
          loggedSlotIds: JSON.parse(slotIdsJson),
        }
      : null,
);

/** Null when stock is not counted. */
export const selectStockForecast = createAppSelector(
  [selectStockForecastInput, selectStock],
  (position, stock) =>
    position && stock ? getStockForecast(position, stock.lowStockDays) : null,
);

export const selectIsStockLow = (
  state: RootState,
  supplementId: string,
): boolean => selectStockForecast(state, supplementId)?.isLow ?? false;
