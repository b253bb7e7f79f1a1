import {
  DELIVERED_REMINDER,
  loadService,
  NOW,
  REMINDER,
} from '../../test/notifeeFixtures';
import { encodeSubject } from './notificationData';

jest.useFakeTimers({ now: NOW });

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
