import fc from 'fast-check';

/** Half of the values are short, so that a pattern repeats within a few weeks. */
const dayCountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 5 }),
  fc.integer({ min: 1, max: 365 }),
);

/** The fields that distinguish the four schedule types. */
export const schedulePatternArbitrary = fc.oneof(
  fc.record({ type: fc.constant('daily') }),
  fc.record({
    type: fc.constant('weekdays'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
  fc.record({ type: fc.constant('interval'), intervalDays: dayCountArbitrary }),
  fc.record({
    type: fc.constant('cycle'),
    cycleOnDays: dayCountArbitrary,
    cycleOffDays: dayCountArbitrary,
  }),
);
