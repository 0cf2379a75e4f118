import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { IsoDate } from './isoDate';

// Japan has no daylight saving time.
const JAPAN_OFFSET_MS = 9 * millisecondsInHour;

/** Returns the date in Japan at `instant`, whatever the device's time zone. */
export function getJapanDate(instant: Date | string): IsoDate {
  const japanTime = new Date(instant).getTime() + JAPAN_OFFSET_MS;
  return new Date(japanTime).toISOString().slice(0, 10);
}

export function getMillisecondsUntilJapanMidnight(instant: Date): number {
  const japanTime = instant.getTime() + JAPAN_OFFSET_MS;
  return millisecondsInDay - (japanTime % millisecondsInDay);
}
