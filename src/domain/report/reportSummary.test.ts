import {
  buildSingleNutrientSupplement,
  buildSupplement,
  changeStatusOn,
} from '../../../test/builders/supplementBuilders';
import {
  buildDailyDoseLogs,
  buildDoseLog,
} from '../../../test/builders/userDataBuilders';
import { buildReportSummary } from '../../../test/buildReportSummary';

describe('the supplements of a range that ends on 11 January', () => {
  it('include an as-needed supplement, which does not count in completion', () => {
    const [taken, missed] = [buildSupplement(), buildSupplement()];
    const asNeeded = buildSupplement({ schedule: null });

    const summary = buildReportSummary({
      supplements: [taken, missed, asNeeded],
      doseLogs: [
        buildDoseLog(taken, '2027-01-11'),
        buildDoseLog(asNeeded, '2027-01-11'),
      ],
    });

    expect(summary.supplements).toMatchObject([
      { supplement: taken },
      { supplement: missed },
      { supplement: asNeeded, periods: [{ doses: [{ status: 'taken' }] }] },
    ]);
    expect(summary.completion).toEqual({ takenCount: 1, dueCount: 2 });
  });

  it.each([
    ['2027-01-05', []],
    [
      '2027-01-06',
      [
        {
          isOngoing: false,
          periods: [{ startDate: '2027-01-05', endDate: '2027-01-05' }],
        },
      ],
    ],
  ])(
    'from 5 January, with one deleted on %s, are %j',
    (deletionDate, expected) => {
      const supplement = changeStatusOn(
        buildSupplement({ startDate: '2027-01-01' }),
        deletionDate,
        'deleted',
      );

      expect(
        buildReportSummary({
          supplements: [supplement],
          startDate: '2027-01-05',
        }).supplements,
      ).toMatchObject(expected);
    },
  );

  it('omit one that was deleted before its schedule started', () => {
    const planned = buildSupplement({
      startDate: '2027-01-01',
      schedule: { startDate: '2027-01-10' },
    });
    const supplements = [changeStatusOn(planned, '2027-01-05', 'deleted')];

    expect(
      buildReportSummary({ supplements, startDate: '2027-01-01' }).supplements,
    ).toEqual([]);
  });

  it.each([
    ['2027-01-10', false],
    ['2027-01-11', true],
  ])(
    'mark a course that ends on %s with isOngoing %s',
    (endDate, isOngoing) => {
      const supplements = [
        buildSupplement({ startDate: '2027-01-01', schedule: { endDate } }),
      ];

      expect(
        buildReportSummary({ supplements, startDate: '2027-01-01' })
          .supplements,
      ).toMatchObject([{ isOngoing }]);
    },
  );
});

describe('30 mg of zinc from 7 January, doubled on the 8th and missed on the 10th', () => {
  const zinc = buildSingleNutrientSupplement('zinc', '30', {
    startDate: '2027-01-07',
  });
  const userData = {
    supplements: [zinc],
    doseLogs: [
      ...buildDailyDoseLogs(zinc, '2027-01-07', '2027-01-09'),
      buildDoseLog(zinc, '2027-01-08', { doseSlotId: null }),
    ],
  };

  it('has a highest day of 60 mg and one day over the limit', () => {
    expect(
      buildReportSummary({ ...userData, startDate: '2027-01-07' }).nutrients,
    ).toMatchObject([
      { highestIntake: '60', excesses: [{ intakeTowardUpperLimit: '60' }] },
    ]);
  });

  it.each([
    ['2026-12-01', '2027-01-10', 4, '30'],
    ['2027-01-08', '2027-01-09', 2, '45'],
  ])(
    'from %s to %s averages over %i tracked days to %s mg',
    (startDate, endDate, trackedDayCount, intakeTowardTarget) => {
      expect(
        buildReportSummary({ ...userData, startDate, endDate }),
      ).toMatchObject({
        trackedDayCount,
        nutrients: [{ average: { intakeTowardTarget } }],
      });
    },
  );

  it('counts streaks from before the range', () => {
    expect(
      buildReportSummary({
        ...userData,
        startDate: '2027-01-08',
        endDate: '2027-01-10',
      }),
    ).toMatchObject({ endingStreak: 0, longestStreak: 3 });
  });
});

describe('a planned excess of 11 January', () => {
  it.each([
    ['2027-01-11', 1],
    ['2027-01-10', 0],
  ])('in a range that ends on %s appears %i times', (endDate, excessCount) => {
    const supplements = [buildSingleNutrientSupplement('zinc', '50')];

    expect(
      buildReportSummary({ supplements, startDate: '2027-01-01', endDate })
        .plannedExcesses,
    ).toHaveLength(excessCount);
  });
});
