import { countDoseLogs } from '../../domain/common/historyDays';
import {
  serializeBackup,
  serializeRawRows,
} from '../../export/backup/backupFile';
import { serializeDoseHistory } from '../../export/csv/doseHistoryCsv';
import { splitProgress } from '../../helpers/async.helper';
import { UserFacingError } from '../../helpers/error.helper';
import { StorageReadError } from '../../storage/guardedStorage';
import type { MissingRecord } from '../../types/damage.type';
import type { SaveResult, TextFile } from '../../types/services.type';
import type { ProgressListener } from '../../types/userData.type';
import type { AppThunk } from '../rootReducer';
import { profileChanged } from '../slices/profileSlice';
import { refreshClock } from './clockThunks';
import { readUserData } from './snapshotThunks';

export interface ExportResult {
  status: SaveResult;
  /** What the file lacks because of damage. */
  missingRecords: MissingRecord[];
}

export type ExportThunk = AppThunk<Promise<ExportResult>>;

/** The system has its own copy when the dialog closes, so none stays in the cache. */
const saveTextFile =
  (file: TextFile, missingRecords: MissingRecord[] = []): ExportThunk =>
  async (_dispatch, _getState, { fileSystem, errorLog }) => {
    try {
      return {
        status: await fileSystem.saveFile(
          await fileSystem.writeExportFile(file),
        ),
        missingRecords,
      };
    } catch (cause) {
      throw new UserFacingError(
        'Check that there is free space, or choose another location.',
        { cause },
      );
    } finally {
      await fileSystem.deleteTemporaryFiles().catch(errorLog.recordError);
    }
  };

/** A null `password` saves an unprotected file. */
export const exportBackup =
  (password: string | null, onProgress?: ProgressListener): ExportThunk =>
  async (dispatch, _getState, { loadCrypto }) => {
    const today = dispatch(refreshClock()).now.date;
    const [onReadProgress, onWriteProgress] = splitProgress(onProgress);
    const userData = await dispatch(readUserData(onReadProgress));
    const text = await serializeBackup(
      userData,
      { exportedOn: today, password, crypto: await loadCrypto() },
      onWriteProgress,
    );
    const result = await dispatch(
      saveTextFile(
        {
          fileName: `Vitasprig-backup-${today}.json`,
          mimeType: 'application/json',
          text,
        },
        userData.missingRecords,
      ),
    );
    if (result.status === 'saved') {
      dispatch(profileChanged({ lastBackupDate: today }));
    }
    return result;
  };

export const exportDoseHistory =
  (onProgress?: ProgressListener): ExportThunk =>
  async (dispatch, _getState, { locale }) => {
    const today = dispatch(refreshClock()).now.date;
    const [onReadProgress, onWriteProgress] = splitProgress(onProgress);
    const userData = await dispatch(readUserData(onReadProgress));
    if (countDoseLogs(userData.history) === 0) {
      throw new UserFacingError('There are no logged doses to export.');
    }
    const text = await serializeDoseHistory(
      userData,
      locale.getSettings(),
      onWriteProgress,
    );
    return dispatch(
      saveTextFile(
        {
          fileName: `Vitasprig-doses-${today}.csv`,
          mimeType: 'text/csv',
          text,
        },
        userData.missingRecords,
      ),
    );
  };

/** Works without a successful hydration. */
export const exportRawData =
  (): ExportThunk =>
  async (dispatch, _getState, { repository, errorLog }) => {
    const today = dispatch(refreshClock()).now.date;
    const rows = await repository.readRawRows();
    if (!Object.values(rows).some(Boolean)) {
      throw new StorageReadError('No storage row could be read');
    }
    return dispatch(
      saveTextFile({
        fileName: `Vitasprig-raw-data-${today}.json`,
        mimeType: 'application/json',
        text: serializeRawRows(rows, errorLog.listEntries()),
      }),
    );
  };
