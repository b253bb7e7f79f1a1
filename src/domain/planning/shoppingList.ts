import { sortBy } from 'es-toolkit/array';
import type { Decimal } from '../../types/primitive.type';
import type { Pack } from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import {
  divideRoundingUp,
  multiplyDecimals,
  sumDecimals,
} from '../common/decimal';
import { getRangeStartingOn, toDayNumber } from '../common/localDate';
import { isOngoing } from '../schedule/dueDays';
import {
  findDepletion,
  isStockLow,
  type StockForecastInput,
} from '../stock/stockForecast';
import { getLatestRevision } from '../supplements/revisions';
import {
  getForecastInput,
  listDemands,
  type PlanSource,
  type Shortage,
} from './plannedDoses';

export const DEFAULT_SHOPPING_DAY_COUNT = 30;

/** A whole number of packs. */
export interface Order {
  pack: Pack;
  packCount: number;
  units: Decimal;
  cost: Decimal | null;
}

export interface ShoppingItem {
  supplement: Supplement;
  /** Null for an as-needed supplement, which is listed when its stock is low. */
  shortage: Shortage | null;
  /** Null when the pack size is unknown. */
  order: Order | null;
}

function createOrder(pack: Pack, shortage: Shortage | null): Order {
  const packCount = shortage
    ? divideRoundingUp(shortage.missingUnits, pack.units)
    : 1;
  return {
    pack,
    packCount,
    units: multiplyDecimals(pack.units, String(packCount)),
    cost: pack.price && multiplyDecimals(pack.price, String(packCount)),
  };
}

/** True when stock runs out within the `dayCount` days that start today, or is low for an as-needed supplement. */
export function needsReorder(
  input: StockForecastInput,
  dayCount: number,
): boolean {
  return getLatestRevision(input.supplement).schedule
    ? findDepletion(input, dayCount - 1) !== null
    : isStockLow(input);
}

/** By depletion date and then by name, with as-needed supplements last. */
export function sortShoppingItems(
  items: readonly ShoppingItem[],
): ShoppingItem[] {
  return sortBy(items, [
    ({ shortage }) =>
      shortage ? toDayNumber(shortage.depletionDate) : Infinity,
    ({ supplement }) => supplement.name.toLowerCase(),
    ({ supplement }) => supplement.id,
  ]);
}

/** What runs out within the `dayCount` days that start today, and the packs that cover those days. */
export function listShoppingItems(
  source: PlanSource,
  dayCount: number,
): ShoppingItem[] {
  const supplements = source.supplements.filter(supplement => {
    const input = getForecastInput(source, supplement);
    return input !== null && needsReorder(input, dayCount);
  });
  const range = getRangeStartingOn(source.today, dayCount);
  const items = listDemands({ ...source, supplements }, range).map(
    ({ supplement, shortage }) => {
      const pack = source.stocks[supplement.id]?.pack;
      return {
        supplement,
        shortage,
        order: pack ? createOrder(pack, shortage) : null,
      };
    },
  );
  return sortShoppingItems(items);
}

/** The cost of the items that have a price, and whether all do. Null when none does. */
export function getOrderTotal(
  items: readonly ShoppingItem[],
): { cost: Decimal; isComplete: boolean } | null {
  const costs = items.flatMap(({ order }) => order?.cost ?? []);
  return costs.length > 0
    ? { cost: sumDecimals(costs), isComplete: costs.length === items.length }
    : null;
}

/** The supplements in use that cannot be forecast, because their stock is not counted. */
export function listUncountedSupplements({
  supplements,
  stocks,
  today,
}: PlanSource): Supplement[] {
  return supplements.filter(
    supplement =>
      isOngoing(supplement, today) &&
      stocks[supplement.id]?.stockUnits === null,
  );
}
