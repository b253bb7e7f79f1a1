import {
  addPause,
  removePause,
  unpauseRange,
} from '../../domain/schedule/pauses';
import type { Acknowledgment } from '../../types/acknowledgment.type';
import type {
  ClockReading,
  DateRange,
  LocalDate,
  OpenDateRange,
} from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { supplementsChanged } from '../actions';
import type { AppThunk } from '../rootReducer';
import {
  requireSupplement,
  selectListedSupplements,
  selectSupplement,
} from '../selectors/baseSelectors';
import { selectAcknowledgments } from '../selectors/profileSelectors';
import { profileChanged } from '../slices/profileSlice';
import { readChangeClock } from './clockThunks';
import { loadMonthsFrom } from './historyThunks';
import { changeSupplements } from './supplementThunks';

/** What the undo of a pause needs. */
export interface PauseChange {
  startDate: LocalDate;
  supplements: { before: Supplement; after: Supplement }[];
  /** Those before the change. A pause without an end ends or removes some. */
  acknowledgments: Acknowledgment[];
}

export type PauseThunk = AppThunk<Promise<PauseChange>>;

/** Applies `change`, which affects no date before `startDate`, to those of `supplementIds` that are not deleted. */
const changePauses =
  (
    supplementIds: readonly string[],
    startDate: LocalDate,
    change: (supplement: Supplement, reading: ClockReading) => Supplement,
  ): PauseThunk =>
  async (dispatch, getState) => {
    const previousState = getState();
    await dispatch(
      changeSupplements((state, reading) =>
        selectListedSupplements(state)
          .filter(({ id }) => supplementIds.includes(id))
          .map(supplement => change(supplement, reading)),
      ),
    );
    return {
      startDate,
      supplements: supplementIds.map(id => ({
        before: requireSupplement(previousState, id),
        after: requireSupplement(getState(), id),
      })),
      acknowledgments: selectAcknowledgments(previousState),
    };
  };

export const pauseSupplements = (
  supplementIds: readonly string[],
  dates: OpenDateRange,
): PauseThunk =>
  changePauses(supplementIds, dates.startDate, (supplement, reading) =>
    addPause(supplement, dates, reading),
  );

export const cancelPause = (
  supplementId: string,
  dates: OpenDateRange,
): PauseThunk =>
  changePauses([supplementId], dates.startDate, (supplement, reading) =>
    removePause(supplement, dates, reading),
  );

export const resumeDuringRange = (
  supplementIds: readonly string[],
  range: DateRange,
): PauseThunk =>
  changePauses(supplementIds, range.startDate, (supplement, reading) =>
    unpauseRange(supplement, range, reading),
  );

/**
 * Restores each supplement that has not changed since. Unlike a resumption, it
 * makes no slot optional.
 */
export const undoPause =
  ({ startDate, supplements, acknowledgments }: PauseChange): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(loadMonthsFrom(startDate));
    dispatch(
      supplementsChanged({
        supplements: supplements
          .filter(
            ({ after }) => selectSupplement(getState(), after.id) === after,
          )
          .map(({ before }) => before),
        startDate,
        reading: dispatch(readChangeClock()),
      }),
    );
    dispatch(profileChanged({ acknowledgments }));
  };
