import { difference } from 'es-toolkit/array';
import { getMonth } from '../../domain/common/localDate';
import type { DoseGroup } from '../../domain/doses/doseGroups';
import {
  findNextScheduledDose,
  getLogDateTime,
  isInFollowingNight,
} from '../../domain/doses/doses';
import { isPausedOnDate } from '../../domain/schedule/pauses';
import { getRevisionOnDate } from '../../domain/supplements/revisions';
import { sortByName } from '../../helpers/supplement.helper';
import type { Dose } from '../../types/history.type';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectActiveSupplements,
  selectNow,
  selectToday,
} from './baseSelectors';
import {
  selectDoses,
  selectIsMonthLoaded,
  selectTodayDoses,
  selectTomorrow,
  selectYesterday,
} from './doseSelectors';

/** Until this time, Today offers yesterday's unlogged doses. */
const YESTERDAY_OFFER_END_TIME = '12:00';

const selectFirstDoseAfterToday = createAppSelector(
  [selectActiveSupplements, selectTomorrow],
  findNextScheduledDose,
);

/** Today's next upcoming slot, else its first overdue one, else the first of a later date. */
export function selectNextDose(state: RootState): Dose | undefined {
  const pendingDoses = selectTodayDoses(state).filter(
    ({ status }) => status === 'pending',
  );
  return (
    pendingDoses.find(({ time }) => time >= selectNow(state).time) ??
    pendingDoses[0] ??
    selectFirstDoseAfterToday(state)
  );
}

/** A slot logged after midnight stays listed, so that a double tap cannot reach the next row. */
export const selectLateEveningDoses = createAppSelector(
  [state => selectDoses(state, selectYesterday(state)), selectNow],
  (doses, now) =>
    doses.filter(
      dose =>
        isInFollowingNight(dose, now) &&
        (!dose.doseLog || getLogDateTime(dose.doseLog).date === now.date),
    ),
);

export const selectAsNeededSupplements = createAppSelector(
  [selectActiveSupplements, selectToday],
  (supplements, today) =>
    sortByName(
      supplements.filter(
        supplement =>
          getRevisionOnDate(supplement, today).schedule === null &&
          !isPausedOnDate(supplement, today),
      ),
    ),
);

export const selectHasDueDose = (state: RootState): boolean =>
  selectTodayDoses(state).some(
    ({ status, time }) => status === 'pending' && time <= selectNow(state).time,
  );

export const selectTodaySlots = createAppSelector([selectTodayDoses], doses =>
  doses.filter(({ doseSlot }) => doseSlot !== null),
);

export const selectExtraDoseIds = (state: RootState): string[] =>
  selectTodayDoses(state)
    .filter(({ doseSlot }) => doseSlot === null)
    .map(({ id }) => id);

export const selectPendingGroupDoses = (
  state: RootState,
  { plannedDate, doseIds }: DoseGroup,
): Dose[] =>
  selectDoses(state, plannedDate).filter(
    ({ id, status }) => status === 'pending' && doseIds.includes(id),
  );

/** Yesterday's unlogged doses that have no row on Today. 0 from noon on. */
export function selectYesterdayOfferCount(state: RootState): number {
  const yesterday = selectYesterday(state);
  if (
    selectNow(state).time >= YESTERDAY_OFFER_END_TIME ||
    !selectIsMonthLoaded(state, getMonth(yesterday))
  ) {
    return 0;
  }
  return difference(
    selectDoses(state, yesterday),
    selectLateEveningDoses(state),
  ).filter(({ status }) => status === 'pending').length;
}
