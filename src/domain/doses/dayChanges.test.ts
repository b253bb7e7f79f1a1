import fc from 'fast-check';
import {
  appendRevision,
  buildDoseLog,
  buildSupplement,
} from '../../../test/builders';
import { stockSchema } from '../../types/stock.type';
import { divideDecimals, sumDecimals } from '../common/decimal';
import {
  applyCount,
  applyRefill,
  removeDoseLog,
  upsertDoseLog,
} from './dayChanges';

/** Applies the changes of one supplement on one date, and holds the resulting state. */
function createDay(supplement, date = '2027-01-11') {
  const context = {
    supplement,
    timestamp: Date.parse(date),
    createId: () => 'event',
  };
  let state = {
    date,
    stocks: { [supplement.id]: stockSchema.parse(supplement) },
    doseLogs: [],
    stockEvents: [],
  };
  return {
    getState: () => state,
    getStock: () => state.stocks[supplement.id],
    upsertLog(overrides) {
      state = upsertDoseLog(
        state,
        buildDoseLog(supplement, date, { id: 'log', ...overrides }),
        context,
      );
    },
    removeLog(id = 'log') {
      state = removeDoseLog(state, id, context);
    },
    refillStock(units) {
      state = applyRefill(state, units, context);
    },
    countStock(units) {
      state = applyCount(state, units, context);
    },
  };
}

describe('upsertDoseLog', () => {
  it('deducts the units of a taken dose, whatever the serving size', () => {
    const day = createDay(
      buildSupplement({ stockUnits: '30', servingSize: '2' }),
    );

    day.upsertLog({ units: '2' });

    expect(day.getStock().stockUnits).toBe('28');
    expect(day.getState().stockEvents).toMatchObject([
      { reason: 'dose', delta: '-2' },
    ]);
  });

  it('clamps stock at 0 and records what was deducted', () => {
    const day = createDay(buildSupplement({ stockUnits: '1' }));

    day.upsertLog({ units: '2' });

    expect(day.getStock().stockUnits).toBe('0');
    expect(day.getState().doseLogs).toMatchObject([
      { units: '2', deductedUnits: '1' },
    ]);
  });

  it.each([
    ['40', { units: '2', status: 'skipped' }, '40'],
    ['40', { units: '3' }, '37'],
    ['40', { units: '0.5' }, '39.5'],
    ['1', { units: '1' }, '0'],
    ['1', { units: '0.5' }, '0.5'],
  ])(
    'from stock %s, changing a dose of 2 to %j leaves %s',
    (stockUnits, changes, expected) => {
      const day = createDay(buildSupplement({ stockUnits }));
      day.upsertLog({ units: '2' });

      day.upsertLog(changes);

      expect(day.getStock().stockUnits).toBe(expected);
    },
  );

  it('deducts nothing from a refill when the time of a dose taken at 0 changes', () => {
    const day = createDay(buildSupplement({ stockUnits: '0' }));
    day.upsertLog({ units: '2' });
    day.refillStock('30');

    day.upsertLog({ units: '2', takenAt: Date.parse('2027-01-11T09:00Z') });

    expect(day.getStock().stockUnits).toBe('30');
  });

  it('leaves uncounted stock uncounted', () => {
    const day = createDay(buildSupplement({ stockUnits: null }));

    day.upsertLog({ units: '1' });

    expect(day.getStock().stockUnits).toBeNull();
  });

  it.each([
    ['2027-01-11', '30'],
    ['2027-01-12', '29'],
  ])(
    'after a count of 30 on 12 January, a dose of %s leaves %s',
    (date, expected) => {
      const day = createDay(
        buildSupplement({ stockUnits: '30', lastCountDate: '2027-01-12' }),
        date,
      );

      day.upsertLog({ units: '1' });

      expect(day.getStock().stockUnits).toBe(expected);
    },
  );

  it('deducts no drops from stock that is now counted in mL', () => {
    const drops = buildSupplement({
      servingUnitLabel: 'drop',
      stockUnits: '30',
    });
    const day = createDay(
      appendRevision(drops, '2027-01-12', { servingUnitLabel: 'mL' }),
      '2027-01-11',
    );

    day.upsertLog({ units: '20' });

    expect(day.getStock().stockUnits).toBe('30');
  });
});

