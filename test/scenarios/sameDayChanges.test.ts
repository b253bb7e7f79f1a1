import { getNutrientIntake } from '../../src/domain/nutrients/nutrientTotals';
import { getLatestRevision } from '../../src/domain/supplements/revisions';
import { selectRecentCompletion } from '../../src/store/selectors/adherenceSelectors';
import {
  selectDoses,
  selectTodayDoses,
} from '../../src/store/selectors/doseSelectors';
import { logScheduledDoses } from '../../src/store/thunks/doseThunks';
import { exportDoseHistory } from '../../src/store/thunks/exportThunks';
import { addSupplement } from '../../src/store/thunks/supplementThunks';
import {
  buildDoseSlot,
  buildSingleNutrientSupplement,
  buildSupplement,
  listSlotIds,
} from '../builders/supplementBuilders';
import { buildDailyDoseLogs, buildDoseLog } from '../builders/userDataBuilders';
import { buildDraft } from '../createTestStore';
import { createTestUser } from '../createTestUser';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Today is 11 January, after a complete 9th and 10th. */
async function launchWithStreakOfTwo(slotTime, time) {
  const supplement = buildSupplement({
    startDate: '2027-01-09',
    times: [slotTime],
  });
  const doseLogs = buildDailyDoseLogs(supplement, '2027-01-09', '2027-01-10');
  return {
    supplement,
    user: await createTestUser({ supplements: [supplement], doseLogs, time }),
  };
}

describe.each(['paused', 'deleted'])(
  'a supplement that is %s after today’s dose',
  status => {
    async function takeAndChangeStatus() {
      const { supplement, user } = await launchWithStreakOfTwo(
        '08:00',
        '09:00',
      );
      await user.logDose('08:00');
      await user.setStatus(supplement, status);
      return user;
    }

    it('keeps today in the streak', async () => {
      expect((await takeAndChangeStatus()).getStreak()).toBe(3);
    });

    it('has a full day', async () => {
      expect((await takeAndChangeStatus()).getDayStatus()).toBe('full');
    });

    it('exports the dose as scheduled', async () => {
      const { dispatch, services } = await takeAndChangeStatus();

      await dispatch(exportDoseHistory());

      expect(services.fileSystem.savedFiles[0].text).toContain(
        '2027-01-11,Test supplement,scheduled,08:00,taken',
      );
    });
  },
);

describe('three 08:00 supplements added at 09:00, of which one is taken and one skipped', () => {
  async function logTwoOfThree() {
    const user = await createTestUser({ time: '09:00' });
    for (const name of ['First', 'Second', 'Third']) {
      await user.dispatch(addSupplement(buildDraft(buildSupplement({ name }))));
    }
    await user.logDose('08:00');
    await user.logDose('08:00', { status: 'skipped' });
    return user;
  }

  it.each(['2027-01-11', '2027-01-12'])(
    'are a partial day without a streak on %s',
    async date => {
      const user = await logTwoOfThree();

      await user.setClock(date, '09:30');

      expect([user.getDayStatus('2027-01-11'), user.getStreak()]).toEqual([
        'partial',
        0,
      ]);
    },
  );

  it.each([
    ['2027-01-11', '23:59', 3],
    ['2027-01-12', '00:00', 2],
  ])(
    'on %s at %s have %i slots in both the list and the percentage',
    async (date, time, dueCount) => {
      const user = await logTwoOfThree();

      await user.setClock(date, time);

      expect(user.describeDoses('2027-01-11')).toHaveLength(dueCount);
      expect(selectRecentCompletion(user.getState(), 7)).toEqual({
        takenCount: 1,
        dueCount,
      });
    },
  );
});

it('still counts a skip after a pause and a resumption', async () => {
  const supplement = buildSupplement({ times: ['08:00', '12:00'] });
  const user = await createTestUser({
    supplements: [supplement],
    time: '13:00',
  });
  await user.logDose('08:00', { status: 'skipped' });
  await user.logDose('12:00');

  await user.setStatus(supplement, 'paused');
  await user.setStatus(supplement, 'active');

  expect(user.getDayStatus()).toBe('partial');
});

