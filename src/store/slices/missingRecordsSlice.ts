import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import { damagedMonthReplaced } from '../actions';

export const missingRecordsSlice = createSlice({
  name: 'missingRecords',
  initialState: EMPTY_STATE.missingRecords,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(damagedMonthReplaced, (state, { payload: month }) => {
      state.push({ kind: 'month', month });
    }),
});
