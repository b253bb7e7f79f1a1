import { buildMonthIndex } from '../domain/adherence/adherenceIndex';
import { mapWithProgress } from '../helpers/async.helper';
import type { PersistedState } from '../types/persistedState.type';
import type { ProgressListener, UserData } from '../types/userData.type';
import { EMPTY_STATE } from './emptyState';
import {
  getEntryKey,
  ROW_DESCRIPTORS,
  USER_SLICE_NAMES,
  type CollectionDescriptor,
  type SliceName,
} from './rowDescriptors';
import {
  FORMAT_NAME,
  MANIFEST_KEY,
  STORAGE_VERSION,
  TOMBSTONE,
  type Manifest,
  type Rows,
} from './rows';

type Entries = Record<string, unknown>;

export function serializeManifest(state: PersistedState): string {
  const manifest: Manifest = {
    formatVersion: STORAGE_VERSION,
    formatName: FORMAT_NAME,
    entryIds: {},
  };
  for (const name of USER_SLICE_NAMES) {
    const descriptor = ROW_DESCRIPTORS[name];
    if (descriptor.kind === 'collection') {
      manifest.entryIds[name] =
        'listStoredIds' in descriptor
          ? descriptor.listStoredIds(state)
          : Object.keys(state[name] as Entries);
    }
  }
  return JSON.stringify(manifest);
}

function serializeEntry(
  descriptor: CollectionDescriptor<unknown>,
  entry: unknown,
): string {
  return descriptor.serializeEntry?.(entry) ?? JSON.stringify(entry);
}

export function diffCollection(
  descriptor: CollectionDescriptor<unknown>,
  saved: Entries,
  current: Entries,
): Rows {
  const changedIds = [
    ...Object.keys(current).filter(id => saved[id] !== current[id]),
    ...Object.keys(saved).filter(id => !(id in current)),
  ];
  return Object.fromEntries(
    changedIds.map(id => [
      getEntryKey(descriptor, id),
      id in current ? serializeEntry(descriptor, current[id]) : TOMBSTONE,
    ]),
  );
}

/** `saved` is null when storage holds no row of the slice. */
function diffSlice(
  name: SliceName,
  saved: PersistedState | null,
  current: PersistedState,
): Rows {
  if (saved?.[name] === current[name]) {
    return {};
  }
  const descriptor = ROW_DESCRIPTORS[name];
  return descriptor.kind === 'single'
    ? { [descriptor.key]: JSON.stringify(current[name]) }
    : diffCollection(
        descriptor,
        (saved?.[name] ?? {}) as Entries,
        current[name] as Entries,
      );
}

function diffUserRows(
  saved: PersistedState | null,
  current: PersistedState,
): Rows {
  const manifest = serializeManifest(current);
  const hasSameManifest =
    saved !== null && serializeManifest(saved) === manifest;
  return Object.assign(
    hasSameManifest ? {} : { [MANIFEST_KEY]: manifest },
    ...USER_SLICE_NAMES.map(name => diffSlice(name, saved, current)),
  );
}

/** The rows whose value in `current` is not the same object as in `saved`, with a tombstone for each removed entry. */
export function getChangedRows(
  saved: PersistedState,
  current: PersistedState,
): Rows {
  // No user row is written without a profile, so the first write includes them all.
  const savedUserState = saved.profile === null ? null : saved;
  return {
    ...(current.profile !== null && diffUserRows(savedUserState, current)),
    ...diffSlice('purchase', saved, current),
  };
}

/** The manifest and every user row of `state`. */
export function serializeState(state: PersistedState): Rows {
  return diffUserRows(null, state);
}

/** Every row that storage needs to hold exactly `userData`. It yields after each step of `onProgress`. */
export async function serializeUserData(
  { history, ...launchData }: UserData,
  onProgress?: ProgressListener,
): Promise<Rows> {
  const supplements = Object.values(launchData.supplements);
  const months = await mapWithProgress(
    Object.entries(history),
    ([month, historyMonth]) => ({
      month,
      monthIndex: buildMonthIndex(month, historyMonth, supplements),
      rows: diffCollection(
        ROW_DESCRIPTORS.history,
        {},
        { [month]: historyMonth },
      ),
    }),
    onProgress,
  );
  const adherenceIndex = Object.fromEntries(
    months.map(({ month, monthIndex }) => [month, monthIndex]),
  );
  return Object.assign(
    serializeState({ ...EMPTY_STATE, ...launchData, adherenceIndex }),
    ...months.map(({ rows }) => rows),
  );
}
