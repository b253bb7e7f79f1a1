import { keyBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import fc from 'fast-check';
import {
  getCurrentStreak,
  getTrackedRange,
} from '../../src/domain/adherence/streaks';
import { addDays } from '../../src/domain/common/localDate';
import { listDoses } from '../../src/domain/doses/doses';
import {
  selectAdherenceSource,
  selectCurrentStreak,
} from '../../src/store/selectors/adherenceSelectors';
import { selectToday } from '../../src/store/selectors/baseSelectors';
import { selectTodayDoses } from '../../src/store/selectors/doseSelectors';
import { readUserData } from '../../src/store/thunks/snapshotThunks';
import {
  launchInitialApp,
  listDoseLogs,
  MODEL_PARAMETERS,
  type ModelApp,
} from './modelApp';
import { getTargets, performAction } from './performAction';
import { editActionArbitrary, forwardActionArbitrary } from './userActions';

jest.useFakeTimers();

/** Calls `compareSnapshots` with the results of `takeSnapshot` before and after each action. */
function assertAroundActions(actionArbitrary, takeSnapshot, compareSnapshots) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 25, size: 'max' }),
      async actions => {
        const app = await launchInitialApp();
        for (const action of actions) {
          const targets = getTargets(app.store.getState(), action);
          const before = await takeSnapshot(app);
          await performAction(app, action);
          compareSnapshots(before, await takeSnapshot(app), {
            action,
            ...targets,
          });
        }
      },
    ),
    MODEL_PARAMETERS,
  );
}

async function describeLoggedDoses({ store }: ModelApp) {
  const { history, supplements } = await store.dispatch(readUserData());
  const doses = listDoseLogs(history).map(doseLog =>
    listDoses([supplements[doseLog.supplementId]], doseLog.plannedDate, [
      doseLog,
    ]).find(dose => dose.doseLog),
  );
  return doses.map(dose => omit(dose, ['supplement']));
}

it('changes a logged dose only by an edit of its log or a correction of its label', () =>
  assertAroundActions(
    editActionArbitrary,
    describeLoggedDoses,
    (before, after, { action, doseLog }) => {
      const editedLogId = ['editLog', 'deleteLog'].includes(action.type)
        ? doseLog?.id
        : undefined;
      const expectedDoses = before
        .filter(dose => dose.doseLog.id !== editedLogId)
        .map(dose => (action.isCorrection ? omit(dose, ['revision']) : dose));

      expect(keyBy(after, dose => dose.doseLog.id)).toMatchObject(
        keyBy(expectedDoses, dose => dose.doseLog.id),
      );
    },
  ));

function getStreaks({ store }: ModelApp) {
  const state = store.getState();
  const today = selectToday(state);
  const source = selectAdherenceSource(state);
  return {
    current: selectCurrentStreak(state),
    finishedDayStreak: getCurrentStreak(
      source,
      getTrackedRange(source.supplements, addDays(today, -1)),
      today,
    ),
    hasUpcomingDose: selectTodayDoses(state).some(
      ({ status, time }) => status === 'pending' && time >= state.clock.time,
    ),
  };
}

it('lowers an earned streak by no edit, pause or deletion, except by an earlier start', () =>
  assertAroundActions(
    forwardActionArbitrary,
    getStreaks,
    (before, after, { action }) => {
      const isPlanChange = [
        'addSupplement',
        'editSupplement',
        'setStatus',
        'pauseDates',
        'resumeDates',
        'acceptTimingPlan',
      ].includes(action.type);
      if (!isPlanChange || action.draftOptions?.startOffset < 0) {
        return;
      }

      // A dose that is added later today reopens today, and only today.
      expect(after.current).toBeGreaterThanOrEqual(
        after.hasUpcomingDose ? before.finishedDayStreak : before.current,
      );
    },
  ));
