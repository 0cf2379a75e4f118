import { createEventUrl, HOME_URL } from '../../domain/links/appLinks';
import { createNotificationId } from '../../domain/reminders/notificationId';
import {
  listReminderTimes,
  type ReminderTime,
} from '../../domain/reminders/reminderTimes';
import type { ExternalText } from '../../i18n/externalText';
import { createNotificationText } from '../../i18n/notificationText';
import type { ReminderNotification } from '../../services/ReminderScheduler';
import { isPro } from '../access';
import type { AppState, StoreCore } from '../appStore';
import { createExternalText } from './createExternalText';
import { createReconciler, type Reconciler } from './reconciler';

/** Android keeps 50 pending notifications. The 50th asks the user to open the app. */
const MAX_REMINDER_TIME_COUNT = 49;

type Content = Omit<ReminderNotification, 'notificationId' | 'fireAt'>;

function createReminderContent(text: ExternalText, time: ReminderTime) {
  const reminders = time.reminders.map(({ event, offsetDays }) => ({
    eventId: event.id,
    offsetDays,
  }));
  const [reminder] = reminders;
  const url =
    reminder && reminders.length === 1
      ? createEventUrl(reminder.eventId)
      : HOME_URL;
  return { ...createNotificationText(text, time), reminders, url };
}

function createOpenAppContent({ t }: ExternalText) {
  return {
    title: t('reminders.notification.openApp.title'),
    body: t('reminders.notification.openApp.body'),
    reminders: [],
    url: HOME_URL,
  };
}

/** The notifications that should be pending at `now`, soonest first. */
export function planNotifications(
  state: AppState,
  now: Date,
): ReminderNotification[] {
  const { data } = state;
  if (!isPro(data)) {
    return [];
  }
  const text = createExternalText(state);
  const channelName = text.t('reminders.notification.channelName');
  return listReminderTimes(data.companies, data.settings, now)
    .slice(0, MAX_REMINDER_TIME_COUNT + 1)
    .map((time, index) => {
      const content: Content = {
        ...(index < MAX_REMINDER_TIME_COUNT
          ? createReminderContent(text, time)
          : createOpenAppContent(text)),
        channelName,
      };
      const notificationId = createNotificationId(time.fireAt, content);
      return { ...content, notificationId, fireAt: time.fireAt };
    });
}

/** Also publishes `notificationPermission`. Without that permission a run only cancels. */
export function createReminderReconciler({
  services: { reminders, clock },
  state,
}: StoreCore): Reconciler {
  return createReconciler(clock, async ({ callDevice }) => {
    const permission = await callDevice(reminders.getPermissionState());
    if (permission !== state.getState().notificationPermission) {
      state.setState({ notificationPermission: permission });
    }
    const pendingIds = await callDevice(reminders.listNotificationIds());
    const planned = planNotifications(state.getState(), clock.getNow());
    const plannedIds = planned.map(({ notificationId }) => notificationId);

    // Cancelling comes first, since the device silently drops what exceeds its limit.
    for (const notificationId of pendingIds) {
      if (!plannedIds.includes(notificationId)) {
        await callDevice(reminders.cancelReminder(notificationId));
      }
    }
    if (permission !== 'granted') {
      return;
    }
    for (const notification of planned) {
      const isMissing = !pendingIds.includes(notification.notificationId);
      // `fireAt` can pass during the run, and the device rejects a past time.
      if (isMissing && notification.fireAt > clock.getNow()) {
        await callDevice(reminders.scheduleReminder(notification));
      }
    }
  });
}
