import compounds from '../../../data/compounds.json';
import type { AmountQuestion, NutrientAnswer } from '../../../types/label.type';
import type { NutrientAmount } from '../../../types/supplement.type';
import { divideDecimals, multiplyDecimals } from '../../common/decimal';
import { getNutrient } from '../../nutrients/nutrients';
import { isSubstance } from '../names/nutrientNames';
import { matchTerms, splitLabelWords } from '../names/nutrientTerms';
import { sumAmounts } from '../rows/amountArithmetic';
import { parseNutrientAmount } from '../rows/nutrientAmounts';
import { parseMeasuredIngredient } from '../rows/otherIngredients';
import type { LabelRow } from '../rows/rows';
import { createAmountQuestion } from './questions';
import { convertToServing } from './readings';

/** The words of a salt's name besides its nutrient: `citrate`, `oxide`, `HCl`. */
const SALT_WORD = /(?:ate|ide)$|^(?:hcl|amino|acid|d|l|5)$/;
/** 2 mcg of supplemental beta-carotene is 1 mcg RAE. */
const BETA_CAROTENE = {
  name: 'beta carotene',
  nutrientId: 'vitamin-a',
  percentByMass: 50,
};

function findCompound({
  baseName,
}: LabelRow): typeof BETA_CAROTENE | undefined {
  const key = splitLabelWords(baseName).join(' ');
  return key === BETA_CAROTENE.name
    ? BETA_CAROTENE
    : compounds.find(({ name }) => name === key);
}

/** The vitamin or mineral of a salt: zinc for `Zinc picolinate`, and none for `Calcium HMB`. */
export function identifyCompoundNutrientId(row: LabelRow): string | null {
  const words = splitLabelWords(row.baseName);
  if (matchTerms(words.filter(word => !SALT_WORD.test(word))).includes(null)) {
    return null;
  }
  const nutrientIds = matchTerms(words)
    .flatMap(term => term?.nutrientId ?? [])
    .filter(nutrientId => !isSubstance(nutrientId));
  // In `Calcium pantothenate`, the mineral only carries the vitamin.
  const vitaminId = nutrientIds.find(
    nutrientId => getNutrient(nutrientId).category === 'vitamin',
  );
  return findCompound(row)?.nutrientId ?? vitaminId ?? nutrientIds[0] ?? null;
}

function parseWeight(row: LabelRow, nutrientId: string): NutrientAmount | null {
  const weight = parseNutrientAmount(row, nutrientId);
  return weight && convertToServing(weight, row);
}

function calculateContent(
  row: LabelRow,
  nutrientId: string,
): NutrientAmount | null {
  const weight = parseWeight(row, nutrientId);
  const compound = findCompound(row);
  return weight && compound
    ? {
        ...weight,
        amount: divideDecimals(
          multiplyDecimals(weight.amount, String(compound.percentByMass)),
          '100',
        ),
      }
    : null;
}

function createSumAnswers(
  kind: NutrientAnswer['kind'],
  parts: (NutrientAmount | null)[],
): NutrientAnswer[] {
  const nutrient = parts.every(part => part !== null) && sumAmounts(parts);
  return nutrient ? [{ kind, nutrient }] : [];
}

/** Asks whether `rows` give the weights of compounds or the amounts of their nutrient. */
export function createCompoundQuestion(
  nutrientId: string,
  rows: readonly LabelRow[],
): AmountQuestion {
  const [first] = rows;
  return createAmountQuestion({
    reason: 'compoundWeight',
    nutrientId,
    lineText: rows.map(row => row.text).join('; '),
    nutrientAnswers: [
      ...createSumAnswers(
        'likely',
        rows.map(row => calculateContent(row, nutrientId)),
      ),
      ...createSumAnswers(
        'printed',
        rows.map(row => parseWeight(row, nutrientId)),
      ),
    ],
    ingredient:
      first && rows.length === 1 ? parseMeasuredIngredient(first) : null,
  });
}
