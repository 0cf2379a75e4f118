import { addDays, getTermEnd, type IsoDate } from '../dates/isoDate';
import { getDayOfMonth, getMonth, type MonthIndex } from '../dates/month';

/** The date that a procedure or an incorporation is counted from. */
interface Dated {
  date: IsoDate;
}

export function getTenthOfNextMonth(month: MonthIndex): IsoDate {
  return getDayOfMonth(month + 1, 10);
}

export function getTenthOfMonthAfterDate({ date }: Dated): IsoDate {
  return getTenthOfNextMonth(getMonth(date));
}

/** D + `dayCount`. */
export function createDayOffset(dayCount: number) {
  return ({ date }: Dated): IsoDate => addDays(date, dayCount);
}

/** `monthCount` months from D, counting D as the first day. */
export function createMonthTerm(monthCount: number) {
  return ({ date }: Dated): IsoDate => getTermEnd(date, monthCount);
}
