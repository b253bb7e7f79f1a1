import { changeSupplementStatus } from '../domain/schedule/pauses';
import { UNCOUNTED_STOCK } from '../domain/stock/stockCounts';
import { getLatestRevision } from '../domain/supplements/revisions';
import { createSupplement } from '../domain/supplements/supplementEdits';
import type { DamagedRow } from '../types/damage.type';
import type { ClockReading, Timestamp } from '../types/primitive.type';
import type { KeyValueStorage } from '../types/services.type';
import type { RevisionContent, Supplement } from '../types/supplement.type';
import { QUARANTINE_KEY_PREFIX } from './launchRows';
import type { SliceName } from './rowDescriptors';
import type { Rows } from './rows';

const UNKNOWN_NAME = 'Unreadable supplement';

/** Rows that are derived or disposable, and so are repaired without asking. */
const AUTO_REPAIRED_SLICE_NAMES: readonly SliceName[] = [
  'adherenceIndex',
  'reminders',
  'lastChange',
  'missingRecords',
];

/** Records that the user entered are damaged. The launch continues only with `acceptsLoss`. */
export class DamagedDataError extends Error {
  readonly damagedRows: DamagedRow[];

  constructor(damagedRows: DamagedRow[]) {
    super(
      `Damaged storage rows: ${damagedRows.map(({ key }) => key).join(', ')}`,
    );
    this.damagedRows = damagedRows;
  }
}

export function needsConsent({ sliceName }: DamagedRow): boolean {
  return !AUTO_REPAIRED_SLICE_NAMES.includes(sliceName);
}

/** A deleted supplement without a label, which keeps the logs of a damaged one readable. */
export function createPlaceholderSupplement(
  id: string,
  damagedText: string | null | undefined,
  reading: ClockReading,
): Supplement {
  // The name is near the start of the row, so it usually survives truncation.
  const name =
    /^[^[]*"name":"([^"\\]{1,80})"/.exec(damagedText ?? '')?.[1] ??
    UNKNOWN_NAME;
  const content: RevisionContent = {
    form: 'capsule',
    servingUnitLabel: 'capsule',
    servingSize: '1',
    nutrients: [],
    otherIngredients: [],
    schedule: null,
  };
  const draft = {
    ...UNCOUNTED_STOCK,
    catalogId: null,
    name,
    brand: '',
    barcode: null,
    notes: '',
    tint: 'slate',
    remindersOn: false,
    content,
  } as const;
  const supplement = changeSupplementStatus(
    createSupplement(id, draft, reading),
    'deleted',
    reading,
  );
  // A month of format version 1 converts against the revisions without `createdAt`.
  return {
    ...supplement,
    revisions: [{ ...getLatestRevision(supplement), createdAt: null }],
  };
}

/** Copies of the bytes of `damagedRows`, under keys that no later write replaces. */
export async function readQuarantineRows(
  storage: KeyValueStorage,
  damagedRows: readonly Pick<DamagedRow, 'key'>[],
  timestamp: Timestamp,
): Promise<Rows> {
  const rows = await storage.getMany(damagedRows.map(({ key }) => key));
  return Object.fromEntries(
    Object.entries(rows).flatMap(([key, text]) =>
      text ? [[`${QUARANTINE_KEY_PREFIX}:${timestamp}:${key}`, text]] : [],
    ),
  );
}
