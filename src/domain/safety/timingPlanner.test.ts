import { buildSingleNutrientSupplement } from '../../../test/builders';
import { buildTimingPlan } from './timingPlanner';

const EVERY_THREE_HOURS = [
  '07:00',
  '10:00',
  '13:00',
  '16:00',
  '19:00',
  '22:00',
];

function buildCalcium(times, options = {}) {
  return buildSingleNutrientSupplement('calcium', '500', { times, ...options });
}

function buildIron(times, options = {}) {
  return buildSingleNutrientSupplement('iron', '25', { times, ...options });
}

function listMoves(supplements) {
  return buildTimingPlan(supplements, '2027-01-11').moves.map(
    ({ slot, toTime }) => [slot.supplement.name, toTime],
  );
}

describe('buildTimingPlan on 11 January', () => {
  it('moves nothing when no slots conflict', () => {
    expect(listMoves([buildCalcium(['08:00']), buildIron(['10:00'])])).toEqual(
      [],
    );
  });

  it('moves a slot to the nearest conflict-free time', () => {
    expect(listMoves([buildCalcium(['08:00']), buildIron(['08:30'])])).toEqual([
      ['iron', '10:00'],
    ]);
  });

  it('moves a with-food slot last', () => {
    const iron = buildIron(['08:30'], { withFood: true });

    expect(listMoves([buildCalcium(['08:00']), iron])).toEqual([
      ['calcium', '06:30'],
    ]);
  });

  it('moves the slot with the most conflicts', () => {
    const zinc = buildSingleNutrientSupplement('zinc', '15', {
      times: ['12:30'],
    });

    expect(
      listMoves([buildCalcium(['12:30']), zinc, buildIron(['12:00'])]),
    ).toEqual([['iron', '10:30']]);
  });

  it('moves no slot past 23:00', () => {
    expect(listMoves([buildCalcium(['22:00']), buildIron(['23:00'])])).toEqual([
      ['iron', '20:00'],
    ]);
  });

  it('skips a time that the product already uses', () => {
    expect(
      listMoves([buildCalcium(['08:00']), buildIron(['09:00', '10:00'])]),
    ).toEqual([['iron', '10:30']]);
  });

  it('leaves products that are due on alternate days', () => {
    const schedule = { type: 'interval', intervalDays: 2 };
    const supplements = [
      buildCalcium(['08:00'], { schedule, startDate: '2027-01-10' }),
      buildIron(['08:00'], { schedule, startDate: '2027-01-11' }),
    ];

    expect(listMoves(supplements)).toEqual([]);
  });

  it.each([
    ['2027-02-07', 1],
    ['2027-02-08', 0],
  ])('gives a conflict that starts on %s %i moves', (startDate, moveCount) => {
    const iron = buildIron(['08:00'], { schedule: { startDate } });

    expect(listMoves([buildCalcium(['08:00']), iron])).toHaveLength(moveCount);
  });

  it('creates no conflict across the midnight that ends the 28th day', () => {
    const supplements = [
      buildCalcium(['21:00']),
      buildIron(['22:00']),
      buildCalcium(['00:30'], { schedule: { startDate: '2027-02-08' } }),
    ];

    expect(listMoves(supplements)).toEqual([['iron', '19:00']]);
  });

  it('reports the conflicts for which no time is free', () => {
    const plan = buildTimingPlan(
      [buildCalcium(EVERY_THREE_HOURS), buildIron(EVERY_THREE_HOURS)],
      '2027-01-11',
    );

    expect(plan.moves).toEqual([]);
    expect(plan.unresolvedConflicts).toHaveLength(6);
  });
});
