import { applyTimingPlan } from '../../domain/safety/timingPlanRevisions';
import {
  changeSupplementStatus,
  createSupplement,
  editSupplement,
  isProvisional,
  removeEarlierDays,
} from '../../domain/supplements/supplementEdits';
import { createId } from '../../helpers/id.helper';
import type { ClockReading } from '../../types/primitive.type';
import type {
  Supplement,
  SupplementDraft,
  SupplementStatus,
} from '../../types/supplement.type';
import { supplementSaved } from '../actions';
import type { AppThunk } from '../rootReducer';
import {
  requireProfile,
  requireSupplement,
  selectActiveSupplements,
} from '../selectors/baseSelectors';
import { selectEditDate } from '../selectors/doseSelectors';
import {
  selectTimingPlan,
  selectTimingPlanStartDate,
} from '../selectors/timingSelectors';
import { supplementsChanged } from '../slices/supplementsSlice';
import { listCurrentMonths, refreshClock } from './clockThunks';
import { loadHistoryMonths } from './historyThunks';
import { recountStock, resetLowStockAlert } from './stockThunks';

/** With the month loaded first, the supplement and its count reach storage in one write. */
const saveDraft =
  (
    draft: SupplementDraft,
    buildSupplement: (reading: ClockReading) => Supplement,
  ): AppThunk<Promise<Supplement>> =>
  async (dispatch, getState) => {
    const reading = dispatch(refreshClock());
    await dispatch(loadHistoryMonths(listCurrentMonths(reading.now.date)));
    // All data may have been deleted during the read.
    requireProfile(getState());
    const supplement = buildSupplement(reading);
    dispatch(supplementSaved({ supplement, lowStockDays: draft.lowStockDays }));
    if (draft.stockUnits === undefined) {
      dispatch(resetLowStockAlert(supplement.id));
    } else {
      await dispatch(recountStock(supplement.id, draft.stockUnits));
    }
    return supplement;
  };

export const addSupplement = (
  draft: SupplementDraft,
): AppThunk<Promise<Supplement>> =>
  saveDraft(draft, reading => createSupplement(createId(), draft, reading));

export const updateSupplement =
  (
    supplementId: string,
    draft: SupplementDraft,
    { isCorrection = false } = {},
  ): AppThunk<Promise<Supplement>> =>
  (dispatch, getState) =>
    dispatch(
      saveDraft(draft, reading => {
        const state = getState();
        const supplement = requireSupplement(state, supplementId);
        if (isProvisional(supplement, state.adherenceIndex, reading.now.date)) {
          return createSupplement(supplementId, draft, reading);
        }
        const effectiveFrom = selectEditDate(state, supplementId);
        return editSupplement(supplement, draft, {
          ...reading,
          effectiveFrom,
          isCorrection,
        });
      }),
    );

/** Pauses, resumes or deletes. */
export const setSupplementStatus =
  (supplementId: string, status: SupplementStatus): AppThunk<void> =>
  (dispatch, getState) => {
    const reading = dispatch(refreshClock());
    const today = reading.now.date;
    let supplement = requireSupplement(getState(), supplementId);
    if (
      status === 'deleted' &&
      isProvisional(supplement, getState().adherenceIndex, today)
    ) {
      supplement = removeEarlierDays(supplement, today);
    }
    dispatch(
      supplementsChanged([changeSupplementStatus(supplement, status, reading)]),
    );
  };

export const setSupplementReminders =
  (supplementId: string, remindersOn: boolean): AppThunk<void> =>
  (dispatch, getState, { clock }) => {
    const supplement = requireSupplement(getState(), supplementId);
    dispatch(
      supplementsChanged([
        { ...supplement, remindersOn, updatedAt: clock.getTimestamp() },
      ]),
    );
  };

export const acceptTimingPlan = (): AppThunk<void> => (dispatch, getState) => {
  const { timestamp } = dispatch(refreshClock());
  const state = getState();
  const supplements = selectActiveSupplements(state);
  const movedSupplements = applyTimingPlan(
    supplements,
    selectTimingPlan(state),
    selectTimingPlanStartDate(state),
  )
    .filter(supplement => !supplements.includes(supplement))
    .map(supplement => ({ ...supplement, updatedAt: timestamp }));
  dispatch(supplementsChanged(movedSupplements));
};
