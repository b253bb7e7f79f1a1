import { getMonth } from '../../domain/localDate';
import { buildReminderPlan } from '../../domain/reminderPlan';
import {
  createLowStockNotification,
  createReminderNotifications,
} from '../../helpers/notification.helper';
import type { NotificationSubject } from '../../types/reminder.type';
import type { AppThunk, RootState } from '../rootReducer';
import {
  selectActiveSupplements,
  selectIsDataReady,
  selectIsUnlocked,
} from '../selectors/baseSelectors';
import {
  selectDoseLogLookup,
  selectDoses,
  selectIsMonthLoaded,
} from '../selectors/doseSelectors';
import {
  selectIsStockLow,
  selectStockForecast,
} from '../selectors/stockSelectors';
import { lowStockAlerted } from '../slices/remindersSlice';
import {
  notificationPermissionsRead,
  notificationSyncEnded,
} from '../slices/sessionSlice';
import { listCurrentMonths, refreshClock } from './clockThunks';
import { loadHistoryMonths } from './historyThunks';

function canNotify(state: RootState): boolean {
  return (
    selectIsUnlocked(state) &&
    state.session.notificationPermissions?.canNotify === true
  );
}

function isObsolete(state: RootState, subject: NotificationSubject): boolean {
  switch (subject.kind) {
    case 'dose':
      return (
        !selectIsMonthLoaded(state, getMonth(subject.plannedDate)) ||
        !selectDoses(state, subject.plannedDate).some(
          ({ id, status }) =>
            status === 'pending' && subject.doseSlotIds.includes(id),
        )
      );
    case 'lowStock':
      return !selectIsStockLow(state, subject.supplementId);
    case 'openApp':
      return true;
  }
}

const scheduleReminders =
  (): AppThunk =>
  (_dispatch, getState, { clock, locale, notifications }) => {
    const state = getState();
    if (!state.profile?.remindersOn || !canNotify(state)) {
      return notifications.replaceScheduled([]);
    }
    const plan = buildReminderPlan({
      supplements: selectActiveSupplements(state).filter(
        ({ remindersOn }) => remindersOn,
      ),
      getDoseLogs: selectDoseLogLookup(state),
      snoozes: state.reminders.snoozes,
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

const sendLowStockAlerts =
  (): AppThunk =>
  async (dispatch, getState, { notifications }) => {
    const state = getState();
    if (!state.profile?.lowStockAlertsOn || !canNotify(state)) {
      return;
    }
    const options = {
      showsNames: state.profile.namesInNotificationsOn,
      today: state.clock.date,
    };
    for (const supplement of selectActiveSupplements(state)) {
      const forecast = selectStockForecast(state, supplement.id);
      if (
        forecast?.isLow &&
        !state.reminders.alertedSupplementIds.includes(supplement.id)
      ) {
        await notifications.displayNotification(
          createLowStockNotification(supplement, forecast, options),
        );
        dispatch(lowStockAlerted(supplement.id));
      }
    }
  };

/** Makes the OS's notifications match the state. Settings reports a failure. */
export const syncNotifications =
  (): AppThunk =>
  (dispatch, getState, { notifications, enqueueNotificationTask }) =>
    enqueueNotificationTask(async () => {
      if (!selectIsDataReady(getState())) {
        return;
      }
      try {
        dispatch(
          notificationPermissionsRead(await notifications.getPermissions()),
        );
        const { now } = dispatch(refreshClock());
        await dispatch(loadHistoryMonths(listCurrentMonths(now.date)));
        await dispatch(scheduleReminders());
        await notifications.dismissDelivered(subject =>
          isObsolete(getState(), subject),
        );
        await dispatch(sendLowStockAlerts());
        dispatch(notificationSyncEnded({ hasFailed: false }));
      } catch {
        dispatch(notificationSyncEnded({ hasFailed: true }));
      }
    });

/** Shows the system prompt where the OS still allows it. Resolves to the answer. */
export const requestNotificationPermission =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { notifications }) => {
    const permissions = await notifications.requestPermission();
    void dispatch(syncNotifications());
    return permissions.canNotify;
  };
