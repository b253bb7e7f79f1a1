import { sortBy, uniqBy } from 'es-toolkit/array';
import labEffectRows from '../../../data/labEffects.json';
import { FINDING_LEVELS, type LabFinding } from '../../../types/finding.type';
import type { LabEffect, Medicine } from '../../../types/medicine.type';
import type { NutrientTotal } from '../../../types/nutrient.type';
import type { Plan } from '../../../types/plan.type';
import { isGreaterThan } from '../../common/decimal';
import { isSmallAmount } from '../medicines/interactionLevels';
import { listClassIds } from '../medicines/knownMedicines';
import { fingerprintAmounts, type TotalLookup } from './exposure';

const LAB_EFFECTS = labEffectRows as LabEffect[];

/** An effect with a `reviewAmount` needs that amount; one without needs a medicine that is monitored by the test. */
function needsReview(
  { reviewAmount, classId }: LabEffect,
  total: NutrientTotal | null,
): boolean {
  return reviewAmount === undefined
    ? classId !== undefined
    : total !== null && !isGreaterThan(reviewAmount, total.intakeTowardTarget);
}

function findLabFinding(
  effect: LabEffect,
  plan: Plan,
  findTotal: TotalLookup,
): LabFinding | null {
  const { substanceId } = effect;
  const sources = plan.products
    .filter(({ substanceIds }) => substanceIds.includes(substanceId))
    .map(product => ({ product, total: findTotal(product, substanceId) }))
    .filter(({ total }) => !isSmallAmount(total));
  if (sources.length === 0) {
    return null;
  }
  const level = sources.some(({ total }) => needsReview(effect, total))
    ? 'review'
    : 'note';
  const amounts = sources.map(
    ({ product }) =>
      `${product.supplement.id}:${fingerprintAmounts(product, [substanceId])}`,
  );
  return {
    kind: 'lab',
    id: `lab:${substanceId}`,
    level,
    portions: sources.map(({ product }) => product),
    fingerprint: [level, ...amounts.sort()].join('|'),
    effect,
  };
}

/** At most one finding per substance. The ordinary amounts of a multivitamin raise none. */
export function listLabFindings(
  plan: Plan,
  medicines: readonly Medicine[],
  findTotal: TotalLookup,
): LabFinding[] {
  const classIds = medicines.flatMap(medicine => listClassIds(medicine));
  const findings = LAB_EFFECTS.filter(
    ({ classId }) => classId === undefined || classIds.includes(classId),
  ).flatMap(effect => findLabFinding(effect, plan, findTotal) ?? []);
  return uniqBy(
    sortBy(findings, [({ level }) => FINDING_LEVELS.indexOf(level)]),
    ({ id }) => id,
  );
}
