import type {
  AndroidChannel,
  Notification,
  Trigger,
} from '@notifee/react-native';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { PermissionDeniedError } from '../PermissionDeniedError';
import type { ReminderNotification } from '../ReminderScheduler';
import type { Services } from '../Services';
import {
  createReminderScheduler,
  type NotifeeScheduler,
} from './createReminderScheduler';

const STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };

class FakeNotifee implements NotifeeScheduler {
  status = STATUS.authorized;
  statusAfterRequest = STATUS.authorized;
  isBlocked = false;
  channels: AndroidChannel[] = [];
  triggers = new Map<
    string,
    { notification: Notification; trigger: Trigger }
  >();

  getNotificationSettings = async () => ({ authorizationStatus: this.status });
  requestPermission = async () => (this.status = this.statusAfterRequest);
  isChannelBlocked = async () => this.isBlocked;
  getTriggerNotificationIds = async () => [...this.triggers.keys()];

  async createChannel(channel: AndroidChannel) {
    this.channels.push(channel);
    return channel.id;
  }

  async createTriggerNotification(
    notification: Notification,
    trigger: Trigger,
  ) {
    const id = notification.id ?? 'generated-id';
    this.triggers.set(id, { notification, trigger });
    return id;
  }

  async cancelTriggerNotification(id: string) {
    this.triggers.delete(id);
  }
}

const reminder: ReminderNotification = {
  notificationId: 'first',
  fireAt: new Date('2027-05-28T00:00:00Z'),
  reminders: [{ eventId: 'event', offsetDays: 3 }],
  title: '髙橋&𠮷田<b>',
  body: 'A&B\nC',
  url: 'kijitsu://events/event',
  channelName: '期限のお知らせ',
};

function createSubject(platform: Services['platform'] = 'android') {
  const notifee = new FakeNotifee();
  const deviceStorage = new FakeStorage();
  const relaunchApp = () =>
    createReminderScheduler({ notifee, platform, deviceStorage });
  return { notifee, scheduler: relaunchApp(), relaunchApp };
}

async function scheduleReminder(platform: Services['platform']) {
  const { notifee, scheduler } = createSubject(platform);
  const id = await scheduler.scheduleReminder(reminder);
  return { channel: notifee.channels[0], ...notifee.triggers.get(id) };
}

describe('permission', () => {
  test.each([
    ['ios', 'notDetermined', 'undetermined'],
    ['ios', 'denied', 'denied'],
    ['ios', 'authorized', 'granted'],
    ['ios', 'provisional', 'granted'],
    ['android', 'denied', 'undetermined'],
    ['android', 'authorized', 'granted'],
  ] as const)(
    'before a request on %s, %s maps to %s',
    async (platform, status, expected) => {
      const { notifee, scheduler } = createSubject(platform);
      notifee.status = STATUS[status];
      expect(await scheduler.getPermissionState()).toBe(expected);
    },
  );

  test('an accepted request resolves to granted', async () => {
    const { notifee, scheduler } = createSubject();
    notifee.status = STATUS.denied;
    expect(await scheduler.requestPermission()).toBe('granted');
  });

  test('a refusal on Android is still denied after a relaunch', async () => {
    const { notifee, scheduler, relaunchApp } = createSubject();
    notifee.statusAfterRequest = STATUS.denied;
    await scheduler.requestPermission();
    expect(await relaunchApp().getPermissionState()).toBe('denied');
  });

  test('a blocked channel counts as denied', async () => {
    const { notifee, scheduler } = createSubject();
    notifee.isBlocked = true;
    expect(await scheduler.getPermissionState()).toBe('denied');
  });

  test('nothing is scheduled without permission', async () => {
    const { notifee, scheduler } = createSubject();
    notifee.status = STATUS.denied;
    await expect(scheduler.scheduleReminder(reminder)).rejects.toThrow(
      PermissionDeniedError,
    );
    expect(notifee.triggers.size).toBe(0);
  });
});

test('uses an alarm that needs no exact-alarm permission', async () => {
  expect((await scheduleReminder('android')).trigger).toEqual({
    type: 0,
    timestamp: reminder.fireAt.getTime(),
    alarmManager: { type: 1 },
  });
});

test("posts to a channel that is named in the user's language", async () => {
  const { channel, notification } = await scheduleReminder('android');
  expect(channel).toMatchObject({
    id: notification?.android?.channelId,
    name: '期限のお知らせ',
  });
});

test('a press opens the app with the link', async () => {
  expect((await scheduleReminder('android')).notification).toMatchObject({
    data: { url: reminder.url },
    android: { pressAction: { id: 'default' } },
  });
});

test('escapes the text on Android, which renders it as HTML', async () => {
  expect((await scheduleReminder('android')).notification).toMatchObject({
    title: '髙橋&amp;𠮷田&lt;b&gt;',
    body: 'A&amp;B<br>C',
    android: { style: { text: 'A&amp;B<br>C' } },
  });
});

test('leaves the text unchanged on iOS', async () => {
  const { title, body } = reminder;
  expect((await scheduleReminder('ios')).notification).toMatchObject({
    title,
    body,
  });
});

test('lists what was scheduled and not cancelled', async () => {
  const { scheduler } = createSubject();
  await scheduler.scheduleReminder(reminder);
  await scheduler.scheduleReminder({ ...reminder, notificationId: 'second' });
  await scheduler.cancelReminder('first');
  expect(await scheduler.listNotificationIds()).toEqual(['second']);
});
