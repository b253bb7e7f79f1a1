import { keyBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { pickBy } from 'es-toolkit/object/pickBy';
import { CapacityError } from '../helpers/error.helper';
import type { History } from '../types/history.type';
import type { Supplement } from '../types/supplement.type';
import { assertRowsFit } from './guardedStorage';
import { ROW_DESCRIPTORS } from './rowDescriptors';
import { diffCollection } from './serialization';

// A change is refused before it reaches the state, because a row that cannot be written would block every later write.

/** More than anyone takes, and few enough for a restore to check quickly. */
export const MAX_SUPPLEMENT_COUNT = 2000;
/** A month with fewer records always fits, so a dose need not serialize it twice. */
const MAX_UNCHECKED_RECORD_COUNT = 4000;

export function assertMonthsFit(previous: History, changed: History): void {
  const largeMonths = pickBy(
    changed,
    (historyMonth, month) =>
      historyMonth !== previous[month] &&
      sumBy(
        Object.values(historyMonth),
        day => day.doseLogs.length + day.stockEvents.length,
      ) > MAX_UNCHECKED_RECORD_COUNT,
  );
  assertRowsFit(diffCollection(ROW_DESCRIPTORS.history, {}, largeMonths));
}

export function assertSupplementsFit(
  saved: Record<string, Supplement>,
  changed: readonly Supplement[],
): void {
  const supplements = { ...saved, ...keyBy(changed, ({ id }) => id) };
  if (Object.keys(supplements).length > MAX_SUPPLEMENT_COUNT) {
    throw new CapacityError(
      `The supplement count exceeds ${MAX_SUPPLEMENT_COUNT}`,
    );
  }
  assertRowsFit(
    diffCollection(ROW_DESCRIPTORS.supplements, saved, supplements),
  );
}
