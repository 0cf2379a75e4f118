import type { Clock } from '../../src/services/Clock';
import { PermissionDeniedError } from '../../src/services/PermissionDeniedError';
import type {
  PermissionState,
  ReminderNotification,
  ReminderScheduler,
} from '../../src/services/ReminderScheduler';
import { FaultInjector } from './FaultInjector';

export class FakeReminderScheduler implements ReminderScheduler {
  faults = new FaultInjector<ReminderScheduler>();
  permissionState: PermissionState = 'undetermined';
  /** The user's answer to the prompt, which appears only while the state is undetermined. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  permissionRequestCount = 0;
  /** As on a phone, a notification beyond this many pending ones is dropped without an error. */
  limit = 50;
  /** The id of each accepted `scheduleReminder` call, oldest first. */
  scheduledIds: string[] = [];
  cancelledIds: string[] = [];
  droppedIds: string[] = [];
  private notifications: ReminderNotification[] = [];

  constructor(private clock: Clock) {}

  scheduleReminder(notification: ReminderNotification): Promise<string> {
    return this.faults.runCall('scheduleReminder', () => {
      const { notificationId, fireAt } = notification;
      if (this.permissionState !== 'granted') {
        throw new PermissionDeniedError('notifications');
      }
      if (this.hasFired(notification)) {
        throw new Error(`fireAt=${fireAt.toISOString()} is not in the future`);
      }
      this.removePendingNotification(notificationId);
      this.scheduledIds.push(notificationId);
      if (this.getPendingNotifications().length < this.limit) {
        this.notifications.push(notification);
        this.notifications.sort(
          (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
        );
      } else {
        this.droppedIds.push(notificationId);
      }
      return notificationId;
    });
  }

  cancelReminder(notificationId: string): Promise<void> {
    return this.faults.runCall('cancelReminder', () => {
      this.removePendingNotification(notificationId);
      this.cancelledIds.push(notificationId);
    });
  }

  listNotificationIds(): Promise<string[]> {
    return this.faults.runCall('listNotificationIds', () =>
      this.getPendingNotifications().map(pending => pending.notificationId),
    );
  }

  getPermissionState(): Promise<PermissionState> {
    return this.faults.runCall(
      'getPermissionState',
      () => this.permissionState,
    );
  }

  requestPermission(): Promise<PermissionState> {
    this.permissionRequestCount += 1;
    return this.faults.runCall('requestPermission', () => {
      if (this.permissionState === 'undetermined') {
        this.permissionState = this.permissionAnswer;
      }
      return this.permissionState;
    });
  }

  /** Sorted by `fireAt`. */
  getPendingNotifications(): ReminderNotification[] {
    return this.notifications.filter(entry => !this.hasFired(entry));
  }

  /** The notifications whose time passed while they were scheduled, sorted by `fireAt`. */
  getFiredNotifications(): ReminderNotification[] {
    return this.notifications.filter(entry => this.hasFired(entry));
  }

  private hasFired(notification: ReminderNotification): boolean {
    return notification.fireAt <= this.clock.getNow();
  }

  private removePendingNotification(notificationId: string): void {
    this.notifications = this.notifications.filter(
      entry => entry.notificationId !== notificationId || this.hasFired(entry),
    );
  }
}
