import { sortBy } from 'es-toolkit/array';
import type {
  LifeStageFinding,
  MissingLimitFinding,
  SafetyContext,
} from '../../../types/finding.type';
import type { Plan } from '../../../types/plan.type';
import { listLifeStageCautions } from '../substances/lifeStageCautions';
import { fingerprintAmounts } from './exposure';

/** Differs between two life stages, and between two pregnancies. */
export function fingerprintLifeStage({
  lifeStage,
  lifeStageStartDate,
}: SafetyContext): string {
  return `${lifeStage}@${lifeStageStartDate ?? ''}`;
}

/** One finding per product that has a pregnancy or lactation caution. */
export function listLifeStageFindings(
  { products }: Plan,
  context: SafetyContext,
): LifeStageFinding[] {
  const { lifeStage } = context;
  if (lifeStage === 'none') {
    return [];
  }
  return products.flatMap((product): LifeStageFinding | [] => {
    const cautions = listLifeStageCautions(product.substanceIds, lifeStage);
    if (cautions.length === 0) {
      return [];
    }
    const amounts = fingerprintAmounts(
      product,
      cautions.map(({ substanceId }) => substanceId),
    );
    return {
      kind: 'lifeStage',
      id: `lifeStage:${product.supplement.id}`,
      level: cautions.some(caution => caution.isAdvisedAgainst)
        ? 'askSoon'
        : 'review',
      portions: [product],
      fingerprint: `${fingerprintLifeStage(context)}|${amounts}`,
      lifeStage,
      cautions: sortBy(cautions, [
        caution => Number(!caution.isAdvisedAgainst),
      ]),
    };
  });
}

/** One finding per product with nutrients for which only other adults have a limit. */
export function listMissingLimitFindings(
  { products }: Plan,
  context: SafetyContext,
): MissingLimitFinding[] {
  const nutrientsWithoutLimit = context.references
    .filter(({ hasLimitForOthers }) => hasLimitForOthers)
    .map(({ nutrient }) => nutrient);
  return products.flatMap((product): MissingLimitFinding | [] => {
    const nutrients = nutrientsWithoutLimit.filter(({ id }) =>
      product.substanceIds.includes(id),
    );
    if (nutrients.length === 0) {
      return [];
    }
    const amounts = fingerprintAmounts(
      product,
      nutrients.map(({ id }) => id),
    );
    return {
      kind: 'missingLimit',
      id: `missingLimit:${product.supplement.id}`,
      level: 'review',
      portions: [product],
      fingerprint: `${fingerprintLifeStage(context)}|${amounts}`,
      nutrients,
    };
  });
}
