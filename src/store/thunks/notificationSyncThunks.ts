import { getMonth } from '../../domain/common/localDate';
import {
  buildReminderPlan,
  isTriggerExpired,
} from '../../domain/doses/reminderPlan';
import {
  createLowStockNotification,
  createReminderNotifications,
} from '../../helpers/notification.helper';
import type { Supplement } from '../../types/supplement.type';
import type { AppThunk } from '../rootReducer';
import {
  selectActiveSupplements,
  selectIsDataReady,
  selectIsUnlocked,
  selectListedSupplements,
} from '../selectors/baseSelectors';
import { selectDoseLogLookup } from '../selectors/doseSelectors';
import {
  selectCanNotify,
  selectReminderProblem,
} from '../selectors/notificationSelectors';
import {
  selectIsAlerted,
  selectIsStockLow,
  selectStockForecast,
} from '../selectors/stockSelectors';
import {
  lowStockAlerted,
  reminderProblemResolved,
} from '../slices/remindersSlice';
import {
  notificationPermissionsRead,
  notificationSyncEnded,
} from '../slices/sessionSlice';
import { listCurrentMonths, refreshClock } from './clockThunks';
import { syncDeliveredNotifications } from './deliveredNotificationThunks';
import { loadHistoryMonths } from './historyThunks';
import { recordError } from './persistenceThunks';

/** A snoozed reminder can be of any earlier date. */
const loadReminderMonths = (): AppThunk => (dispatch, getState) => {
  const { now, timestamp } = dispatch(refreshClock());
  const snoozedMonths = getState()
    .reminders.snoozes.filter(
      ({ triggerAt }) => !isTriggerExpired(triggerAt, timestamp),
    )
    .map(({ plannedDate }) => getMonth(plannedDate));
  return dispatch(
    loadHistoryMonths([...listCurrentMonths(now.date), ...snoozedMonths]),
  );
};

/** Ignores the permission, which the user can grant without returning to the app. */
const scheduleReminders =
  (): AppThunk =>
  async (_dispatch, getState, { clock, locale, notifications }) => {
    const scheduledIds = await notifications.getScheduledIds();
    const state = getState();
    if (!state.profile?.remindersOn || !selectIsUnlocked(state)) {
      return notifications.replaceScheduled([]);
    }
    const plan = buildReminderPlan({
      // A schedule that ended yesterday can still have a follow-up or a snooze.
      supplements: selectListedSupplements(state).filter(
        ({ remindersOn }) => remindersOn,
      ),
      getDoseLogs: selectDoseLogLookup(state),
      snoozes: state.reminders.snoozes,
      followUpMinutes: state.profile.followUpMinutes,
      scheduledIds,
      timestamp: clock.getTimestamp(),
      timeZone: clock,
    });
    return notifications.replaceScheduled(
      createReminderNotifications(plan, {
        showsNames: state.profile.namesInNotificationsOn,
        locale: locale.getSettings(),
      }),
    );
  };

const sendAlertIfStockLow =
  (supplement: Supplement): AppThunk =>
  async (dispatch, getState, { notifications }) => {
    const state = getState();
    const forecast = selectStockForecast(state, supplement.id);
    if (
      !state.profile?.lowStockAlertsOn ||
      !selectCanNotify(state) ||
      !forecast?.isLow ||
      selectIsAlerted(state, supplement.id)
    ) {
      return;
    }
    await notifications.displayNotification(
      createLowStockNotification(supplement, forecast, {
        showsNames: state.profile.namesInNotificationsOn,
        today: state.clock.date,
      }),
    );
    // A refill during the native call has already ended this crossing.
    if (selectIsStockLow(getState(), supplement.id)) {
      dispatch(lowStockAlerted(supplement.id));
    }
  };

export const refreshNotificationPermissions =
  (): AppThunk =>
  async (dispatch, _getState, { notifications }) => {
    dispatch(notificationPermissionsRead(await notifications.getPermissions()));
  };

/** Makes the OS's notifications match the state. Today and Settings report a failure. */
export const syncNotifications =
  (): AppThunk =>
  (dispatch, getState, { enqueueNotificationTask }) =>
    enqueueNotificationTask(async () => {
      if (!selectIsDataReady(getState())) {
        return;
      }
      try {
        await dispatch(refreshNotificationPermissions());
        await dispatch(loadReminderMonths());
        // On iOS an update cancels a trigger with the same id, so scheduling follows it.
        await dispatch(syncDeliveredNotifications()).finally(() =>
          dispatch(scheduleReminders()),
        );
        for (const supplement of selectActiveSupplements(getState())) {
          await dispatch(sendAlertIfStockLow(supplement));
        }
        dispatch(notificationSyncEnded({ hasFailed: false }));
      } catch (error) {
        dispatch(recordError(error));
        dispatch(notificationSyncEnded({ hasFailed: true }));
      }
      if (selectReminderProblem(getState()) === null) {
        dispatch(reminderProblemResolved());
      }
    });
