import { applyTimingPlan } from '../../src/domain/safety/timing/timingPlanRevisions';
import { listDoseSlots } from '../../src/domain/schedule/phases';
import { getLatestRevision } from '../../src/domain/supplements/revisions';
import type { DoseSlot, SchedulePattern } from '../../src/types/schedule.type';
import {
  buildClockReading,
  buildDoseSlot,
  buildLaterPhase,
  buildSingleNutrientSupplement,
} from '../builders/supplementBuilders';
import { buildPause } from '../planningBuilders';
import { buildTestTimingPlan, listTestFindings } from '../safetyBuilders';

function buildPhase(
  startsAfterDays: number,
  slot: Partial<DoseSlot>,
  pattern?: SchedulePattern,
) {
  return buildLaterPhase(startsAfterDays, {
    ...pattern,
    doseSlots: [buildDoseSlot(slot)],
  });
}

describe('an upper limit', () => {
  it('is checked in a phase that starts in three months', () => {
    const zinc = buildSingleNutrientSupplement('zinc', '25', {
      schedule: { laterPhases: [buildPhase(90, { units: '2' })] },
    });

    expect(listTestFindings([zinc])).toMatchObject([
      {
        excess: { intakeTowardUpperLimit: '50' },
        date: '2027-04-11',
        lastDate: null,
      },
    ]);
  });

  it('is exceeded until the last date of a loading phase', () => {
    const zinc = buildSingleNutrientSupplement('zinc', '25', {
      doseUnits: '2',
      schedule: { laterPhases: [buildPhase(5, { units: '1' })] },
    });

    expect(listTestFindings([zinc])).toMatchObject([
      { excess: { intakeTowardUpperLimit: '50' }, lastDate: '2027-01-15' },
    ]);
  });

  it('is not exceeded by the sum of consecutive phases', () => {
    const zinc = buildSingleNutrientSupplement('zinc', '25', {
      schedule: { laterPhases: [buildPhase(5, { units: '1' })] },
    });

    expect(listTestFindings([zinc])).toEqual([]);
  });

  it('is averaged over the pattern of the later phase', () => {
    const laterPhases = [
      buildPhase(1, { units: '4' }, { type: 'interval', intervalDays: 2 }),
    ];
    const zinc = buildSingleNutrientSupplement('zinc', '15', {
      schedule: { laterPhases },
    });

    expect(listTestFindings([zinc])).toMatchObject([
      { excess: { intakeTowardUpperLimit: '60' }, averageAmount: '30' },
    ]);
  });

  it('is checked for the date on which a pause ends', () => {
    const paused = buildSingleNutrientSupplement('zinc', '25', {
      pauses: [buildPause('2027-01-11', '2027-02-28')],
    });

    expect(
      listTestFindings([paused, buildSingleNutrientSupplement('zinc', '25')]),
    ).toMatchObject([{ kind: 'excess', date: '2027-03-01' }]);
  });
});

describe('the timing planner', () => {
  function listPlannedIronTimes(firstTime: string) {
    const supplements = [
      buildSingleNutrientSupplement('iron', '18', {
        times: [firstTime],
        schedule: { laterPhases: [buildPhase(60, { time: '12:00' })] },
      }),
      buildSingleNutrientSupplement('calcium', '500', {
        times: ['12:30'],
        withFood: true,
      }),
    ];
    const [iron] = applyTimingPlan(
      supplements,
      buildTestTimingPlan(supplements),
      buildClockReading(),
    );
    return listDoseSlots(getLatestRevision(iron!).schedule).map(
      ({ time }) => time,
    );
  }

  it('moves a conflicting dose of a later phase to the time of the first', () => {
    expect(listPlannedIronTimes('08:00')).toEqual(['08:00', '08:00']);
  });

  it('moves the conflicting doses of both phases to one time', () => {
    expect(listPlannedIronTimes('12:00')).toEqual(['10:00', '10:00']);
  });
});
