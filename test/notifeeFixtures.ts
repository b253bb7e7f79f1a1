import { encodeSubject } from '../src/notifications/notificationData';
import type {
  NotificationService,
  ScheduledNotification,
} from '../src/types/reminder.type';

export const NOW = Date.parse('2027-01-08T07:00Z');
export const REMINDER: ScheduledNotification = {
  id: 'dose-0800',
  title: 'Time for your supplements',
  body: '1 dose is due.',
  subject: { kind: 'dose', plannedDate: '2027-01-08', doseSlotIds: ['slot'] },
  triggerAt: Date.parse('2027-01-08T08:00Z'),
};
export const LOW_STOCK_ALERT = {
  id: 'low-stock-zinc',
  title: 'Running low',
  body: '5 days left.',
  subject: { kind: 'lowStock', supplementId: 'zinc' },
} as const;
export const DELIVERED_REMINDER = {
  id: REMINDER.id,
  data: encodeSubject(REMINDER.subject),
};

function createNativeModule() {
  const mockMethod = (result?: unknown) => jest.fn().mockResolvedValue(result);
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: mockMethod(),
    cancelAllNotificationsWithIds: mockMethod(),
    cancelDisplayedNotification: mockMethod(),
    cancelTriggerNotificationsWithIds: mockMethod(),
    createChannels: mockMethod(),
    createTriggerNotification: mockMethod(),
    displayNotification: mockMethod(),
    getDisplayedNotifications: mockMethod([]),
    getInitialNotification: mockMethod(null),
    getNotificationSettings: mockMethod({
      authorizationStatus: 1,
      android: { alarm: 1 },
    }),
    getTriggerNotificationIds: mockMethod([]),
    isChannelBlocked: mockMethod(false),
    openAlarmPermissionSettings: mockMethod(),
    openNotificationSettings: mockMethod(),
    requestPermission: mockMethod(),
    setNotificationCategories: mockMethod(),
  };
}

/**
 * Mocks only the native module, so that Notifee's own validation runs. Notifee
 * reads the platform when it loads.
 */
export function loadService(
  platform: 'ios' | 'android',
  { apiLevel = 36, native = createNativeModule() } = {},
) {
  jest.resetModules();
  const { Linking, NativeModules, Platform } =
    jest.requireActual('react-native');
  Platform.OS = platform;
  Object.defineProperty(Platform, 'Version', {
    value: platform === 'ios' ? '26.0' : apiLevel,
  });
  NativeModules.NotifeeApiModule = Object.assign(native, {
    ANDROID_API_LEVEL: apiLevel,
  });
  const library = jest.requireActual('@notifee/react-native');
  const service: NotificationService = jest.requireActual(
    '../src/notifications/notifications.service',
  ).notifications;
  return { service, native, library, Linking };
}
