import type { PersistedState } from './persistedState.type';
import type { Profile } from './profile.type';

/** Everything that the user entered, with every month of history. */
export interface UserData extends Omit<
  PersistedState,
  'adherenceIndex' | 'reminders' | 'purchase'
> {
  profile: Profile;
}

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (completedFraction: number) => void;