describe('removeDoseLog', () => {
  it('returns only the deducted units of a dose at low stock', () => {
    const day = createDay(buildSupplement({ stockUnits: '1' }));
    day.upsertLog({ units: '2' });

    day.removeLog();

    expect(day.getStock().stockUnits).toBe('1');
    expect(day.getState().stockEvents.at(-1)).toMatchObject({
      reason: 'undo',
      delta: '1',
    });
  });

  it('returns nothing for a dose that was changed to skipped', () => {
    const day = createDay(buildSupplement({ stockUnits: '40' }));
    day.upsertLog({ units: '2' });
    day.upsertLog({ units: '2', status: 'skipped' });

    day.removeLog();

    expect(day.getStock().stockUnits).toBe('40');
  });
});

describe('applyRefill', () => {
  it('adds to the stock and remembers the amount', () => {
    const day = createDay(
      buildSupplement({ stockUnits: '2.5', lastCountDate: '2027-01-01' }),
      '2027-01-11',
    );

    day.refillStock('60');

    expect(day.getStock()).toMatchObject({
      stockUnits: '62.5',
      lastRefill: { date: '2027-01-11', units: '60' },
      lastCountDate: '2027-01-01',
    });
  });

  it('starts the count of uncounted stock', () => {
    const day = createDay(buildSupplement({ stockUnits: null }), '2027-01-11');

    day.refillStock('60');

    expect(day.getStock()).toMatchObject({
      stockUnits: '60',
      lastCountDate: '2027-01-11',
    });
  });
});

describe('applyCount', () => {
  it('sets the stock and records the difference as an adjustment', () => {
    const day = createDay(buildSupplement({ stockUnits: '30' }));

    day.countStock('24');

    expect(day.getStock().stockUnits).toBe('24');
    expect(day.getState().stockEvents).toMatchObject([
      { reason: 'adjust', delta: '-6' },
    ]);
  });
});

describe('any sequence of logs, edits and undos', () => {
  const LOG_IDS = ['first', 'second', 'third'];
  const createUnitsArbitrary = (min, max) =>
    fc.integer({ min, max }).map(count => divideDecimals(String(count), '12'));
  const actionArbitrary = fc.record({
    id: fc.constantFrom(...LOG_IDS),
    status: fc.constantFrom('taken', 'skipped', 'removed'),
    units: createUnitsArbitrary(1, 48),
  });

  function assertAfterRandomActions(assertDay) {
    fc.assert(
      fc.property(
        createUnitsArbitrary(0, 96),
        fc.array(actionArbitrary),
        (stockUnits, actions) => {
          const day = createDay(buildSupplement({ stockUnits }));
          for (const action of actions) {
            if (action.status === 'removed') {
              day.removeLog(action.id);
            } else {
              day.upsertLog(action);
            }
          }
          assertDay(day, stockUnits);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  }

  it('never makes stock negative', () => {
    assertAfterRandomActions(day => {
      expect(Number(day.getStock().stockUnits)).toBeGreaterThanOrEqual(0);
    });
  });

  it('records events that sum to the change in stock', () => {
    assertAfterRandomActions((day, initialUnits) => {
      const deltas = day.getState().stockEvents.map(({ delta }) => delta);

      expect(sumDecimals([initialUnits, ...deltas])).toBe(
        day.getStock().stockUnits,
      );
    });
  });

  it('restores the initial stock once every log is undone', () => {
    assertAfterRandomActions((day, initialUnits) => {
      LOG_IDS.forEach(id => day.removeLog(id));

      expect(day.getState().doseLogs).toEqual([]);
      expect(day.getStock().stockUnits).toBe(initialUnits);
    });
  });
});
