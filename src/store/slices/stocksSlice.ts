import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import { dayChanged, stateHydrated, supplementSaved } from '../actions';

const UNCOUNTED_STOCK = {
  stockUnits: null,
  lastRefill: null,
  lastCountDate: null,
};

export const stocksSlice = createSlice({
  name: 'stocks',
  initialState: EMPTY_STATE.stocks,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(stateHydrated, (_state, { payload }) => payload.stocks)
      .addCase(dayChanged, (_state, { payload }) => payload.stocks)
      .addCase(supplementSaved, (state, { payload }) => {
        const { id } = payload.supplement;
        state[id] = {
          ...UNCOUNTED_STOCK,
          ...state[id],
          lowStockDays: payload.lowStockDays,
        };
      }),
});
