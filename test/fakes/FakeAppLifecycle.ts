import type { AppLifecycle } from '../../src/services/AppLifecycle';
import { ListenerSet } from '../../src/services/ListenerSet';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export class FakeAppLifecycle implements AppLifecycle {
  private foregroundListeners = new ListenerSet();
  private backgroundListeners = new ListenerSet();

  addForegroundListener(listener: () => void): Unsubscribe {
    return this.foregroundListeners.addListener(listener);
  }

  addBackgroundListener(listener: () => void): Unsubscribe {
    return this.backgroundListeners.addListener(listener);
  }

  enterForeground(): void {
    this.foregroundListeners.emitEvent();
  }

  enterBackground(): void {
    this.backgroundListeners.emitEvent();
  }
}
