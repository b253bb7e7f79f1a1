import { sortBy } from 'es-toolkit/array';
import { projectSupplement } from '../../domain/safety/plan/plan';
import type { Plan } from '../../types/plan.type';
import {
  createAppSelector,
  memoizeByIdentity,
  selectAllSupplements,
  selectToday,
} from './baseSelectors';

/** An edit projects only the edited supplement again. */
const projectSupplementMemoized = memoizeByIdentity(projectSupplement);

export const selectPlan = createAppSelector(
  [selectAllSupplements, selectToday],
  (supplements, today): Plan => ({
    today,
    // Not `sortByName`, whose collator is slow to create during a launch.
    products: sortBy(supplements, [({ name }) => name.toLowerCase()]).flatMap(
      supplement => projectSupplementMemoized(supplement, today) ?? [],
    ),
  }),
);
