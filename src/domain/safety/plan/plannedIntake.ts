import { sortBy, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type {
  Intake,
  NutrientReference,
  NutrientTotal,
} from '../../../types/nutrient.type';
import type { Plan, Regimen } from '../../../types/plan.type';
import type { Decimal, LocalDate } from '../../../types/primitive.type';
import type { Schedule } from '../../../types/schedule.type';
import type { Portion } from '../../../types/timing.type';
import { toDayNumber } from '../../common/localDate';
import {
  containsNutrient,
  getDailyAverage,
  getNutrientIntake,
  getNutrientTotal,
} from '../../nutrients/nutrientTotals';
import { getPeriodDayCount, matchesPattern } from '../../schedule/schedule';
import { getPlanDate, isAsNeeded, PLAN_DAY_COUNT } from './plan';

/** Far above the rounding error of a floating-point sum, and far below any label amount. */
const AMOUNT_TOLERANCE = 1e-7;

/** The regimens whose label lists the nutrient. */
export function listNutrientRegimens(
  { products }: Plan,
  nutrientId: string,
): Regimen[] {
  return products
    .filter(({ substanceIds }) => substanceIds.includes(nutrientId))
    .flatMap(({ regimens }) => regimens)
    .filter(regimen => containsNutrient(regimen, nutrientId));
}

export function listRegimensOnDay(
  regimens: readonly Regimen[],
  dayIndex: number,
): Regimen[] {
  return regimens.filter(({ dayIndexes }) => dayIndexes.includes(dayIndex));
}

/**
 * Each day's amount toward the limit, in floating point. It only serves to
 * choose a day, whose total is then summed in decimals.
 */
function estimateDailyAmounts(
  regimens: readonly Regimen[],
  nutrientId: string,
): number[] {
  const amounts = new Array<number>(PLAN_DAY_COUNT).fill(0);
  for (const regimen of regimens) {
    const amount = Number(
      getNutrientIntake([regimen], nutrientId).intakeTowardUpperLimit,
    );
    regimen.dayIndexes.forEach(dayIndex => {
      amounts[dayIndex] = (amounts[dayIndex] ?? 0) + amount;
    });
  }
  return amounts;
}

/** The first of the days with the largest amount. */
function findHighestDayIndex(dailyAmounts: readonly number[]): number {
  const highestAmount = Math.max(...dailyAmounts);
  return dailyAmounts.findIndex(
    amount => amount >= highestAmount - AMOUNT_TOLERANCE,
  );
}

/** Infinity when `regimen` is still due in the plan's last period. */
function getLastDayIndex({ dayIndexes, schedule }: Regimen): number {
  const dayIndex = dayIndexes.at(-1) ?? 0;
  return dayIndex + getPeriodDayCount(schedule) >= PLAN_DAY_COUNT
    ? Infinity
    : dayIndex;
}

/** The last day above `amount`. Null when the regimens of that day have no end. */
export function findLastDayIndexAbove(
  regimens: readonly Regimen[],
  dailyAmounts: readonly number[],
  amount: Decimal,
): number | null {
  const dayIndex = dailyAmounts.findLastIndex(
    dailyAmount => dailyAmount > Number(amount) + AMOUNT_TOLERANCE,
  );
  const hasEnd = listRegimensOnDay(regimens, dayIndex).some(
    regimen => getLastDayIndex(regimen) !== Infinity,
  );
  return hasEnd ? dayIndex : null;
}

/** The intake of `regimen`, spread over one whole period of its pattern. */
function getPeriodAverage(
  regimen: Regimen,
  reference: NutrientReference,
): Intake {
  const { schedule } = regimen;
  const periodDayCount = getPeriodDayCount(schedule);
  const dayIntake = getNutrientIntake([regimen], reference.nutrient.id);
  const startDayNumber = toDayNumber(schedule.startDate);
  const dueDayIndexes = range(periodDayCount).filter(dayIndex =>
    matchesPattern(schedule, dayIndex, startDayNumber + dayIndex),
  );
  return getDailyAverage(
    reference,
    dueDayIndexes.map(() => dayIntake),
    periodDayCount,
  );
}

/**
 * The long-run daily average. Regimens that follow each other are not added up:
 * the result is that of the time at which those that run together give the most.
 */
export function getLongRunAverage(
  regimens: readonly Regimen[],
  reference: NutrientReference,
): NutrientTotal {
  const spans = regimens.map(regimen => ({
    startIndex: regimen.dayIndexes[0] ?? 0,
    endIndex: getLastDayIndex(regimen),
    average: getPeriodAverage(regimen, reference),
  }));
  const totals = uniq(spans.map(span => span.startIndex)).map(dayIndex => {
    const averages = spans
      .filter(span => span.startIndex <= dayIndex && dayIndex <= span.endIndex)
      .map(span => span.average);
    return getDailyAverage(reference, averages, 1);
  });
  const sortedTotals = sortBy(totals, [
    total => Number(total.intakeTowardUpperLimit),
    total => Number(total.intakeTowardTarget),
  ]);
  return sortedTotals.at(-1) ?? getNutrientTotal([], reference);
}

export function isDaily({ schedule }: Regimen): boolean {
  return getPeriodDayCount(schedule) === 1;
}

export interface NutrientProjection {
  regimens: Regimen[];
  /** The result of `estimateDailyAmounts`. */
  dailyAmounts: number[];
  /** The day with the most of the nutrient toward its limit. */
  dayIndex: number;
  /** Those of `regimens` that are due on that day. */
  dayRegimens: Regimen[];
}

export function projectNutrient(
  plan: Plan,
  nutrientId: string,
): NutrientProjection {
  const regimens = listNutrientRegimens(plan, nutrientId);
  const dailyAmounts = estimateDailyAmounts(regimens, nutrientId);
  const dayIndex = findHighestDayIndex(dailyAmounts);
  const dayRegimens = listRegimensOnDay(regimens, dayIndex);
  return { regimens, dailyAmounts, dayIndex, dayRegimens };
}

interface OtherDaySource {
  portion: Portion;
  /** Null, like `nextDate`, for an as-needed product. */
  schedule: Schedule | null;
  nextDate: LocalDate | null;
}

/** What supplies the nutrient but is not due today: scheduled products by next date, then as-needed ones. */
export function listOtherDaySources(
  plan: Plan,
  nutrientId: string,
): OtherDaySource[] {
  const scheduledSources = listNutrientRegimens(plan, nutrientId).flatMap(
    regimen => {
      const [dayIndex = 0] = regimen.dayIndexes;
      return dayIndex > 0
        ? {
            portion: regimen,
            schedule: regimen.schedule,
            nextDate: getPlanDate(plan, dayIndex),
          }
        : [];
    },
  );
  const asNeededSources = plan.products
    .filter(
      product => isAsNeeded(product) && containsNutrient(product, nutrientId),
    )
    .map(portion => ({ portion, schedule: null, nextDate: null }));
  return [...sortBy(scheduledSources, ['nextDate']), ...asNeededSources];
}
