import { pick } from 'es-toolkit/object/pick';
import { getMonth } from '../../domain/common/localDate';
import { mapWithProgress } from '../../helpers/async.helper';
import { createDamageHandler } from '../../storage/historyRow';
import { BACKUP_SLICE_NAMES } from '../../storage/rowDescriptors';
import type { MissingRecord } from '../../types/damage.type';
import type { History } from '../../types/history.type';
import type { DateRange, LocalMonth } from '../../types/primitive.type';
import type { ProgressListener, UserData } from '../../types/userData.type';
import type { AppThunk, RootState } from '../rootReducer';
import { requireProfile } from '../selectors/baseSelectors';
import { selectIsMonthLoaded } from '../selectors/doseSelectors';

function isMonthInRange(month: LocalMonth, range: DateRange | null): boolean {
  return (
    !range ||
    (month >= getMonth(range.startDate) && month <= getMonth(range.endDate))
  );
}

function listMonthsInRange(
  state: RootState,
  range: DateRange | null,
): LocalMonth[] {
  return Object.keys(state.adherenceIndex)
    .filter(month => isMonthInRange(month, range))
    .sort();
}

/**
 * The state and the months that `range` touches, or all, as of one moment. The
 * months that it reads are not kept in the store. A damaged month is omitted and named.
 */
export const readSnapshot =
  (
    range: DateRange | null,
    onProgress?: ProgressListener,
  ): AppThunk<
    Promise<{
      state: RootState;
      history: History;
      missingRecords: MissingRecord[];
    }>
  > =>
  (_dispatch, getState, { repository, enqueueDataTask, errorLog }) =>
    enqueueDataTask(async () => {
      const storedMonths: Partial<History> = {};
      await mapWithProgress(
        listMonthsInRange(getState(), range),
        async month => {
          if (!selectIsMonthLoaded(getState(), month)) {
            storedMonths[month] = await repository
              .readHistoryMonth(month, getState().supplements)
              .catch(createDamageHandler(errorLog));
          }
        },
        onProgress,
      );
      // A month that changed during the reads is in the store, which takes precedence.
      const state = getState();
      const history: History = {};
      const missingRecords = state.missingRecords.filter(
        record =>
          record.kind !== 'month' || isMonthInRange(record.month, range),
      );
      for (const month of listMonthsInRange(state, range)) {
        const historyMonth = state.history[month] ?? storedMonths[month];
        if (historyMonth) {
          history[month] = historyMonth;
        } else {
          missingRecords.push({ kind: 'month', month });
        }
      }
      return { state, history, missingRecords };
    });

export const readUserData =
  (onProgress?: ProgressListener): AppThunk<Promise<UserData>> =>
  async dispatch => {
    const { state, ...records } = await dispatch(
      readSnapshot(null, onProgress),
    );
    return {
      ...pick(state, BACKUP_SLICE_NAMES),
      profile: requireProfile(state),
      ...records,
    };
  };
