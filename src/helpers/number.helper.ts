import {
  addDecimals,
  isGreaterThan,
  isZero,
  normalizeDecimal,
  roundDecimal,
  subtractDecimals,
} from '../domain/common/decimal';
import type { Decimal } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import type { ServingUnitLabel } from '../types/supplement.type';

const DISPLAY_FRACTION_DIGITS = 2;
/** Digits beyond these are truncation error: three doses of ⅓ leave 0.000000000001. */
const MAX_FRACTION_DIGITS = 7;

const IRREGULAR_PLURALS: Partial<Record<ServingUnitLabel, string>> = {
  gummy: 'gummies',
  g: 'g',
  mL: 'mL',
};

/** Rounds to 2 places, or to 2 significant digits where that would give 0. */
function roundForDisplay(value: Decimal): Decimal {
  const rounded = roundDecimal(value, DISPLAY_FRACTION_DIGITS);
  return isZero(rounded)
    ? normalizeDecimal(
        Number(Number(value).toPrecision(2)).toFixed(MAX_FRACTION_DIGITS),
      )
    : rounded;
}

function applySeparators(value: Decimal, locale: LocaleSettings): string {
  const [integerPart = '', fractionDigits] = value.split('.');
  const groupedPart = integerPart.replace(
    /\B(?=(\d{3})+$)/g,
    locale.groupingSeparator,
  );
  return fractionDigits
    ? groupedPart + locale.decimalSeparator + fractionDigits
    : groupedPart;
}

/** "1,234.5", with the separators of `locale`. */
export function formatNumber(value: Decimal, locale: LocaleSettings): string {
  return applySeparators(roundForDisplay(value), locale);
}

export function formatAmountUnit(unit: string): string {
  return unit === 'mcgDFE' ? 'mcg DFE' : unit;
}

/** "2,000 IU", "400 mcg DFE", "10 billion CFU". */
export function formatAmount(
  amount: Decimal,
  unit: string,
  locale: LocaleSettings,
): string {
  return `${formatNumber(amount, locale)} ${formatAmountUnit(unit)}`.trim();
}

/** Like `formatAmount`, but rounds only a recurring fraction: a label's 0.025 mg is not 0.03 mg. */
export function formatLabelAmount(
  amount: Decimal,
  unit: string,
  locale: LocaleSettings,
): string {
  const exactAmount = normalizeDecimal(amount);
  return exactAmount === roundDecimal(amount, MAX_FRACTION_DIGITS)
    ? `${applySeparators(exactAmount, locale)} ${formatAmountUnit(unit)}`.trim()
    : formatAmount(amount, unit, locale);
}

/** Like `formatAmount`, but an amount above `bound` is never rounded down to it: 40.004 is not 40. */
export function formatAmountAgainst(
  amount: Decimal,
  bound: Decimal,
  unit: string,
  locale: LocaleSettings,
): string {
  if (!isGreaterThan(amount, bound)) {
    return formatAmount(amount, unit, locale);
  }
  const difference = roundForDisplay(subtractDecimals(amount, bound));
  return formatLabelAmount(addDecimals(bound, difference), unit, locale);
}

export function pluralizeUnitLabel(label: ServingUnitLabel): string {
  return IRREGULAR_PLURALS[label] ?? `${label}s`;
}

/** Singular for a displayed magnitude above 0 and up to 1, otherwise plural. */
function formatUnitLabel(units: Decimal, label: ServingUnitLabel): string {
  const quantity = Math.abs(Number(roundForDisplay(units)));
  return quantity > 0 && quantity <= 1 ? label : pluralizeUnitLabel(label);
}

/** "1 gummy", "2 gummies", "0.5 scoop". */
export function formatUnits(
  units: Decimal,
  label: ServingUnitLabel,
  locale: LocaleSettings,
): string {
  return `${formatNumber(units, locale)} ${formatUnitLabel(units, label)}`;
}
