import {
  getDayOfMonth,
  getRangeStartingOn,
  listDates,
} from '../../src/domain/common/localDate';
import { getResumeDate } from '../../src/domain/schedule/pauses';
import {
  requireSupplement,
  selectListedSupplements,
} from '../../src/store/selectors/baseSelectors';
import { selectStockForecast } from '../../src/store/selectors/stockSelectors';
import {
  cancelPause,
  resumeDuringRange,
  undoPause,
} from '../../src/store/thunks/pauseThunks';
import {
  buildSupplement,
  type SupplementOptions,
} from '../builders/supplementBuilders';
import { buildDailyDoseLogs } from '../builders/userDataBuilders';
import { createTestUser } from '../createTestUser';

jest.useFakeTimers();

/** A streak of three days, at 07:00 on January 11. */
async function createUserWithStreak(options?: SupplementOptions) {
  const supplement = buildSupplement({ startDate: '2027-01-08', ...options });
  const user = await createTestUser({
    supplements: [supplement],
    doseLogs: buildDailyDoseLogs(supplement, '2027-01-08', '2027-01-10'),
  });
  /** The days of the month, from January 11 to 20, on which nothing is due. */
  const listPausedDays = () =>
    listDates(getRangeStartingOn('2027-01-11', 10))
      .filter(date => user.describeDoses(date).length === 0)
      .map(getDayOfMonth);
  return { user, supplement, listPausedDays };
}

it('pauses both bounds of a range that starts later', async () => {
  const { user, supplement, listPausedDays } = await createUserWithStreak();

  await user.pauseDates(supplement, '2027-01-13', '2027-01-15');

  expect(listPausedDays()).toEqual([13, 14, 15]);
});

it('does not pause a past date', async () => {
  const { user, supplement } = await createUserWithStreak();
  await user.setClock('2027-01-12', '07:00');

  await user.pauseDates(supplement, '2027-01-11', '2027-01-13');

  expect(user.getDayStatus('2027-01-11')).toBe('missed');
});

it('ignores a pause that ends before it starts', async () => {
  const { user, supplement } = await createUserWithStreak();

  await user.pauseDates(supplement, '2027-01-15', '2027-01-13');

  expect(user.getState().supplements[supplement.id]?.pauses).toEqual([]);
});

it('stores a repeated pause once', async () => {
  const { user, supplement } = await createUserWithStreak();

  await user.pauseDates(supplement, '2027-01-13', '2027-01-15');
  await user.pauseDates(supplement, '2027-01-13', '2027-01-15');

  expect(user.getState().supplements[supplement.id]?.pauses).toHaveLength(1);
});

it('combines overlapping pauses that are entered in reverse order', async () => {
  const { user, supplement, listPausedDays } = await createUserWithStreak();

  await user.pauseDates(supplement, '2027-01-14', '2027-01-18');
  await user.pauseDates(supplement, '2027-01-15', '2027-01-16');
  await user.pauseDates(supplement, '2027-01-12', '2027-01-14');

  expect(listPausedDays()).toEqual([12, 13, 14, 15, 16, 17, 18]);
  expect(
    getResumeDate(
      requireSupplement(user.getState(), supplement.id),
      '2027-01-12',
    ),
  ).toBe('2027-01-19');
});

it('preserves a planned pause through a pause and a resumption', async () => {
  const { user, supplement, listPausedDays } = await createUserWithStreak();
  await user.pauseDates(supplement, '2027-01-17', '2027-01-18');

  await user.setStatus(supplement, 'paused');
  await user.setClock('2027-01-13', '07:00');
  await user.setStatus(supplement, 'active');

  expect(listPausedDays()).toEqual([11, 12, 17, 18]);
});

it('cancels only the named one of two overlapping pauses', async () => {
  const { user, supplement, listPausedDays } = await createUserWithStreak();
  await user.pauseDates(supplement, '2027-01-13', '2027-01-16');
  await user.pauseDates(supplement, '2027-01-15', '2027-01-18');

  await user.dispatch(
    cancelPause(supplement.id, {
      startDate: '2027-01-13',
      endDate: '2027-01-16',
    }),
  );

  expect(listPausedDays()).toEqual([15, 16, 17, 18]);
});

it('resumes for a range inside a longer pause', async () => {
  const { user, supplement, listPausedDays } = await createUserWithStreak();
  await user.pauseDates(supplement, '2027-01-13', '2027-01-18');

  await user.dispatch(
    resumeDuringRange([supplement.id], {
      startDate: '2027-01-14',
      endDate: '2027-01-17',
    }),
  );

  expect(listPausedDays()).toEqual([13, 18]);
});

it('postpones the depletion date by the paused days', async () => {
  const { user, supplement } = await createUserWithStreak({ stockUnits: '10' });

  await user.pauseDates(supplement, '2027-01-13', '2027-01-26');

  expect(
    selectStockForecast(user.getState(), supplement.id)?.depletionDate,
  ).toBe('2027-02-04');
});

it('reports stock that lasts until a planned pause without an end', async () => {
  const { user, supplement } = await createUserWithStreak({ stockUnits: '10' });

  await user.pauseDates(supplement, '2027-01-15', null);

  expect(selectStockForecast(user.getState(), supplement.id)?.runOut).toEqual({
    kind: 'enoughUntilPause',
  });
});

describe('a pause for the rest of today', () => {
  it('preserves the streak', async () => {
    const { user, supplement } = await createUserWithStreak();

    await user.pauseDates(supplement, '2027-01-11', '2027-01-11');
    await user.setClock('2027-01-12', '07:00');

    expect(user.getStreak()).toBe(3);
  });

  it('ends by itself', async () => {
    const { user, supplement } = await createUserWithStreak();

    await user.pauseDates(supplement, '2027-01-11', '2027-01-11');
    await user.setClock('2027-01-12', '07:00');

    expect(user.describeDoses()).toEqual(['08:00 pending']);
  });

  it('does not cancel a skip', async () => {
    const { user, supplement } = await createUserWithStreak();
    await user.logDose('08:00', { status: 'skipped' });

    await user.pauseDates(supplement, '2027-01-11', '2027-01-11');
    await user.setClock('2027-01-12', '07:00');

    expect(user.getStreak()).toBe(0);
  });

  it('makes an overdue dose required again when it is undone', async () => {
    const { user, supplement } = await createUserWithStreak();
    await user.setClock('2027-01-11', '12:00');

    await user.dispatch(
      undoPause(await user.pauseDates(supplement, '2027-01-11', '2027-01-11')),
    );
    await user.setClock('2027-01-12', '07:00');

    expect(user.getDayStatus('2027-01-11')).toBe('missed');
  });

  it('is not undone after a deletion', async () => {
    const { user, supplement } = await createUserWithStreak();
    const change = await user.pauseDates(
      supplement,
      '2027-01-11',
      '2027-01-11',
    );
    await user.setStatus(supplement, 'deleted');

    await user.dispatch(undoPause(change));

    expect(selectListedSupplements(user.getState())).toEqual([]);
  });
});
