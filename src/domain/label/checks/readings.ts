import type { NutrientAmount } from '../../../types/supplement.type';
import { parseNutrientAmount } from '../rows/nutrientAmounts';
import type { NutrientRow } from '../rows/nutrientRows';
import { scaleToServing, type LabelRow } from '../rows/rows';
import { listNumberReadings } from '../text/numbers';
import { convertAmount, type Quantity } from '../text/quantities';
import {
  hasDailyValue,
  matchesPercent,
  type DailyValueTable,
} from './dailyValues';
import { listLabelUnits } from './plausibility';
import { listSecondAmounts, matchesSecondAmount } from './secondUnit';

/** What the rest of a row says about one reading of its amount. */
export type Evidence =
  'confirmed' | 'none' | 'percentMismatch' | 'secondUnitMismatch';

/** What recognition makes of a unit that touches its number: `4510` for 45 IU, and `601mg` for 60 mg. */
const UNITS_READ_AS_DIGITS = [
  { unit: 'IU', digits: /1[01]?$/, remainder: '' },
  { unit: 'g', digits: /9$/, remainder: '' },
  { unit: 'mg', digits: /1$/, remainder: 'mg' },
  { unit: 'mcg', digits: /1$/, remainder: 'mcg' },
];

/** The same mass of folate as DFE. Null for any other amount. */
export function readAsDfe(nutrient: NutrientAmount): NutrientAmount | null {
  const amount =
    nutrient.nutrientId === 'folate' && convertAmount(nutrient, 'mcg');
  return amount ? { ...nutrient, amount, unit: 'mcgDFE' } : null;
}

/** The first quantity of a photo's `row`, without the last digits when they may be a part of its unit. */
export function listShortenedQuantities({
  source,
  nameMatch,
  text,
  quantities: [quantity],
}: NutrientRow): Quantity[] {
  if (
    source !== 'photo' ||
    nameMatch !== 'exact' ||
    !quantity ||
    !text.includes(quantity.numberText + quantity.unit)
  ) {
    return [];
  }
  return UNITS_READ_AS_DIGITS.filter(
    ({ digits, remainder }) =>
      remainder === quantity.unit && digits.test(quantity.numberText),
  ).map(({ unit, digits }) => ({
    ...quantity,
    unit,
    numberText: quantity.numberText.replace(digits, ''),
  }));
}

/**
 * Every amount that the characters of `row` can mean: a separator as thousands or
 * decimals, an illegible or impossible unit as each unit, and folate as DFE or folic acid.
 */
export function listReadings(row: NutrientRow): NutrientAmount[] {
  const [quantity, ...otherQuantities] = row.quantities;
  if (!quantity) {
    return [];
  }
  const allowedUnits: string[] = listLabelUnits(row.nutrientId);
  const units = allowedUnits.includes(quantity.unit)
    ? [quantity.unit]
    : allowedUnits;
  const legibleQuantities = otherQuantities.filter(
    ({ amount }) => amount !== null,
  );
  return [
    ...units.map(unit => ({ ...quantity, unit })),
    ...listShortenedQuantities(row),
  ]
    .flatMap(reading =>
      listNumberReadings(reading.numberText).map(amount => ({
        ...reading,
        amount,
      })),
    )
    .flatMap(
      reading =>
        parseNutrientAmount(
          { ...row, quantities: [reading, ...legibleQuantities] },
          row.nutrientId,
        ) ?? [],
    )
    .flatMap(nutrient => [readAsDfe(nutrient) ?? [], nutrient].flat());
}

export function getEvidence(
  reading: NutrientAmount,
  row: LabelRow,
  tables: readonly DailyValueTable[],
): Evidence {
  const percents = hasDailyValue(reading.nutrientId, tables)
    ? row.percents
    : [];
  if (percents.length > 0 && !matchesPercent(reading, percents, tables)) {
    return 'percentMismatch';
  }
  const secondAmounts = listSecondAmounts(row, reading);
  if (secondAmounts.length > 0) {
    return secondAmounts.some(amount => matchesSecondAmount(reading, amount))
      ? 'confirmed'
      : 'secondUnitMismatch';
  }
  // Any small amount agrees with `<1%` or `0%`.
  return percents.some(
    ({ value, isUpperBound }) => !isUpperBound && value !== '0',
  )
    ? 'confirmed'
    : 'none';
}

export function convertToServing(
  nutrient: NutrientAmount,
  row: LabelRow,
): NutrientAmount {
  return { ...nutrient, amount: scaleToServing(nutrient.amount, row) };
}
