import { formatStockForecast } from './stock.helper';

describe('formatStockForecast on 11 January', () => {
  it.each([
    [1, null, '1 day left'],
    [null, null, '—'],
    [10, '2027-01-16', 'Runs out Jan 16'],
    [2, '2027-01-12', 'Runs out tomorrow'],
  ])(
    'shows %s days and the depletion date %s as "%s"',
    (daysRemaining, earlyDepletionDate, expected) => {
      expect(
        formatStockForecast(
          { daysRemaining, earlyDepletionDate },
          '2027-01-11',
        ),
      ).toBe(expected);
    },
  );
});
