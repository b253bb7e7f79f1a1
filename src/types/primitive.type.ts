import { z } from 'zod';

/** A base-10 number without exponent or grouping, such as `-12.5`. */
export type Decimal = string;
/** A calendar date without a time zone: `yyyy-MM-dd`. Sorts as a string. */
export type LocalDate = string;
/** A calendar month: `yyyy-MM`. Sorts as a string. */
export type LocalMonth = string;
/** A wall-clock time: `HH:mm`. Sorts as a string. */
export type LocalTime = string;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

/** One reading of the clock, as an instant and in local terms. */
export interface ClockReading {
  timestamp: Timestamp;
  now: LocalDateTime;
}

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Both bounds are inclusive. A null `endDate` means no end. */
export interface OpenDateRange {
  startDate: LocalDate;
  endDate: LocalDate | null;
}

/** 9999-12-30T00:00Z: later instants have no `yyyy-MM-dd` form in every zone. */
const MAX_TIMESTAMP = 253_402_128_000_000;

export const idSchema = z.string().min(1).max(200);
export const decimalSchema = z.string().regex(/^\d{1,24}(\.\d{1,24})?$/);
/** A decimal that is not zero within the 12 places of the arithmetic. */
export const divisorSchema = decimalSchema.regex(
  /^(\d*[1-9]|0+\.\d{0,11}[1-9])/,
);
export const signedDecimalSchema = z
  .string()
  .regex(/^-?\d{1,24}(\.\d{1,24})?$/);
export const localDateSchema = z.iso.date();
export const localMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP);
export const localDateTimeSchema = z.object({
  date: localDateSchema,
  time: localTimeSchema,
});
export const clockReadingSchema = z.object({
  timestamp: timestampSchema,
  now: localDateTimeSchema,
});
