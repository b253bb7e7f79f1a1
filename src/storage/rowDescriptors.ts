import { z } from 'zod';
import { missingRecordSchema } from '../types/damage.type';
import { historyMonthSchema, monthIndexSchema } from '../types/history.type';
import type { PersistedState } from '../types/persistedState.type';
import { clockReadingSchema } from '../types/primitive.type';
import { profileSchema } from '../types/profile.type';
import { purchaseSchema } from '../types/purchase.type';
import { reminderStateSchema } from '../types/reminder.type';
import { stockSchema } from '../types/stock.type';
import { supplementSchema } from '../types/supplement.type';
import type { UserData } from '../types/userData.type';
import { serializeHistoryMonth } from './historySerialization';

export type SliceName = keyof PersistedState;

/** A slice that is stored as one row. */
interface SingleRowDescriptor<Value> {
  kind: 'single';
  key: string;
  schema: z.ZodType<Value>;
}

/** A record that is stored as one row per entry, under the key `<keyPrefix>:<id>`. */
export interface CollectionDescriptor<Entry> {
  kind: 'collection';
  keyPrefix: string;
  schema: z.ZodType<Entry>;
  /** For a collection that is loaded on demand: the ids of all entries, loaded or not. */
  listStoredIds?: (state: PersistedState) => string[];
  /** Replaces `JSON.stringify`. */
  serializeEntry?(entry: Entry): string;
}

export type RowDescriptor<Value = Record<string, unknown>> =
  | SingleRowDescriptor<Value>
  | (Value extends Record<string, infer Entry>
      ? CollectionDescriptor<Entry>
      : never);

/** How each slice of `PersistedState` is stored. Reading, writing, deleting and backups follow this table. */
export const ROW_DESCRIPTORS = {
  profile: {
    kind: 'single',
    key: 'profile',
    // Null after a damaged profile, until it is entered again.
    schema: profileSchema.nullable(),
    isBackedUp: true,
  },
  supplements: {
    kind: 'collection',
    keyPrefix: 'supplement',
    schema: supplementSchema,
    isBackedUp: true,
  },
  stocks: {
    kind: 'collection',
    keyPrefix: 'stock',
    schema: stockSchema,
    isBackedUp: true,
  },
  lastChange: {
    kind: 'single',
    key: 'lastChange',
    schema: clockReadingSchema.nullable(),
    isBackedUp: true,
  },
  missingRecords: {
    kind: 'single',
    key: 'missingRecords',
    schema: z.array(missingRecordSchema),
    isBackedUp: true,
  },
  history: {
    kind: 'collection',
    keyPrefix: 'history',
    // A launch validates up to a thousand records, which a compiled schema does five times faster.
    schema: z.compile(historyMonthSchema),
    listStoredIds: state => Object.keys(state.adherenceIndex),
    serializeEntry: serializeHistoryMonth,
    isBackedUp: true,
  },
  adherenceIndex: {
    kind: 'collection',
    keyPrefix: 'adherenceIndex',
    schema: z.compile(monthIndexSchema),
    isBackedUp: false,
  },
  reminders: {
    kind: 'single',
    key: 'reminders',
    schema: reminderStateSchema,
    isBackedUp: false,
  },
  purchase: {
    kind: 'single',
    key: 'purchase',
    schema: purchaseSchema,
    isBackedUp: false,
  },
} as const satisfies {
  [Name in SliceName]: RowDescriptor<PersistedState[Name]> & {
    isBackedUp: Name extends keyof UserData ? true : false;
  };
};

export const SLICE_NAMES = Object.keys(ROW_DESCRIPTORS) as SliceName[];

/** The purchase belongs to the app store account, so it outlives a restore and a deletion. */
export const USER_SLICE_NAMES = SLICE_NAMES.filter(name => name !== 'purchase');
export const PURCHASE_KEY = ROW_DESCRIPTORS.purchase.key;

export const BACKUP_SLICE_NAMES = SLICE_NAMES.filter(
  (name): name is keyof UserData => ROW_DESCRIPTORS[name].isBackedUp,
);

export function getEntryKey(
  { keyPrefix }: CollectionDescriptor<unknown>,
  id: string,
): string {
  return `${keyPrefix}:${id}`;
}
