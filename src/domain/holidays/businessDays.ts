import { addDays, getWeekday, type IsoDate } from '../dates/isoDate';
import type { HolidayCalendar } from './holidayCalendar';
import type { Holiday } from './holidayFile';

export type Shift = 'next' | 'previous' | 'none';

export type ClosureReason =
  | { type: 'holiday'; holiday: Holiday }
  | { type: 'newYear' }
  | { type: 'saturday' }
  | { type: 'sunday' };

/** Returns why offices are closed on `date` (国税通則法10条2項), or null on a business day. */
export function getClosureReason(
  date: IsoDate,
  calendar: HolidayCalendar,
): ClosureReason | null {
  const holiday = calendar.getHoliday(date);
  if (holiday) {
    return { type: 'holiday', holiday };
  }
  const monthAndDay = date.slice('YYYY-'.length);
  if (monthAndDay >= '12-29' || monthAndDay <= '01-03') {
    return { type: 'newYear' };
  }
  switch (getWeekday(date)) {
    case 0:
      return { type: 'sunday' };
    case 6:
      return { type: 'saturday' };
    default:
      return null;
  }
}

export function shiftDate(
  date: IsoDate,
  shift: Shift,
  calendar: HolidayCalendar,
): IsoDate {
  if (shift === 'none') {
    return date;
  }
  let shiftedDate = date;
  while (getClosureReason(shiftedDate, calendar)) {
    shiftedDate = addDays(shiftedDate, shift === 'next' ? 1 : -1);
  }
  return shiftedDate;
}
