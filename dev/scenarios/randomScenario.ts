import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { CATALOG_ITEMS } from '../../src/domain/catalog/catalog';
import { addDays } from '../../src/domain/common/localDate';
import { fromMinuteOfDay } from '../../src/domain/common/localTime';
import { KNOWN_MEDICINES } from '../../src/domain/safety/medicines/knownMedicines';
import { addPause } from '../../src/domain/schedule/pauses';
import { mapPhaseSlots } from '../../src/domain/schedule/phases';
import {
  addRevision,
  getLatestRevision,
} from '../../src/domain/supplements/revisions';
import { createId } from '../../src/helpers/id.helper';
import { readClock } from '../../src/store/thunks/clockThunks';
import type { Decimal, LocalDate } from '../../src/types/primitive.type';
import type { Clock } from '../../src/types/services.type';
import type { Supplement } from '../../src/types/supplement.type';
import type { UserData } from '../../src/types/userData.type';
import { schedulePatternArbitrary } from '../../test/scheduleArbitraries';
import { createCatalogSupplement } from './createCatalogSupplement';
import { simulateUsage, type UsagePattern } from './simulateUsage';

export interface ScenarioSize {
  supplementCount: number;
  historyDayCount: number;
}

/** Made `dayOffset` days after the supplement's start. */
type SupplementChange = { dayOffset: number } & (
  { pauseDayCount: number } | { units: Decimal }
);

const MIN_DAYS_PER_CHANGE = 30;
const SKIPPED_PERCENT = 3;
const UNLOGGED_PERCENT = 3;
const EXTRA_DOSE_PERCENT = 2;
/** A prime, so that the repeating samples align with no schedule. */
const PERCENT_SAMPLE_COUNT = 997;
const HALF_HOURS = range(6 * 60, 23 * 60, 30).map(fromMinuteOfDay);

const sizeArbitrary: fc.Arbitrary<ScenarioSize> = fc.record({
  supplementCount: fc.integer({ min: 1, max: 40 }),
  historyDayCount: fc.nat(5 * 365),
});

const timesArbitrary = fc.subarray(HALF_HOURS, { maxLength: 3 });

const laterPatternArbitrary = fc
  .tuple(schedulePatternArbitrary, fc.integer({ min: 1, max: 365 }))
  .map(([pattern, startsAfterDays]) => ({ ...pattern, startsAfterDays }));

const optionsArbitrary = fc.record({
  catalogId: fc.constantFrom(...CATALOG_ITEMS.map(({ id }) => id)),
  times: timesArbitrary,
  pattern: schedulePatternArbitrary,
  laterPattern: fc.option(laterPatternArbitrary, { freq: 2, nil: undefined }),
  withFood: fc.boolean(),
});

const medicinesArbitrary = fc.uniqueArray(
  fc
    .tuple(fc.constantFrom(...KNOWN_MEDICINES), timesArbitrary)
    .map(([{ name }, times]) => ({ id: createId(), name, alias: null, times })),
  { maxLength: 5, selector: ({ name }) => name },
);

const percentsArbitrary = fc.array(fc.nat(99), {
  minLength: PERCENT_SAMPLE_COUNT,
  maxLength: PERCENT_SAMPLE_COUNT,
});

function applyChange(
  supplement: Supplement,
  change: SupplementChange,
): Supplement {
  const date = addDays(supplement.addedOn, change.dayOffset);
  const reading = { now: { date, time: '00:00' }, timestamp: Date.parse(date) };
  if ('pauseDayCount' in change) {
    const endDate = addDays(date, change.pauseDayCount - 1);
    return addPause(supplement, { startDate: date, endDate }, reading);
  }
  const { schedule } = getLatestRevision(supplement);
  const changedSchedule =
    schedule &&
    mapPhaseSlots(schedule, doseSlots =>
      doseSlots.map(doseSlot => ({ ...doseSlot, units: change.units })),
    );
  return addRevision(supplement, { schedule: changedSchedule }, reading);
}

/** A supplement that started `dayCount` days before `today`, with its pauses and edits since. */
function createSupplementArbitrary(
  today: LocalDate,
  dayCount: number,
): fc.Arbitrary<Supplement> {
  const dayOffset = fc.nat(dayCount);
  const changesArbitrary = fc.array<SupplementChange>(
    fc.oneof(
      fc.record({ dayOffset, pauseDayCount: fc.integer({ min: 1, max: 21 }) }),
      fc.record({ dayOffset, units: fc.constantFrom('0.5', '1', '2') }),
    ),
    { maxLength: Math.ceil(dayCount / MIN_DAYS_PER_CHANGE), size: 'max' },
  );
  return fc
    .tuple(optionsArbitrary, changesArbitrary)
    .map(([options, changes]) =>
      sortBy(changes, ['dayOffset']).reduce(
        applyChange,
        createCatalogSupplement(options, addDays(today, -dayCount)),
      ),
    );
}

/** `percents` are random integers from 0 to 99, which are used in rotation. */
function createUsagePattern(percents: readonly number[]): UsagePattern {
  let drawCount = 0;
  const drawBoolean = (truePercent: number): boolean =>
    (percents[drawCount++ % percents.length] ?? 0) < truePercent;
  return {
    getStatus: () => {
      if (drawBoolean(UNLOGGED_PERCENT)) {
        return 'pending';
      }
      return drawBoolean(SKIPPED_PERCENT) ? 'skipped' : 'taken';
    },
    takesExtraDose: () => drawBoolean(EXTRA_DOSE_PERCENT),
  };
}

function createUserDataArbitrary(
  clock: Clock,
  { supplementCount, historyDayCount }: ScenarioSize,
): fc.Arbitrary<UserData> {
  const today = readClock(clock).now.date;
  const supplementsArbitrary = fc.array(
    fc
      .oneof(fc.constant(historyDayCount), fc.nat(historyDayCount))
      .chain(dayCount => createSupplementArbitrary(today, dayCount)),
    { minLength: supplementCount, maxLength: supplementCount },
  );
  return fc
    .tuple(medicinesArbitrary, percentsArbitrary, supplementsArbitrary)
    .map(([medicines, percents, supplements]) => {
      const usagePattern = createUsagePattern(percents);
      const userData = simulateUsage(supplements, clock, usagePattern);
      return { ...userData, profile: { ...userData.profile, medicines } };
    });
}

/** `seed` and `clock` determine everything but the ids. `size` replaces the random one. */
export function createRandomScenario(
  clock: Clock,
  seed: number,
  size?: ScenarioSize,
): UserData {
  const [userData] = fc.sample(
    sizeArbitrary.chain(randomSize =>
      createUserDataArbitrary(clock, size ?? randomSize),
    ),
    { seed, numRuns: 1, unbiased: true },
  );
  if (!userData) {
    throw new Error(`fast-check returned no sample for seed ${seed}`);
  }
  return userData;
}
