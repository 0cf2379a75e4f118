import { addDays, getYear, isInRange, type IsoDate } from '../dates/isoDate';
import { holidayFileSchema, type HolidayFile } from './holidayFile';

/** The Act on National Holidays names 16. With substitutes, 2019 had the most so far: 22. */
const MIN_HOLIDAYS_PER_YEAR = 14;
const MAX_HOLIDAYS_PER_YEAR = 26;
/** The longest run so far is the eight days from 29 April 2019. */
const MAX_CONSECUTIVE_HOLIDAYS = 10;

function assertRange(file: HolidayFile): void {
  const { startDate, endDate, publishedOn } = file;
  if (
    !startDate.endsWith('-01-01') ||
    !endDate.endsWith('-12-31') ||
    startDate > endDate
  ) {
    throw new Error(
      `startDate=${startDate} and endDate=${endDate} must span whole calendar years`,
    );
  }
  // A year's holidays become official in February of the year before.
  if (getYear(endDate) > getYear(publishedOn) + 1) {
    throw new Error(
      `endDate=${endDate} cannot be official on publishedOn=${publishedOn}`,
    );
  }
}

function assertDates(file: HolidayFile): void {
  let previousDate: IsoDate | undefined;
  let consecutiveCount = 0;
  for (const date of file.holidays.map(holiday => holiday.date).sort()) {
    if (!isInRange(date, file)) {
      throw new Error(`date=${date} is outside startDate and endDate`);
    }
    if (date === previousDate) {
      throw new Error(`date=${date} is listed twice`);
    }
    consecutiveCount =
      addDays(date, -1) === previousDate ? consecutiveCount + 1 : 1;
    if (consecutiveCount > MAX_CONSECUTIVE_HOLIDAYS) {
      throw new Error(
        `date=${date} follows ${MAX_CONSECUTIVE_HOLIDAYS} consecutive holidays`,
      );
    }
    previousDate = date;
  }
}

function assertYearCounts({ startDate, endDate, holidays }: HolidayFile): void {
  for (let year = getYear(startDate); year <= getYear(endDate); year++) {
    const count = holidays.filter(({ date }) => getYear(date) === year).length;
    if (count < MIN_HOLIDAYS_PER_YEAR || count > MAX_HOLIDAYS_PER_YEAR) {
      throw new Error(
        `year=${year} has holidayCount=${count}; expected ${MIN_HOLIDAYS_PER_YEAR} to ${MAX_HOLIDAYS_PER_YEAR}`,
      );
    }
  }
}

/** Throws unless `json` is a well-formed holiday file whose table is plausible on `today`. */
export function parseHolidayFile(json: string, today: IsoDate): HolidayFile {
  const file = holidayFileSchema.parse(JSON.parse(json));
  // A file from the future would make every later correction look older.
  if (file.publishedOn > today) {
    throw new Error(`publishedOn=${file.publishedOn} is after today=${today}`);
  }
  assertRange(file);
  assertYearCounts(file);
  assertDates(file);
  return file;
}
