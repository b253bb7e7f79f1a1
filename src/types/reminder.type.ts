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

export const reminderStateSchema = z.object({
  snoozes: z.array(snoozeSchema),
  /** Supplements whose current low-stock crossing has had its alert. */
  alertedSupplementIds: z.array(idSchema),
});

export type Snooze = z.infer<typeof snoozeSchema>;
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

export interface NotificationEvent {
  /** `open` is a tap on the notification itself. */
  action: 'open' | 'take' | 'snooze';
  subject: NotificationSubject;
}

export interface NotificationPermissions {
  canNotify: boolean;
  /** False only on Android, when the exact-alarm permission is missing. */
  canScheduleExactly: boolean;
}

export interface NotificationService {
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<NotificationPermissions>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Makes the pending notifications of the OS equal to `notifications`. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Removes the delivered notifications for which `isObsolete` returns true. */
  dismissDelivered(
    isObsolete: (subject: NotificationSubject) => boolean,
  ): Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAll(): Promise<void>;
  /**
   * Sets the one handler of foreground, background and launch events. An event
   * may be delivered more than once. A headless task lasts until `handler` resolves.
   */
  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void;
}
