import type {
  Event,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import { minBy } from 'es-toolkit/array';
import type { FakeClock } from '../../dev/fakes/FakeClock';
import {
  MILLISECONDS_PER_MINUTE,
  toLocalDateTime,
  toTimestamp,
} from '../../src/domain/common/localTime';

// Native values of Notifee's enums. Importing them requires the native module.
const EVENT_TYPES = { actionPress: 2, delivered: 3, triggerCreated: 7 };
const EXACT_ALARM_TYPES = [2, 3, 4];
const DISPLAYED_NOTIFICATION_TYPE = 1;
/** `MAX_PACKAGE_NOTIFICATIONS` in Android's NotificationManagerService. */
const MAX_ANDROID_DISPLAYED_COUNT = 50;
const INEXACT_ALARM_DELAY_MS = 40 * MILLISECONDS_PER_MINUTE;

interface StoredTrigger {
  notification: Notification;
  trigger: TimestampTrigger;
}

/**
 * The state of Notifee's native side and of the OS, which outlives a process.
 * It follows NotificationManager.java, NotifeeAlarmManager.java and NotifeeCore.m
 * of invertase/notifee. An inexact alarm fires 40 minutes late.
 */
export class NotifeeModel {
  isAuthorized = true;
  allowsExactAlarms = true;
  isAppInForeground = false;
  readonly blockedChannelIds = new Set<string>();
  /** The notifications that made a sound or a banner, with the local date and time. */
  readonly alerts: { dateTime: string; title?: string; body?: string }[] = [];
  /** Events that JavaScript has not received yet. */
  readonly eventQueue: Event[] = [];
  private readonly triggers = new Map<string, StoredTrigger>();
  /** By notification id, a getter of the alarm's timestamp. */
  private readonly alarms = new Map<string, () => number>();
  private readonly displayed = new Map<
    string,
    { notification: Notification; date: string | number }
  >();

  constructor(
    private readonly platform: 'android' | 'ios',
    private readonly clock: FakeClock,
  ) {}

  readonly nativeModule = {
    addListener: () => undefined,
    removeListeners: () => undefined,
    createChannels: async () => undefined,
    setNotificationCategories: async () => undefined,
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({
      authorizationStatus: Number(this.isAuthorized),
      android: { alarm: Number(this.allowsExactAlarms) },
    }),
    isChannelBlocked: async (id: string) => this.blockedChannelIds.has(id),
    getTriggerNotificationIds: async () => [...this.triggers.keys()],
    getDisplayedNotifications: async () => [...this.displayed.values()],
    createTriggerNotification: async (
      notification: Notification,
      trigger: TimestampTrigger,
    ) => {
      this.triggers.set(notification.id!, { notification, trigger });
      this.setAlarm({ notification, trigger });
      this.enqueueEvent(EVENT_TYPES.triggerCreated, { notification });
    },
    displayNotification: async (notification: Notification) => {
      // An iOS request replaces the pending request with the same identifier.
      if (this.platform === 'ios') {
        this.deleteTrigger(notification.id!);
      }
      this.postNotification(notification);
      this.enqueueEvent(EVENT_TYPES.delivered, { notification });
    },
    // Android only.
    cancelAllNotificationsWithIds: async (ids: string[], type: number) =>
      ids.forEach(id =>
        type === DISPLAYED_NOTIFICATION_TYPE
          ? this.displayed.delete(id)
          : this.deleteTrigger(id),
      ),
    // iOS only.
    cancelDisplayedNotification: async (id: string) =>
      this.displayed.delete(id),
    cancelTriggerNotificationsWithIds: async (ids: string[]) =>
      ids.forEach(id => this.deleteTrigger(id)),
  };

  listDisplayed() {
    return [...this.displayed.values()].map(({ notification }) => notification);
  }

  findNextAlarm() {
    const alarms = [...this.alarms].map(([id, getTimestamp]) => ({
      id,
      timestamp: getTimestamp(),
    }));
    return minBy(alarms, ({ timestamp }) => timestamp);
  }

  fireAlarm(id: string) {
    const { notification } = this.triggers.get(id)!;
    this.postNotification(notification);
    // iOS calls willPresentNotification only for an app in the foreground.
    if (this.platform === 'android' || this.isAppInForeground) {
      this.enqueueEvent(EVENT_TYPES.delivered, { notification });
    }
    this.deleteTrigger(id);
  }

  /** Presses a button of the newest notification. */
  pressAction(actionId: 'take' | 'snooze') {
    const notification = this.listDisplayed().at(-1)!;
    if (this.platform === 'ios' || notification.android!.autoCancel) {
      this.displayed.delete(notification.id!);
    }
    this.enqueueEvent(EVENT_TYPES.actionPress, {
      notification,
      pressAction: { id: actionId },
    });
  }

  /** An Android force-stop or shutdown. The stored triggers remain. */
  clearSystemState() {
    this.alarms.clear();
    this.displayed.clear();
  }

  /** What RebootBroadcastReceiver does. */
  restoreAlarms() {
    this.triggers.forEach(storedTrigger => this.setAlarm(storedTrigger));
  }

  private setAlarm({ notification, trigger }: StoredTrigger) {
    const id = notification.id!;
    if (this.platform === 'ios') {
      // A calendar trigger holds date components without a time zone.
      const dateTime = this.getLocalDateTime(trigger.timestamp);
      this.alarms.set(id, () => toTimestamp(dateTime, this.clock));
    } else if (!EXACT_ALARM_TYPES.includes(trigger.alarmManager.type)) {
      this.alarms.set(id, () => trigger.timestamp + INEXACT_ALARM_DELAY_MS);
    } else if (this.allowsExactAlarms) {
      this.alarms.set(id, () => trigger.timestamp);
    }
  }

  private deleteTrigger(id: string) {
    this.triggers.delete(id);
    this.alarms.delete(id);
  }

  private canPost({ id, android }: Notification) {
    if (this.platform === 'ios') {
      return this.isAuthorized;
    }
    return (
      this.isAuthorized &&
      !this.blockedChannelIds.has(android!.channelId!) &&
      (this.displayed.has(id!) ||
        this.displayed.size < MAX_ANDROID_DISPLAYED_COUNT)
    );
  }

  private isSilent({ id, android, ios }: Notification) {
    if (this.platform === 'android') {
      return android!.onlyAlertOnce && this.displayed.has(id!);
    }
    const hasBanner = this.isAppInForeground
      ? ios!.foregroundPresentationOptions!.banner
      : ios!.interruptionLevel !== 'passive';
    return !hasBanner && !ios!.sound;
  }

  private postNotification(notification: Notification) {
    if (!this.canPost(notification)) {
      return;
    }
    const timestamp = this.clock.getTimestamp();
    if (!this.isSilent(notification)) {
      const { date, time } = this.getLocalDateTime(timestamp);
      const { title, body } = notification;
      this.alerts.push({ dateTime: `${date} ${time}`, title, body });
    }
    this.displayed.set(notification.id!, {
      notification,
      date: this.platform === 'android' ? String(timestamp) : timestamp,
    });
  }

  private enqueueEvent(type: number, detail: Event['detail']) {
    this.eventQueue.push({ type, detail });
  }

  private getLocalDateTime(timestamp: number) {
    return toLocalDateTime(
      timestamp,
      this.clock.getUtcOffsetMinutes(timestamp),
    );
  }
}
