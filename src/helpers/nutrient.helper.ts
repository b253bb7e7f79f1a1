import {
  convertToIu,
  isEnteredInIu,
} from '../domain/nutrients/internationalUnits';
import { hasIntake } from '../domain/nutrients/nutrientTotals';
import type {
  Intake,
  Nutrient,
  NutrientLimit,
  NutrientReference,
} from '../types/nutrient.type';
import type { Decimal } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import type { Portion } from '../types/timing.type';
import { formatAmount, formatAmountAgainst } from './number.helper';
import { capitalizeText } from './text.helper';

export const LIMIT_KIND_NAMES: Record<NutrientLimit['kind'], string> = {
  UL: 'upper limit',
  safeLevel: 'safe level',
  guidance: 'guidance',
};

/** With a `limit`, an amount just above it keeps the digits that show so. */
type DisplayedIntake = Intake &
  Pick<NutrientReference, 'nutrient'> &
  Partial<Pick<NutrientReference, 'limit'>>;

/** The name within a sentence: "vitamin D" and "zinc", but "EPA" and "L-theanine". */
export function formatNameInSentence({ name }: Nutrient): string {
  return name.replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase());
}

/** An amount in the terms of the target, which for folate is DFE. */
export function formatTargetAmount(
  amount: Decimal,
  nutrient: Nutrient,
  locale: LocaleSettings,
): string {
  return formatAmount(
    amount,
    nutrient.id === 'folate' ? 'mcgDFE' : nutrient.unit,
    locale,
  );
}

export function formatLimitIntake(
  { nutrient, limit, intakeTowardUpperLimit }: DisplayedIntake,
  locale: LocaleSettings,
): string {
  return limit
    ? formatAmountAgainst(
        intakeTowardUpperLimit,
        limit.amount,
        nutrient.unit,
        locale,
      )
    : formatAmount(intakeTowardUpperLimit, nutrient.unit, locale);
}

export function formatIntake(
  intake: DisplayedIntake,
  locale: LocaleSettings,
): string {
  const { nutrient, intakeTowardTarget, intakeTowardUpperLimit } = intake;
  return hasIntake(intake) && intakeTowardTarget === intakeTowardUpperLimit
    ? formatLimitIntake(intake, locale)
    : formatTargetAmount(intakeTowardTarget, nutrient, locale);
}

/** "2,000 IU". Null unless the label of one of `portions` uses IU. */
export function formatIuIntake(
  intake: DisplayedIntake,
  portions: readonly Portion[],
  locale: LocaleSettings,
): string | null {
  const nutrientId = intake.nutrient.id;
  return isEnteredInIu(portions, nutrientId)
    ? formatAmount(convertToIu(nutrientId, intake), 'IU', locale)
    : null;
}

/** "50 mcg (2,000 IU)", or "50 mcg" when no label of `portions` uses IU. */
export function formatIntakeAsEntered(
  intake: DisplayedIntake,
  portions: readonly Portion[],
  locale: LocaleSettings,
): string {
  const iuText = formatIuIntake(intake, portions, locale);
  return formatIntake(intake, locale) + (iuText ? ` (${iuText})` : '');
}

/** "RDA 8 mg" or "No target set". */
export function formatTarget(
  { nutrient, target }: NutrientReference,
  locale: LocaleSettings,
): string {
  return target
    ? `${target.kind} ${formatTargetAmount(target.amount, nutrient, locale)}`
    : 'No target set';
}

/** "Upper limit 40 mg", "EFSA guidance 400 mg" or "No limit set". */
export function formatLimit(
  { nutrient, limit }: NutrientReference,
  locale: LocaleSettings,
): string {
  if (!limit) {
    return 'No limit set';
  }
  const prefix = limit.authority === 'EFSA' ? 'EFSA ' : '';
  return `${capitalizeText(prefix + LIMIT_KIND_NAMES[limit.kind])} ${formatAmount(limit.amount, nutrient.unit, locale)}`;
}
