import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type DisplayedNotification,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { escape } from 'es-toolkit/string/escape';
import { unescape } from 'es-toolkit/string/unescape';
import { Platform } from 'react-native';
import type {
  DeliveredNotification,
  LocalNotification,
  NotificationChannel,
} from '../types/reminder.type';
import { decodeSubject, encodeSubject } from './notificationData';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_ACCENT_COLOR = '#047857';

/**
 * Below Android 12, Notifee restarts its intent request codes at 0 in each
 * process, so a new reminder overwrites the action data of a displayed one.
 */
export const SUPPORTS_ACTIONS: boolean =
  Platform.OS !== 'android' || Platform.Version >= ANDROID_12_API_LEVEL;

/** The sound and importance of a channel id are immutable after its creation. */
export const ANDROID_CHANNELS: Record<NotificationChannel, AndroidChannel> = {
  reminders: {
    id: 'dose-reminders',
    name: 'Dose reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  lowStock: {
    id: 'low-stock',
    name: 'Low-stock alerts',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};

const DOSE_ACTIONS = [
  { id: 'take', title: 'Take' },
  { id: 'snooze', title: 'Snooze' },
];

export const IOS_DOSE_CATEGORY: IOSNotificationCategory = {
  id: 'dose',
  // iOS starts JavaScript only with a scene, so a background action is lost.
  actions: DOSE_ACTIONS.map(action => ({ ...action, foreground: true })),
};

/** On Android, Notifee parses `title` and `body` as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'ios' ? text : escape(text).replaceAll('\n', '<br>');
}

function decodeText(text = ''): string {
  return Platform.OS === 'ios' ? text : unescape(text.replaceAll('<br>', '\n'));
}

function toAndroidOptions({
  body,
  subject,
}: LocalNotification): Notification['android'] {
  const channel = subject.kind === 'lowStock' ? 'lowStock' : 'reminders';
  const actions =
    subject.kind === 'dose' && SUPPORTS_ACTIONS ? DOSE_ACTIONS : [];
  return {
    channelId: ANDROID_CHANNELS[channel].id,
    category: AndroidCategory.REMINDER,
    smallIcon: 'ic_notification',
    color: ANDROID_ACCENT_COLOR,
    showTimestamp: true,
    // Notifee rejects a style with an empty `text`.
    ...(body && {
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
    }),
    pressAction: { id: 'default' },
    actions: actions.map(({ id, title }) => ({ title, pressAction: { id } })),
  };
}

function toIosOptions({ subject }: LocalNotification): Notification['ios'] {
  return subject.kind === 'dose' ? { categoryId: IOS_DOSE_CATEGORY.id } : {};
}

/** Notifee discards the options of the other platform. */
export function toNotifeeNotification(
  notification: LocalNotification,
): Notification {
  return {
    id: notification.id,
    title: encodeText(notification.title),
    body: encodeText(notification.body),
    data: encodeSubject(notification.subject),
    android: toAndroidOptions(notification),
    ios: { ...toIosOptions(notification), sound: 'default' },
  };
}

export function toSilentUpdate(
  notification: DeliveredNotification,
): Notification {
  return {
    ...toNotifeeNotification(notification),
    android: {
      ...toAndroidOptions(notification),
      onlyAlertOnce: true,
      timestamp: notification.deliveredAt,
    },
    ios: {
      ...toIosOptions(notification),
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        banner: false,
        sound: false,
        list: true,
      },
    },
  };
}

export function isSilentUpdate({ android, ios }: Notification): boolean {
  return (
    android?.onlyAlertOnce === true || ios?.interruptionLevel === 'passive'
  );
}

/** Returns null for a notification without a known subject. */
export function fromDisplayedNotification({
  notification,
  date,
}: DisplayedNotification): DeliveredNotification | null {
  const subject = decodeSubject(notification.data);
  if (!notification.id || !subject) {
    return null;
  }
  return {
    id: notification.id,
    title: decodeText(notification.title),
    body: decodeText(notification.body),
    subject,
    // An update resets `date`, which is a string on Android and fractional on iOS.
    deliveredAt: notification.android?.timestamp ?? Math.round(Number(date)),
  };
}
