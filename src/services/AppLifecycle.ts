import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  addForegroundListener(listener: () => void): Unsubscribe;
  /** Called when the app stops being active, after which the system may kill it. */
  addBackgroundListener(listener: () => void): Unsubscribe;
}
