import type { UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import type { Stock } from '../../types/stock.type';
import { dayChanged, stateHydrated, supplementSaved } from '../actions';

const UNCOUNTED_STOCK = {
  stockUnits: null,
  lastRefill: null,
  lastCountDate: null,
};

/** A plain reducer: Immer would traverse and freeze the stocks on every dose. */
function reduceStocks(
  state = EMPTY_STATE.stocks,
  action: UnknownAction,
): Record<string, Stock> {
  if (stateHydrated.match(action) || dayChanged.match(action)) {
    return action.payload.stocks;
  }
  if (supplementSaved.match(action)) {
    const { supplement, lowStockDays } = action.payload;
    const stock = { ...UNCOUNTED_STOCK, ...state[supplement.id], lowStockDays };
    return { ...state, [supplement.id]: stock };
  }
  return state;
}

export const stocksSlice = {
  reducerPath: 'stocks',
  reducer: reduceStocks,
} as const;
