import ruleRows from '../../../data/interactionRules.json';
import type { Plan, PlannedProduct } from '../../../types/plan.type';
import type { Decimal } from '../../../types/primitive.type';
import type { GapRule, InteractionRule } from '../../../types/timing.type';
import { isGreaterThan, isZero, multiplyByRatio } from '../../common/decimal';
import { getNutrientIntake } from '../../nutrients/nutrientTotals';

/** In order of priority. */
export const INTERACTION_RULES = ruleRows as InteractionRule[];

export function isGapRule(rule: InteractionRule): rule is GapRule {
  return (
    rule.kind === 'separate' &&
    rule.otherSubstanceId !== null &&
    rule.minGapHours !== null
  );
}

export const GAP_RULES = INTERACTION_RULES.filter(isGapRule);

/** Two doses may be this much closer than a rule's gap without a conflict. */
export const GAP_TOLERANCE_MINUTES = 15;

/** Two products that `rule` keeps apart. `first` has its substance, and `second` the other one. */
export interface GapPair {
  /** The same for every pair of these two products. */
  findingId: string;
  rule: GapRule;
  first: PlannedProduct;
  second: PlannedProduct;
  /** The smallest dose of `first` to which the rule applies. */
  minUnits: Decimal;
}

/** `product` is one of the two products of `pair`. */
export function getOtherProduct(
  { first, second }: GapPair,
  product: PlannedProduct,
): PlannedProduct {
  return first === product ? second : first;
}

/** The smallest dose of `product` to which `rule` applies. Null when it applies to none. */
function findMinUnits(
  product: PlannedProduct,
  { substanceId, minAmount }: InteractionRule,
): Decimal | null {
  if (!product.substanceIds.includes(substanceId)) {
    return null;
  }
  if (minAmount === null) {
    return '0';
  }
  const { servingSize } = product.revision;
  const servingAmount = getNutrientIntake(
    [{ ...product, units: servingSize }],
    substanceId,
  ).intakeTowardTarget;
  return isZero(servingAmount)
    ? null
    : multiplyByRatio(minAmount, servingSize, servingAmount);
}

/** True when `units` of `product` hold enough of the rule's own substance. */
export function matchesRule(
  product: PlannedProduct,
  units: Decimal,
  rule: InteractionRule,
): boolean {
  const minUnits = findMinUnits(product, rule);
  return minUnits !== null && !isGreaterThan(minUnits, units);
}

/** The highest-priority `withFood` rule that applies to `units` of `product`. */
export function findFoodRule(
  product: PlannedProduct,
  units: Decimal,
): InteractionRule | undefined {
  return INTERACTION_RULES.find(
    rule => rule.kind === 'withFood' && matchesRule(product, units, rule),
  );
}

/** In order of rule priority, whatever the products' times. */
export function listGapPairs({ products }: Plan): GapPair[] {
  return GAP_RULES.flatMap(rule => {
    const otherProducts = products.filter(({ substanceIds }) =>
      substanceIds.includes(rule.otherSubstanceId),
    );
    return products.flatMap(first => {
      const minUnits = findMinUnits(first, rule);
      if (minUnits === null) {
        return [];
      }
      return otherProducts
        .filter(second => second !== first)
        .map(second => {
          const ids = [first.supplement.id, second.supplement.id].sort();
          return {
            findingId: `timing:${ids.join(':')}`,
            rule,
            first,
            second,
            minUnits,
          };
        });
    });
  });
}
