import { pick } from 'es-toolkit/object/pick';
import { nodeCrypto } from '../../../dev/fakes/nodeCrypto';
import { readBackupText } from '../../../test/createTestStore';
import {
  openStorageSnapshot,
  readFixture,
  restoreBackupFile,
  VERSION_2_FIXTURE,
} from '../../../test/releaseFixtures';
import { unlockBackup } from '../../export/backup/backupParser';
import {
  selectCurrentStreak,
  selectRecentCompletion,
} from '../../store/selectors/adherenceSelectors';
import { selectSafetyFindings } from '../../store/selectors/safetySelectors';
import { readUserData } from '../../store/thunks/snapshotThunks';
import { BACKUP_SLICE_NAMES } from '../rowDescriptors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const PASSWORD = 'fixture pässword';
const expectedData = pick(
  JSON.parse(readFixture('version2Backup.json')),
  BACKUP_SLICE_NAMES,
);

describe.each([
  ['storage snapshot', openStorageSnapshot],
  ['backup file', restoreBackupFile],
])('the version 2 %s', (_name, openStore) => {
  it('keeps every record', async () => {
    const store = await openStore(VERSION_2_FIXTURE);

    expect(await store.dispatch(readUserData())).toMatchObject(expectedData);
  });

  it('keeps its derived figures', async () => {
    const state = (await openStore(VERSION_2_FIXTURE)).getState();

    expect({
      streak: selectCurrentStreak(state),
      completion: selectRecentCompletion(state, 90),
      reviewedIds: selectSafetyFindings(state)
        .filter(finding => finding.acknowledgment)
        .map(({ id }) => id),
    }).toEqual(JSON.parse(readFixture('version2Figures.json')));
  });
});

it('accepts the checksum of the version 2 backup', async () => {
  expect(
    await readBackupText(readFixture('version2Backup.json')),
  ).toMatchObject({ isAltered: false });
});

it('opens the protected version 2 backup', async () => {
  const protectedBackup = await readBackupText(
    readFixture('version2ProtectedBackup.json'),
  );

  expect(
    await unlockBackup(protectedBackup, {
      password: PASSWORD,
      crypto: nodeCrypto,
    }),
  ).toMatchObject(expectedData);
});
