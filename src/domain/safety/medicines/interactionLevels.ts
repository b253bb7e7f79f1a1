import type { NoteReason, RatedInteraction } from '../../../types/finding.type';
import type { MedicineInteraction } from '../../../types/medicine.type';
import type { NutrientTotal } from '../../../types/nutrient.type';
import { isGreaterThan, multiplyDecimals } from '../../common/decimal';
import { findDailyValue } from '../../nutrients/dailyValue';
import { convertToIu } from '../../nutrients/internationalUnits';
import { hasOnlyOtherForms } from '../substances/substances';
import { hasCondition, isTimingInteraction } from './interactions';

/** What is known about one substance of one product. */
export interface Exposure {
  /** Every substance of the product, which includes the chemical forms that it names. */
  substanceIds: readonly string[];
  /** The daily amount. Null for a herb, and for a nutrient that the label only names. */
  total: NutrientTotal | null;
}

const SMALL_POTASSIUM_MG = '100';
const SMALL_DAILY_VALUE_MULTIPLE = '2';

/** True for a vitamin or mineral at up to twice its US daily value. */
export function isSmallAmount(total: NutrientTotal | null): boolean {
  const dailyValue = total && findDailyValue(total.nutrient.id);
  return Boolean(
    total &&
    dailyValue &&
    !isGreaterThan(
      total.intakeTowardTarget,
      multiplyDecimals(dailyValue, SMALL_DAILY_VALUE_MULTIPLE),
    ),
  );
}

function reachesMinAmount(
  { minAmount, minAmountUnit }: MedicineInteraction,
  total: NutrientTotal | null,
): boolean {
  if (minAmount === undefined) {
    return true;
  }
  if (!total) {
    return false;
  }
  const amount =
    minAmountUnit === 'IU'
      ? convertToIu(total.nutrient.id, total)
      : total.intakeTowardTarget;
  return !isGreaterThan(minAmount, amount);
}

/** An antacid row needs its form to be named. Any other row also matches an unknown form. */
function matchesForm(
  interaction: MedicineInteraction,
  substanceIds: readonly string[],
): boolean {
  const { formId } = interaction;
  if (formId === undefined) {
    return true;
  }
  return hasCondition(interaction, 'antacid')
    ? substanceIds.includes(formId)
    : !hasOnlyOtherForms(substanceIds, formId);
}

/** The condition of `interaction` that is not met or cannot be known, if any. */
export function findUnmetCondition(
  interaction: MedicineInteraction,
  { substanceIds, total }: Exposure,
): NoteReason | null {
  if (
    hasCondition(interaction, 'dialysis') ||
    hasCondition(interaction, 'niacinTherapy')
  ) {
    return 'conditionUnknown';
  }
  if (!matchesForm(interaction, substanceIds)) {
    return 'otherForm';
  }
  if (!reachesMinAmount(interaction, total)) {
    return 'belowMinimum';
  }
  return hasCondition(interaction, 'highDose') && total?.status !== 'over'
    ? 'notHighDose'
    : null;
}

function findNoteReason(
  interaction: MedicineInteraction,
  exposure: Exposure,
  isGapKept: boolean,
): NoteReason | null {
  const { total } = exposure;
  if (interaction.effect === 'nutrientLowered') {
    return 'medicineLowersNutrient';
  }
  const unmetCondition = findUnmetCondition(interaction, exposure);
  if (unmetCondition) {
    return unmetCondition;
  }
  if (isTimingInteraction(interaction)) {
    return isGapKept ? 'gapKept' : null;
  }
  if (total?.nutrient.id === 'potassium') {
    // Twice the daily value is 9,400 mg, which is no small amount of potassium.
    return isGreaterThan(SMALL_POTASSIUM_MG, total.intakeTowardTarget)
      ? 'smallAmount'
      : null;
  }
  if (interaction.isSerious) {
    return null;
  }
  if (
    hasCondition(interaction, 'theoretical') ||
    hasCondition(interaction, 'caseReport')
  ) {
    return 'weakEvidence';
  }
  return isSmallAmount(total) ? 'smallAmount' : null;
}

/** Applies the cutoffs of docs/safety.md, which are ours and not the sources'. */
export function rateInteraction(
  interaction: MedicineInteraction,
  exposure: Exposure,
  isGapKept: boolean,
): RatedInteraction {
  const noteReason = findNoteReason(interaction, exposure, isGapKept);
  if (noteReason) {
    return { ...interaction, level: 'note', noteReason };
  }
  const isUrgent =
    interaction.isSerious || interaction.substanceId === 'st-johns-wort';
  return { ...interaction, level: isUrgent ? 'askSoon' : 'review', noteReason };
}
