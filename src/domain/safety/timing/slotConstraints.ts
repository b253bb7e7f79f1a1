import type { PlannedProduct } from '../../../types/plan.type';
import type { DoseSlot } from '../../../types/schedule.type';
import { isGreaterThan } from '../../common/decimal';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../../common/localTime';
import { GAP_TOLERANCE_MINUTES, type GapPair } from './timingRules';

/** One slot of one regimen. */
export interface PlannedSlot {
  product: PlannedProduct;
  doseSlot: DoseSlot;
  dayIndexes: readonly number[];
}

/** Two slots that the rule of `pair` keeps apart. */
export interface SlotConstraint {
  pair: GapPair;
  slots: [PlannedSlot, PlannedSlot];
}

/** Returns the minute of the day at which a slot is, or would be, planned. */
export type MinuteLookup = (slot: PlannedSlot) => number;

export const getPlannedMinute: MinuteLookup = ({ doseSlot }) =>
  toMinuteOfDay(doseSlot.time);

export function listPlannedSlots(product: PlannedProduct): PlannedSlot[] {
  return product.regimens.flatMap(({ doseSlots, dayIndexes }) =>
    doseSlots.map(doseSlot => ({ product, doseSlot, dayIndexes })),
  );
}

export function listSlotConstraints(pair: GapPair): SlotConstraint[] {
  const secondSlots = listPlannedSlots(pair.second);
  return listPlannedSlots(pair.first)
    .filter(({ doseSlot }) => !isGreaterThan(pair.minUnits, doseSlot.units))
    .flatMap(first =>
      secondSlots.map((second): SlotConstraint => ({
        pair,
        slots: [first, second],
      })),
    );
}

/** From a dose of the first slot to the nearest possible one of the second, which can lie across midnight. */
function getNearestOffset(
  { slots }: SlotConstraint,
  getMinute: MinuteLookup,
): { dayOffset: number; minuteOffset: number } {
  const difference = getMinute(slots[1]) - getMinute(slots[0]);
  const dayOffset = -Math.round(difference / MINUTES_PER_DAY);
  return { dayOffset, minuteOffset: difference + dayOffset * MINUTES_PER_DAY };
}

export function getDistanceMinutes(constraint: SlotConstraint): number {
  return Math.abs(getNearestOffset(constraint, getPlannedMinute).minuteOffset);
}

/** True when one of `secondDays` is `dayOffset` days after one of `firstDays`. Both are in ascending order. */
function hasCommonDay(
  firstDays: readonly number[],
  secondDays: readonly number[],
  dayOffset: number,
): boolean {
  let secondIndex = 0;
  return firstDays.some(dayIndex => {
    while ((secondDays[secondIndex] ?? Infinity) < dayIndex + dayOffset) {
      secondIndex += 1;
    }
    return secondDays[secondIndex] === dayIndex + dayOffset;
  });
}

/** True when, on some day, the two slots are less than the rule's gap plus `marginMinutes` apart. */
export function areSlotsTooClose(
  constraint: SlotConstraint,
  marginMinutes: number,
  getMinute: MinuteLookup,
): boolean {
  const { dayOffset, minuteOffset } = getNearestOffset(constraint, getMinute);
  if (
    Math.abs(minuteOffset) >=
    constraint.pair.rule.minGapHours * 60 + marginMinutes
  ) {
    return false;
  }
  const [first, second] = constraint.slots;
  return hasCommonDay(first.dayIndexes, second.dayIndexes, dayOffset);
}

/** The constraints of `pair` that its planned times violate. */
export function listSlotConflicts(pair: GapPair): SlotConstraint[] {
  return listSlotConstraints(pair).filter(constraint =>
    areSlotsTooClose(constraint, -GAP_TOLERANCE_MINUTES, getPlannedMinute),
  );
}
