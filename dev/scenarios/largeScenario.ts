import { CATALOG_ITEMS } from '../../src/domain/catalog/catalog';
import { addDays, toDayNumber } from '../../src/domain/common/localDate';
import { readClock } from '../../src/store/thunks/clockThunks';
import type { LocalDate } from '../../src/types/primitive.type';
import type { Clock } from '../../src/types/services.type';
import type { Supplement } from '../../src/types/supplement.type';
import type { UserData } from '../../src/types/userData.type';
import {
  createCatalogSupplement,
  type SupplementFixtureOptions,
} from './createCatalogSupplement';
import { SAMPLE_SUPPLEMENT_OPTIONS } from './sampleScenario';
import { simulateUsage } from './simulateUsage';

const SUPPLEMENT_COUNT = 40;
const HISTORY_DAY_COUNT = 3652;
const SKIP_PERIOD_DAYS = 47;
const TIMES = ['07:00', '08:00', '12:30', '16:00', '19:00', '21:30'];
const PATTERNS: SupplementFixtureOptions['pattern'][] = [
  { type: 'daily' },
  { type: 'weekdays', weekdays: [1, 3, 5] },
  { type: 'daily' },
  { type: 'interval', intervalDays: 2 },
  { type: 'cycle', cycleOnDays: 21, cycleOffDays: 7 },
];

/** `count` catalog items that the sample does not have, spread evenly over the catalog. */
function createAdditionalOptions(count: number): SupplementFixtureOptions[] {
  const items = CATALOG_ITEMS.filter(
    ({ id }) =>
      !SAMPLE_SUPPLEMENT_OPTIONS.some(({ catalogId }) => catalogId === id),
  );
  const stride = Math.floor(items.length / count);
  return items
    .filter((_item, index) => index % stride === 0)
    .slice(0, count)
    .map(({ id }, index) => {
      const timeIndex = index % TIMES.length;
      return {
        catalogId: id,
        times: TIMES.slice(timeIndex, timeIndex + 1),
        pattern: PATTERNS[index % PATTERNS.length],
      };
    });
}

export function createLargeSupplementList(startDate: LocalDate): Supplement[] {
  return [
    ...SAMPLE_SUPPLEMENT_OPTIONS,
    ...createAdditionalOptions(
      SUPPLEMENT_COUNT - SAMPLE_SUPPLEMENT_OPTIONS.length,
    ),
  ].map(options => createCatalogSupplement(options, startDate));
}

/** Forty supplements, taken for ten years. */
export function createLargeScenario(clock: Clock): UserData {
  const startDate = addDays(readClock(clock).now.date, -HISTORY_DAY_COUNT);
  const supplements = createLargeSupplementList(startDate);
  return simulateUsage(supplements, clock, {
    getStatus: ({ plannedDate, time }) =>
      time === '16:00' && toDayNumber(plannedDate) % SKIP_PERIOD_DAYS === 0
        ? 'skipped'
        : 'taken',
  });
}
