import { maxBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type {
  NutrientReference,
  NutrientTotal,
} from '../../../types/nutrient.type';
import type { Plan, PlannedProduct } from '../../../types/plan.type';
import { divideDecimals } from '../../common/decimal';
import {
  containsNutrient,
  getNutrientIntake,
  getNutrientTotal,
} from '../../nutrients/nutrientTotals';
import { listProductSlots } from '../plan/plan';
import { projectNutrient } from '../plan/plannedIntake';
import { findIngredient } from '../substances/substances';

/** The nutrient's amount in a day of `product`, or null when its label states none. */
export type TotalLookup = (
  product: PlannedProduct,
  substanceId: string,
) => NutrientTotal | null;

/**
 * Small amounts add up, but should not each raise a warning. So the largest source
 * of a nutrient counts with the plan's highest day, and the others with their own amount.
 */
export function createTotalLookup(
  plan: Plan,
  references: readonly NutrientReference[],
): TotalLookup {
  const findLargestSource = memoize((nutrientId: string) =>
    maxBy(
      plan.products.filter(({ substanceIds }) =>
        substanceIds.includes(nutrientId),
      ),
      product =>
        Number(getNutrientIntake([product], nutrientId).intakeTowardTarget),
    ),
  );
  const listHighestDay = memoize(
    (nutrientId: string) => projectNutrient(plan, nutrientId).dayRegimens,
  );
  return (product, substanceId) => {
    const reference = references.find(
      ({ nutrient }) => nutrient.id === substanceId,
    );
    if (!reference || !containsNutrient(product, substanceId)) {
      return null;
    }
    const otherSources =
      findLargestSource(substanceId) === product
        ? listHighestDay(substanceId).filter(
            ({ supplement }) => supplement !== product.supplement,
          )
        : [];
    return getNutrientTotal([product, ...otherSources], reference);
  };
}

function getDailyAmountText(
  product: PlannedProduct,
  substanceId: string,
): string {
  if (containsNutrient(product, substanceId)) {
    return getNutrientIntake([product], substanceId).intakeTowardTarget;
  }
  const { otherIngredients, servingSize } = product.revision;
  const ingredient = findIngredient(otherIngredients, substanceId);
  const servingCount = divideDecimals(product.units, servingSize);
  return `${servingCount}x${ingredient?.amount ?? ''}${ingredient?.unit ?? ''}`;
}

/** A fingerprint of how much of each substance a day of `product` holds. */
export function fingerprintAmounts(
  product: PlannedProduct,
  substanceIds: readonly string[],
): string {
  return uniq(substanceIds)
    .sort()
    .map(
      substanceId =>
        `${substanceId}=${getDailyAmountText(product, substanceId)}`,
    )
    .join();
}

/** A fingerprint of the planned times of `product`. */
export function fingerprintTimes(product: PlannedProduct): string {
  return uniq(listProductSlots(product).map(({ time }) => time))
    .sort()
    .join();
}
