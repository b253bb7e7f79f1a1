import { MILLISECONDS_PER_MINUTE } from '../../domain/common/localTime';
import { ACTION_FAILED_NOTIFICATION } from '../../helpers/notification.helper';
import type { NotificationEvent } from '../../types/reminder.type';
import type { AppThunk } from '../rootReducer';
import { reminderSnoozed } from '../slices/remindersSlice';
import { notificationOpened } from '../slices/sessionSlice';
import { readClock } from './clockThunks';
import { logScheduledDoses } from './doseThunks';
import { syncNotifications } from './notificationSyncThunks';
import { loadData, saveState } from './persistenceThunks';

const SNOOZE_DURATION_MS = 15 * MILLISECONDS_PER_MINUTE;

/** Resolves to whether the action reached storage. */
const applyReminderAction =
  ({ action, subject }: NotificationEvent): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { clock }) => {
    if (subject.kind !== 'dose' || !(await dispatch(loadData()))) {
      return false;
    }
    // A reminder that outlived the deletion of all data has nothing to change.
    if (getState().profile === null) {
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
        triggerAt: timestamp + SNOOZE_DURATION_MS,
      };
      dispatch(reminderSnoozed({ snooze, timestamp }));
    }
    return dispatch(saveState());
  };

/**
 * Idempotent, because an event can be delivered twice. It resolves only after the
 * write and the rescheduling, since the OS may then end a headless process.
 */
export const handleNotificationEvent =
  (event: NotificationEvent): AppThunk =>
  async (dispatch, _getState, { notifications }) => {
    if (event.action === 'open') {
      dispatch(notificationOpened(event.subject));
      return;
    }
    const isSaved = await dispatch(applyReminderAction(event)).catch(
      () => false,
    );
    await dispatch(syncNotifications());
    if (isSaved) {
      // The sync may have recorded a low-stock alert.
      await dispatch(saveState());
    } else {
      await notifications.displayNotification(ACTION_FAILED_NOTIFICATION);
    }
  };
