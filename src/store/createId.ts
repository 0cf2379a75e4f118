import type { Clock } from '../services/Clock';

/** Returns an id that is unique within one user's data. It is not a secret. */
export function createId(clock: Clock): string {
  const time = clock.getNow().getTime().toString(36);
  return time + Math.random().toString(36).slice(2, 10);
}
