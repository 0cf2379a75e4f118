import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNow(): Date;
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}
