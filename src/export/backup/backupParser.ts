import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { splitProgress } from '../../helpers/async.helper';
import { versionSchema } from '../../storage/rows';
import type { CryptoService } from '../../types/crypto.type';
import type { PickedFile } from '../../types/services.type';
import type { ProgressListener } from '../../types/userData.type';
import { computeChecksum } from './backupChecksum';
import { parseBackupContent, type BackupContent } from './backupContent';
import {
  decryptBackup,
  protectedBackupSchema,
  type ProtectedBackup,
} from './backupEncryption';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  InvalidBackupError,
  RAW_DATA_FORMAT,
} from './backupFormat';
import { hasTooManyValues, MAX_BACKUP_BYTE_COUNT } from './backupLimits';

export interface Backup extends BackupContent {
  /** True when the checksum of an unprotected file is wrong or absent. */
  isAltered: boolean;
}

const UNKNOWN_FORMAT_MESSAGE =
  'This file isn’t a Vitasprig backup. Look for one whose name starts with “Vitasprig-backup”.';

function parseJson(text: string): unknown {
  if (hasTooManyValues(text)) {
    throw new InvalidBackupError(
      'This file has more records than can be restored.',
    );
  }
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    if (text.trim() === '') {
      throw new InvalidBackupError('This file is empty.');
    }
    throw new InvalidBackupError(
      text.includes(BACKUP_FORMAT)
        ? 'This backup is cut short or damaged. Try copying it to this phone again.'
        : UNKNOWN_FORMAT_MESSAGE,
      { cause },
    );
  }
}

/** The top-level object of a backup whose version this release reads. */
function parseBackupJson(text: string): Record<string, unknown> {
  const value = parseJson(text);
  const json = isPlainObject(value) ? value : {};
  if (json.format === RAW_DATA_FORMAT) {
    throw new InvalidBackupError(
      'This file is a raw data export, not a backup.',
    );
  }
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion;
  if (json.format !== BACKUP_FORMAT || formatVersion === undefined) {
    throw new InvalidBackupError(UNKNOWN_FORMAT_MESSAGE);
  }
  if (formatVersion > BACKUP_VERSION) {
    throw new InvalidBackupError(
      'This backup was made by a newer version of Vitasprig. Update the app, then try again.',
    );
  }
  return json;
}

function parseProtectedBackup(json: unknown): ProtectedBackup {
  const { data, error } = protectedBackupSchema.safeParse(json);
  if (!data) {
    throw new InvalidBackupError('The protection of this backup is damaged.', {
      cause: error,
    });
  }
  return data;
}

/** Validates an unprotected file whole, and returns a protected one for `unlockBackup`. Rejects with `InvalidBackupError` for bad content. */
export async function readBackup(
  file: PickedFile,
  crypto: CryptoService,
  onProgress?: ProgressListener,
): Promise<Backup | ProtectedBackup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new InvalidBackupError(
      'This file is larger than 100 MB, the most that can be restored.',
    );
  }
  const { checksum, ...json } = parseBackupJson(await file.readText());
  if ('encryption' in json) {
    return parseProtectedBackup(json);
  }
  if (json.formatVersion === 1) {
    return {
      ...(await parseBackupContent(json, onProgress)),
      isAltered: false,
    };
  }
  const [onParseProgress, onChecksumProgress] = splitProgress(onProgress);
  const content = await parseBackupContent(json, onParseProgress);
  return {
    ...content,
    isAltered:
      checksum !== (await computeChecksum(json, crypto, onChecksumProgress)),
  };
}

/** Rejects with `DecryptionError` for a wrong password. */
export async function unlockBackup(
  protectedBackup: ProtectedBackup,
  { password, crypto }: { password: string; crypto: CryptoService },
  onProgress?: ProgressListener,
): Promise<Backup> {
  const json = parseBackupJson(
    await decryptBackup(protectedBackup, password, crypto),
  );
  return { ...(await parseBackupContent(json, onProgress)), isAltered: false };
}
