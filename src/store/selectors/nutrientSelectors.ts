import { listDates } from '../../domain/common/localDate';
import { listDoses } from '../../domain/doses/doses';
import {
  filterDosesByBasis,
  getNutrientTotal,
  isOverLimit,
  listNutrientTotals,
  sortByLimitShare,
} from '../../domain/nutrients/nutrientTotals';
import { listNutrientReferences } from '../../domain/nutrients/referenceValues';
import {
  isExcessAccepted,
  type LimitContext,
} from '../../domain/safety/limitChecks';
import type {
  IntakeBasis,
  NutrientReference,
  NutrientTotal,
} from '../../types/nutrient.type';
import type { DateRange } from '../../types/primitive.type';
import type { Portion } from '../../types/timing.type';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectAllSupplements,
  selectProfile,
  selectToday,
} from './baseSelectors';
import { selectDoseLogLookup, selectTodayDoses } from './doseSelectors';

const HIGHLIGHT_COUNT = 4;

export interface NutrientHighlight {
  planned: NutrientTotal;
  taken: NutrientTotal;
}

export const selectNutrientReferences = createAppSelector(
  [selectProfile, selectToday],
  (profile, today) => (profile ? listNutrientReferences(profile, today) : []),
);

export const selectLimitContext = createAppSelector(
  [selectNutrientReferences, selectProfile],
  (references, profile): LimitContext => ({
    references,
    acceptedTotals: profile?.acceptedTotals ?? {},
  }),
);

function hasSameAmounts(
  left: readonly Portion[],
  right: readonly Portion[],
): boolean {
  return (
    left.length === right.length &&
    left.every(
      ({ revision, units }, index) =>
        revision === right[index]?.revision && units === right[index].units,
    )
  );
}

/** Keeps its identity when a dose is taken as planned, so planned totals are not summed again. */
const selectPortions = createAppSelector(
  [selectTodayDoses, (_state, basis: IntakeBasis) => basis],
  (doses, basis): Portion[] => filterDosesByBasis(doses, basis),
  { memoizeOptions: { resultEqualityCheck: hasSameAmounts } },
);

export const selectNutrientTotals = createAppSelector(
  [selectPortions, selectNutrientReferences],
  listNutrientTotals,
);

const selectPlannedTotals = (state: RootState): NutrientTotal[] =>
  selectNutrientTotals(state, 'planned');

/** The planned total includes the taken one, so this covers both. */
export const selectTodayExcesses = createAppSelector(
  [selectPlannedTotals, selectLimitContext],
  (totals, { acceptedTotals }) => {
    const excesses = totals.filter(isOverLimit);
    return {
      unaccepted: excesses.filter(
        excess => !isExcessAccepted(excess, acceptedTotals),
      ),
      accepted: excesses.filter(excess =>
        isExcessAccepted(excess, acceptedTotals),
      ),
    };
  },
);

const selectHighlightedTotals = createAppSelector(
  [selectPlannedTotals],
  totals => sortByLimitShare(totals).slice(0, HIGHLIGHT_COUNT),
);

/** The planned nutrients nearest their limit. */
export const selectNutrientHighlights = createAppSelector(
  [selectHighlightedTotals, state => selectPortions(state, 'taken')],
  (totals, takenPortions): NutrientHighlight[] =>
    totals.map(planned => ({
      planned,
      taken: getNutrientTotal(takenPortions, planned),
    })),
);

/** The taken total of each date of `range`, whose months must be loaded. */
export const selectDailyTakenTotals = createAppSelector(
  [
    selectAllSupplements,
    selectDoseLogLookup,
    (_state, reference: NutrientReference) => reference,
    (_state, _reference, range: DateRange) => range,
  ],
  (supplements, getDoseLogs, reference, range) =>
    listDates(range).map(date =>
      getNutrientTotal(
        filterDosesByBasis(
          listDoses(supplements, date, getDoseLogs(date)),
          'taken',
        ),
        reference,
      ),
    ),
);
