import type { History } from './history.type';
import type { Profile } from './profile.type';
import type { SupplementWithStock } from './supplement.type';

/** Everything that the user entered, with every month of history. */
export interface UserData {
  profile: Profile;
  supplements: SupplementWithStock[];
  history: History;
}

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (completedFraction: number) => void;
