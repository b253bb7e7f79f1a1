import { isSubset, sortBy } from 'es-toolkit/array';
import type { Timestamp } from '../../types/primitive.type';
import type {
  DeliveredNotification,
  DoseSubject,
  NotificationSubject,
} from '../../types/reminder.type';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '../common/localTime';

/** Android drops new notifications while an app displays 50, or 25 on some versions. */
const RETENTION_MS = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;

function isRepeatedBy(
  subject: DoseSubject,
  laterSubject: NotificationSubject,
): boolean {
  return (
    laterSubject.kind === 'dose' &&
    laterSubject.plannedDate === subject.plannedDate &&
    isSubset(laterSubject.doseSlotIds, subject.doseSlotIds)
  );
}

/** Omits the dose reminders that are over a day old, or that a later one repeats. */
export function omitStaleReminders(
  delivered: readonly DeliveredNotification[],
  timestamp: Timestamp,
): DeliveredNotification[] {
  // The id of a follow-up sorts after that of its reminder.
  const notifications = sortBy(delivered, ['deliveredAt', 'id']);
  return notifications.filter(({ subject, deliveredAt }, index) => {
    if (subject.kind !== 'dose') {
      return true;
    }
    const isRepeated = notifications
      .slice(index + 1)
      .some(later => isRepeatedBy(subject, later.subject));
    return !isRepeated && timestamp - deliveredAt <= RETENTION_MS;
  });
}
