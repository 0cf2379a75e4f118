import type notifeeModule from '@notifee/react-native';
import type {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { lightColors } from '../../constants/theme';
import type { KeyValueStorage } from '../KeyValueStorage';
import { PermissionDeniedError } from '../PermissionDeniedError';
import type { PermissionState, ReminderScheduler } from '../ReminderScheduler';
import type { Services } from '../Services';

// Importing notifee's enums as values loads its native module. The compiler checks these copies.
const NOT_DETERMINED: AuthorizationStatus.NOT_DETERMINED = -1;
const DENIED: AuthorizationStatus.DENIED = 0;
const HIGH_IMPORTANCE: AndroidImportance.HIGH = 4;
const BIG_TEXT_STYLE: AndroidStyle.BIGTEXT = 1;
const TIMESTAMP_TRIGGER: TriggerType.TIMESTAMP = 0;
/** Fires in Doze mode and needs no exact-alarm permission. */
const INEXACT_IDLE_ALARM: AlarmType.SET_AND_ALLOW_WHILE_IDLE = 1;

const CHANNEL_ID = 'deadlines';
const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';

export interface NotifeeScheduler extends Pick<
  typeof notifeeModule,
  | 'createChannel'
  | 'isChannelBlocked'
  | 'createTriggerNotification'
  | 'cancelTriggerNotification'
  | 'getTriggerNotificationIds'
> {
  getNotificationSettings(): Promise<{
    authorizationStatus: AuthorizationStatus;
  }>;
  requestPermission(): Promise<unknown>;
}

interface ReminderSchedulerOptions {
  notifee: NotifeeScheduler;
  platform: Services['platform'];
  /** Records that the prompt was shown. It must not be the store of the user's data. */
  deviceStorage: KeyValueStorage;
}

export function createReminderScheduler({
  notifee,
  platform,
  deviceStorage,
}: ReminderSchedulerOptions): ReminderScheduler {
  async function hasRequestedPermission(): Promise<boolean> {
    const values = await deviceStorage.getMany([PERMISSION_REQUESTED_KEY]);
    return values[PERMISSION_REQUESTED_KEY] === 'true';
  }

  async function getPermissionState(): Promise<PermissionState> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus === DENIED) {
      // Android also reports DENIED before the first prompt.
      const isAnswered = platform === 'ios' || (await hasRequestedPermission());
      return isAnswered ? 'denied' : 'undetermined';
    }
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }

  return {
    getPermissionState,

    async requestPermission() {
      await notifee.requestPermission();
      await deviceStorage.setMany({ [PERMISSION_REQUESTED_KEY]: 'true' });
      return getPermissionState();
    },

    async scheduleReminder(reminder) {
      const { notificationId, fireAt, title, body, url } = reminder;
      // notifee accepts a notification without permission and never shows it.
      if ((await getPermissionState()) !== 'granted') {
        throw new PermissionDeniedError('notifications');
      }
      // For an existing channel this updates the name and keeps the user's settings.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: reminder.channelName,
        importance: HIGH_IMPORTANCE,
        sound: 'default',
      });
      const formatText = platform === 'android' ? escapeHtml : String;
      return notifee.createTriggerNotification(
        {
          id: notificationId,
          title: formatText(title),
          body: formatText(body),
          data: { url, fireAt: fireAt.toISOString() },
          ios: { sound: 'default' },
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            color: lightColors.primary,
            style: { type: BIG_TEXT_STYLE, text: formatText(body) },
            // Without a press action, a press does not open the app.
            pressAction: { id: 'default' },
          },
        },
        {
          type: TIMESTAMP_TRIGGER,
          timestamp: fireAt.getTime(),
          alarmManager: { type: INEXACT_IDLE_ALARM },
        },
      );
    },

    cancelReminder: async notificationId =>
      notifee.cancelTriggerNotification(notificationId),

    listNotificationIds: () => notifee.getTriggerNotificationIds(),
  };
}

/** On Android notifee parses the title and body as HTML, where a line feed is only a space. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}
