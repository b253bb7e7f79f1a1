import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DamagedRow } from '../../types/damage.type';
import type { Timestamp } from '../../types/primitive.type';
import type {
  NotificationPermissions,
  NotificationSubject,
} from '../../types/reminder.type';
import { stateHydrated } from '../actions';
import { unlockStateReceived } from './purchaseSlice';

/** `unwritable` means that a migration or repair could not be stored. */
export type ReadFailure =
  'unreadable' | 'unwritable' | 'newerFormat' | 'damaged';

/** State that lasts for one run of the app. */
interface SessionState {
  dataStatus: 'loading' | 'ready' | ReadFailure;
  /** Non-empty while `dataStatus` is `damaged`. */
  damagedRows: DamagedRow[];
  /** Failed writes since the last successful one. */
  writeFailureCount: number;
  /** When the app store last reported `pending`. Null after any other state. */
  purchasePendingAt: Timestamp | null;
  /** True between a restore on a phone without a profile and the permission step. */
  isPermissionStepPending: boolean;
  /** Null until they are first read. */
  notificationPermissions: NotificationPermissions | null;
  hasNotificationSyncFailed: boolean;
  /** The subject of a tapped notification, until navigation has shown it. */
  openedSubject: NotificationSubject | null;
}

const initialState: SessionState = {
  dataStatus: 'loading',
  damagedRows: [],
  writeFailureCount: 0,
  purchasePendingAt: null,
  isPermissionStepPending: false,
  notificationPermissions: null,
  hasNotificationSyncFailed: false,
  openedSubject: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    readFailed(
      state,
      {
        payload,
      }: PayloadAction<{ failure: ReadFailure; damagedRows: DamagedRow[] }>,
    ) {
      state.dataStatus = payload.failure;
      state.damagedRows = payload.damagedRows;
    },
    writeFailed(state) {
      state.writeFailureCount += 1;
    },
    writeRecovered(state) {
      state.writeFailureCount = 0;
    },
    permissionStepRequired(state) {
      state.isPermissionStepPending = true;
    },
    permissionStepCompleted(state) {
      state.isPermissionStepPending = false;
    },
    notificationPermissionsRead(
      state,
      action: PayloadAction<NotificationPermissions>,
    ) {
      // Assigning field by field keeps the state's identity when nothing changed.
      state.notificationPermissions = Object.assign(
        state.notificationPermissions ?? {},
        action.payload,
      );
    },
    notificationSyncEnded(
      state,
      action: PayloadAction<{ hasFailed: boolean }>,
    ) {
      state.hasNotificationSyncFailed = action.payload.hasFailed;
    },
    notificationOpened(state, action: PayloadAction<NotificationSubject>) {
      state.openedSubject = action.payload;
    },
    openedSubjectShown(state) {
      state.openedSubject = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateHydrated, state => {
        state.dataStatus = 'ready';
      })
      .addCase(unlockStateReceived, (state, { payload }) => {
        state.purchasePendingAt =
          payload.unlockState === 'pending' ? payload.timestamp : null;
      }),
});

export const {
  readFailed,
  writeFailed,
  writeRecovered,
  permissionStepRequired,
  permissionStepCompleted,
  notificationPermissionsRead,
  notificationSyncEnded,
  notificationOpened,
  openedSubjectShown,
} = sessionSlice.actions;
