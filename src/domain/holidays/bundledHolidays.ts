import holidayJp from '@holiday-jp/holiday_jp';
import type { IsoDate } from '../dates/isoDate';
import type { Holiday } from './holidayFile';

/** The day on which the bundled table was last compared with the Cabinet Office's. */
export const BUNDLED_HOLIDAYS_DATE: IsoDate = '2027-01-11';

/** The Cabinet Office has published holidays through this day. Later ones are computed. */
export const BUNDLED_OFFICIAL_END_DATE: IsoDate = '2027-12-31';

export const BUNDLED_END_DATE: IsoDate = '2050-12-31';

const holidaysByDate: Record<IsoDate, { name: string; name_en: string }> =
  holidayJp.holidays;

export function getBundledHoliday(date: IsoDate): Holiday | null {
  const holiday = holidaysByDate[date];
  return holiday
    ? { date, name: { ja: holiday.name, en: holiday.name_en } }
    : null;
}
