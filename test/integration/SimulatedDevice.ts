import type { Event } from '@notifee/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import {
  MILLISECONDS_PER_MINUTE,
  toTimestamp,
} from '../../src/domain/common/localTime';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { startSession } from '../../src/store/thunks/lifecycleThunks';
import type { NotificationService } from '../../src/types/reminder.type';
import {
  createTestServices,
  flushPendingWork,
  type DeviceOptions,
} from '../createTestStore';
import { loadService } from '../notifeeFixtures';
import { NotifeeModel } from './NotifeeModel';

/**
 * Runs the real store, adapter and Notifee JavaScript on a `NotifeeModel`. Each
 * process ends with its last task, which clears its timers. Needs fake timers.
 */
export class SimulatedDevice {
  readonly notifee: NotifeeModel;
  private readonly adapter: NotificationService;
  private store: AppStore | null = null;
  private foregroundListener?: (event: Event) => void;
  private backgroundListener?: (event: Event) => Promise<void>;

  constructor(
    platform: 'android' | 'ios',
    readonly services: FakeServices,
  ) {
    this.notifee = new NotifeeModel(platform, services.clock);
    const { service, library } = loadService(platform, {
      native: this.notifee.nativeModule,
    });
    this.adapter = service;
    jest
      .spyOn(library.default, 'onForegroundEvent')
      .mockImplementation(listener => (this.foregroundListener = listener));
    jest
      .spyOn(library.default, 'onBackgroundEvent')
      .mockImplementation(listener => (this.backgroundListener = listener));
  }

  /** Launches the app, runs `interaction` and terminates the app. Resolves to its last state. */
  async runApp(interaction?: (store: AppStore) => unknown) {
    this.notifee.isAppInForeground = true;
    const store = this.ensureProcess();
    await store.dispatch(startSession());
    await flushPendingWork();
    await interaction?.(store);
    await flushPendingWork();
    await this.dispatchEvents();
    this.notifee.isAppInForeground = false;
    this.terminateProcess();
    return store.getState();
  }

  /** Advances the clock to a local date and time, and fires each alarm that is due. */
  async advanceClockTo(date: string, time: string) {
    const endTimestamp = toTimestamp({ date, time }, this.services.clock);
    let alarm = this.notifee.findNextAlarm();
    while (alarm && alarm.timestamp <= endTimestamp) {
      this.advanceTimestamp(alarm.timestamp);
      this.notifee.fireAlarm(alarm.id);
      await this.dispatchEvents();
      alarm = this.notifee.findNextAlarm();
    }
    this.advanceTimestamp(endTimestamp);
  }

  async pressAction(actionId: 'take' | 'snooze') {
    this.notifee.pressAction(actionId);
    await this.dispatchEvents();
  }

  /** Shuts an Android device down now, and boots it at a local date and time. */
  rebootAt(date: string, time: string) {
    this.notifee.clearSystemState();
    this.services.clock.setLocalDateTime({ date, time });
    this.notifee.restoreAlarms();
  }

  listAlertTimes() {
    return this.notifee.alerts.map(({ dateTime }) => dateTime);
  }

  /** A past `timestamp`, such as that of an overdue alarm, does not rewind the clock. */
  private advanceTimestamp(timestamp: number) {
    const { clock } = this.services;
    const elapsedMs = Math.max(0, timestamp - clock.getTimestamp());
    clock.advanceMinutes(elapsedMs / MILLISECONDS_PER_MINUTE);
    jest.setSystemTime(clock.getTimestamp());
  }

  private ensureProcess() {
    jest.setSystemTime(this.services.clock.getTimestamp());
    this.store ??= createAppStore({
      ...this.services,
      notifications: this.adapter,
      appLifecycle: new FakeAppLifecycle(),
    });
    return this.store;
  }

  private terminateProcess() {
    jest.clearAllTimers();
    this.store = null;
  }

  private async dispatchEvents() {
    const { eventQueue, isAppInForeground } = this.notifee;
    while (eventQueue.length > 0) {
      const events = eventQueue.splice(0);
      this.ensureProcess();
      if (isAppInForeground) {
        events.forEach(event => this.foregroundListener!(event));
        await flushPendingWork();
      } else {
        await Promise.all(events.map(event => this.backgroundListener!(event)));
      }
    }
    if (!isAppInForeground) {
      this.terminateProcess();
    }
  }
}

/** A device on which the app ran once, by default at 07:00 on 11 January 2027. */
export async function createDevice(
  platform: 'android' | 'ios',
  {
    allowsExactAlarms = true,
    ...options
  }: DeviceOptions & { allowsExactAlarms?: boolean },
) {
  const device = new SimulatedDevice(
    platform,
    await createTestServices(options),
  );
  device.notifee.allowsExactAlarms = allowsExactAlarms;
  await device.runApp();
  return device;
}
