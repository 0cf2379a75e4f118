import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process`, on which assigning TZ has no effect.
const { env } = runInThisContext('process') as NodeJS.Process;
const originalTimeZone = env.TZ;

/** Sets the local time zone of `Date`. Call `restoreTimeZone` after the test. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}

export function restoreTimeZone(): void {
  if (originalTimeZone === undefined) {
    delete env.TZ;
  } else {
    env.TZ = originalTimeZone;
  }
}
