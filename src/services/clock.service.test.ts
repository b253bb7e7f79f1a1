import NativeDeviceCalendar from '../../specs/NativeDeviceCalendar';
import { clock } from './clock.service';

jest.mock('../../specs/NativeDeviceCalendar', () => ({
  getUtcOffsetMinutes: jest.fn(),
}));

const getNativeOffset = jest.mocked(NativeDeviceCalendar.getUtcOffsetMinutes);

afterEach(() => jest.useRealTimers());

it('returns the current timestamp', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(clock.getTimestamp()).toBe(1_800_000_000_000);
});

it('asks the device for the offset at the given timestamp', () => {
  clock.getUtcOffsetMinutes(1_800_000_000_000);

  expect(getNativeOffset).toHaveBeenLastCalledWith(1_800_000_000_000);
});

it('follows a time zone change without a restart', () => {
  getNativeOffset.mockReturnValue(60);
  clock.getUtcOffsetMinutes(0);

  getNativeOffset.mockReturnValue(-300);

  expect(clock.getUtcOffsetMinutes(0)).toBe(-300);
});
