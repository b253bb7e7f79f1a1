import { difference } from 'es-toolkit/array';
import { getEarlierDate } from '../../domain/common/localDate';
import { reconcileWithToday } from '../../domain/doses/sameDayChanges';
import type { TimingPlan } from '../../domain/safety/timing/timingPlanner';
import { applyTimingPlan } from '../../domain/safety/timing/timingPlanRevisions';
import { getFirstChangedDate } from '../../domain/schedule/changedDates';
import {
  clampDraftDates,
  redateSupplement,
} from '../../domain/schedule/clockCorrection';
import { changeSupplementStatus } from '../../domain/schedule/pauses';
import { includeMovedSuccessors } from '../../domain/schedule/successors';
import {
  createSupplement,
  editSupplement,
} from '../../domain/supplements/supplementEdits';
import { createId } from '../../helpers/id.helper';
import { assertSupplementsFit } from '../../storage/capacity';
import type { ClockReading, LocalDate } from '../../types/primitive.type';
import type {
  Supplement,
  SupplementDraft,
  SupplementStatus,
} from '../../types/supplement.type';
import { supplementsChanged } from '../actions';
import type { AppThunk, RootState } from '../rootReducer';
import {
  requireProfile,
  requireSupplement,
  selectActiveSupplements,
  selectAllSupplements,
  selectIsClockBehind,
  selectSupplement,
} from '../selectors/baseSelectors';
import { selectDoseLogs } from '../selectors/doseSelectors';
import { clockConfirmed } from '../slices/lastChangeSlice';
import { lowStockThresholdsChanged, packChanged } from '../slices/stocksSlice';
import { readChangeClock, refreshClock } from './clockThunks';
import { loadMonthsFrom } from './historyThunks';
import { commitCount, resetLowStockAlert } from './stockThunks';

/** A pure function that returns the new or changed supplements. */
type SupplementChange = (
  state: RootState,
  reading: ClockReading,
) => Supplement[];

function listChangedSupplements(
  change: SupplementChange,
  state: RootState,
  reading: ClockReading,
): Supplement[] {
  return includeMovedSuccessors(
    change(state, reading),
    state.supplements,
    reading,
  );
}

function getChangeStartDate(
  state: RootState,
  supplements: readonly Supplement[],
  today: LocalDate,
): LocalDate {
  return supplements
    .map(supplement =>
      getFirstChangedDate(
        selectSupplement(state, supplement.id),
        supplement,
        today,
      ),
    )
    .reduce(getEarlierDate, today);
}

/** Loads every stored month whose adherence `change` can affect. */
const loadAffectedMonths =
  (change: SupplementChange): AppThunk =>
  (dispatch, getState) => {
    const reading = dispatch(readChangeClock());
    const state = getState();
    const startDate = getChangeStartDate(
      state,
      listChangedSupplements(change, state, reading),
      reading.now.date,
    );
    return dispatch(loadMonthsFrom(startDate));
  };

/** Requires `loadAffectedMonths`. It runs `change` on the latest state. */
const commitChange =
  (change: SupplementChange): AppThunk<void> =>
  (dispatch, getState) => {
    const reading = dispatch(readChangeClock());
    const { now } = reading;
    const state = getState();
    // All data may have been deleted during the read.
    requireProfile(state);
    const todayLogs = selectDoseLogs(state, now.date);
    const supplements = listChangedSupplements(change, state, reading).map(
      changed =>
        reconcileWithToday(selectSupplement(state, changed.id), changed, {
          now,
          todayLogs,
        }),
    );
    assertSupplementsFit(state.supplements, supplements);
    dispatch(
      supplementsChanged({
        supplements,
        startDate: getChangeStartDate(state, supplements, now.date),
        reading,
      }),
    );
  };

/** Applies `change` at once to every dose that is not yet logged. */
export const changeSupplements =
  (change: SupplementChange): AppThunk =>
  async dispatch => {
    await dispatch(loadAffectedMonths(change));
    dispatch(commitChange(change));
  };

/** The supplement and its count reach storage in one write. */
const saveDraft =
  (
    supplementId: string,
    draft: SupplementDraft,
    change: SupplementChange,
  ): AppThunk<Promise<Supplement>> =>
  async (dispatch, getState) => {
    const { lowStockDays, lowStockServings, stockUnits, pack } = draft;
    await dispatch(loadAffectedMonths(change));
    dispatch(commitChange(change));
    dispatch(
      lowStockThresholdsChanged({
        supplementId,
        lowStockDays,
        lowStockServings,
      }),
    );
    if (pack !== undefined) {
      dispatch(packChanged({ supplementId, pack }));
    }
    dispatch(
      stockUnits === undefined
        ? resetLowStockAlert(supplementId)
        : commitCount(supplementId, stockUnits),
    );
    return requireSupplement(getState(), supplementId);
  };

function clampDatesIfClockBehind(
  state: RootState,
  supplementId: string,
  draft: SupplementDraft,
  { now }: ClockReading,
): SupplementDraft {
  return selectIsClockBehind(state)
    ? clampDraftDates(draft, selectSupplement(state, supplementId), now.date)
    : draft;
}

export const addSupplement =
  (draft: SupplementDraft): AppThunk<Promise<Supplement>> =>
  dispatch => {
    const id = createId();
    return dispatch(
      saveDraft(id, draft, (state, reading) => [
        createSupplement(
          id,
          clampDatesIfClockBehind(state, id, draft, reading),
          reading,
        ),
      ]),
    );
  };

export const updateSupplement = (
  id: string,
  draft: SupplementDraft,
  { isCorrection = false } = {},
): AppThunk<Promise<Supplement>> =>
  saveDraft(id, draft, (state, reading) => [
    editSupplement(
      requireSupplement(state, id),
      clampDatesIfClockBehind(state, id, draft, reading),
      { ...reading, isCorrection },
    ),
  ]);

/** Pauses, resumes or deletes. */
export const setSupplementStatus = (
  supplementId: string,
  status: SupplementStatus,
): AppThunk =>
  changeSupplements((state, reading) => [
    changeSupplementStatus(
      requireSupplement(state, supplementId),
      status,
      reading,
    ),
  ]);

export const setSupplementReminders = (
  supplementId: string,
  remindersOn: boolean,
): AppThunk =>
  changeSupplements((state, { timestamp }) => [
    {
      ...requireSupplement(state, supplementId),
      remindersOn,
      updatedAt: timestamp,
    },
  ]);

export const acceptTimingPlan = (timingPlan: TimingPlan): AppThunk =>
  changeSupplements((state, reading) => {
    const supplements = selectActiveSupplements(state);
    return difference(
      applyTimingPlan(supplements, timingPlan, reading),
      supplements,
    );
  });

/** Accepts the clock's date as right, so the changes that were dated after it take effect today. */
export const confirmClockDate = (): AppThunk => async (dispatch, getState) => {
  const reading = dispatch(refreshClock());
  await dispatch(loadMonthsFrom(reading.now.date));
  dispatch(clockConfirmed(reading));
  dispatch(
    commitChange(state =>
      selectAllSupplements(state).map(supplement =>
        redateSupplement(supplement, reading),
      ),
    ),
  );
  for (const [id, { countedAt, stockUnits }] of Object.entries(
    getState().stocks,
  )) {
    if (countedAt !== null && countedAt > reading.timestamp) {
      dispatch(commitCount(id, stockUnits));
    }
  }
};
