import { DeviceEventEmitter } from 'react-native';
import NativeBilling from '../../specs/NativeBilling';
import { createPurchaseService } from './purchase.service';

jest.mock('../../specs/NativeBilling', () => ({
  getUnlockState: jest.fn(),
  purchaseUnlock: jest.fn(),
  restoreUnlock: jest.fn(),
  getLocalizedPrice: jest.fn(),
  observeTransactions: jest.fn(),
  onUnlockStateChange: jest.fn(),
}));

const billing = jest.mocked(NativeBilling);

function emitUnlockState(unlockState: string) {
  DeviceEventEmitter.emit('unlockState', unlockState);
}

beforeEach(() => {
  jest.resetAllMocks();
  DeviceEventEmitter.removeAllListeners('unlockState');
  billing.onUnlockStateChange.mockImplementation(listener =>
    DeviceEventEmitter.addListener('unlockState', listener),
  );
});

it.each(['unlocked', 'pending', 'notPurchased', 'revoked'])(
  'reports the state %s',
  async unlockState => {
    billing.getUnlockState.mockResolvedValue(unlockState);

    expect(await createPurchaseService().getUnlockState()).toBe(unlockState);
  },
);

it("rejects with the store's message when the query fails", async () => {
  billing.getUnlockState.mockRejectedValue(new Error('No connection'));

  await expect(createPurchaseService().getUnlockState()).rejects.toThrow(
    'No connection',
  );
});

it('rejects an unknown state', async () => {
  billing.getUnlockState.mockResolvedValue('expired');

  await expect(createPurchaseService().getUnlockState()).rejects.toThrow(
    'Invalid option',
  );
});

it.each(['unlocked', 'pending', 'cancelled'])(
  'reports the purchase result %s',
  async result => {
    billing.purchaseUnlock.mockResolvedValue(result);

    expect(await createPurchaseService().purchaseUnlock()).toBe(result);
  },
);

it('deduplicates concurrent purchaseUnlock calls', async () => {
  billing.purchaseUnlock.mockResolvedValue('unlocked');
  const purchase = createPurchaseService();

  const results = await Promise.all([
    purchase.purchaseUnlock(),
    purchase.purchaseUnlock(),
  ]);

  expect(results).toEqual(['unlocked', 'unlocked']);
  expect(billing.purchaseUnlock).toHaveBeenCalledTimes(1);
});

it('starts a new purchase after a rejection', async () => {
  billing.purchaseUnlock
    .mockRejectedValueOnce(new Error('Declined'))
    .mockResolvedValueOnce('unlocked');
  const purchase = createPurchaseService();
  await expect(purchase.purchaseUnlock()).rejects.toThrow('Declined');

  expect(await purchase.purchaseUnlock()).toBe('unlocked');
});

it.each(['unlocked', 'notPurchased', 'cancelled'])(
  'reports the restore result %s',
  async result => {
    billing.restoreUnlock.mockResolvedValue(result);

    expect(await createPurchaseService().restore()).toBe(result);
  },
);

it('returns the price as the store formats it', async () => {
  billing.getLocalizedPrice.mockResolvedValue('4,99 €');

  expect(await createPurchaseService().getLocalizedPrice()).toBe('4,99 €');
});

it('receives a transaction delivered as soon as observation starts', () => {
  billing.observeTransactions.mockImplementation(() =>
    emitUnlockState('unlocked'),
  );
  const listener = jest.fn();

  createPurchaseService().addUnlockListener(listener);

  expect(listener).toHaveBeenCalledWith('unlocked');
});

it('reports no change after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createPurchaseService().addUnlockListener(listener);

  unsubscribe();
  emitUnlockState('revoked');

  expect(listener).not.toHaveBeenCalled();
});
