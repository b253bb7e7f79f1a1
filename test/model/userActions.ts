import fc from 'fast-check';
import { schedulePatternArbitrary } from '../scheduleArbitraries';

/** Selects a list item, modulo the length of the list. */
const index = fc.nat(5);
/** From today. The larger offsets reach months that are not loaded at launch. */
const dayOffset = fc.constantFrom(0, 0, 0, -1, -2, -3, -34);
const units = fc.constantFrom('1', '2', '0.5', '0.333', '200');
const status = fc.constantFrom('taken', 'taken', 'skipped');
const stockUnits = fc.constantFrom(null, '0', '1', '8', '30.5');

const pauseRange = {
  dayOffset: fc.constantFrom(0, 0, 1, 3, -2),
  dayCount: fc.constantFrom(1, 1, 2, 14),
};
const times = fc.subarray(['06:00', '08:00', '13:00', '23:30'], {
  minLength: 1,
});
const laterPhase = fc.record({
  startsAfterDays: fc.constantFrom(1, 2, 3, 38),
  pattern: schedulePatternArbitrary,
  times,
});

const draftOptions = fc.record({
  name: fc.oneof(
    fc.constantFrom('Zinc', '<b>D3</b> & "K2"\r\n\\'),
    fc.string({ unit: 'grapheme', minLength: 1 }),
  ),
  pattern: fc.option(schedulePatternArbitrary),
  times,
  laterPhases: fc.array(laterPhase, { maxLength: 2 }),
  hasPredecessor: fc.boolean(),
  startOffset: fc.constantFrom(null, null, 0, -3, -40, 2),
  replacesSlots: fc.boolean(),
  endOffset: fc.constantFrom(null, null, null, 2, -2),
  servingUnitLabel: fc.constantFrom('capsule', 'capsule', 'mL'),
  zincMilligrams: units,
  units,
  stockUnits: fc.option(stockUnits, { nil: undefined, freq: 2 }),
});

function defineAction<Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const arbitrary = fc
    .record<Fields>(fields)
    .map(values => ({ ...(values as Fields), type }));
  return { weight, arbitrary };
}

const forwardActions = [
  defineAction('logDose', 5, { dayOffset, index, status }),
  defineAction('takeAll', 6, { dayOffset }),
  defineAction('logExtraDose', 2, { dayOffset, index, units }),
  defineAction('editLog', 3, { index, status, units }),
  defineAction('deleteLog', 3, { index }),
  defineAction('refill', 1, { index, units }),
  defineAction('recount', 2, { index, stockUnits }),
  defineAction('addSupplement', 2, { draftOptions }),
  defineAction('editSupplement', 3, {
    index,
    draftOptions,
    isCorrection: fc.boolean(),
  }),
  defineAction('setStatus', 3, {
    index,
    status: fc.constantFrom('active', 'paused', 'deleted'),
  }),
  defineAction('pauseDates', 3, {
    index,
    ...pauseRange,
    isUndone: fc.constantFrom(false, false, true),
  }),
  defineAction('resumeDates', 1, { index, ...pauseRange }),
  defineAction('acceptTimingPlan', 1, {}),
  defineAction('setTheme', 1, { theme: fc.constantFrom('light', 'dark') }),
  defineAction('openMonth', 1, { dayOffset }),
  defineAction('answerReminder', 3, {
    dayOffset,
    action: fc.constantFrom('take', 'snooze'),
  }),
  defineAction('wait', 4, { minuteCount: fc.constantFrom(1, 90, 400, 1440) }),
];

/** Actions under a clock that is right. */
export const forwardActionArbitrary = fc.oneof(...forwardActions);

export const editActionArbitrary = fc.oneof(
  ...forwardActions,
  defineAction('confirmClock', 1, {}),
  defineAction('changeClock', 4, {
    hourCount: fc.constantFrom(0, 9, 24, 24, -24, -72, 720),
    timeZone: fc.constantFrom('UTC', 'UTC', 'Pacific/Honolulu', 'Asia/Tokyo'),
  }),
);

const dataActionArbitrary = fc.oneof(
  defineAction('exportBackup', 4, {}),
  defineAction('restoreBackup', 2, {}),
  defineAction('deleteAll', 1, {}),
);

export const userActionArbitrary = fc.oneof(
  { weight: 9, arbitrary: editActionArbitrary },
  { weight: 1, arbitrary: dataActionArbitrary },
);

export type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type UserAction = ValueOf<typeof userActionArbitrary>;
export type DraftOptions = ValueOf<typeof draftOptions>;
