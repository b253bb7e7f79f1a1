import type { LocalDate } from '../../types/primitive.type';
import type { Profile } from '../../types/profile.type';
import { countDaysBetween } from '../common/localDate';

const FIRST_NOTICE_DAY_COUNT = 30;
const REPEAT_DAY_COUNT = 90;

/** Due 30 days after `firstUseDate`, and then 90 days after each backup or dismissal. */
export function isBackupNoticeDue(
  {
    lastBackupDate,
    backupNoticeDismissedOn,
  }: Pick<Profile, 'lastBackupDate' | 'backupNoticeDismissedOn'>,
  firstUseDate: LocalDate,
  today: LocalDate,
): boolean {
  const hasElapsed = (date: LocalDate | null, dayCount: number): boolean =>
    date === null || countDaysBetween(date, today) >= dayCount;
  return (
    hasElapsed(firstUseDate, FIRST_NOTICE_DAY_COUNT) &&
    hasElapsed(lastBackupDate, REPEAT_DAY_COUNT) &&
    hasElapsed(backupNoticeDismissedOn, REPEAT_DAY_COUNT)
  );
}
