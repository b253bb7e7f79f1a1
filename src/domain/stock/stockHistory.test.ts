import { listStockEvents, listStockLevels } from './stockHistory';

describe('listStockEvents', () => {
  it('lists the events of one supplement from the start date, newest first', () => {
    const buildDay = (...stockEvents) => ({ doseLogs: [], stockEvents });
    const history = {
      '2027-01': {
        '2027-01-01': buildDay(
          { supplementId: 'zinc', delta: '-1' },
          { supplementId: 'iron', delta: '-2' },
          { supplementId: 'zinc', delta: '60' },
        ),
      },
      '2026-12': {
        '2026-12-30': buildDay({ supplementId: 'zinc', delta: '-3' }),
        '2026-12-31': buildDay({ supplementId: 'zinc', delta: '-4' }),
      },
    };

    expect(listStockEvents(history, 'zinc', '2026-12-31')).toMatchObject([
      { date: '2027-01-01', delta: '60' },
      { date: '2027-01-01', delta: '-1' },
      { date: '2026-12-31', delta: '-4' },
    ]);
  });
});

describe('listStockLevels from 9 to 11 January', () => {
  function listUnits(stockUnits, events) {
    const range = { startDate: '2027-01-09', endDate: '2027-01-11' };
    return listStockLevels(stockUnits, events, range).map(({ units }) => units);
  }

  it('derives the stock at the end of each date from the current stock', () => {
    const events = [
      { date: '2027-01-11', delta: '-1' },
      { date: '2027-01-10', delta: '30' },
    ];

    expect(listUnits('34', events)).toEqual(['5', '35', '34']);
  });

  it('takes back the events that follow the range', () => {
    expect(listUnits('9', [{ date: '2027-01-12', delta: '-1' }])).toEqual([
      '10',
      '10',
      '10',
    ]);
  });

  it('shows no negative stock when a forgotten dose precedes a refill', () => {
    const events = [
      { date: '2027-01-11', delta: '30' },
      { date: '2027-01-10', delta: '-1' },
    ];

    expect(listUnits('29', events)).toEqual(['0', '0', '29']);
  });
});
