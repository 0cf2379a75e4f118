import type { Unsubscribe } from './Unsubscribe';

/** Links from other apps, from the widget and from pressed notifications. All are untrusted. */
export interface IncomingLinks {
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
}
