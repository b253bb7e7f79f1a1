import { z } from 'zod';
import {
  addDecimals,
  getMaxDecimal,
  isGreaterThan,
  isZero,
  subtractDecimals,
} from '../domain/common/decimal';
import {
  formatTypedNumber,
  parseTypedNumber,
} from '../domain/common/typedNumber';
import { formatNumber } from '../helpers/number.helper';
import type { Decimal } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import {
  MAX_AMOUNT,
  MAX_DAY_COUNT,
  type ServingUnitLabel,
} from '../types/supplement.type';

/** Units that are rarely split, so that their stepper goes from 1 straight to 2. */
const INDIVISIBLE_UNITS: readonly ServingUnitLabel[] = [
  'capsule',
  'softgel',
  'drop',
  'spray',
];

export type TextSchema<Output> = z.ZodType<Output, string>;

/** Typed text as a number from 0 to `maximum`. */
export function createNumberSchema(
  locale: LocaleSettings,
  maximum: Decimal,
): TextSchema<Decimal> {
  const { decimalSeparator } = locale;
  return z.string().transform((text, context) => {
    const rejectText = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    if (text.trim() === '') {
      return rejectText('Enter a number.');
    }
    const parsed = parseTypedNumber(text, decimalSeparator);
    if (parsed.kind === 'ambiguous') {
      const fraction = formatTypedNumber(parsed.asFraction, decimalSeparator);
      return rejectText(
        `This can be read two ways. Type ${parsed.asInteger} if you mean thousands, otherwise ${fraction}.`,
      );
    }
    if (parsed.kind === 'invalid') {
      return rejectText(
        /^\s*[-−]/.test(text)
          ? 'This can’t be negative.'
          : `Enter just a number, like 2 or 0${decimalSeparator}5.`,
      );
    }
    return isGreaterThan(parsed.value, maximum)
      ? rejectText(`Enter ${formatNumber(maximum, locale)} or less.`)
      : parsed.value;
  });
}

/** A label amount, serving size or dose: above 0 and at most 1,000,000. */
export function createAmountSchema(
  locale: LocaleSettings,
): TextSchema<Decimal> {
  return createNumberSchema(locale, MAX_AMOUNT).pipe(
    z.string().refine(value => !isZero(value), 'Enter more than 0.'),
  );
}

export function createDayCountSchema(
  locale: LocaleSettings,
  minimum: number,
  maximum = MAX_DAY_COUNT,
): TextSchema<number> {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return z
    .string()
    .transform(text => {
      const parsed = parseTypedNumber(text, locale.decimalSeparator);
      return parsed.kind === 'number' ? Number(parsed.value) : Number.NaN;
    })
    .pipe(z.int(message).min(minimum, message).max(maximum, message));
}

/** Reads blank text as null. */
export function allowBlank<Output>(
  schema: TextSchema<Output>,
): TextSchema<Output | null> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** The text of a field that holds `value`. */
export function toFieldText(
  value: Decimal | null | undefined,
  locale: LocaleSettings,
): string {
  return value ? formatTypedNumber(value, locale.decimalSeparator) : '';
}

export type StepDirection = 'increase' | 'decrease';

/** The value up to which a stepper moves in halves. */
function getHalfStepLimit(unitLabel?: ServingUnitLabel): Decimal {
  if (!unitLabel) {
    return '0';
  }
  return INDIVISIBLE_UNITS.includes(unitLabel) ? '1' : '3';
}

/**
 * `text` after one step, or null when that is not above 0. Invalid text counts
 * as 0. Without `unitLabel`, every step is 1.
 */
export function stepTypedNumber(
  text: string,
  direction: StepDirection,
  locale: LocaleSettings,
  unitLabel?: ServingUnitLabel,
): string | null {
  const parsed = parseTypedNumber(text, locale.decimalSeparator);
  const value = parsed.kind === 'number' ? parsed.value : '0';
  const applyStep = direction === 'increase' ? addDecimals : subtractDecimals;
  const halfStepValue = applyStep(value, '0.5');
  const isWholeStep =
    isZero(value) ||
    isGreaterThan(
      getMaxDecimal(value, halfStepValue),
      getHalfStepLimit(unitLabel),
    );
  const result = isWholeStep ? applyStep(value, '1') : halfStepValue;
  return isGreaterThan(result, '0') ? toFieldText(result, locale) : null;
}
