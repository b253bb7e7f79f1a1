import type { ScheduledNotification } from '../types/reminder.type';
import type { NotificationService } from '../types/services.type';
import { encodeSubject } from './notificationData';

const NOW = Date.parse('2027-01-08T07:00Z');
const REMINDER: ScheduledNotification = {
  id: 'dose-0800',
  title: 'Time for your supplements',
  body: '1 dose is due.',
  subject: { kind: 'dose', plannedDate: '2027-01-08', doseSlotIds: ['slot'] },
  triggerAt: Date.parse('2027-01-08T08:00Z'),
};
const LOW_STOCK_ALERT = {
  id: 'low-stock-zinc',
  title: 'Running low',
  body: '5 days left.',
  subject: { kind: 'lowStock', supplementId: 'zinc' },
} as const;
const DELIVERED_REMINDER = {
  id: REMINDER.id,
  data: encodeSubject(REMINDER.subject),
};

jest.useFakeTimers({ now: NOW });

function createNativeModule() {
  const mockMethod = (result?: unknown) => jest.fn().mockResolvedValue(result);
  return {
    ANDROID_API_LEVEL: 36,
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
function loadService(platform: 'ios' | 'android') {
  jest.resetModules();
  const { Linking, NativeModules, Platform } =
    jest.requireActual('react-native');
  const native = createNativeModule();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = native;
  const library = jest.requireActual('@notifee/react-native');
  const service: NotificationService = jest.requireActual(
    './notifications.service',
  ).notifications;
  return { service, native, library, Linking };
}

describe('permissions', () => {
  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])(
    'maps a request result of %s to canNotify: %s',
    async (status, canNotify) => {
      const { service, native, library } = loadService('ios');
      native.requestPermission.mockResolvedValue({
        authorizationStatus: library.AuthorizationStatus[status],
      });

      expect(await service.requestPermission()).toEqual({
        canNotify,
        canScheduleExactly: true,
      });
    },
  );

  it('reports a missing exact-alarm permission', async () => {
    const { service, native, library } = loadService('android');
    native.getNotificationSettings.mockResolvedValue({
      android: { alarm: library.AndroidNotificationSetting.DISABLED },
    });

    expect((await service.getPermissions()).canScheduleExactly).toBe(false);
  });

  it("opens the app's system settings on iOS", async () => {
    const { service, Linking } = loadService('ios');

    await service.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the notification settings on Android', async () => {
    const { service, native } = loadService('android');

    await service.openNotificationSettings();

    expect(native.openNotificationSettings).toHaveBeenCalled();
  });

  it('opens the exact-alarm settings on Android', async () => {
    const { service, native } = loadService('android');

    await service.openExactAlarmSettings();

    expect(native.openAlarmPermissionSettings).toHaveBeenCalled();
  });
});

describe('replaceScheduled', () => {
  it.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s uses %s', async (setting, expectedAlarmType) => {
    const { service, native, library } = loadService('android');
    native.getNotificationSettings.mockResolvedValue({
      android: { alarm: library.AndroidNotificationSetting[setting] },
    });

    await service.replaceScheduled([REMINDER]);

    expect(native.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining(DELIVERED_REMINDER),
      expect.objectContaining({
        timestamp: REMINDER.triggerAt,
        alarmManager: { type: library.AlarmType[expectedAlarmType] },
      }),
    );
  });

  it('cancels only the triggers that are not in the plan', async () => {
    const { service, native } = loadService('ios');
    native.getTriggerNotificationIds.mockResolvedValue([
      'obsolete',
      REMINDER.id,
    ]);

    await service.replaceScheduled([REMINDER]);

    expect(native.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith([
      'obsolete',
    ]);
  });

  it('creates a trigger again although its id is listed', async () => {
    const { service, native } = loadService('android');
    native.getTriggerNotificationIds.mockResolvedValue([REMINDER.id]);

    await service.replaceScheduled([REMINDER]);

    expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it('skips a trigger that is no longer in the future', async () => {
    const { service, native } = loadService('ios');

    await service.replaceScheduled([
      { ...REMINDER, id: 'due-now', triggerAt: NOW },
      REMINDER,
    ]);

    const { calls } = native.createTriggerNotification.mock;
    expect(calls.map(([{ id }]) => id)).toEqual([REMINDER.id]);
  });

  it('creates audible channels on Android', async () => {
    const { service, native } = loadService('android');

    await service.replaceScheduled([REMINDER]);

    expect(native.createChannels.mock.lastCall[0]).toMatchObject([
      { id: 'dose-reminders', sound: 'default' },
      { id: 'low-stock', sound: 'default' },
    ]);
  });

  it('registers Take and Snooze as foreground actions on iOS', async () => {
    const { service, native } = loadService('ios');

    await service.replaceScheduled([REMINDER]);

    expect(native.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: 'dose',
        actions: [
          { id: 'take', title: 'Take', foreground: true },
          { id: 'snooze', title: 'Snooze', foreground: true },
        ],
      },
    ]);
  });
});

