import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  timestampSchema,
  type Timestamp,
} from './primitive.type';

const snoozeSchema = z.object({
  plannedDate: localDateSchema,
  doseSlotIds: z.array(idSchema),
  triggerAt: timestampSchema,
});

/** Why notifications that are turned on would not arrive on time. */
const notificationProblemSchema = z.enum([
  'permissionDenied',
  'reminderChannelBlocked',
  'syncFailed',
  'inexactAlarms',
  'lowStockChannelBlocked',
]);

export const reminderStateSchema = z.object({
  snoozes: z.array(snoozeSchema),
  /** Supplements whose current low-stock crossing has had its alert. */
  alertedSupplementIds: z.array(idSchema),
  /** The problem that the user dismissed on Today. Reset once reminders work. */
  dismissedProblem: notificationProblemSchema.nullable(),
});

export type Snooze = z.infer<typeof snoozeSchema>;
export type NotificationProblem = z.infer<typeof notificationProblemSchema>;
export type ReminderState = z.infer<typeof reminderStateSchema>;

export const notificationSubjectSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('dose'),
    plannedDate: localDateSchema,
    doseSlotIds: z.array(idSchema),
  }),
  z.object({ kind: z.literal('lowStock'), supplementId: idSchema }),
  z.object({ kind: z.literal('openApp') }),
]);

/** What a notification is about. Only `dose` offers Take and Snooze. */
export type NotificationSubject = z.infer<typeof notificationSubjectSchema>;

export type DoseSubject = Extract<NotificationSubject, { kind: 'dose' }>;

export type NotificationChannel = 'reminders' | 'lowStock';

export interface LocalNotification {
  /** Deterministic, so that scheduling it again replaces it. */
  id: string;
  /** `title` and `body` are plain text, and may hold a user's text. */
  title: string;
  body: string;
  subject: NotificationSubject;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: Timestamp;
}

export interface DeliveredNotification extends LocalNotification {
  deliveredAt: Timestamp;
}

export interface NotificationEvent {
  /**
   * `open` is a tap on the notification itself. iOS reports `deliver` only while
   * the app is in the foreground.
   */
  action: 'deliver' | 'open' | 'take' | 'snooze';
  subject: NotificationSubject;
}

/** Only Android has an exact-alarm permission and channels. */
export interface NotificationPermissions {
  canNotify: boolean;
  canScheduleExactly: boolean;
  canUseReminderChannel: boolean;
  canUseLowStockChannel: boolean;
}

export interface NotificationService {
  /** Whether a reminder has the Take and Snooze buttons. */
  readonly supportsActions: boolean;
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<NotificationPermissions>;
  /** Opens the system settings of `channel`, or those of the app. */
  openNotificationSettings(channel?: NotificationChannel): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** The ids that await delivery, including overdue ones. */
  getScheduledIds(): Promise<string[]>;
  /**
   * Makes the scheduled notifications of the OS equal to `notifications`. One
   * with a past `triggerAt` is preserved if it is scheduled, and never created.
   */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** The contents of the notification center, in no defined order. */
  getDelivered(): Promise<DeliveredNotification[]>;
  /** Replaces the content without a sound or a banner. */
  updateDelivered(notification: DeliveredNotification): Promise<void>;
  dismissDelivered(id: string): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  cancelAll(): Promise<void>;
  /**
   * Sets the one handler of foreground, background and launch events. An event
   * may be reported more than once. A headless task lasts until `handler` resolves.
   */
  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void;
}
