import type {
  LocalNotification,
  NotificationEvent,
  NotificationPermissions,
  NotificationService,
  NotificationSubject,
  ScheduledNotification,
} from '../../src/types/reminder.type';

/** Records what is scheduled and displayed, and emits the user's actions. */
export class FakeNotifications implements NotificationService {
  permissions: NotificationPermissions = {
    canNotify: true,
    canScheduleExactly: true,
  };
  permissionRequestCount = 0;
  scheduled: ScheduledNotification[] = [];
  /** What is in the notification center now. */
  delivered: LocalNotification[] = [];
  /** Every call of `displayNotification`, dismissed or not. */
  readonly displayed: LocalNotification[] = [];
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];
  private eventHandler?: (event: NotificationEvent) => Promise<void>;

  async getPermissions(): Promise<NotificationPermissions> {
    return { ...this.permissions };
  }

  requestPermission(): Promise<NotificationPermissions> {
    this.permissionRequestCount += 1;
    return this.getPermissions();
  }

  async openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarms');
  }

  async replaceScheduled(
    notifications: ScheduledNotification[],
  ): Promise<void> {
    this.scheduled = notifications;
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    this.displayed.push(notification);
    this.delivered.push(notification);
  }

  async dismissDelivered(
    isObsolete: (subject: NotificationSubject) => boolean,
  ): Promise<void> {
    this.delivered = this.delivered.filter(
      ({ subject }) => !isObsolete(subject),
    );
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
    this.delivered = [];
  }

  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void {
    this.eventHandler = handler;
  }

  /** Resolves when the OS would end a headless task. */
  async emitEvent(
    action: NotificationEvent['action'],
    { subject }: LocalNotification,
  ): Promise<void> {
    await this.eventHandler?.({ action, subject });
  }
}
