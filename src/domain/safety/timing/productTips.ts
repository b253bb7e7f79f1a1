import type { Plan, PlannedProduct } from '../../../types/plan.type';
import type { Decimal } from '../../../types/primitive.type';
import type { Supplement } from '../../../types/supplement.type';
import type { InteractionRule, TimingTip } from '../../../types/timing.type';
import { getMaxDecimal } from '../../common/decimal';
import {
  createUnscheduledProduct,
  isAsNeeded,
  listProductSlots,
} from '../plan/plan';
import { findFoodRule, INTERACTION_RULES, matchesRule } from './timingRules';

function getLargestDoseUnits(product: PlannedProduct): Decimal {
  return isAsNeeded(product)
    ? product.units
    : listProductSlots(product)
        .map(({ units }) => units)
        .reduce(getMaxDecimal);
}

function matchesLargestDose(
  product: PlannedProduct,
  rule: InteractionRule,
): boolean {
  return (
    product.substanceIds.includes(rule.substanceId) &&
    matchesRule(product, getLargestDoseUnits(product), rule)
  );
}

function matchesPair(
  first: PlannedProduct,
  second: PlannedProduct,
  rule: InteractionRule,
): boolean {
  return (
    rule.otherSubstanceId !== null &&
    second.substanceIds.includes(rule.otherSubstanceId) &&
    matchesLargestDose(first, rule)
  );
}

/**
 * Every tip for `supplement`, whatever its times, with at most one food hint.
 * A `separate` rule between two products needs the other one in `plan`.
 */
export function listSupplementTips(
  supplement: Supplement,
  plan: Plan,
): TimingTip[] {
  const product =
    plan.products.find(planned => planned.supplement.id === supplement.id) ??
    createUnscheduledProduct(supplement);
  const otherProducts = plan.products.filter(other => other !== product);
  const foodRule = findFoodRule(product, getLargestDoseUnits(product));

  return INTERACTION_RULES.flatMap(rule => {
    if (rule.kind === 'withFood') {
      return rule === foodRule ? [{ rule, otherNames: [] }] : [];
    }
    const otherNames = otherProducts
      .filter(
        other =>
          matchesPair(product, other, rule) ||
          matchesPair(other, product, rule),
      )
      .map(other => other.supplement.name);
    const appliesAlone =
      (rule.kind === 'together' || rule.otherSubstanceId === null) &&
      matchesLargestDose(product, rule);
    return appliesAlone || otherNames.length > 0 ? [{ rule, otherNames }] : [];
  });
}
