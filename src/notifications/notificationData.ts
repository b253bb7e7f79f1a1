import { z } from 'zod';
import { idSchema, localDateSchema } from '../types/primitive.type';
import type { NotificationSubject } from '../types/reminder.type';

const subjectSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('dose'),
    plannedDate: localDateSchema,
    doseSlotIds: z.array(idSchema),
  }),
  z.object({ kind: z.literal('lowStock'), supplementId: idSchema }),
  z.object({ kind: z.literal('openApp') }),
]);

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
  return subjectSchema.safeParse(JSON.parse(data.subject)).data ?? null;
}
