import { listDates } from '../../domain/common/localDate';
import { listDoses } from '../../domain/doses/doses';
import {
  containsNutrient,
  filterDosesByBasis,
  getNutrientTotal,
  listNutrientTotals,
  sortByLimitShare,
} from '../../domain/nutrients/nutrientTotals';
import type { DayPortion } from '../../domain/safety/findings/loggedExcessFindings';
import type { IntakeBasis, NutrientTotal } from '../../types/nutrient.type';
import type { DateRange } from '../../types/primitive.type';
import type { RootState } from '../rootReducer';
import { createAppSelector, selectAllSupplements } from './baseSelectors';
import { selectDoseLogLookup, selectTodayDoses } from './doseSelectors';
import {
  selectNutrientReferences,
  selectReferenceLookup,
} from './profileSelectors';

const HIGHLIGHT_COUNT = 4;

export interface NutrientHighlight {
  planned: NutrientTotal;
  taken: NutrientTotal;
}

function hasSamePortions(
  left: readonly DayPortion[],
  right: readonly DayPortion[],
): boolean {
  return (
    left.length === right.length &&
    left.every(
      ({ supplement, revision, units, doseSlot }, index) =>
        supplement === right[index]?.supplement &&
        revision === right[index].revision &&
        units === right[index].units &&
        doseSlot === right[index].doseSlot,
    )
  );
}

/** Keeps its identity when a dose is taken as planned, so planned totals are not summed again. */
export const selectPlannedPortions = createAppSelector(
  [selectTodayDoses],
  (doses): DayPortion[] => filterDosesByBasis(doses, 'planned'),
  { memoizeOptions: { resultEqualityCheck: hasSamePortions } },
);

const selectTakenPortions = createAppSelector([selectTodayDoses], doses =>
  filterDosesByBasis(doses, 'taken'),
);

export const selectPlannedTotals = createAppSelector(
  [selectPlannedPortions, selectNutrientReferences],
  listNutrientTotals,
);

const selectTakenTotals = createAppSelector(
  [selectTakenPortions, selectNutrientReferences],
  listNutrientTotals,
);

export const selectNutrientTotals = (
  state: RootState,
  basis: IntakeBasis,
): NutrientTotal[] =>
  basis === 'planned' ? selectPlannedTotals(state) : selectTakenTotals(state);

const selectHighlightedTotals = createAppSelector(
  [selectPlannedTotals],
  totals => sortByLimitShare(totals).slice(0, HIGHLIGHT_COUNT),
);

/** The planned nutrients nearest their limit. */
export const selectNutrientHighlights = createAppSelector(
  [selectHighlightedTotals, selectTakenPortions],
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
    selectReferenceLookup,
    (_state, nutrientId: string) => nutrientId,
    (_state, _nutrientId, range: DateRange) => range,
  ],
  (supplements, getDoseLogs, getReferences, nutrientId, range) => {
    const sources = supplements.filter(({ revisions }) =>
      revisions.some(revision => containsNutrient({ revision }, nutrientId)),
    );
    return listDates(range).flatMap(date => {
      const reference = getReferences(date).find(
        ({ nutrient }) => nutrient.id === nutrientId,
      );
      const doses = listDoses(sources, date, getDoseLogs(date));
      return reference
        ? getNutrientTotal(filterDosesByBasis(doses, 'taken'), reference)
        : [];
    });
  },
);
