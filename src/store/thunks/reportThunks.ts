import {
  listDailyTotals,
  listReportMonths,
  summarizeRange,
} from '../../domain/report/reportSummary';
import { renderReportHtml } from '../../export/report/reportHtml';
import { mapWithProgress, splitProgress } from '../../helpers/async.helper';
import type { DateRange } from '../../types/primitive.type';
import type { ExportFile } from '../../types/services.type';
import type { ProgressListener } from '../../types/userData.type';
import type { AppThunk } from '../rootReducer';
import { selectAdherenceSource } from '../selectors/adherenceSelectors';
import { requireProfile, selectNow } from '../selectors/baseSelectors';
import { selectTodayDoses } from '../selectors/doseSelectors';
import { selectReferenceLookup } from '../selectors/profileSelectors';
import { selectSafetyFindings } from '../selectors/safetySelectors';
import { refreshClock } from './clockThunks';
import { saveState } from './persistenceThunks';
import { readSnapshot } from './snapshotThunks';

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
