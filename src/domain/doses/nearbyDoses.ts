import type { Dose, DoseLog } from '../../types/history.type';
import type { LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays, countDaysBetween } from '../common/localDate';
import { MINUTES_PER_DAY } from '../common/localTime';
import { listSupplementDoses } from './doses';

export interface NearbyDose extends Pick<
  Dose,
  'supplement' | 'status' | 'units'
> {
  /** From the start of the middle date, so negative on the date before it. */
  minuteOffset: number;
}

/** `date` and its two neighbors, since a gap can span midnight. */
export function listNearbyDates(date: LocalDate): LocalDate[] {
  return [addDays(date, -1), date, addDays(date, 1)];
}

/** `doseLogs` are those of `supplement` on the nearby dates. */
export function listNearbyDoses(
  supplement: Supplement,
  date: LocalDate,
  doseLogs: readonly DoseLog[],
): NearbyDose[] {
  return listNearbyDates(date).flatMap(nearbyDate => {
    const startMinute = countDaysBetween(date, nearbyDate) * MINUTES_PER_DAY;
    return listSupplementDoses(
      supplement,
      nearbyDate,
      doseLogs.filter(({ plannedDate }) => plannedDate === nearbyDate),
    ).map(({ status, units, minuteOffset }) => ({
      supplement,
      status,
      units,
      minuteOffset: startMinute + minuteOffset,
    }));
  });
}
