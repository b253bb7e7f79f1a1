import { isExcessAccepted, type LimitContext } from '../../domain/limitChecks';
import {
  filterDosesByBasis,
  getNutrientTotal,
  isOverLimit,
  listNutrientTotals,
  sortByLimitShare,
} from '../../domain/nutrientTotals';
import { listNutrientReferences } from '../../domain/referenceValues';
import type { IntakeBasis, NutrientTotal } from '../../types/nutrient.type';
import type { RootState } from '../rootReducer';
import { createAppSelector, selectProfile, selectToday } from './baseSelectors';
import { selectTodayDoses } from './doseSelectors';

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

export const selectNutrientTotals = createAppSelector(
  [
    selectTodayDoses,
    selectNutrientReferences,
    (_state, basis: IntakeBasis) => basis,
  ],
  (doses, references, basis) =>
    listNutrientTotals(filterDosesByBasis(doses, basis), references),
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

/** The planned nutrients nearest their limit. */
export const selectNutrientHighlights = createAppSelector(
  [selectPlannedTotals, selectTodayDoses],
  (totals, doses): NutrientHighlight[] => {
    const takenDoses = filterDosesByBasis(doses, 'taken');
    return sortByLimitShare(totals)
      .slice(0, HIGHLIGHT_COUNT)
      .map(planned => ({
        planned,
        taken: getNutrientTotal(takenDoses, planned),
      }));
  },
);
