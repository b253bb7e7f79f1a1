import fc from 'fast-check';
import { EMPTY_STATE } from '../../src/storage/emptyState';
import { selectIsDataReady } from '../../src/store/selectors/baseSelectors';
import { saveState } from '../../src/store/thunks/persistenceThunks';
import type { DoseLog } from '../../src/types/history.type';
import type { PersistedState } from '../../src/types/persistedState.type';
import { flushPendingWork } from '../createTestStore';
import { faultScriptArbitrary, InjectedError } from './FaultyStorage';
import type { ModelApp } from './modelApp';
import { performAction } from './performAction';
import {
  userActionArbitrary,
  type UserAction,
  type ValueOf,
} from './userActions';

/** What an action throws when a restore or deletion replaces its data while it waits. */
const STALE_TARGET_MESSAGE =
  /Unknown supplementId|is not loaded|profile is null|No file exists/;

function isInjectedError(error: unknown): boolean {
  return (
    error instanceof InjectedError ||
    (error instanceof Error && isInjectedError(error.cause))
  );
}

const stepArbitrary = fc.record({
  action: userActionArbitrary,
  tapCount: fc.constantFrom(1, 1, 1, 2),
  // The pause before the next step. Without either part, both start in one tick.
  microtaskCount: fc.nat(12),
  delayMs: fc.constantFrom(0, 0, 3, 450, 2000),
});

export const faultSessionArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 12, size: 'max' }),
  faults: faultScriptArbitrary,
  isKilledEarly: fc.boolean(),
});

/**
 * Runs overlapping actions against faulty storage, and returns what the next
 * launch is entitled to find. `backupState` is the result of a restore.
 */
export async function runFaultSession(
  app: ModelApp,
  { steps, faults, isKilledEarly }: ValueOf<typeof faultSessionArbitrary>,
  backupState: PersistedState,
) {
  const { store, services } = app;
  const states: PersistedState[] = [store.getState()];
  const replacements: Partial<Record<UserAction['type'], PersistedState>> = {
    restoreBackup: backupState,
    deleteAll: EMPTY_STATE,
  };
  const hasReplacement = steps.some(
    ({ action }) => action.type in replacements,
  );
  /** Replacements that storage may hold although the store does not. */
  const unconfirmedStates = new Set<PersistedState>();
  const acknowledgedLogs: DoseLog[] = [];
  const errors: unknown[] = [];
  let acknowledgedIndex = 0;
  let unsettledCount = 0;

  async function performAndAcknowledge(action: UserAction) {
    const replacement = replacements[action.type] && {
      ...replacements[action.type]!,
    };
    if (replacement) {
      unconfirmedStates.add(replacement);
    }
    const result = await performAction(app, action);
    if (replacement && selectIsDataReady(store.getState())) {
      unconfirmedStates.delete(replacement);
    }
    const stateIndex = states.length - 1;
    if (await store.dispatch(saveState())) {
      acknowledgedIndex = Math.max(acknowledgedIndex, stateIndex);
      acknowledgedLogs.push(
        ...(Array.isArray(result)
          ? result.flatMap(({ after }) => after ?? [])
          : []),
      );
    }
  }

  store.subscribe(() => states.push(store.getState()));
  services.keyValueStorage.injectFaults(faults);
  for (const { action, tapCount, microtaskCount, delayMs } of steps) {
    for (let tap = 0; tap < tapCount; tap += 1) {
      unsettledCount += 1;
      performAndAcknowledge(action)
        .catch(error => errors.push(error))
        .finally(() => (unsettledCount -= 1));
    }
    for (let microtask = 0; microtask < microtaskCount; microtask += 1) {
      await Promise.resolve();
    }
    if (delayMs > 0) {
      await jest.advanceTimersByTimeAsync(delayMs);
    }
  }
  if (!isKilledEarly) {
    await flushPendingWork();
  }
  const hasFinished = !isKilledEarly && !services.keyValueStorage.isStopped;
  services.keyValueStorage.isStopped = true;

  return {
    permittedStates: [...states.slice(acknowledgedIndex), ...unconfirmedStates],
    acknowledgedLogs: [...acknowledgedLogs],
    hasReplacement,
    isDeadlocked: hasFinished && unsettledCount > 0,
    unexpectedErrors: errors.filter(
      error =>
        !isInjectedError(error) &&
        !(hasReplacement && STALE_TARGET_MESSAGE.test(String(error))),
    ),
  };
}
