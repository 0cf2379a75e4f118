import type { DateRange } from './isoDate';
import {
  formatIsoMonth,
  getMonth,
  getMonthEnd,
  getMonthStart,
  type MonthIndex,
} from './month';

/** What an event reports on: `2026-04..2027-03`, `2026-11`, `2026` or `2026-11-16`. */
export type Period = string;

export type PeriodKind = 'monthRange' | 'month' | 'year' | 'date';

export const PERIOD_PATTERN =
  /^\d{4}(-(0[1-9]|1[0-2])(-\d{2}|\.\.\d{4}-(0[1-9]|1[0-2]))?)?$/;

export function createMonthPeriod(
  firstMonth: MonthIndex,
  lastMonth: MonthIndex,
): Period {
  return firstMonth === lastMonth
    ? formatIsoMonth(firstMonth)
    : `${formatIsoMonth(firstMonth)}..${formatIsoMonth(lastMonth)}`;
}

export function getPeriodKind(period: Period): PeriodKind {
  switch (period.length) {
    case 'YYYY'.length:
      return 'year';
    case 'YYYY-MM'.length:
      return 'month';
    case 'YYYY-MM-DD'.length:
      return 'date';
    default:
      return 'monthRange';
  }
}

export function getPeriodRange(period: Period): DateRange {
  switch (getPeriodKind(period)) {
    case 'year':
      return { startDate: `${period}-01-01`, endDate: `${period}-12-31` };
    case 'date':
      return { startDate: period, endDate: period };
    case 'month':
    case 'monthRange':
      return {
        startDate: getMonthStart(getMonth(period)),
        endDate: getMonthEnd(getMonth(period.slice(-'YYYY-MM'.length))),
      };
  }
}
