import {
  appendRevision,
  buildDoseSlot,
  buildSchedule,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import { sumDecimals } from '../common/decimal';
import { listDueSlots } from '../schedule/dueDays';
import { getStockForecast } from './stockForecast';

/** On 11 January, by default with none of that day's slots logged. */
function getForecast(options, pendingUnits?) {
  const supplement = options.revisions ? options : buildSupplement(options);
  const todayUnits = listDueSlots(supplement, '2027-01-11').map(
    ({ units }) => units,
  );
  return getStockForecast({
    ...supplement,
    supplement,
    today: '2027-01-11',
    pendingUnits: pendingUnits ?? sumDecimals(todayUnits),
  });
}

describe('the run-out figure', () => {
  it.each([
    ['10', '2', 5, true],
    ['7', '1', 7, true],
    ['8', '1', 8, false],
    ['15', '2', 7, true],
    ['10', '0.5', 20, false],
    ['0', '1', 0, true],
    ['400', '1', 400, false],
  ])(
    'of stock %s at %s a day is %i days remaining (low: %s)',
    (stockUnits, doseUnits, dayCount, isLow) => {
      expect(
        getForecast({ stockUnits, doseUnits, lowStockDays: 7 }),
      ).toMatchObject({ runOut: { kind: 'daysRemaining', dayCount }, isLow });
    },
  );

  it('averages a weekday schedule without a rounding error', () => {
    const schedule = { type: 'weekdays', weekdays: [1, 3, 5] };

    expect(getForecast({ stockUnits: '12', schedule }).runOut).toEqual({
      kind: 'daysRemaining',
      dayCount: 28,
    });
  });

  it('is the date when stock runs out during the on phase of a cycle', () => {
    const schedule = { type: 'cycle', cycleOnDays: 14, cycleOffDays: 14 };

    expect(
      getForecast({
        stockUnits: '10',
        doseUnits: '2',
        lowStockDays: 7,
        schedule,
      }),
    ).toEqual({
      runOut: { kind: 'date', dayCount: 5, lastCoveredDate: '2027-01-15' },
      isLow: true,
      depletionDate: '2027-01-16',
    });
  });

  it('is 10 days for 20 units at 2 a day in a course that ends in 14', () => {
    expect(
      getForecast({
        stockUnits: '20',
        doseUnits: '2',
        schedule: { endDate: '2027-01-24' },
      }).runOut,
    ).toMatchObject({ kind: 'date', dayCount: 10 });
  });

  it('is 2 March for 30 units at 1 a day from 1 February', () => {
    expect(
      getForecast({ stockUnits: '30', schedule: { startDate: '2027-02-01' } })
        .runOut,
    ).toMatchObject({ kind: 'date', lastCoveredDate: '2027-03-02' });
  });

  it('is the date when the next dose is in 60 days', () => {
    const options = {
      stockUnits: '3',
      startDate: '2026-12-12',
      schedule: { type: 'interval', intervalDays: 90 },
    };

    expect(getForecast(options)).toMatchObject({
      runOut: { kind: 'date', lastCoveredDate: '2027-09-08' },
      isLow: false,
    });
  });

  it('is enough to finish, and not low, when 3 units cover the last 3 days', () => {
    expect(
      getForecast({ stockUnits: '3', schedule: { endDate: '2027-01-13' } }),
    ).toEqual({
      runOut: { kind: 'enoughToFinish' },
      isLow: false,
      depletionDate: null,
    });
  });

  it('is not low when the last dose of a course has emptied the stock', () => {
    expect(
      getForecast({ stockUnits: '0', schedule: { endDate: '2027-01-11' } }, '0')
        .isLow,
    ).toBe(false);
  });

  it.each([
    ['as needed', { schedule: null }],
    ['paused', { status: 'paused' }],
    ['ended', { startDate: '2027-01-01', schedule: { endDate: '2027-01-10' } }],
  ])('is absent for a supplement that is %s', (_name, options) => {
    expect(getForecast({ stockUnits: '6', ...options })).toEqual({
      runOut: { kind: 'nothingDue' },
      isLow: false,
      depletionDate: null,
    });
  });

  it('does not set a dose in drops against stock that is now counted in mL', () => {
    const drops = buildSupplement({
      servingUnitLabel: 'drop',
      doseUnits: '40',
      stockUnits: '30',
    });
    const supplement = appendRevision(drops, '2027-01-12', {
      servingUnitLabel: 'mL',
      schedule: buildSchedule({ doseSlots: [buildDoseSlot({ units: '2' })] }),
    });

    expect(getForecast(supplement, '0')).toMatchObject({
      runOut: { kind: 'daysRemaining', dayCount: 15 },
      isLow: false,
    });
  });
});

describe('the low-stock threshold', () => {
  it.each([
    ['10', true],
    ['11', false],
  ])(
    'of 5 servings of 2 marks %s as-needed units as low: %s',
    (stockUnits, isLow) => {
      expect(
        getForecast({
          schedule: null,
          servingSize: '2',
          lowStockServings: 5,
          stockUnits,
        }).isLow,
      ).toBe(isLow);
    },
  );

  it('can lie beyond the range of the calendar', () => {
    expect(getForecast({ stockUnits: '30', lowStockDays: 1e9 }).isLow).toBe(
      true,
    );
  });
});

describe('the depletion date', () => {
  it('is the date of the first dose that stock covers only in part', () => {
    expect(getForecast({ stockUnits: '5', doseUnits: '2' }).depletionDate).toBe(
      '2027-01-13',
    );
  });

  it('needs no stock for a slot that is already logged today', () => {
    expect(
      getForecast({ stockUnits: '5', doseUnits: '2' }, '0').depletionDate,
    ).toBe('2027-01-14');
  });

  it('is null when stock outlasts a year', () => {
    expect(getForecast({ stockUnits: '400' }).depletionDate).toBeNull();
  });
});
