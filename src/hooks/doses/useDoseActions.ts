import { uniq } from 'es-toolkit/array';
import { useMemo } from 'react';
import { affectsStock, type LogChange } from '../../domain/doses/logChanges';
import { getStock } from '../../domain/stock/stockCounts';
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
import type { RootState } from '../../store/rootReducer';
import { requireSupplement } from '../../store/selectors/baseSelectors';
import { readClock } from '../../store/thunks/clockThunks';
import {
  deleteDoseLog,
  editDoseLog,
  logExtraDose,
  logScheduledDoses,
  undoLogChanges,
  type DoseEntry,
  type LogThunk,
} from '../../store/thunks/doseThunks';
import type { Dose, DoseLog } from '../../types/history.type';
import type { Decimal, LocalDate } from '../../types/primitive.type';
import { useAppStore } from '../app/useAppStore';
import { useServices } from '../app/useServices';

/** Each action gives its own feedback, including on failure. */
interface DoseActions {
  /** On a past date, at their planned times. */
  takeDoses: (plannedDate: LocalDate, doseSlotIds: readonly string[]) => void;
  takeDosesNow: DoseActions['takeDoses'];
  takeExtraDose: (
    supplementId: string,
    entry: DoseEntry & { units: Decimal },
  ) => void;
  /** Logs a pending dose, or edits a logged one. */
  saveDose: (dose: Dose, entry: DoseEntry) => void;
  deleteLog: (doseLog: DoseLog) => void;
}

function hasEmptiedStock(state: RootState, doseLog: DoseLog): boolean {
  const stock = getStock(state, doseLog.supplementId);
  const supplement = requireSupplement(state, doseLog.supplementId);
  return (
    stock.stockUnits === '0' &&
    affectsStock(doseLog, stock, { supplement, timestamp: doseLog.createdAt })
  );
}

function describeNewLogs(state: RootState, doseLogs: DoseLog[]): ToastContent {
  const formatNames = (logs: DoseLog[]): string =>
    formatList(
      uniq(
        logs.map(({ supplementId }) =>
          shortenName(requireSupplement(state, supplementId).name),
        ),
      ),
    );
  const isSingle = doseLogs.length === 1;
  const summary = `${isSingle ? formatNames(doseLogs) : formatCount(doseLogs.length, 'dose')} ${doseLogs[0]?.status}`;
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
  const { haptics, clock } = useServices();

  return useMemo(() => {
    const runLogChange = (
      thunk: LogThunk,
      describeChanges: (changes: LogChange[]) => ToastContent,
    ): void => {
      dispatch(thunk).then(changes => {
        if (changes.length > 0) {
          const undoChanges = (): unknown =>
            dispatch(undoLogChanges(changes)).catch(showChangeFailedToast);
          showToast({
            ...describeChanges(changes),
            action: { label: 'Undo', onPress: undoChanges },
          });
          haptics.triggerFeedback(
            changes[0]?.after?.status === 'taken' ? 'success' : 'selection',
          );
        }
      }, showChangeFailedToast);
    };
    const addLogs = (thunk: LogThunk): void =>
      runLogChange(thunk, changes =>
        describeNewLogs(
          getState(),
          changes.flatMap(({ after }) => after ?? []),
        ),
      );

    return {
      takeDoses: (plannedDate, doseSlotIds) =>
        addLogs(logScheduledDoses(plannedDate, doseSlotIds)),
      takeDosesNow: (plannedDate, doseSlotIds) =>
        addLogs(
          logScheduledDoses(plannedDate, doseSlotIds, {
            takenAt: readClock(clock).now,
          }),
        ),
      takeExtraDose: (supplementId, entry) =>
        addLogs(logExtraDose(supplementId, entry)),
      saveDose: ({ id, plannedDate, doseLog }, entry) =>
        doseLog
          ? runLogChange(editDoseLog(doseLog, entry), () => ({
              message: 'Dose updated',
            }))
          : addLogs(logScheduledDoses(plannedDate, [id], entry)),
      deleteLog: doseLog =>
        runLogChange(deleteDoseLog(doseLog), () => ({
          message: 'Log removed',
        })),
    };
  }, [dispatch, getState, haptics, clock]);
}
