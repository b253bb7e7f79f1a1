import { compact } from 'es-toolkit/array';
import isDeepEqual from 'fast-deep-equal';
import { getMonth } from '../../domain/common/localDate';
import { omitStaleReminders } from '../../domain/doses/deliveredReminders';
import {
  createLowStockNotification,
  createReminderContent,
} from '../../helpers/notification.helper';
import type { DeliveredNotification } from '../../types/reminder.type';
import type { LocaleSettings } from '../../types/services.type';
import type { AppThunk, RootState } from '../rootReducer';
import { selectSupplement, selectToday } from '../selectors/baseSelectors';
import {
  selectCanNotify,
  selectRemindedDoses,
} from '../selectors/notificationSelectors';
import { selectStockForecast } from '../selectors/stockSelectors';
import { loadHistoryMonths } from './historyThunks';
import { recordError } from './persistenceThunks';

/** Returns `notification` with the content that matches `state`, or null when it is obsolete. */
function rebuildNotification(
  state: RootState,
  notification: DeliveredNotification,
  locale: LocaleSettings,
): DeliveredNotification | null {
  const { subject } = notification;
  if (subject.kind === 'openApp') {
    // A sync also runs in the background, before the user has seen the request.
    return notification;
  }
  if (!state.profile || !selectCanNotify(state)) {
    return null;
  }
  const {
    remindersOn,
    lowStockAlertsOn,
    namesInNotificationsOn: showsNames,
  } = state.profile;

  if (subject.kind === 'dose') {
    const doses = selectRemindedDoses(state, subject);
    return remindersOn && doses.length > 0
      ? {
          ...notification,
          ...createReminderContent(
            { ...subject, doses },
            { showsNames, locale },
          ),
        }
      : null;
  }
  const supplement = selectSupplement(state, subject.supplementId);
  const forecast = selectStockForecast(state, subject.supplementId);
  return lowStockAlertsOn && supplement && forecast?.isLow
    ? {
        ...notification,
        ...createLowStockNotification(supplement, forecast, {
          showsNames,
          today: selectToday(state),
        }),
      }
    : null;
}

/** Silently updates the notification center, and removes what is stale or obsolete. */
export const syncDeliveredNotifications =
  (): AppThunk =>
  async (dispatch, getState, { clock, locale, notifications }) => {
    const delivered = await notifications.getDelivered();
    const reminderMonths = delivered.flatMap(({ subject }) =>
      subject.kind === 'dose' ? [getMonth(subject.plannedDate)] : [],
    );
    await dispatch(loadHistoryMonths(reminderMonths));

    const localeSettings = locale.getSettings();
    const expectedNotifications = omitStaleReminders(
      compact(
        delivered.map(notification =>
          rebuildNotification(getState(), notification, localeSettings),
        ),
      ),
      clock.getTimestamp(),
    );
    for (const notification of delivered) {
      const expected = expectedNotifications.find(
        ({ id }) => id === notification.id,
      );
      if (!expected) {
        await notifications.dismissDelivered(notification.id);
      } else if (!isDeepEqual(expected, notification)) {
        await notifications.updateDelivered(expected);
      }
    }
  };

/** Removes the requests to open the app. */
export const dismissOpenAppNotifications =
  (): AppThunk =>
  async (dispatch, _getState, { notifications }) => {
    try {
      for (const { id, subject } of await notifications.getDelivered()) {
        if (subject.kind === 'openApp') {
          await notifications.dismissDelivered(id);
        }
      }
    } catch (error) {
      // The next foreground event retries.
      dispatch(recordError(error));
    }
  };
