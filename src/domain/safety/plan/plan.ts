import type { Plan, PlannedProduct, Regimen } from '../../../types/plan.type';
import type { LocalDate } from '../../../types/primitive.type';
import type { DoseSlot } from '../../../types/schedule.type';
import type { Supplement } from '../../../types/supplement.type';
import { getMaxDecimal } from '../../common/decimal';
import { addDays } from '../../common/localDate';
import { isOngoing } from '../../schedule/dueDays';
import { listDueSpans, type DueSpan } from '../../schedule/dueSpans';
import { getPhaseSchedule } from '../../schedule/phases';
import { sumUnits } from '../../schedule/schedule';
import { getLatestRevision } from '../../supplements/revisions';
import { listSubstanceIds } from '../substances/substances';

/** Long enough to hold a dose of a 365-day interval. */
export const PLAN_DAY_COUNT = 366;

function createRegimen(
  supplement: Supplement,
  { startDate, revision, doseSlots, dayIndexes }: DueSpan,
): Regimen {
  if (!revision.schedule) {
    throw new Error(
      `Supplement "${supplement.id}" has no schedule on ${startDate}`,
    );
  }
  return {
    supplement,
    revision,
    units: sumUnits(doseSlots),
    schedule: getPhaseSchedule(revision.schedule, startDate),
    doseSlots,
    dayIndexes,
  };
}

/** A phase that a pause interrupts is one regimen. */
function listRegimens(supplement: Supplement, today: LocalDate): Regimen[] {
  const regimens: Regimen[] = [];
  for (const span of listDueSpans(supplement, today, PLAN_DAY_COUNT)) {
    const regimen = regimens.find(
      ({ doseSlots }) => doseSlots === span.doseSlots,
    );
    if (regimen) {
      regimen.dayIndexes.push(...span.dayIndexes);
    } else {
      regimens.push(createRegimen(supplement, span));
    }
  }
  return regimens;
}

/** One serving of `supplement`, on no particular day. */
export function createUnscheduledProduct(
  supplement: Supplement,
): PlannedProduct {
  const revision = getLatestRevision(supplement);
  const substanceIds = listSubstanceIds(supplement.name, revision);
  return {
    supplement,
    revision,
    units: revision.servingSize,
    substanceIds,
    regimens: [],
  };
}

/** Null when `supplement` is neither due within the plan nor in use as needed. */
export function projectSupplement(
  supplement: Supplement,
  today: LocalDate,
): PlannedProduct | null {
  if (!isOngoing(supplement, today)) {
    return null;
  }
  const product = createUnscheduledProduct(supplement);
  if (!product.revision.schedule) {
    return product;
  }
  const regimens = listRegimens(supplement, today);
  const units = regimens
    .map(regimen => regimen.units)
    .reduce(getMaxDecimal, '0');
  return regimens.length > 0 ? { ...product, units, regimens } : null;
}

export function buildPlan(
  supplements: readonly Supplement[],
  today: LocalDate,
): Plan {
  return {
    today,
    products: supplements.flatMap(
      supplement => projectSupplement(supplement, today) ?? [],
    ),
  };
}

/** `plan` as it would be after saving `supplements`, each in place of its stored version. */
export function replaceInPlan(
  { today, products }: Plan,
  supplements: readonly Supplement[],
): Plan {
  const replacedIds = supplements.map(({ id }) => id);
  return {
    today,
    products: [
      ...products.filter(
        ({ supplement }) => !replacedIds.includes(supplement.id),
      ),
      ...buildPlan(supplements, today).products,
    ],
  };
}

export function isAsNeeded({ regimens }: PlannedProduct): boolean {
  return regimens.length === 0;
}

/** The slots of every regimen of `product`. */
export function listProductSlots({ regimens }: PlannedProduct): DoseSlot[] {
  return regimens.flatMap(({ doseSlots }) => doseSlots);
}

export function getPlanDate({ today }: Plan, dayIndex: number): LocalDate {
  return addDays(today, dayIndex);
}
