import type { PersistedState } from '../types/persistedState.type';

/** The state of a fresh install. */
export const EMPTY_STATE: PersistedState = {
  profile: null,
  supplements: {},
  stocks: {},
  history: {},
  adherenceIndex: {},
  lastChange: null,
  missingRecords: [],
  reminders: { snoozes: [], alertedSupplementIds: [], dismissedProblem: null },
  purchase: { lifetimeUnlocked: false, verifiedAt: null },
};
