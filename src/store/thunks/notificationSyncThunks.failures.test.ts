import { buildSupplement } from '../../../test/builders/supplementBuilders';
import {
  createTestStore,
  flushPendingWork,
  relaunchStore,
} from '../../../test/createTestStore';
import { selectReminderProblem } from '../selectors/notificationSelectors';
import { syncNotifications } from './notificationSyncThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const zinc = buildSupplement({ name: 'Zinc' });

async function launchAndSync() {
  const { store, services } = await createTestStore({ supplements: [zinc] });
  await flushPendingWork();
  return { store, services, notifications: services.notifications };
}

it('preserves scheduled triggers when the data cannot be read', async () => {
  const { services, notifications } = await launchAndSync();
  services.keyValueStorage.failsReads = true;

  await relaunchStore(services);
  await services.appLifecycle.emitForegroundChange(true);

  expect(notifications.scheduled).toHaveLength(50);
});

describe('after replaceScheduled rejects', () => {
  async function launchAndFailSync() {
    const { store, notifications } = await launchAndSync();
    jest
      .spyOn(notifications, 'replaceScheduled')
      .mockRejectedValueOnce(new Error('Database is locked'));
    await store.dispatch(syncNotifications());
    return store;
  }

  it('reports the failure', async () => {
    const store = await launchAndFailSync();

    expect(selectReminderProblem(store.getState())).toBe('syncFailed');
  });

  it('clears the failure when a sync succeeds', async () => {
    const store = await launchAndFailSync();

    await store.dispatch(syncNotifications());

    expect(selectReminderProblem(store.getState())).toBeNull();
  });
});

it('schedules reminders although getDelivered rejects', async () => {
  const { services } = await createTestStore({ supplements: [zinc] });
  jest
    .spyOn(services.notifications, 'getDelivered')
    .mockRejectedValue(new Error('Service unavailable'));

  await flushPendingWork();

  expect(services.notifications.scheduled).toHaveLength(50);
});
