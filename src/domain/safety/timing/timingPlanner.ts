import { difference, partition, sortBy } from 'es-toolkit/array';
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

/** What stays the same while the search adds moves. */
interface SearchContext extends Omit<DayContext, 'getMinute'> {
  constraints: readonly PlannerConstraint[];
  acknowledgedIds: readonly string[];
}

function createMinuteLookup(moves: readonly TimingMove[]): MinuteLookup {
  const newTimes = new Map(
    moves.map(({ slot, toTime }) => [slot.doseSlot.id, toTime]),
  );
  return ({ doseSlot }) =>
    toMinuteOfDay(newTimes.get(doseSlot.id) ?? doseSlot.time);
}

/** The unacknowledged constraints that are violated after `moves`. */
function listConflicts(
  moves: readonly TimingMove[],
  { constraints, acknowledgedIds }: SearchContext,
): PlannerConstraint[] {
  const getMinute = createMinuteLookup(moves);
  return constraints.filter(
    ({ findingId, isViolated, toleranceMinutes }) =>
      !acknowledgedIds.includes(findingId) &&
      isViolated(getMinute, -toleranceMinutes),
  );
}

/**
 * The conflicting slots. One that conflicts with a medicine has to move, so it chooses
 * first. Of the rest, sleep aids move last, then what is logged today, then with-food doses.
 */
function sortConflictingSlots(
  conflicts: readonly PlannerConstraint[],
  { slots, todayDoses }: SearchContext,
): PlannedSlot[] {
  const loggedIds = todayDoses
    .filter(({ status }) => status !== 'pending')
    .map(({ id }) => id);
  const conflictingIds = new Set(conflicts.flatMap(({ slotIds }) => slotIds));
  const entries = slots
    .filter(({ doseSlot }) => conflictingIds.has(doseSlot.id))
    .map(slot => ({
      slot,
      ownConflicts: conflicts.filter(({ slotIds }) =>
        slotIds.includes(slot.doseSlot.id),
      ),
    }));
  const [medicineEntries, otherEntries] = partition(
    entries,
    ({ ownConflicts }) => ownConflicts.some(({ kind }) => kind === 'medicine'),
  );
  return [
    ...sortBy(medicineEntries, [({ slot }) => Number(!slot.doseSlot.withFood)]),
    ...sortBy(otherEntries, [
      ({ slot }) => Number(isSleepAid(slot)),
      ({ slot }) => Number(loggedIds.includes(slot.doseSlot.id)),
      ({ slot }) => Number(slot.doseSlot.withFood),
      ({ ownConflicts }) => -ownConflicts.length,
      ({ slot }) => -getPlannedMinute(slot),
    ]),
  ].map(({ slot }) => slot);
}

/** The first move after `moves` that satisfies every constraint on its slot, with the margin if any slot allows it. */
function findMove(
  slots: readonly PlannedSlot[],
  moves: readonly TimingMove[],
  context: SearchContext,
): TimingMove | undefined {
  const getMinute = createMinuteLookup(moves);
  const unmovedSlots = slots.filter(({ doseSlot }) =>
    moves.every(move => move.slot.doseSlot.id !== doseSlot.id),
  );
  for (const marginMinutes of [MARGIN_MINUTES, 0]) {
    for (const slot of unmovedSlots) {
      const slotId = slot.doseSlot.id;
      const ownConstraints = context.constraints.filter(({ slotIds }) =>
        slotIds.includes(slotId),
      );
      const bestMinute = findBestMinute(
        slot,
        { ...context, getMinute },
        minute => {
          const getTrialMinute: MinuteLookup = other =>
            other.doseSlot.id === slotId ? minute : getMinute(other);
          return !ownConstraints.some(({ isViolated }) =>
            isViolated(getTrialMinute, marginMinutes),
          );
        },
      );
      if (bestMinute !== undefined) {
        return { slot, toTime: fromMinuteOfDay(bestMinute) };
      }
    }
  }
  return undefined;
}

/** Adds moves until no conflicting slot has a free time. A slot moves at most once, so the recursion ends. */
function addGreedyMoves(
  moves: readonly TimingMove[],
  context: SearchContext,
): TimingMove[] {
  const move = findMove(
    sortConflictingSlots(listConflicts(moves, context), context),
    moves,
    context,
  );
  return move ? addGreedyMoves([...moves, move], context) : [...moves];
}

/**
 * For a `conflict` with a medicine whose slot has no free time: takes a time that other
 * supplements occupy, and moves those. Returns `moves` when that would leave a new conflict.
 */
function addDisplacingMoves(
  moves: TimingMove[],
  conflict: PlannerConstraint,
  context: SearchContext,
): TimingMove[] {
  const medicineConstraints = context.constraints.filter(
    ({ kind }) => kind === 'medicine',
  );
  const move = findMove(sortConflictingSlots([conflict], context), moves, {
    ...context,
    constraints: medicineConstraints,
  });
  if (!move) {
    return moves;
  }
  const trialMoves = addGreedyMoves([...moves, move], context);
  const newConflicts = difference(
    listConflicts(trialMoves, context),
    listConflicts(moves, context),
  );
  return newConflicts.length === 0 ? trialMoves : moves;
}

/** The moves create no conflict, and an acknowledged conflict causes no move. */
export function buildTimingPlan({
  plan,
  findings,
  todayDoses,
  currentTime,
}: TimingPlanInput): TimingPlan {
  const slots = plan.products.flatMap(listPlannedSlots);
  const pairs = listGapPairs(plan);
  const context: SearchContext = {
    slots,
    pairs,
    todayDoses,
    currentTime,
    constraints: listPlannerConstraints(slots, pairs, findings),
    acknowledgedIds: findings
      .filter(finding => finding.acknowledgment)
      .map(({ id }) => id),
  };
  const listConflictFindings = (
    moves: readonly TimingMove[],
  ): SafetyFinding[] => {
    const findingIds = listConflicts(moves, context).map(
      ({ findingId }) => findingId,
    );
    return findings.filter(({ id }) => findingIds.includes(id));
  };

  const greedyMoves = addGreedyMoves([], context);
  const moves = listConflicts(greedyMoves, context)
    .filter(({ kind }) => kind === 'medicine')
    .reduce(
      (earlierMoves, conflict) =>
        addDisplacingMoves(earlierMoves, conflict, context),
      greedyMoves,
    );
  const unresolvedFindings = listConflictFindings(moves);
  return {
    slots,
    moves,
    resolvedFindings: difference(listConflictFindings([]), unresolvedFindings),
    unresolvedFindings,
  };
}
