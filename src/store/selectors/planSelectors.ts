import { projectSupplement } from '../../domain/safety/plan/plan';
import type { Plan } from '../../types/plan.type';
import {
  createAppSelector,
  memoizeByIdentity,
  selectSupplementsByName,
  selectToday,
} from './baseSelectors';

/** An edit projects only the edited supplement again. */
const projectSupplementOnce = memoizeByIdentity(projectSupplement);

export const selectPlan = createAppSelector(
  [selectSupplementsByName, selectToday],
  (supplements, today): Plan => ({
    today,
    products: supplements.flatMap(
      supplement => projectSupplementOnce(supplement, today) ?? [],
    ),
  }),
);
