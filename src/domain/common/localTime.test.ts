import { FakeClock } from '../../../dev/fakes/FakeClock';
import { getDayPeriod, toLocalDateTime, toTimestamp } from './localTime';

describe('toTimestamp', () => {
  it.each([
    [
      'an ordinary',
      'Asia/Kathmandu',
      '2027-01-11',
      '08:00',
      '2027-01-11T02:15Z',
    ],
    ['a skipped', 'Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
    [
      'a skipped',
      'America/New_York',
      '2027-03-14',
      '02:30',
      '2027-03-14T07:30Z',
    ],
    ['a repeated', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
    [
      'a repeated',
      'Pacific/Auckland',
      '2027-04-04',
      '02:30',
      '2027-04-03T13:30Z',
    ],
  ])('resolves %s time in %s', (_name, timeZone, date, time, expected) => {
    const clock = new FakeClock(
      { date: '2027-01-01', time: '00:00' },
      timeZone,
    );

    expect(toTimestamp({ date, time }, clock)).toBe(Date.parse(expected));
  });
});

describe('toLocalDateTime', () => {
  it('returns the previous date west of UTC', () => {
    expect(toLocalDateTime(Date.parse('2027-01-11T03:00Z'), -480)).toEqual({
      date: '2027-01-10',
      time: '19:00',
    });
  });
});

describe('getDayPeriod', () => {
  it.each([
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['16:59', 'afternoon'],
    ['17:00', 'evening'],
  ])('assigns %s to the %s', (time, period) => {
    expect(getDayPeriod(time)).toBe(period);
  });
});
