import { sortBy, uniqBy } from 'es-toolkit/array';
import type { ExcessFinding, SafetyContext } from '../../../types/finding.type';
import type { NutrientReference } from '../../../types/nutrient.type';
import type { Plan, PlannedProduct } from '../../../types/plan.type';
import type { Portion } from '../../../types/timing.type';
import { sumDecimals } from '../../common/decimal';
import {
  getNutrientIntake,
  getNutrientTotal,
  isOverLimit,
  listLimitContributors,
  listNutrientTotals,
} from '../../nutrients/nutrientTotals';
import { getPlanDate, isAsNeeded } from '../plan/plan';
import {
  findLastDayIndexAbove,
  getLongRunAverage,
  isDaily,
  listRegimensOnDay,
  projectNutrient,
  type NutrientProjection,
} from '../plan/plannedIntake';
import { fingerprintLifeStage } from './lifeStageFindings';

/** One portion per product that counts toward the nutrient's limit, the largest part first. */
export function listContributions(
  portions: readonly Portion[],
  nutrientId: string,
): Portion[] {
  const getAmount = (portion: Portion): number =>
    Number(getNutrientIntake([portion], nutrientId).intakeTowardUpperLimit);
  const contributions = uniqBy(portions, ({ revision }) => revision).map(
    ({ supplement, revision }) => ({
      supplement,
      revision,
      units: sumDecimals(
        portions
          .filter(portion => portion.revision === revision)
          .map(({ units }) => units),
      ),
    }),
  );
  return sortBy(
    contributions.filter(portion => getAmount(portion) > 0),
    [portion => -getAmount(portion)],
  );
}

function findPlannedExcess(
  plan: Plan,
  { regimens, dailyAmounts, dayIndex, dayRegimens }: NutrientProjection,
  reference: NutrientReference,
  fingerprint: string,
): ExcessFinding | null {
  const nutrientId = reference.nutrient.id;
  const excess = getNutrientTotal(dayRegimens, reference);
  if (!isOverLimit(excess)) {
    return null;
  }
  const isEveryDay = dayIndex === 0 && dayRegimens.every(isDaily);
  const lastDayIndex = findLastDayIndexAbove(
    regimens,
    dailyAmounts,
    excess.limit.amount,
  );
  return {
    kind: 'excess',
    id: `excess:${nutrientId}`,
    level: 'review',
    portions: listContributions(dayRegimens, nutrientId),
    fingerprint,
    cause: 'plan',
    excess,
    date: isEveryDay ? null : getPlanDate(plan, dayIndex),
    lastDate: lastDayIndex === null ? null : getPlanDate(plan, lastDayIndex),
    contributorIds: listLimitContributors(regimens, nutrientId).map(
      ({ id }) => id,
    ),
    todayAmount: getNutrientIntake(listRegimensOnDay(regimens, 0), nutrientId)
      .intakeTowardUpperLimit,
    averageAmount: getLongRunAverage(regimens, reference)
      .intakeTowardUpperLimit,
  };
}

/** What one serving of an as-needed product would do on the plan's highest day. It warns once it is logged. */
function findAsNeededExcess(
  product: PlannedProduct,
  { dayRegimens }: NutrientProjection,
  reference: NutrientReference,
  fingerprint: string,
): ExcessFinding | null {
  const nutrientId = reference.nutrient.id;
  if (listLimitContributors([product], nutrientId).length === 0) {
    return null;
  }
  const dayPortions = [...dayRegimens, product];
  const excess = getNutrientTotal(dayPortions, reference);
  if (!isOverLimit(excess)) {
    return null;
  }
  const portions = sortBy(listContributions(dayPortions, nutrientId), [
    ({ supplement }) => Number(supplement !== product.supplement),
  ]);
  return {
    kind: 'excess',
    id: `excess:${nutrientId}:${product.supplement.id}`,
    level: 'note',
    portions,
    fingerprint,
    cause: 'asNeeded',
    excess,
    date: null,
    lastDate: null,
    contributorIds: portions.map(({ supplement }) => supplement.id),
    todayAmount: '0',
    averageAmount: '0',
  };
}

/** The limits that the plan passes on any of its days. */
export function listExcessFindings(
  plan: Plan,
  context: SafetyContext,
): ExcessFinding[] {
  const fingerprint = fingerprintLifeStage(context);
  const asNeededProducts = plan.products.filter(isAsNeeded);
  const allPortions = [
    ...plan.products.flatMap(({ regimens }) => regimens),
    ...asNeededProducts,
  ];
  // Most nutrients stay under their limit even if everything were taken on one day.
  return listNutrientTotals(
    allPortions,
    context.references.filter(({ limit }) => limit !== null),
  )
    .filter(isOverLimit)
    .flatMap(reference => {
      const projection = projectNutrient(plan, reference.nutrient.id);
      return [
        findPlannedExcess(plan, projection, reference, fingerprint),
        ...asNeededProducts.map(product =>
          findAsNeededExcess(product, projection, reference, fingerprint),
        ),
      ];
    })
    .filter(finding => finding !== null);
}
