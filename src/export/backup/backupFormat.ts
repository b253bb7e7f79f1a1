import { UserFacingError } from '../../helpers/error.helper';

export const BACKUP_FORMAT = 'vitasprig-backup';
export const BACKUP_VERSION = 2;
export const RAW_DATA_FORMAT = 'vitasprig-raw-data';

export class InvalidBackupError extends UserFacingError {}
