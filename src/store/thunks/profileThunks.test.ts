import { buildSingleNutrientSupplement } from '../../../test/builders';
import {
  createTestStore,
  flushPendingWork,
  relaunchStore,
} from '../../../test/createTestStore';
import { selectTodayExcesses } from '../selectors/nutrientSelectors';
import { logExtraDose } from './doseThunks';
import {
  createProfile,
  setAcceptedTotal,
  updateDemographics,
} from './profileThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const demographics = {
  birthDate: '1996-12-31',
  sex: 'female',
  lifeStage: 'none',
} as const;

it('stores a new profile with supplement names off in notifications', async () => {
  const { store, services } = await createTestStore({ isFirstLaunch: true });

  store.dispatch(createProfile(demographics));
  await flushPendingWork();

  expect((await relaunchStore(services)).getState().profile).toMatchObject({
    ...demographics,
    namesInNotificationsOn: false,
  });
});

describe('after a clinician advised 50 mg of zinc', () => {
  const zinc = buildSingleNutrientSupplement('zinc', '50');

  it.each([
    {
      change: 'the same profile is saved',
      thunk: updateDemographics(demographics),
      warningCount: 0,
    },
    {
      change: 'the life stage changes',
      thunk: updateDemographics({ ...demographics, lifeStage: 'pregnant' }),
      warningCount: 1,
    },
    {
      change: 'the total rises',
      thunk: logExtraDose(zinc.id, { units: '1' }),
      warningCount: 1,
    },
    {
      change: 'the advice is withdrawn',
      thunk: setAcceptedTotal('zinc', null),
      warningCount: 1,
    },
  ])(
    'shows $warningCount warnings when $change',
    async ({ thunk, warningCount }) => {
      const { store } = await createTestStore({
        profile: demographics,
        supplements: [zinc],
      });
      store.dispatch(setAcceptedTotal('zinc', '50'));

      await store.dispatch(thunk);

      expect(selectTodayExcesses(store.getState()).unaccepted).toHaveLength(
        warningCount,
      );
    },
  );
});
