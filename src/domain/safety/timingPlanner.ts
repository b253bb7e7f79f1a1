import { minBy } from 'es-toolkit/array';
import type { LocalDate, LocalTime } from '../../types/primitive.type';
import type { DoseSlot } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import type { Portion } from '../../types/timing.type';
import { getRangeStartingOn, toDayNumber } from '../common/localDate';
import {
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  toMinuteOfDay,
} from '../common/localTime';
import { listDueDays } from '../schedule/dueDays';
import { PROJECTION_DAY_COUNT } from '../schedule/schedule';
import { getLatestRevision } from '../supplements/revisions';
import { GAP_RULES, listMatchingPairs, type GapRule } from './interactionRules';

const STEP_MINUTES = 30;
const FIRST_MINUTE = toMinuteOfDay('06:00');
const LAST_MINUTE = toMinuteOfDay('23:00');
/** Latest first, so that the later of two equally near times is chosen. */
const CANDIDATE_MINUTES = Array.from(
  { length: (LAST_MINUTE - FIRST_MINUTE) / STEP_MINUTES + 1 },
  (_, index) => LAST_MINUTE - index * STEP_MINUTES,
);

export interface PlannedSlot extends Portion {
  /** `doseSlot.time` is the time before the plan. */
  doseSlot: DoseSlot;
  /** The minute of the day under the plan. */
  plannedMinute: number;
  /** Includes the 29th day, whose early slots can conflict with late ones of the 28th. */
  dueDayNumbers: number[];
}

/** Two slots that `rule` keeps apart. */
export interface SlotConstraint {
  rule: GapRule;
  slots: [PlannedSlot, PlannedSlot];
  /** The offsets, among -1, 0 and 1, from a due day of the first to one of the second. */
  dayOffsets: number[];
}

export interface TimingPlan {
  /** Every slot that is due in the next 28 days. */
  slots: PlannedSlot[];
  moves: { slot: PlannedSlot; toTime: LocalTime }[];
  resolvedConflicts: SlotConstraint[];
  unresolvedConflicts: SlotConstraint[];
}

function listPlannedSlots(
  supplement: Supplement,
  today: LocalDate,
): PlannedSlot[] {
  const revision = getLatestRevision(supplement);
  const dueDays = listDueDays(
    supplement,
    getRangeStartingOn(today, PROJECTION_DAY_COUNT + 1),
  );
  return (revision.schedule?.doseSlots ?? [])
    .map(doseSlot => ({
      supplement,
      revision,
      doseSlot,
      units: doseSlot.units,
      plannedMinute: toMinuteOfDay(doseSlot.time),
      dueDayNumbers: dueDays
        .filter(({ doseSlots }) => doseSlots.includes(doseSlot))
        .map(({ date }) => toDayNumber(date)),
    }))
    .filter(({ dueDayNumbers }) => dueDayNumbers.length > 0);
}

function listConstraints(
  slots: PlannedSlot[],
  lastDayNumber: number,
): SlotConstraint[] {
  return GAP_RULES.flatMap(rule =>
    listMatchingPairs(slots, rule).map(([first, second]): SlotConstraint => {
      const dayOffsets = [-1, 0, 1].filter(offset =>
        first.dueDayNumbers.some(
          dayNumber =>
            Math.min(dayNumber, dayNumber + offset) <= lastDayNumber &&
            second.dueDayNumbers.includes(dayNumber + offset),
        ),
      );
      return { rule, slots: [first, second], dayOffsets };
    }),
  );
}

function isViolated(
  { rule, slots: [first, second], dayOffsets }: SlotConstraint,
  getMinute = (slot: PlannedSlot): number => slot.plannedMinute,
): boolean {
  const difference = getMinute(second) - getMinute(first);
  return dayOffsets.some(
    offset =>
      Math.abs(difference + offset * MINUTES_PER_DAY) < rule.minGapHours * 60,
  );
}

function listConflicts(constraints: SlotConstraint[]): SlotConstraint[] {
  return constraints.filter(constraint => isViolated(constraint));
}

/** The nearest time at which `slot` has no conflict and duplicates no time of its product. */
function findConflictFreeMinute(
  slot: PlannedSlot,
  slots: PlannedSlot[],
  constraints: SlotConstraint[],
): number | undefined {
  const ownConstraints = constraints.filter(constraint =>
    constraint.slots.includes(slot),
  );
  const usedMinutes = slots
    .filter(({ supplement }) => supplement === slot.supplement)
    .map(({ plannedMinute }) => plannedMinute);
  const isConflictFreeMinute = (minute: number): boolean =>
    !usedMinutes.includes(minute) &&
    !ownConstraints.some(constraint =>
      isViolated(constraint, other =>
        other === slot ? minute : other.plannedMinute,
      ),
    );
  return minBy(CANDIDATE_MINUTES.filter(isConflictFreeMinute), minute =>
    Math.abs(minute - slot.plannedMinute),
  );
}

/** Conflicting slots: with-food slots last, then most conflicts first, then latest first. */
function listMoveCandidates(
  slots: PlannedSlot[],
  conflicts: SlotConstraint[],
): PlannedSlot[] {
  return slots
    .map(slot => ({
      slot,
      conflictCount: conflicts.filter(conflict => conflict.slots.includes(slot))
        .length,
    }))
    .filter(({ conflictCount }) => conflictCount > 0)
    .sort(
      (left, right) =>
        Number(left.slot.doseSlot.withFood) -
          Number(right.slot.doseSlot.withFood) ||
        right.conflictCount - left.conflictCount ||
        right.slot.plannedMinute - left.slot.plannedMinute,
    )
    .map(({ slot }) => slot);
}

function findNextMove(
  slots: PlannedSlot[],
  constraints: SlotConstraint[],
): { slot: PlannedSlot; minute: number } | undefined {
  for (const slot of listMoveCandidates(slots, listConflicts(constraints))) {
    const minute = findConflictFreeMinute(slot, slots, constraints);
    if (minute !== undefined) {
      return { slot, minute };
    }
  }
  return undefined;
}

/**
 * A greedy search. Each move clears every conflict of one slot and creates
 * none, so a slot moves at most once and the loop ends.
 */
export function buildTimingPlan(
  supplements: readonly Supplement[],
  today: LocalDate,
): TimingPlan {
  const slots = supplements.flatMap(supplement =>
    listPlannedSlots(supplement, today),
  );
  const lastDayNumber = toDayNumber(today) + PROJECTION_DAY_COUNT - 1;
  const constraints = listConstraints(slots, lastDayNumber);
  const initialConflicts = listConflicts(constraints);

  const moves: TimingPlan['moves'] = [];
  let move = findNextMove(slots, constraints);
  while (move) {
    move.slot.plannedMinute = move.minute;
    moves.push({ slot: move.slot, toTime: fromMinuteOfDay(move.minute) });
    move = findNextMove(slots, constraints);
  }
  return {
    slots: slots.filter(({ dueDayNumbers }) =>
      dueDayNumbers.some(dayNumber => dayNumber <= lastDayNumber),
    ),
    moves,
    resolvedConflicts: initialConflicts.filter(
      conflict => !isViolated(conflict),
    ),
    unresolvedConflicts: listConflicts(initialConflicts),
  };
}
