import type { MissingRecord } from './damage.type';
import type { AdherenceIndex, History } from './history.type';
import type { ClockReading } from './primitive.type';
import type { Profile } from './profile.type';
import type { Purchase } from './purchase.type';
import type { ReminderState } from './reminder.type';
import type { Stock } from './stock.type';
import type { Supplement } from './supplement.type';

/** The slices of the store that are written to storage. */
export interface PersistedState {
  /** Null until onboarding is complete. */
  profile: Profile | null;
  supplements: Record<string, Supplement>;
  /** By supplement id. */
  stocks: Record<string, Stock>;
  /** Only the months that are loaded. */
  history: History;
  /** Has one entry for every stored month, loaded or not. */
  adherenceIndex: AdherenceIndex;
  /** The latest clock reading at which a supplement, log or count changed. */
  lastChange: ClockReading | null;
  missingRecords: MissingRecord[];
  reminders: ReminderState;
  purchase: Purchase;
}
