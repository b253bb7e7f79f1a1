import {
  DELIVERED_REMINDER,
  loadService,
  LOW_STOCK_ALERT,
  NOW,
  REMINDER,
} from '../../test/notifeeFixtures';

jest.useFakeTimers({ now: NOW });

describe('getDelivered', () => {
  it('omits a notification without a subject', async () => {
    const { service, native } = loadService('android');
    native.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: 'group-summary' } },
    ]);

    expect(await service.getDelivered()).toEqual([]);
  });

  it.each([
    ['android', String(NOW)],
    ['ios', NOW + 0.25],
  ] as const)('round-trips the content on %s', async (platform, date) => {
    const { service, native } = loadService(platform);
    const content = {
      ...LOW_STOCK_ALERT,
      title: 'D3 & K2',
      body: "St John's <br> &amp;\nZinc",
    };
    await service.displayNotification(content);
    const [notification] = native.displayNotification.mock.lastCall;
    native.getDisplayedNotifications.mockResolvedValue([
      { notification, date },
    ]);

    expect(await service.getDelivered()).toEqual([
      { ...content, deliveredAt: NOW },
    ]);
  });
});

describe('cancelAll', () => {
  it('cancels scheduled and delivered notifications together', async () => {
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

  it('dismisses nothing after a tap, whose data can belong to another notification', async () => {
    const { native, emitEvent } = await registerHandler();

    await emitEvent('background', 'default');

    expect(native.cancelDisplayedNotification).not.toHaveBeenCalled();
  });

  it('keeps a background task running while the handler is pending', async () => {
    const { handler, emitEvent } = await registerHandler();
    const handleTaskEnd = jest.fn();
    handler.mockReturnValue(new Promise(() => {}));

    void emitEvent('background', 'take').then(handleTaskEnd);
    await jest.runAllTimersAsync();

    expect(handleTaskEnd).not.toHaveBeenCalled();
  });

  it('ignores an event that is neither a press nor a delivery', async () => {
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
