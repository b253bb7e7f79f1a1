import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit/array';
import { isTimingConflict } from '../../domain/safety/findings/findingQueries';
import {
  indexTipSources,
  isTipCurrent,
  listNearbyDates,
  listTipsOfDate,
  type DoseTip,
  type TipSources,
} from '../../domain/safety/timing/doseTips';
import {
  buildTimingPlan,
  type TimingPlan,
} from '../../domain/safety/timing/timingPlanner';
import type { Dose, DoseLog } from '../../types/history.type';
import type { LocalDate } from '../../types/primitive.type';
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

const selectNearbyLogsBySupplement = createAppSelector(
  [selectDoseLogLookup, (_state, date: LocalDate) => date],
  (getDoseLogs, date) =>
    groupBy(
      listNearbyDates(date).flatMap(getDoseLogs),
      ({ supplementId }) => supplementId,
    ),
);

/** Each log is an argument of its own, so that the result is reused until one of them changes. */
const listTipsOnce = weakMapMemoize(
  (sources: TipSources, date: LocalDate, ...doseLogs: DoseLog[]) =>
    listTipsOfDate(sources, date, doseLogs),
);

/** A log changes only the tips of its own product, and of the products that are kept apart from it. */
const selectSupplementTips = createAppSelector(
  [
    (state, _date: LocalDate, supplementId: string) =>
      selectTipSources(state).get(supplementId),
    (_state, date: LocalDate) => date,
    (state, date: LocalDate) => selectNearbyLogsBySupplement(state, date),
  ],
  (sources, date, logsBySupplement) =>
    sources &&
    listTipsOnce(
      sources,
      date,
      ...sources.supplements.flatMap(({ id }) => logsBySupplement[id] ?? []),
    ),
);

export function selectDoseTips(
  state: RootState,
  { id, plannedDate, supplement, status }: Dose,
): DoseTip[] {
  if (status !== 'pending') {
    return NO_TIPS;
  }
  const tips =
    selectSupplementTips(state, plannedDate, supplement.id)?.get(id) ?? NO_TIPS;
  return tips.filter(tip => isTipCurrent(tip, plannedDate, selectNow(state)));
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
