import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  listPlanDates,
  projectSupplement,
} from '../../domain/safety/plan/plan';
import type { Plan } from '../../types/plan.type';
import {
  createAppSelector,
  selectSupplementsByName,
  selectToday,
} from './baseSelectors';

const selectPlanDates = createAppSelector([selectToday], listPlanDates);

/** An edit projects only the edited supplement again. */
const projectSupplementOnce = weakMapMemoize(projectSupplement);

export const selectPlan = createAppSelector(
  [selectSupplementsByName, selectPlanDates],
  (supplements, dates): Plan => ({
    dates,
    products: supplements.flatMap(
      supplement => projectSupplementOnce(supplement, dates) ?? [],
    ),
  }),
);
