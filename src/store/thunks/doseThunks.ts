import { toTimestamp } from '../../domain/common/localTime';
import {
  reinsertDoseLog,
  removeDoseLog,
  upsertDoseLog,
} from '../../domain/doses/dayChanges';
import { isLateEveningDose } from '../../domain/doses/doses';
import { createId } from '../../helpers/id.helper';
import type { Dose, DoseLog } from '../../types/history.type';
import type {
  Decimal,
  LocalDate,
  LocalDateTime,
} from '../../types/primitive.type';
import type { Clock } from '../../types/services.type';
import type { AppThunk } from '../rootReducer';
import { selectDoseLogs, selectDoses } from '../selectors/doseSelectors';
import { readClock } from './clockThunks';
import { updateHistoryMonth } from './historyThunks';

/** What the user says about a dose. An absent field keeps its default or current value. */
export interface DoseEntry {
  status?: DoseLog['status'];
  units?: Decimal;
  takenAt?: LocalDateTime;
}

type Outcome = Pick<DoseLog, 'status' | 'takenAt' | 'utcOffsetMinutes'>;

/** By default: taken, now. */
function createOutcome(
  { status = 'taken', takenAt }: DoseEntry,
  clock: Clock,
): Outcome {
  const timestamp = takenAt
    ? toTimestamp(takenAt, clock)
    : clock.getTimestamp();
  return {
    status,
    takenAt: status === 'taken' ? timestamp : null,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(timestamp),
  };
}

/** A forgotten dose of a past day counts as taken at its planned time. Undefined means now. */
export function getDefaultTakenAt(
  dose: Dose,
  now: LocalDateTime,
): LocalDateTime | undefined {
  return dose.plannedDate < now.date && !isLateEveningDose(dose, now)
    ? { date: dose.plannedDate, time: dose.time }
    : undefined;
}

/**
 * Logs those of `doseSlotIds` that are due and unlogged, as one change, so a
 * repeated call changes nothing. Resolves to the new logs.
 */
export const logScheduledDoses =
  (
    plannedDate: LocalDate,
    doseSlotIds: readonly string[],
    entry: DoseEntry = {},
  ): AppThunk<Promise<DoseLog[]>> =>
  async (dispatch, getState, { clock }) => {
    let newLogs: DoseLog[] = [];
    await dispatch(
      updateHistoryMonth(plannedDate, (initialDay, createContext) => {
        const { now, timestamp } = readClock(clock);
        const doses = selectDoses(getState(), plannedDate).filter(
          ({ id, status }) => status === 'pending' && doseSlotIds.includes(id),
        );
        let day = initialDay;
        for (const dose of doses) {
          const takenAt = entry.takenAt ?? getDefaultTakenAt(dose, now);
          const doseLog = {
            id: createId(),
            supplementId: dose.supplement.id,
            doseSlotId: dose.id,
            plannedDate,
            ...createOutcome({ ...entry, takenAt }, clock),
            units: entry.units ?? dose.units,
            createdAt: timestamp,
          };
          day = upsertDoseLog(day, doseLog, createContext(dose.supplement.id));
        }
        newLogs = day.doseLogs.slice(initialDay.doseLogs.length);
        return day;
      }),
    );
    return newLogs;
  };

/** Logs an extra or as-needed dose. Resolves to a list of the one new log. */
export const logExtraDose =
  (
    plannedDate: LocalDate,
    supplementId: string,
    entry: Pick<DoseEntry, 'takenAt'> & { units: Decimal },
  ): AppThunk<Promise<DoseLog[]>> =>
  async (dispatch, getState, { clock }) => {
    const doseLog = {
      id: createId(),
      supplementId,
      doseSlotId: null,
      plannedDate,
      ...createOutcome(entry, clock),
      units: entry.units,
      createdAt: clock.getTimestamp(),
    };
    await dispatch(
      updateHistoryMonth(plannedDate, (day, createContext) =>
        upsertDoseLog(day, doseLog, createContext(supplementId)),
      ),
    );
    return selectDoseLogs(getState(), plannedDate).filter(
      ({ id }) => id === doseLog.id,
    );
  };

/** Does nothing when the log no longer exists. */
export const editDoseLog =
  ({ id, plannedDate }: DoseLog, entry: DoseEntry): AppThunk =>
  (dispatch, getState, { clock }) =>
    dispatch(
      updateHistoryMonth(plannedDate, (day, createContext) => {
        const dose = selectDoses(getState(), plannedDate).find(
          ({ doseLog }) => doseLog?.id === id,
        );
        if (!dose?.doseLog) {
          return day;
        }
        const { status = dose.doseLog.status, units = dose.units } = entry;
        const takenAt =
          entry.takenAt ?? getDefaultTakenAt(dose, readClock(clock).now);
        const hasNewOutcome =
          status !== dose.status || entry.takenAt !== undefined;
        const doseLog = {
          ...dose.doseLog,
          ...(hasNewOutcome && createOutcome({ status, takenAt }, clock)),
          units,
        };
        return upsertDoseLog(day, doseLog, createContext(doseLog.supplementId));
      }),
    );

/** Undoes or deletes logs of `plannedDate` as one change. */
export const deleteDoseLogs = (
  plannedDate: LocalDate,
  doseLogs: readonly DoseLog[],
): AppThunk =>
  updateHistoryMonth(plannedDate, (initialDay, createContext) =>
    doseLogs.reduce(
      (day, { id, supplementId }) =>
        removeDoseLog(day, id, createContext(supplementId)),
      initialDay,
    ),
  );

export const restoreDoseLog = (doseLog: DoseLog): AppThunk =>
  updateHistoryMonth(doseLog.plannedDate, (day, createContext) =>
    reinsertDoseLog(day, doseLog, createContext(doseLog.supplementId)),
  );
