import { StorageWriteError } from '../../storage/guardedStorage';
import type { ReadOptions } from '../../storage/hydration';
import { DamagedDataError } from '../../storage/repair';
import { NewerFormatError } from '../../storage/rows';
import { serializeUserData } from '../../storage/serialization';
import type { ProgressListener, UserData } from '../../types/userData.type';
import { stateHydrated } from '../actions';
import type { AppThunk } from '../rootReducer';
import { selectIsDataReady } from '../selectors/baseSelectors';
import {
  permissionStepRequired,
  readFailed,
  writeFailed,
  writeRecovered,
  type ReadFailure,
} from '../slices/sessionSlice';
import { listCurrentMonths, refreshClock } from './clockThunks';
import { syncNotifications } from './notificationSyncThunks';

function classifyReadFailure(error: unknown): ReadFailure {
  if (error instanceof DamagedDataError) {
    return 'damaged';
  }
  if (error instanceof StorageWriteError) {
    return 'unwritable';
  }
  return error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
}

const hydrateState =
  ({ acceptsLoss = false } = {}): AppThunk =>
  async (dispatch, _getState, { repository, errorLog }) => {
    const reading = dispatch(refreshClock());
    const options = {
      historyMonths: listCurrentMonths(reading.now.date),
      reading,
      acceptsLoss,
    };
    try {
      await repository.loadState(options, state =>
        dispatch(stateHydrated(state)),
      );
    } catch (error) {
      errorLog.recordError(error);
      dispatch(
        readFailed({
          failure: classifyReadFailure(error),
          damagedRows:
            error instanceof DamagedDataError ? error.damagedRows : [],
        }),
      );
    }
  };

/** Reads storage unless that has already succeeded. Resolves to whether the data is ready. With `acceptsLoss` it continues without damaged records. */
export const loadData =
  (options?: Pick<ReadOptions, 'acceptsLoss'>): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { enqueueDataTask }) =>
    enqueueDataTask(async () => {
      if (!selectIsDataReady(getState())) {
        await dispatch(hydrateState(options));
      }
      return selectIsDataReady(getState());
    });

/** Writes what is unsaved. Resolves to whether storage now holds the state. */
export const saveState =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { repository, errorLog }) => {
    try {
      await repository.saveChanges(getState);
    } catch (error) {
      errorLog.recordError(error);
      dispatch(writeFailed());
      return false;
    }
    if (getState().session.writeFailureCount > 0) {
      dispatch(writeRecovered());
    }
    return true;
  };

/** Rejects, with nothing changed, when the write fails. */
export const restoreUserData =
  (userData: UserData, onProgress?: ProgressListener): AppThunk =>
  (dispatch, getState, { repository, enqueueDataTask }) =>
    enqueueDataTask(async () => {
      await repository.replaceUserData(
        await serializeUserData(userData, onProgress),
      );
      if (getState().profile === null) {
        dispatch(permissionStepRequired());
      }
      await dispatch(hydrateState());
    });

/**
 * Removes everything but the purchase. The rows go last, so that after any
 * failure the user is still offered the deletion.
 */
export const deleteAllData =
  (): AppThunk => async (dispatch, _getState, dependencies) => {
    const { repository, notifications, fileSystem } = dependencies;
    try {
      // Holding the notification queue stops a pending sync from rescheduling the old data.
      await dependencies.enqueueNotificationTask(() =>
        dependencies.enqueueDataTask(async () => {
          await fileSystem.deleteTemporaryFiles();
          await notifications.cancelAll();
          await repository.eraseUserData();
          await dispatch(hydrateState());
        }),
      );
    } catch (error) {
      // The data is still there, so it needs its cancelled reminders back.
      await dispatch(syncNotifications());
      throw error;
    }
  };

/** Keeps an error that did not pass through a thunk for the raw export. */
export const recordError =
  (error: unknown): AppThunk<void> =>
  (_dispatch, _getState, { errorLog }) =>
    errorLog.recordError(error);
