import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { debounce } from 'es-toolkit/function';
import { SLICE_NAMES } from '../storage/rowDescriptors';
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

const affectsFindings = isAnyOf(supplementsChanged, profileChanged);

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
    SLICE_NAMES.some(name => state[name] !== previousState[name])
  );
}

/** Synchronizes storage, notifications, the loaded months and acknowledgments with the state. */
export const syncMiddleware: Middleware<object, RootState, AppDispatch> = ({
  dispatch,
  getState,
}) => {
  const scheduleNotificationSync = debounce(
    () => void dispatch(syncNotifications()),
    NOTIFICATION_SYNC_DELAY_MS,
  );
  return next => action => {
    const previousState = getState();
    const result = next(action);
    const state = getState();
    const hasUnsavedChange = needsSave(action, state, previousState);
    if (hasUnsavedChange) {
      void dispatch(saveState());
    }
    if (hasUnsavedChange || state.clock.date !== previousState.clock.date) {
      scheduleNotificationSync();
    }
    if (state.clock !== previousState.clock) {
      // A failed read is retried at the next clock change.
      dispatch(loadHistoryMonths(listCurrentMonths(state.clock.date))).catch(
        () => undefined,
      );
    }
    if (affectsFindings(action)) {
      dispatch(reconcileAcknowledgments());
    }
    return result;
  };
};
