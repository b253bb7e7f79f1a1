import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import type { Timestamp } from '../../types/primitive.type';
import type { UnlockState } from '../../types/purchase.type';
import { stateHydrated } from '../actions';

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState: EMPTY_STATE.purchase,
  reducers: {
    unlockStateReceived(
      state,
      {
        payload,
      }: PayloadAction<{ unlockState: UnlockState; timestamp: Timestamp }>,
    ) {
      const { unlockState, timestamp } = payload;
      if (unlockState === 'unlocked' && !state.lifetimeUnlocked) {
        return { lifetimeUnlocked: true, verifiedAt: timestamp };
      }
      if (unlockState === 'revoked') {
        return { lifetimeUnlocked: false, verifiedAt: timestamp };
      }
      return state;
    },
  },
  extraReducers: builder =>
    // A state that the app store reported in this process is newer than the stored one.
    builder.addCase(stateHydrated, (state, { payload }) =>
      state.verifiedAt === null ? payload.purchase : state,
    ),
});

export const { unlockStateReceived } = purchaseSlice.actions;
