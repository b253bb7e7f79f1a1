import type fc from 'fast-check';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import {
  createCatalogSupplement,
  type SupplementFixtureOptions,
} from '../../dev/scenarios/createCatalogSupplement';
import { simulateUsage } from '../../dev/scenarios/simulateUsage';
import type { Rows } from '../../src/storage/rows';
import { serializeUserData } from '../../src/storage/serialization';
import { startSession } from '../../src/store/thunks/lifecycleThunks';
import type { History } from '../../src/types/history.type';
import { launchStore } from '../createTestStore';
import { FaultyStorage } from './FaultyStorage';

const START = { date: '2027-02-02', time: '07:00' };
const SUPPLEMENT_OPTIONS: SupplementFixtureOptions[] = [
  { catalogId: 'calcium-citrate', times: ['08:00', '23:30'] },
  {
    catalogId: 'iron-bisglycinate',
    times: ['08:30'],
    pattern: { type: 'interval', intervalDays: 2 },
  },
];

/** `MODEL_RUN_COUNT` and `MODEL_SEED` select a longer or another run. */
export const MODEL_PARAMETERS: fc.Parameters<unknown> = {
  numRuns: Number(process.env.MODEL_RUN_COUNT ?? 100),
  seed: Number(process.env.MODEL_SEED ?? 1),
};

/** Logs in three months, of which a launch loads only the last. */
export const INITIAL_USER_DATA = simulateUsage(
  SUPPLEMENT_OPTIONS.map(options =>
    createCatalogSupplement(options, '2026-12-30'),
  ),
  new FakeClock(START),
  {
    getStatus: ({ plannedDate }) =>
      plannedDate === '2026-12-31' || plannedDate >= '2027-01-31'
        ? 'taken'
        : 'pending',
  },
);

export type ModelApp = Awaited<ReturnType<typeof launchApp>>;

async function launchApp(rows: Rows, clock: FakeClock) {
  const services = {
    ...createFakeServices(clock),
    keyValueStorage: new FaultyStorage(rows),
  };
  const store = await launchStore(services);
  await store.dispatch(startSession());
  // `changedLogIds` collects the logs that an action edits or deletes.
  return { store, services, changedLogIds: new Set<string>() };
}

export async function launchInitialApp() {
  jest.clearAllTimers();
  return launchApp(
    await serializeUserData(INITIAL_USER_DATA),
    new FakeClock(START),
  );
}

/** Ends the process with whatever is in flight, and starts another on a copy of its rows. */
export function relaunchApp({ services }: ModelApp) {
  jest.clearAllTimers();
  return launchApp(
    Object.fromEntries(services.keyValueStorage.rows),
    services.clock,
  );
}

export function listHistoryDays(history: History) {
  return Object.values(history).flatMap(month => Object.values(month));
}

export function listDoseLogs(history: History) {
  return listHistoryDays(history).flatMap(day => day.doseLogs);
}
