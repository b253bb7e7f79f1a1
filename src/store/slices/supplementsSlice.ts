import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import type { Supplement } from '../../types/supplement.type';
import { stateHydrated, supplementSaved } from '../actions';

export const supplementsSlice = createSlice({
  name: 'supplements',
  initialState: EMPTY_STATE.supplements,
  reducers: {
    supplementsChanged(state, { payload }: PayloadAction<Supplement[]>) {
      for (const supplement of payload) {
        state[supplement.id] = supplement;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateHydrated, (_state, { payload }) => payload.supplements)
      .addCase(supplementSaved, (state, { payload: { supplement } }) => {
        state[supplement.id] = supplement;
      }),
});

export const { supplementsChanged } = supplementsSlice.actions;
