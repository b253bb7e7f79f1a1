import { getMonth } from '../../domain/localDate';
import { listDailyTotals, summarizeRange } from '../../domain/reportSummary';
import { serializeBackup, serializeRawRows } from '../../export/backupFile';
import { serializeDoseHistory } from '../../export/doseHistoryCsv';
import { renderReportHtml } from '../../export/reportHtml';
import { mapWithProgress, splitProgress } from '../../helpers/async.helper';
import type { History } from '../../types/history.type';
import type { DateRange } from '../../types/primitive.type';
import type {
  ExportFile,
  SaveResult,
  TextFile,
} from '../../types/services.type';
import { supplementWithStockSchema } from '../../types/supplement.type';
import type { ProgressListener, UserData } from '../../types/userData.type';
import type { AppThunk } from '../rootReducer';
import { selectAdherenceSource } from '../selectors/adherenceSelectors';
import {
  requireProfile,
  selectAllSupplements,
} from '../selectors/baseSelectors';
import { selectTodayDoses } from '../selectors/doseSelectors';
import { selectNutrientReferences } from '../selectors/nutrientSelectors';
import { profileChanged } from '../slices/profileSlice';
import { refreshClock } from './clockThunks';
import { saveState } from './persistenceThunks';

/** Reads the months that `range` touches, or all, without keeping them in the store. */
const readHistory =
  (
    range: DateRange | null,
    onProgress?: ProgressListener,
  ): AppThunk<Promise<History>> =>
  async (_dispatch, getState, { repository }) => {
    const { history, adherenceIndex } = getState();
    const months = Object.keys(adherenceIndex)
      .filter(
        month =>
          !range ||
          (month >= getMonth(range.startDate) &&
            month <= getMonth(range.endDate)),
      )
      .sort();
    const entries = await mapWithProgress(
      months,
      async month =>
        [
          month,
          history[month] ?? (await repository.readHistoryMonth(month)),
        ] as const,
      onProgress,
    );
    return Object.fromEntries(entries);
  };

export const readUserData =
  (onProgress?: ProgressListener): AppThunk<Promise<UserData>> =>
  async (dispatch, getState) => {
    const state = getState();
    return {
      profile: requireProfile(state),
      supplements: selectAllSupplements(state).map(supplement =>
        supplementWithStockSchema.parse({
          ...supplement,
          ...state.stocks[supplement.id],
        }),
      ),
      history: await dispatch(readHistory(null, onProgress)),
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
    const [onReadProgress, onWriteProgress] = splitProgress(onProgress);
    const userData = await dispatch(readUserData(onReadProgress));
    const result = await dispatch(
      saveTextFile({
        fileName: `Vitasprig-backup-${today}.json`,
        mimeType: 'application/json',
        text: await serializeBackup(userData, today, onWriteProgress),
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
  async (dispatch, _getState, { repository }) => {
    const today = dispatch(refreshClock()).now.date;
    return dispatch(
      saveTextFile({
        fileName: `Vitasprig-raw-data-${today}.json`,
        mimeType: 'application/json',
        text: serializeRawRows(await repository.readRawRows()),
      }),
    );
  };

export const generateReport =
  (
    range: DateRange,
    onProgress?: ProgressListener,
  ): AppThunk<Promise<ExportFile>> =>
  async (dispatch, getState, { locale, pdfGenerator }) => {
    // The native PDF viewer can crash the process, so pending changes are written first.
    await dispatch(saveState());
    const { now } = dispatch(refreshClock());
    const state = getState();
    const source = selectAdherenceSource(state);
    const references = selectNutrientReferences(state);

    const [onReadProgress, onSumProgress] = splitProgress(onProgress);
    const history = await dispatch(readHistory(range, onReadProgress));
    const monthlyTotals = await mapWithProgress(
      Object.values(history),
      historyMonth =>
        listDailyTotals(historyMonth, { source, references, range }),
      onSumProgress,
    );
    const summary = summarizeRange(monthlyTotals.flat(), {
      source,
      references,
      range,
      now,
      todayDoses: selectTodayDoses(state),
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
