import type { ReactElement } from 'react';
import { LIMIT_SOURCES } from '../../constants/interactionText';
import {
  DEFAULT_LIMIT_COVERAGE,
  LIMIT_COVERAGE,
} from '../../constants/limitCoverage';
import { getLimitExplanation } from '../../domain/nutrients/limitExplanations';
import { getShortLimitName } from '../../helpers/limit.helper';
import type { NutrientReference } from '../../types/nutrient.type';
import { TextCard } from '../Display/TextCard';

/** Why the limit exists and what it counts, or what it means that there is none. */
export function LimitFacts({
  reference: { nutrient, limit },
}: {
  reference: NutrientReference;
}): ReactElement {
  if (!limit) {
    return (
      <TextCard
        title="Why no limit is shown"
        text="No US upper limit has been set for your group. That means the evidence is too thin to set one, not that any amount is safe."
        source={nutrient.category === 'other' ? undefined : LIMIT_SOURCES.US}
      />
    );
  }
  const explanation = getLimitExplanation(nutrient.id);
  const coverage = LIMIT_COVERAGE[nutrient.id] ?? DEFAULT_LIMIT_COVERAGE;
  return (
    <>
      {explanation && (
        <TextCard title="Why there is a limit" {...explanation} />
      )}
      <TextCard
        title={`What the ${getShortLimitName(limit)} covers`}
        text={`${coverage} If a clinician set your dose, follow their advice.`}
        source={LIMIT_SOURCES[limit.authority]}
      />
    </>
  );
}
