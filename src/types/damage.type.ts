import { z } from 'zod';
import type { PersistedState } from './persistedState.type';
import { localMonthSchema } from './primitive.type';

/** Records that were lost to damage, and that an export therefore lacks. */
export const missingRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('month'), month: localMonthSchema }),
  z.object({ kind: z.literal('supplement'), name: z.string() }),
]);

export type MissingRecord = z.infer<typeof missingRecordSchema>;

/** A stored row that was read, but is missing or invalid. */
export interface DamagedRow {
  sliceName: keyof PersistedState;
  key: string;
  /** The id of the entry, for a row of a collection. */
  id?: string;
  /** The supplement that the row belongs to, where its name is still readable. */
  supplementName?: string;
}
