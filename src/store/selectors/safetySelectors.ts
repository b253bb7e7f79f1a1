import { shallowEqual } from 'react-redux';
import {
  filterDosesByBasis,
  listNutrientTotals,
} from '../../domain/nutrients/nutrientTotals';
import { attachAcknowledgments } from '../../domain/safety/findings/acknowledgments';
import {
  listAddedFindings,
  previewFindings,
} from '../../domain/safety/findings/findingChanges';
import {
  concernsSupplement,
  isOpenFinding,
  listSubjectIds,
} from '../../domain/safety/findings/findingQueries';
import {
  exceedsPlannedUnits,
  listLoggedExcessFindings,
} from '../../domain/safety/findings/loggedExcessFindings';
import {
  listSafetyFindings,
  sortFindings,
} from '../../domain/safety/findings/safetyFindings';
import { changeSupplementStatus } from '../../domain/schedule/pauses';
import type { SafetyFinding } from '../../types/finding.type';
import type { Dose } from '../../types/history.type';
import type { LocalDate } from '../../types/primitive.type';
import type { Portion } from '../../types/timing.type';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  requireSupplement,
  selectNow,
  selectProfile,
  selectToday,
} from './baseSelectors';
import { selectDoses } from './doseSelectors';
import {
  selectPlannedPortions,
  selectPlannedTotals,
} from './nutrientSelectors';
import { selectPlan } from './planSelectors';
import {
  selectAcknowledgments,
  selectReferenceLookup,
  selectSafetyContext,
} from './profileSelectors';

/** Depends on no log and no time of day. */
const selectUnreviewedPlanFindings = createAppSelector(
  [selectPlan, selectSafetyContext],
  listSafetyFindings,
);

export const selectPlanFindings = createAppSelector(
  [selectUnreviewedPlanFindings, selectAcknowledgments, selectToday],
  attachAcknowledgments,
);

const selectLoggedFindings = createAppSelector(
  [
    selectToday,
    selectPlannedPortions,
    selectPlannedTotals,
    selectUnreviewedPlanFindings,
    selectSafetyContext,
  ],
  (date, portions, totals, planFindings, context) =>
    listLoggedExcessFindings({ date, portions, totals }, planFindings, context),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Every finding of the plan and of today's logs, most urgent first. */
export const selectSafetyFindings = createAppSelector(
  [
    selectPlanFindings,
    selectLoggedFindings,
    selectAcknowledgments,
    selectToday,
  ],
  (planFindings, loggedFindings, acknowledgments, today) =>
    sortFindings([
      ...attachAcknowledgments(loggedFindings, acknowledgments, today),
      ...planFindings,
    ]),
);

export const selectOpenFindings = createAppSelector(
  [selectSafetyFindings],
  findings => findings.filter(isOpenFinding),
);

export const selectSupplementFindings = createAppSelector(
  [selectSafetyFindings, (_state, supplementId: string) => supplementId],
  (findings, supplementId) =>
    findings.filter(finding => concernsSupplement(finding, supplementId)),
);

/** The findings about a nutrient's daily amount. */
export const selectNutrientFindings = createAppSelector(
  [selectSafetyFindings, (_state, nutrientId: string) => nutrientId],
  (findings, nutrientId) =>
    findings.filter(
      finding =>
        ['excess', 'missingLimit', 'lab'].includes(finding.kind) &&
        listSubjectIds(finding).includes(nutrientId),
    ),
);

/** The limits that logging `portion` would pass. `dose` is the slot or log that it stands for. */
export function selectDoseFindings(
  state: RootState,
  portion: Portion,
  plannedDate: LocalDate,
  dose?: Dose,
): SafetyFinding[] {
  const entry = { ...portion, doseSlot: dose?.doseSlot ?? null };
  if (!exceedsPlannedUnits(entry)) {
    return [];
  }
  const otherDoses = selectDoses(state, plannedDate).filter(
    ({ id }) => id !== dose?.id,
  );
  const portions = [...filterDosesByBasis(otherDoses, 'planned'), entry];
  const totals = listNutrientTotals(
    portions,
    selectReferenceLookup(state)(plannedDate),
  );
  return listLoggedExcessFindings(
    { date: plannedDate, portions, totals },
    [],
    selectSafetyContext(state),
  ).filter(finding => concernsSupplement(finding, portion.supplement.id));
}

/** The findings that resuming the supplement would add. */
export function selectResumeFindings(
  state: RootState,
  supplementId: string,
): SafetyFinding[] {
  const supplement = requireSupplement(state, supplementId);
  const resumed = changeSupplementStatus(supplement, 'active', {
    now: selectNow(state),
    timestamp: supplement.updatedAt,
  });
  const findings = previewFindings(selectPlan(state), selectProfile(state), {
    supplements: [resumed],
  });
  return listAddedFindings(selectPlanFindings(state), findings);
}
