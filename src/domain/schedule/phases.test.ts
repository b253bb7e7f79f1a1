import {
  buildDoseSlot,
  buildLaterPhase,
  buildSchedule,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import { buildLoadingCreatine } from '../../../test/planningBuilders';
import type { Schedule } from '../../types/schedule.type';
import { getRangeStartingOn, listDates } from '../common/localDate';
import { getLatestRevision } from '../supplements/revisions';
import {
  getDefaultDoseUnits,
  isPhaseReached,
  listPhasePeriods,
} from './phases';
import { findDoseSlot, getCyclePosition, listScheduledSlots } from './schedule';

function listSlotCounts(schedule: Schedule, dayCount: number) {
  return listDates(getRangeStartingOn('2027-01-11', dayCount)).map(
    date => listScheduledSlots(schedule, date).length,
  );
}

const LOADING_REVISION = getLatestRevision(buildLoadingCreatine());

it('changes to the next phase after the duration of the first', () => {
  expect(listSlotCounts(LOADING_REVISION.schedule!, 7)).toEqual([
    4, 4, 4, 4, 4, 1, 1,
  ]);
});

it('counts an interval from the first date of its phase', () => {
  const schedule = buildSchedule({
    laterPhases: [buildLaterPhase(2, { type: 'interval', intervalDays: 3 })],
  });

  expect(listSlotCounts(schedule, 7)).toEqual([1, 1, 1, 0, 0, 1, 0]);
});

it('counts a cycle from the first date of its phase', () => {
  const schedule = buildSchedule({
    laterPhases: [
      buildLaterPhase(1, { type: 'cycle', cycleOnDays: 2, cycleOffDays: 2 }),
    ],
  });

  expect(listSlotCounts(schedule, 7)).toEqual([1, 1, 1, 0, 0, 1, 1]);
  expect(getCyclePosition(schedule, '2027-01-14')).toEqual({
    phase: 'off',
    dayOfPhase: 1,
    phaseDayCount: 2,
  });
});

it('dates each phase from the durations before it', () => {
  const schedule = buildSchedule({
    laterPhases: [buildLaterPhase(5), buildLaterPhase(21)],
  });

  expect(listPhasePeriods(schedule)).toMatchObject([
    { startDate: '2027-01-11', endDate: '2027-01-15', dayCount: 5 },
    { startDate: '2027-01-16', endDate: '2027-02-05', dayCount: 21 },
    { startDate: '2027-02-06', endDate: null, dayCount: null },
  ]);
});

it('does not reach a phase that starts after the end date', () => {
  const schedule = { ...LOADING_REVISION.schedule!, endDate: '2027-01-13' };

  expect(listSlotCounts(schedule, 7)).toEqual([4, 4, 4, 0, 0, 0, 0]);
  expect(listPhasePeriods(schedule).map(isPhaseReached)).toEqual([true, false]);
});

it('finds a slot of a later phase', () => {
  const doseSlot = buildDoseSlot({ time: '21:00' });
  const schedule = buildSchedule({
    laterPhases: [buildLaterPhase(5, { doseSlots: [doseSlot] })],
  });

  expect(findDoseSlot(schedule, doseSlot.id)).toBe(doseSlot);
});

it('starts an extra dose from the amount of the current phase', () => {
  const laterPhases = [
    buildLaterPhase(5, { doseSlots: [buildDoseSlot({ units: '0.5' })] }),
  ];
  const revision = getLatestRevision(
    buildSupplement({ doseUnits: '2', schedule: { laterPhases } }),
  );

  expect(getDefaultDoseUnits(revision, '2027-01-15')).toBe('2');
  expect(getDefaultDoseUnits(revision, '2027-01-16')).toBe('0.5');
});
