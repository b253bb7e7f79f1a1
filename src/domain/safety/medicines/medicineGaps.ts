import type {
  Medicine,
  MedicineInteraction,
} from '../../../types/medicine.type';
import type { MedicineGap } from '../../../types/timing.type';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../../common/localTime';
import { hasCondition, isTimingInteraction } from './interactions';

/** Our own figure, for an order of the two doses for which no source gives one. */
const ASSUMED_GAP_HOURS = 4;

/** The longest gap that any of `interactions` gives for one order. */
export function findSourcedGapHours(
  interactions: readonly MedicineInteraction[],
  order: 'hoursBefore' | 'hoursAfter',
): number | null {
  const hours = interactions.flatMap(interaction => interaction[order] ?? []);
  return hours.length > 0 ? Math.max(...hours) : null;
}

/** Null when none of `interactions` is about timing. */
export function combineGaps(
  interactions: readonly MedicineInteraction[],
): MedicineGap | null {
  const timingRows = interactions.filter(isTimingInteraction);
  if (timingRows.length === 0) {
    return null;
  }
  const hoursBefore = findSourcedGapHours(timingRows, 'hoursBefore');
  const hoursAfter = findSourcedGapHours(timingRows, 'hoursAfter');
  return {
    minutesBefore: (hoursBefore ?? ASSUMED_GAP_HOURS) * 60,
    minutesAfter: (hoursAfter ?? ASSUMED_GAP_HOURS) * 60,
    allowsSharedMeal: timingRows.every(row => hasCondition(row, 'fasting')),
  };
}

/**
 * The minutes from each daily time of `medicine` to a dose at `minuteOfDay`, for
 * the times that are within `gap`. An offset is negative when the dose comes first.
 */
export function listConflictOffsets(
  { medicine, gap }: { medicine: Medicine; gap: MedicineGap },
  { minuteOfDay, withFood }: { minuteOfDay: number; withFood: boolean },
  marginMinutes = 0,
): number[] {
  return medicine.times
    .map(time => minuteOfDay - toMinuteOfDay(time))
    .filter(offset => !(offset === 0 && withFood && gap.allowsSharedMeal))
    .flatMap(offset => [
      offset - MINUTES_PER_DAY,
      offset,
      offset + MINUTES_PER_DAY,
    ])
    .filter(
      offset =>
        offset < gap.minutesBefore + marginMinutes &&
        -offset < gap.minutesAfter + marginMinutes,
    );
}
