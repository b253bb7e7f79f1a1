import { memoize } from 'es-toolkit/function';
import { z } from 'zod';
import { parseTypedNumber } from '../domain/common/typedNumber';
import {
  checkTypedAmount,
  getLabelUnit,
} from '../domain/label/checks/plausibility';
import {
  listAmountUnits,
  MAX_BETA_CAROTENE_PERCENT,
} from '../domain/nutrients/nutrientIntake';
import { getNutrient } from '../domain/nutrients/nutrients';
import { formatAmountAnswer } from '../helpers/labelQuestion.helper';
import { formatLabelAmount } from '../helpers/number.helper';
import type { AmountQuestion } from '../types/label.type';
import type { Option } from '../types/option.type';
import type { LocaleSettings } from '../types/services.type';
import {
  nutrientAmountSchema,
  type AmountUnit,
  type NutrientAmount,
} from '../types/supplement.type';
import {
  allowBlank,
  createAmountSchema,
  createNumberSchema,
  toFieldText,
} from './numberFields';

/** One label row. Each number is the text of its field. */
export interface NutrientValues {
  nutrientId: string;
  amount: string;
  unit: AmountUnit;
  eForm: NutrientAmount['eForm'];
  betaCarotenePercent: string;
  /** True for a prefilled or confirmed amount, which skips the plausibility check. */
  isAmountAccepted: boolean;
}

export function createNutrientValues(nutrientId: string): NutrientValues {
  return {
    nutrientId,
    amount: '',
    unit: getLabelUnit(nutrientId),
    eForm: null,
    betaCarotenePercent: '',
    isAmountAccepted: false,
  };
}

/** Carries over the amount of `values`, and its unit where that applies to `nutrientId`. */
export function changeNutrient(
  values: NutrientValues,
  nutrientId: string,
): NutrientValues {
  const defaults = createNutrientValues(nutrientId);
  const { amount, unit } = values;
  const isUnitKept =
    amount !== '' && listAmountUnits(getNutrient(nutrientId)).includes(unit);
  return { ...defaults, amount, unit: isUnitKept ? unit : defaults.unit };
}

export function toNutrientValues(
  row: NutrientAmount,
  locale: LocaleSettings,
): NutrientValues {
  return {
    ...row,
    amount: toFieldText(row.amount, locale),
    betaCarotenePercent: toFieldText(row.betaCarotenePercent, locale),
    isAmountAccepted: true,
  };
}

function createFieldsSchema(
  locale: LocaleSettings,
): z.ZodType<NutrientAmount, Omit<NutrientValues, 'isAmountAccepted'>> {
  return nutrientAmountSchema
    .extend({
      amount: createAmountSchema(locale),
      betaCarotenePercent: allowBlank(
        createNumberSchema(locale, MAX_BETA_CAROTENE_PERCENT),
      ),
    })
    .transform(({ betaCarotenePercent, ...row }) =>
      betaCarotenePercent === null ? row : { ...row, betaCarotenePercent },
    );
}

const getFieldsSchema = memoize(createFieldsSchema);

/** Undefined while the row is incomplete. It runs on every keystroke, so its schema is cached. */
export function parseNutrientRow(
  values: NutrientValues,
  locale: LocaleSettings,
): NutrientAmount | undefined {
  return getFieldsSchema(locale).safeParse(values).data;
}

function findPlausibilityQuestion(
  values: NutrientValues,
  locale: LocaleSettings,
): AmountQuestion | null {
  const row = !values.isAmountAccepted && parseNutrientRow(values, locale);
  return row ? checkTypedAmount(row) : null;
}

/** Rejects an implausible amount until `isAmountAccepted` is set. */
export function createNutrientRowSchema(
  locale: LocaleSettings,
): z.ZodType<NutrientAmount, NutrientValues> {
  return z
    .custom<NutrientValues>()
    .refine(values => !findPlausibilityQuestion(values, locale), {
      path: ['amount'],
      message: 'That is unusual for one serving. Is it right?',
    })
    .transform(({ isAmountAccepted, ...fields }) => fields)
    .pipe(createFieldsSchema(locale));
}

/** The one-tap corrections of an ambiguous or implausible amount. Empty for any other. */
export function listAmountCorrections(
  values: NutrientValues,
  locale: LocaleSettings,
): Option<NutrientValues>[] {
  const parsed = parseTypedNumber(values.amount, locale.decimalSeparator);
  if (parsed.kind === 'ambiguous') {
    return [parsed.asInteger, parsed.asFraction].map(amount => ({
      label: formatLabelAmount(amount, values.unit, locale),
      value: { ...values, amount: toFieldText(amount, locale) },
    }));
  }
  const answers = findPlausibilityQuestion(values, locale)?.answers ?? [];
  return answers
    .filter(answer => 'nutrient' in answer)
    .map(answer => ({
      label: formatAmountAnswer(answer, locale),
      value: toNutrientValues(answer.nutrient, locale),
    }));
}
