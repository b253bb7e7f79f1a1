import {
  getRangeStartingOn,
  listDates,
} from '../../src/domain/common/localDate';
import { selectStockForecast } from '../../src/store/selectors/stockSelectors';
import { logScheduledDoses } from '../../src/store/thunks/doseThunks';
import {
  buildDoseSlot,
  buildLaterPhase,
  buildSupplement,
  listSlotIds,
} from '../builders/supplementBuilders';
import { buildUserData } from '../builders/userDataBuilders';
import { exportAndReadBackup } from '../createTestStore';
import { createTestUser } from '../createTestUser';
import { buildLoadingCreatine, buildPause } from '../planningBuilders';

jest.useFakeTimers();

it('draws every phase from one stock, and counts each day toward the streak', async () => {
  const creatine = buildLoadingCreatine({ stockUnits: '100' });
  const user = await createTestUser({ supplements: [creatine] });

  for (const date of listDates(getRangeStartingOn('2027-01-11', 8))) {
    await user.setClock(date, '21:00');
    await user.dispatch(logScheduledDoses(date, listSlotIds(creatine)));
  }

  expect(user.getStockUnits(creatine)).toBe('77');
  expect(user.getStreak()).toBe(8);
});

it('forecasts the depletion date across phases', async () => {
  const creatine = buildLoadingCreatine({ stockUnits: '100' });
  const user = await createTestUser({ supplements: [creatine] });

  // 20 scoops to January 15, then 80 days.
  expect(selectStockForecast(user.getState(), creatine.id)?.runOut).toEqual({
    kind: 'date',
    dayCount: 85,
    lastCoveredDate: '2027-04-05',
  });
});

describe('an edit that moves today into another phase', () => {
  it.each(['08:00', '09:00'])(
    'does not repeat the dose taken today at the new time %s',
    async time => {
      const laterPhase = buildLaterPhase(5, {
        doseSlots: [buildDoseSlot({ time })],
      });
      const creatine = buildLoadingCreatine({
        schedule: { laterPhases: [laterPhase] },
      });
      const user = await createTestUser({
        supplements: [creatine],
        date: '2027-01-14',
        time: '08:05',
      });
      await user.logDose('08:00');

      await user.editSchedule(creatine, {
        laterPhases: [{ ...laterPhase, startsAfterDays: 3 }],
      });

      expect(user.describeDoses()).toEqual(['08:00 taken']);
      expect(user.describeDoses('2027-01-15')).toEqual([`${time} pending`]);
    },
  );

  it('adds only the remaining doses when the first phase is extended', async () => {
    const creatine = buildLoadingCreatine();
    const user = await createTestUser({
      supplements: [creatine],
      date: '2027-01-17',
      time: '08:05',
    });
    await user.logDose('08:00');
    const [laterPhase] = user.getSchedule(creatine).laterPhases!;

    await user.editSchedule(creatine, {
      laterPhases: [{ ...laterPhase!, startsAfterDays: 7 }],
    });

    expect(user.describeDoses()).toEqual([
      '08:00 taken',
      '12:00 pending',
      '16:00 pending',
      '20:00 pending',
    ]);
    expect(user.describeDoses('2027-01-16')).toEqual(['08:00 pending']);
  });
});

it('restores phases, a predecessor, a pause and a pack from a backup', async () => {
  const iron = buildSupplement({ schedule: { endDate: '2027-01-20' } });
  const creatine = buildLoadingCreatine({
    schedule: { startDate: '2027-01-21', predecessorId: iron.id },
    pauses: [buildPause('2027-02-06', '2027-02-19')],
    pack: { units: '100', price: '12.5' },
  });
  const user = await createTestUser({ supplements: [iron, creatine] });
  const { supplements, stocks } = buildUserData({
    supplements: [iron, creatine],
  });

  const backup = await exportAndReadBackup(user);

  expect(backup).toMatchObject({ supplements, stocks });
});
