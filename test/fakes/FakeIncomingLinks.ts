import type { IncomingLinks } from '../../src/services/IncomingLinks';
import { ListenerSet } from '../../src/services/ListenerSet';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { FaultInjector } from './FaultInjector';

export class FakeIncomingLinks implements IncomingLinks {
  faults = new FaultInjector<IncomingLinks>();
  initialUrl: string | null = null;
  private listeners = new ListenerSet<string>();

  getInitialUrl(): Promise<string | null> {
    return this.faults.runCall('getInitialUrl', () => this.initialUrl);
  }

  addUrlListener(listener: (url: string) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  /** Delivers `url` to the running app. */
  sendUrl(url: string): void {
    this.listeners.emitEvent(url);
  }
}
