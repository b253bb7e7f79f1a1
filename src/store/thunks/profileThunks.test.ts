import {
  createTestStore,
  flushPendingWork,
  relaunchStore,
} from '../../../test/createTestStore';
import { createProfile } from './profileThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const demographics = {
  birthDate: '1996-12-31',
  sex: 'female',
  lifeStage: 'none',
  lifeStageStartDate: null,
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
