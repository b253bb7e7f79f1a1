import { sortBy, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Dose } from '../../../types/history.type';
import type { LocalTime } from '../../../types/primitive.type';
import { toMinuteOfDay } from '../../common/localTime';
import {
  getPlannedMinute,
  type MinuteLookup,
  type PlannedSlot,
} from './slotConstraints';
import { findFoodRule, getOtherProduct, type GapPair } from './timingRules';

/** What decides which times suit a slot, apart from its gaps. */
export interface DayContext {
  slots: readonly PlannedSlot[];
  pairs: readonly GapPair[];
  getMinute: MinuteLookup;
  todayDoses: readonly Dose[];
  currentTime: LocalTime;
}

const STEP_MINUTES = 30;

function listHalfHours(firstTime: LocalTime, lastTime: LocalTime): number[] {
  return range(
    toMinuteOfDay(firstTime),
    toMinuteOfDay(lastTime) + 1,
    STEP_MINUTES,
  );
}

const FIRST_TIME = '06:00';
const LAST_TIME = '23:00';
const WAKING_MINUTES = listHalfHours(FIRST_TIME, LAST_TIME);
const MEAL_MINUTES = [
  ...listHalfHours('07:00', '08:30'),
  ...listHalfHours('12:00', '13:00'),
  ...listHalfHours('18:00', '19:00'),
];
const FIRST_SLEEP_AID_MINUTE = toMinuteOfDay('20:00');
const LAST_CAFFEINE_MINUTE = toMinuteOfDay('14:00');

export function isSleepAid({ product }: PlannedSlot): boolean {
  return product.substanceIds.includes('sleep-aid');
}

/** Nothing moves into the night, a sleep aid out of the evening, or caffeine later into the afternoon. */
function isAllowedTime(slot: PlannedSlot, minute: number): boolean {
  if (minute < toMinuteOfDay(FIRST_TIME) || minute > toMinuteOfDay(LAST_TIME)) {
    return false;
  }
  if (isSleepAid(slot)) {
    return minute >= FIRST_SLEEP_AID_MINUTE;
  }
  return (
    !slot.product.substanceIds.includes('caffeine') ||
    minute <= Math.max(LAST_CAFFEINE_MINUTE, getPlannedMinute(slot))
  );
}

/** False when today's unlogged dose of `slot` would become overdue, or come too close to a dose already taken. */
function isFeasibleToday(
  slot: PlannedSlot,
  minute: number,
  { pairs, todayDoses, currentTime }: DayContext,
): boolean {
  const isPending = todayDoses.some(
    ({ id, status }) => id === slot.doseSlot.id && status === 'pending',
  );
  if (!isPending) {
    return true;
  }
  const currentMinute = toMinuteOfDay(currentTime);
  const becomesOverdue =
    minute < currentMinute && currentMinute <= getPlannedMinute(slot);
  const isNearTakenDose = pairs
    .filter(
      ({ first, second }) => first === slot.product || second === slot.product,
    )
    .some(pair => {
      const otherId = getOtherProduct(pair, slot.product).supplement.id;
      return todayDoses.some(
        dose =>
          dose.status === 'taken' &&
          dose.supplement.id === otherId &&
          Math.abs(dose.minuteOffset - minute) < pair.rule.minGapHours * 60,
      );
    });
  return !becomesOverdue && !isNearTakenDose;
}

/**
 * The best of the times that `isConflictFree` accepts: one that works today, then
 * one already in use, then a meal for what absorbs better with food, then the nearest.
 */
export function findBestMinute(
  slot: PlannedSlot,
  context: DayContext,
  isConflictFree: (minute: number) => boolean,
): number | undefined {
  const { slots, getMinute } = context;
  const usedMinutes = uniq(slots.map(getMinute));
  // Times are unique within a phase, whose slots share one `dayIndexes` array.
  const ownMinutes = slots
    .filter(({ dayIndexes }) => dayIndexes === slot.dayIndexes)
    .map(getMinute);
  const mealMinutes = [
    ...MEAL_MINUTES,
    ...slots.filter(({ doseSlot }) => doseSlot.withFood).map(getPlannedMinute),
  ];
  const prefersMeal =
    findFoodRule(slot.product, slot.doseSlot.units) !== undefined;
  const candidates = uniq(
    slot.doseSlot.withFood ? mealMinutes : [...WAKING_MINUTES, ...usedMinutes],
  )
    .filter(
      minute => !ownMinutes.includes(minute) && isAllowedTime(slot, minute),
    )
    .map(minute => ({ minute }));
  const rankedMinutes = sortBy(candidates, [
    ({ minute }) => Number(!usedMinutes.includes(minute)),
    ({ minute }) => Number(prefersMeal && !mealMinutes.includes(minute)),
    ({ minute }) => Math.abs(minute - getMinute(slot)),
    ({ minute }) => -minute,
  ]).map(({ minute }) => minute);
  return (
    rankedMinutes.find(
      minute =>
        isConflictFree(minute) && isFeasibleToday(slot, minute, context),
    ) ?? rankedMinutes.find(isConflictFree)
  );
}
