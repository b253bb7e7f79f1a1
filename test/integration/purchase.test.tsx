import { act, screen } from '@testing-library/react-native';
import NativeBilling from '../../specs/NativeBilling';
import { createPurchaseService } from '../../src/services/purchase.service';
import { createTestServices } from '../createTestStore';
import { advanceTime, launchApp, relaunchApp, resumeAppAt } from '../renderApp';
import { getControl, pressButtons } from '../userActions';
import { ScriptedBilling } from './ScriptedBilling';

jest.mock('../../specs/NativeBilling', () => ({}));

const UNLOCK_LABEL = 'Unlock for $9.99';
const UNLOCKED_TEXT = 'No supplements yet';
const PENDING_TEXT = 'Waiting for approval';
const REVOKED_TEXT = 'Your purchase was reversed';

/** Launches the app at 07:00 without a cached unlock, on the real purchase service. */
async function launchWithBilling(billing: ScriptedBilling) {
  Object.assign(NativeBilling, billing.nativeModule);
  const services = await createTestServices({
    date: '2027-01-11',
    time: '07:00',
    purchaseOutcome: 'cancelled',
  });
  return launchApp({ ...services, purchase: createPurchaseService() });
}

async function runBillingStep(step: () => void) {
  await act(async () => step());
  await advanceTime();
}

async function launchAndPurchase(storeName, result) {
  const billing = new ScriptedBilling(storeName);
  const services = await launchWithBilling(billing);
  await pressButtons(UNLOCK_LABEL);
  await runBillingStep(() => billing.resolvePrompt(result));
  return { billing, services };
}

describe.each(['App Store', 'Google Play'] as const)('%s', storeName => {
  it('stays unlocked on an offline launch after a purchase', async () => {
    const { billing, services } = await launchAndPurchase(
      storeName,
      'unlocked',
    );
    billing.isOnline = false;

    await relaunchApp(services);

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('unlocks at launch when the account owns the product', async () => {
    const billing = new ScriptedBilling(storeName);
    billing.grantPurchase();

    await launchWithBilling(billing);

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('shows the error message of a failed payment', async () => {
    const billing = new ScriptedBilling(storeName);
    await launchWithBilling(billing);
    await pressButtons(UNLOCK_LABEL);

    await runBillingStep(() => billing.rejectPrompt('Card declined.'));

    expect(screen.getByText('Card declined.')).toBeOnTheScreen();
  });

  it('opens no second payment sheet on a retry after the timeout', async () => {
    const billing = new ScriptedBilling(storeName);
    await launchWithBilling(billing);
    await pressButtons(UNLOCK_LABEL);
    await advanceTime(30_000);

    await pressButtons(UNLOCK_LABEL);

    expect(billing.promptCount).toBe(1);
  });

  it('stays pending through the foreground event of the closing payment sheet', async () => {
    const { services } = await launchAndPurchase(storeName, 'pending');

    await resumeAppAt(services, '2027-01-11', '07:00');

    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  it('unlocks when a pending request is approved', async () => {
    const { billing } = await launchAndPurchase(storeName, 'pending');

    await runBillingStep(() => billing.grantPurchase());

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it('removes the pending notice on the first foreground after a decline', async () => {
    const { billing, services } = await launchAndPurchase(storeName, 'pending');
    billing.declinePendingPurchase();

    await resumeAppAt(services, '2027-01-11', '07:05');

    expect(screen.queryByText(PENDING_TEXT)).not.toBeOnTheScreen();
  });
});

describe('a cancelled App Store sign-in during a restore', () => {
  beforeEach(async () => {
    const billing = new ScriptedBilling('App Store');
    await launchWithBilling(billing);
    await pressButtons('Restore purchase');
    await runBillingStep(() => billing.resolvePrompt('cancelled'));
  });

  it('shows no notice', () => {
    expect(
      screen.queryByText(/couldn’t complete|canceled|No purchase/),
    ).not.toBeOnTheScreen();
  });

  it('ends the request', () => {
    expect(getControl('button', 'Restore purchase')).not.toBeBusy();
  });
});

describe('a refund', () => {
  it('locks with an explanation on the App Store', async () => {
    const { billing } = await launchAndPurchase('App Store', 'unlocked');

    await runBillingStep(() => billing.refundPurchase());

    expect(screen.getByText(REVOKED_TEXT)).toBeOnTheScreen();
  });

  it('is still explained after a relaunch', async () => {
    const { billing, services } = await launchAndPurchase(
      'App Store',
      'unlocked',
    );
    await runBillingStep(() => billing.refundPurchase());

    await relaunchApp(services);

    expect(screen.getByText(REVOKED_TEXT)).toBeOnTheScreen();
  });

  it('preserves the cached unlock on Google Play', async () => {
    const { billing, services } = await launchAndPurchase(
      'Google Play',
      'unlocked',
    );
    billing.refundPurchase();

    await resumeAppAt(services, '2027-01-12', '07:00');

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });
});
