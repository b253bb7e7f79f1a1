import { pick } from 'es-toolkit/object/pick';
import { UserFacingError } from '../../helpers/error.helper';
import type { ErrorLogEntry } from '../../helpers/errorLog.helper';
import { capitalizeText } from '../../helpers/text.helper';
import { findSupplementInconsistency } from '../../storage/consistency';
import { exceedsByteCount } from '../../storage/guardedStorage';
import { BACKUP_SLICE_NAMES } from '../../storage/rowDescriptors';
import type { NullableRows } from '../../storage/rows';
import type { CryptoService } from '../../types/crypto.type';
import type { LocalDate } from '../../types/primitive.type';
import type { ProgressListener, UserData } from '../../types/userData.type';
import { computeChecksum } from './backupChecksum';
import { encryptBackup, type ProtectedBackup } from './backupEncryption';
import { BACKUP_FORMAT, BACKUP_VERSION, RAW_DATA_FORMAT } from './backupFormat';
import {
  findLimitViolation,
  hasTooManyValues,
  MAX_BACKUP_BYTE_COUNT,
} from './backupLimits';

interface BackupOptions {
  exportedOn: LocalDate;
  /** Null writes an unprotected file, with a checksum. */
  password: string | null;
  crypto: CryptoService;
}

const TOO_LARGE_MESSAGE =
  'Your data is larger than 100 MB, the most that a backup can hold.';

/** Appends the Base64 text as it is: it needs no escaping, and `JSON.stringify` would scan and copy all of it. */
function serializeProtectedBackup({
  ciphertext,
  ...header
}: ProtectedBackup): string {
  const headerMembers = JSON.stringify(header).slice(1, -1);
  return `{${headerMembers},"ciphertext":"${ciphertext}"}`;
}

/** Rejects with `UserFacingError` rather than produce a file that a restore would refuse. */
export async function serializeBackup(
  userData: UserData,
  { exportedOn, password, crypto }: BackupOptions,
  onProgress?: ProgressListener,
): Promise<string> {
  const violation =
    findLimitViolation(userData) ?? findSupplementInconsistency(userData);
  if (violation) {
    throw new UserFacingError(
      `${capitalizeText(violation)}. Edit it, then back up again.`,
    );
  }
  const content = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_VERSION,
    exportedOn,
    ...pick(userData, BACKUP_SLICE_NAMES),
  };
  const checksum =
    password === null
      ? await computeChecksum(content, crypto, onProgress)
      : undefined;
  const plainText = JSON.stringify({ ...content, checksum });
  const text =
    password === null
      ? plainText
      : serializeProtectedBackup(
          await encryptBackup(plainText, password, crypto),
        );
  // A protected file is ASCII, so its length is its size in bytes.
  const isTooLarge =
    password === null
      ? exceedsByteCount(text, MAX_BACKUP_BYTE_COUNT)
      : text.length > MAX_BACKUP_BYTE_COUNT;
  if (isTooLarge || hasTooManyValues(plainText)) {
    throw new UserFacingError(TOO_LARGE_MESSAGE);
  }
  onProgress?.(1);
  return text;
}

/** The stored rows as they are, and the errors of this process, for manual repair. This is not a backup. */
export function serializeRawRows(
  rows: NullableRows,
  errors: readonly ErrorLogEntry[],
): string {
  return JSON.stringify({ format: RAW_DATA_FORMAT, errors, rows });
}
