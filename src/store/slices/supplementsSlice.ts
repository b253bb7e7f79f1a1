import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import { supplementsChanged } from '../actions';

export const supplementsSlice = createSlice({
  name: 'supplements',
  initialState: EMPTY_STATE.supplements,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(supplementsChanged, (state, { payload }) => {
      for (const supplement of payload.supplements) {
        state[supplement.id] = supplement;
      }
    }),
});
