import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestStore';
import { advanceTime, launchApp, renderApp } from '../renderApp';
import { fillField, getControl, pressButtons } from '../userActions';

const createUnsettledPromise = () => new Promise<never>(() => undefined);

it('lists the medicine check among the features', async () => {
  await launchApp(await createTestServices({ purchaseOutcome: 'unlocked' }));

  expect(screen.getByText('Limit and medicine checks')).toBeOnTheScreen();
});

describe('the price', () => {
  it('is announced as loading until the store responds', async () => {
    const services = await createTestServices({ purchaseOutcome: 'unlocked' });
    jest
      .spyOn(services.purchase, 'getLocalizedPrice')
      .mockImplementation(createUnsettledPromise);

    await launchApp(services);

    expect(screen.getByText('Checking the price…')).toBeOnTheScreen();
  });

  it('is reported as unavailable when the store is unreachable', async () => {
    const services = await createTestServices({ purchaseOutcome: 'unlocked' });
    services.purchase.isReachable = false;

    await launchApp(services);

    expect(screen.getByText('The price isn’t available')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it.each([
    { purchaseOutcome: 'unlocked', expectedText: 'Get started' },
    { purchaseOutcome: 'cancelled', expectedText: 'You haven’t been charged.' },
    { purchaseOutcome: 'pending', expectedText: 'Waiting for approval' },
    {
      purchaseOutcome: 'error',
      expectedText: 'Your payment method was declined.',
    },
  ] as const)(
    'with the outcome $purchaseOutcome shows "$expectedText"',
    async ({ purchaseOutcome, expectedText }) => {
      await renderApp({ isFirstLaunch: true, purchaseOutcome });

      await pressButtons('Unlock for $9.99');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('unlocks when it is approved outside the app', async () => {
    const { purchase } = await renderApp({
      isFirstLaunch: true,
      purchaseOutcome: 'pending',
    });
    await pressButtons('Unlock for $9.99');

    await act(async () => purchase.emitUnlockState('unlocked'));

    expect(screen.getByText('Get started')).toBeOnTheScreen();
  });
});

describe('a purchase that takes 40 s', () => {
  beforeEach(async () => {
    await renderApp({ isFirstLaunch: true, purchaseOutcome: 'delayed' });
    await pressButtons('Unlock for $9.99');
  });

  it('shows progress at 29 s', async () => {
    await advanceTime(29_000);

    expect(getControl('button', 'Unlock for $9.99')).toBeBusy();
  });

  it('offers a retry at 30 s', async () => {
    await advanceTime(30_000);

    expect(screen.getByText('The store is taking a while')).toBeOnTheScreen();
    expect(getControl('button', 'Unlock for $9.99')).not.toBeBusy();
  });

  it('still unlocks', async () => {
    await advanceTime(40_000);

    expect(screen.getByText('Get started')).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  it.each([
    { unlockState: 'unlocked', expectedText: 'Get started' },
    { unlockState: 'notPurchased', expectedText: 'No purchase to restore' },
  ] as const)(
    'shows "$expectedText" when the store reports $unlockState',
    async ({ unlockState, expectedText }) => {
      const { purchase } = await renderApp({
        isFirstLaunch: true,
        purchaseOutcome: 'cancelled',
      });
      purchase.unlockState = unlockState;

      await pressButtons('Restore purchase');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('a cached unlock', () => {
  it('opens the app without waiting for the store', async () => {
    const services = await createTestServices();
    jest
      .spyOn(services.purchase, 'getUnlockState')
      .mockImplementation(createUnsettledPromise);

    await launchApp(services);

    expect(screen.getByText('No supplements yet')).toBeOnTheScreen();
  });

  it('is cleared by a revocation', async () => {
    const { purchase } = await renderApp();

    await act(async () => purchase.emitUnlockState('revoked'));

    expect(screen.getByText('Restore purchase')).toBeOnTheScreen();
  });
});

describe('with data present', () => {
  it('offers a backup', async () => {
    const { fileSystem } = await renderApp({ purchaseOutcome: 'cancelled' });

    await pressButtons(
      'Back up and restore',
      'Back up now',
      'Save without a password',
    );

    expect(fileSystem.savedFiles).toHaveLength(1);
  });

  it('offers to delete it', async () => {
    const { keyValueStorage } = await renderApp({
      purchaseOutcome: 'cancelled',
    });

    await pressButtons('Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButtons('Delete everything');

    expect(keyValueStorage.rows.has('profile')).toBe(false);
  });
});
