import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { createTestStore } from '../../../test/createTestStore';
import { selectStockForecast } from './stockSelectors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('forecasts over one year for 4 units at a 90-day interval', async () => {
  const supplement = buildSupplement({
    stockUnits: '4',
    schedule: { type: 'interval', intervalDays: 90, startDate: '2026-12-12' },
  });

  const { store } = await createTestStore({ supplements: [supplement] });

  expect(
    selectStockForecast(store.getState(), supplement.id)?.runOut.kind,
  ).toBe('overOneYear');
});
