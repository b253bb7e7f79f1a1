import type { FakeServices } from '../../dev/fakes/createFakeServices';
import {
  buildDoseSlot,
  buildLaterPhase,
  buildSupplement,
} from '../builders/supplementBuilders';
import { flushPendingWork } from '../createTestStore';
import { createTestUser } from '../createTestUser';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function listTriggerTimes({ notifications }: FakeServices) {
  await flushPendingWork();
  return notifications.scheduled
    .map(({ triggerAt }) => new Date(triggerAt).toISOString().slice(5, 16))
    .sort();
}

it('schedules the reminders of each phase in advance', async () => {
  const laterPhases = [
    buildLaterPhase(1, { doseSlots: [buildDoseSlot({ time: '09:00' })] }),
  ];
  const { services } = await createTestUser({
    supplements: [
      buildSupplement({ times: ['08:00', '20:00'], schedule: { laterPhases } }),
    ],
  });

  expect((await listTriggerTimes(services)).slice(0, 4)).toEqual([
    '01-11T08:00',
    '01-11T20:00',
    '01-12T09:00',
    '01-13T09:00',
  ]);
});

it('schedules the reminders after a pause when the pause starts', async () => {
  const zinc = buildSupplement();
  const user = await createTestUser({ supplements: [zinc] });

  await user.pauseDates(zinc, '2027-01-11', '2027-03-31');

  expect((await listTriggerTimes(user.services))[0]).toBe('04-01T08:00');
});
