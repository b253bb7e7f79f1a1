import { z } from 'zod';
import { memoizeByIdentity } from '../domain/common/collections';
import {
  historyMonthSchema,
  type DoseLog,
  type HistoryDay,
  type HistoryMonth,
} from '../types/history.type';
import type { LocalDate } from '../types/primitive.type';
import type { StockEvent } from '../types/stock.type';

// Every dose rewrites its month, and field names would be half of that text. So
// a record is stored as an array of values, in the order of these lists.

const DOSE_LOG_FIELDS: readonly (keyof DoseLog)[] = [
  'id',
  'supplementId',
  'doseSlotId',
  'plannedDate',
  'status',
  'takenAt',
  'utcOffsetMinutes',
  'units',
  'deductedUnits',
  'createdAt',
];

const STOCK_EVENT_FIELDS: readonly (keyof StockEvent)[] = [
  'id',
  'supplementId',
  'delta',
  'reason',
  'at',
];

function encodeRecords<Item>(
  records: readonly Item[],
  fields: readonly (keyof Item)[],
): unknown[][] {
  return records.map(record => fields.map(field => record[field]));
}

function decodeRecord(values: unknown[], fields: readonly string[]): unknown {
  const record: Record<string, unknown> = {};
  fields.forEach((field, index) => {
    record[field] = values[index];
  });
  return record;
}

function createRecordsDecoder(fields: readonly string[]): z.ZodType {
  return z
    .array(z.custom<unknown[]>(Array.isArray))
    .transform(records => records.map(values => decodeRecord(values, fields)));
}

const monthDecoder: z.ZodType = z.record(
  z.string(),
  z.object({
    doseLogs: createRecordsDecoder(DOSE_LOG_FIELDS),
    stockEvents: createRecordsDecoder(STOCK_EVENT_FIELDS),
  }),
);

export const historyRowSchema = monthDecoder.pipe(historyMonthSchema);

/** Memoized, so that a dose serializes only its own day. */
const serializeDay = memoizeByIdentity((day: HistoryDay, date: LocalDate) => {
  const encodedDay = {
    doseLogs: encodeRecords(day.doseLogs, DOSE_LOG_FIELDS),
    stockEvents: encodeRecords(day.stockEvents, STOCK_EVENT_FIELDS),
  };
  return `"${date}":${JSON.stringify(encodedDay)}`;
});

export function serializeHistoryRow(historyMonth: HistoryMonth): string {
  const members = Object.entries(historyMonth).map(([date, day]) =>
    serializeDay(day, date),
  );
  return `{${members.join(',')}}`;
}
