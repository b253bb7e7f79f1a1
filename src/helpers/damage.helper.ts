import { uniq } from 'es-toolkit/array';
import type { DamagedRow, MissingRecord } from '../types/damage.type';
import type { PersistedState } from '../types/persistedState.type';
import { formatMonth } from './date.helper';
import { formatList } from './text.helper';

const SLICE_DESCRIPTIONS: Partial<Record<keyof PersistedState, string>> = {
  profile: 'your profile and settings',
  supplements: 'a supplement',
  stocks: 'a stock count',
  history: 'your history',
};

export function describeSlice(name: keyof PersistedState): string {
  return SLICE_DESCRIPTIONS[name] ?? 'one of your records';
}

/** "the doses of November 2026" or "the label and schedule of Zinc". */
export function describeMissingRecord(record: MissingRecord): string {
  return record.kind === 'month'
    ? `the doses of ${formatMonth(`${record.month}-01`)}`
    : `the label and schedule of ${record.name}`;
}

export function formatMissingRecords(
  records: readonly MissingRecord[],
): string {
  return formatList(uniq(records.map(describeMissingRecord)));
}

export function toMissingRecord({
  sliceName,
  id,
  supplementName,
}: DamagedRow): MissingRecord | undefined {
  if (sliceName === 'history' && id) {
    return { kind: 'month', month: id };
  }
  return sliceName === 'supplements' && supplementName
    ? { kind: 'supplement', name: supplementName }
    : undefined;
}

export function describeDamagedRow(row: DamagedRow): string {
  const record = toMissingRecord(row);
  if (record) {
    return describeMissingRecord(record);
  }
  return row.sliceName === 'stocks'
    ? `the stock count of ${row.supplementName}`
    : describeSlice(row.sliceName);
}
