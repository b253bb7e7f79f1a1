import { range } from 'es-toolkit/math';
import {
  addDays,
  getRangeStartingOn,
  listDates,
  toDayNumber,
} from '../../src/domain/common/localDate';
import { selectCurrentStreak } from '../../src/store/selectors/adherenceSelectors';
import { selectTodayDoses } from '../../src/store/selectors/doseSelectors';
import {
  selectOpenFindings,
  selectSafetyFindings,
} from '../../src/store/selectors/safetySelectors';
import { selectTimingPlan } from '../../src/store/selectors/timingSelectors';
import {
  logScheduledDoses,
  undoLogChanges,
} from '../../src/store/thunks/doseThunks';
import { pauseSupplements } from '../../src/store/thunks/pauseThunks';
import { saveState } from '../../src/store/thunks/persistenceThunks';
import { updateDemographics } from '../../src/store/thunks/profileThunks';
import { acknowledgeFindings } from '../../src/store/thunks/safetyThunks';
import { refillStock } from '../../src/store/thunks/stockThunks';
import { acceptTimingPlan } from '../../src/store/thunks/supplementThunks';
import type { DateRange } from '../../src/types/primitive.type';
import {
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../builders/supplementBuilders';
import { relaunchStore } from '../createTestStore';
import { createTestUser } from '../createTestUser';
import { buildCatalogSupplement, buildMedicine } from '../safetyBuilders';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Logs every dose of each date: on time, twice, latest first, after an undo, or the next morning. */
async function logDosesIrregularly(user: TestUser, range: DateRange) {
  const { dispatch, getState } = user;
  for (const date of listDates(range)) {
    await user.setClock(date, '23:00');
    const ids = selectTodayDoses(getState()).map(({ id }) => id);
    const logAll = () => dispatch(logScheduledDoses(date, ids));
    const preparations = [
      async () => {},
      logAll,
      () => dispatch(logScheduledDoses(date, ids.slice(-1))),
      async () => dispatch(undoLogChanges(await logAll())),
      () => user.setClock(addDays(date, 1), '06:00'),
    ];
    await preparations[toDayNumber(date) % preparations.length]();
    await logAll();
  }
}

describe('two supplements for 90 days, with a missed day and a refill', () => {
  const vitaminD = buildCatalogSupplement('vitamin-d3', { stockUnits: '60' });
  const magnesium = buildCatalogSupplement('magnesium-glycinate', {
    times: ['21:00'],
  });
  let user: TestUser;

  beforeAll(async () => {
    user = await createTestUser({ supplements: [vitaminD, magnesium] });
    await logDosesIrregularly(user, {
      startDate: '2027-01-11',
      endDate: '2027-03-09',
    });
    await user.dispatch(refillStock(vitaminD.id, '120'));
    await logDosesIrregularly(user, {
      startDate: '2027-03-11',
      endDate: '2027-04-10',
    });
  });

  it('has the stock of 180 less 89 doses', () => {
    expect(user.getStockUnits(vitaminD)).toBe('91');
  });

  it('has the streak since the missed day', () => {
    expect(user.getStreak()).toBe(31);
  });

  it('has no finding', () => {
    expect(selectSafetyFindings(user.getState())).toEqual([]);
  });
});

describe('a pregnancy with levothyroxine, an accepted timing plan and advised iron', () => {
  let user: TestUser;

  beforeEach(async () => {
    user = await createTestUser({
      supplements: [
        buildCatalogSupplement('prenatal'),
        buildSingleNutrientSupplement('iron', '65'),
      ],
      profile: {
        lifeStage: 'pregnant',
        lifeStageStartDate: '2026-07-01',
        medicines: [buildMedicine('levothyroxine', ['06:30'])],
      },
    });
    await user.dispatch(acceptTimingPlan(selectTimingPlan(user.getState())));
    const excesses = selectOpenFindings(user.getState()).filter(
      ({ kind }) => kind === 'excess',
    );
    user.dispatch(acknowledgeFindings(excesses, 'clinician'));
    await logDosesIrregularly(user, {
      startDate: '2027-01-11',
      endDate: '2027-03-31',
    });
  });

  it('has no open finding after 80 days', () => {
    expect(selectOpenFindings(user.getState())).toEqual([]);
  });

  it('reopens only the iron limit after the birth', () => {
    user.dispatch(
      updateDemographics({
        ...user.getState().profile,
        lifeStage: 'lactating',
        lifeStageStartDate: '2027-03-30',
      }),
    );

    expect(selectOpenFindings(user.getState())).toMatchObject([
      { id: 'excess:iron' },
    ]);
  });
});

describe('sixteen supplements for 60 days, ten of them paused for a trip of 14', () => {
  const supplements = range(16).map(index =>
    buildSupplement({
      times: [['08:00', '13:00', '21:00'][index % 3]],
      stockUnits: '100',
    }),
  );
  let user: TestUser;

  beforeAll(async () => {
    user = await createTestUser({ supplements });
    const homeIds = supplements.slice(0, 10).map(({ id }) => id);
    await user.dispatch(
      pauseSupplements(homeIds, {
        startDate: '2027-02-06',
        endDate: '2027-02-19',
      }),
    );
    await logDosesIrregularly(user, getRangeStartingOn('2027-01-11', 60));
  });

  it('draws on stock only for due days', () => {
    expect(supplements.map(user.getStockUnits)).toEqual([
      ...Array(10).fill('54'),
      ...Array(6).fill('40'),
    ]);
  });

  it('has an unbroken streak after a relaunch', async () => {
    await user.dispatch(saveState());

    expect(
      selectCurrentStreak((await relaunchStore(user.services)).getState()),
    ).toBe(60);
  });
});
