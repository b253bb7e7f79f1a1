import {
  addDays,
  addMonths,
  getAgeInMonths,
  getMonthRange,
  getRangeEndingOn,
  getWeekday,
  listDates,
  listMonths,
  toDayNumber,
} from './localDate';

describe('calendar arithmetic', () => {
  it.each([
    ['2027-01-10', 0],
    ['2027-01-11', 1],
    ['1969-12-20', 6],
  ])('gives %s the weekday %i', (date, weekday) => {
    expect(getWeekday(toDayNumber(date))).toBe(weekday);
  });

  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-02-28', 1, '2027-03-01'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it.each([
    ['2027-01', -1, '2026-12'],
    ['2027-12', 13, '2029-01'],
  ])('moves %s by %i months to %s', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });

  it('ends a leap February on the 29th', () => {
    expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
  });

  it('counts the end date as one of the days of a range', () => {
    expect(listDates(getRangeEndingOn('2027-01-01', 2))).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });

  it('lists every month that a range touches', () => {
    expect(
      listMonths({ startDate: '2026-12-31', endDate: '2027-02-01' }),
    ).toEqual(['2026-12', '2027-01', '2027-02']);
  });
});

describe('getAgeInMonths', () => {
  it.each([
    ['the day before a birthday', '2008-01-12', '2027-01-11', 227],
    ['a birthday', '2008-01-11', '2027-01-11', 228],
    ['28 February, for a birth on the 29th', '2008-02-29', '2027-02-28', 228],
    ['a date before the birth', '2027-03-01', '2027-01-11', 0],
  ])(
    'counts the completed months on %s',
    (_name, birthDate, date, expected) => {
      expect(getAgeInMonths(birthDate, date)).toBe(expected);
    },
  );
});
