import fc from 'fast-check';
import isDeepEqual from 'fast-deep-equal';
import { buildMonthIndex } from '../../src/domain/adherence/adherenceIndex';
import { sumDecimals } from '../../src/domain/common/decimal';
import type { PersistedState } from '../../src/types/persistedState.type';
import type { UserData } from '../../src/types/userData.type';
import {
  exportAndReadBackup,
  flushPendingWork,
  hydrateStorage,
  readBackupText,
} from '../createTestStore';
import { faultSessionArbitrary, runFaultSession } from './faultSession';
import {
  launchInitialApp,
  listDoseLogs,
  listHistoryDays,
  MODEL_PARAMETERS,
  relaunchApp,
  type ModelApp,
} from './modelApp';

const FULLY_LOADED_SLICES = [
  'profile',
  'supplements',
  'stocks',
  'adherenceIndex',
  'reminders',
] as const;

jest.useFakeTimers();

function readStoredState({ store, services }: ModelApp) {
  const months = Object.keys(store.getState().adherenceIndex);
  return hydrateStorage(services.keyValueStorage, months);
}

function isStoredFormOf(stored: PersistedState, state: PersistedState) {
  return (
    FULLY_LOADED_SLICES.every(key => isDeepEqual(stored[key], state[key])) &&
    Object.entries(state.history).every(([month, historyMonth]) =>
      isDeepEqual(stored.history[month], historyMonth),
    )
  );
}

function expectIndexToEqualLogs({
  history,
  adherenceIndex,
  supplements,
}: PersistedState) {
  for (const [month, historyMonth] of Object.entries(history)) {
    expect(adherenceIndex[month]).toEqual(
      buildMonthIndex(month, historyMonth, Object.values(supplements)),
    );
  }
}

function expectOneLogPerSlot({ history }: PersistedState) {
  const slotKeys = listDoseLogs(history)
    .filter(({ doseSlotId }) => doseSlotId !== null)
    .map(({ plannedDate, doseSlotId }) => `${plannedDate} ${doseSlotId}`);
  expect(slotKeys).toEqual([...new Set(slotKeys)]);
}

function expectStockToEqualEvents({ stocks, history }: UserData) {
  const events = listHistoryDays(history).flatMap(day => day.stockEvents);
  for (const [id, { stockUnits }] of Object.entries(stocks)) {
    const deltas = events
      .filter(({ supplementId }) => supplementId === id)
      .map(({ delta }) => delta);
    expect(sumDecimals(deltas)).toBe(stockUnits ?? '0');
  }
}

it('keeps acknowledged writes and consistent data through storage faults and relaunches', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(faultSessionArbitrary, { minLength: 1, maxLength: 3 }),
      async sessions => {
        let app = await launchInitialApp();
        const backupState = app.store.getState();

        for (const session of sessions) {
          await flushPendingWork();
          const earlierLogs = listDoseLogs(
            (await readStoredState(app)).history,
          );
          const outcome = await runFaultSession(app, session, backupState);
          const { changedLogIds, services } = app;
          const expectedLogs = [
            ...earlierLogs,
            ...outcome.acknowledgedLogs,
          ].filter(
            ({ id }) => !outcome.hasReplacement && !changedLogIds.has(id),
          );

          app = await relaunchApp(app);

          expect(outcome).toMatchObject({
            isDeadlocked: false,
            unexpectedErrors: [],
          });
          expect(app.store.getState().session.dataStatus).toBe('ready');
          const stored = await readStoredState(app);
          expect(
            outcome.permittedStates.some(state =>
              isStoredFormOf(stored, state),
            ),
          ).toBe(true);
          expect(listDoseLogs(stored.history)).toEqual(
            expect.arrayContaining(expectedLogs),
          );
          expectIndexToEqualLogs(stored);
          expectOneLogPerSlot(stored);
          for (const { text } of services.fileSystem.savedFiles) {
            expectStockToEqualEvents(await readBackupText(text));
          }
          if (stored.profile !== null) {
            expectStockToEqualEvents(await exportAndReadBackup(app));
          }
        }
      },
    ),
    MODEL_PARAMETERS,
  ));
