import type { NutrientAmount } from '../../../types/supplement.type';
import { isGreaterThan } from '../../common/decimal';
import { isWithinEditDistance } from '../../common/spelling';
import { isSubstance } from '../names/nutrientNames';
import { toKey } from '../names/nutrientTerms';
import { convertAmount } from '../text/quantities';
import { hasSameAmount, sumAmounts } from './amountArithmetic';
import type { NutrientRow } from './nutrientRows';
import { LEADING_SOURCE_WORD } from './rows';

export interface ParsedRow extends NutrientRow {
  nutrient: NutrientAmount;
  /** True when a percentage or a second unit agrees with `nutrient`. */
  isConfirmed: boolean;
}

/** Forms of vitamins A and E whose mass differs from their vitamin activity. */
const FORM_WITH_ACTIVITY_FACTOR = /carot[ei]n|palmitate|acetate|tocopher/i;
/** Marks a row as the amount of the whole nutrient. */
const TOTAL_MARKER = /\b(?:total|elemental)\b/i;
const MAX_MISREAD_CHARACTER_COUNT = 2;

/** True for `Beta-carotene 6 mg`, which is not 6 mg of vitamin A. */
export function isFormWeight({
  baseName,
  isForm,
  quantities: [quantity],
}: NutrientRow): boolean {
  return (
    isForm &&
    FORM_WITH_ACTIVITY_FACTOR.test(baseName) &&
    quantity?.unit !== 'IU' &&
    !quantity?.equivalent
  );
}

export function hasTotalMarker({ baseName }: NutrientRow): boolean {
  return TOTAL_MARKER.test(baseName);
}

/** Equal for the copies of a row in a panel that was pasted twice. */
export function getRowKey({ name, nutrient, isEmbedded }: ParsedRow): string {
  return [toKey(name), nutrient.amount, nutrient.unit, isEmbedded].join(' ');
}

/** True for consecutive rows that differ only in their notes: `B2 (riboflavin)`, `B2 (R-5-P)`. */
export function isSiblingRow(row: ParsedRow, other: ParsedRow): boolean {
  return (
    Math.abs(row.index - other.index) === 1 &&
    row.baseName === other.baseName &&
    row.notes.length > 0 &&
    other.notes.length > 0
  );
}

export function isDuplicateRow(row: ParsedRow, original: ParsedRow): boolean {
  return (
    !isSiblingRow(row, original) &&
    row.isForm === original.isForm &&
    hasSameAmount(row.nutrient, original.nutrient) &&
    (row.nutrient.eForm === null ||
      row.nutrient.eForm === original.nutrient.eForm)
  );
}

function isNestedUnder(row: NutrientRow, parent: NutrientRow): boolean {
  return row.isSourceOnly || row.indentWidth > parent.indentWidth;
}

export function sumRows(rows: readonly ParsedRow[]): NutrientAmount | null {
  return sumAmounts(rows.map(({ nutrient }) => nutrient));
}

export function isSumOf(
  total: ParsedRow,
  parts: readonly ParsedRow[],
): boolean {
  const sum = parts.length > 1 ? sumRows(parts) : null;
  return sum !== null && hasSameAmount(sum, total.nutrient);
}

/** How `row` names its source. Null when it names none. */
function getSourceKind(
  row: NutrientRow,
): 'ingredient' | 'form' | 'note' | null {
  if (row.isEmbedded) {
    return 'ingredient';
  }
  if (row.isForm) {
    return 'form';
  }
  return row.notes.some(note => LEADING_SOURCE_WORD.test(note)) ? 'note' : null;
}

/**
 * Rows of different kinds may overlap: `Vitamin K (as K1 and K2)` includes
 * `Vitamin K2`, and `Caffeine (from tea)` includes `Tea (50 mg caffeine)`. Only the
 * form of a substance, such as `Caffeine anhydrous`, is separate from any kind.
 */
function hasDisjointSources(
  rows: readonly NutrientRow[],
  nutrientId: string,
): boolean {
  const kinds = new Set(rows.map(getSourceKind));
  if (isSubstance(nutrientId)) {
    kinds.delete('form');
  }
  return kinds.size <= 1 && !kinds.has(null);
}

/** `Vitamin D3` and `Vitamin D3 (as cholecalciferol)` are one source. */
function hasRepeatedName(rows: readonly NutrientRow[]): boolean {
  const nameKeys = new Set(rows.map(row => toKey(row.name)));
  return (
    nameKeys.size < rows.length ||
    rows.some(
      row => row.name !== row.baseName && nameKeys.has(toKey(row.baseName)),
    )
  );
}

/** True when two rows of a photo may have one name, of which a character was misread. */
function hasMisreadRepetition(rows: readonly NutrientRow[]): boolean {
  const names = rows
    .filter(row => row.source === 'photo' && !row.isForm)
    .map(row => row.name);
  return names.some((name, index) =>
    names
      .slice(index + 1)
      .some(other =>
        isWithinEditDistance(name, other, MAX_MISREAD_CHARACTER_COUNT),
      ),
  );
}

/** An equal amount in a note or elsewhere on the page restates a row. */
function hasRestatedAmount(rows: readonly ParsedRow[]): boolean {
  return rows.some((row, index) => {
    const previous = rows[index - 1];
    return (
      previous !== undefined &&
      hasSameAmount(row.nutrient, previous.nutrient) &&
      (row.isEmbedded !== previous.isEmbedded || row.index > previous.index + 1)
    );
  });
}

/** True when each row gives a different source, and none is marked as the total. */
export function areSeparateSources(rows: readonly ParsedRow[]): boolean {
  const [first, ...others] = rows;
  if (!first || others.length === 0) {
    return false;
  }
  const hasTotal =
    rows.some(row => !row.isEmbedded && hasTotalMarker(row)) ||
    others.some(
      row =>
        !first.isEmbedded &&
        row.index === first.index + 1 &&
        isNestedUnder(row, first),
    );
  return (
    !hasTotal &&
    !rows.some(isFormWeight) &&
    !hasRepeatedName(rows) &&
    !hasMisreadRepetition(rows) &&
    !hasRestatedAmount(rows) &&
    hasDisjointSources(rows, first.nutrientId)
  );
}

/** Copied text often loses its indentation, so a form without a %DV can also be a sub-row. */
export function isSubRow(row: ParsedRow, parent: ParsedRow): boolean {
  if (isNestedUnder(row, parent) || hasTotalMarker(parent)) {
    const isFolicAcidOfDfe =
      parent.nutrient.unit === 'mcgDFE' && row.nutrient.unit !== 'mcgDFE';
    return isFolicAcidOfDfe || toKey(row.name) !== toKey(parent.name);
  }
  const amount = convertAmount(row.nutrient, parent.nutrient.unit) ?? '0';
  const isPossibleSource =
    parent.notes.length === 0 ||
    parent.nutrient.unit === 'mcgDFE' ||
    toKey(...parent.notes).includes(toKey(row.baseName));
  return (
    row.isForm &&
    row.percents.length === 0 &&
    !isSubstance(row.nutrientId) &&
    isPossibleSource &&
    !isGreaterThan(amount, parent.nutrient.amount)
  );
}
