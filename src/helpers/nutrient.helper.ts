import type {
  Intake,
  Nutrient,
  NutrientLimit,
  NutrientReference,
} from '../types/nutrient.type';
import type { Decimal } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import { formatAmount } from './number.helper';
import { capitalizeText } from './text.helper';

const LIMIT_NAMES: Record<NutrientLimit['kind'], string> = {
  UL: 'upper limit',
  guidance: 'EFSA guidance',
};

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

export function formatIntake(
  { nutrient, intakeTowardTarget }: Intake & { nutrient: Nutrient },
  locale: LocaleSettings,
): string {
  return formatTargetAmount(intakeTowardTarget, nutrient, locale);
}

export function formatLimitIntake(
  { nutrient, intakeTowardUpperLimit }: Intake & { nutrient: Nutrient },
  locale: LocaleSettings,
): string {
  return formatAmount(intakeTowardUpperLimit, nutrient.unit, locale);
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
  return limit
    ? `${capitalizeText(LIMIT_NAMES[limit.kind])} ${formatAmount(limit.amount, nutrient.unit, locale)}`
    : 'No limit set';
}
