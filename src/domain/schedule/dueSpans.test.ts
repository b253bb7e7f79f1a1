import fc from 'fast-check';
import {
  buildDoseSlot,
  buildSchedule,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import { schedulePatternArbitrary } from '../../../test/scheduleArbitraries';
import { addDays, getRangeStartingOn } from '../common/localDate';
import { findRevisionOnDate } from '../supplements/revisions';
import { listDueDays } from './dueDays';
import { listDueSpans } from './dueSpans';
import { sortPauses } from './pauses';

const TODAY = '2027-01-11';

const periodArbitrary = fc
  .tuple(fc.integer({ min: -40, max: 40 }), fc.option(fc.nat(40), { freq: 2 }))
  .map(([startOffset, dayCount]) => ({
    startDate: addDays(TODAY, startOffset),
    endDate: dayCount === null ? null : addDays(TODAY, startOffset + dayCount),
  }));

const laterPhaseArbitrary = fc
  .tuple(schedulePatternArbitrary, fc.integer({ min: 1, max: 20 }))
  .map(([pattern, startsAfterDays]) => ({
    ...pattern,
    startsAfterDays,
    doseSlots: [buildDoseSlot()],
  }));

const scheduleArbitrary = fc
  .tuple(
    schedulePatternArbitrary,
    periodArbitrary,
    fc.array(laterPhaseArbitrary, { maxLength: 3 }),
  )
  .map(([pattern, period, laterPhases]) =>
    buildSchedule({ ...pattern, ...period, laterPhases }),
  );

const revisionArbitrary = fc
  .tuple(periodArbitrary, fc.option(scheduleArbitrary))
  .map(([{ startDate, endDate }, schedule]) => ({
    effectiveFrom: startDate,
    effectiveUntil: endDate,
    schedule,
  }));

const supplementArbitrary = fc.record({
  revisions: fc.array(revisionArbitrary, { minLength: 1, maxLength: 4 }),
  pauses: fc.array(periodArbitrary, { maxLength: 3 }).map(sortPauses),
});

it('splits a schedule at a pause', () => {
  const supplement = {
    ...buildSupplement({ startDate: TODAY }),
    pauses: [{ startDate: '2027-01-13', endDate: '2027-01-14' }],
  };

  expect(listDueSpans(supplement, TODAY, 6)).toMatchObject([
    { startDate: TODAY, dayIndexes: [0, 1] },
    { startDate: '2027-01-15', dayIndexes: [4, 5] },
  ]);
});

it('agrees with listDueDays for any revisions, phases and pauses', () => {
  fc.assert(
    fc.property(supplementArbitrary, fc.nat(90), (supplement, dayCount) => {
      const expected = listDueDays(
        supplement,
        getRangeStartingOn(TODAY, dayCount),
      ).map(day => ({
        ...day,
        revision: findRevisionOnDate(supplement, day.date),
      }));

      const actual = listDueSpans(supplement, TODAY, dayCount).flatMap(
        ({ revision, doseSlots, dayIndexes }) =>
          dayIndexes.map(dayIndex => ({
            date: addDays(TODAY, dayIndex),
            doseSlots,
            revision,
          })),
      );

      expect(actual).toEqual(expected);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
