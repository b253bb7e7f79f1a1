import type {
  MedicineFinding,
  SafetyFinding,
} from '../../../types/finding.type';
import { listConflictOffsets } from '../medicines/medicineGaps';
import {
  areSlotsTooClose,
  listSlotConstraints,
  type MinuteLookup,
  type PlannedSlot,
} from './slotConstraints';
import { GAP_TOLERANCE_MINUTES, type GapPair } from './timingRules';

/** A gap that the planner keeps: between two slots, or between one slot and a medicine's fixed times. */
export interface PlannerConstraint {
  kind: 'medicine' | 'supplements';
  findingId: string;
  slotIds: string[];
  /** How much closer than the gap the doses may be without a conflict. */
  toleranceMinutes: number;
  isViolated: (getMinute: MinuteLookup, marginMinutes: number) => boolean;
}

function listPairConstraints(pair: GapPair): PlannerConstraint[] {
  return listSlotConstraints(pair).map(constraint => ({
    kind: 'supplements',
    findingId: pair.findingId,
    slotIds: constraint.slots.map(({ doseSlot }) => doseSlot.id),
    toleranceMinutes: GAP_TOLERANCE_MINUTES,
    isViolated: (getMinute, marginMinutes) =>
      areSlotsTooClose(constraint, marginMinutes, getMinute),
  }));
}

function listMedicineConstraints(
  { id, medicine, gap, portions }: MedicineFinding,
  slots: readonly PlannedSlot[],
): PlannerConstraint[] {
  if (!gap) {
    return [];
  }
  return slots
    .filter(({ product }) => portions.includes(product))
    .map(slot => ({
      kind: 'medicine',
      findingId: id,
      slotIds: [slot.doseSlot.id],
      toleranceMinutes: 0,
      isViolated: (getMinute, marginMinutes) => {
        const timing = {
          minuteOfDay: getMinute(slot),
          withFood: slot.doseSlot.withFood,
        };
        return (
          listConflictOffsets({ medicine, gap }, timing, marginMinutes).length >
          0
        );
      },
    }));
}

/** Every gap of the plan, whether it is kept or not. */
export function listPlannerConstraints(
  slots: readonly PlannedSlot[],
  pairs: readonly GapPair[],
  findings: readonly SafetyFinding[],
): PlannerConstraint[] {
  return [
    ...findings.flatMap(finding =>
      finding.kind === 'medicine'
        ? listMedicineConstraints(finding, slots)
        : [],
    ),
    ...pairs.flatMap(listPairConstraints),
  ];
}
