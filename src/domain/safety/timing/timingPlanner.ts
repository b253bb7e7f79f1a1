import { countBy, difference, sortBy } from 'es-toolkit/array';
import type { SafetyFinding } from '../../../types/finding.type';
import type { Dose } from '../../../types/history.type';
import type { Plan } from '../../../types/plan.type';
import type { LocalTime } from '../../../types/primitive.type';
import { fromMinuteOfDay, toMinuteOfDay } from '../../common/localTime';
import { findBestMinute, isSleepAid, type DayContext } from './candidateTimes';
import {
  listPlannerConstraints,
  type PlannerConstraint,
} from './plannerConstraints';
import {
  getPlannedMinute,
  listPlannedSlots,
  type MinuteLookup,
  type PlannedSlot,
} from './slotConstraints';
import { listGapPairs } from './timingRules';

/** Added to each gap where the day has room, so that a dose taken a little late still keeps it. */
const MARGIN_MINUTES = 30;

export interface TimingMove {
  slot: PlannedSlot;
  toTime: LocalTime;
}

export interface TimingPlan {
  slots: PlannedSlot[];
  moves: TimingMove[];
  /** The findings whose conflicts the moves clear. */
  resolvedFindings: SafetyFinding[];
  unresolvedFindings: SafetyFinding[];
}

interface TimingPlanInput {
  plan: Plan;
  /** The findings of `plan`, with their acknowledgments attached. */
  findings: readonly SafetyFinding[];
  todayDoses: readonly Dose[];
  currentTime: LocalTime;
}

/** The conflicting slots. Sleep aids move last, then what is logged today, then with-food doses. */
function sortMovableSlots(
  conflicts: readonly PlannerConstraint[],
  { slots, todayDoses }: DayContext,
): PlannedSlot[] {
  const conflictCounts = countBy(
    conflicts.flatMap(({ slotIds }) => slotIds),
    slotId => slotId,
  );
  const loggedIds = todayDoses
    .filter(({ status }) => status !== 'pending')
    .map(({ id }) => id);
  return sortBy(
    slots.filter(({ doseSlot }) => doseSlot.id in conflictCounts),
    [
      slot => Number(isSleepAid(slot)),
      ({ doseSlot }) => Number(loggedIds.includes(doseSlot.id)),
      ({ doseSlot }) => Number(doseSlot.withFood),
      ({ doseSlot }) => -(conflictCounts[doseSlot.id] ?? 0),
      slot => -getPlannedMinute(slot),
    ],
  );
}

/** The first move that satisfies every one of `constraints` on its slot. */
function findMove(
  movableSlots: readonly PlannedSlot[],
  constraints: readonly PlannerConstraint[],
  marginMinutes: number,
  context: DayContext,
): TimingMove | undefined {
  for (const slot of movableSlots) {
    const slotId = slot.doseSlot.id;
    const ownConstraints = constraints.filter(({ slotIds }) =>
      slotIds.includes(slotId),
    );
    const bestMinute = findBestMinute(slot, context, minute => {
      const getMinute: MinuteLookup = other =>
        other.doseSlot.id === slotId ? minute : context.getMinute(other);
      return !ownConstraints.some(({ isViolated }) =>
        isViolated(getMinute, marginMinutes),
      );
    });
    if (bestMinute !== undefined) {
      return { slot, toTime: fromMinuteOfDay(bestMinute) };
    }
  }
  return undefined;
}

/**
 * A greedy search. Each move clears every conflict of one slot and creates none,
 * so a slot moves at most once and the loop ends. An acknowledged conflict causes no move.
 */
export function buildTimingPlan({
  plan,
  findings,
  todayDoses,
  currentTime,
}: TimingPlanInput): TimingPlan {
  const slots = plan.products.flatMap(listPlannedSlots);
  const pairs = listGapPairs(plan);
  const constraints = listPlannerConstraints(slots, pairs, findings);
  const openIds = new Set(
    findings.filter(finding => !finding.acknowledgment).map(({ id }) => id),
  );
  const movesBySlotId = new Map<string, TimingMove>();
  const getMinute: MinuteLookup = ({ doseSlot }) =>
    toMinuteOfDay(movesBySlotId.get(doseSlot.id)?.toTime ?? doseSlot.time);
  const context = { slots, pairs, getMinute, todayDoses, currentTime };
  const isConflict = ({
    findingId,
    isViolated,
    toleranceMinutes,
  }: PlannerConstraint): boolean =>
    openIds.has(findingId) && isViolated(getMinute, -toleranceMinutes);
  const listFindings = (
    conflicts: readonly PlannerConstraint[],
  ): SafetyFinding[] =>
    findings.filter(({ id }) =>
      conflicts.some(({ findingId }) => findingId === id),
    );

  const initialConflicts = constraints.filter(isConflict);
  let conflicts = initialConflicts;
  while (conflicts.length > 0) {
    const movableSlots = sortMovableSlots(conflicts, context).filter(
      ({ doseSlot }) => !movesBySlotId.has(doseSlot.id),
    );
    const move =
      findMove(movableSlots, constraints, MARGIN_MINUTES, context) ??
      findMove(movableSlots, constraints, 0, context);
    if (!move) {
      break;
    }
    movesBySlotId.set(move.slot.doseSlot.id, move);
    conflicts = conflicts.filter(isConflict);
  }
  const unresolvedFindings = listFindings(conflicts);
  return {
    slots,
    moves: [...movesBySlotId.values()],
    resolvedFindings: difference(
      listFindings(initialConflicts),
      unresolvedFindings,
    ),
    unresolvedFindings,
  };
}
