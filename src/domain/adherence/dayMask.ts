import type { DayMask } from '../../types/history.type';
import type {
  DateRange,
  LocalDate,
  LocalMonth,
} from '../../types/primitive.type';
import { getOrCreate } from '../common/collections';
import { getDayOfMonth, getMonth, listMonths } from '../common/localDate';

const MAX_DAY_OF_MONTH = 31;

export function getDayBit(date: LocalDate): DayMask {
  return 1 << (getDayOfMonth(date) - 1);
}

/** The days from `firstDay` to `lastDay` inclusive, each from 1 to 31. */
export function createDayMask(firstDay: number, lastDay: number): DayMask {
  return firstDay > lastDay ? 0 : 2 ** lastDay - 2 ** (firstDay - 1);
}

/** The days of `month` within `range`. `range` must touch `month`. */
function getRangeMask(
  month: LocalMonth,
  { startDate, endDate }: DateRange,
): DayMask {
  return createDayMask(
    getMonth(startDate) === month ? getDayOfMonth(startDate) : 1,
    getMonth(endDate) === month ? getDayOfMonth(endDate) : MAX_DAY_OF_MONTH,
  );
}

interface MonthMask {
  month: LocalMonth;
  rangeMask: DayMask;
}

const monthMaskCache = new WeakMap<DateRange, readonly MonthMask[]>();

/** Every month that `range` touches, in ascending order, with its days within `range`. */
export function listMonthMasks(range: DateRange): readonly MonthMask[] {
  return getOrCreate(monthMaskCache, range, () =>
    listMonths(range).map(month => ({
      month,
      rangeMask: getRangeMask(month, range),
    })),
  );
}

/** The days after the last day of `mask`: every day when `mask` is empty. */
export function getDaysAfter(mask: DayMask): DayMask {
  const lastDay = 32 - Math.clz32(mask);
  return createDayMask(lastDay + 1, MAX_DAY_OF_MONTH);
}

/** The population count: adds the bits in pairs, then in nibbles, then in bytes. */
export function countDays(mask: DayMask): number {
  const pairs = mask - ((mask >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return ((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f) % 0xff;
}

/** One single-day mask per possible day of a month, in ascending order. */
export const DAY_BITS: readonly DayMask[] = Array.from(
  { length: MAX_DAY_OF_MONTH },
  (_, index) => 1 << index,
);
