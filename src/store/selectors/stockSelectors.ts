import {
  getStockForecast,
  type StockPosition,
} from '../../domain/stockForecast';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectStock,
  selectSupplement,
  selectToday,
} from './baseSelectors';
import { selectDoseLogs } from './doseSelectors';

/** A string, so that another supplement's log does not invalidate this one's forecast. */
function selectLoggedSlotIdsJson(
  state: RootState,
  supplementId: string,
): string {
  const slotIds = selectDoseLogs(state, selectToday(state))
    .filter(
      doseLog =>
        doseLog.supplementId === supplementId && doseLog.doseSlotId !== null,
    )
    .map(({ doseSlotId }) => doseSlotId);
  return JSON.stringify(slotIds);
}

/** Null when stock is not counted. */
export const selectStockPosition = createAppSelector(
  [selectSupplement, selectStock, selectToday, selectLoggedSlotIdsJson],
  (supplement, stock, today, slotIdsJson): StockPosition | null =>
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
  [selectStockPosition, selectStock],
  (position, stock) =>
    position && stock ? getStockForecast(position, stock.lowStockDays) : null,
);

export const selectIsStockLow = (
  state: RootState,
  supplementId: string,
): boolean => selectStockForecast(state, supplementId)?.isLow ?? false;
