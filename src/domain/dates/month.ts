import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getYear, type IsoDate } from './isoDate';

/** A calendar month as the count of months since January of year 0, so `month + 2` is two months later. */
export type MonthIndex = number;

/** `monthNumber` is 1 for January. */
export function createMonth(year: number, monthNumber: number): MonthIndex {
  return year * 12 + monthNumber - 1;
}

/** Accepts `YYYY-MM-DD` and `YYYY-MM`. */
export function getMonth(date: IsoDate): MonthIndex {
  return createMonth(getYear(date), Number(date.slice(5, 7)));
}

export function getYearOfMonth(month: MonthIndex): number {
  return Math.floor(month / 12);
}

/** Returns 1 for January through 12 for December. */
export function getMonthNumber(month: MonthIndex): number {
  return (month % 12) + 1;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `YYYY-MM`. */
export function formatIsoMonth(month: MonthIndex): string {
  return `${getYearOfMonth(month)}-${padToTwoDigits(getMonthNumber(month))}`;
}

export function getDayOfMonth(month: MonthIndex, dayNumber: number): IsoDate {
  return `${formatIsoMonth(month)}-${padToTwoDigits(dayNumber)}`;
}

export function getMonthStart(month: MonthIndex): IsoDate {
  return getDayOfMonth(month, 1);
}

// Nearly every rule asks for the same few month-ends.
const monthEnds = new Map<MonthIndex, IsoDate>();

export function getMonthEnd(month: MonthIndex): IsoDate {
  let monthEnd = monthEnds.get(month);
  if (monthEnd === undefined) {
    const firstDay = new Date(getYearOfMonth(month), getMonthNumber(month) - 1);
    monthEnd = getDayOfMonth(month, getDaysInMonth(firstDay));
    monthEnds.set(month, monthEnd);
  }
  return monthEnd;
}
