import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { compact } from 'es-toolkit/array';
import { Linking, Platform } from 'react-native';
import type {
  DeliveredNotification,
  LocalNotification,
  NotificationEvent,
  NotificationPermissions,
  NotificationService,
  ScheduledNotification,
} from '../types/reminder.type';
import {
  ANDROID_CHANNELS,
  fromDisplayedNotification,
  IOS_DOSE_CATEGORY,
  isSilentUpdate,
  SUPPORTS_ACTIONS,
  toNotifeeNotification,
  toSilentUpdate,
} from './notificationContent';
import { decodeSubject } from './notificationData';

/** `default` is Notifee's id for a tap on the notification itself. */
const ACTIONS_BY_PRESS_ID: Record<string, NotificationEvent['action']> = {
  default: 'open',
  take: 'take',
  snooze: 'snooze',
};

/** Notifee throws for a trigger that is not in the future. */
const MIN_LEAD_TIME_MS = 1000;

async function readPermissions({
  authorizationStatus,
  android,
}: NotificationSettings): Promise<NotificationPermissions> {
  const { reminders, lowStock } = ANDROID_CHANNELS;
  return {
    canNotify: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
    canUseReminderChannel: !(await notifee.isChannelBlocked(reminders.id)),
    canUseLowStockChannel: !(await notifee.isChannelBlocked(lowStock.id)),
  };
}

async function getPermissions(): Promise<NotificationPermissions> {
  return readPermissions(await notifee.getNotificationSettings());
}

/** Idempotent. Each call is a no-op on the other platform. */
async function registerNotificationTypes(): Promise<void> {
  await notifee.createChannels(Object.values(ANDROID_CHANNELS));
  await notifee.setNotificationCategories([IOS_DOSE_CATEGORY]);
}

async function replaceScheduled(plan: ScheduledNotification[]): Promise<void> {
  await registerNotificationTypes();
  const { canNotify, canScheduleExactly } = await getPermissions();
  // Without the permission, an exact trigger silently schedules nothing.
  const alarmType = canScheduleExactly
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  // Cancel only obsolete ids. On Android, Notifee deletes its rows after the
  // promise resolves, and could delete a trigger that was just created again.
  const plannedIds = new Set(plan.map(notification => notification.id));
  const scheduledIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    scheduledIds.filter(id => !plannedIds.has(id)),
  );

  // Without the permission iOS can reject a request, while Android only hides its delivery.
  if (Platform.OS === 'ios' && !canNotify) {
    return;
  }
  // Recreate scheduled ids: a force-stop cancels their alarms but not their rows.
  for (const notification of plan) {
    if (notification.triggerAt >= Date.now() + MIN_LEAD_TIME_MS) {
      await notifee.createTriggerNotification(
        toNotifeeNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.triggerAt,
          alarmManager: { type: alarmType },
        },
      );
    }
  }
}

async function displayNotification(
  notification: LocalNotification,
): Promise<void> {
  await registerNotificationTypes();
  await notifee.displayNotification(toNotifeeNotification(notification));
}

async function getDelivered(): Promise<DeliveredNotification[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return compact(displayed.map(fromDisplayedNotification));
}

async function updateDelivered(
  notification: DeliveredNotification,
): Promise<void> {
  await notifee.displayNotification(toSilentUpdate(notification));
}

/** Returns null for an event that needs no handling. */
function toNotificationEvent({
  type,
  detail,
}: Event): NotificationEvent | null {
  const { notification, pressAction } = detail;
  const subject = decodeSubject(notification?.data);
  if (!notification || !subject) {
    return null;
  }
  if (type === EventType.DELIVERED) {
    // Notifee reports an update as a delivery, so a sync would trigger another.
    return isSilentUpdate(notification) ? null : { action: 'deliver', subject };
  }
  // The launch intent that Android replays from the recent apps list has no `pressAction`.
  const action = pressAction && ACTIONS_BY_PRESS_ID[pressAction.id];
  return action ? { action, subject } : null;
}

/** The pressed notification needs no dismissal: iOS and Notifee's `autoCancel` remove it. */
function setEventHandler(
  handler: (event: NotificationEvent) => Promise<void>,
): void {
  async function handleEvent(notifeeEvent: Event): Promise<void> {
    const event = toNotificationEvent(notifeeEvent);
    if (event) {
      await handler(event);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event));
  void notifee
    .getInitialNotification()
    .then(detail => detail && handleEvent({ type: EventType.PRESS, detail }));
}

export const notifications: NotificationService = {
  supportsActions: SUPPORTS_ACTIONS,
  getPermissions,
  requestPermission: async () =>
    readPermissions(await notifee.requestPermission()),
  openNotificationSettings: channel =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(
          channel && ANDROID_CHANNELS[channel].id,
        ),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  replaceScheduled,
  displayNotification,
  getDelivered,
  updateDelivered,
  dismissDelivered: id => notifee.cancelDisplayedNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  setEventHandler,
};
