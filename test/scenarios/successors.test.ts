import {
  findPredecessor,
  listPredecessorOptions,
} from '../../src/domain/schedule/successors';
import { selectAllSupplements } from '../../src/store/selectors/baseSelectors';
import { buildSupplement } from '../builders/supplementBuilders';
import { createTestUser } from '../createTestUser';

jest.useFakeTimers();

/** `first` ends on January 20. `second` then runs for ten days, and `third` follows it. */
async function createChain(date = '2027-01-15') {
  const first = buildSupplement({ schedule: { endDate: '2027-01-20' } });
  const second = buildSupplement({
    times: ['09:00'],
    schedule: {
      startDate: '2027-01-21',
      endDate: '2027-01-30',
      predecessorId: first.id,
    },
  });
  const third = buildSupplement({
    schedule: { startDate: '2027-01-31', predecessorId: second.id },
  });
  const user = await createTestUser({
    supplements: [first, second, third],
    date,
  });
  return { user, first, second, third };
}

it('moves a chain of successors with the end, and preserves their durations', async () => {
  const { user, first, second, third } = await createChain();

  await user.editSchedule(first, { endDate: '2027-01-27' });

  expect(user.getSchedule(second)).toMatchObject({
    startDate: '2027-01-28',
    endDate: '2027-02-06',
  });
  expect(user.getSchedule(third).startDate).toBe('2027-02-07');
});

it('starts the successor today when the end moves into the past', async () => {
  const { user, first, second } = await createChain();

  await user.editSchedule(first, { endDate: '2027-01-12' });

  expect(user.getSchedule(second)).toMatchObject({
    startDate: '2027-01-15',
    endDate: '2027-01-24',
  });
  expect(user.getDayStatus('2027-01-14')).toBe('none');
});

it('postpones a successor on its first date', async () => {
  const { user, first } = await createChain('2027-01-21');

  await user.editSchedule(first, { endDate: '2027-01-22' });

  expect(user.describeDoses()).toEqual(['08:00 pending']);
  expect(user.describeDoses('2027-01-23')).toEqual(['09:00 pending']);
});

it('preserves the dates of a successor that has started', async () => {
  const { user, first, second } = await createChain('2027-01-22');

  await user.editSchedule(first, { endDate: '2027-03-01' });

  expect(user.getSchedule(second).startDate).toBe('2027-01-21');
});

it('preserves the start when the predecessor is deleted', async () => {
  const { user, first } = await createChain();

  await user.setStatus(first, 'deleted');

  expect(user.describeDoses('2027-01-21')).toEqual(['09:00 pending']);
});

it('has no predecessor after that is deleted', async () => {
  const { user, first, second } = await createChain();

  await user.setStatus(first, 'deleted');

  expect(
    findPredecessor(
      selectAllSupplements(user.getState()),
      user.getSchedule(second),
    ),
  ).toBeUndefined();
});

it('preserves the start while the predecessor has no end, and follows its next end', async () => {
  const { user, first, second } = await createChain();

  await user.editSchedule(first, { endDate: null });
  expect(user.getSchedule(second).startDate).toBe('2027-01-21');

  await user.editSchedule(first, { endDate: '2027-02-10' });
  expect(user.getSchedule(second).startDate).toBe('2027-02-11');
});

it('terminates on a circular reference, and preserves the edited dates', async () => {
  const { user, first, second } = await createChain();

  await user.editSchedule(first, {
    startDate: '2027-01-31',
    endDate: '2027-02-04',
    predecessorId: second.id,
  });

  expect(user.getSchedule(first).startDate).toBe('2027-01-31');
  expect(user.getSchedule(second).startDate).toBe('2027-02-05');
});

it('offers neither the supplement nor its successors as a predecessor', async () => {
  const { first, second, third } = await createChain();
  const listOptionIds = (id?: string) =>
    listPredecessorOptions([first, second, third], id, '2027-01-15').map(
      ({ predecessor }) => predecessor.id,
    );

  expect(listOptionIds(first.id)).toEqual([]);
  expect(listOptionIds(second.id)).toEqual([first.id]);
  expect(listOptionIds()).toEqual([first.id, second.id]);
});
