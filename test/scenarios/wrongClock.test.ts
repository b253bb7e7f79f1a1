import { getNutrientIntake } from '../../src/domain/nutrients/nutrientTotals';
import { selectIsClockBehind } from '../../src/store/selectors/baseSelectors';
import { selectDoses } from '../../src/store/selectors/doseSelectors';
import { recountStock } from '../../src/store/thunks/stockThunks';
import {
  addSupplement,
  confirmClockDate,
} from '../../src/store/thunks/supplementThunks';
import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../builders/supplementBuilders';
import { buildDailyDoseLogs } from '../builders/userDataBuilders';
import {
  buildDraft,
  flushPendingWork,
  relaunchStore,
} from '../createTestStore';
import { createTestUser } from '../createTestUser';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const zinc = buildSingleNutrientSupplement('zinc', '15', {
  startDate: '2027-01-09',
  stockUnits: '30',
});
const STRONGER_LABEL = { nutrients: [buildNutrientAmount('zinc', '50', 'mg')] };

/** Takes the dose of 11 January 2027, then sets the clock to `date`. */
async function launchWithClockAt(date) {
  const user = await createTestUser({
    supplements: [zinc],
    doseLogs: buildDailyDoseLogs(zinc, '2027-01-09', '2027-01-10'),
  });
  await user.logDose('08:00');
  await user.setClock(date, '09:00');
  return user;
}

async function correctAndConfirmClock(user) {
  await user.setClock('2027-01-12', '07:00');
  await user.dispatch(confirmClockDate());
}

function getZincAmount(user, date) {
  return getNutrientIntake(selectDoses(user.getState(), date), 'zinc')
    .intakeTowardTarget;
}

it.each([
  ['2027-01-09', false],
  ['2027-01-08', true],
])(
  'on %s, after a change on the 11th, the clock is behind: %s',
  async (date, expected) => {
    expect(
      selectIsClockBehind((await launchWithClockAt(date)).getState()),
    ).toBe(expected);
  },
);

describe('with the clock in 2020', () => {
  it('applies an edit to none of the earlier days', async () => {
    const user = await launchWithClockAt('2020-01-01');

    await user.editContent(zinc, STRONGER_LABEL);
    await user.setClock('2027-01-12', '07:00');

    expect(
      ['2027-01-08', '2027-01-10', '2027-01-12'].map(date =>
        getZincAmount(user, date),
      ),
    ).toEqual(['0', '15', '50']);
  });

  it('adds a supplement without missed days', async () => {
    const user = await launchWithClockAt('2020-01-01');

    await user.dispatch(
      addSupplement(buildDraft(buildSupplement({ startDate: '2020-01-01' }))),
    );
    await user.setClock('2027-01-11', '07:30');

    expect(user.getStreak()).toBe(2);
  });
});

describe('once a clock in 2031 is corrected and confirmed', () => {
  it('deducts doses from a count of 2031', async () => {
    const user = await launchWithClockAt('2031-01-01');
    await user.dispatch(recountStock(zinc.id, '20'));
    await correctAndConfirmClock(user);

    await user.logDose('08:00');

    expect(user.getStockUnits(zinc)).toBe('19');
  });

  it('applies an edit of 2031 from today', async () => {
    const user = await launchWithClockAt('2031-01-01');
    await user.editContent(zinc, STRONGER_LABEL);

    await correctAndConfirmClock(user);

    expect(
      ['2027-01-11', '2027-01-12'].map(date => getZincAmount(user, date)),
    ).toEqual(['15', '50']);
  });

  it.each(['paused', 'deleted'])(
    'has nothing due of a supplement that was %s in 2031',
    async status => {
      const user = await launchWithClockAt('2031-01-01');
      await user.setStatus(zinc, status);

      await correctAndConfirmClock(user);

      expect(user.describeDoses()).toEqual([]);
    },
  );

  it('starts today a supplement that was added in 2031', async () => {
    const user = await launchWithClockAt('2031-01-01');
    await user.dispatch(
      addSupplement(
        buildDraft(
          buildSupplement({ startDate: '2031-01-01', times: ['20:00'] }),
        ),
      ),
    );

    await correctAndConfirmClock(user);

    expect(user.describeDoses()).toEqual(['08:00 pending', '20:00 pending']);
  });

  it('does not ask again after a relaunch', async () => {
    const user = await launchWithClockAt('2031-01-01');
    await user.logDose('08:00');
    await correctAndConfirmClock(user);
    await flushPendingWork();

    expect(
      selectIsClockBehind((await relaunchStore(user.services)).getState()),
    ).toBe(false);
  });
});

it('deducts a dose from a count of 2031 before the date is confirmed', async () => {
  const user = await launchWithClockAt('2031-01-01');
  await user.dispatch(recountStock(zinc.id, '20'));
  await user.setClock('2027-01-12', '07:00');

  await user.logDose('08:00');

  expect(user.getStockUnits(zinc)).toBe('19');
});
