import { getLaterDate, isInRange, type IsoDate } from '../dates/isoDate';
import {
  BUNDLED_HOLIDAYS_DATE,
  BUNDLED_OFFICIAL_END_DATE,
  getBundledHoliday,
} from './bundledHolidays';
import type { Holiday, HolidayFile } from './holidayFile';

export interface HolidayCalendar {
  source: 'bundled' | 'fetched';
  dataDate: IsoDate;
  /** A due date after this day is provisional. */
  officialEndDate: IsoDate;
  getHoliday(date: IsoDate): Holiday | null;
}

export const bundledHolidayCalendar: HolidayCalendar = {
  source: 'bundled',
  dataDate: BUNDLED_HOLIDAYS_DATE,
  officialEndDate: BUNDLED_OFFICIAL_END_DATE,
  getHoliday: getBundledHoliday,
};

/** Lays `file` over the bundled table, unless an app update has made the bundled table newer. */
export function createHolidayCalendar(
  file: HolidayFile | null,
): HolidayCalendar {
  if (file === null || file.publishedOn < BUNDLED_HOLIDAYS_DATE) {
    return bundledHolidayCalendar;
  }
  const holidaysByDate = new Map(
    file.holidays.map(holiday => [holiday.date, holiday]),
  );
  return {
    source: 'fetched',
    dataDate: file.publishedOn,
    officialEndDate: getLaterDate(file.endDate, BUNDLED_OFFICIAL_END_DATE),
    getHoliday: date =>
      isInRange(date, file)
        ? (holidaysByDate.get(date) ?? null)
        : getBundledHoliday(date),
  };
}

/** Differs between any two tables that can give different due dates. */
export function getHolidaysVersion(calendar: HolidayCalendar): string {
  return `${calendar.source}:${calendar.dataDate}`;
}
