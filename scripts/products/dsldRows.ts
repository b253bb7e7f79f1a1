import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import {
  identifyNutrient,
  isMacronutrientName,
  isOmittedName,
} from '../../src/domain/label/names/nutrientNames';
import { CAROTENE, PREFORMED } from '../../src/domain/label/rows/vitaminForms';
import type { StructuredRow } from '../../src/domain/label/structuredRows';
import type { Decimal } from '../../src/types/primitive.type';
import { toDecimal, type DsldQuantity, type DsldRow } from './dsldLabel';

/** A row with the quantities of all columns. */
export interface FlatRow extends Pick<StructuredRow, 'name' | 'depth'> {
  quantities: DsldQuantity[];
}

/** The sources of an ingredient that is not summed are listed as rows beyond this length. */
const MAX_NAME_LENGTH = 80;
const MILLION = 1e6;
const ORGANISM_UNIT = /organism|cell/i;
const UNSTATED_UNIT = /^(NP|Not Present)$/i;
const EXACT_OPERATORS = ['=', '~', ''];
/** `29% as Beta-Carotene`. Group 1 is the number. */
const CAROTENE_SHARE =
  /([\d.]+) ?% (?:\([^)]*\) )?(?:as |from )?(?:natural )?beta[ -]?carotene/i;

// A million rows share far fewer names.
const findNutrientId = memoize(
  (name: string) => identifyNutrient(name)?.nutrientId,
);
const isOmitted = memoize(isOmittedName);
const isMacronutrient = memoize(isMacronutrientName);

/** The forms alone would make beta-carotene the whole amount when the notes give it only a share. */
function listVitaminASources({ notes, forms }: DsldRow): string[] {
  const share =
    forms.find(({ name }) => CAROTENE.test(name))?.percent ??
    CAROTENE_SHARE.exec(notes)?.[1];
  if (share) {
    return [`${share}% beta-carotene`];
  }
  const names = forms.map(form => form.name);
  const hasUnreadShare = /(?<!100) ?%/.test(notes);
  const hasUnlistedSource =
    PREFORMED.test(notes) && !PREFORMED.test(names.join());
  return hasUnreadShare || hasUnlistedSource ? [] : names;
}

function flattenRow(row: DsldRow, depth: number): FlatRow[] {
  if (row.name === '' || isOmitted(row.name)) {
    return flattenRows(row.nestedRows, depth);
  }
  const nutrientId = findNutrientId(row.name);
  const sources = uniq(
    nutrientId === 'vitamin-a'
      ? listVitaminASources(row)
      : row.forms.map(form => form.name),
  ).filter(source => source !== '' && source !== row.name);
  const fullName = `${row.name} (as ${sources.join(', ')})`;
  const hasSourcesInName =
    sources.length > 0 &&
    (nutrientId !== undefined ||
      (row.category !== 'blend' && fullName.length <= MAX_NAME_LENGTH));
  // `<1 g` of fiber or `<5 mg` of sodium adds nothing.
  const quantities =
    nutrientId || isMacronutrient(row.name)
      ? row.quantity.map(replaceTraceWithZero)
      : row.quantity;
  return [
    { name: hasSourcesInName ? fullName : row.name, depth, quantities },
    ...(hasSourcesInName ? [] : sources).map(name => ({
      name,
      depth: depth + 1,
      quantities: [],
    })),
    ...flattenRows(row.nestedRows, depth + 1),
  ];
}

function replaceTraceWithZero(quantity: DsldQuantity): DsldQuantity {
  return quantity.operator === '<'
    ? { ...quantity, operator: '=', quantity: 0, dailyValueTargetGroup: [] }
    : quantity;
}

/** `rows` and their descendants in label order, without calories, fats and sugars. */
export function flattenRows(rows: readonly DsldRow[], depth = 0): FlatRow[] {
  return rows.flatMap(row => flattenRow(row, depth));
}

function listPercents({ dailyValueTargetGroup }: DsldQuantity): Decimal[] {
  return dailyValueTargetGroup.flatMap(({ operator, percent }) =>
    percent && percent > 0 && EXACT_OPERATORS.includes(operator)
      ? toDecimal(percent)
      : [],
  );
}

/** The export writes an unstated amount as 0 with the unit `NP`, and some percentages as amounts. */
export function parseQuantity(
  entry: DsldQuantity | undefined,
): Pick<StructuredRow, 'amount' | 'unit' | 'percents'> {
  const percents = entry ? listPercents(entry) : [];
  const quantity = entry?.quantity ?? NaN;
  const unit = entry?.unit.replace(UNSTATED_UNIT, '') ?? '';
  const isStated =
    EXACT_OPERATORS.includes(entry?.operator ?? '') &&
    (quantity > 0 || (quantity === 0 && unit !== ''));
  if (!isStated) {
    return { amount: null, unit: '', percents };
  }
  if (unit === '%' && quantity > 0) {
    return { amount: null, unit: '', percents: [toDecimal(quantity)] };
  }
  // Counts of organisms exceed the largest amount that the app stores.
  return quantity > MILLION && ORGANISM_UNIT.test(unit)
    ? { amount: toDecimal(quantity / MILLION), unit: 'million cells', percents }
    : { amount: toDecimal(quantity), unit, percents };
}

export function isStatedQuantity(entry: DsldQuantity): boolean {
  const { amount, percents } = parseQuantity(entry);
  return amount !== null || percents.length > 0;
}
