import { formatStockForecast } from './stock.helper';

it.each([
  ['1 day left', { kind: 'daysRemaining', dayCount: 1 }],
  ['3 servings left', { kind: 'servingsRemaining', servingCount: 3 }],
  ['—', { kind: 'nothingDue' }],
  ['Enough to finish', { kind: 'enoughToFinish' }],
  [
    'Runs out tomorrow',
    { kind: 'date', dayCount: 1, lastCoveredDate: '2027-01-11' },
  ],
  [
    'Runs out in 10 days',
    { kind: 'date', dayCount: 10, lastCoveredDate: '2027-01-20' },
  ],
  [
    'Lasts through Mar 2',
    { kind: 'date', dayCount: 51, lastCoveredDate: '2027-03-02' },
  ],
])('formatStockForecast on 11 January shows "%s"', (expected, runOut) => {
  expect(formatStockForecast({ runOut }, '2027-01-11')).toBe(expected);
});
