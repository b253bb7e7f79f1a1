import { GERMAN_LOCALE, US_LOCALE } from '../../dev/fakes/locales';
import { createPackSchema, toPackValues } from './packForm';

it.each([
  ['12,50', US_LOCALE, '12.5'],
  ['12,50', GERMAN_LOCALE, '12.5'],
  ['12.50', GERMAN_LOCALE, '12.5'],
  ['1,250.00', US_LOCALE, '1250'],
  ['0', US_LOCALE, '0'],
  [' ', US_LOCALE, null],
])('reads the price "%s"', (price, locale, expectedPrice) => {
  expect(createPackSchema(locale).parse({ units: '60', price })).toEqual({
    units: '60',
    price: expectedPrice,
  });
});

it('reads two blank fields as no pack', () => {
  expect(
    createPackSchema(US_LOCALE).parse({ units: '', price: '' }),
  ).toBeNull();
});

it.each([
  [{ units: '0', price: '' }, 'units', 'Enter more than 0.'],
  [
    { units: '', price: '12' },
    'units',
    'Enter the size of the pack that has this price.',
  ],
  [{ units: '60', price: '-1' }, 'price', 'This can’t be negative.'],
  [
    { units: '60', price: 'cheap' },
    'price',
    'Enter just a number, like 2 or 0.5.',
  ],
])('rejects %j at the field "%s"', (values, fieldName, message) => {
  expect(
    createPackSchema(US_LOCALE).safeParse(values).error?.issues,
  ).toMatchObject([{ path: [fieldName], message }]);
});

it('shows a stored price with two fractional digits', () => {
  expect(toPackValues({ units: '60', price: '12.5' }, GERMAN_LOCALE)).toEqual({
    units: '60',
    price: '12,50',
  });
});
