import type { Middleware } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../storage/emptyState';
import type { PersistedState } from '../types/persistedState.type';
import { stateHydrated } from './actions';
import type { AppDispatch, RootState } from './rootReducer';
import { historyMonthLoaded } from './slices/historyReducers';
import { listCurrentMonths } from './thunks/clockThunks';
import { loadHistoryMonths } from './thunks/historyThunks';
import { syncNotifications } from './thunks/notificationSyncThunks';
import { saveState } from './thunks/persistenceThunks';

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

/** Keeps storage, notifications and the loaded months in step with the state. */
export function createListeners(): Middleware<object, RootState, AppDispatch> {
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  return ({ dispatch, getState }) =>
    next =>
    action => {
      const previousState = getState();
      const result = next(action);
      const state = getState();

      const isSaveNeeded = needsSave(action, state, previousState);
      if (isSaveNeeded) {
        void dispatch(saveState());
      }
      if (state.clock !== previousState.clock) {
        // A failed read is repeated at the next minute.
        dispatch(loadHistoryMonths(listCurrentMonths(state.clock.date))).catch(
          () => undefined,
        );
      }
      if (isSaveNeeded || state.clock.date !== previousState.clock.date) {
        clearTimeout(syncTimer);
        syncTimer = setTimeout(
          () => dispatch(syncNotifications()),
          NOTIFICATION_SYNC_DELAY_MS,
        );
      }
      return result;
    };
}
