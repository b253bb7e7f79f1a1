import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../storage/emptyState';
import type { PersistedState } from '../types/persistedState.type';
import type { AppDispatch, RootState } from './rootReducer';
import { syncNotifications } from './thunks/notificationSyncThunks';
import { saveState } from './thunks/persistenceThunks';

/** Keeps rescheduling off the path of a tap, and merges a burst of taps. */
const NOTIFICATION_SYNC_DELAY_MS = 400;
const PERSISTED_KEYS = Object.keys(EMPTY_STATE) as (keyof PersistedState)[];

function hasPersistedChange(
  state: RootState,
  previousState: RootState,
): boolean {
  return PERSISTED_KEYS.some(key => state[key] !== previousState[key]);
}

export function createListeners(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  startListening({
    predicate: (_action, state, previousState) =>
      hasPersistedChange(state, previousState),
    effect: async (_action, { dispatch }) => {
      await dispatch(saveState());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      hasPersistedChange(state, previousState) ||
      state.clock.date !== previousState.clock.date,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(NOTIFICATION_SYNC_DELAY_MS);
      await dispatch(syncNotifications());
    },
  });

  return middleware;
}
