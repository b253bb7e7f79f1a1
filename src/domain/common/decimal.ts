import type { Decimal } from '../../types/primitive.type';

/** Fractional digits that every result keeps. Further digits are truncated. */
const SCALE = 12;
const SCALE_FACTOR = BigInt('1'.padEnd(SCALE + 1, '0'));
/** Decimals of up to this many characters convert to distinct doubles, in the same order. */
const MAX_DOUBLE_LENGTH = 13;

function toScaledInteger(value: Decimal): bigint {
  const pointIndex = value.indexOf('.');
  if (pointIndex === -1) {
    return BigInt(value) * SCALE_FACTOR;
  }
  const fractionDigits = value.slice(pointIndex + 1, pointIndex + 1 + SCALE);
  return BigInt(value.slice(0, pointIndex) + fractionDigits.padEnd(SCALE, '0'));
}

function fromScaledInteger(scaled: bigint): Decimal {
  if (scaled % SCALE_FACTOR === 0n) {
    return String(scaled / SCALE_FACTOR);
  }
  const isNegative = scaled < 0n;
  const digits = String(isNegative ? -scaled : scaled).padStart(SCALE + 1, '0');
  const integerPart = (isNegative ? '-' : '') + digits.slice(0, -SCALE);
  const fractionDigits = digits.slice(-SCALE).replace(/0+$/, '');
  return `${integerPart}.${fractionDigits}`;
}

/** Removes leading and trailing zeros. Every function here returns this form. */
export function normalizeDecimal(value: Decimal): Decimal {
  return fromScaledInteger(toScaledInteger(value));
}

export function addDecimals(left: Decimal, right: Decimal): Decimal {
  return fromScaledInteger(toScaledInteger(left) + toScaledInteger(right));
}

export function subtractDecimals(left: Decimal, right: Decimal): Decimal {
  return fromScaledInteger(toScaledInteger(left) - toScaledInteger(right));
}

export function sumDecimals(values: readonly Decimal[]): Decimal {
  return fromScaledInteger(
    values.reduce((sum, value) => sum + toScaledInteger(value), 0n),
  );
}

export function multiplyDecimals(left: Decimal, right: Decimal): Decimal {
  return fromScaledInteger(
    (toScaledInteger(left) * toScaledInteger(right)) / SCALE_FACTOR,
  );
}

/**
 * Truncates toward zero, so that a sum of quotients never exceeds the exact sum.
 * Throws a RangeError when `divisor` is 0.
 */
export function divideDecimals(dividend: Decimal, divisor: Decimal): Decimal {
  return fromScaledInteger(
    (toScaledInteger(dividend) * SCALE_FACTOR) / toScaledInteger(divisor),
  );
}

/** `value` × `numerator` ÷ `denominator`, truncated like `divideDecimals`. */
export function multiplyByRatio(
  value: Decimal,
  numerator: Decimal,
  denominator: Decimal,
): Decimal {
  return fromScaledInteger(
    (toScaledInteger(value) * toScaledInteger(numerator)) /
      toScaledInteger(denominator),
  );
}

/** The quotient, rounded down to a whole number. `dividend` is not negative, and `divisor` is positive. */
export function divideRoundingDown(
  dividend: Decimal,
  divisor: Decimal,
): number {
  return Number(toScaledInteger(dividend) / toScaledInteger(divisor));
}

/** The quotient, rounded up to a whole number. Both operands are positive. */
export function divideRoundingUp(dividend: Decimal, divisor: Decimal): number {
  const scaledDivisor = toScaledInteger(divisor);
  return Number(
    (toScaledInteger(dividend) + scaledDivisor - 1n) / scaledDivisor,
  );
}

/** Returns -1, 0 or 1 as `left` is less than, equal to or greater than `right`. */
export function compareDecimals(left: Decimal, right: Decimal): number {
  if (left.length <= MAX_DOUBLE_LENGTH && right.length <= MAX_DOUBLE_LENGTH) {
    return Math.sign(Number(left) - Number(right));
  }
  return Math.sign(Number(toScaledInteger(left) - toScaledInteger(right)));
}

export function isGreaterThan(left: Decimal, right: Decimal): boolean {
  return compareDecimals(left, right) > 0;
}

export function isZero(value: Decimal): boolean {
  return compareDecimals(value, '0') === 0;
}

export function getMinDecimal(left: Decimal, right: Decimal): Decimal {
  return isGreaterThan(left, right) ? right : left;
}

export function getMaxDecimal(left: Decimal, right: Decimal): Decimal {
  return isGreaterThan(right, left) ? right : left;
}

/** Rounds half away from zero. `fractionDigitCount` is from 0 to 12. */
export function roundDecimal(
  value: Decimal,
  fractionDigitCount: number,
): Decimal {
  const step = BigInt('1'.padEnd(SCALE - fractionDigitCount + 1, '0'));
  const scaled = toScaledInteger(value);
  const halfStep = (scaled < 0n ? -step : step) / 2n;
  return fromScaledInteger(((scaled + halfStep) / step) * step);
}
