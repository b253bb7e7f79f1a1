import NativeDeviceCalendar from '../../specs/NativeDeviceCalendar';
import type { Clock } from '../types/services.type';

export const clock: Clock = {
  getTimestamp: () => Date.now(),
  // Hermes caches the time zone until restart, so `Date` cannot supply the offset.
  getUtcOffsetMinutes: timestamp =>
    NativeDeviceCalendar.getUtcOffsetMinutes(timestamp),
};
