import {
  appendRevision,
  buildSchedule,
  buildSupplement,
  changeStatusOn,
} from '../../../test/builders/supplementBuilders';
import {
  buildDailyDoseLogs,
  buildDoseLog,
} from '../../../test/builders/userDataBuilders';
import { listDates } from '../common/localDate';
import { listDoses } from '../doses/doses';
import {
  getCompletion,
  getCompletionBySupplement,
  getCompletionPercent,
  sumCompletions,
} from './completion';

const TODAY = '2027-01-18';

/** By default: the completion of today alone, at noon. */
function getCompletions({
  supplements,
  doseLogs = [],
  startDate = TODAY,
  endDate = TODAY,
  time = '12:00',
}) {
  const doses = listDates({ startDate, endDate }).flatMap(date =>
    listDoses(
      supplements,
      date,
      doseLogs.filter(({ plannedDate }) => plannedDate === date),
    ),
  );
  return getCompletionBySupplement(doses, { date: TODAY, time });
}

function getRangeCompletion(options) {
  return sumCompletions(Object.values(getCompletions(options)));
}

describe('getCompletionBySupplement on 18 January', () => {
  it.each([
    ['07:59', 0],
    ['08:01', 1],
    ['20:01', 2],
  ])(
    'at %s counts %i of the unlogged slots at 08:00 and 20:00',
    (time, dueCount) => {
      const supplements = [buildSupplement({ times: ['08:00', '20:00'] })];

      expect(getRangeCompletion({ supplements, time })).toEqual({
        takenCount: 0,
        dueCount,
      });
    },
  );

  it.each([
    ['taken', 1],
    ['skipped', 0],
  ])('counts a slot that is %s before its time', (status, takenCount) => {
    const supplement = buildSupplement({ times: ['20:00'] });
    const doseLogs = [buildDoseLog(supplement, TODAY, { status })];

    expect(
      getRangeCompletion({
        supplements: [supplement],
        doseLogs,
        time: '12:00',
      }),
    ).toEqual({ takenCount, dueCount: 1 });
  });

  it.each([
    ['2027-01-17', 1],
    ['2027-01-18', 2],
  ])(
    'with one of two optional slots of %s taken, counts %i',
    (date, dueCount) => {
      const supplement = buildSupplement({
        startDate: date,
        times: ['07:00', '08:00'],
        optionalSlots: [
          { date, time: '07:00' },
          { date, time: '08:00' },
        ],
      });

      const completion = getRangeCompletion({
        supplements: [supplement],
        doseLogs: [buildDoseLog(supplement, date)],
        startDate: date,
        endDate: date,
      });

      expect(completion).toEqual({ takenCount: 1, dueCount });
    },
  );

  it('does not count extra doses', () => {
    const supplement = buildSupplement();
    const doseLogs = ['2027-01-17', '2027-01-18'].map(date =>
      buildDoseLog(supplement, date, { doseSlotId: null }),
    );

    expect(
      getRangeCompletion({
        supplements: [supplement],
        doseLogs,
        startDate: '2027-01-17',
      }),
    ).toEqual({ takenCount: 0, dueCount: 2 });
  });

  it('does not count future days', () => {
    expect(
      getRangeCompletion({
        supplements: [buildSupplement()],
        endDate: '2027-02-28',
      }).dueCount,
    ).toBe(1);
  });

  it('keeps the past after a schedule edit', () => {
    const original = buildSupplement({
      startDate: '2027-01-04',
      schedule: { type: 'weekdays', weekdays: [1, 3, 5] },
    });
    const schedule = buildSchedule({ type: 'daily', startDate: '2027-01-04' });

    const completion = getRangeCompletion({
      supplements: [appendRevision(original, '2027-01-18', { schedule })],
      doseLogs: ['04', '06', '08', '11', '13', '15'].map(day =>
        buildDoseLog(original, `2027-01-${day}`),
      ),
      startDate: '2027-01-04',
      endDate: '2027-01-17',
    });

    expect(completion).toEqual({ takenCount: 6, dueCount: 6 });
  });

  it('keeps the past 90 days after a deletion', () => {
    const kept = buildSupplement({ startDate: '2026-10-20' });
    const deleted = changeStatusOn(
      buildSupplement({ startDate: '2026-10-20' }),
      '2027-01-18',
      'deleted',
    );

    const completion = getRangeCompletion({
      supplements: [kept, deleted],
      doseLogs: [
        ...buildDailyDoseLogs(kept, '2026-10-20', '2027-01-17'),
        ...buildDailyDoseLogs(deleted, '2026-10-20', '2026-12-03'),
      ],
      startDate: '2026-10-20',
      endDate: '2027-01-17',
    });

    expect(completion).toEqual({ takenCount: 135, dueCount: 180 });
  });

  it('has no entry for a supplement that ended earlier in the month', () => {
    const supplements = [
      buildSupplement({ schedule: { endDate: '2027-01-11' } }),
    ];

    expect(getCompletions({ supplements, startDate: '2027-01-12' })).toEqual(
      {},
    );
  });
});

describe('getCompletion', () => {
  it('counts every slot of the day and no extra dose', () => {
    const supplement = buildSupplement({ times: ['08:00', '23:00'] });
    const doses = listDoses([supplement], TODAY, [
      buildDoseLog(supplement, TODAY),
      buildDoseLog(supplement, TODAY, { doseSlotId: null }),
    ]);

    expect(getCompletion(doses)).toEqual({ takenCount: 1, dueCount: 2 });
  });
});

describe('getCompletionPercent', () => {
  it.each([
    [0, 0, null],
    [0, 5, 0],
    [1, 1000, 1],
    [2, 3, 67],
    [135, 180, 75],
    [999, 1000, 99],
    [5, 5, 100],
  ])('for %i of %i is %s', (takenCount, dueCount, expected) => {
    expect(getCompletionPercent({ takenCount, dueCount })).toBe(expected);
  });
});
