import { pick } from 'es-toolkit/object';
import { getMonth } from '../../domain/common/localDate';
import {
  listDailyTotals,
  listReportMonths,
  summarizeRange,
} from '../../domain/report/reportSummary';
import {
  serializeBackup,
  serializeRawRows,
} from '../../export/backup/backupFile';
import { serializeDoseHistory } from '../../export/csv/doseHistoryCsv';
import { renderReportHtml } from '../../export/report/reportHtml';
import { mapWithProgress, splitProgress } from '../../helpers/async.helper';
import { BACKUP_SLICE_NAMES } from '../../storage/rowDescriptors';
import type { History } from '../../types/history.type';
import type { DateRange, LocalMonth } from '../../types/primitive.type';
import type {
  ExportFile,
  SaveResult,
  TextFile,
} from '../../types/services.type';
import type { ProgressListener, UserData } from '../../types/userData.type';
import type { AppThunk, RootState } from '../rootReducer';
import { selectAdherenceSource } from '../selectors/adherenceSelectors';
import { requireProfile, selectNow } from '../selectors/baseSelectors';
import {
  selectIsMonthLoaded,
  selectTodayDoses,
} from '../selectors/doseSelectors';
import { selectReferenceLookup } from '../selectors/profileSelectors';
import { selectSafetyFindings } from '../selectors/safetySelectors';
import { profileChanged } from '../slices/profileSlice';
import { refreshClock } from './clockThunks';
import { saveState } from './persistenceThunks';

function listStoredMonths(
  state: RootState,
  range: DateRange | null,
): LocalMonth[] {
  return Object.keys(state.adherenceIndex)
    .filter(
      month =>
        !range ||
        (month >= getMonth(range.startDate) &&
          month <= getMonth(range.endDate)),
    )
    .sort();
}

/**
 * The state and the months that `range` touches, or all, as of one moment. The
 * months that it reads are not kept in the store.
 */
const readSnapshot =
  (
    range: DateRange | null,
    onProgress?: ProgressListener,
  ): AppThunk<Promise<{ state: RootState; history: History }>> =>
  (_dispatch, getState, { repository, enqueueDataTask }) =>
    enqueueDataTask(async () => {
      const readMonths: History = {};
      await mapWithProgress(
        listStoredMonths(getState(), range),
        async month => {
          if (!selectIsMonthLoaded(getState(), month)) {
            readMonths[month] = await repository.readHistoryMonth(
              month,
              getState().supplements,
            );
          }
        },
        onProgress,
      );
      // A month that changed during the reads is in the store, which takes precedence.
      const state = getState();
      const entries = listStoredMonths(state, range).map(month => [
        month,
        state.history[month] ?? readMonths[month],
      ]);
      return { state, history: Object.fromEntries(entries) };
    });

export const readUserData =
  (onProgress?: ProgressListener): AppThunk<Promise<UserData>> =>
  async dispatch => {
    const { state, history } = await dispatch(readSnapshot(null, onProgress));
    return {
      ...pick(state, BACKUP_SLICE_NAMES),
      profile: requireProfile(state),
      history,
    };
  };

const saveTextFile =
  (file: TextFile): AppThunk<Promise<SaveResult>> =>
  async (_dispatch, _getState, { fileSystem }) =>
    fileSystem.saveFile(await fileSystem.writeExportFile(file));

export const exportBackup =
  (onProgress?: ProgressListener): AppThunk<Promise<SaveResult>> =>
  async dispatch => {
    const today = dispatch(refreshClock()).now.date;
    const userData = await dispatch(readUserData(onProgress));
    const result = await dispatch(
      saveTextFile({
        fileName: `Vitasprig-backup-${today}.json`,
        mimeType: 'application/json',
        text: serializeBackup(userData, today),
      }),
    );
    if (result === 'saved') {
      dispatch(profileChanged({ lastBackupDate: today }));
    }
    return result;
  };

export const exportDoseHistory =
  (onProgress?: ProgressListener): AppThunk<Promise<SaveResult>> =>
  async (dispatch, _getState, { locale }) => {
    const today = dispatch(refreshClock()).now.date;
    const [onReadProgress, onWriteProgress] = splitProgress(onProgress);
    const userData = await dispatch(readUserData(onReadProgress));
    return dispatch(
      saveTextFile({
        fileName: `Vitasprig-doses-${today}.csv`,
        mimeType: 'text/csv',
        text: await serializeDoseHistory(
          userData,
          locale.getSettings(),
          onWriteProgress,
        ),
      }),
    );
  };

/** Works without a successful hydration. */
export const exportRawData =
  (): AppThunk<Promise<SaveResult>> =>
  async (dispatch, _getState, { repository, errorLog }) => {
    const today = dispatch(refreshClock()).now.date;
    return dispatch(
      saveTextFile({
        fileName: `Vitasprig-raw-data-${today}.json`,
        mimeType: 'application/json',
        text: serializeRawRows(
          await repository.readRawRows(),
          errorLog.listEntries(),
        ),
      }),
    );
  };

export const generateReport =
  (
    range: DateRange,
    onProgress?: ProgressListener,
  ): AppThunk<Promise<ExportFile>> =>
  async (dispatch, _getState, { locale, pdfGenerator }) => {
    // The native PDF viewer can crash the process, so pending changes are written first.
    await dispatch(saveState());
    dispatch(refreshClock());
    const [onReadProgress, onSumProgress] = splitProgress(onProgress);
    const { state, history } = await dispatch(
      readSnapshot(range, onReadProgress),
    );
    const now = selectNow(state);
    const source = selectAdherenceSource(state);
    const getReferences = selectReferenceLookup(state);
    const monthlyTotals = await mapWithProgress(
      listReportMonths(history, { source, getReferences, range }),
      month =>
        listDailyTotals(month, history, { source, getReferences, range }),
      onSumProgress,
    );
    const summary = summarizeRange(monthlyTotals.flat(), {
      source,
      getReferences,
      range,
      now,
      todayDoses: selectTodayDoses(state),
      findings: selectSafetyFindings(state),
    });

    const localeSettings = locale.getSettings();
    return pdfGenerator.generatePdf({
      html: renderReportHtml(summary, {
        profile: requireProfile(state),
        today: now.date,
        locale: localeSettings,
      }),
      fileName: `Vitasprig-report-${range.startDate}-to-${range.endDate}.pdf`,
      paperSize: localeSettings.paperSize,
    });
  };
