import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createRandomScenario } from '../../dev/scenarios/randomScenario';
import { serializeUserData } from '../../src/storage/serialization';
import { hydrateStorage } from '../createTestStore';

const clock = new FakeClock({ date: '2027-01-11', time: '12:00' });
const SIZE = { supplementCount: 12, historyDayCount: 120 };

/** The logs of a scenario, without their random ids. */
function listLogs(seed) {
  const { supplements, history } = createRandomScenario(clock, seed, SIZE);
  return Object.values(history)
    .flatMap(historyMonth => Object.values(historyMonth))
    .flatMap(({ doseLogs }) => doseLogs)
    .map(({ supplementId, status, takenAt, units }) => [
      supplements[supplementId].name,
      status,
      takenAt,
      units,
    ]);
}

it('repeats its logs for the same seed', () => {
  expect(listLogs(1)).toEqual(listLogs(1));
});

it('has other logs for another seed', () => {
  expect(listLogs(1)).not.toEqual(listLogs(2));
});

it.each([1, 2, 3])('is read back unchanged for seed %i', async seed => {
  const userData = createRandomScenario(clock, seed, SIZE);
  const storage = new FakeStorage(await serializeUserData(userData));

  const state = await hydrateStorage(storage, Object.keys(userData.history));

  expect(state).toMatchObject(userData);
});
