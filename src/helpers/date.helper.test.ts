import { GERMAN_LOCALE, US_LOCALE } from '../../dev/fakes/locales';
import { formatDateRange, formatRelativeDate, formatTime } from './date.helper';

describe('formatRelativeDate on 11 January 2027', () => {
  it.each([
    ['2027-01-10', 'Yesterday'],
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-13', 'Jan 13'],
    ['2026-12-31', 'Dec 31, 2026'],
  ])('shows %s as "%s"', (date, expected) => {
    expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-11', 'January 11, 2027'],
    ['2026-12-13', 'December 13, 2026 to January 11, 2027'],
  ])('shows the range from %s as "%s"', (startDate, expected) => {
    expect(formatDateRange({ startDate, endDate: '2027-01-11' })).toBe(
      expected,
    );
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['08:00', '8:00 AM'],
    ['12:00', '12:00 PM'],
    ['23:30', '11:30 PM'],
  ])('shows %s as "%s" on a 12-hour clock', (time, expected) => {
    expect(formatTime(time, US_LOCALE)).toBe(expected);
  });

  it('leaves the time unchanged on a 24-hour clock', () => {
    expect(formatTime('20:00', GERMAN_LOCALE)).toBe('20:00');
  });
});
