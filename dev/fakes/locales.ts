import type { LocaleSettings } from '../../src/types/services.type';

export const US_LOCALE: LocaleSettings = {
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
  firstWeekday: 0,
  paperSize: 'Letter',
  languageTag: 'en-US',
  currencyCode: 'USD',
};

export const GERMAN_LOCALE: LocaleSettings = {
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
  paperSize: 'A4',
  languageTag: 'de-DE',
  currencyCode: 'EUR',
};
