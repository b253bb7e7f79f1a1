import { addDays } from '../domain/common/localDate';
import { MINUTES_PER_DAY } from '../domain/common/localTime';
import type { Dose } from '../types/history.type';
import type { LocalDate } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import { formatDate, formatDateInSentence, formatTime } from './date.helper';

/** "Taken 8:04 AM" for a taken dose, else its planned time. */
export function formatDoseTime(
  { status, time, minuteOffset, plannedDate }: Dose,
  locale: LocaleSettings,
): string {
  const timeText = formatTime(time, locale);
  if (status !== 'taken') {
    return timeText;
  }
  const dayOffset = Math.floor(minuteOffset / MINUTES_PER_DAY);
  if (dayOffset > 1) {
    return `Taken ${timeText} on ${formatDate(addDays(plannedDate, dayOffset), 'short', plannedDate)}`;
  }
  return dayOffset === 1
    ? `Taken ${timeText} the next day`
    : `Taken ${timeText}`;
}

/** "tomorrow at 8:00 AM". */
export function formatDoseDateTime(
  { plannedDate, time }: Dose,
  today: LocalDate,
  locale: LocaleSettings,
): string {
  return `${formatDateInSentence(plannedDate, today)} at ${formatTime(time, locale)}`;
}
