import type { CatalogItem } from '../../types/catalog.type';
import type { Decimal } from '../../types/primitive.type';
import type { Strength } from '../../types/product.type';
import { splitWords } from '../common/searchWords';
import { listLabelUnits } from '../label/checks/plausibility';
import { isValidAmount } from '../label/rows/nutrientAmounts';
import { normalizeText } from '../label/text/normalizeText';
import { parseNumber } from '../label/text/numbers';
import { convertAmount, listQuantities } from '../label/text/quantities';
import { setItemAmounts } from './catalog';

/** A number that is a word of its own, unlike the 3 of `D3`, and counts no pack. */
const SEPARATE_NUMBER =
  /(?<=^|\s)\d[\d.,]*(?=\s|$)(?!\s+(?:tab|cap|soft|gumm|count|ct))/gi;
/** `B 12` and `Q 10`, whose number would be read as the thousands of an amount after it. */
const SPACED_CODE = /\b([bdkq]) (\d\d?)(?= (?!000)\d)/gi;

const MAX_SERVING_GRAMS = 50;
/** Relative to the largest known amount of a mineral. */
const MAX_MINERAL_FACTOR = 2;

/** The row that a strength on the front of a bottle describes: the oil of a fish oil, not its EPA. */
function getPrincipalRowIndex({
  nutrients,
  otherIngredients,
  category,
}: CatalogItem): number | null {
  if (nutrients.length + otherIngredients.length === 1) {
    return 0;
  }
  const isNamedForIngredient =
    otherIngredients.length === 1 &&
    category !== 'vitamin' &&
    category !== 'mineral';
  return isNamedForIngredient ? nutrients.length : null;
}

/** True for the `500 g` of a tub and the `325 mg` of ferrous sulfate. `item` has one row. */
function isPackOrSaltWeight(item: CatalogItem, strength: Strength): boolean {
  const [row] = [...item.nutrients, ...item.otherIngredients];
  const amount = convertAmount(strength, row?.unit ?? '');
  const knownAmounts = [row?.amount, ...(item.commonAmounts?.flat() ?? [])];
  const isSaltWeight =
    item.category === 'mineral' &&
    Number(amount) > MAX_MINERAL_FACTOR * Math.max(...knownAmounts.map(Number));
  const isPackWeight =
    strength.unit === 'g' && Number(strength.amount) > MAX_SERVING_GRAMS;
  const isPackVolume = strength.unit === 'mL' && row?.unit !== 'mL';
  return isSaltWeight || isPackWeight || isPackVolume;
}

function setOnlyRow(
  item: CatalogItem,
  { amount, unit }: Strength,
): CatalogItem {
  const [nutrient] = item.nutrients;
  if (nutrient) {
    const nutrientUnit = listLabelUnits(nutrient.nutrientId).find(
      allowed => allowed === unit,
    );
    return nutrientUnit
      ? { ...item, nutrients: [{ ...nutrient, amount, unit: nutrientUnit }] }
      : item;
  }
  const otherIngredients = item.otherIngredients.map(row => ({
    ...row,
    amount,
    // `50 billion` is short for the row's `billion CFU`.
    unit: row.unit.startsWith(`${unit} `) ? row.unit : unit,
  }));
  return { ...item, otherIngredients };
}

/** The separate numbers of `query`, without those in a name of `item`, such as `5-HTP`. */
function listTypedNumbers(query: string, item: CatalogItem): Decimal[] {
  const nameWords = splitWords([item.name, ...item.aliases].join(' '));
  return (query.match(SEPARATE_NUMBER) ?? [])
    .filter(text => !nameWords.includes(text))
    .flatMap(text => parseNumber(text) ?? []);
}

/** False for `d3 2000 iu` and infant drops, which would otherwise get an adult's strength. */
function matchesAudience(
  { audienceWords }: CatalogItem,
  query: string,
): boolean {
  return (
    !audienceWords ||
    splitWords(query).some(word => audienceWords.includes(word))
  );
}

/**
 * `item` with the strength that `query` states, or `item` itself when it states none.
 * A number without a unit may be a pack size, so it applies only as a common amount.
 */
export function applyTypedStrength(
  item: CatalogItem,
  query: string,
): CatalogItem {
  const rows = [...item.nutrients, ...item.otherIngredients];
  const rowIndex = getPrincipalRowIndex(item);
  const [quantity] = listQuantities(
    normalizeText(query.replace(SPACED_CODE, '$1$2')),
  );
  if (rowIndex === null || !matchesAudience(item, query)) {
    return item;
  }
  const findCommonAmounts = (
    typedAmounts: (Decimal | null)[],
  ): Decimal[] | undefined =>
    item.commonAmounts?.find(amounts =>
      typedAmounts.some(typed => typed === amounts[rowIndex]),
    );
  if (!quantity) {
    const amounts = findCommonAmounts(listTypedNumbers(query, item));
    return amounts ? setItemAmounts(item, amounts) : item;
  }
  if (!quantity.amount || !isValidAmount(quantity.amount)) {
    return item;
  }
  const isDfe = quantity.equivalent === 'DFE';
  const strength = {
    amount: quantity.amount,
    unit: isDfe ? `${quantity.unit}DFE` : quantity.unit,
  };
  if (rows.length === 1) {
    return isPackOrSaltWeight(item, strength)
      ? item
      : setOnlyRow(item, strength);
  }
  // The other rows depend on the strength, so only a measured combination applies.
  const amounts = findCommonAmounts([
    convertAmount(strength, rows[rowIndex]?.unit ?? ''),
  ]);
  return amounts ? setItemAmounts(item, amounts) : item;
}
