import { getMonth } from '../../domain/common/localDate';
import { buildReminderPlan } from '../../domain/doses/reminderPlan';
import {
  createLowStockNotification,
  createReminderNotifications,
} from '../../helpers/notification.helper';
import type { NotificationSubject } from '../../types/reminder.type';
import type { Supplement } from '../../types/supplement.type';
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
      // A sync also runs in the background, before the user has seen the request.
      return false;
  }
}

/** A snoozed reminder can be of any earlier date. */
const loadReminderMonths = (): AppThunk => (dispatch, getState) => {
  const { now, timestamp } = dispatch(refreshClock());
  const snoozedMonths = getState()
    .reminders.snoozes.filter(({ triggerAt }) => triggerAt > timestamp)
    .map(({ plannedDate }) => getMonth(plannedDate));
  return dispatch(
    loadHistoryMonths([...listCurrentMonths(now.date), ...snoozedMonths]),
  );
};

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

const sendAlertIfStockLow =
  (supplement: Supplement): AppThunk =>
  async (dispatch, getState, { notifications }) => {
    const state = getState();
    const forecast = selectStockForecast(state, supplement.id);
    if (
      !state.profile?.lowStockAlertsOn ||
      !canNotify(state) ||
      !forecast?.isLow ||
      state.reminders.alertedSupplementIds.includes(supplement.id)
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
        await dispatch(loadReminderMonths());
        await dispatch(scheduleReminders());
        await notifications.dismissDelivered(subject =>
          isObsolete(getState(), subject),
        );
        for (const supplement of selectActiveSupplements(getState())) {
          await dispatch(sendAlertIfStockLow(supplement));
        }
        dispatch(notificationSyncEnded({ hasFailed: false }));
      } catch {
        dispatch(notificationSyncEnded({ hasFailed: true }));
      }
    });

/** Removes the requests to open the app. A failure is repeated on the next foreground. */
export const dismissOpenAppNotifications =
  (): AppThunk =>
  (_dispatch, _getState, { notifications }) =>
    notifications
      .dismissDelivered(({ kind }) => kind === 'openApp')
      .catch(() => undefined);

/** Shows the system prompt where the OS still allows it. Resolves to the answer. */
export const requestNotificationPermission =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { notifications }) => {
    const permissions = await notifications.requestPermission();
    void dispatch(syncNotifications());
    return permissions.canNotify;
  };
