import { uniq } from 'es-toolkit/array';
import type { Dose } from '../../types/history.type';
import type { Supplement } from '../../types/supplement.type';
import type { Portion, TimingTip } from '../../types/timing.type';
import { getMaxDecimal } from '../common/decimal';
import { countDaysBetween } from '../common/localDate';
import { MINUTES_PER_DAY } from '../common/localTime';
import { getLatestRevision } from '../supplements/revisions';
import {
  findFoodRule,
  GAP_RULES,
  INTERACTION_RULES,
  listMatchingPairs,
  matchesSubjectA,
  type GapRule,
} from './interactionRules';

interface DoseConflict {
  rule: GapRule;
  doses: [Dose, Dose];
}

const MAX_GAP_MINUTES =
  60 * Math.max(...GAP_RULES.map(({ minGapHours }) => minGapHours));

/** `doses` of one date, with those of the adjacent dates that are near enough to conflict. */
export function addNearbyDoses(
  doses: readonly Dose[],
  {
    previousDoses,
    nextDoses,
  }: { previousDoses: readonly Dose[]; nextDoses: readonly Dose[] },
): Dose[] {
  const minuteOffsets = doses.map(({ minuteOffset }) => minuteOffset);
  const lowerBound = Math.min(...minuteOffsets) - MAX_GAP_MINUTES;
  const upperBound = Math.max(...minuteOffsets) + MAX_GAP_MINUTES;
  return [
    ...previousDoses.filter(
      ({ minuteOffset }) => minuteOffset - MINUTES_PER_DAY > lowerBound,
    ),
    ...doses,
    ...nextDoses.filter(
      ({ minuteOffset }) => minuteOffset + MINUTES_PER_DAY < upperBound,
    ),
  ];
}

function getGapMinutes([first, second]: [Dose, Dose]): number {
  const dayOffset = countDaysBetween(first.plannedDate, second.plannedDate);
  return Math.abs(
    dayOffset * MINUTES_PER_DAY + second.minuteOffset - first.minuteOffset,
  );
}

/**
 * The pairs that are closer than a rule's gap, in order of rule priority.
 * To look across midnight, pass the doses of the adjacent dates too.
 */
export function listDoseConflicts(doses: readonly Dose[]): DoseConflict[] {
  const unskippedDoses = doses.filter(({ status }) => status !== 'skipped');
  return GAP_RULES.flatMap(rule =>
    listMatchingPairs(unskippedDoses, rule)
      .filter(pair => getGapMinutes(pair) < rule.minGapHours * 60)
      .map(pair => ({ rule, doses: pair })),
  );
}

/** The conflicts of `dose`, then at most one food hint while it is pending. */
export function listDoseTips(
  dose: Dose,
  conflicts: readonly DoseConflict[],
): TimingTip[] {
  const ownConflicts = conflicts.filter(({ doses }) => doses.includes(dose));
  const conflictTips = uniq(ownConflicts.map(({ rule }) => rule)).map(rule => {
    const otherDoses = ownConflicts
      .filter(conflict => conflict.rule === rule)
      .flatMap(({ doses }) => doses)
      .filter(otherDose => otherDose !== dose);
    const otherNames = otherDoses.map(({ supplement }) => supplement.name);
    return { rule, otherNames: uniq(otherNames) };
  });
  const needsFoodHint = dose.status === 'pending' && !dose.doseSlot?.withFood;
  const foodRule = needsFoodHint ? findFoodRule(dose) : undefined;
  return foodRule
    ? [...conflictTips, { rule: foodRule, otherNames: [] }]
    : conflictTips;
}

/** The largest scheduled dose of the latest revision, else one serving. */
function getLargestPortion(supplement: Supplement): Portion {
  const revision = getLatestRevision(supplement);
  const units =
    revision.schedule?.doseSlots
      .map(doseSlot => doseSlot.units)
      .reduce(getMaxDecimal) ?? revision.servingSize;
  return { supplement, revision, units };
}

/**
 * Every tip for `supplement`, whatever its times, with at most one food hint.
 * A `separate` rule between two products needs the other among `activeSupplements`.
 */
export function listSupplementTips(
  supplement: Supplement,
  activeSupplements: readonly Supplement[],
): TimingTip[] {
  const portion = getLargestPortion(supplement);
  const otherPortions = activeSupplements.map(getLargestPortion);
  const foodRule = findFoodRule(portion);

  return INTERACTION_RULES.flatMap(rule => {
    if (rule.kind === 'withFood') {
      return rule === foodRule ? [{ rule, otherNames: [] }] : [];
    }
    const otherNames = otherPortions
      .filter(other => listMatchingPairs([portion, other], rule).length > 0)
      .map(other => other.supplement.name);
    const appliesAlone =
      (rule.kind === 'together' || rule.bNutrientOrItemId === null) &&
      matchesSubjectA(portion, rule);
    return appliesAlone || otherNames.length > 0 ? [{ rule, otherNames }] : [];
  });
}
