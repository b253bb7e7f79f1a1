import {
  appendRevision,
  buildClockReading,
  buildDoseSlot,
  buildNutrientAmount,
  buildSchedule,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import { buildDraft } from '../../../test/createTestStore';
import { getDayOfMonth } from '../common/localDate';
import { listDueDays, listDueSlots } from '../schedule/dueDays';
import { getLatestRevision } from './revisions';
import { createSupplement, editSupplement } from './supplementEdits';

const READING = buildClockReading('2027-01-11', '20:00');

function editContent(supplement, contentChanges, options = {}) {
  return editSupplement(supplement, buildDraft(supplement, contentChanges), {
    ...READING,
    isCorrection: false,
    ...options,
  });
}

function buildZincLabel(milligrams) {
  return { nutrients: [buildNutrientAmount('zinc', milligrams, 'mg')] };
}

function listAmounts({ revisions }) {
  return revisions.map(({ effectiveFrom, nutrients }) => [
    effectiveFrom,
    nutrients[0].amount,
  ]);
}

describe('createSupplement on 11 January at 20:00', () => {
  it.each([
    ['2027-01-04', '2027-01-04'],
    ['2027-01-18', '2027-01-11'],
  ])('with a start on %s is effective from %s', (startDate, effectiveFrom) => {
    const draft = buildDraft(buildSupplement({ startDate }));

    expect(createSupplement('id', draft, READING).revisions).toMatchObject([
      { effectiveFrom },
    ]);
  });
});

describe('editSupplement on 11 January at 20:00', () => {
  const zinc = buildSingleNutrientSupplement('zinc', '15', {
    startDate: '2027-01-01',
  });

  it('renames without a new revision', () => {
    const draft = { ...buildDraft(zinc), name: 'Zinc citrate' };

    const edited = editSupplement(zinc, draft, {
      ...READING,
      isCorrection: false,
    });

    expect(edited).toMatchObject({
      name: 'Zinc citrate',
      revisions: zinc.revisions,
    });
  });

  it('treats an undefined betaCarotenePercent as unchanged', () => {
    const nutrients = [
      buildNutrientAmount('zinc', '15', 'mg', {
        betaCarotenePercent: undefined,
      }),
    ];

    expect(editContent(zinc, { nutrients }).revisions).toHaveLength(1);
  });

  it('keeps the earlier amounts when the product changed', () => {
    const edited = editContent(zinc, buildZincLabel('30'));

    expect(listAmounts(edited)).toEqual([
      ['2027-01-01', '15'],
      ['2027-01-11', '30'],
    ]);
  });

  it('corrects only the revisions that held the mistaken amounts', () => {
    const mistaken = appendRevision(zinc, '2027-01-04', buildZincLabel('300'));
    const rescheduled = appendRevision(mistaken, '2027-01-08', {
      schedule: null,
    });

    const edited = editContent(rescheduled, buildZincLabel('30'), {
      isCorrection: true,
    });

    expect(listAmounts(edited)).toEqual([
      ['2027-01-01', '15'],
      ['2027-01-04', '30'],
      ['2027-01-08', '30'],
    ]);
  });

  it('does not correct an earlier product with the same amounts in another unit', () => {
    const gummies = appendRevision(zinc, '2027-01-10', {
      servingUnitLabel: 'gummy',
    });

    const { revisions } = editContent(
      gummies,
      { servingSize: '2' },
      { isCorrection: true },
    );

    expect(revisions.map(({ servingSize }) => servingSize)).toEqual(['1', '2']);
  });

  it('keeps the slots of past days when the start moves later and back', () => {
    const schedule = buildSchedule({
      doseSlots: ['08:00', '20:00'].map(time => buildDoseSlot({ time })),
    });
    const postponed = editContent(zinc, {
      schedule: { ...schedule, startDate: '2027-01-15' },
    });

    const restored = editContent(postponed, {
      schedule: { ...schedule, startDate: '2027-01-01' },
    });

    expect(listDueSlots(restored, '2027-01-05')).toHaveLength(1);
  });

  it('keeps the earlier schedule when a correction also changes the schedule', () => {
    const edited = editContent(
      zinc,
      { servingSize: '2', schedule: null },
      { isCorrection: true },
    );

    expect(edited.revisions).toMatchObject([
      { servingSize: '2', schedule: { type: 'daily' } },
      { servingSize: '2', schedule: null },
    ]);
  });

  it('keeps the earlier serving size when a correction changes capsules to mL', () => {
    const edited = editContent(
      zinc,
      { servingSize: '5', servingUnitLabel: 'mL' },
      { isCorrection: true },
    );

    expect(edited.revisions).toMatchObject([
      { servingSize: '1', servingUnitLabel: 'capsule' },
      { servingSize: '5', servingUnitLabel: 'mL' },
    ]);
  });

  it('corrects the serving together with the amounts when capsules become tablets', () => {
    const correction = {
      ...buildZincLabel('30'),
      servingSize: '2',
      servingUnitLabel: 'tablet',
    };

    expect(
      editContent(zinc, correction, { isCorrection: true }).revisions,
    ).toMatchObject([correction]);
  });
});

describe('the due days up to 12 January after an edit on the 11th', () => {
  it.each([
    [
      'an earlier start',
      {},
      { startDate: '2027-01-06' },
      [6, 7, 8, 9, 10, 11, 12],
    ],
    ['an end in the past', {}, { endDate: '2027-01-09' }, [8, 9]],
    [
      'an earlier start and end',
      {},
      { startDate: '2027-01-04', endDate: '2027-01-05' },
      [4, 5],
    ],
    ['a new start tomorrow', {}, { startDate: '2027-01-12' }, [8, 9, 10, 12]],
    ['a new pattern', {}, { type: 'weekdays', weekdays: [2] }, [8, 9, 10, 12]],
    [
      'the removal of a past end',
      { schedule: { endDate: '2027-01-08' } },
      { endDate: null },
      [8, 11, 12],
    ],
    [
      'a later end in the past',
      { schedule: { endDate: '2027-01-08' } },
      { endDate: '2027-01-10' },
      [8, 9, 10],
    ],
    [
      'a restart in the past',
      { schedule: { endDate: '2027-01-08' } },
      { startDate: '2027-01-10', endDate: null },
      [8, 10, 11, 12],
    ],
    [
      'the withdrawal of a backdated start',
      { addedOn: '2027-01-10' },
      { startDate: '2027-01-10' },
      [10, 11, 12],
    ],
    [
      'an earlier start of an interval',
      { schedule: { type: 'interval', intervalDays: 2 } },
      { startDate: '2027-01-05' },
      [5, 7, 8, 10, 11],
    ],
  ])(
    'follow %s of a schedule from the 8th',
    (_name, options, scheduleChanges, expectedDays) => {
      const supplement = buildSupplement({
        startDate: '2027-01-08',
        ...options,
      });

      const edited = editContent(supplement, {
        schedule: {
          ...getLatestRevision(supplement).schedule,
          ...scheduleChanges,
        },
      });

      const dueDays = listDueDays(edited, {
        startDate: '2027-01-01',
        endDate: '2027-01-12',
      });
      expect(dueDays.map(({ date }) => getDayOfMonth(date))).toEqual(
        expectedDays,
      );
    },
  );
});
