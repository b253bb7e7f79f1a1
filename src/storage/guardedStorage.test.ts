import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { CapacityError } from '../helpers/error.helper';
import { createGuardedStorage } from './guardedStorage';

it('retries a read that fails twice', async () => {
  const storage = new FakeStorage({ profile: '{}' });
  jest
    .spyOn(storage, 'getMany')
    .mockRejectedValueOnce(new Error('Busy'))
    .mockRejectedValueOnce(new Error('Busy'));

  expect(await createGuardedStorage(storage).getMany(['profile'])).toEqual({
    profile: '{}',
  });
});

it('writes nothing when one row has more bytes than Android can read', async () => {
  const storage = new FakeStorage();

  await expect(
    createGuardedStorage(storage).setMany({
      small: '1',
      large: '姜'.repeat(700_000),
    }),
  ).rejects.toBeInstanceOf(CapacityError);

  expect(storage.rows.size).toBe(0);
});
