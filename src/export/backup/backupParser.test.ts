import { createPickedFile } from '../../../dev/fakes/FakeFileServices';
import { nodeCrypto } from '../../../dev/fakes/nodeCrypto';
import {
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import {
  buildDoseLog,
  buildUserData,
} from '../../../test/builders/userDataBuilders';
import {
  createBackupText,
  readBackupText,
} from '../../../test/createTestStore';
import { readFixture } from '../../../test/releaseFixtures';
import { serializeRawRows } from './backupFile';
import { InvalidBackupError } from './backupFormat';
import { readBackup } from './backupParser';

const zinc = buildSingleNutrientSupplement('zinc', '15', { name: 'Zinc' });
const ginger = buildSupplement({ name: 'Gingembre séché 生姜' });
const userData = buildUserData({
  supplements: [zinc, ginger],
  doseLogs: [
    buildDoseLog(zinc, '2027-01-11'),
    buildDoseLog(ginger, '2027-02-01'),
  ],
});
let backupText;

beforeAll(async () => {
  backupText = await createBackupText(userData, '2027-02-02');
});

/** Reads the backup after `editParts` has mutated parts of its JSON. */
function readEditedBackup(editParts) {
  const backup = JSON.parse(backupText);
  const supplement = backup.supplements[zinc.id];
  const [revision] = supplement.revisions;
  const { doseLogs } = backup.history['2027-01']['2027-01-11'];
  editParts({ backup, supplement, revision, doseLogs });
  return readBackupText(JSON.stringify(backup));
}

describe('a valid backup', () => {
  const indentJson = text => JSON.stringify(JSON.parse(text), null, 2);

  it.each([
    ['as exported', text => text],
    ['with a byte order mark', text => `\uFEFF${text}`],
    ['with indentation', indentJson],
    [
      'with CRLF line endings',
      text => `${indentJson(text)}\n`.replaceAll('\n', '\r\n'),
    ],
  ])('is restored %s', async (_name, resaveText) => {
    expect(await readBackupText(resaveText(backupText))).toEqual({
      ...userData,
      exportedOn: '2027-02-02',
      isAltered: false,
    });
  });

  it.each([
    ['one digit', ({ revision }) => (revision.nutrients[0].amount = '16')],
    ['a slot id', ({ doseLogs }) => (doseLogs[0].doseSlotId = 'unknown')],
    ['the checksum', ({ backup }) => delete backup.checksum],
  ])('is marked as altered after a change of %s', async (_name, editParts) => {
    expect((await readEditedBackup(editParts)).isAltered).toBe(true);
  });

  it('never yields a purchase', async () => {
    const result = await readEditedBackup(
      ({ backup }) => (backup.purchase = { lifetimeUnlocked: true }),
    );

    expect(result).not.toHaveProperty('purchase');
  });

  it('reports progress after each month', async () => {
    const onProgress = jest.fn();

    await readBackup(createPickedFile(backupText), nodeCrypto, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([
      1 / 4,
      2 / 4,
      4 / 6,
      expect.closeTo(5 / 6),
      1,
    ]);
  });
});

describe('an unusable file', () => {
  it('is refused before it is read when it is over 100 MB', async () => {
    const file = {
      fileName: 'video.mp4',
      byteCount: 100_000_001,
      readText: jest.fn(),
    };

    await expect(readBackup(file)).rejects.toThrow('larger than 100 MB');
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('is refused with an InvalidBackupError', async () => {
    await expect(readBackupText('{')).rejects.toBeInstanceOf(
      InvalidBackupError,
    );
  });

  it.each([40, 1000, -1])(
    'is reported as cut short when truncated at index %i',
    async endIndex => {
      await expect(
        readBackupText(backupText.slice(0, endIndex)),
      ).rejects.toThrow('cut short');
    },
  );

  it.each([
    ['\r\n', 'is empty'],
    ['Date,Supplement', 'isn’t a Vitasprig backup'],
    ['null', 'isn’t a Vitasprig backup'],
    ['[]', 'isn’t a Vitasprig backup'],
    ['{"format":"other-app"}', 'isn’t a Vitasprig backup'],
    [serializeRawRows({}, []), 'raw data export'],
  ])('with the content %j gets the message "%s"', async (text, message) => {
    await expect(readBackupText(text)).rejects.toThrow(message);
  });

  it('is reported as newer, whatever its shape, when its version is higher', async () => {
    await expect(
      readBackupText('{"format":"vitasprig-backup","formatVersion":99}'),
    ).rejects.toThrow('newer version');
  });

  it.each([
    [
      'your profile and settings',
      'birthDate',
      ({ backup }) => (backup.profile.birthDate = '1996-02-30'),
    ],
    [
      'a stock count',
      'stockUnits',
      ({ backup }) => (backup.stocks[zinc.id].stockUnits = '-1'),
    ],
    [
      'a supplement',
      'servingSize',
      ({ revision }) => (revision.servingSize = '0.0'),
    ],
    [
      'the doses of January 2027',
      'units',
      ({ doseLogs }) => (doseLogs[0].units = '0,5'),
    ],
  ])(
    'has an invalid value named as "%s", with the field %s in its cause',
    async (description, fieldName, editParts) => {
      await expect(readEditedBackup(editParts)).rejects.toMatchObject({
        message: `This backup has a missing or invalid value in ${description}.`,
        cause: { issues: [{ path: expect.arrayContaining([fieldName]) }] },
      });
    },
  );

  it.each([
    ['isn’t a Vitasprig backup', ({ backup }) => delete backup.formatVersion],
    [
      'notes of “Zinc” are longer',
      ({ supplement }) => (supplement.notes = 'x'.repeat(3_000_000)),
    ],
    ['doesn’t accept', ({ supplement }) => (supplement.brand = 'x'.repeat(81))],
    ['name is empty', ({ supplement }) => (supplement.name = ' ')],
    [
      'doesn’t accept',
      ({ revision }) => (revision.nutrients[0].amount = '1000001'),
    ],
    [
      'more than 2000 supplements',
      ({ backup }) => (backup.supplements = { ...Array(300_000).fill({}) }),
    ],
    [
      'more records than can be restored',
      ({ revision }) => (revision.nutrients = Array(800_000).fill({})),
    ],
  ])('is refused with "%s"', async (message, editParts) => {
    await expect(readEditedBackup(editParts)).rejects.toThrow(message);
  });

  it('is refused at the first of 300,000 empty supplements of version 1', async () => {
    const backup = {
      ...JSON.parse(readFixture('version1Backup.json')),
      supplements: Array(300_000).fill({}),
    };

    await expect(readBackupText(JSON.stringify(backup))).rejects.toThrow(
      'invalid value in a supplement',
    );
  });

  it.each([
    [
      'appears twice',
      ({ backup, supplement }) => (backup.supplements.copy = supplement),
    ],

    ['no stock record', ({ backup }) => (backup.stocks = {})],
    [
      'both deleted and in use',
      ({ supplement }) => (supplement.archivedAt = 1),
    ],
    [
      'lists a dose time twice',
      ({ revision: { schedule } }) =>
        schedule.doseSlots.push(...schedule.doseSlots),
    ],
    [
      '“unknown” that can’t be counted',
      ({ revision }) => (revision.nutrients[0].nutrientId = 'unknown'),
    ],
    [
      '“zinc” that can’t be counted',
      ({ revision }) => (revision.nutrients[0].unit = 'IU'),
    ],
    ['a supplement that is missing', ({ backup }) => (backup.supplements = {})],
    [
      'belongs to two supplements',
      ({ doseLogs }) => (doseLogs[0].supplementId = ginger.id),
    ],
    [
      'has another date',
      ({ doseLogs }) => (doseLogs[0].plannedDate = '2027-01-12'),
    ],
    [
      'both taken and not taken',
      ({ doseLogs }) => (doseLogs[0].takenAt = null),
    ],
    [
      'logged twice',
      ({ doseLogs }) => doseLogs.push({ ...doseLogs[0], id: 'second' }),
    ],
    [
      'filed under the month 2027-03',
      ({ backup: { history } }) => (history['2027-03'] = history['2027-01']),
    ],
  ])('has its inconsistency named as "%s"', async (message, editParts) => {
    await expect(readEditedBackup(editParts)).rejects.toThrow(message);
  });
});
