import fc from 'fast-check';
import {
  addDecimals,
  compareDecimals,
  divideDecimals,
  divideRoundingDown,
  multiplyByRatio,
  multiplyDecimals,
  normalizeDecimal,
  roundDecimal,
  subtractDecimals,
  sumDecimals,
} from './decimal';

describe('decimal arithmetic', () => {
  it('adds 0.1 and 0.2 without a binary rounding error', () => {
    expect(addDecimals('0.1', '0.2')).toBe('0.3');
  });

  it('keeps the sign of a difference between -1 and 0', () => {
    expect(subtractDecimals('0.25', '0.75')).toBe('-0.5');
  });

  it('sums an empty list to 0', () => {
    expect(sumDecimals([])).toBe('0');
  });

  it('multiplies beyond the precision of a double', () => {
    expect(multiplyDecimals('999999.999999', '999999.999999')).toBe(
      '999999999998.000000000001',
    );
  });

  it('truncates a quotient at 12 places', () => {
    expect(divideDecimals('350', '3')).toBe('116.666666666666');
  });

  it('truncates a product with a ratio only once', () => {
    expect(multiplyByRatio('0.000000000001', '0.5', '0.25')).toBe(
      '0.000000000002',
    );
  });

  it.each([
    ['0.3', '0.1', 3],
    ['5.9', '2', 2],
  ])('rounds %s ÷ %s down to %i', (dividend, divisor, expected) => {
    expect(divideRoundingDown(dividend, divisor)).toBe(expected);
  });

  it.each([
    ['1.50', '01.5', 0],
    ['9.99999999998', '9.99999999999', -1],
    ['1000000.000000000001', '1000000', 1],
    ['0.0000000000001', '0', 0],
  ])('compares %s with %s as %i', (left, right, expected) => {
    expect(compareDecimals(left, right)).toBe(expected);
  });

  it('throws on division by zero', () => {
    expect(() => divideDecimals('1', '0')).toThrow(RangeError);
  });

  it.each([
    ['007.500', '7.5'],
    ['100', '100'],
    ['0.000', '0'],
    ['-0', '0'],
  ])('normalizes %s to %s', (value, expected) => {
    expect(normalizeDecimal(value)).toBe(expected);
  });

  it.each([
    ['1.005', 2, '1.01'],
    ['1.004999', 2, '1'],
    ['-1.005', 2, '-1.01'],
    ['-0.001', 2, '0'],
    ['99.5', 0, '100'],
    ['0.000000000001', 12, '0.000000000001'],
  ])('rounds %s at %i places to %s', (value, digitCount, expected) => {
    expect(roundDecimal(value, digitCount)).toBe(expected);
  });
});

describe('decimal arithmetic against exact fractions', () => {
  const decimalArbitrary = fc.stringMatching(/^-?[0-9]{1,7}(\.[0-9]{1,12})?$/);

  function toFraction(decimal) {
    const fractionDigitCount = decimal.split('.')[1]?.length ?? 0;
    return {
      numerator: BigInt(decimal.replace('.', '')),
      denominator: BigInt(`1${'0'.repeat(fractionDigitCount)}`),
    };
  }

  /** The fraction in units of 1e-12, truncated toward zero. */
  function truncateFraction({ numerator, denominator }) {
    return String((numerator * 1_000_000_000_000n) / denominator);
  }

  function addFractions(left, right) {
    return {
      numerator:
        left.numerator * right.denominator + right.numerator * left.denominator,
      denominator: left.denominator * right.denominator,
    };
  }

  function subtractFractions(left, right) {
    return addFractions(left, { ...right, numerator: -right.numerator });
  }

  function multiplyFractions(left, right) {
    return {
      numerator: left.numerator * right.numerator,
      denominator: left.denominator * right.denominator,
    };
  }

  function divideFractions(left, right) {
    fc.pre(right.numerator !== 0n);
    return multiplyFractions(left, {
      numerator: right.denominator,
      denominator: right.numerator,
    });
  }

  it.each([
    ['sum', addDecimals, addFractions],
    ['difference', subtractDecimals, subtractFractions],
    ['product', multiplyDecimals, multiplyFractions],
    ['quotient', divideDecimals, divideFractions],
  ])(
    'returns the exact %s, truncated at 12 places',
    (_name, computeDecimal, computeFraction) => {
      fc.assert(
        fc.property(decimalArbitrary, decimalArbitrary, (left, right) => {
          const expected = computeFraction(toFraction(left), toFraction(right));

          const actual = toFraction(computeDecimal(left, right));

          expect(truncateFraction(actual)).toBe(truncateFraction(expected));
        }),
        { seed: 1, numRuns: 300 },
      );
    },
  );

  it('compares by the sign of the exact difference', () => {
    fc.assert(
      fc.property(decimalArbitrary, decimalArbitrary, (left, right) => {
        const { numerator } = subtractFractions(
          toFraction(left),
          toFraction(right),
        );

        expect(compareDecimals(left, right)).toBe(Math.sign(Number(numerator)));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
