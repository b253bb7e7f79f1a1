import fc from 'fast-check';
import {
  appendRevision,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import { createTestLedger } from '../../../test/createTestLedger';
import { divideDecimals, sumDecimals } from '../common/decimal';

describe('adding or editing a log', () => {
  it('deducts the units of a taken dose, whatever the serving size', () => {
    const ledger = createTestLedger(
      buildSupplement({ stockUnits: '30', servingSize: '3' }),
    );

    ledger.upsertLog({ units: '2' });

    expect(ledger.getStock().stockUnits).toBe('28');
    expect(ledger.getDay().stockEvents).toMatchObject([
      { reason: 'dose', delta: '-2' },
    ]);
  });

  it('clamps stock at 0 and records what was deducted', () => {
    const ledger = createTestLedger(buildSupplement({ stockUnits: '1' }));

    ledger.upsertLog({ units: '2' });

    expect(ledger.getStock().stockUnits).toBe('0');
    expect(ledger.getDay().doseLogs).toMatchObject([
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
      const ledger = createTestLedger(buildSupplement({ stockUnits }));
      ledger.upsertLog({ units: '2' });

      ledger.upsertLog(changes);

      expect(ledger.getStock().stockUnits).toBe(expected);
    },
  );

  it('deducts nothing from a refill when the time of a dose taken at 0 changes', () => {
    const ledger = createTestLedger(buildSupplement({ stockUnits: '0' }));
    ledger.upsertLog({ units: '2' });
    ledger.refillStock('30');

    ledger.upsertLog({ units: '2', takenAt: Date.parse('2027-01-11T09:00Z') });

    expect(ledger.getStock().stockUnits).toBe('30');
  });

  it('leaves uncounted stock uncounted', () => {
    const ledger = createTestLedger(buildSupplement({ stockUnits: null }));

    ledger.upsertLog({ units: '1' });

    expect(ledger.getStock().stockUnits).toBeNull();
  });

  it.each([
    ['2027-01-11', '30'],
    ['2027-01-12', '29'],
  ])(
    'after a count of 30 on 12 January, a dose of %s leaves %s',
    (date, expected) => {
      const ledger = createTestLedger(
        buildSupplement({
          stockUnits: '30',
          countedAt: Date.parse('2027-01-12'),
        }),
        date,
      );

      ledger.upsertLog({ units: '1' });

      expect(ledger.getStock().stockUnits).toBe(expected);
    },
  );

  it('deducts no drops from stock that is now counted in mL', () => {
    const drops = buildSupplement({
      servingUnitLabel: 'drop',
      stockUnits: '30',
    });
    const ledger = createTestLedger(
      appendRevision(drops, '2027-01-12', { servingUnitLabel: 'mL' }),
      '2027-01-11',
    );

    ledger.upsertLog({ units: '20' });

    expect(ledger.getStock().stockUnits).toBe('30');
  });
});

describe('removing a log', () => {
  it('returns only the deducted units of a dose at low stock', () => {
    const ledger = createTestLedger(buildSupplement({ stockUnits: '1' }));
    ledger.upsertLog({ units: '2' });

    ledger.removeLog();

    expect(ledger.getStock().stockUnits).toBe('1');
    expect(ledger.getDay().stockEvents.at(-1)).toMatchObject({
      reason: 'undo',
      delta: '1',
    });
  });

  it('returns nothing for a dose that was changed to skipped', () => {
    const ledger = createTestLedger(buildSupplement({ stockUnits: '40' }));
    ledger.upsertLog({ units: '2' });
    ledger.upsertLog({ units: '2', status: 'skipped' });

    ledger.removeLog();

    expect(ledger.getStock().stockUnits).toBe('40');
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

  function assertAfterRandomActions(assertLedger) {
    fc.assert(
      fc.property(
        createUnitsArbitrary(0, 96),
        fc.array(actionArbitrary),
        (stockUnits, actions) => {
          const ledger = createTestLedger(buildSupplement({ stockUnits }));
          for (const action of actions) {
            if (action.status === 'removed') {
              ledger.removeLog(action.id);
            } else {
              ledger.upsertLog(action);
            }
          }
          assertLedger(ledger, stockUnits);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  }

  it('never makes stock negative', () => {
    assertAfterRandomActions(ledger => {
      expect(Number(ledger.getStock().stockUnits)).toBeGreaterThanOrEqual(0);
    });
  });

  it('records events that sum to the change in stock', () => {
    assertAfterRandomActions((ledger, initialUnits) => {
      const deltas = ledger.getDay().stockEvents.map(({ delta }) => delta);

      expect(sumDecimals([initialUnits, ...deltas])).toBe(
        ledger.getStock().stockUnits,
      );
    });
  });

  it('restores the initial stock once every log is undone', () => {
    assertAfterRandomActions((ledger, initialUnits) => {
      LOG_IDS.forEach(id => ledger.removeLog(id));

      expect(ledger.getDay().doseLogs).toEqual([]);
      expect(ledger.getStock().stockUnits).toBe(initialUnits);
    });
  });
});
