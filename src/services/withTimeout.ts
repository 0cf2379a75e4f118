import type { Clock } from './Clock';

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not settle within timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` after `timeoutMs`. The operation itself keeps running. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => reject(new TimeoutError(timeoutMs)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(cancelTimer);
  });
}
