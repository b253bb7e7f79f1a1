import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  timestampSchema,
  type LocalDate,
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

/** What a notification is about. Only `dose` offers Take and Snooze. */
export type NotificationSubject =
  | { kind: 'dose'; plannedDate: LocalDate; doseSlotIds: string[] }
  | { kind: 'lowStock'; supplementId: string }
  | { kind: 'openApp' };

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
