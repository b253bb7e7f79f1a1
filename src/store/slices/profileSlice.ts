import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import type { Profile } from '../../types/profile.type';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: EMPTY_STATE.profile,
  reducers: {
    profileCreated: (_state, { payload }: PayloadAction<Profile>) => payload,
    profileChanged: (state, { payload }: PayloadAction<Partial<Profile>>) =>
      state && { ...state, ...payload },
  },
});

export const { profileCreated, profileChanged } = profileSlice.actions;
