import type { Unsubscribe } from './Unsubscribe';

export class ListenerSet<Event = void, Result = void> {
  private listeners = new Set<(event: Event) => Result>();

  get size(): number {
    return this.listeners.size;
  }

  addListener(listener: (event: Event) => Result): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Calls every listener with `event` and returns their results. */
  emitEvent(event: Event): Result[] {
    return [...this.listeners].map(listener => listener(event));
  }
}
