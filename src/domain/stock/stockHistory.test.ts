import {
  listStockEvents,
  listStockLevels,
  mergeDoseEvents,
} from './stockHistory';

describe('listStockEvents', () => {
  const buildDay = (...events) => ({
    doseLogs: [],
    stockEvents: events.map(event => ({ resultingUnits: null, ...event })),
  });
  const history = {
    '2027-01': {
      '2027-01-01': buildDay(
        { supplementId: 'zinc', delta: '-1', at: 3 },
        { supplementId: 'iron', delta: '-2', at: 4 },
        { supplementId: 'zinc', delta: '60', at: 5 },
      ),
    },
    '2026-12': {
      '2026-12-30': buildDay({ supplementId: 'zinc', delta: '-3', at: 1 }),
      '2026-12-31': buildDay({ supplementId: 'zinc', delta: '-4', at: 2 }),
    },
  };
  const events = listStockEvents(
    history,
    { supplementId: 'zinc', stockUnits: '65' },
    { startDate: '2026-12-31', endDate: '2027-01-01' },
  );

  it('lists the events of one supplement within the range, newest first', () => {
    expect(events).toMatchObject([
      { date: '2027-01-01', delta: '60' },
      { date: '2027-01-01', delta: '-1' },
      { date: '2026-12-31', delta: '-4' },
    ]);
  });

  it('derives a missing resulting count from the current stock', () => {
    expect(events.map(({ resultingUnits }) => resultingUnits)).toEqual([
      '65',
      '5',
      '6',
    ]);
  });
});

function buildEvent(day, reason, delta, resultingUnits, unitLabel = 'g') {
  return { date: `2027-01-${day}`, reason, delta, resultingUnits, unitLabel };
}

describe('mergeDoseEvents', () => {
  it('merges the doses on each side of a refill', () => {
    const events = [
      buildEvent(13, 'dose', '-1', '31'),
      buildEvent(12, 'dose', '-2', '32'),
      buildEvent(11, 'refill', '30', '34'),
      buildEvent(10, 'dose', '-1', '4'),
    ];

    expect(mergeDoseEvents(events)).toMatchObject([
      {
        reason: 'dose',
        startDate: '2027-01-12',
        date: '2027-01-13',
        delta: '-3',
        resultingUnits: '31',
      },
      { reason: 'refill' },
      { reason: 'dose', delta: '-1' },
    ]);
  });

  it('drops a dose that was undone', () => {
    expect(
      mergeDoseEvents([
        buildEvent(10, 'undo', '1', '5'),
        buildEvent(10, 'dose', '-1', '4'),
      ]),
    ).toEqual([]);
  });
});

describe('listStockLevels from 9 to 11 January', () => {
  function listUnits(stockUnits, events) {
    const range = { startDate: '2027-01-09', endDate: '2027-01-11' };
    return listStockLevels(events, { stockUnits, unitLabel: 'g' }, range).map(
      ({ units }) => units,
    );
  }

  it('gives the stock at the end of each date', () => {
    expect(
      listUnits('34', [
        buildEvent(11, 'dose', '-1', '34'),
        buildEvent(10, 'refill', '30', '35'),
      ]),
    ).toEqual(['5', '35', '34']);
  });

  it('omits the dates that were counted in another unit', () => {
    expect(
      listUnits('350', [
        buildEvent(11, 'adjust', '280', '350'),
        buildEvent(10, 'dose', '-1', '70', 'scoop'),
      ]),
    ).toEqual(['350']);
  });

  it('has only the last date when there never was stock', () => {
    expect(listUnits('0', [])).toEqual(['0']);
  });
});