it('extends the streak when a time that was added after it passed stays unlogged', async () => {
  const { supplement, user } = await launchWithStreakOfTwo('21:00', '19:00');
  await user.editSchedule(supplement, {
    doseSlots: [
      buildDoseSlot({ time: '08:00' }),
      ...user.getSchedule(supplement).doseSlots,
    ],
  });

  await user.logDose('21:00');
  await user.setClock('2027-01-12', '07:00');

  expect(user.getStreak()).toBe(3);
});

it('still requires an overdue dose after an edit of its label', async () => {
  const { supplement, user } = await launchWithStreakOfTwo('08:00', '19:00');

  await user.editContent(supplement, { servingSize: '2' });
  await user.setClock('2027-01-12', '07:00');

  expect(user.getDayStatus('2027-01-11')).toBe('missed');
});

describe('after the 08:00 dose of 08:00 and 20:00 is taken', () => {
  const zinc = buildSingleNutrientSupplement('zinc', '25', {
    times: ['08:00', '20:00'],
  });
  const [morning, evening] = getLatestRevision(zinc).schedule.doseSlots;
  const added = buildDoseSlot({ time: '13:00' });

  async function takeAndSaveSlots(savedSlotLists) {
    const user = await createTestUser({ supplements: [zinc], time: '09:00' });
    await user.logDose('08:00');
    for (const doseSlots of savedSlotLists) {
      await user.editSchedule(zinc, { doseSlots });
    }
    return user;
  }

  it('plans 25 mg once the 20:00 dose is removed', async () => {
    const user = await takeAndSaveSlots([[morning]]);

    expect(
      getNutrientIntake(selectTodayDoses(user.getState()), 'zinc')
        .intakeTowardTarget,
    ).toBe('25');
  });

  it.each([
    ['moved', [[{ ...morning, time: '13:00' }, evening]]],
    ['replaced', [[added, evening]]],
    ['removed, and another added later', [[evening], [added, evening]]],
    [
      'removed after another was added',
      [
        [morning, added, evening],
        [added, evening],
      ],
    ],
    [
      'swapped with the other',
      [
        [
          { ...evening, time: '08:00' },
          { ...morning, time: '20:00' },
        ],
      ],
    ],
  ])('is not due again when its time is %s', async (_name, savedSlotLists) => {
    const user = await takeAndSaveSlots(savedSlotLists);

    expect(user.describeDoses()).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('offers a third time that is added', async () => {
    const user = await takeAndSaveSlots([[morning, added, evening]]);

    expect(user.describeDoses()).toEqual([
      '08:00 taken',
      '13:00 pending',
      '20:00 pending',
    ]);
  });
});

it('clears the missed days of a month that is not loaded when Ends moves into the past', async () => {
  const supplement = buildSupplement({ startDate: '2026-11-08' });
  const user = await createTestUser({
    supplements: [supplement],
    doseLogs: [buildDoseLog(supplement, '2026-11-08')],
  });

  await user.editSchedule(supplement, { endDate: '2026-11-08' });

  expect(
    ['2026-11-08', '2026-11-09', '2027-01-10'].map(date =>
      user.getDayStatus(date),
    ),
  ).toEqual(['full', 'none', 'none']);
});

it('records Sunday’s dose with Monday’s time', async () => {
  const supplement = buildSupplement({
    startDate: '2027-01-10',
    schedule: { type: 'weekdays', weekdays: [0] },
  });
  const user = await createTestUser({
    supplements: [supplement],
    time: '10:00',
  });

  const doseLog = await user.logDose(
    '08:00',
    { takenAt: { date: '2027-01-11', time: '09:00' } },
    '2027-01-10',
  );

  expect(doseLog).toMatchObject({
    plannedDate: '2027-01-10',
    takenAt: Date.parse('2027-01-11T09:00Z'),
  });
});

it('fills in yesterday evening at its planned times at 00:30', async () => {
  const supplement = buildSupplement({
    startDate: '2027-01-10',
    times: ['18:00', '22:00'],
  });
  const user = await createTestUser({
    supplements: [supplement],
    time: '00:30',
  });

  await user.dispatch(logScheduledDoses('2027-01-10', listSlotIds(supplement)));

  expect(selectDoses(user.getState(), '2027-01-10')).toMatchObject([
    { status: 'taken', time: '18:00' },
    { status: 'taken', time: '22:00' },
  ]);
});
