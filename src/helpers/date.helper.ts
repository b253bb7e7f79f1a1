import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { uniq } from 'es-toolkit/array';
import {
  countDaysBetween,
  getWeekday,
  toDayNumber,
} from '../domain/common/localDate';
import type {
  DateRange,
  LocalDate,
  LocalTime,
  OpenDateRange,
} from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';

const DATE_PATTERNS = {
  short: 'MMM d',
  long: 'MMMM d',
  weekday: 'EEEE, MMMM d',
  shortWeekday: 'EEE, MMM d',
};

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

type DateStyle = keyof typeof DATE_PATTERNS;

/** Index 0 is Sunday. */
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** "Jan 8, 2027". Omits the year when `today` is given and has the same year. */
export function formatDate(
  date: LocalDate,
  style: DateStyle,
  today?: LocalDate,
): string {
  const isCurrentYear = date.slice(0, 4) === today?.slice(0, 4);
  const yearPattern = isCurrentYear ? '' : ', yyyy';
  return format(parseISO(date), DATE_PATTERNS[style] + yearPattern);
}

/** "Yesterday", "Today", "Tomorrow", else the short date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, 'short', today)
  );
}

/** "yesterday", "today", "tomorrow", else the short date. */
export function formatDateInSentence(
  date: LocalDate,
  today: LocalDate,
): string {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)]?.toLowerCase() ??
    formatDate(date, 'short', today)
  );
}

/** "December 10, 2026 to January 8, 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  return startDate === endDate
    ? formatDate(endDate, 'long')
    : `${formatDate(startDate, 'long')} to ${formatDate(endDate, 'long')}`;
}

/** "Jan 8 to Jan 12", "Jan 8" for a single date, or "from Jan 8" without an end. */
export function formatShortRange(
  { startDate, endDate }: OpenDateRange,
  today: LocalDate,
): string {
  return endDate === null
    ? `from ${formatDate(startDate, 'short', today)}`
    : uniq([startDate, endDate])
        .map(date => formatDate(date, 'short', today))
        .join(' to ');
}

/** "Friday". */
export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[getWeekday(toDayNumber(date))] ?? '';
}

/** "January 2027" or "Jan 2027", for any date of that month. */
export function formatMonth(
  date: LocalDate,
  style: 'long' | 'short' = 'long',
): string {
  return format(parseISO(date), style === 'long' ? 'MMMM yyyy' : 'MMM yyyy');
}

/** "8:00 PM" or "20:00". */
export function formatTime(time: LocalTime, locale: LocaleSettings): string {
  if (locale.uses24HourClock) {
    return time;
  }
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The seven weekdays, from the first day of the week in `locale`. */
export function listWeekdays(
  locale: LocaleSettings,
): { weekday: number; name: string }[] {
  const weekdays = WEEKDAY_NAMES.map((name, weekday) => ({ weekday, name }));
  return [
    ...weekdays.slice(locale.firstWeekday),
    ...weekdays.slice(0, locale.firstWeekday),
  ];
}
