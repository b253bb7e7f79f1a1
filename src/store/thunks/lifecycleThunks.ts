import type { AppThunk } from '../rootReducer';
import { refreshClock } from './clockThunks';
import { dismissOpenAppNotifications } from './deliveredNotificationThunks';
import {
  refreshNotificationPermissions,
  syncNotifications,
} from './notificationSyncThunks';
import { saveState } from './persistenceThunks';
import { verifyPurchase } from './purchaseThunks';

/** The start-up work of the user interface, which a headless start skips. */
export const startSession =
  (): AppThunk =>
  async (dispatch, _getState, { errorLog, fileSystem }) => {
    await Promise.all([
      dispatch(verifyPurchase()),
      // Before the first sync, so that Today renders with its notice. The sync reports a failure.
      dispatch(refreshNotificationPermissions()).catch(errorLog.recordError),
      dispatch(dismissOpenAppNotifications()),
      // The OS does not report when a share has finished, so exports remain until the
      // next launch. A failed deletion is retried then.
      fileSystem.deleteTemporaryFiles().catch(errorLog.recordError),
    ]);
  };

/** Retries an unsaved change, and recreates the triggers that the OS may have dropped. */
export const handleForegroundChange =
  (isForeground: boolean): AppThunk =>
  async dispatch => {
    dispatch(refreshClock());
    await Promise.all([
      dispatch(saveState()),
      dispatch(syncNotifications()),
      isForeground && dispatch(verifyPurchase()),
      isForeground && dispatch(dismissOpenAppNotifications()),
    ]);
  };
