import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import {
  listNearbyDates,
  listNearbyDoses,
  type NearbyDose,
} from '../../domain/doses/nearbyDoses';
import { isTimingConflict } from '../../domain/safety/findings/findingQueries';
import {
  indexTipSources,
  isTipCurrent,
  listSlotTips,
  type DoseTip,
  type TipSources,
} from '../../domain/safety/timing/doseTips';
import {
  buildTimingPlan,
  type TimingPlan,
} from '../../domain/safety/timing/timingPlanner';
import type { Dose, DoseLog } from '../../types/history.type';
import type { PlannedProduct } from '../../types/plan.type';
import type { LocalDate } from '../../types/primitive.type';
import type { DoseSlot } from '../../types/schedule.type';
import type { RootState } from '../rootReducer';
import { createAppSelector, selectNow } from './baseSelectors';
import { selectDoseLogLookup, selectTodayDoses } from './doseSelectors';
import { selectPlan } from './planSelectors';
import { selectOpenFindings, selectPlanFindings } from './safetySelectors';

const NO_TIPS: DoseTip[] = [];

const selectTipSources = createAppSelector(
  [selectPlan, selectPlanFindings],
  indexTipSources,
);

/** Each log is an argument of its own, so that the result is reused until one of them changes. */
const listNearbyDosesMemoized = weakMapMemoize(
  ({ supplement }: PlannedProduct, date: LocalDate, ...doseLogs: DoseLog[]) =>
    listNearbyDoses(supplement, date, doseLogs),
);

const selectNearbyDoseLookup = createAppSelector(
  [selectDoseLogLookup, (_state, date: LocalDate) => date],
  (getDoseLogs, date) => {
    const logsBySupplementId = groupBy(
      listNearbyDates(date).flatMap(getDoseLogs),
      ({ supplementId }) => supplementId,
    );
    return memoize((product: PlannedProduct) =>
      listNearbyDosesMemoized(
        product,
        date,
        ...(logsBySupplementId[product.supplement.id] ?? []),
      ),
    );
  },
);

const listSlotTipsMemoized = weakMapMemoize(
  (sources: TipSources, doseSlot: DoseSlot, ...otherDoses: NearbyDose[][]) =>
    listSlotTips(sources, doseSlot, otherDoses.flat()),
);

/** A log recomputes only the tips of the products that are kept apart from its own. */
export function selectDoseTips(
  state: RootState,
  { plannedDate, supplement, doseSlot, status }: Dose,
): DoseTip[] {
  if (status !== 'pending' || !doseSlot) {
    return NO_TIPS;
  }
  const sources = selectTipSources(state).get(supplement.id);
  if (!sources) {
    return NO_TIPS;
  }
  const otherDoses = sources.otherProducts.map(
    selectNearbyDoseLookup(state, plannedDate),
  );
  return listSlotTipsMemoized(sources, doseSlot, ...otherDoses).filter(tip =>
    isTipCurrent(tip, plannedDate, selectNow(state)),
  );
}

export const selectHasTimingConflict = (state: RootState): boolean =>
  selectOpenFindings(state).some(isTimingConflict);

/** Not memoized: the planner runs once, when its screen opens. */
export function selectTimingPlan(state: RootState): TimingPlan {
  return buildTimingPlan({
    plan: selectPlan(state),
    findings: selectPlanFindings(state),
    todayDoses: selectTodayDoses(state),
    currentTime: selectNow(state).time,
  });
}
