import { CATALOG_ITEMS } from '../../src/domain/catalog';
import { addDays, toDayNumber } from '../../src/domain/localDate';
import { readClock } from '../../src/store/thunks/clockThunks';
import type { Clock } from '../../src/types/services.type';
import type { UserData } from '../../src/types/userData.type';
import {
  createCatalogSupplement,
  type SupplementRecipe,
} from './createCatalogSupplement';
import { simulateUsage } from './simulateUsage';

const SUPPLEMENT_COUNT = 40;
const HISTORY_DAY_COUNT = 3652;
const SKIP_PERIOD_DAYS = 47;
const TIMES = ['07:00', '08:00', '12:30', '16:00', '19:00', '21:30'];
const PATTERNS: SupplementRecipe['pattern'][] = [
  { type: 'daily' },
  { type: 'weekdays', weekdays: [1, 3, 5] },
  { type: 'daily' },
  { type: 'interval', intervalDays: 2 },
  { type: 'cycle', cycleOnDays: 21, cycleOffDays: 7 },
];

/** Forty supplements, spread over the catalog, taken for ten years. */
export function createLargeScenario(clock: Clock): UserData {
  const startDate = addDays(readClock(clock).now.date, -HISTORY_DAY_COUNT);
  const stride = Math.floor(CATALOG_ITEMS.length / SUPPLEMENT_COUNT);
  const supplements = CATALOG_ITEMS.filter(
    (_item, index) => index % stride === 0,
  )
    .slice(0, SUPPLEMENT_COUNT)
    .map(({ id }, index) => {
      const timeIndex = index % TIMES.length;
      const recipe = {
        catalogId: id,
        times: TIMES.slice(timeIndex, timeIndex + 1),
        pattern: PATTERNS[index % PATTERNS.length],
      };
      return createCatalogSupplement(recipe, startDate);
    });
  return simulateUsage(supplements, clock, {
    getStatus: ({ plannedDate, time }) =>
      time === '16:00' && toDayNumber(plannedDate) % SKIP_PERIOD_DAYS === 0
        ? 'skipped'
        : 'taken',
  });
}
