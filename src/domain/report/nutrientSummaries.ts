import { groupBy, uniq, uniqBy } from 'es-toolkit/array';
import type {
  Intake,
  LimitExcess,
  Nutrient,
  NutrientLimit,
  NutrientReference,
  NutrientTotal,
  ReferenceLookup,
} from '../../types/nutrient.type';
import type { Decimal, LocalDate } from '../../types/primitive.type';
import { getMaxDecimal, isGreaterThan } from '../common/decimal';
import { getDailyAverage, isOverLimit } from '../nutrients/nutrientTotals';

export interface DayTotals {
  date: LocalDate;
  /** Of what was taken, against the references of `date`. Only nutrients with intake. */
  totals: NutrientTotal[];
}

export interface NutrientSummary {
  nutrient: Nutrient;
  /** The distinct ones of the range, in chronological order. */
  targets: NonNullable<NutrientReference['target']>[];
  limits: NutrientLimit[];
  /** Over the finished days. Null when there is none. */
  average: Intake | null;
  highestIntake: Decimal;
  highestLimitIntake: Decimal;
  /** The finished days that reached their own target. */
  targetDayCount: number;
  /** One per day above its own limit, today included. */
  excesses: LimitExcess[];
}

function reachesTarget({ target, intakeTowardTarget }: NutrientTotal): boolean {
  return target !== null && !isGreaterThan(target.amount, intakeTowardTarget);
}

function groupByNutrient<Item extends NutrientReference>(
  items: readonly Item[],
): Partial<Record<string, Item[]>> {
  return groupBy(items, ({ nutrient }) => nutrient.id);
}

/** One summary per nutrient that was taken on any of `days`. */
export function summarizeNutrients(
  days: readonly DayTotals[],
  getReferences: ReferenceLookup,
  today: LocalDate,
): NutrientSummary[] {
  const finishedDays = days.filter(({ date }) => date < today);
  const allTotals = groupByNutrient(days.flatMap(day => day.totals));
  const finishedTotals = groupByNutrient(
    finishedDays.flatMap(day => day.totals),
  );
  const allReferences = groupByNutrient(
    uniq(days.map(({ date }) => getReferences(date))).flat(),
  );

  return getReferences(today).flatMap(reference => {
    const { nutrient } = reference;
    const totals = allTotals[nutrient.id];
    if (!totals) {
      return [];
    }
    const averagedTotals = finishedTotals[nutrient.id] ?? [];
    const references = allReferences[nutrient.id] ?? [];
    return {
      nutrient,
      targets: uniqBy(
        references.flatMap(({ target }) => target ?? []),
        ({ amount }) => amount,
      ),
      limits: uniqBy(
        references.flatMap(({ limit }) => limit ?? []),
        ({ amount }) => amount,
      ),
      average:
        finishedDays.length > 0
          ? getDailyAverage(reference, averagedTotals, finishedDays.length)
          : null,
      highestIntake: totals
        .map(total => total.intakeTowardTarget)
        .reduce(getMaxDecimal),
      highestLimitIntake: totals
        .map(total => total.intakeTowardUpperLimit)
        .reduce(getMaxDecimal),
      targetDayCount: averagedTotals.filter(reachesTarget).length,
      excesses: totals.filter(isOverLimit),
    };
  });
}
