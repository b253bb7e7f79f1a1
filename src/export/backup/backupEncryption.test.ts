import { Buffer } from 'node:buffer';
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { nodeCrypto } from '../../../dev/fakes/nodeCrypto';
import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { buildUserData } from '../../../test/builders/userDataBuilders';
import {
  createBackupText,
  readBackupText,
} from '../../../test/createTestStore';
import { DecryptionError } from './backupEncryption';
import { unlockBackup } from './backupParser';

const PASSWORD = 'crème brûlée';
const userData = buildUserData({
  supplements: [buildSupplement({ name: 'Prenatal 生姜' })],
});
let protectedText;

beforeAll(async () => {
  protectedText = await createBackupText(userData, '2027-01-11', PASSWORD);
});

async function unlockText(text, password) {
  return unlockBackup(await readBackupText(text), {
    password,
    crypto: nodeCrypto,
  });
}

it('restores with its password, however its accents are composed', async () => {
  expect(
    await unlockText(protectedText, PASSWORD.normalize('NFD')),
  ).toMatchObject(userData);
});

it('has no field but its header and ciphertext', () => {
  expect(Object.keys(JSON.parse(protectedText))).toEqual([
    'format',
    'formatVersion',
    'encryption',
    'ciphertext',
  ]);
});

it('rejects a wrong password', async () => {
  await expect(
    unlockText(protectedText, 'creme brulee'),
  ).rejects.toBeInstanceOf(DecryptionError);
});

it('rejects a changed header', async () => {
  await expect(
    unlockText(
      protectedText.replace('"formatVersion":2', '"formatVersion":1'),
      PASSWORD,
    ),
  ).rejects.toBeInstanceOf(DecryptionError);
});

it.each(['1', '5000001'])(
  'refuses %s iterations before it asks for a password',
  async iterationCount => {
    await expect(
      readBackupText(protectedText.replace('600000', iterationCount)),
    ).rejects.toThrow('protection of this backup is damaged');
  },
);

it.each(['salt', 'nonce'])('uses a new %s for each file', async fieldName => {
  const otherText = await createBackupText(userData, '2027-01-11', PASSWORD);

  expect(JSON.parse(otherText).encryption[fieldName]).not.toBe(
    JSON.parse(protectedText).encryption[fieldName],
  );
});

it('opens with the Node commands of docs/storage.md', () => {
  const { ciphertext, ...header } = JSON.parse(protectedText);
  const { salt, nonce, iterationCount } = header.encryption;
  const data = Buffer.from(ciphertext, 'base64');
  const key = pbkdf2Sync(
    PASSWORD,
    Buffer.from(salt, 'base64'),
    iterationCount,
    32,
    'sha256',
  );
  const decipher = createDecipheriv(
    'aes-256-gcm',
    key,
    Buffer.from(nonce, 'base64'),
  );
  decipher
    .setAAD(Buffer.from(JSON.stringify(header)))
    .setAuthTag(data.subarray(-16));

  const text = Buffer.concat([
    decipher.update(data.subarray(0, -16)),
    decipher.final(),
  ]).toString();

  expect(JSON.parse(text)).toMatchObject(userData);
});
