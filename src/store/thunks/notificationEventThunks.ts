import { MILLISECONDS_PER_MINUTE } from '../../domain/common/localTime';
import { getSnoozeMinutes } from '../../domain/doses/reminderPlan';
import { ACTION_FAILED_NOTIFICATION } from '../../helpers/notification.helper';
import type { NotificationEvent } from '../../types/reminder.type';
import type { AppThunk } from '../rootReducer';
import { reminderSnoozed } from '../slices/remindersSlice';
import { notificationOpened } from '../slices/sessionSlice';
import { readClock } from './clockThunks';
import { logScheduledDoses } from './doseThunks';
import { syncNotifications } from './notificationSyncThunks';
import { loadData, saveState } from './persistenceThunks';

/** Resolves to whether the action was persisted. */
const applyReminderAction =
  ({ action, subject }: NotificationEvent): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { clock }) => {
    if (subject.kind !== 'dose' || !(await dispatch(loadData()))) {
      return false;
    }
    const { profile } = getState();
    // An action can arrive after all data was deleted.
    if (profile === null) {
      return true;
    }
    const { plannedDate, doseSlotIds } = subject;
    if (action === 'take') {
      await dispatch(
        logScheduledDoses(plannedDate, doseSlotIds, {
          takenAt: readClock(clock).now,
        }),
      );
    } else {
      const timestamp = clock.getTimestamp();
      const snooze = {
        plannedDate,
        doseSlotIds,
        triggerAt:
          timestamp +
          getSnoozeMinutes(profile.followUpMinutes) * MILLISECONDS_PER_MINUTE,
      };
      dispatch(reminderSnoozed({ snooze, timestamp }));
    }
    return dispatch(saveState());
  };

/** The sync can record a low-stock alert, which must be persisted too. */
const syncNotificationsAndSaveState = (): AppThunk => async dispatch => {
  await dispatch(syncNotifications());
  await dispatch(saveState());
};

const handleReminderAction =
  (event: NotificationEvent): AppThunk =>
  async (dispatch, _getState, { errorLog, notifications }) => {
    const isSaved = await dispatch(applyReminderAction(event)).catch(
      errorLog.recordError,
    );
    await dispatch(syncNotificationsAndSaveState());
    if (!isSaved) {
      await notifications.displayNotification(ACTION_FAILED_NOTIFICATION);
    }
  };

/**
 * Idempotent, because an event can be reported twice. It resolves only after the
 * write and the sync: timers, such as the sync's debounce, stop with a headless task.
 */
export const handleNotificationEvent =
  (event: NotificationEvent): AppThunk =>
  async dispatch => {
    switch (event.action) {
      case 'open':
        dispatch(notificationOpened(event.subject));
        break;
      case 'deliver':
        await dispatch(loadData());
        await dispatch(syncNotificationsAndSaveState());
        break;
      case 'take':
      case 'snooze':
        await dispatch(handleReminderAction(event));
    }
  };
