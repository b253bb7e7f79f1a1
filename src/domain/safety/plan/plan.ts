import type { Plan, PlannedProduct, Regimen } from '../../../types/plan.type';
import type { LocalDate } from '../../../types/primitive.type';
import type { DoseSlot } from '../../../types/schedule.type';
import type { Supplement } from '../../../types/supplement.type';
import { getMaxDecimal } from '../../common/decimal';
import { getRangeStartingOn, listDates } from '../../common/localDate';
import { isOngoing, listDueSlots } from '../../schedule/dueDays';
import { getPhaseSchedule } from '../../schedule/phases';
import { sumUnits } from '../../schedule/schedule';
import {
  getLatestRevision,
  getRevisionOnDate,
} from '../../supplements/revisions';
import { listSubstanceIds } from '../substances/substances';

/** Long enough to hold a dose of a 365-day interval. */
export const PLAN_DAY_COUNT = 366;

export function listPlanDates(today: LocalDate): LocalDate[] {
  return listDates(getRangeStartingOn(today, PLAN_DAY_COUNT));
}

function createRegimen(
  supplement: Supplement,
  date: LocalDate,
  doseSlots: DoseSlot[],
): Regimen {
  const revision = getRevisionOnDate(supplement, date);
  if (!revision.schedule) {
    throw new Error(`Supplement "${supplement.id}" has no schedule on ${date}`);
  }
  const units = sumUnits(doseSlots);
  return {
    supplement,
    revision,
    units,
    schedule: getPhaseSchedule(revision.schedule, date),
    doseSlots,
    dayIndexes: [],
  };
}

/** True when `supplement` has the same slots on `date` and on every later date. */
function isConstantFrom(supplement: Supplement, date: LocalDate): boolean {
  const { effectiveFrom, effectiveUntil, schedule } =
    getLatestRevision(supplement);
  return (
    effectiveFrom <= date &&
    effectiveUntil === null &&
    schedule?.type === 'daily' &&
    schedule.startDate <= date &&
    schedule.endDate === null &&
    !schedule.laterPhases &&
    supplement.pauses.every(({ endDate }) => endDate !== null && endDate < date)
  );
}

function listRegimens(
  supplement: Supplement,
  dates: readonly LocalDate[],
): Regimen[] {
  const [today] = dates;
  if (today && isConstantFrom(supplement, today)) {
    const regimen = createRegimen(
      supplement,
      today,
      listDueSlots(supplement, today),
    );
    return [{ ...regimen, dayIndexes: [...dates.keys()] }];
  }
  const regimensByFirstSlot = new Map<DoseSlot, Regimen>();
  dates.forEach((date, dayIndex) => {
    const doseSlots = listDueSlots(supplement, date);
    const firstSlot = doseSlots[0];
    if (firstSlot) {
      const regimen =
        regimensByFirstSlot.get(firstSlot) ??
        createRegimen(supplement, date, doseSlots);
      regimen.dayIndexes.push(dayIndex);
      regimensByFirstSlot.set(firstSlot, regimen);
    }
  });
  return [...regimensByFirstSlot.values()];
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

/** Null when `supplement` is neither due on one of `dates` nor in use as needed. */
export function projectSupplement(
  supplement: Supplement,
  dates: readonly LocalDate[],
): PlannedProduct | null {
  const [today] = dates;
  if (today === undefined || !isOngoing(supplement, today)) {
    return null;
  }
  const product = createUnscheduledProduct(supplement);
  if (!product.revision.schedule) {
    return product;
  }
  const regimens = listRegimens(supplement, dates);
  const units = regimens
    .map(regimen => regimen.units)
    .reduce(getMaxDecimal, '0');
  return regimens.length > 0 ? { ...product, units, regimens } : null;
}

export function buildPlan(
  supplements: readonly Supplement[],
  today: LocalDate,
): Plan {
  const dates = listPlanDates(today);
  return {
    dates,
    products: supplements.flatMap(
      supplement => projectSupplement(supplement, dates) ?? [],
    ),
  };
}

/** `plan` as it would be after saving `supplements`, each in place of its stored version. */
export function replaceInPlan(
  { dates, products }: Plan,
  supplements: readonly Supplement[],
): Plan {
  const replacedIds = supplements.map(({ id }) => id);
  return {
    dates,
    products: [
      ...products.filter(
        ({ supplement }) => !replacedIds.includes(supplement.id),
      ),
      ...supplements.flatMap(
        supplement => projectSupplement(supplement, dates) ?? [],
      ),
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

export function getPlanDate({ dates }: Plan, dayIndex: number): LocalDate {
  const date = dates[dayIndex];
  if (date === undefined) {
    throw new Error(`dayIndex ${dayIndex} is outside the plan`);
  }
  return date;
}
