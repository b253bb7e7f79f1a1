import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type EventDetail,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { escapeHtml } from '../helpers/text.helper';
import type {
  LocalNotification,
  NotificationEvent,
  NotificationPermissions,
  NotificationService,
  NotificationSubject,
  ScheduledNotification,
} from '../types/reminder.type';
import { decodeSubject, encodeSubject } from './notificationData';

// Android fixes the sound and importance of a channel id when it is created.
const DOSE_CHANNEL: AndroidChannel = {
  id: 'dose-reminders',
  name: 'Dose reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const LOW_STOCK_CHANNEL: AndroidChannel = {
  id: 'low-stock',
  name: 'Low-stock alerts',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
const ANDROID_ACCENT_COLOR = '#047857';
const IOS_DOSE_CATEGORY_ID = 'dose';

const DOSE_BUTTONS = [
  { id: 'take', title: 'Take' },
  { id: 'snooze', title: 'Snooze' },
];
/** `default` is Notifee's id for a tap on the notification itself. */
const ACTIONS_BY_PRESS_ID: Record<string, NotificationEvent['action']> = {
  default: 'open',
  take: 'take',
  snooze: 'snooze',
};

/** Notifee throws for a trigger that is not in the future. */
const MINIMUM_LEAD_MILLISECONDS = 1000;

function toHtml(text: string): string {
  return escapeHtml(text).replaceAll('\n', '<br>');
}

/** On Android, Notifee parses `title` and `body` as HTML. */
function toAndroidContent({
  title,
  body,
  subject,
}: LocalNotification): Notification {
  const channel =
    subject.kind === 'lowStock' ? LOW_STOCK_CHANNEL : DOSE_CHANNEL;
  const buttons = subject.kind === 'dose' ? DOSE_BUTTONS : [];
  return {
    title: toHtml(title),
    body: toHtml(body),
    android: {
      channelId: channel.id,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: ANDROID_ACCENT_COLOR,
      showTimestamp: true,
      // Notifee rejects a style with an empty `text`.
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: toHtml(body) },
      }),
      pressAction: { id: 'default' },
      actions: buttons.map(button => ({
        title: button.title,
        pressAction: { id: button.id },
      })),
    },
  };
}

function toIosContent({
  title,
  body,
  subject,
}: LocalNotification): Notification {
  return {
    title,
    body,
    ios: {
      sound: 'default',
      ...(subject.kind === 'dose' && { categoryId: IOS_DOSE_CATEGORY_ID }),
    },
  };
}

function toNotifeeNotification(notification: LocalNotification): Notification {
  const toContent = Platform.OS === 'ios' ? toIosContent : toAndroidContent;
  return {
    ...toContent(notification),
    id: notification.id,
    data: encodeSubject(notification.subject),
  };
}

function toPermissions({
  authorizationStatus,
  android,
}: NotificationSettings): NotificationPermissions {
  return {
    canNotify: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Idempotent. Each call does nothing on the other platform. */
async function registerNotificationTypes(): Promise<void> {
  await notifee.createChannels([DOSE_CHANNEL, LOW_STOCK_CHANNEL]);
  await notifee.setNotificationCategories([
    {
      id: IOS_DOSE_CATEGORY_ID,
      // iOS starts JavaScript only with a scene, so a background action is lost.
      actions: DOSE_BUTTONS.map(button => ({ ...button, foreground: true })),
    },
  ]);
}

async function replaceScheduled(plan: ScheduledNotification[]): Promise<void> {
  await registerNotificationTypes();
  const { canScheduleExactly } = toPermissions(
    await notifee.getNotificationSettings(),
  );
  // Without the permission, an exact trigger silently schedules nothing.
  const alarmType = canScheduleExactly
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  // Cancel only obsolete ids. On Android, Notifee deletes its rows after the
  // promise resolves, and could delete a trigger that was just created again.
  const plannedIds = new Set(plan.map(notification => notification.id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    pendingIds.filter(id => !plannedIds.has(id)),
  );

  // Create pending ids again: a force-stop cancels alarms that stay listed.
  for (const notification of plan) {
    if (notification.triggerAt >= Date.now() + MINIMUM_LEAD_MILLISECONDS) {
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

async function dismissDelivered(
  isObsolete: (subject: NotificationSubject) => boolean,
): Promise<void> {
  for (const { notification } of await notifee.getDisplayedNotifications()) {
    const subject = decodeSubject(notification.data);
    if (notification.id && subject && isObsolete(subject)) {
      await notifee.cancelDisplayedNotification(notification.id);
    }
  }
}

function setEventHandler(
  handler: (event: NotificationEvent) => Promise<void>,
): void {
  /**
   * Ignores a detail without `pressAction`: a delivery, a dismissal, or the old
   * launch intent that Android replays on each start from the recent apps list.
   */
  async function handlePress({
    notification,
    pressAction,
  }: EventDetail): Promise<void> {
    const action = pressAction && ACTIONS_BY_PRESS_ID[pressAction.id];
    const subject = decodeSubject(notification?.data);
    if (notification?.id && action && subject) {
      await handler({ action, subject });
      await notifee.cancelDisplayedNotification(notification.id);
    }
  }

  notifee.onBackgroundEvent(({ detail }) => handlePress(detail));
  notifee.onForegroundEvent(({ detail }) => void handlePress(detail));
  void notifee
    .getInitialNotification()
    .then(detail => detail && handlePress(detail));
}

export const notifications: NotificationService = {
  getPermissions: async () =>
    toPermissions(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    toPermissions(await notifee.requestPermission()),
  openNotificationSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  replaceScheduled,
  displayNotification,
  dismissDelivered,
  cancelAll: () => notifee.cancelAllNotifications(),
  setEventHandler,
};
