import { buildSupplement } from '../../../test/builders/supplementBuilders';
import {
  createTestStore,
  flushPendingWork,
} from '../../../test/createTestStore';
import { createTestUser } from '../../../test/createTestUser';
import { recountStock, refillStock, undoRefill } from './stockThunks';

jest.useFakeTimers();

describe('undoRefill', () => {
  it('does not repeat the low-stock alert', async () => {
    const supplement = buildSupplement({ stockUnits: '5' });
    const { store, services } = await createTestStore({
      supplements: [supplement],
    });
    await flushPendingWork();
    const refill = await store.dispatch(refillStock(supplement.id, '60'));

    await store.dispatch(undoRefill(refill));
    await flushPendingWork();

    expect(services.notifications.displayed).toHaveLength(1);
  });

  async function refillSupplement() {
    const supplement = buildSupplement({ stockUnits: '10' });
    const user = await createTestUser({ supplements: [supplement] });
    return {
      user,
      supplement,
      refill: await user.dispatch(refillStock(supplement.id, '60')),
    };
  }

  it('preserves a dose that was logged after the refill', async () => {
    const { user, supplement, refill } = await refillSupplement();
    await user.logDose('08:00');

    await user.dispatch(undoRefill(refill));

    expect(user.getStockUnits(supplement)).toBe('9');
  });

  it('preserves a count that was made after the refill', async () => {
    const { user, supplement, refill } = await refillSupplement();
    await user.dispatch(recountStock(supplement.id, '65'));

    await user.dispatch(undoRefill(refill));

    expect(user.getStockUnits(supplement)).toBe('65');
  });
});