describe('content', () => {
  async function getDisplayedContent(
    platform: 'ios' | 'android',
    overrides: Partial<ScheduledNotification>,
  ) {
    const { service, native } = loadService(platform);
    await service.displayNotification({ ...REMINDER, ...overrides });
    return native.displayNotification.mock.lastCall[0];
  }

  it('escapes text as HTML on Android', async () => {
    const content = await getDisplayedContent('android', {
      title: 'D3 & K2',
      body: 'Iron <b>\nZinc',
    });

    expect(content).toMatchObject({
      title: 'D3 &amp; K2',
      body: 'Iron &lt;b&gt;<br>Zinc',
      android: { style: { text: 'Iron &lt;b&gt;<br>Zinc' } },
    });
  });

  it('leaves text unchanged on iOS', async () => {
    const text = { title: 'D3 & K2', body: 'Iron <b>' };

    expect(await getDisplayedContent('ios', text)).toMatchObject(text);
  });

  it('accepts an empty body on Android', async () => {
    const content = await getDisplayedContent('android', { body: '' });

    expect(content.title).toBe(REMINDER.title);
  });

  it('gives an Android reminder buttons that launch no activity', async () => {
    const { android } = await getDisplayedContent('android', REMINDER);

    expect(android.actions).toEqual([
      { title: 'Take', pressAction: { id: 'take' } },
      { title: 'Snooze', pressAction: { id: 'snooze' } },
    ]);
  });

  it('gives an iOS reminder a sound and the dose category', async () => {
    const { ios } = await getDisplayedContent('ios', REMINDER);

    expect(ios).toMatchObject({ sound: 'default', categoryId: 'dose' });
  });

  it('posts a low-stock alert to its own channel', async () => {
    const { android } = await getDisplayedContent('android', LOW_STOCK_ALERT);

    expect(android.channelId).toBe('low-stock');
  });

  it.each([
    ['android', 'android.actions'],
    ['ios', 'ios.categoryId'],
  ] as const)(
    'gives a low-stock alert no buttons on %s',
    async (platform, buttonsProperty) => {
      const content = await getDisplayedContent(platform, LOW_STOCK_ALERT);

      expect(content).not.toHaveProperty(buttonsProperty);
    },
  );
});

describe('removal', () => {
  it('dismisses only the obsolete delivered notifications', async () => {
    const { service, native } = loadService('ios');
    native.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: 'group-summary' } },
      { notification: DELIVERED_REMINDER },
      {
        notification: { id: 'last', data: encodeSubject({ kind: 'openApp' }) },
      },
    ]);

    await service.dismissDelivered(subject => subject.kind === 'dose');

    expect(native.cancelDisplayedNotification.mock.calls).toEqual([
      [REMINDER.id],
    ]);
  });

  it('cancels pending and delivered notifications together', async () => {
    const { service, native } = loadService('android');

    await service.cancelAll();

    expect(native.cancelAllNotifications).toHaveBeenCalled();
  });
});

describe('setEventHandler', () => {
  async function registerHandler(initialNotification: object | null = null) {
    const { service, native, library } = loadService('ios');
    const listeners = {
      background: jest.spyOn(library.default, 'onBackgroundEvent'),
      foreground: jest.spyOn(library.default, 'onForegroundEvent'),
    };
    const handler = jest.fn();
    native.getInitialNotification.mockResolvedValue(initialNotification);
    service.setEventHandler(handler);
    await jest.runAllTimersAsync();

    async function emitEvent(source: keyof typeof listeners, pressId?: string) {
      const registration: jest.SpyInstance = listeners[source];
      const [listener] = registration.mock.lastCall;
      const pressAction = pressId && { id: pressId };
      await listener({
        detail: { notification: DELIVERED_REMINDER, pressAction },
      });
    }
    return { handler, native, emitEvent };
  }

  it.each([
    ['foreground', 'default', 'open'],
    ['foreground', 'take', 'take'],
    ['background', 'take', 'take'],
    ['background', 'snooze', 'snooze'],
  ] as const)(
    'reports a %s press of %s as %s',
    async (source, pressId, action) => {
      const { handler, emitEvent } = await registerHandler();

      await emitEvent(source, pressId);

      expect(handler).toHaveBeenCalledWith({
        action,
        subject: REMINDER.subject,
      });
    },
  );

  it.each(['take', 'snooze'])(
    'dismisses the notification after %s',
    async pressId => {
      const { native, emitEvent } = await registerHandler();

      await emitEvent('background', pressId);

      expect(native.cancelDisplayedNotification).toHaveBeenCalledWith(
        REMINDER.id,
      );
    },
  );

  it('keeps a background task running while the handler is pending', async () => {
    const { handler, emitEvent } = await registerHandler();
    const handleTaskEnd = jest.fn();
    handler.mockReturnValue(new Promise(() => {}));

    void emitEvent('background', 'take').then(handleTaskEnd);
    await jest.runAllTimersAsync();

    expect(handleTaskEnd).not.toHaveBeenCalled();
  });

  it('ignores an event that is not a press', async () => {
    const { handler, emitEvent } = await registerHandler();

    await emitEvent('background');

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports the press that launched the app', async () => {
    const { handler } = await registerHandler({
      notification: DELIVERED_REMINDER,
      pressAction: { id: 'take' },
    });

    expect(handler).toHaveBeenCalledWith({
      action: 'take',
      subject: REMINDER.subject,
    });
  });

  it('ignores a replayed launch intent, which has no pressAction', async () => {
    const { handler } = await registerHandler({
      notification: DELIVERED_REMINDER,
    });

    expect(handler).not.toHaveBeenCalled();
  });
});
