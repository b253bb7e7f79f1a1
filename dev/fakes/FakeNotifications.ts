import type {
  DeliveredNotification,
  LocalNotification,
  NotificationChannel,
  NotificationEvent,
  NotificationPermissions,
  NotificationService,
  ScheduledNotification,
} from '../../src/types/reminder.type';
import type { Clock } from '../../src/types/services.type';

/** Records what is scheduled and displayed, and emits the user's actions. */
export class FakeNotifications implements NotificationService {
  supportsActions = true;
  permissions: NotificationPermissions = {
    canNotify: true,
    canScheduleExactly: true,
    canUseReminderChannel: true,
    canUseLowStockChannel: true,
  };
  permissionRequestCount = 0;
  scheduled: ScheduledNotification[] = [];
  /** What is in the notification center now. */
  delivered: DeliveredNotification[] = [];
  /** Every call of `displayNotification`, dismissed or not. */
  readonly displayed: LocalNotification[] = [];
  readonly openedSettings: (
    'notifications' | 'exactAlarms' | NotificationChannel
  )[] = [];
  private eventHandler?: (event: NotificationEvent) => Promise<void>;

  constructor(private readonly clock: Clock) {}

  async getPermissions(): Promise<NotificationPermissions> {
    return { ...this.permissions };
  }

  requestPermission(): Promise<NotificationPermissions> {
    this.permissionRequestCount += 1;
    return this.getPermissions();
  }

  async openNotificationSettings(channel?: NotificationChannel): Promise<void> {
    this.openedSettings.push(channel ?? 'notifications');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarms');
  }

  /** No delivery is late. */
  async getScheduledIds(): Promise<string[]> {
    return this.scheduled
      .filter(({ triggerAt }) => triggerAt > this.clock.getTimestamp())
      .map(({ id }) => id);
  }

  async replaceScheduled(
    notifications: ScheduledNotification[],
  ): Promise<void> {
    this.scheduled = notifications;
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    this.displayed.push(notification);
    this.delivered = [
      ...this.delivered.filter(({ id }) => id !== notification.id),
      { ...notification, deliveredAt: this.clock.getTimestamp() },
    ];
  }

  async getDelivered(): Promise<DeliveredNotification[]> {
    return this.delivered;
  }

  async updateDelivered(update: DeliveredNotification): Promise<void> {
    this.delivered = this.delivered.map(notification =>
      notification.id === update.id ? update : notification,
    );
  }

  async dismissDelivered(id: string): Promise<void> {
    this.delivered = this.delivered.filter(
      notification => notification.id !== id,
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
