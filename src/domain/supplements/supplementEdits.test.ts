import {
  appendRevision,
  buildNutrientAmount,
  buildSchedule,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders';
import { getLatestRevision } from './revisions';
import {
  changeSupplementStatus,
  createSupplement,
  editSupplement,
} from './supplementEdits';

const READING = {
  now: { date: '2027-01-11', time: '20:00' },
  timestamp: Date.parse('2027-01-11T20:00Z'),
};

function buildDraft(supplement, contentChanges = {}) {
  const { effectiveFrom, status, ...content } = getLatestRevision(supplement);
  return { ...supplement, content: { ...content, ...contentChanges } };
}

function editContent(supplement, contentChanges, options = {}) {
  return editSupplement(supplement, buildDraft(supplement, contentChanges), {
    ...READING,
    effectiveFrom: '2027-01-11',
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
      { effectiveFrom, status: 'active' },
    ]);
  });

  it('records the activation', () => {
    const draft = buildDraft(buildSupplement());

    expect(createSupplement('id', draft, READING).activations).toEqual([
      { date: '2027-01-11', time: '20:00' },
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
      effectiveFrom: '2027-01-11',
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
    const edited = editContent(zinc, buildZincLabel('30'), {
      effectiveFrom: '2027-01-12',
    });

    expect(listAmounts(edited)).toEqual([
      ['2027-01-01', '15'],
      ['2027-01-12', '30'],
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

  it('keeps the earlier serving size when a correction also changes the unit', () => {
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

  it.each([
    ['as needed', null, [READING.now]],
    ['daily', { type: 'daily' }, []],
  ])(
    'records an activation only if nothing was due today (was %s)',
    (_name, schedule, expected) => {
      const supplement = buildSupplement({ startDate: '2027-01-01', schedule });

      expect(
        editContent(supplement, { schedule: buildSchedule() }).activations,
      ).toEqual(expected);
    },
  );
});

describe('changeSupplementStatus on 11 January at 20:00', () => {
  const supplement = buildSupplement({ startDate: '2027-01-01' });

  it('deletes from today and keeps the past', () => {
    expect(
      changeSupplementStatus(supplement, 'deleted', READING),
    ).toMatchObject({
      archivedAt: READING.timestamp,
      revisions: [
        { effectiveFrom: '2027-01-01', status: 'active' },
        { effectiveFrom: '2027-01-11', status: 'deleted' },
      ],
    });
  });

  it('keeps an edit that takes effect tomorrow when pausing', () => {
    const edited = appendRevision(supplement, '2027-01-12', {
      servingSize: '2',
    });

    expect(
      changeSupplementStatus(edited, 'paused', READING).revisions,
    ).toMatchObject([
      { effectiveFrom: '2027-01-01', status: 'active', servingSize: '1' },
      { effectiveFrom: '2027-01-11', status: 'paused', servingSize: '1' },
      { effectiveFrom: '2027-01-12', status: 'paused', servingSize: '2' },
    ]);
  });

  it('records an activation when resuming', () => {
    const paused = appendRevision(supplement, '2027-01-05', {
      status: 'paused',
    });

    expect(
      changeSupplementStatus(paused, 'active', READING).activations,
    ).toEqual([{ date: '2027-01-11', time: '20:00' }]);
  });
});
