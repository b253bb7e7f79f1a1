import isDeepEqual from 'fast-deep-equal';
import { toTimestamp } from '../../domain/common/localTime';
import { getDefaultTakenAt } from '../../domain/doses/doses';
import {
  applyLogChange,
  findDoseLog,
  getEditedDeduction,
  invertLogChange,
  type LogChange,
} from '../../domain/doses/logChanges';
import { getRevisionOnDate } from '../../domain/supplements/revisions';
import { createId } from '../../helpers/id.helper';
import type { Dose, DoseLog } from '../../types/history.type';
import type {
  Decimal,
  LocalDate,
  LocalDateTime,
} from '../../types/primitive.type';
import type { Clock } from '../../types/services.type';
import type { AppThunk } from '../rootReducer';
import { requireSupplement } from '../selectors/baseSelectors';
import { selectDoses } from '../selectors/doseSelectors';
import { readClock } from './clockThunks';
import { changeLedger, loadLedgerMonths } from './historyThunks';

// Each thunk resolves to the changes that it made, which `undoLogChanges` reverses.

/** What the user says about a dose. An absent field keeps its default or current value. */
export interface DoseEntry {
  status?: DoseLog['status'];
  units?: Decimal;
  takenAt?: LocalDateTime;
}

type Outcome = Pick<DoseLog, 'status' | 'takenAt' | 'utcOffsetMinutes'>;
export type LogThunk = AppThunk<Promise<LogChange[]>>;

/** The current minute means this instant, so that the dose follows a count of the same minute. */
function createOutcome(
  status: DoseLog['status'],
  takenAt: LocalDateTime,
  clock: Clock,
): Outcome {
  const reading = readClock(clock);
  const timestamp = isDeepEqual(takenAt, reading.now)
    ? reading.timestamp
    : toTimestamp(takenAt, clock);
  return {
    status,
    takenAt: status === 'taken' ? timestamp : null,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(timestamp),
  };
}

/** Returns `changes` with the logs as they are stored. */
const commitLogChanges =
  (changes: LogChange[]): AppThunk<LogChange[]> =>
  (dispatch, getState, { clock }) => {
    // The clock dates a log even while it is behind, so its instant is compared with the count.
    const timestamp = clock.getTimestamp();
    for (const change of changes) {
      const doseLog = change.after ?? change.before;
      if (doseLog) {
        dispatch(
          changeLedger(doseLog.supplementId, (ledger, context) =>
            applyLogChange(ledger, change, { ...context, timestamp }),
          ),
        );
      }
    }
    const { history } = getState();
    return changes.map(({ before, after }) => ({
      before,
      after: after && findDoseLog(history, after),
    }));
  };

/** Logs those of `doseSlotIds` that are due and unlogged, so a repeated call changes nothing. */
export const logScheduledDoses =
  (
    plannedDate: LocalDate,
    doseSlotIds: readonly string[],
    entry: DoseEntry = {},
  ): LogThunk =>
  async (dispatch, getState, { clock }) => {
    await dispatch(loadLedgerMonths([plannedDate]));
    const { now, timestamp } = readClock(clock);
    const createLog = (dose: Dose): DoseLog => {
      const {
        status = 'taken',
        units = dose.units,
        takenAt = getDefaultTakenAt(dose, now),
      } = entry;
      return {
        id: createId(),
        supplementId: dose.supplement.id,
        doseSlotId: dose.id,
        revisionIndex: dose.supplement.revisions.indexOf(dose.revision),
        plannedDate,
        ...createOutcome(status, takenAt, clock),
        units,
        deductedUnits: units,
        createdAt: timestamp,
      };
    };
    const changes = selectDoses(getState(), plannedDate)
      .filter(
        ({ id, status }) => status === 'pending' && doseSlotIds.includes(id),
      )
      .map(dose => ({ before: null, after: createLog(dose) }));
    return dispatch(commitLogChanges(changes));
  };

/** Logs an extra or as-needed dose on the date of `takenAt`, which defaults to now. */
export const logExtraDose =
  (
    supplementId: string,
    entry: Pick<DoseEntry, 'takenAt'> & { units: Decimal },
  ): LogThunk =>
  async (dispatch, getState, { clock }) => {
    const { units, takenAt = readClock(clock).now } = entry;
    await dispatch(loadLedgerMonths([takenAt.date]));
    const supplement = requireSupplement(getState(), supplementId);
    const doseLog = {
      id: createId(),
      supplementId,
      doseSlotId: null,
      revisionIndex: supplement.revisions.indexOf(
        getRevisionOnDate(supplement, takenAt.date),
      ),
      plannedDate: takenAt.date,
      ...createOutcome('taken', takenAt, clock),
      units,
      deductedUnits: units,
      createdAt: clock.getTimestamp(),
    };
    return dispatch(commitLogChanges([{ before: null, after: doseLog }]));
  };

/**
 * A change of status returns to the planned amount, and an extra dose moves to
 * the date on which it was taken, and to that date's label. Does nothing when the
 * log no longer exists.
 */
export const editDoseLog =
  ({ id, plannedDate }: DoseLog, entry: DoseEntry): LogThunk =>
  async (dispatch, getState, { clock }) => {
    const takenDate = entry.takenAt?.date ?? plannedDate;
    await dispatch(loadLedgerMonths([plannedDate, takenDate]));
    const dose = selectDoses(getState(), plannedDate).find(
      ({ doseLog }) => doseLog?.id === id,
    );
    if (!dose?.doseLog) {
      return [];
    }
    const { now, timestamp } = readClock(clock);
    const { doseLog: before, doseSlot, supplement } = dose;
    const { status = before.status, takenAt = getDefaultTakenAt(dose, now) } =
      entry;
    const hasNewStatus = status !== before.status;
    const units =
      entry.units ?? (hasNewStatus && doseSlot ? doseSlot.units : before.units);
    const takenRevision = getRevisionOnDate(supplement, takenDate);
    const usesTakenRevision =
      !doseSlot &&
      takenDate !== plannedDate &&
      takenRevision.servingUnitLabel === dose.revision.servingUnitLabel;
    const after = {
      ...before,
      ...(usesTakenRevision && {
        revisionIndex: supplement.revisions.indexOf(takenRevision),
      }),
      ...((hasNewStatus || entry.takenAt) &&
        createOutcome(status, takenAt, clock)),
      plannedDate: doseSlot ? plannedDate : takenDate,
      units,
      deductedUnits: getEditedDeduction(getState(), before, units, {
        supplement,
        timestamp,
      }),
    };
    return dispatch(commitLogChanges([{ before, after }]));
  };

export const deleteDoseLog =
  (doseLog: DoseLog): LogThunk =>
  async (dispatch, getState) => {
    await dispatch(loadLedgerMonths([doseLog.plannedDate]));
    const before = findDoseLog(getState().history, doseLog);
    return dispatch(commitLogChanges(before ? [{ before, after: null }] : []));
  };

export const undoLogChanges =
  (changes: readonly LogChange[]): LogThunk =>
  async (dispatch, getState) => {
    const dates = changes
      .flatMap(({ before, after }) => [before, after])
      .flatMap(doseLog => doseLog?.plannedDate ?? []);
    await dispatch(loadLedgerMonths(dates));
    const { history } = getState();
    return dispatch(
      commitLogChanges(
        changes.flatMap(change => invertLogChange(history, change) ?? []),
      ),
    );
  };
