import type { PlanSource } from '../../domain/planning/plannedDoses';
import {
  DEFAULT_SHOPPING_DAY_COUNT,
  needsReorder,
} from '../../domain/planning/shoppingList';
import type { RootState } from '../rootReducer';
import {
  createAppSelector,
  selectActiveSupplements,
  selectSupplementsByName,
  selectToday,
} from './baseSelectors';
import { selectDoseLogs } from './doseSelectors';
import { selectStockForecastInput } from './stockSelectors';

export const selectPlanSource = createAppSelector(
  [
    selectSupplementsByName,
    state => state.stocks,
    selectToday,
    state => selectDoseLogs(state, selectToday(state)),
  ],
  (supplements, stocks, today, todayLogs): PlanSource => ({
    supplements: supplements.filter(({ archivedAt }) => archivedAt === null),
    stocks,
    today,
    todayLogs,
  }),
);

/** Memoized per supplement, so that a logged dose recomputes only its own. */
const selectNeedsReorder = createAppSelector(
  [selectStockForecastInput],
  input => input !== null && needsReorder(input, DEFAULT_SHOPPING_DAY_COUNT),
);

/** The length of the shopping list for its default period. */
export const selectReorderCount = (state: RootState): number =>
  selectActiveSupplements(state).filter(({ id }) =>
    selectNeedsReorder(state, id),
  ).length;
