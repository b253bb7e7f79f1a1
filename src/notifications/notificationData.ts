import {
  notificationSubjectSchema,
  type NotificationSubject,
} from '../types/reminder.type';

/** Returns the `data` of a notification, which the OS stores with it. */
export function encodeSubject(
  subject: NotificationSubject,
): Record<string, string> {
  return { subject: JSON.stringify(subject) };
}

/**
 * Returns null for a notification without a known subject, such as the group
 * summary that Android adds.
 */
export function decodeSubject(
  data: Record<string, unknown> | undefined,
): NotificationSubject | null {
  if (typeof data?.subject !== 'string') {
    return null;
  }
  return (
    notificationSubjectSchema.safeParse(JSON.parse(data.subject)).data ?? null
  );
}
