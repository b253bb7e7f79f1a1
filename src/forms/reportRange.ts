import type { DateRange, LocalDate } from '../types/primitive.type';
import { findEndDateError } from './endDate';

/** The message for the end date's field, or undefined when `range` is valid. */
export function findRangeError(
  { startDate, endDate }: DateRange,
  today: LocalDate,
): string | undefined {
  if (endDate > today) {
    return 'This can’t be in the future.';
  }
  return findEndDateError({ startDate, endDate });
}
