import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { SerialQueue } from '../helpers/async.helper';
import type { ErrorLog } from '../helpers/errorLog.helper';
import { EMPTY_STATE } from '../storage/emptyState';
import type { Repository } from '../storage/repository';
import type { AdherenceIndex } from '../types/history.type';
import type { PersistedState } from '../types/persistedState.type';
import type { DeviceServices } from '../types/services.type';
import { stateHydrated } from './actions';
import { reduceAdherenceIndex } from './slices/adherenceIndexReducer';
import { clockSlice } from './slices/clockSlice';
import { reduceHistory } from './slices/historyReducer';
import { lastChangeSlice } from './slices/lastChangeSlice';
import { missingRecordsSlice } from './slices/missingRecordsSlice';
import { profileSlice } from './slices/profileSlice';
import { purchaseSlice } from './slices/purchaseSlice';
import { remindersSlice } from './slices/remindersSlice';
import { readFailed, sessionSlice } from './slices/sessionSlice';
import { stocksSlice } from './slices/stocksSlice';
import { supplementsSlice } from './slices/supplementsSlice';

const reduceSlices = combineSlices(
  sessionSlice,
  clockSlice,
  profileSlice,
  supplementsSlice,
  stocksSlice,
  lastChangeSlice,
  missingRecordsSlice,
  remindersSlice,
  purchaseSlice,
  {
    history: reduceHistory,
    // `rootReducer` derives it from the other slices.
    adherenceIndex: (state: AdherenceIndex = EMPTY_STATE.adherenceIndex) =>
      state,
  },
);

/**
 * A failed read drops the user data in memory. After a restore or a deletion,
 * that data is no longer what storage holds.
 */
function findReplacementState(action: UnknownAction): PersistedState | null {
  if (stateHydrated.match(action)) {
    return action.payload;
  }
  return readFailed.match(action) ? EMPTY_STATE : null;
}

/** A read replaces every stored slice but `purchase`, which can be newer than its row. */
export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  const replacementState = findReplacementState(action);
  const nextState = reduceSlices(
    replacementState
      ? { ...state, ...replacementState, purchase: state?.purchase }
      : state,
    action,
  );
  const adherenceIndex = reduceAdherenceIndex(
    nextState,
    state?.history ?? {},
    action,
  );
  return adherenceIndex === nextState.adherenceIndex
    ? nextState
    : { ...nextState, adherenceIndex };
}

export interface ThunkDependencies extends DeviceServices {
  repository: Repository;
  errorLog: ErrorLog;
  /** Serializes loading, restoring and erasing. */
  enqueueDataTask: SerialQueue;
  /** Serializes the calls that change the OS's notifications. */
  enqueueNotificationTask: SerialQueue;
}

export type RootState = ReturnType<typeof reduceSlices>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
