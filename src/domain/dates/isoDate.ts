import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type IsoDate = string;

export const isoDateSchema = z.iso.date();

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Returns midnight of `date` in the device's time zone, which is what date-fns operates on. */
export function parseIsoDate(date: IsoDate): Date {
  const monthNumber = Number(date.slice(5, 7));
  return new Date(getYear(date), monthNumber - 1, Number(date.slice(8)));
}

export function formatIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return parseIsoDate(date).getDay();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(addDaysToDate(parseIsoDate(date), dayCount));
}

/** Negative when `to` is before `from`. */
export function countDays(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(parseIsoDate(to), parseIsoDate(from));
}

/**
 * Returns the last day of a term of `monthCount` months whose first day is `firstDay`
 * (民法143条): the day before the same day number, or the month's last day if it has none.
 */
export function getTermEnd(firstDay: IsoDate, monthCount: number): IsoDate {
  const start = parseIsoDate(firstDay);
  const end = addMonths(start, monthCount);
  const hasSameDayNumber = end.getDate() === start.getDate();
  return formatIsoDate(hasSameDayNumber ? addDaysToDate(end, -1) : end);
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}
