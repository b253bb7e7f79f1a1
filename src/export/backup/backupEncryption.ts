import { z } from 'zod';
import type { CryptoService } from '../../types/crypto.type';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';

const ITERATION_COUNT = 600_000;
/** Bounds the time that a file can make the phone spend on one password. */
const MAX_ITERATION_COUNT = 5_000_000;
const SALT_BYTE_COUNT = 16;
const NONCE_BYTE_COUNT = 12;

const encryptionSchema = z.object({
  keyDerivation: z.literal('PBKDF2-SHA-256'),
  iterationCount: z.int().min(ITERATION_COUNT).max(MAX_ITERATION_COUNT),
  salt: z.base64().length(24),
  cipher: z.literal('AES-256-GCM'),
  nonce: z.base64().length(16),
});

export const protectedBackupSchema = z.object({
  format: z.string(),
  formatVersion: z.int(),
  encryption: encryptionSchema,
  /** Base64, with the authentication tag at its end. */
  ciphertext: z.string(),
});

export type ProtectedBackup = z.infer<typeof protectedBackupSchema>;
type Header = Omit<ProtectedBackup, 'ciphertext'>;

/** AES-GCM cannot tell a wrong password from a changed file. */
export class DecryptionError extends Error {}

function createRandomText(byteCount: number, crypto: CryptoService): string {
  const bytes = new Uint8Array(byteCount);
  crypto.getRandomValues(bytes);
  return crypto.toText(bytes.buffer, 'base64');
}

async function runCipher(
  operation: 'encrypt' | 'decrypt',
  data: ArrayBuffer,
  { header, password }: { header: Header; password: string },
  { subtle, toBytes }: CryptoService,
): Promise<ArrayBuffer> {
  const { iterationCount, salt, nonce } = header.encryption;
  // Keyboards differ in how they compose an accented letter.
  const passwordKey = await subtle.importKey(
    'raw',
    toBytes(password.normalize('NFC'), 'utf8'),
    'PBKDF2',
    false,
    ['deriveKey'],
  );
  const key = await subtle.deriveKey(
    {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: toBytes(salt, 'base64'),
      iterations: iterationCount,
    },
    passwordKey,
    { name: 'AES-GCM', length: 256 },
    false,
    [operation],
  );
  return subtle[operation](
    {
      name: 'AES-GCM',
      iv: toBytes(nonce, 'base64'),
      additionalData: toBytes(JSON.stringify(header), 'utf8'),
    },
    key,
    data,
  );
}

export async function encryptBackup(
  text: string,
  password: string,
  crypto: CryptoService,
): Promise<ProtectedBackup> {
  // The field order is that of the schemas, because the header is authenticated as JSON.
  const header: Header = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_VERSION,
    encryption: {
      keyDerivation: 'PBKDF2-SHA-256',
      iterationCount: ITERATION_COUNT,
      salt: createRandomText(SALT_BYTE_COUNT, crypto),
      cipher: 'AES-256-GCM',
      nonce: createRandomText(NONCE_BYTE_COUNT, crypto),
    },
  };
  const ciphertext = await runCipher(
    'encrypt',
    crypto.toBytes(text, 'utf8'),
    { header, password },
    crypto,
  );
  return { ...header, ciphertext: crypto.toText(ciphertext, 'base64') };
}

export async function decryptBackup(
  { ciphertext, ...header }: ProtectedBackup,
  password: string,
  crypto: CryptoService,
): Promise<string> {
  try {
    return crypto.toText(
      await runCipher(
        'decrypt',
        crypto.toBytes(ciphertext, 'base64'),
        { header, password },
        crypto,
      ),
      'utf8',
    );
  } catch (cause) {
    throw new DecryptionError('AES-GCM decryption of the backup failed', {
      cause,
    });
  }
}
