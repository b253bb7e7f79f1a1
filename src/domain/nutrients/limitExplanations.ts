import explanationRows from '../../data/limitExplanations.json';

interface LimitExplanation {
  text: string;
  source: string;
}

/** Why the nutrient has a UL. Null when it has none, or no sourced explanation. */
export function getLimitExplanation(
  nutrientId: string,
): LimitExplanation | null {
  const row = explanationRows.find(
    candidate => candidate.nutrientId === nutrientId,
  );
  return row ? { text: row.text, source: row.source } : null;
}
