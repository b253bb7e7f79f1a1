import { addDays } from '../../domain/common/localDate';
import { buildTimingPlan } from '../../domain/safety/timingPlanner';
import {
  addNearbyDoses,
  listDoseConflicts,
  listDoseTips,
} from '../../domain/safety/timingTips';
import type { LocalDate } from '../../types/primitive.type';
import {
  createAppSelector,
  selectActiveSupplements,
  selectToday,
} from './baseSelectors';
import { selectDoses } from './doseSelectors';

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
