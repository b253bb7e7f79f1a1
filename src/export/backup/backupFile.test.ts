import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { buildUserData } from '../../../test/builders/userDataBuilders';
import { createBackupText } from '../../../test/createTestStore';

it('refuses to write a backup that a restore would refuse', async () => {
  const userData = buildUserData({
    supplements: [buildSupplement({ name: 'Zinc', notes: 'x'.repeat(2001) })],
  });

  await expect(createBackupText(userData, '2027-01-11')).rejects.toThrow(
    'The notes of “Zinc” are longer than 2000 characters. Edit it',
  );
});

it('refuses to write a backup in which two supplements share a slot', async () => {
  const supplement = buildSupplement();
  const userData = buildUserData({
    supplements: [supplement, { ...supplement, id: 'copy' }],
  });

  await expect(createBackupText(userData, '2027-01-11')).rejects.toThrow(
    'appears twice',
  );
});
