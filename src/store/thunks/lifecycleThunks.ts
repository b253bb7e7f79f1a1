import type { AppThunk } from '../rootReducer';
import { refreshClock } from './clockThunks';
import { syncNotifications } from './notificationSyncThunks';
import { saveState } from './persistenceThunks';
import { verifyPurchase } from './purchaseThunks';

/** The start-up work of the user interface, which a headless start skips. */
export const startSession =
  (): AppThunk =>
  async (dispatch, _getState, { fileSystem }) => {
    await Promise.all([
      dispatch(verifyPurchase()),
      // The OS does not say when a share has finished, so exports stay until the
      // next launch. A failed deletion is repeated then.
      fileSystem.deleteTemporaryFiles().catch(() => undefined),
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
    ]);
  };
