import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDateTime } from '../../types/primitive.type';

/** `createAppStore` preloads the real value. */
const initialState: LocalDateTime = { date: '1970-01-01', time: '00:00' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockRefreshed: (_state, { payload }: PayloadAction<LocalDateTime>) =>
      payload,
  },
});

export const { clockRefreshed } = clockSlice.actions;
