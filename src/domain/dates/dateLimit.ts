import { addYears } from 'date-fns/addYears';
import {
  formatIsoDate,
  isInRange,
  parseIsoDate,
  type IsoDate,
} from './isoDate';

/** A date that the user enters may be at most this many years from today. */
export const MAX_YEARS_AWAY = 5;

export function isWithinDateLimit(date: IsoDate, today: IsoDate): boolean {
  const addToToday = (yearCount: number) =>
    formatIsoDate(addYears(parseIsoDate(today), yearCount));
  return isInRange(date, {
    startDate: addToToday(-MAX_YEARS_AWAY),
    endDate: addToToday(MAX_YEARS_AWAY),
  });
}
