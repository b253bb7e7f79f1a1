import cautionRows from '../../../data/lifeStageCautions.json';
import type { LifeStageCaution } from '../../../types/finding.type';
import type { LifeStage } from '../../../types/profile.type';

interface CautionRow {
  substanceId: string;
  /** The text per life stage. Null when the source gives no caution. */
  pregnant: string | null;
  lactating: string | null;
  /** The life stages in which the source advises against the substance. */
  advisedAgainstIn: string[];
  source: string;
}

const CAUTION_ROWS: CautionRow[] = cautionRows;

/** An empty list does not mean that the substances are safe. */
export function listLifeStageCautions(
  substanceIds: readonly string[],
  lifeStage: Exclude<LifeStage, 'none'>,
): LifeStageCaution[] {
  return CAUTION_ROWS.flatMap(row => {
    const { substanceId, source, [lifeStage]: text } = row;
    const isAdvisedAgainst = row.advisedAgainstIn.includes(lifeStage);
    return text !== null && substanceIds.includes(substanceId)
      ? { substanceId, text, isAdvisedAgainst, source }
      : [];
  });
}
