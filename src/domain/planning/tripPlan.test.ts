import {
  buildSupplement,
  type SupplementOptions,
} from '../../../test/builders/supplementBuilders';
import { buildPause, buildPlanSource } from '../../../test/planningBuilders';
import {
  buildTripPlan,
  findFirstDepletion,
  listResumeDates,
  listTripItems,
} from './tripPlan';

const TRIP = { startDate: '2027-02-06', endDate: '2027-02-19' };

function listItems(...options: SupplementOptions[]) {
  return listTripItems(buildPlanSource(options.map(buildSupplement)), TRIP);
}

it('packs the doses from the first to the last date', () => {
  const items = listItems(
    { doseUnits: '2' },
    { schedule: { type: 'weekdays', weekdays: [1, 3, 5] } },
    { schedule: { endDate: '2027-02-08' } },
  );

  expect(items.map(({ units }) => units)).toEqual(['28', '6', '3']);
});

it('offers an as-needed supplement without an amount', () => {
  expect(listItems({ schedule: null, stockUnits: '0' })).toMatchObject([
    { units: '0', shortage: null },
  ]);
});

it.each([
  ['has ended', { schedule: { endDate: '2027-02-05' } }],
  ['starts later', { schedule: { startDate: '2027-02-20' } }],
  ['is paused without an end', { status: 'paused' }],
])('omits a supplement that %s', (_name, options) => {
  expect(listItems(options)).toEqual([]);
});

it('marks a supplement as paused only when the pause covers the whole trip', () => {
  const items = listItems(
    { pauses: [buildPause('2027-02-06', '2027-02-19')] },
    { pauses: [buildPause('2027-02-06', '2027-02-18')] },
  );

  expect(items).toMatchObject([
    { isPaused: true, units: '0' },
    { isPaused: false, units: '1' },
  ]);
});

it('finds the supplement that runs out first', () => {
  const items = listItems(
    { name: 'Iron', stockUnits: '30' },
    { name: 'Zinc', stockUnits: '10' },
    { stockUnits: '40' },
  );

  expect(findFirstDepletion(items)).toMatchObject({
    supplement: { name: 'Zinc' },
    date: '2027-01-21',
  });
});

it('resumes after a pause that outlasts the trip', () => {
  const items = listItems({ pauses: [buildPause('2027-02-01', '2027-02-28')] });

  expect(listResumeDates(buildTripPlan(items, TRIP, []))).toEqual([
    '2027-03-01',
  ]);
});
