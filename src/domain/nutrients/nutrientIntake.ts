import type { Intake, Nutrient } from '../../types/nutrient.type';
import type { Decimal } from '../../types/primitive.type';
import type { AmountUnit, NutrientAmount } from '../../types/supplement.type';
import {
  divideDecimals,
  isGreaterThan,
  multiplyByRatio,
  multiplyDecimals,
  normalizeDecimal,
  subtractDecimals,
} from '../common/decimal';
import { convertMass } from '../common/massUnits';
import { getNutrient, isNutrientId } from './nutrients';

export interface NutrientIntake extends Intake {
  nutrientId: string;
}

export const MAX_BETA_CAROTENE_PERCENT = '100';

const SYNTHETIC_VITAMIN_E_MG_PER_IU = '0.45';
/** The UL counts all stereoisomers of synthetic vitamin E; a label mg counts half. */
const SYNTHETIC_VITAMIN_E_LIMIT_FACTOR = '2';
/** The FDA's factor, with which US labels are calculated. */
const DFE_PER_MCG_FOLIC_ACID = '1.7';

/** The units in which a label can state `nutrient`. */
export function listAmountUnits(nutrient: Nutrient): AmountUnit[] {
  if (nutrient.id === 'folate') {
    return ['mcgDFE', 'mcg', 'mg', 'g'];
  }
  return nutrient.iuFactor === null
    ? ['mcg', 'mg', 'g']
    : ['IU', 'mcg', 'mg', 'g'];
}

/** True when the nutrient exists, and the row's unit and chemical form apply to it. */
export function isValidNutrientAmount({
  nutrientId,
  unit,
  eForm,
  betaCarotenePercent,
}: NutrientAmount): boolean {
  return (
    isNutrientId(nutrientId) &&
    listAmountUnits(getNutrient(nutrientId)).includes(unit) &&
    (eForm === null || nutrientId === 'vitamin-e') &&
    (betaCarotenePercent === undefined ||
      (nutrientId === 'vitamin-a' &&
        !isGreaterThan(betaCarotenePercent, MAX_BETA_CAROTENE_PERCENT)))
  );
}

/** An unstated form counts as synthetic, which gives the higher intake toward the UL. */
function isSyntheticVitaminE({ nutrientId, eForm }: NutrientAmount): boolean {
  return nutrientId === 'vitamin-e' && eForm !== 'natural';
}

function convertToNutrientUnit(row: NutrientAmount): Decimal {
  const nutrient = getNutrient(row.nutrientId);
  if (row.unit === 'mcgDFE' || row.unit === nutrient.unit) {
    return row.amount;
  }
  if (row.unit !== 'IU') {
    return convertMass(row.amount, row.unit, nutrient.unit);
  }
  if (nutrient.iuFactor === null) {
    throw new Error(`Unit IU is undefined for nutrientId "${nutrient.id}"`);
  }
  return multiplyDecimals(
    row.amount,
    isSyntheticVitaminE(row)
      ? SYNTHETIC_VITAMIN_E_MG_PER_IU
      : String(nutrient.iuFactor),
  );
}

function getAmountTowardUpperLimit(
  row: NutrientAmount,
  amount: Decimal,
): Decimal {
  if (row.unit === 'mcgDFE') {
    return divideDecimals(amount, DFE_PER_MCG_FOLIC_ACID);
  }
  if (isSyntheticVitaminE(row)) {
    return multiplyDecimals(amount, SYNTHETIC_VITAMIN_E_LIMIT_FACTOR);
  }
  if (row.betaCarotenePercent !== undefined) {
    const preformedPercent = subtractDecimals('100', row.betaCarotenePercent);
    return multiplyByRatio(amount, preformedPercent, '100');
  }
  return amount;
}

/** `amount` is in the nutrient's unit, and of the chemical form that `row` states. */
function toIntake(row: NutrientAmount, amount: Decimal): NutrientIntake {
  const isFolicAcid = row.nutrientId === 'folate' && row.unit !== 'mcgDFE';
  return {
    nutrientId: row.nutrientId,
    intakeTowardTarget: isFolicAcid
      ? multiplyDecimals(amount, DFE_PER_MCG_FOLIC_ACID)
      : amount,
    intakeTowardUpperLimit: getAmountTowardUpperLimit(row, amount),
  };
}

/** The intake from one serving. */
export function getServingIntake(row: NutrientAmount): NutrientIntake {
  return toIntake(row, normalizeDecimal(convertToNutrientUnit(row)));
}

/** The intake of one label row from `units` physical units of a product. */
export function getDoseIntake(
  row: NutrientAmount,
  units: Decimal,
  servingSize: Decimal,
): NutrientIntake {
  const amount = convertToNutrientUnit(row);
  return toIntake(
    row,
    units === servingSize
      ? amount
      : multiplyByRatio(amount, units, servingSize),
  );
}
