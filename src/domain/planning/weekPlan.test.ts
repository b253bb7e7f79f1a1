import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import {
  buildLoadingCreatine,
  buildPause,
  buildPlanSource,
} from '../../../test/planningBuilders';
import { buildWeekPlan, getNextWeekStart, type WeekGrid } from './weekPlan';

function describeGrids(grids: WeekGrid[]) {
  return grids.flatMap(({ period, rows }) =>
    rows.map(
      ({ cells, units }) =>
        `${period}: ${cells.map(cell => cell.units).join(' ')} = ${units}`,
    ),
  );
}

it('lists the units of each date by time of day', () => {
  const iron = buildSupplement({
    times: ['08:00', '21:00'],
    doseUnits: '0.5',
    schedule: { type: 'weekdays', weekdays: [1, 3, 5] },
  });

  const { pillGrids } = buildWeekPlan(buildPlanSource([iron]), '2027-01-17');

  expect(describeGrids(pillGrids)).toEqual([
    'morning: 0 0.5 0 0.5 0 0.5 0 = 1.5',
    'evening: 0 0.5 0 0.5 0 0.5 0 = 1.5',
  ]);
});

it('orders the rows of a time of day by their time', () => {
  const supplements = [
    buildSupplement({ name: 'Calcium', times: ['13:00'] }),
    buildSupplement({ name: 'Iron', times: ['12:30'] }),
  ];

  const { pillGrids } = buildWeekPlan(
    buildPlanSource(supplements),
    '2027-01-17',
  );

  expect(pillGrids[0].rows.map(row => row.supplement.name)).toEqual([
    'Iron',
    'Calcium',
  ]);
});

it('lists a powder separately, and follows its phases', () => {
  const { pillGrids, bulkGrids } = buildWeekPlan(
    buildPlanSource([buildLoadingCreatine()]),
    '2027-01-13',
  );

  expect(pillGrids).toEqual([]);
  expect(describeGrids(bulkGrids)).toEqual([
    'morning: 1 1 1 1 1 1 1 = 7',
    'afternoon: 2 2 2 0 0 0 0 = 6',
    'evening: 1 1 1 0 0 0 0 = 3',
  ]);
});

it('names each planned time of a row once', () => {
  const { bulkGrids } = buildWeekPlan(
    buildPlanSource([buildLoadingCreatine()]),
    '2027-01-13',
  );

  expect(bulkGrids.map(({ rows }) => rows[0]?.times)).toEqual([
    ['08:00'],
    ['12:00', '16:00'],
    ['20:00'],
  ]);
});

it('omits paused dates and the doses that are logged today', () => {
  const zinc = buildSupplement({
    pauses: [buildPause('2027-01-14', '2027-01-15')],
  });
  const source = buildPlanSource([zinc], [buildDoseLog(zinc, '2027-01-11')]);

  expect(describeGrids(buildWeekPlan(source, '2027-01-11').pillGrids)).toEqual([
    'morning: 0 1 1 0 0 1 1 = 4',
  ]);
});

describe('a shortage', () => {
  const findShortage = (stockUnits: string | null) =>
    buildWeekPlan(
      buildPlanSource([buildSupplement({ doseUnits: '2', stockUnits })]),
      '2027-01-13',
    ).pillGrids[0]!.rows[0]!.shortage;

  it('subtracts the doses before the week from the stock', () => {
    expect(findShortage('15')).toEqual({
      neededUnits: '14',
      stockUnits: '15',
      availableUnits: '11',
      missingUnits: '3',
      depletionDate: '2027-01-18',
    });
  });

  it.each(['18', null])('is absent for a stock of %s', stockUnits => {
    expect(findShortage(stockUnits)).toBeNull();
  });
});

it.each([
  [0, '2027-01-17'],
  [1, '2027-01-11'],
  [6, '2027-01-16'],
])(
  'starts the next week with first weekday %i on %s',
  (firstWeekday, expectedDate) => {
    expect(getNextWeekStart('2027-01-11', firstWeekday)).toBe(expectedDate);
  },
);
