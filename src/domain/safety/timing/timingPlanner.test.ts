import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../../test/builders/userDataBuilders';
import {
  acknowledgeAll,
  buildMedicine,
  buildTestTimingPlan,
} from '../../../../test/safetyBuilders';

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

function listMoves(supplements, options) {
  return buildTestTimingPlan(supplements, options).moves.map(
    ({ slot, toTime }) => [slot.product.supplement.name, toTime],
  );
}

describe('buildTimingPlan on 11 January', () => {
  it('moves nothing when no slots conflict', () => {
    expect(listMoves([buildCalcium(['08:00']), buildIron(['10:00'])])).toEqual(
      [],
    );
  });

  it('moves a slot to the nearest time with 30 minutes of margin', () => {
    expect(listMoves([buildCalcium(['08:00']), buildIron(['08:30'])])).toEqual([
      ['iron', '10:30'],
    ]);
  });

  it('prefers a time that is already in use', () => {
    const other = buildSupplement({ times: ['19:15'] });

    expect(
      listMoves([buildCalcium(['08:00']), buildIron(['08:30']), other]),
    ).toEqual([['iron', '19:15']]);
  });

  it('moves a with-food slot last', () => {
    const iron = buildIron(['08:30'], { withFood: true });

    expect(listMoves([buildCalcium(['08:00']), iron])).toEqual([
      ['calcium', '06:00'],
    ]);
  });

  it('moves a with-food slot only to a meal', () => {
    const options = { withFood: true };

    expect(
      listMoves([
        buildCalcium(['08:00'], options),
        buildIron(['08:30'], options),
      ]),
    ).toEqual([['iron', '12:00']]);
  });

  it('moves the slot with the most conflicts', () => {
    const zinc = buildSingleNutrientSupplement('zinc', '15', {
      times: ['12:30'],
    });

    expect(
      listMoves([buildCalcium(['12:30']), zinc, buildIron(['12:00'])]),
    ).toEqual([['iron', '10:00']]);
  });

  it('moves the iron rather than a sleep aid', () => {
    const sleepAid = buildSupplement({
      nutrients: [
        buildNutrientAmount('melatonin', '3', 'mg'),
        buildNutrientAmount('zinc', '10', 'mg'),
      ],
      times: ['22:30'],
    });

    expect(listMoves([buildIron(['21:30']), sleepAid])).toEqual([
      ['iron', '20:00'],
    ]);
  });

  it('moves no slot past 23:00', () => {
    expect(listMoves([buildCalcium(['22:00']), buildIron(['23:00'])])).toEqual([
      ['iron', '19:30'],
    ]);
  });

  it('skips a time that the product already uses', () => {
    expect(
      listMoves([buildCalcium(['08:00']), buildIron(['09:00', '10:30'])]),
    ).toEqual([['iron', '11:00']]);
  });

  it('moves the dose that is not yet logged, away from the time at which the other was taken', () => {
    const iron = buildIron(['08:30']);
    const doseLogs = [
      buildDoseLog(iron, '2027-01-11', {
        takenAt: Date.parse('2027-01-11T07:00Z'),
      }),
    ];

    expect(
      listMoves([buildCalcium(['08:00']), iron], {
        doseLogs,
        currentTime: '08:10',
      }),
    ).toEqual([['calcium', '11:00']]);
  });

  it('does not move an upcoming dose into the past', () => {
    const calcium = buildCalcium(['12:30'], { withFood: true });

    expect(
      listMoves([calcium, buildIron(['12:00'])], { currentTime: '11:00' }),
    ).toEqual([['iron', '15:00']]);
  });

  it.each([
    ['levothyroxine', ['06:30'], '08:00', '11:00'],
    ['ciprofloxacin', ['12:00'], '09:00', '14:30'],
    ['levothyroxine', ['06:00', '14:00', '22:00'], '08:00', '10:00'],
  ])(
    'with %s at %j moves iron from %s to %s',
    (name, times, time, expected) => {
      const profile = { medicines: [buildMedicine(name, times)] };

      expect(listMoves([buildIron([time])], { profile })).toEqual([
        ['iron', expected],
      ]);
    },
  );

  it('does not move a slot into the gap of a medicine', () => {
    const profile = { medicines: [buildMedicine('levothyroxine', ['13:00'])] };

    expect(
      listMoves([buildCalcium(['08:00']), buildIron(['08:30'])], { profile }),
    ).toEqual([['iron', '17:30']]);
  });

  it('moves another supplement to free a meal for a dose that conflicts with a medicine', () => {
    const supplements = [
      buildIron(['08:00'], { withFood: true }),
      buildCalcium(['12:30', '18:30']),
    ];
    const profile = { medicines: [buildMedicine('levothyroxine', ['06:30'])] };

    expect(listMoves(supplements, { profile })).toEqual([
      ['iron', '12:30'],
      ['calcium', '15:00'],
    ]);
  });

  it('moves nothing for an acknowledged conflict', () => {
    const supplements = [buildCalcium(['08:00']), buildIron(['08:30'])];

    expect(
      listMoves(supplements, { profile: acknowledgeAll(supplements) }),
    ).toEqual([]);
  });

  it('does not move products that are due on alternate days', () => {
    const schedule = { type: 'interval', intervalDays: 2 };
    const supplements = [
      buildCalcium(['08:00'], { schedule, startDate: '2027-01-10' }),
      buildIron(['08:00'], { schedule, startDate: '2027-01-11' }),
    ];

    expect(listMoves(supplements)).toEqual([]);
  });

  it('creates no conflict across midnight with a product that starts later', () => {
    const supplements = [
      buildCalcium(['20:30']),
      buildIron(['22:00']),
      buildCalcium(['00:30'], { schedule: { startDate: '2027-06-01' } }),
    ];

    expect(listMoves(supplements)).toEqual([['iron', '18:00']]);
  });

  it('reports a conflict that no time resolves', () => {
    const plan = buildTestTimingPlan([
      buildCalcium(EVERY_THREE_HOURS),
      buildIron(EVERY_THREE_HOURS),
    ]);

    expect(plan).toMatchObject({
      moves: [],
      unresolvedFindings: [{ kind: 'timing' }],
    });
  });
});
