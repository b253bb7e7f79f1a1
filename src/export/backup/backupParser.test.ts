import { createPickedFile } from '../../../dev/fakes/FakeFileServices';
import {
  buildDoseLog,
  buildSingleNutrientSupplement,
  buildSupplement,
  buildUserData,
} from '../../../test/builders';
import { serializeBackup, serializeRawRows } from './backupFile';
import { InvalidBackupError, readBackup } from './backupParser';

const zinc = buildSingleNutrientSupplement('zinc', '15', { name: 'Zinc' });
const ginger = buildSupplement({ name: 'Gingembre séché 生姜' });
const userData = buildUserData({
  supplements: [zinc, ginger],
  doseLogs: [
    buildDoseLog(zinc, '2027-01-11'),
    buildDoseLog(ginger, '2027-02-01'),
  ],
});
const backupText = serializeBackup(userData, '2027-02-02');

function readText(text) {
  return readBackup(createPickedFile(text));
}

/** Reads the backup after `editParts` has mutated parts of its JSON. */
function readEditedBackup(editParts) {
  const backup = JSON.parse(backupText);
  const supplement = backup.supplements[zinc.id];
  const [revision] = supplement.revisions;
  const { doseLogs } = backup.history['2027-01']['2027-01-11'];
  editParts({ backup, supplement, revision, doseLogs });
  return readText(JSON.stringify(backup));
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
    expect(await readText(resaveText(backupText))).toEqual({
      ...userData,
      exportedOn: '2027-02-02',
    });
  });

  it('never yields a purchase', async () => {
    const result = await readEditedBackup(
      ({ backup }) => (backup.purchase = { lifetimeUnlocked: true }),
    );

    expect(result).not.toHaveProperty('purchase');
  });

  it('reports progress after each month', async () => {
    const onProgress = jest.fn();

    await readBackup(createPickedFile(backupText), onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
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
    await expect(readText('{')).rejects.toBeInstanceOf(InvalidBackupError);
  });

  it.each([40, 1000, -1])(
    'is reported as cut short when truncated at index %i',
    async endIndex => {
      await expect(readText(backupText.slice(0, endIndex))).rejects.toThrow(
        'cut short',
      );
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
    await expect(readText(text)).rejects.toThrow(message);
  });

  it('is reported as newer, whatever its shape, when its version is higher', async () => {
    await expect(
      readText('{"format":"vitasprig-backup","formatVersion":99}'),
    ).rejects.toThrow('newer version');
  });

  it.each([
    ['formatVersion', ({ backup }) => delete backup.formatVersion],
    [
      'profile › birthDate',
      ({ backup }) => (backup.profile.birthDate = '1996-02-30'),
    ],
    [
      `stocks › ${zinc.id} › stockUnits`,
      ({ backup }) => (backup.stocks[zinc.id].stockUnits = '-1'),
    ],
    [
      'revisions › 0 › servingSize',
      ({ revision }) => (revision.servingSize = '0.0'),
    ],
    [
      '2027-01-11 › doseLogs › 0 › units',
      ({ doseLogs }) => (doseLogs[0].units = '0,5'),
    ],
  ])('has its invalid value named as "%s"', async (path, editParts) => {
    await expect(readEditedBackup(editParts)).rejects.toThrow(path);
  });

  it.each([
    [
      'appears twice',
      ({ backup, supplement }) => (backup.supplements.copy = supplement),
    ],
    [
      'a label or time that is missing',
      ({ doseLogs }) => (doseLogs[0].doseSlotId = 'unknown'),
    ],
    [
      'a label or time that is missing',
      ({ doseLogs }) => (doseLogs[0].revisionIndex = 1),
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
