import fc from 'fast-check';
import { selectDoses } from '../../src/store/selectors/doseSelectors';
import { refreshClock } from '../../src/store/thunks/clockThunks';
import {
  logExtraDose,
  logScheduledDoses,
  undoLogChanges,
} from '../../src/store/thunks/doseThunks';
import {
  recountStock,
  refillStock,
  undoRefill,
} from '../../src/store/thunks/stockThunks';
import {
  buildDoseSlot,
  buildLaterPhase,
  buildSupplement,
} from '../builders/supplementBuilders';
import { createTestUser } from '../createTestUser';
import { MODEL_PARAMETERS } from './modelApp';

// A user takes doses from a simulated bottle, and logs them late or by mistake.

const INITIAL_UNIT_COUNT = 1000;

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'takeAndLog',
    'takeAndLog',
    'takeWithDeferredLog',
    'logByMistake',
    'fixRecord',
    'recount',
    'refill',
    'edit',
    'pause',
    'resume',
    'pauseToday',
    'addPhase',
    'refillByMistake',
  ),
  unitCount: fc.integer({ min: 1, max: 3 }),
  minuteCount: fc.constantFrom(1, 45, 600, 1440),
});

jest.useFakeTimers();

it('ends with the stock of a simulated bottle once every record is true', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
      async steps => {
        jest.clearAllTimers();
        const supplement = buildSupplement({
          startDate: '2027-01-30',
          times: ['08:00', '20:00'],
          stockUnits: String(INITIAL_UNIT_COUNT),
        });
        const user = await createTestUser({
          supplements: [supplement],
          date: '2027-01-30',
        });
        const { dispatch } = user;
        const pendingFixes: (() => Promise<unknown>)[] = [];
        let bottleUnitCount = INITIAL_UNIT_COUNT;

        const logDose = entry => {
          const { date } = entry.takenAt;
          const dose = selectDoses(user.getState(), date).find(
            ({ status }) => status === 'pending',
          );
          return dispatch(
            dose
              ? logScheduledDoses(date, [dose.id], entry)
              : logExtraDose(supplement.id, entry),
          );
        };

        for (const { type, unitCount, minuteCount } of steps) {
          user.services.clock.advanceMinutes(minuteCount);
          const entry = {
            takenAt: dispatch(refreshClock()).now,
            units: String(unitCount),
          };
          const stepActions = {
            takeAndLog() {
              bottleUnitCount -= unitCount;
              return logDose(entry);
            },
            takeWithDeferredLog() {
              bottleUnitCount -= unitCount;
              pendingFixes.push(() => logDose(entry));
            },
            async logByMistake() {
              const changes = await logDose(entry);
              pendingFixes.push(() => dispatch(undoLogChanges(changes)));
            },
            fixRecord: () => pendingFixes.shift()?.(),
            recount: () =>
              dispatch(recountStock(supplement.id, String(bottleUnitCount))),
            refill() {
              bottleUnitCount += 30;
              return dispatch(refillStock(supplement.id, '30'));
            },
            edit: () =>
              user.editSchedule(supplement, {
                doseSlots: [
                  buildDoseSlot({
                    time: `1${unitCount}:00`,
                    units: entry.units,
                  }),
                ],
              }),
            pause: () => user.setStatus(supplement, 'paused'),
            resume: () => user.setStatus(supplement, 'active'),
            pauseToday: () =>
              user.pauseDates(
                supplement,
                entry.takenAt.date,
                entry.takenAt.date,
              ),
            addPhase: () =>
              user.editSchedule(supplement, {
                laterPhases: [buildLaterPhase(unitCount)],
              }),
            refillByMistake: async () =>
              dispatch(
                undoRefill(await dispatch(refillStock(supplement.id, '30'))),
              ),
          };
          await stepActions[type]();
        }
        for (const fixRecord of pendingFixes) {
          await fixRecord();
        }

        expect(user.getStockUnits(supplement)).toBe(String(bottleUnitCount));
      },
    ),
    MODEL_PARAMETERS,
  ));
