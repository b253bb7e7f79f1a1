import fc from 'fast-check';
import {
  selectCurrentStreak,
  selectDayStatus,
  selectLongestStreak,
  selectRecentCompletion,
} from '../../src/store/selectors/adherenceSelectors';
import { readUserData } from '../../src/store/thunks/snapshotThunks';
import { editSessionsArbitrary, runEditSessions } from './editSessions';
import { MODEL_PARAMETERS, type ModelApp } from './modelApp';
import { scanStatistics } from './scanStatistics';

const COMPLETION_DAY_COUNTS = [7, 30, 90];

jest.useFakeTimers();

async function expectStatisticsToEqualScan({ store }: ModelApp) {
  const userData = await store.dispatch(readUserData());
  const state = store.getState();
  const expected = scanStatistics(userData, state.clock, COMPLETION_DAY_COUNTS);

  expect({
    dayStatuses: expected.dayStatuses.map(({ date }) => ({
      date,
      status: selectDayStatus(state, date),
    })),
    currentStreak: selectCurrentStreak(state),
    longestStreak: selectLongestStreak(state),
    completions: COMPLETION_DAY_COUNTS.map(dayCount =>
      selectRecentCompletion(state, dayCount),
    ),
  }).toEqual(expected);
}

it('derives the same statistics from the index as a scan of the logs', () =>
  fc.assert(
    fc.asyncProperty(editSessionsArbitrary, async sessions => {
      await runEditSessions(sessions, expectStatisticsToEqualScan);
    }),
    MODEL_PARAMETERS,
  ));
