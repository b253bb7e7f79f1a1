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
import { stockEventSchema } from './stock.type';
import type { Supplement, SupplementRevision } from './supplement.type';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const doseLogSchema = z.object({
  id: idSchema,
  supplementId: idSchema,
  /** Null for an extra or as-needed dose. */
  doseSlotId: idSchema.nullable(),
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
  /** The events of this date's logs, and the refills and counts made on it. */
  stockEvents: z.array(stockEventSchema),
});

export const historyMonthSchema = z.record(localDateSchema, historyDaySchema);

/** One check rather than `z.record`, because every month's index is validated at launch. */
export const monthIndexSchema = z.custom<MonthIndex>(
  value =>
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    Object.values(value).every(Number.isInteger),
);

export type DoseLog = z.infer<typeof doseLogSchema>;
export type HistoryDay = z.infer<typeof historyDaySchema>;
export type HistoryMonth = Record<LocalDate, HistoryDay>;
export type History = Record<LocalMonth, HistoryMonth>;

/** Returns the logs of a date. */
export type DoseLogLookup = (date: LocalDate) => readonly DoseLog[];

/** A set of days of one month. Bit 0 is the first day. */
export type DayMask = number;
/** The days on which a dose was taken, per slot id, or per supplement id for extra doses. */
export type MonthIndex = Record<string, DayMask>;
export type AdherenceIndex = Record<LocalMonth, MonthIndex>;

/** A due slot of one date, logged or not, or an extra dose of that date. */
export interface Dose {
  /** The slot id, or the log id of an extra dose. Unique within a date. */
  id: string;
  plannedDate: LocalDate;
  supplement: Supplement;
  /** The revision in force on `plannedDate`. */
  revision: SupplementRevision;
  /** Null for an extra dose, which includes a log whose slot is no longer due. */
  doseSlot: DoseSlot | null;
  doseLog: DoseLog | null;
  status: 'pending' | DoseLog['status'];
  /** The logged amount, else the planned one. */
  units: Decimal;
  /** The time at which it was taken, else the planned time. */
  time: LocalTime;
  /** `time` in minutes from the start of `plannedDate`; 1440 or more after midnight. */
  minuteOffset: number;
}
