import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { UNCOUNTED_STOCK } from '../../domain/stock/stockCounts';
import { EMPTY_STATE } from '../../storage/emptyState';
import type { LowStockThresholds, Pack } from '../../types/stock.type';
import { ledgerChanged, supplementsChanged } from '../actions';

export const stocksSlice = createSlice({
  name: 'stocks',
  initialState: EMPTY_STATE.stocks,
  reducers: {
    lowStockThresholdsChanged(
      state,
      { payload }: PayloadAction<LowStockThresholds & { supplementId: string }>,
    ) {
      const { supplementId, ...thresholds } = payload;
      const stock = state[supplementId];
      if (stock) {
        Object.assign(stock, thresholds);
      }
    },
    packChanged(
      state,
      { payload }: PayloadAction<{ supplementId: string; pack: Pack | null }>,
    ) {
      const stock = state[payload.supplementId];
      if (stock) {
        stock.pack = payload.pack;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(ledgerChanged, (_state, { payload }) => payload.stocks)
      .addCase(supplementsChanged, (state, { payload }) => {
        for (const { id } of payload.supplements) {
          state[id] ??= UNCOUNTED_STOCK;
        }
      }),
});

export const { lowStockThresholdsChanged, packChanged } = stocksSlice.actions;
