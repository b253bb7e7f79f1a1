import { pick } from 'es-toolkit/object';
import type { ErrorLogEntry } from '../../helpers/errorLog.helper';
import { BACKUP_SLICE_NAMES } from '../../storage/rowDescriptors';
import type { ReadRows } from '../../storage/rows';
import type { LocalDate } from '../../types/primitive.type';
import type { UserData } from '../../types/userData.type';

export const BACKUP_FORMAT = 'vitasprig-backup';
export const BACKUP_VERSION = 2;
export const RAW_DATA_FORMAT = 'vitasprig-raw-data';

export function serializeBackup(
  userData: UserData,
  exportedOn: LocalDate,
): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_VERSION,
    exportedOn,
    ...pick(userData, BACKUP_SLICE_NAMES),
  });
}

/** The stored rows as they are, and the errors of this process, for manual repair. This is not a backup. */
export function serializeRawRows(
  rows: ReadRows,
  errors: readonly ErrorLogEntry[],
): string {
  return JSON.stringify({ format: RAW_DATA_FORMAT, errors, rows });
}
