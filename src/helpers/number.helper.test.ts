import { GERMAN_LOCALE, US_LOCALE } from '../../dev/fakes/locales';
import { formatNumber, formatUnits } from './number.helper';

describe('formatNumber', () => {
  it.each([
    ['0', '0'],
    ['2.50', '2.5'],
    ['1.005', '1.01'],
    ['999.999', '1,000'],
    ['-123456.7', '-123,456.7'],
  ])('shows %s as %s', (value, expected) => {
    expect(formatNumber(value, US_LOCALE)).toBe(expected);
  });

  it('uses the separators of the device', () => {
    expect(formatNumber('1234567.5', GERMAN_LOCALE)).toBe('1.234.567,5');
  });

  it.each(['0.0024', '0.000005'])(
    'does not show the small amount %s as 0',
    value => {
      expect(formatNumber(value, US_LOCALE)).toBe(value);
    },
  );

  it('shows the stock that three doses of a third leave as 0', () => {
    expect(formatNumber('0.000000000001', US_LOCALE)).toBe('0');
  });
});

describe('formatUnits', () => {
  it.each([
    ['0', 'tablet', '0 tablets'],
    ['0.5', 'scoop', '0.5 scoop'],
    ['1.001', 'gummy', '1 gummy'],
    ['2', 'gummy', '2 gummies'],
    ['5', 'mL', '5 mL'],
    ['-1', 'capsule', '-1 capsule'],
  ])('shows %s of the unit %s as "%s"', (units, label, expected) => {
    expect(formatUnits(units, label, US_LOCALE)).toBe(expected);
  });
});
