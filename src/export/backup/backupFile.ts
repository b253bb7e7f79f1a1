import { mapWithProgress } from '../../helpers/async.helper';
import { FORMAT_VERSION, type ReadRows } from '../../storage/rows';
import type { LocalDate } from '../../types/primitive.type';
import type { ProgressListener, UserData } from '../../types/userData.type';

export const BACKUP_FORMAT = 'vitasprig-backup';
export const RAW_DATA_FORMAT = 'vitasprig-raw-data';

/** Serializes month by month, so that ten years do not block the interface. */
export async function serializeBackup(
  { profile, supplements, history }: UserData,
  exportedOn: LocalDate,
  onProgress?: ProgressListener,
): Promise<string> {
  const header = {
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    exportedOn,
    profile,
    supplements,
  };
  const serializeMember = ([key, value]: [string, unknown]): string =>
    `"${key}":${JSON.stringify(value)}`;
  const headerMembers = Object.entries(header).map(serializeMember);
  const monthMembers = await mapWithProgress(
    Object.entries(history),
    serializeMember,
    onProgress,
  );
  return `{${headerMembers.join(',')},"history":{${monthMembers.join(',')}}}`;
}

/** The stored rows as they are, for repair by hand. This is not a backup. */
export function serializeRawRows(rows: ReadRows): string {
  return JSON.stringify({ format: RAW_DATA_FORMAT, rows });
}
