import { getCountry } from 'react-native-localize';
import { locale } from './locale.service';

jest.mock('../../specs/NativeDeviceCalendar', () => ({
  getFirstWeekday: () => 1,
}));
jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getCurrencies: () => ['EUR', 'USD'],
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-US' }],
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
  uses24HourClock: () => true,
}));

it("reports the device's number, clock and week settings", () => {
  expect(locale.getSettings()).toMatchObject({
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

it.each([
  ['US', 'Letter'],
  ['MX', 'Letter'],
  ['GB', 'A4'],
  ['BR', 'A4'],
])('in region %s uses %s paper', (region, expectedPaperSize) => {
  jest.mocked(getCountry).mockReturnValue(region);

  expect(locale.getSettings().paperSize).toBe(expectedPaperSize);
});

it("reports the device's preferred language and currency", () => {
  expect(locale.getSettings()).toMatchObject({
    languageTag: 'de-DE',
    currencyCode: 'EUR',
  });
});
