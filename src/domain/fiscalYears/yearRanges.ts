import { getSetupDate, type Company } from '../company/company';
import { getProfileAt } from '../company/profileHistory';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getYear,
  type DateRange,
  type IsoDate,
} from '../dates/isoDate';
import {
  createMonth,
  getMonth,
  getMonthEnd,
  getMonthNumber,
  getMonthStart,
} from '../dates/month';
import { getNearestYear } from './fiscalYear';

/** A year ends at the first month-end that matches the `yearEndMonth` then in force, after 12 months at most. */
export function getYearEnd(company: Company, startDate: IsoDate): IsoDate {
  const twelfthMonth = getMonth(startDate) + 11;
  for (let month = getMonth(startDate); month < twelfthMonth; month++) {
    const monthEnd = getMonthEnd(month);
    const { yearEndMonth } = getProfileAt(company, monthEnd);
    if (yearEndMonth === getMonthNumber(month)) {
      return monthEnd;
    }
  }
  return getMonthEnd(twelfthMonth);
}

/** Returns the first day of a fiscal year that precedes both `date` and every profile change. */
function getAnchorDate(company: Company, date: IsoDate): IsoDate {
  const firstChange = company.profileHistory[0]?.validUntil ?? date;
  const earliestDate = getEarlierDate(date, firstChange);
  const { yearEndMonth } = getProfileAt(company, earliestDate);
  return getMonthStart(
    createMonth(getYear(earliestDate) - 1, yearEndMonth) + 1,
  );
}

/** Returns the company's fiscal years that overlap `range`, oldest first. */
export function listYearRanges(
  company: Company,
  range: DateRange,
): DateRange[] {
  const years: DateRange[] = [];
  let startDate =
    company.incorporatedOn ?? getAnchorDate(company, range.startDate);
  while (startDate <= range.endDate) {
    const endDate = getYearEnd(company, startDate);
    if (endDate >= range.startDate) {
      years.push({ startDate, endDate });
    }
    startDate = getMonthStart(getMonth(endDate) + 1);
  }
  return years;
}

const MAX_DAYS_IN_YEAR = 366;

/** Returns the years that exist on `today`: from the one before setup through the next one. */
export function listExistingYearRanges(
  company: Company,
  today: IsoDate,
): DateRange[] {
  const setupDate = getSetupDate(company);
  const firstDate = getEarlierDate(setupDate, today);
  const lastDate = getLaterDate(
    getLaterDate(setupDate, today),
    company.incorporatedOn ?? today,
  );
  const years = listYearRanges(company, {
    startDate: addDays(firstDate, -MAX_DAYS_IN_YEAR),
    endDate: addDays(lastDate, MAX_DAYS_IN_YEAR),
  });
  const setupIndex = years.indexOf(getNearestYear(years, firstDate));
  const currentIndex = years.indexOf(getNearestYear(years, lastDate));
  return years.slice(Math.max(setupIndex - 1, 0), currentIndex + 2);
}
