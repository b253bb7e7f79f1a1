import {
  appendRevision,
  buildDoseSlot,
  buildSchedule,
  buildSupplement,
} from '../../../test/builders';
import { listSlotIds } from '../supplements/revisions';
import { getStockDepletionDate, getStockForecast } from './stockForecast';

function buildPosition(supplement, loggedSlotIds = []) {
  return {
    supplement,
    stockUnits: supplement.stockUnits,
    today: '2027-01-11',
    loggedSlotIds,
  };
}

function getForecast(supplement) {
  return getStockForecast(buildPosition(supplement), supplement.lowStockDays);
}

describe('getStockForecast on 11 January', () => {
  it.each([
    ['10', '2', 5, true],
    ['7', '1', 7, true],
    ['8', '1', 8, false],
    ['15', '2', 7, true],
    ['10', '0.5', 20, false],
    ['0', '1', 0, true],
  ])(
    'with stock %s at %s a day has %i days remaining (low: %s)',
    (stockUnits, doseUnits, daysRemaining, isLow) => {
      const supplement = buildSupplement({
        stockUnits,
        doseUnits,
        lowStockDays: 7,
      });

      expect(getForecast(supplement)).toEqual({
        daysRemaining,
        isLow,
        earlyDepletionDate: null,
      });
    },
  );

  it('averages a weekday schedule without a rounding error', () => {
    const supplement = buildSupplement({
      stockUnits: '12',
      schedule: { type: 'weekdays', weekdays: [1, 3, 5] },
    });

    expect(getForecast(supplement).daysRemaining).toBe(28);
  });

  it('is low when stock runs out during the on phase of a cycle', () => {
    const supplement = buildSupplement({
      stockUnits: '10',
      doseUnits: '2',
      lowStockDays: 7,
      schedule: { type: 'cycle', cycleOnDays: 14, cycleOffDays: 14 },
    });

    expect(getForecast(supplement)).toEqual({
      daysRemaining: 10,
      isLow: true,
      earlyDepletionDate: '2027-01-16',
    });
  });

  it.each([
    [
      'the next dose is in 60 days',
      {
        startDate: '2026-12-12',
        schedule: { type: 'interval', intervalDays: 90 },
      },
    ],
    ['it is taken as needed', { schedule: null }],
    ['it is paused', { status: 'paused' }],
  ])('has no days remaining when %s', (_name, options) => {
    const supplement = buildSupplement({ stockUnits: '3', ...options });

    expect(getForecast(supplement)).toEqual({
      daysRemaining: null,
      isLow: false,
      earlyDepletionDate: null,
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

    expect(getForecast(supplement)).toEqual({
      daysRemaining: 15,
      isLow: false,
      earlyDepletionDate: null,
    });
  });

  it('accepts a threshold beyond the range of the calendar', () => {
    const supplement = buildSupplement({ stockUnits: '30', lowStockDays: 1e9 });

    expect(getForecast(supplement)).toMatchObject({
      daysRemaining: 30,
      isLow: true,
    });
  });
});

describe('getStockDepletionDate on 11 January', () => {
  it('is the date of the first dose that stock covers only in part', () => {
    const supplement = buildSupplement({ stockUnits: '5', doseUnits: '2' });

    expect(getStockDepletionDate(buildPosition(supplement))).toBe('2027-01-13');
  });

  it('needs no stock for a slot that is already logged today', () => {
    const supplement = buildSupplement({ stockUnits: '5', doseUnits: '2' });

    expect(
      getStockDepletionDate(buildPosition(supplement, listSlotIds(supplement))),
    ).toBe('2027-01-14');
  });

  it.each([
    ['the schedule', { stockUnits: '3', schedule: { endDate: '2027-01-13' } }],
    ['a year', { stockUnits: '400' }],
  ])('is null when stock outlasts %s', (_name, options) => {
    expect(
      getStockDepletionDate(buildPosition(buildSupplement(options))),
    ).toBeNull();
  });
});
