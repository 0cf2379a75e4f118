import type { ReminderOffset } from '../domain/events/taxEvent';

export type PermissionState = 'undetermined' | 'granted' | 'denied';

/** One device notification, shared by every reminder that fires at `fireAt`. */
export interface ReminderNotification {
  /** Chosen by the caller. Scheduling an existing id replaces that notification. */
  notificationId: string;
  fireAt: Date;
  reminders: { eventId: string; offsetDays: ReminderOffset }[];
  title: string;
  body: string;
  /** The link that `IncomingLinks` delivers when the notification is pressed. */
  url: string;
  /** The name of the Android notification channel, in the user's language. */
  channelName: string;
}

export interface ReminderScheduler {
  /** Resolves to the `notificationId`. Rejects with `PermissionDeniedError` without permission. */
  scheduleReminder(notification: ReminderNotification): Promise<string>;
  cancelReminder(notificationId: string): Promise<void>;
  /** The ids of the notifications that have not fired yet. */
  listNotificationIds(): Promise<string[]>;
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
