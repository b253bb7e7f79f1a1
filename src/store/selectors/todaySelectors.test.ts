import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { createTestStore, logFirstSlot } from '../../../test/createTestStore';
import { selectAsNeededSupplements, selectNextDose } from './todaySelectors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('selectNextDose', () => {
  it.each([
    { time: '09:00', nextTime: '20:00' },
    { time: '21:00', nextTime: '08:00' },
  ])(
    'selects the unlogged $nextTime slot at $time',
    async ({ time, nextTime }) => {
      const { store } = await createTestStore({
        supplements: [buildSupplement({ times: ['08:00', '20:00'] })],
        time,
      });

      expect(selectNextDose(store.getState())).toMatchObject({
        plannedDate: '2027-01-11',
        time: nextTime,
      });
    },
  );

  it('selects the next due date once today is logged', async () => {
    const supplement = buildSupplement({
      schedule: { type: 'weekdays', weekdays: [1, 5] },
    });
    const { store } = await createTestStore({ supplements: [supplement] });

    await logFirstSlot(store, supplement, '2027-01-11');

    expect(selectNextDose(store.getState())?.plannedDate).toBe('2027-01-15');
  });
});

it('offers only active supplements without a schedule as needed', async () => {
  const { store } = await createTestStore({
    supplements: [
      buildSupplement({ name: 'Melatonin', schedule: null }),
      buildSupplement({ name: 'Paused', schedule: null, status: 'paused' }),
      buildSupplement({ name: 'Daily' }),
    ],
  });

  expect(selectAsNeededSupplements(store.getState())).toMatchObject([
    { name: 'Melatonin' },
  ]);
});
