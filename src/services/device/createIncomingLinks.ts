import type { Event, EventType, Notification } from '@notifee/react-native';
import type { IncomingLinks } from '../IncomingLinks';
import { ListenerSet } from '../ListenerSet';
import type { Services } from '../Services';

const PRESS_EVENT: EventType.PRESS = 1;

interface IncomingLinksOptions {
  linking: {
    getInitialURL(): Promise<string | null | undefined>;
    addEventListener(
      type: 'url',
      listener: (event: { url: string }) => void,
    ): unknown;
  };
  notifee: {
    getInitialNotification(): Promise<{ notification: Notification } | null>;
    onForegroundEvent(listener: (event: Event) => void): unknown;
    onBackgroundEvent(listener: (event: Event) => Promise<void>): void;
  };
  platform: Services['platform'];
}

/**
 * Merges links and notification presses. A link that arrives before the app listens is
 * held for `getInitialUrl` or the first listener. Call this while the bundle loads, since
 * it registers notifee's background handler.
 */
export function createIncomingLinks({
  linking,
  notifee,
  platform,
}: IncomingLinksOptions): IncomingLinks {
  const listeners = new ListenerSet<string>();
  const handledPressKeys = new Set<string>();
  let pendingUrl: string | null = null;
  let isReadingInitialUrl = false;

  function takePendingUrl(): string | null {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  function deliverPendingUrl(): void {
    const url = listeners.size > 0 && !isReadingInitialUrl && takePendingUrl();
    if (url) {
      listeners.emitEvent(url);
    }
  }

  function handleUrl(url: string): void {
    pendingUrl = url;
    deliverPendingUrl();
  }

  // Android reports a press that launches the app both as an event and as the initial notification.
  function handlePress({ id, data }: Notification): void {
    const pressKey = `${id} ${data?.fireAt}`;
    if (typeof data?.url === 'string' && !handledPressKeys.has(pressKey)) {
      handledPressKeys.add(pressKey);
      handleUrl(data.url);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === PRESS_EVENT && detail.notification) {
      handlePress(detail.notification);
    }
  }

  linking.addEventListener('url', ({ url }) => handleUrl(url));
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    async getInitialUrl() {
      isReadingInitialUrl = true;
      try {
        // On iOS getInitialNotification is deprecated: the press arrives as an event.
        const [launchUrl, launchPress] = await Promise.all([
          linking.getInitialURL(),
          platform === 'android' ? notifee.getInitialNotification() : null,
        ]);
        if (launchPress) {
          handlePress(launchPress.notification);
        }
        return takePendingUrl() ?? launchUrl ?? null;
      } finally {
        isReadingInitialUrl = false;
      }
    },

    addUrlListener(listener) {
      // Deferred, so that a getInitialUrl call in the same tick receives the held link.
      Promise.resolve().then(deliverPendingUrl);
      return listeners.addListener(listener);
    },
  };
}
