import { DAYS_PER_WEEK } from './localDate';

export const DURATION_UNITS = ['day', 'week'] as const;

export type DurationUnit = (typeof DURATION_UNITS)[number];

export const DAYS_PER_UNIT: Record<DurationUnit, number> = {
  day: 1,
  week: DAYS_PER_WEEK,
};

/** The largest unit in which each of `dayCounts` is a whole number. */
export function getDurationUnit(dayCounts: readonly number[]): DurationUnit {
  return dayCounts.every(dayCount => dayCount % DAYS_PER_WEEK === 0)
    ? 'week'
    : 'day';
}
