import type {
  LocalDateTime,
  LocalTime,
  Timestamp,
} from '../../types/primitive.type';
import type { Clock } from '../../types/services.type';

export const MINUTES_PER_DAY = 1440;
export const MILLISECONDS_PER_MINUTE = 60_000;

export type DayPeriod = 'morning' | 'afternoon' | 'evening';
export type TimeZone = Pick<Clock, 'getUtcOffsetMinutes'>;

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** `minuteOfDay` is from 0 to 1439. */
export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const hour = String(Math.floor(minuteOfDay / 60));
  const minute = String(minuteOfDay % 60);
  return `${hour.padStart(2, '0')}:${minute.padStart(2, '0')}`;
}

export function getDayPeriod(time: LocalTime): DayPeriod {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '17:00' ? 'afternoon' : 'evening';
}

export function toLocalDateTime(
  timestamp: Timestamp,
  utcOffsetMinutes: number,
): LocalDateTime {
  const isoText = new Date(
    timestamp + utcOffsetMinutes * MILLISECONDS_PER_MINUTE,
  ).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * A time that daylight saving skips resolves to the instant one transition
 * later (02:30 becomes 03:30). A repeated time resolves to its first occurrence.
 */
export function toTimestamp(
  { date, time }: LocalDateTime,
  timeZone: TimeZone,
): Timestamp {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const subtractMinutes = (minuteCount: number): Timestamp =>
    wallClock - minuteCount * MILLISECONDS_PER_MINUTE;

  const offsetBefore = timeZone.getUtcOffsetMinutes(
    subtractMinutes(MINUTES_PER_DAY),
  );
  const offsetAfter = timeZone.getUtcOffsetMinutes(
    subtractMinutes(-MINUTES_PER_DAY),
  );
  const validOffset = [offsetBefore, offsetAfter].find(
    offset => timeZone.getUtcOffsetMinutes(subtractMinutes(offset)) === offset,
  );
  return subtractMinutes(validOffset ?? offsetBefore);
}
