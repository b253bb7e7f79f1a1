import type {
  DateRange,
  LocalDate,
  LocalMonth,
  OpenDateRange,
} from '../../types/primitive.type';

const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
/** Day number 0, 1970-01-01, was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Days since 1970-01-01. Independent of the time zone, and cheap to loop over. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function getWeekday(dayNumber: number): number {
  return (((dayNumber + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function containsDate(
  { startDate, endDate }: OpenDateRange,
  date: LocalDate,
): boolean {
  return startDate <= date && date <= (endDate ?? date);
}

export function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

/** Has `startDate` after `endDate` when the ranges share no date. */
export function intersectRanges(left: DateRange, right: DateRange): DateRange {
  return {
    startDate: getLaterDate(left.startDate, right.startDate),
    endDate: getEarlierDate(left.endDate, right.endDate),
  };
}

export function getRangeStartingOn(
  startDate: LocalDate,
  dayCount: number,
): DateRange {
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

export function getRangeEndingOn(
  endDate: LocalDate,
  dayCount: number,
): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const startDayNumber = toDayNumber(startDate);
  return Array.from(
    { length: toDayNumber(endDate) - startDayNumber + 1 },
    (_, index) => fromDayNumber(startDayNumber + index),
  );
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** From 1 to 31. */
export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

function toMonthNumber(month: LocalMonth): number {
  return (
    Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1
  );
}

/** Negative when `endDate` is in an earlier month. */
export function countMonthBoundaries({
  startDate,
  endDate,
}: DateRange): number {
  return toMonthNumber(getMonth(endDate)) - toMonthNumber(getMonth(startDate));
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const monthNumber = toMonthNumber(month) + monthCount;
  const year = String(Math.floor(monthNumber / MONTHS_PER_YEAR));
  const monthOfYear = String((monthNumber % MONTHS_PER_YEAR) + 1);
  return `${year.padStart(4, '0')}-${monthOfYear.padStart(2, '0')}`;
}

export function getMonthRange(month: LocalMonth): DateRange {
  return {
    startDate: `${month}-01`,
    endDate: addDays(`${addMonths(month, 1)}-01`, -1),
  };
}

/** Every month that `range` touches, in ascending order. */
export function listMonths(range: DateRange): LocalMonth[] {
  return Array.from({ length: countMonthBoundaries(range) + 1 }, (_, index) =>
    addMonths(getMonth(range.startDate), index),
  );
}

/**
 * Completed months, at least 0. In a month that lacks the day of birth, the
 * month completes on its last day.
 */
export function getAgeInMonths(birthDate: LocalDate, date: LocalDate): number {
  const dayCountOfMonth = getDayOfMonth(getMonthRange(getMonth(date)).endDate);
  const anniversaryDay = Math.min(getDayOfMonth(birthDate), dayCountOfMonth);
  const monthCount =
    countMonthBoundaries({ startDate: birthDate, endDate: date }) -
    (getDayOfMonth(date) < anniversaryDay ? 1 : 0);
  return Math.max(0, monthCount);
}
