import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import NativeDeviceCalendar from '../../specs/NativeDeviceCalendar';
import type { LocaleService } from '../types/services.type';

/** The regions for which Unicode CLDR lists US Letter. All others use A4. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const locale: LocaleService = {
  getSettings: () => ({
    ...getNumberFormatSettings(),
    uses24HourClock: uses24HourClock(),
    firstWeekday: NativeDeviceCalendar.getFirstWeekday(),
    paperSize: LETTER_REGIONS.includes(getCountry()) ? 'Letter' : 'A4',
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    currencyCode: getCurrencies()[0] ?? 'USD',
  }),
};
