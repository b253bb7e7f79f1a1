import type {
  NotificationPermissions,
  NotificationProblem,
} from '../../types/reminder.type';
import type { AppThunk } from '../rootReducer';
import { notificationPermissionsRead } from '../slices/sessionSlice';
import { syncNotifications } from './notificationSyncThunks';

/** Shows the system prompt where the OS still allows it. */
export const requestNotificationPermission =
  (): AppThunk<Promise<NotificationPermissions>> =>
  async (dispatch, _getState, { notifications }) => {
    const permissions = await notifications.requestPermission();
    dispatch(notificationPermissionsRead(permissions));
    void dispatch(syncNotifications());
    return permissions;
  };

/** Retries the sync, or opens the system prompt or setting that resolves `problem`. */
export const resolveNotificationProblem =
  (problem: NotificationProblem): AppThunk =>
  async (dispatch, _getState, { notifications }) => {
    switch (problem) {
      case 'permissionDenied': {
        // iOS lists the permission in its settings only after the first request.
        const { canNotify } = await dispatch(requestNotificationPermission());
        return canNotify ? undefined : notifications.openNotificationSettings();
      }
      case 'reminderChannelBlocked':
        return notifications.openNotificationSettings('reminders');
      case 'lowStockChannelBlocked':
        return notifications.openNotificationSettings('lowStock');
      case 'inexactAlarms':
        return notifications.openExactAlarmSettings();
      case 'syncFailed':
        return dispatch(syncNotifications());
    }
  };
