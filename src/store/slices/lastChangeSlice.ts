import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import type { ClockReading } from '../../types/primitive.type';
import { ledgerChanged, supplementsChanged } from '../actions';

export const lastChangeSlice = createSlice({
  name: 'lastChange',
  initialState: EMPTY_STATE.lastChange,
  reducers: {
    clockConfirmed: (_state, { payload }: PayloadAction<ClockReading>) =>
      payload,
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(ledgerChanged, supplementsChanged),
      (state, { payload: { reading } }) =>
        state && state.timestamp >= reading.timestamp ? state : reading,
    ),
});

export const { clockConfirmed } = lastChangeSlice.actions;
