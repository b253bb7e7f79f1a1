import { mapKeys, omit, pick } from 'es-toolkit/object';
import fc from 'fast-check';
import {
  BACKUP_SLICE_NAMES,
  getEntryKey,
  ROW_DESCRIPTORS,
} from '../../src/storage/rowDescriptors';
import { serializeUserData } from '../../src/storage/serialization';
import { loadData } from '../../src/store/thunks/persistenceThunks';
import { createProfile } from '../../src/store/thunks/profileThunks';
import { buildProfile } from '../builders/userDataBuilders';
import {
  createTestServices,
  exportAndReadBackup,
  flushPendingWork,
  launchStore,
  relaunchStore,
} from '../createTestStore';
import { readFixture } from '../releaseFixtures';
import { INITIAL_USER_DATA, listDoseLogs, MODEL_PARAMETERS } from './modelApp';

const damageArbitrary = fc.record({
  rowIndex: fc.nat(99),
  /** In thousandths of the row's length. */
  position: fc.nat(999),
  /** Null truncates the row at `position`. */
  replacement: fc.constantFrom(
    null,
    null,
    '7',
    'x',
    '"',
    '}',
    '\0\0\0\0',
    'null',
  ),
});

function damageText(text, { position, replacement }) {
  const index = Math.floor((text.length * position) / 1000);
  return (
    text.slice(0, index) +
    (replacement === null
      ? ''
      : replacement + text.slice(index + replacement.length))
  );
}

/** Each record that the user entered, under the key of its row. */
function mapRecordsByKey(userData) {
  const entries = BACKUP_SLICE_NAMES.flatMap(name => {
    const descriptor = ROW_DESCRIPTORS[name];
    return descriptor.kind === 'single'
      ? [[descriptor.key, userData[name]]]
      : Object.entries(userData[name]).map(([id, entry]) => [
          getEntryKey(descriptor, id),
          entry,
        ]);
  });
  return omit(Object.fromEntries(entries), ['lastChange', 'missingRecords']);
}

/** Continues without what is damaged, enters a lost profile again, and resolves to the content of a backup. */
async function launchAndExportBackup(rows) {
  jest.clearAllTimers();
  const services = await createTestServices({
    isFirstLaunch: true,
    date: '2027-02-02',
  });
  await services.keyValueStorage.setMany(rows);
  const store = await launchStore(services);
  await store.dispatch(loadData({ acceptsLoss: true }));
  if (store.getState().profile === null) {
    store.dispatch(
      createProfile(pick(buildProfile(), ['birthDate', 'sex', 'lifeStage'])),
    );
  }
  await flushPendingWork();
  return exportAndReadBackup({
    store: await relaunchStore(services),
    services,
  });
}

async function assertOnlyDamagedRowIsLost(intactRows, summarizeRecords) {
  const keys = Object.keys(intactRows).sort();
  const intactRecords = summarizeRecords(
    await launchAndExportBackup(intactRows),
  );
  await fc.assert(
    fc.asyncProperty(damageArbitrary, async damage => {
      const key = keys[damage.rowIndex % keys.length];

      const backup = await launchAndExportBackup({
        ...intactRows,
        [key]: damageText(intactRows[key], damage),
      });

      expect(omit(summarizeRecords(backup), [key])).toEqual(
        omit(intactRecords, [key]),
      );
    }),
    MODEL_PARAMETERS,
  );
}

jest.useFakeTimers();

it('opens and backs up every other record after any one row is truncated or garbled', async () => {
  await assertOnlyDamagedRowIsLost(
    await serializeUserData(INITIAL_USER_DATA),
    mapRecordsByKey,
  );
});

it('migrates every other supplement and log after any one row of version 1 is truncated or garbled', async () => {
  // A converted log or count takes its label from its supplement's row, so only its own values are compared.
  const summarizeRecords = ({ supplements, history }) => ({
    ...mapKeys(supplements, (_supplement, id) => `supplement:${id}`),
    ...Object.fromEntries(
      Object.entries(history).map(([month, historyMonth]) => [
        `history:${month}`,
        listDoseLogs({ historyMonth }).map(doseLog =>
          omit(doseLog, ['doseSlotId', 'revisionIndex']),
        ),
      ]),
    ),
  });

  await assertOnlyDamagedRowIsLost(
    JSON.parse(readFixture('version1Storage.json')),
    summarizeRecords,
  );
});
