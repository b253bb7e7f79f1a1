import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
} from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../storage/emptyState';
import type { PersistedState } from '../types/persistedState.type';
import { stateHydrated, supplementsChanged } from './actions';
import type { AppDispatch, RootState } from './rootReducer';
import { historyMonthLoaded } from './slices/historyReducer';
import { profileChanged } from './slices/profileSlice';
import { listCurrentMonths } from './thunks/clockThunks';
import { loadHistoryMonths } from './thunks/historyThunks';
import { syncNotifications } from './thunks/notificationSyncThunks';
import { saveState } from './thunks/persistenceThunks';
import { reconcileAcknowledgments } from './thunks/safetyThunks';

/** Keeps rescheduling off the path of a tap, and merges a burst of taps. */
const NOTIFICATION_SYNC_DELAY_MS = 400;
const PERSISTED_KEYS = Object.keys(EMPTY_STATE) as (keyof PersistedState)[];

function needsSave(
  action: unknown,
  state: RootState,
  previousState: RootState,
): boolean {
  if (historyMonthLoaded.match(action)) {
    return false;
  }
  // An unlock that arrived before hydration could not be written until now.
  return (
    stateHydrated.match(action) ||
    PERSISTED_KEYS.some(key => state[key] !== previousState[key])
  );
}

/** Synchronizes acknowledgments, storage, notifications and the loaded months with the state. */
export function createListeners(): Middleware<object, RootState, AppDispatch> {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  startListening({
    matcher: isAnyOf(supplementsChanged, profileChanged),
    effect: (_action, { dispatch }) => dispatch(reconcileAcknowledgments()),
  });
  startListening({
    predicate: needsSave,
    effect: (_action, { dispatch }) => void dispatch(saveState()),
  });
  startListening({
    predicate: (_action, state, previousState) =>
      state.clock !== previousState.clock,
    // A failed read is retried at the next clock change.
    effect: (_action, { dispatch, getState }) =>
      dispatch(
        loadHistoryMonths(listCurrentMonths(getState().clock.date)),
      ).catch(() => undefined),
  });
  startListening({
    predicate: (action, state, previousState) =>
      needsSave(action, state, previousState) ||
      state.clock.date !== previousState.clock.date,
    effect: async (_action, { dispatch, cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      await delay(NOTIFICATION_SYNC_DELAY_MS);
      await dispatch(syncNotifications());
    },
  });
  return middleware;
}
