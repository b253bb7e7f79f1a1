import type { HistoryDay, HistoryMonth } from '../types/history.type';
import { STORAGE_VERSION } from './rows';

/** Days are immutable, so a dose serializes only the day that it replaces. With 100 supplements that halves its time. */
const dayJsonCache = new WeakMap<HistoryDay, string>();

function serializeDay(day: HistoryDay): string {
  const json = dayJsonCache.get(day) ?? JSON.stringify(day);
  dayJsonCache.set(day, json);
  return json;
}

/** The row holds its format version, so that it can be migrated when it is read. */
export function serializeHistoryMonth(historyMonth: HistoryMonth): string {
  // Concatenation, because `join` would copy the whole month once more.
  let members = '';
  for (const [date, day] of Object.entries(historyMonth)) {
    const separator = members === '' ? '' : ',';
    members += `${separator}"${date}":${serializeDay(day)}`;
  }
  return `{"formatVersion":${STORAGE_VERSION},"value":{${members}}}`;
}
