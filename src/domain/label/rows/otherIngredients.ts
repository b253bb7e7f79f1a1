import type { OtherIngredient } from '../../../types/supplement.type';
import { divideDecimals, isGreaterThan } from '../../common/decimal';
import {
  isMacronutrientName,
  isSubstance,
  listMentionedNutrientIds,
} from '../names/nutrientNames';
import { getSingleQuantity, isValidAmount } from './nutrientAmounts';
import { LEADING_SOURCE_WORD, scaleToServing, type LabelRow } from './rows';

const MILLION = '1000000';

/** The name of a row whose members may follow without amounts. */
const BLEND_NAME = /\b(?:blend|complex|matrix|formula|proprietary)\b/i;
/** Two consecutive letters, which every ingredient name has. */
const WORD = /[a-z]{2}/i;
/** A misread vitamin: `Vitamin 812`. */
const MISREAD_VITAMIN_NAME = /^vit(?:amin ?|\.? )\S{0,4}$/i;
/** A serving statement that could not be read, which is no ingredient. */
const SERVING_NAME = /^servings?\b/i;
/** A separate number in a name without an amount, whose unit was not recognized. */
const STANDALONE_NUMBER = /(?:^| )\d[\d.,]{0,12}(?: |$)/;

/** The name with the notes that follow the amount: `Probiotic blend (10 billion CFU)`. */
function formatName({ name, cellNotes }: LabelRow): string {
  return [name, ...cellNotes.map(note => `(${note})`)].join(' ');
}

/** Only nutrients have a %DV, so an unknown name with one is a misspelled nutrient or a compound. */
export function isUnknownNutrient({ percents, baseName }: LabelRow): boolean {
  return (
    (percents.length > 0 && !isMacronutrientName(baseName)) ||
    MISREAD_VITAMIN_NAME.test(baseName)
  );
}

/** Null when `row` has no name or no single valid amount. */
export function parseMeasuredIngredient(row: LabelRow): OtherIngredient | null {
  const quantity = getSingleQuantity(row);
  if (
    !quantity?.amount ||
    !WORD.test(row.name) ||
    SERVING_NAME.test(row.baseName)
  ) {
    return null;
  }
  const servingAmount = scaleToServing(quantity.amount, row);
  const { amount, unit } =
    quantity.unit === 'CFU' && isGreaterThan(servingAmount, MILLION)
      ? { amount: divideDecimals(servingAmount, MILLION), unit: 'million CFU' }
      : { amount: servingAmount, unit: quantity.unit };
  return isValidAmount(amount) ? { name: formatName(row), amount, unit } : null;
}

/** Maps `LabelRow.index` to an ingredient, for each row with an amount and each member of a blend. */
export function parseOtherIngredients(
  rows: readonly LabelRow[],
): Map<number, OtherIngredient> {
  const ingredientsByIndex = new Map<number, OtherIngredient>();
  const ingredientRows = rows.filter(
    row => WORD.test(row.name) && !isUnknownNutrient(row),
  );
  let nextMemberIndex = -1;
  for (const row of ingredientRows) {
    const isMember =
      row.index === nextMemberIndex &&
      row.quantities.length === 0 &&
      !row.startsParagraph &&
      !STANDALONE_NUMBER.test(row.baseName);
    const ingredient = isMember
      ? { name: row.name, amount: null, unit: '' }
      : parseMeasuredIngredient(row);
    if (!ingredient) {
      continue;
    }
    ingredientsByIndex.set(row.index, ingredient);
    if (isMember || BLEND_NAME.test(row.baseName)) {
      nextMemberIndex = row.index + 1;
    }
  }
  return ingredientsByIndex;
}

/** The nutrients that an ingredient names. A mineral in its source is only a carrier. */
export function listContainedNutrientIds({
  baseName,
  notes,
}: LabelRow): string[] {
  return [baseName, ...notes].flatMap(text =>
    listMentionedNutrientIds(text).filter(
      nutrientId => isSubstance(nutrientId) || !LEADING_SOURCE_WORD.test(text),
    ),
  );
}
