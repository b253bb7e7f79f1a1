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
        canUseReminderChannel: true,
        canUseLowStockChannel: true,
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

  it.each([
    [
      'dose-reminders',
      { canUseReminderChannel: false, canUseLowStockChannel: true },
    ],
    [
      'low-stock',
      { canUseReminderChannel: true, canUseLowStockChannel: false },
    ],
  ])('reports the blocked channel %s', async (blockedId, expected) => {
    const { service, native } = loadService('android');
    native.isChannelBlocked.mockImplementation(async id => id === blockedId);

    expect(await service.getPermissions()).toMatchObject(expected);
  });

  it('opens the settings of a channel on Android', async () => {
    const { service, native } = loadService('android');

    await service.openNotificationSettings('reminders');

    expect(native.openNotificationSettings).toHaveBeenCalledWith(
      'dose-reminders',
    );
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

  it('recreates a trigger whose id is already scheduled', async () => {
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

  it('creates no trigger on iOS without the permission', async () => {
    const { service, native, library } = loadService('ios');
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: library.AuthorizationStatus.DENIED,
    });

    await service.replaceScheduled([REMINDER]);

    expect(native.createTriggerNotification).not.toHaveBeenCalled();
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
