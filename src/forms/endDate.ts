import type { OpenDateRange } from '../types/primitive.type';

export const END_BEFORE_START_MESSAGE = 'This can’t be before the start.';

/** The message for the end field of a schedule, pause or trip. A null `endDate` is valid. */
export function findEndDateError({
  startDate,
  endDate,
}: OpenDateRange): string | undefined {
  return endDate !== null && endDate < startDate
    ? END_BEFORE_START_MESSAGE
    : undefined;
}
