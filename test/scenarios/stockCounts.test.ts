import { deleteDoseLog, editDoseLog } from '../../src/store/thunks/doseThunks';
import { recountStock } from '../../src/store/thunks/stockThunks';
import { buildSupplement } from '../builders/supplementBuilders';
import { createTestUser } from '../createTestUser';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const supplement = buildSupplement({ stockUnits: '30' });

const launchAtTime = time =>
  createTestUser({ supplements: [supplement], time });

it.each([0, 5])(
  'returns nothing for a log that is undone after a count %i minutes later',
  async minuteCount => {
    const user = await launchAtTime('08:00');
    const doseLog = await user.logDose('08:00');
    user.services.clock.advanceMinutes(minuteCount);
    await user.dispatch(recountStock(supplement.id, '30'));

    await user.dispatch(deleteDoseLog(doseLog));

    expect(user.getStockUnits(supplement)).toBe('30');
  },
);

it('deducts nothing for a morning dose that is filled in after an evening count', async () => {
  const user = await launchAtTime('20:00');
  await user.dispatch(recountStock(supplement.id, '29'));
  await user.setClock('2027-01-12', '07:00');

  await user.logDose('08:00', {}, '2027-01-11');

  expect(user.getStockUnits(supplement)).toBe('29');
});

it('deducts a dose whose time is entered as the minute of the count', async () => {
  const user = await launchAtTime('08:00');
  user.services.clock.advanceMinutes(0.5);
  await user.dispatch(recountStock(supplement.id, '20'));

  await user.logDose('08:00', {
    takenAt: { date: '2027-01-11', time: '08:00' },
  });

  expect(user.getStockUnits(supplement)).toBe('19');
});

it.each([
  ['08:00', '13:00', '19'],
  ['13:00', '08:00', '20'],
])(
  'after a count of 20 at noon, moving a dose from %s to %s leaves %s',
  async (fromTime, toTime, expected) => {
    const user = await launchAtTime('12:00');
    await user.dispatch(recountStock(supplement.id, '20'));
    await user.setClock('2027-01-11', '14:00');
    const doseLog = await user.logDose('08:00', {
      takenAt: { date: '2027-01-11', time: fromTime },
    });

    await user.dispatch(
      editDoseLog(doseLog, { takenAt: { date: '2027-01-11', time: toTime } }),
    );

    expect(user.getStockUnits(supplement)).toBe(expected);
  },
);
