import { uniq } from 'es-toolkit/array';
import { useMemo } from 'react';
import { getAffectedStockUnits } from '../../domain/doses/dayChanges';
import {
  formatCount,
  formatList,
  shortenName,
} from '../../helpers/text.helper';
import {
  showChangeFailedToast,
  showToast,
  type ToastContent,
} from '../../helpers/toast.helper';
import type { AppThunk, RootState } from '../../store/rootReducer';
import {
  requireSupplement,
  selectStock,
} from '../../store/selectors/baseSelectors';
import {
  deleteDoseLogs,
  editDoseLog,
  logExtraDose,
  logScheduledDoses,
  restoreDoseLog,
  type DoseEntry,
} from '../../store/thunks/doseThunks';
import type { Dose, DoseLog } from '../../types/history.type';
import type { Decimal, LocalDate } from '../../types/primitive.type';
import { useAppStore } from '../app/useAppStore';
import { useServices } from '../app/useServices';

/** Each action gives its own feedback, including on failure. */
interface DoseActions {
  takeDoses: (plannedDate: LocalDate, doses: readonly Dose[]) => void;
  takeExtraDose: (
    plannedDate: LocalDate,
    supplementId: string,
    entry: DoseEntry & { units: Decimal },
  ) => void;
  /** Logs a pending dose, or edits a logged one. */
  saveDose: (dose: Dose, entry: DoseEntry) => void;
  deleteLog: (doseLog: DoseLog) => void;
}

function hasEmptiedStock(
  state: RootState,
  { supplementId, plannedDate, status }: DoseLog,
): boolean {
  const stock = selectStock(state, supplementId);
  return (
    status === 'taken' &&
    stock !== undefined &&
    getAffectedStockUnits(
      requireSupplement(state, supplementId),
      stock,
      plannedDate,
    ) === '0'
  );
}

function describeNewLogs(
  state: RootState,
  doseLogs: DoseLog[],
  status: DoseLog['status'],
): ToastContent {
  const formatNames = (logs: DoseLog[]): string =>
    formatList(
      uniq(
        logs.map(({ supplementId }) =>
          shortenName(requireSupplement(state, supplementId).name),
        ),
      ),
    );
  const isSingle = doseLogs.length === 1;
  const summary = `${isSingle ? formatNames(doseLogs) : formatCount(doseLogs.length, 'dose')} ${status}`;
  const emptiedLogs = doseLogs.filter(doseLog =>
    hasEmptiedStock(state, doseLog),
  );
  if (emptiedLogs.length === 0) {
    return { message: summary };
  }
  const subject = isSingle ? '' : ` for ${formatNames(emptiedLogs)}`;
  return { kind: 'warning', message: `${summary}, stock at 0${subject}` };
}

/** The returned object is stable, so memoized rows can receive its functions. */
export function useDoseActions(): DoseActions {
  const { dispatch, getState } = useAppStore();
  const { haptics } = useServices();

  return useMemo(() => {
    const createUndoAction = (thunk: AppThunk): ToastContent['action'] => ({
      label: 'Undo',
      onPress: () => dispatch(thunk).catch(showChangeFailedToast),
    });
    const confirmNewLogs = (doseLogs: DoseLog[]): void => {
      const [firstLog] = doseLogs;
      if (!firstLog) {
        return;
      }
      haptics.triggerFeedback(
        firstLog.status === 'taken' ? 'success' : 'selection',
      );
      showToast({
        ...describeNewLogs(getState(), doseLogs, firstLog.status),
        action: createUndoAction(
          deleteDoseLogs(firstLog.plannedDate, doseLogs),
        ),
      });
    };
    const reportLogging = (logging: Promise<DoseLog[]>): void => {
      logging.then(confirmNewLogs, showChangeFailedToast);
    };
    const reportChange = (change: Promise<void>, toast: ToastContent): void => {
      change.then(() => showToast(toast), showChangeFailedToast);
    };

    return {
      takeDoses: (plannedDate, doses) =>
        reportLogging(
          dispatch(
            logScheduledDoses(
              plannedDate,
              doses.map(({ id }) => id),
            ),
          ),
        ),
      takeExtraDose: (plannedDate, supplementId, entry) =>
        reportLogging(dispatch(logExtraDose(plannedDate, supplementId, entry))),
      saveDose: ({ id, plannedDate, doseLog }, entry) =>
        doseLog
          ? reportChange(dispatch(editDoseLog(doseLog, entry)), {
              message: 'Dose updated',
            })
          : reportLogging(
              dispatch(logScheduledDoses(plannedDate, [id], entry)),
            ),
      deleteLog: doseLog =>
        reportChange(dispatch(deleteDoseLogs(doseLog.plannedDate, [doseLog])), {
          message: 'Log removed',
          action: createUndoAction(restoreDoseLog(doseLog)),
        }),
    };
  }, [dispatch, getState, haptics]);
}
