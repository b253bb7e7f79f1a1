import { addDays } from '../../domain/common/localDate';
import { buildTimingPlan } from '../../domain/safety/timingPlanner';
import { getTimingPlanStartDate } from '../../domain/safety/timingPlanRevisions';
import {
  addNearbyDoses,
  listDoseConflicts,
  listDoseTips,
} from '../../domain/safety/timingTips';
import type { LocalDate } from '../../types/primitive.type';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectActiveSupplements,
  selectAllSupplements,
  selectNow,
  selectToday,
} from './baseSelectors';
import { selectDoseLogs, selectDoses } from './doseSelectors';

/** The tips of each dose of `date`, by dose id. */
export const selectDoseTips = createAppSelector(
  [
    (state, date: LocalDate) => selectDoses(state, addDays(date, -1)),
    selectDoses,
    (state, date: LocalDate) => selectDoses(state, addDays(date, 1)),
  ],
  (previousDoses, doses, nextDoses) => {
    const conflicts = listDoseConflicts(
      addNearbyDoses(doses, { previousDoses, nextDoses }),
    );
    return new Map(doses.map(dose => [dose.id, listDoseTips(dose, conflicts)]));
  },
);

export const selectTimingPlan = createAppSelector(
  [selectActiveSupplements, selectToday],
  buildTimingPlan,
);

export function selectTimingPlanStartDate(state: RootState): LocalDate {
  return getTimingPlanStartDate(
    selectAllSupplements(state),
    selectTimingPlan(state),
    {
      now: selectNow(state),
      todayLogs: selectDoseLogs(state, selectToday(state)),
    },
  );
}
