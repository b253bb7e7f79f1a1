import { sortBy } from 'es-toolkit/array';
import type { Decimal } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import {
  isZero,
  multiplyByRatio,
  roundDecimal,
  sumDecimals,
} from '../common/decimal';
import { getRangeStartingOn } from '../common/localDate';
import { sumUnits } from '../schedule/schedule';
import { listPlannedDoses, type PlanSource } from './plannedDoses';

export const COST_DAY_COUNT = 30;

export interface SupplementCost {
  supplement: Supplement;
  units: Decimal;
  /** Null without a price. */
  cost: Decimal | null;
}

export interface MonthlyCost {
  /** The sum of the rounded `items`, so that the displayed figures add up. */
  total: Decimal;
  /** The supplements with a dose in the period: highest cost first, and those without a price last. */
  items: SupplementCost[];
}

/**
 * The cost of the doses that are planned for the 30 days that start today. It
 * includes today's logged slots, so that logging does not change it.
 */
export function getMonthlyCost(
  { supplements, stocks, today }: PlanSource,
  fractionDigitCount: number,
): MonthlyCost {
  const range = getRangeStartingOn(today, COST_DAY_COUNT);
  const items = supplements
    .map(supplement => {
      const units = sumUnits(listPlannedDoses(supplement, range, []));
      const pack = stocks[supplement.id]?.pack;
      const cost = pack?.price
        ? roundDecimal(
            multiplyByRatio(units, pack.price, pack.units),
            fractionDigitCount,
          )
        : null;
      return { supplement, units, cost };
    })
    .filter(({ units }) => !isZero(units));
  return {
    total: sumDecimals(items.flatMap(({ cost }) => cost ?? [])),
    items: sortBy(items, [
      ({ cost }) => (cost === null ? Infinity : -Number(cost)),
    ]),
  };
}
