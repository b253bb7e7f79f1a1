import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { createTestLedger } from '../../../test/createTestLedger';

describe('applyRefill', () => {
  it('adds to the stock and remembers the amount', () => {
    const ledger = createTestLedger(
      buildSupplement({
        stockUnits: '2.5',
        countedAt: Date.parse('2027-01-01'),
      }),
      '2027-01-11',
    );

    ledger.refillStock('60');

    expect(ledger.getStock()).toMatchObject({
      stockUnits: '62.5',
      lastRefill: { date: '2027-01-11', units: '60' },
      countedAt: Date.parse('2027-01-01'),
    });
  });

  it('starts the count of uncounted stock', () => {
    const ledger = createTestLedger(
      buildSupplement({ stockUnits: null }),
      '2027-01-11',
    );

    ledger.refillStock('60');

    expect(ledger.getStock()).toMatchObject({
      stockUnits: '60',
      countedAt: Date.parse('2027-01-11'),
    });
  });
});

describe('applyCount', () => {
  it('sets the stock and records the difference as an adjustment', () => {
    const ledger = createTestLedger(buildSupplement({ stockUnits: '30' }));

    ledger.countStock('24');

    expect(ledger.getStock().stockUnits).toBe('24');
    expect(ledger.getDay().stockEvents).toMatchObject([
      { reason: 'adjust', delta: '-6' },
    ]);
  });
});
