import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The device's time zone and calendar settings, read again on every call. */
export interface Spec extends TurboModule {
  /** Minutes east of UTC at `timestamp`, in milliseconds since the Unix epoch. */
  getUtcOffsetMinutes(timestamp: number): number;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceCalendar');
