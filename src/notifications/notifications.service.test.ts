import {
  DELIVERED_REMINDER,
  loadService,
  NOW,
  REMINDER,
} from '../../test/notifeeFixtures';

jest.useFakeTimers({ now: NOW });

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
