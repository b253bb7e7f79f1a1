import { z } from 'zod';
import {
  decimalSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
  type Decimal,
  type LocalDate,
  type LocalMonth,
  type LocalTime,
} from './primitive.type';
import type { DoseSlot } from './schedule.type';
import { stockEventSchema, type Stock } from './stock.type';
import type { Supplement, SupplementRevision } from './supplement.type';

const MIN_DAYS_PER_MONTH = 28;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const doseLogSchema = z.object({
  id: idSchema,
  supplementId: idSchema,
  /** Null for an extra or as-needed dose. */
  doseSlotId: idSchema.nullable(),
  /** Index into `Supplement.revisions`. It fixes the label, and the slot's planned time and amount. */
  revisionIndex: z.int().nonnegative(),
  plannedDate: localDateSchema,
  status: z.enum(['taken', 'skipped']),
  /** Null when skipped. */
  takenAt: timestampSchema.nullable(),
  /** The offset at `takenAt`, so that the displayed time survives travel. */
  utcOffsetMinutes: z
    .number()
    .min(-MAX_UTC_OFFSET_MINUTES)
    .max(MAX_UTC_OFFSET_MINUTES),
  units: decimalSchema,
  /** What was subtracted from stock after clamping at 0. */
  deductedUnits: decimalSchema,
  createdAt: timestampSchema,
});

const historyDaySchema = z.object({
  doseLogs: z.array(doseLogSchema),
  /** The changes of stock that were made on this date, oldest first. */
  stockEvents: z.array(stockEventSchema),
});

export const historyMonthSchema = z.record(localDateSchema, historyDaySchema);

/** One check rather than `z.array`, because every month's index is validated at launch. */
const dailyCountsSchema = z.custom<number[]>(
  value =>
    Array.isArray(value) &&
    value.length >= MIN_DAYS_PER_MONTH &&
    value.every(Number.isInteger),
);

/** What adherence needs of one month. Each array of counts starts with the month's first day. */
export const monthIndexSchema = z.object({
  takenCounts: dailyCountsSchema,
  /** Logged slots, and unlogged ones that are not optional. */
  dueCounts: dailyCountsSchema,
  /** The days of the month, from 1, on which an extra dose was taken. */
  extraDoseDays: z.custom<number[]>(Array.isArray),
  takenSupplementIds: z.custom<string[]>(Array.isArray),
});

export type DoseLog = z.infer<typeof doseLogSchema>;
export type HistoryDay = z.infer<typeof historyDaySchema>;
export type HistoryMonth = Record<LocalDate, HistoryDay>;
export type History = Record<LocalMonth, HistoryMonth>;

/** Returns the logs of a date. */
export type DoseLogLookup = (date: LocalDate) => readonly DoseLog[];

/** Logs, stock events and counts, which change together. */
export interface Ledger {
  history: History;
  /** By supplement id. */
  stocks: Record<string, Stock>;
}

export type MonthIndex = z.infer<typeof monthIndexSchema>;
export type AdherenceIndex = Record<LocalMonth, MonthIndex>;

/** A log of one date, or a due slot of that date that has no log. */
export interface Dose {
  /** The slot id, or the log id of an extra dose. Unique within a date. */
  id: string;
  plannedDate: LocalDate;
  supplement: Supplement;
  /** The revision of the log, else the one in force on `plannedDate`. */
  revision: SupplementRevision;
  /** Null for an extra dose. */
  doseSlot: DoseSlot | null;
  doseLog: DoseLog | null;
  status: 'pending' | DoseLog['status'];
  /** True for an unlogged slot that drops out when its date ends. */
  isOptional: boolean;
  /** The logged amount, else the planned one. */
  units: Decimal;
  /** The time at which it was taken, else the planned time. */
  time: LocalTime;
  /** `time` in minutes from the start of `plannedDate`; 1440 or more after midnight. */
  minuteOffset: number;
}
