import { US_LOCALE } from '../../dev/fakes/locales';
import {
  buildDoseSlot,
  buildLaterPhase,
  buildSchedule,
  DEFAULT_DATE,
} from '../../test/builders/supplementBuilders';
import { listPhasePeriods } from '../domain/schedule/phases';
import { sumUnits } from '../domain/schedule/schedule';
import { removePhase } from './phaseValues';
import { getScheduleFormSchema } from './scheduleForm';
import { createScheduleValues, toScheduleValues } from './scheduleValues';

const schema = getScheduleFormSchema(US_LOCALE);
const DEFAULT_VALUES = createScheduleValues(DEFAULT_DATE, '1');
/** 3 units for 5 days, 2 for 2 weeks in a cycle, then 1. */
const TAPER = buildSchedule({
  doseSlots: [buildDoseSlot({ units: '3' })],
  predecessorId: 'iron',
  laterPhases: [
    buildLaterPhase(5, {
      type: 'cycle',
      cycleOnDays: 7,
      cycleOffDays: 7,
      doseSlots: [buildDoseSlot({ units: '2' })],
    }),
    buildLaterPhase(14),
  ],
});
const TAPER_VALUES = toScheduleValues(TAPER, DEFAULT_VALUES, US_LOCALE);

it('parses the values of a phased schedule to the same schedule', () => {
  expect(schema.parse(TAPER_VALUES)).toStrictEqual(TAPER);
});

it.each([
  [0, ['2 for 14', '1 for null']],
  [1, ['3 for 5', '1 for null']],
  [2, ['3 for 5', '2 for null']],
])(
  'preserves the other durations when phase %i is removed',
  (phaseIndex, expectedPhases) => {
    const periods = listPhasePeriods(
      schema.parse(removePhase(TAPER_VALUES, phaseIndex))!,
    );

    expect(
      periods.map(
        ({ phase, dayCount }) => `${sumUnits(phase.doseSlots)} for ${dayCount}`,
      ),
    ).toEqual(expectedPhases);
  },
);

it('reports the errors of every phase and of the end at once', () => {
  const laterPhase = {
    ...TAPER_VALUES.laterPhases[0]!,
    cycleOnCount: '53',
    startsAfter: { count: '0', unit: 'day' },
  };

  const { error } = schema.safeParse({
    ...TAPER_VALUES,
    type: 'weekdays',
    endDate: '2027-01-01',
    laterPhases: [laterPhase],
  });

  expect(error?.issues.map(({ path }) => path.join('.'))).toEqual([
    'weekdays',
    'laterPhases.0.cycleOnCount',
    'laterPhases.0.startsAfter.count',
    'endDate',
  ]);
});

it.each(['0', '1.5', ''])('rejects an end after "%s" weeks', weekCount => {
  expect(
    schema.safeParse({ ...DEFAULT_VALUES, weekCount }).error?.issues,
  ).toMatchObject([{ path: ['weekCount'] }]);
});
