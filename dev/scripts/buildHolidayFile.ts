import { z } from 'zod';
import {
  addDays,
  isInRange,
  isoDateSchema,
  type DateRange,
  type IsoDate,
} from '../../src/domain/dates/isoDate';
import { getBundledHoliday } from '../../src/domain/holidays/bundledHolidays';
import {
  holidaySchema,
  type Holiday,
  type HolidayFile,
} from '../../src/domain/holidays/holidayFile';

const yearSchema = z.int().min(1970).max(2050);

/** The years to publish, and how they differ from the bundled table. */
export const holidayTableSchema = z.strictObject({
  startYear: yearSchema,
  endYear: yearSchema,
  addedHolidays: z.array(holidaySchema),
  removedDates: z.array(isoDateSchema),
});

export type HolidayTable = z.infer<typeof holidayTableSchema>;

function listBundledHolidays({ startDate, endDate }: DateRange): Holiday[] {
  const holidays: Holiday[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const holiday = getBundledHoliday(date);
    if (holiday) {
      holidays.push(holiday);
    }
  }
  return holidays;
}

export function buildHolidayFile(
  { startYear, endYear, addedHolidays, removedDates }: HolidayTable,
  publishedOn: IsoDate,
): HolidayFile {
  const range = {
    startDate: `${startYear}-01-01`,
    endDate: `${endYear}-12-31`,
  };
  for (const date of removedDates) {
    if (!isInRange(date, range) || !getBundledHoliday(date)) {
      throw new Error(
        `removedDates has date=${date}, which is not a bundled holiday from startYear through endYear`,
      );
    }
  }
  const holidays = listBundledHolidays(range)
    .filter(({ date }) => !removedDates.includes(date))
    .concat(addedHolidays)
    .sort((first, second) => first.date.localeCompare(second.date));
  return { formatVersion: 1, publishedOn, ...range, holidays };
}
