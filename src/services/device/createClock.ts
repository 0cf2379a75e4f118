import type { Clock } from '../Clock';

export function createClock(): Clock {
  return {
    getNow: () => new Date(),
    setTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
