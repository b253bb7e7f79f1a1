import { intersection, partition, union, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import type { ErrorLog } from '../helpers/errorLog.helper';
import type { DamagedRow } from '../types/damage.type';
import type { PersistedState } from '../types/persistedState.type';
import type { LocalMonth } from '../types/primitive.type';
import type { KeyValueStorage } from '../types/services.type';
import { findRevisionInconsistency } from './consistency';
import { EMPTY_STATE } from './emptyState';
import {
  getEntryKey,
  ROW_DESCRIPTORS,
  USER_SLICE_NAMES,
  type CollectionDescriptor,
  type SliceName,
} from './rowDescriptors';
import {
  DamagedRowError,
  listIdsOfKeys,
  MANIFEST_KEY,
  TOMBSTONE,
  tryParseRow,
  type Manifest,
  type NullableRows,
} from './rows';

/** The copies of damaged rows have this key prefix. Only the raw export reads them. */
export const QUARANTINE_KEY_PREFIX = 'damaged';

/** From this much text, about 150 revisions, compiling a schema costs less than it saves. */
const MIN_COMPILED_CHARACTER_COUNT = 100_000;

/** What a launch reads: every key, and the rows that are not loaded on demand. */
export interface LaunchRows {
  keys: string[];
  rows: NullableRows;
}

export async function readLaunchRows(
  storage: KeyValueStorage,
): Promise<LaunchRows> {
  const keys = await storage.getAllKeys();
  const deferredPrefixes = [
    ROW_DESCRIPTORS.history.keyPrefix,
    QUARANTINE_KEY_PREFIX,
  ];
  const launchKeys = keys.filter(key =>
    deferredPrefixes.every(prefix => !key.startsWith(`${prefix}:`)),
  );
  return {
    keys,
    rows: await storage.getMany(uniq([MANIFEST_KEY, ...launchKeys])),
  };
}

/**
 * The keys decide which entries exist, so a damaged manifest hides none. `listedIds`
 * gives their order, and distinguishes an emptied row from a tombstone.
 */
export function listEntryIds(
  { keys, rows }: LaunchRows,
  keyPrefixes: readonly string[],
  listedIds: readonly string[] = [],
): string[] {
  const listIds = (selectedKeys: readonly string[]): string[] =>
    keyPrefixes.flatMap(prefix => listIdsOfKeys(selectedKeys, prefix));
  return union(
    intersection(listedIds, listIds(keys)),
    listIds(keys.filter(key => rows[key])),
  );
}

/** A month exists if it has an index row, or a history row whose index is not a tombstone. */
export function listStoredMonths(
  launchRows: LaunchRows,
  listedMonths?: readonly LocalMonth[],
): LocalMonth[] {
  const { history, adherenceIndex } = ROW_DESCRIPTORS;
  return union(
    listEntryIds(launchRows, [adherenceIndex.keyPrefix], listedMonths),
    listIdsOfKeys(launchRows.keys, history.keyPrefix).filter(
      month =>
        launchRows.rows[getEntryKey(adherenceIndex, month)] !== TOMBSTONE,
    ),
  );
}

/** A supplement and its stock exist together, so either row reveals that the other is missing. */
const SUPPLEMENT_KEY_PREFIXES = [
  ROW_DESCRIPTORS.supplements.keyPrefix,
  ROW_DESCRIPTORS.stocks.keyPrefix,
];

function listLaunchIds(
  launchRows: LaunchRows,
  descriptor: CollectionDescriptor<unknown>,
  listedIds?: readonly string[],
): string[] {
  const { keyPrefix, listStoredIds } = descriptor;
  if (listStoredIds) {
    return [];
  }
  if (descriptor === ROW_DESCRIPTORS.adherenceIndex) {
    return listStoredMonths(launchRows, listedIds);
  }
  const isPerSupplement = SUPPLEMENT_KEY_PREFIXES.some(
    prefix => prefix === keyPrefix,
  );
  return listEntryIds(
    launchRows,
    isPerSupplement ? SUPPLEMENT_KEY_PREFIXES : [keyPrefix],
    listedIds,
  );
}

function getEntrySchema(
  { rows }: LaunchRows,
  descriptor: CollectionDescriptor<unknown>,
  ids: readonly string[],
): z.ZodType {
  const characterCount = sumBy(
    ids,
    id => rows[getEntryKey(descriptor, id)]?.length ?? 0,
  );
  return characterCount < MIN_COMPILED_CHARACTER_COUNT
    ? descriptor.schema
    : z.compile(descriptor.schema);
}

/** A damaged entry is omitted from the state, and a damaged single row has its initial value. */
export function parseLaunchRows(
  launchRows: LaunchRows,
  manifest: Manifest | undefined,
  errorLog: ErrorLog,
): { state: PersistedState; damagedRows: DamagedRow[] } {
  const damagedRows: DamagedRow[] = [];
  const parseValue = (row: DamagedRow, schema: z.ZodType): unknown => {
    const value = tryParseRow(launchRows.rows, row.key, schema, errorLog);
    if (value === undefined) {
      damagedRows.push(row);
    }
    return value;
  };
  const parseSlice = (sliceName: SliceName): unknown => {
    const descriptor = ROW_DESCRIPTORS[sliceName];
    if (descriptor.kind === 'single') {
      return (
        parseValue({ sliceName, key: descriptor.key }, descriptor.schema) ??
        EMPTY_STATE[sliceName]
      );
    }
    const ids = listLaunchIds(
      launchRows,
      descriptor,
      manifest?.entryIds[sliceName],
    );
    const schema = getEntrySchema(launchRows, descriptor, ids);
    const entries = ids.map(id => [
      id,
      parseValue({ sliceName, id, key: getEntryKey(descriptor, id) }, schema),
    ]);
    return Object.fromEntries(
      entries.filter(([, value]) => value !== undefined),
    );
  };

  const state: PersistedState = {
    ...EMPTY_STATE,
    ...Object.fromEntries(
      USER_SLICE_NAMES.map(name => [name, parseSlice(name)]),
    ),
  };
  const [consistentEntries, inconsistentEntries] = partition(
    Object.entries(state.supplements),
    ([id, supplement]) =>
      id === supplement.id && !findRevisionInconsistency(supplement),
  );
  for (const [id, supplement] of inconsistentEntries) {
    const key = getEntryKey(ROW_DESCRIPTORS.supplements, id);
    errorLog.recordError(
      new DamagedRowError(key, findRevisionInconsistency(supplement)),
    );
    damagedRows.push({ sliceName: 'supplements', id, key });
  }
  return {
    state: { ...state, supplements: Object.fromEntries(consistentEntries) },
    damagedRows,
  };
}
