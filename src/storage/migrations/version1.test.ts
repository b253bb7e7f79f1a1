import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { getStockUnits } from '../../../test/createTestStore';
import {
  BASIC_FIXTURE,
  openStorageSnapshot,
  PREGNANCY_FIXTURE,
  readFixture,
  restoreBackupFile,
} from '../../../test/releaseFixtures';
import { getSupplementStatus } from '../../domain/schedule/pauses';
import { getLatestRevision } from '../../domain/supplements/revisions';
import {
  selectCurrentStreak,
  selectRecentCompletionPercent,
} from '../../store/selectors/adherenceSelectors';
import { selectAllSupplements } from '../../store/selectors/baseSelectors';
import { selectDoses } from '../../store/selectors/doseSelectors';
import { readUserData } from '../../store/thunks/snapshotThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each([
  ['storage snapshot', openStorageSnapshot],
  ['backup file', restoreBackupFile],
])('the version 1 %s', (_name, openStore) => {
  describe.each([BASIC_FIXTURE, PREGNANCY_FIXTURE])('$name', fixture => {
    const backup = JSON.parse(readFixture(`${fixture.name}Backup.json`));
    const readMigratedData = async () =>
      (await openStore(fixture)).dispatch(readUserData());

    it('keeps every setting', async () => {
      expect((await readMigratedData()).profile).toMatchObject(
        omit(backup.profile, ['acceptedTotals']),
      );
    });

    it('keeps the advice of a clinician', async () => {
      const { acknowledgments } = (await readMigratedData()).profile;

      expect(
        acknowledgments.map(({ excess }) => [
          excess.nutrientId,
          excess.highestAmount,
        ]),
      ).toEqual(Object.entries(backup.profile.acceptedTotals));
    });

    it('keeps every name, note, label and schedule', async () => {
      expect(
        Object.values((await readMigratedData()).supplements),
      ).toMatchObject(
        backup.supplements.map(supplement => ({
          ...omit(supplement, [
            'activations',
            'stockUnits',
            'lowStockDays',
            'lastRefill',
            'lastCountDate',
          ]),
          revisions: supplement.revisions.map(revision =>
            omit(revision, ['status']),
          ),
        })),
      );
    });

    it('keeps every count', async () => {
      expect(Object.values((await readMigratedData()).stocks)).toMatchObject(
        backup.supplements.map(supplement =>
          pick(supplement, ['stockUnits', 'lowStockDays', 'lastRefill']),
        ),
      );
    });

    it('keeps every log and stock event, and the slot of every log that counted', async () => {
      // A dose before a deletion, the skip of a slot that was added late, and two doses before a pause.
      const uncountedLogs = [
        '2026-11-03 Iron',
        '2026-11-06 Probiotic',
        '2027-01-04 Probiotic',
      ];
      const wasUncounted = ({ plannedDate, supplementId }) =>
        uncountedLogs.includes(
          `${plannedDate} ${backup.supplements.find(({ id }) => id === supplementId).name}`,
        );
      const expectedHistory = mapValues(backup.history, month =>
        mapValues(month, day => ({
          ...day,
          doseLogs: day.doseLogs.map(doseLog =>
            wasUncounted(doseLog) ? { ...doseLog, doseSlotId: null } : doseLog,
          ),
        })),
      );

      expect((await readMigratedData()).history).toMatchObject(expectedHistory);
    });
  });

  it('keeps each supplement’s schedule type, status and stock', async () => {
    const store = await openStore(BASIC_FIXTURE);

    const summaries = selectAllSupplements(store.getState()).map(supplement => {
      const { schedule } = getLatestRevision(supplement);
      return [
        supplement.name,
        schedule?.type,
        getSupplementStatus(supplement, BASIC_FIXTURE.date),
        getStockUnits(store, supplement),
      ];
    });

    expect(summaries).toEqual([
      ['Multivitamin', 'daily', 'active', '114'],
      ['Zinc', 'weekdays', 'active', '2'],
      ['Iron', 'interval', 'deleted', null],
      ['Ashwagandha', 'cycle', 'paused', '28'],
      ['Melatonin', undefined, 'active', '29.5'],
    ]);
  });

  it('keeps the streak and 7 of 8 doses as completion', async () => {
    const state = (await openStore(BASIC_FIXTURE)).getState();

    expect(selectCurrentStreak(state)).toBe(2);
    expect(selectRecentCompletionPercent(state, 7)).toBe(88);
  });

  it('keeps an extra dose at the local time at which it was taken', async () => {
    const state = (await openStore(BASIC_FIXTURE)).getState();

    expect(selectDoses(state, '2026-12-31').at(-1)).toMatchObject({
      doseSlot: null,
      units: '0.5',
      time: '23:00',
    });
  });
});

it('keeps the purchase, the snooze and the low-stock alert of the snapshot', async () => {
  const { purchase, reminders } = (
    await openStorageSnapshot(BASIC_FIXTURE)
  ).getState();

  expect(purchase.lifetimeUnlocked).toBe(true);
  expect(reminders.snoozes).toMatchObject([{ plannedDate: '2027-01-02' }]);
  expect(reminders.alertedSupplementIds).toHaveLength(1);
});
