import { buildHolidayFile } from '../../../dev/scripts/buildHolidayFile';
import type { IsoDate } from '../../../src/domain/dates/isoDate';
import type {
  Holiday,
  HolidayFile,
} from '../../../src/domain/holidays/holidayFile';

export const PUBLISHED_ON: IsoDate = '2027-02-01';

function buildHoliday(date: IsoDate): Holiday {
  return { date, name: { ja: '臨時の休日', en: 'Special holiday' } };
}

/** The bundled table for 2027 plus a holiday on each of `addedDates`. */
export function buildFileWithHolidays(
  addedDates: IsoDate[],
  publishedOn = PUBLISHED_ON,
): HolidayFile {
  const addedHolidays = addedDates.map(buildHoliday);
  return buildHolidayFile(
    { startYear: 2027, endYear: 2027, addedHolidays, removedDates: [] },
    publishedOn,
  );
}
