import {
  MILLISECONDS_PER_MINUTE,
  toTimestamp,
} from '../../src/domain/common/localTime';
import type { LocalDateTime, Timestamp } from '../../src/types/primitive.type';
import type { Clock } from '../../src/types/services.type';

/** A clock that moves only when told to, in any IANA time zone. */
export class FakeClock implements Clock {
  private timestamp = 0;
  private offsetFormat = createOffsetFormat('UTC');

  constructor(now: LocalDateTime, timeZone = 'UTC') {
    this.setTimeZone(timeZone);
    this.setLocalDateTime(now);
  }

  getTimestamp(): Timestamp {
    return this.timestamp;
  }

  getUtcOffsetMinutes(timestamp: Timestamp): number {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(this.offsetFormat.format(timestamp)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }

  /** Keeps the instant, as travel does. */
  setTimeZone(timeZone: string): void {
    this.offsetFormat = createOffsetFormat(timeZone);
  }

  setLocalDateTime(now: LocalDateTime): void {
    this.timestamp = toTimestamp(now, this);
  }

  advanceMinutes(minuteCount: number): void {
    this.timestamp += minuteCount * MILLISECONDS_PER_MINUTE;
  }
}

function createOffsetFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
}
