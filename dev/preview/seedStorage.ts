import { mapValues } from 'es-toolkit/object';
import { PURCHASE_KEY } from '../../src/storage/rowDescriptors';
import type { Rows } from '../../src/storage/rows';
import { serializeUserData } from '../../src/storage/serialization';
import { readClock } from '../../src/store/thunks/clockThunks';
import type { Purchase } from '../../src/types/purchase.type';
import type { Clock, KeyValueStorage } from '../../src/types/services.type';
import type { UserData } from '../../src/types/userData.type';
import { createEmptyUserData } from '../scenarios/createSampleProfile';
import { createLargeScenario } from '../scenarios/largeScenario';
import { createSampleScenario } from '../scenarios/sampleScenario';
import { createSixteenScenario } from '../scenarios/sixteenScenario';

/** Null is a fresh install. */
const SCENARIOS: Record<string, (clock: Clock) => UserData | null> = {
  'first-launch': () => null,
  'no-supplements': clock => createEmptyUserData(readClock(clock).now.date),
  sample: createSampleScenario,
  sixteen: createSixteenScenario,
  'large-dataset': createLargeScenario,
};

/** Rows that release 1.0.0 wrote, which the launch migrates. */
const VERSION_1_SCENARIO = 'version-1';
const RANDOM_SCENARIO = 'random';

async function createRows(
  scenario: string,
  seed: number,
  clock: Clock,
): Promise<Rows> {
  if (scenario === RANDOM_SCENARIO) {
    // Imported on demand, so that no other launch loads fast-check.
    const { createRandomScenario } =
      await import('../scenarios/randomScenario');
    return serializeUserData(createRandomScenario(clock, seed));
  }
  if (scenario === VERSION_1_SCENARIO) {
    return (await import('../../test/fixtures/version1PregnancyStorage.json'))
      .default;
  }
  const createUserData = SCENARIOS[scenario];
  if (!createUserData) {
    throw new Error(
      `Unknown scenario "${scenario}". Expected one of: ${[...Object.keys(SCENARIOS), VERSION_1_SCENARIO, RANDOM_SCENARIO].join(', ')}`,
    );
  }
  const userData = createUserData(clock);
  return userData ? serializeUserData(userData) : {};
}

/** Sets the cached unlock, and replaces the user data when `scenario` is given. */
export async function seedStorage(
  storage: KeyValueStorage,
  clock: Clock,
  {
    scenario,
    seed,
    isLocked,
  }: { scenario: string | null; seed: number; isLocked: boolean },
): Promise<void> {
  if (scenario !== null) {
    const rows = await createRows(scenario, seed, clock);
    await storage.removeMany(await storage.getAllKeys());
    await storage.setMany(rows);
  }
  const purchase: Purchase = {
    lifetimeUnlocked: !isLocked,
    verifiedAt: isLocked ? null : clock.getTimestamp(),
  };
  await storage.setMany({ [PURCHASE_KEY]: JSON.stringify(purchase) });
}

/** Truncates the row of one supplement. */
export async function damageStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  const rows = await storage.getMany(
    keys.filter(key => key.startsWith('supplement:')).slice(0, 1),
  );
  await storage.setMany(mapValues(rows, text => text?.slice(0, -20) ?? ''));
}
