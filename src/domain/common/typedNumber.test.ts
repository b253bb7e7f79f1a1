import fc from 'fast-check';
import { normalizeDecimal } from './decimal';
import { formatTypedNumber, parseTypedNumber } from './typedNumber';

describe.each(['.', ','])('with the decimal separator "%s"', separator => {
  it.each([
    ['2', '2'],
    [' 2 ', '2'],
    ['5.', '5'],
    ['.5', '0.5'],
    [',5', '0.5'],
    ['0,5', '0.5'],
    ['2.50', '2.5'],
    ['0.125', '0.125'],
    ['0,125', '0.125'],
    ['00,125', '0.125'],
    ['1000.125', '1000.125'],
    ['1/2', '0.5'],
    ['1 1/2', '1.5'],
    ['½', '0.5'],
    ['1½', '1.5'],
    ['⅓', '0.333333333333'],
    ['1 000', '1000'],
    ['1\u202F000,5', '1000.5'],
    ['1’000', '1000'],
    ['1,234.5', '1234.5'],
    ['1.234,5', '1234.5'],
    ['1,000,000', '1000000'],
    ['1.000.000', '1000000'],
    ['١٢٫٥', '12.5'],
    ['２５', '25'],
    ['０．５', '0.5'],
  ])('reads "%s" as %s', (text, value) => {
    expect(parseTypedNumber(text, separator)).toEqual({
      kind: 'number',
      value,
    });
  });

  it.each([
    '',
    '.',
    '-1',
    '1e3',
    '0x10',
    'Infinity',
    '5 mg',
    '1/0',
    '1 2',
    '1..5',
    '1,2,3',
    '1-2',
    '2²',
  ])('rejects "%s"', text => {
    expect(parseTypedNumber(text, separator)).toEqual({ kind: 'invalid' });
  });

  it.each(['5.000', '05.000'])('reports "%s" as ambiguous', text => {
    expect(parseTypedNumber(text, separator)).toEqual({
      kind: 'ambiguous',
      asInteger: '5000',
      asFraction: '5',
    });
  });

  it.each(['5,0000', '5.0000'])(
    'reports the extra zero of "%s" as ambiguous',
    text => {
      expect(parseTypedNumber(text, separator)).toEqual({
        kind: 'ambiguous',
        asInteger: '50000',
        asFraction: '5',
      });
    },
  );

  it('reads every formatted value back unchanged', () => {
    const decimalArbitrary = fc.oneof(
      fc.stringMatching(/^[0-9]{1,7}(\.[0-9]{1,12})?$/),
      fc.stringMatching(/^[0-9]{1,3}\.[0-9]{3}$/),
    );
    fc.assert(
      fc.property(decimalArbitrary.map(normalizeDecimal), value => {
        const text = formatTypedNumber(value, separator);

        expect(parseTypedNumber(text, separator)).toEqual({
          kind: 'number',
          value,
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('one separator before exactly three digits', () => {
  it.each([
    ['1,000', '1000'],
    ['01,000', '1000'],
    ['50,000', '50000'],
    ['1.125', '1.125'],
  ])('reads "%s" as %s on a decimal-point device', (text, value) => {
    expect(parseTypedNumber(text, '.')).toEqual({ kind: 'number', value });
  });

  it.each([
    ['1,000', '1000', '1'],
    ['1.125', '1125', '1.125'],
    ['1,125', '1125', '1.125'],
  ])(
    'reports "%s" as either %s or %s on a decimal-comma device',
    (text, asInteger, asFraction) => {
      expect(parseTypedNumber(text, ',')).toEqual({
        kind: 'ambiguous',
        asInteger,
        asFraction,
      });
    },
  );
});

describe('a comma that does not group thousands', () => {
  it.each(['1,2345', '5000,000'])(
    'makes "%s" ambiguous on a decimal-point device',
    text => {
      expect(parseTypedNumber(text, '.').kind).toBe('ambiguous');
    },
  );

  it('starts a fraction on a decimal-comma device', () => {
    expect(parseTypedNumber('1,2345', ',')).toEqual({
      kind: 'number',
      value: '1.2345',
    });
  });
});
