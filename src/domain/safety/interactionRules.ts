import ruleRows from '../../data/interactionRules.json';
import type { InteractionRule, Portion } from '../../types/timing.type';
import { isGreaterThan } from '../common/decimal';
import { isNutrientId } from '../nutrients/nutrients';
import {
  containsNutrient,
  getNutrientIntake,
} from '../nutrients/nutrientTotals';

/** A `separate` rule between two products whose source gives a gap. */
export interface GapRule extends InteractionRule {
  minGapHours: number;
}

/** In order of priority. */
export const INTERACTION_RULES = ruleRows as InteractionRule[];

export function isGapRule(rule: InteractionRule): rule is GapRule {
  return (
    rule.kind === 'separate' &&
    rule.bNutrientOrItemId !== null &&
    rule.minGapHours !== null
  );
}

export const GAP_RULES = INTERACTION_RULES.filter(isGapRule);

function containsSubject(portion: Portion, nutrientOrItemId: string): boolean {
  return isNutrientId(nutrientOrItemId)
    ? containsNutrient(portion, nutrientOrItemId)
    : portion.supplement.catalogId === nutrientOrItemId;
}

export function matchesSubjectA(
  portion: Portion,
  rule: InteractionRule,
): boolean {
  const { aNutrientOrItemId, aMinAmount } = rule;
  if (!containsSubject(portion, aNutrientOrItemId)) {
    return false;
  }
  if (aMinAmount === null) {
    return true;
  }
  const intake = getNutrientIntake([portion], aNutrientOrItemId);
  return !isGreaterThan(aMinAmount, intake.intakeTowardTarget);
}

function matchesSubjectB(portion: Portion, rule: InteractionRule): boolean {
  return (
    rule.bNutrientOrItemId !== null &&
    containsSubject(portion, rule.bNutrientOrItemId)
  );
}

/** Every unordered pair of different products to which `rule` applies. */
export function listMatchingPairs<Item extends Portion>(
  portions: readonly Item[],
  rule: InteractionRule,
): [Item, Item][] {
  const matchesOfA = new Set(
    portions.filter(portion => matchesSubjectA(portion, rule)),
  );
  if (matchesOfA.size === 0) {
    return [];
  }
  const matchesOfB = new Set(
    portions.filter(portion => matchesSubjectB(portion, rule)),
  );
  const matches = portions.filter(
    portion => matchesOfA.has(portion) || matchesOfB.has(portion),
  );
  return matches.flatMap((first, index) =>
    matches
      .slice(index + 1)
      .filter(
        second =>
          first.supplement.id !== second.supplement.id &&
          ((matchesOfA.has(first) && matchesOfB.has(second)) ||
            (matchesOfB.has(first) && matchesOfA.has(second))),
      )
      .map((second): [Item, Item] => [first, second]),
  );
}

/** The highest-priority `withFood` rule that applies to `portion`. */
export function findFoodRule(portion: Portion): InteractionRule | undefined {
  return INTERACTION_RULES.find(
    rule => rule.kind === 'withFood' && matchesSubjectA(portion, rule),
  );
}
