import { mapValues } from 'es-toolkit/object/mapValues';
import { buildClockReading } from '../../../test/builders/supplementBuilders';
import { getStockUnits, launchStore } from '../../../test/createTestStore';
import {
  createFixtureServices,
  openStorageSnapshot,
  PREGNANCY_FIXTURE,
  readFixture,
  restoreBackupFile,
} from '../../../test/releaseFixtures';
import { buildMonthIndex } from '../../domain/adherence/adherenceIndex';
import {
  filterDosesByBasis,
  getNutrientIntake,
} from '../../domain/nutrients/nutrientTotals';
import { listStockEvents } from '../../domain/stock/stockHistory';
import { addRevision } from '../../domain/supplements/revisions';
import {
  selectCurrentStreak,
  selectDayStatus,
  selectLongestStreak,
  selectRecentCompletion,
} from '../../store/selectors/adherenceSelectors';
import { selectAllSupplements } from '../../store/selectors/baseSelectors';
import {
  selectDoses,
  selectTodayDoses,
} from '../../store/selectors/doseSelectors';
import { deleteDoseLog } from '../../store/thunks/doseThunks';
import { exportDoseHistory } from '../../store/thunks/exportThunks';
import { loadMonthsFrom } from '../../store/thunks/historyThunks';
import { readUserData } from '../../store/thunks/snapshotThunks';
import { convertHistoryMonth } from './version1History';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** What release 1.0.0 derived from the same data. */
const figures = JSON.parse(readFixture('version1PregnancyFigures.json'));

describe.each([
  ['storage snapshot', openStorageSnapshot],
  ['backup file', restoreBackupFile],
])('the version 1 %s of a pregnancy', (_name, openStore) => {
  const getState = async () => (await openStore(PREGNANCY_FIXTURE)).getState();
  const findSupplement = (state, name) =>
    selectAllSupplements(state).find(supplement => supplement.name === name);

  it('keeps the status of every past day', async () => {
    const state = await getState();

    expect(
      mapValues(figures.dayStatuses, (_status, date) =>
        selectDayStatus(state, date),
      ),
    ).toEqual({ ...figures.dayStatuses, '2026-11-20': 'extraOnly' });
  });

  it('keeps the streaks and the completion', async () => {
    const state = await getState();

    expect(figures).toMatchObject({
      currentStreak: selectCurrentStreak(state),
      longestStreak: selectLongestStreak(state),
      completionOf90Days: selectRecentCompletion(state, 90),
    });
  });

  it('has an index that equals its converted logs', async () => {
    const store = await openStore(PREGNANCY_FIXTURE);
    const { history, supplements } = await store.dispatch(readUserData());

    expect(store.getState().adherenceIndex).toEqual(
      mapValues(history, (historyMonth, month) =>
        buildMonthIndex(month, historyMonth, Object.values(supplements)),
      ),
    );
  });

  it('keeps each day’s magnesium across a change of label', async () => {
    const store = await openStore(PREGNANCY_FIXTURE);
    await store.dispatch(loadMonthsFrom('2026-10-01'));
    const getMagnesium = date =>
      getNutrientIntake(
        filterDosesByBasis(selectDoses(store.getState(), date), 'taken'),
        'magnesium',
      ).intakeTowardTarget;

    expect(
      mapValues(figures.magnesiumMilligrams, (_amount, date) =>
        getMagnesium(date),
      ),
    ).toEqual(figures.magnesiumMilligrams);
  });

  it.each([
    ['2027-01-08', ['2']],
    ['2027-01-09', ['1', '1']],
  ])(
    'applies the edit that was pending for tomorrow, so %s has doses of %j',
    async (date, expectedUnits) => {
      const doses = selectDoses(await getState(), date).filter(
        ({ supplement }) => supplement.name === 'Prenatal',
      );

      expect(doses.map(({ units }) => units)).toEqual(expectedUnits);
    },
  );

  it('returns nothing to a recount for a dose that preceded it on the same day', async () => {
    const store = await openStore(PREGNANCY_FIXTURE);
    const [{ doseLog, supplement }] = selectTodayDoses(store.getState());

    await store.dispatch(deleteDoseLog(doseLog));

    expect(getStockUnits(store, supplement)).toBe('125');
  });

  it('labels the stock events on both sides of a change of unit', async () => {
    const store = await openStore(PREGNANCY_FIXTURE);
    const { history, stocks } = await store.dispatch(readUserData());
    const { id } = findSupplement(store.getState(), 'Psyllium');

    const events = listStockEvents(
      history,
      { supplementId: id, stockUnits: stocks[id].stockUnits },
      { startDate: '2026-11-04', endDate: '2027-01-08' },
    );

    expect(events.filter(({ reason }) => reason !== 'dose')).toMatchObject([
      { reason: 'adjust', resultingUnits: '350', unitLabel: 'g' },
      { reason: 'refill', resultingUnits: '121', unitLabel: 'scoop' },
    ]);
  });
});

it('exports the CSV of release 1.0.0, but for the type of the skip that did not count', async () => {
  const services = await createFixtureServices(PREGNANCY_FIXTURE);

  await (await launchStore(services)).dispatch(exportDoseHistory());

  const listLines = text => text.trim().split('\r\n').sort();
  expect(listLines(services.fileSystem.savedFiles[0].text)).toEqual(
    listLines(
      readFixture('version1PregnancyDoses.csv').replace(
        'Probiotic,scheduled,07:00,skipped',
        'Probiotic,extra,,skipped',
      ),
    ),
  );
});

it('converts an old month the same way after a later revision overrides its dates', async () => {
  const store = await openStorageSnapshot(PREGNANCY_FIXTURE);
  const { history, supplements } = await store.dispatch(readUserData());
  const { history: version1History } = JSON.parse(
    readFixture('version1PregnancyBackup.json'),
  );
  const revisedSupplements = mapValues(supplements, supplement =>
    addRevision(
      supplement,
      { effectiveFrom: '2026-10-01', schedule: null },
      buildClockReading(),
    ),
  );

  expect(
    convertHistoryMonth(version1History['2026-10'], revisedSupplements),
  ).toEqual(history['2026-10']);
});
