import { groupBy, intersection, uniq } from 'es-toolkit/array';
import type { TimingFinding } from '../../../types/finding.type';
import type { Plan } from '../../../types/plan.type';
import {
  getDistanceMinutes,
  listSlotConflicts,
  type SlotConstraint,
} from '../timing/slotConstraints';
import { listGapPairs } from '../timing/timingRules';
import { fingerprintAmounts, fingerprintTimes } from './exposure';

function createTimingFinding(
  id: string,
  constraints: readonly SlotConstraint[],
): TimingFinding | [] {
  const [rule, ...otherRules] = uniq(constraints.map(({ pair }) => pair.rule));
  if (!rule) {
    return [];
  }
  const products = uniq(
    constraints.flatMap(({ pair }) => [pair.first, pair.second]),
  );
  const substanceIds = [rule, ...otherRules].flatMap(
    ({ substanceId, otherSubstanceId }) => [substanceId, otherSubstanceId],
  );
  return {
    kind: 'timing',
    id,
    level: 'review',
    portions: products,
    fingerprint: products
      .map(
        product =>
          `${fingerprintTimes(product)}|${fingerprintAmounts(product, intersection(substanceIds, product.substanceIds))}`,
      )
      .sort()
      .join('|'),
    rules: [rule, ...otherRules],
    distanceMinutes: Math.min(
      ...constraints.map(constraint => getDistanceMinutes(constraint)),
    ),
  };
}

/** One finding per two products that are planned too close together. */
export function listTimingFindings(plan: Plan): TimingFinding[] {
  const conflicts = listGapPairs(plan).flatMap(listSlotConflicts);
  return Object.entries(
    groupBy(conflicts, ({ pair }) => pair.findingId),
  ).flatMap(([id, constraints]) => createTimingFinding(id, constraints));
}
