import type { Event, Notification } from '@notifee/react-native';
import { flushPromises } from '../../../test/flushPromises';
import { ListenerSet } from '../ListenerSet';
import type { Services } from '../Services';
import { createIncomingLinks } from './createIncomingLinks';

const EVENT_URL = 'kijitsu://events/event';
const notification = {
  id: 'first',
  data: { url: EVENT_URL, fireAt: '2027-05-28T00:00:00.000Z' },
};
const pressEvent: Event = { type: 1, detail: { notification } };

interface Launch {
  platform?: Services['platform'];
  url?: string;
  notification?: Notification;
}

function launchApp(launch: Launch = {}) {
  const urlEvents = new ListenerSet<{ url: string }>();
  const foregroundEvents = new ListenerSet<Event>();
  const backgroundEvents = new ListenerSet<Event>();
  const links = createIncomingLinks({
    platform: launch.platform ?? 'android',
    linking: {
      getInitialURL: async () => launch.url ?? null,
      addEventListener: (_type, listener) => urlEvents.addListener(listener),
    },
    notifee: {
      getInitialNotification: async () =>
        launch.notification ? { notification: launch.notification } : null,
      onForegroundEvent: listener => foregroundEvents.addListener(listener),
      onBackgroundEvent: listener => backgroundEvents.addListener(listener),
    },
  });
  /** Returns the array that collects the delivered links. */
  function collectUrls(): string[] {
    const urls: string[] = [];
    links.addUrlListener(url => urls.push(url));
    return urls;
  }
  return { links, urlEvents, foregroundEvents, backgroundEvents, collectUrls };
}

test.each([
  ['the icon', {}, null],
  ['a link', { url: EVENT_URL }, EVENT_URL],
  ['a notification', { notification }, EVENT_URL],
])(
  'reports the initial URL of a launch by %s',
  async (_source, launch, expected) => {
    expect(await launchApp(launch).links.getInitialUrl()).toBe(expected);
  },
);

test('delivers a link each time that it is opened', () => {
  const { urlEvents, collectUrls } = launchApp();
  const urls = collectUrls();
  urlEvents.emitEvent({ url: EVENT_URL });
  urlEvents.emitEvent({ url: EVENT_URL });
  expect(urls).toEqual([EVENT_URL, EVENT_URL]);
});

test.each(['foregroundEvents', 'backgroundEvents'] as const)(
  'delivers a press from %s',
  source => {
    const app = launchApp();
    const urls = app.collectUrls();
    app[source].emitEvent(pressEvent);
    expect(urls).toEqual([EVENT_URL]);
  },
);

test.each<[string, Event]>([
  ['a delivery', { type: 3, detail: { notification } }],
  ['a dismissal', { type: 0, detail: { notification } }],
  [
    'a press without a link',
    { type: 1, detail: { notification: { id: 'other' } } },
  ],
])('ignores %s', (_description, event) => {
  const { foregroundEvents, collectUrls } = launchApp();
  const urls = collectUrls();
  foregroundEvents.emitEvent(event);
  expect(urls).toEqual([]);
});

test('delivers a launch press once when its event comes first', async () => {
  const { links, backgroundEvents, collectUrls } = launchApp({ notification });
  backgroundEvents.emitEvent(pressEvent);
  const urls = collectUrls();
  expect(await links.getInitialUrl()).toBe(EVENT_URL);
  expect(urls).toEqual([]);
});

test('delivers a launch press once when its event comes last', async () => {
  const { links, foregroundEvents, collectUrls } = launchApp({ notification });
  const urls = collectUrls();
  expect(await links.getInitialUrl()).toBe(EVENT_URL);
  foregroundEvents.emitEvent(pressEvent);
  expect(urls).toEqual([]);
});

test('holds an iOS launch press that arrives before the first listener', async () => {
  const { links, foregroundEvents, collectUrls } = launchApp({
    platform: 'ios',
  });
  await links.getInitialUrl();
  foregroundEvents.emitEvent(pressEvent);
  const urls = collectUrls();
  await flushPromises();
  expect(urls).toEqual([EVENT_URL]);
});

test('delivers a later notification that reuses an id', () => {
  const { foregroundEvents, collectUrls } = launchApp();
  const urls = collectUrls();
  const data = { url: 'kijitsu://home', fireAt: '2027-08-01T00:00:00.000Z' };
  foregroundEvents.emitEvent(pressEvent);
  foregroundEvents.emitEvent({
    type: 1,
    detail: { notification: { ...notification, data } },
  });
  expect(urls).toEqual([EVENT_URL, 'kijitsu://home']);
});
