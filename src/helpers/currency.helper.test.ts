import { US_LOCALE } from '../../dev/fakes/locales';
import { createCurrency } from './currency.helper';

it.each([
  ['en-US', 'USD', '24', '$24'],
  ['en-US', 'USD', '12.5', '$12.50'],
  ['en-US', 'USD', '1.005', '$1.01'],
  ['de-DE', 'EUR', '1234.5', '1.234,50\u00A0€'],
  ['en-JP', 'JPY', '1980.5', '¥1,981'],
])(
  'formats for %s in %s the price %s as %s',
  (languageTag, currencyCode, price, expectedText) => {
    expect(
      createCurrency({ ...US_LOCALE, languageTag, currencyCode }).formatPrice(
        price,
      ),
    ).toBe(expectedText);
  },
);
