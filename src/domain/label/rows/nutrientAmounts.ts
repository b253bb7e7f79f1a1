import type { Decimal } from '../../../types/primitive.type';
import {
  MAX_AMOUNT,
  type NutrientAmount,
} from '../../../types/supplement.type';
import { isGreaterThan, isZero, multiplyDecimals } from '../../common/decimal';
import { convertMass } from '../../common/massUnits';
import { getNutrient } from '../../nutrients/nutrients';
import {
  getScale,
  hasQuantity,
  isMassUnit,
  listQuantities,
  type Quantity,
} from '../text/quantities';
import type { LabelRow } from './rows';
import {
  parseBetaCarotenePercent,
  parseVitaminEForm,
  setBetaCarotenePercent,
} from './vitaminForms';

type Measurement = Pick<NutrientAmount, 'amount' | 'unit'>;

/** Labels convert folic acid to DFE by 1.67 or 1.7, and then round. */
const MIN_DFE_FACTOR = '1.6';
const MAX_DFE_FACTOR = '1.75';

/** `DFE` apart from the unit: `Folate (DFE) 400 mcg`. */
const DFE_WORD = /\bdfe\b/i;
/** Marks the amount in a note as the element's, and so the row's amount as the compound's. */
const ELEMENTAL_MARKER = /\b(?:providing|yielding)\b|g (?:of )?elemental\b/i;

export function isValidAmount(amount: Decimal): boolean {
  return !isZero(amount) && !isGreaterThan(amount, MAX_AMOUNT);
}

function toMicrograms({ amount, unit }: Quantity): Decimal | null {
  return amount && isMassUnit(unit) ? convertMass(amount, unit, 'mcg') : null;
}

/**
 * The first quantity of `row`. Null when a number is unreadable or two columns
 * disagree. `25 mcg 1000 IU` is one amount on two scales, not two columns.
 */
export function getSingleQuantity({ quantities }: LabelRow): Quantity | null {
  const amountsByScale = new Map<string, Decimal>();
  for (const quantity of quantities) {
    const scale = getScale(quantity);
    const amount = toMicrograms(quantity) ?? quantity.amount;
    if (amount === null || (amountsByScale.get(scale) ?? amount) !== amount) {
      return null;
    }
    amountsByScale.set(scale, amount);
  }
  return quantities[0] ?? null;
}

/** The folate of `row` in mcg DFE, or null when it states only a mass of folic acid. */
function findDfeAmount(row: LabelRow, quantity: Quantity): Decimal | null {
  const noteQuantities = row.notes.flatMap(listQuantities);
  const [dfeQuantity, ...otherDfeQuantities] = [
    ...row.quantities,
    ...noteQuantities,
  ].filter(({ equivalent }) => equivalent === 'DFE');
  if (
    dfeQuantity &&
    otherDfeQuantities.length === 0 &&
    isDfeOf(dfeQuantity, quantity)
  ) {
    return toMicrograms(dfeQuantity);
  }
  const isDfe =
    quantity.equivalent === 'DFE' ||
    (!dfeQuantity && DFE_WORD.test(row.text)) ||
    noteQuantities.some(noteQuantity => isDfeOf(quantity, noteQuantity));
  return isDfe ? toMicrograms(quantity) : null;
}

function isDfeOf(dfeQuantity: Quantity, folicAcidQuantity: Quantity): boolean {
  const dfe = toMicrograms(dfeQuantity);
  const folicAcid = toMicrograms(folicAcidQuantity);
  return (
    dfe !== null &&
    folicAcid !== null &&
    isGreaterThan(dfe, multiplyDecimals(folicAcid, MIN_DFE_FACTOR)) &&
    isGreaterThan(multiplyDecimals(folicAcid, MAX_DFE_FACTOR), dfe)
  );
}

function parseMeasurement(
  row: LabelRow,
  nutrientId: string,
): Measurement | null {
  const { category, iuFactor } = getNutrient(nutrientId);
  const quantity = getSingleQuantity(row);
  const isCompoundWeight =
    category === 'mineral' &&
    row.notes.some(note => ELEMENTAL_MARKER.test(note) && hasQuantity(note));
  if (!quantity?.amount || isCompoundWeight) {
    return null;
  }
  const dfeAmount = nutrientId === 'folate' && findDfeAmount(row, quantity);
  if (dfeAmount) {
    return { amount: dfeAmount, unit: 'mcgDFE' };
  }
  const { amount, unit } = quantity;
  return isMassUnit(unit) || (unit === 'IU' && iuFactor !== null)
    ? { amount, unit }
    : null;
}

/** Leaves out the %DV, which would be read as the row's share of its parent. */
function formatWithoutDailyValue({ name, quantities }: LabelRow): string {
  return [
    name,
    ...quantities.map(({ amount, unit }) => `${amount ?? ''} ${unit}`),
  ].join(' ');
}

/** The amount as printed. Null when `row` has no single valid amount in a unit that `nutrientId` allows. */
export function parseNutrientAmount(
  row: LabelRow,
  nutrientId: string,
): NutrientAmount | null {
  const measurement = parseMeasurement(row, nutrientId);
  return measurement && isValidAmount(measurement.amount)
    ? setVitaminForm({ nutrientId, ...measurement, eForm: null }, row)
    : null;
}

/** Sets the beta-carotene share or the vitamin E form that `row` and its `subRows` state. */
export function setVitaminForm(
  nutrient: NutrientAmount,
  row: LabelRow,
  subRows: readonly LabelRow[] = [],
): NutrientAmount {
  const subRowTexts = subRows.map(formatWithoutDailyValue);
  switch (nutrient.nutrientId) {
    case 'vitamin-a':
      return setBetaCarotenePercent(
        nutrient,
        parseBetaCarotenePercent(
          nutrient,
          [row.baseName, ...row.notes],
          subRowTexts,
        ),
      );
    case 'vitamin-e': {
      const eForm = parseVitaminEForm([row.text, ...subRowTexts].join(' '));
      // Text recognition often reads `dl-alpha` as `d-alpha`.
      const isUnreliable = row.source === 'photo' && eForm === 'natural';
      return { ...nutrient, eForm: isUnreliable ? null : eForm };
    }
    default:
      return nutrient;
  }
}
