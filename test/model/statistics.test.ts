import fc from 'fast-check';
import {
  getDayStatus,
  sumCompletions,
} from '../../src/domain/adherence/adherence';
import {
  selectAdherenceSource,
  selectCurrentStreak,
  selectLongestStreak,
  selectRecentCompletions,
} from '../../src/store/selectors/adherenceSelectors';
import { readUserData } from '../../src/store/thunks/exportThunks';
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
      status: getDayStatus(
        selectAdherenceSource(state),
        date,
        state.clock.date,
      ),
    })),
    currentStreak: selectCurrentStreak(state),
    longestStreak: selectLongestStreak(state),
    completions: COMPLETION_DAY_COUNTS.map(dayCount =>
      sumCompletions(selectRecentCompletions(state, dayCount).values()),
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
