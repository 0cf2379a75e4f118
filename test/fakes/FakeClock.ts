import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

interface Timer {
  dueTime: number;
  callback: () => void;
}

export class FakeClock implements Clock {
  private time: number;
  private timers = new Set<Timer>();

  constructor(now: Date) {
    this.time = now.getTime();
  }

  get timerCount(): number {
    return this.timers.size;
  }

  getNow(): Date {
    return new Date(this.time);
  }

  setTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Changes the time without firing timers, as happens while an app is suspended. */
  setNow(now: Date): void {
    this.time = now.getTime();
  }

  /** Fires the timers that become due, in order, each at its own time. */
  advanceBy(durationMs: number): void {
    const endTime = this.time + durationMs;
    let timer = this.findNextTimer(endTime);
    while (timer) {
      this.timers.delete(timer);
      this.time = Math.max(this.time, timer.dueTime);
      timer.callback();
      timer = this.findNextTimer(endTime);
    }
    this.time = endTime;
  }

  private findNextTimer(endTime: number): Timer | undefined {
    return [...this.timers]
      .filter(timer => timer.dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }
}
