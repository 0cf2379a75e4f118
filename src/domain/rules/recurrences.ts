import type { Company } from '../company/company';
import { getProfileAt, listProfilesIn } from '../company/profileHistory';
import type { TaxProfile } from '../company/taxProfile';
import {
  getLaterDate,
  getYear,
  type DateRange,
  type IsoDate,
} from '../dates/isoDate';
import {
  createMonth,
  getMonth,
  getMonthEnd,
  type MonthIndex,
} from '../dates/month';
import { createMonthPeriod } from '../dates/period';
import { getYearEnd } from '../fiscalYears/yearRanges';
import type { GenerationScope, Occurrence, Recurrence } from './deadlineRule';
import { getTenthOfNextMonth } from './dueDates';

type Condition = (profile: TaxProfile) => boolean;

/** Nothing holds before incorporation. */
export function isConditionMetOn(
  company: Company,
  condition: Condition,
  date: IsoDate,
): boolean {
  return (
    date >= (company.incorporatedOn ?? date) &&
    condition(getProfileAt(company, date))
  );
}

/** The calendar years of `scope` and one on each side, since a due date can cross New Year. */
export function listCalendarYears(scope: GenerationScope): number[] {
  const firstYear = getYear(scope.startDate) - 1;
  const yearCount = getYear(scope.endDate) + 2 - firstYear;
  return Array.from({ length: yearCount }, (_, index) => firstYear + index);
}

export interface RuleYear extends DateRange {
  firstMonth: MonthIndex;
  lastMonth: MonthIndex;
  isFirstYear: boolean;
  /** The profile in force on the year's last day. */
  profile: TaxProfile;
}

/** Any number of occurrences in each fiscal year. */
export function createIntraYearRecurrence(
  listOccurrences: (year: RuleYear) => Occurrence[],
): Recurrence {
  return ({ company, years }) =>
    years.flatMap(({ startDate, endDate }) =>
      listOccurrences({
        startDate,
        endDate,
        firstMonth: getMonth(startDate),
        lastMonth: getMonth(endDate),
        isFirstYear: startDate === company.incorporatedOn,
        profile: getProfileAt(company, endDate),
      }),
    );
}

/** One occurrence whose period is the fiscal year. */
export function createFiscalYearRecurrence(rule: {
  when?: Condition;
  due: (year: RuleYear) => IsoDate;
}): Recurrence {
  return createIntraYearRecurrence(year => {
    if (rule.when && !rule.when(year.profile)) {
      return [];
    }
    const period = createMonthPeriod(year.firstMonth, year.lastMonth);
    return [{ period, originalDue: rule.due(year) }];
  });
}

/** One occurrence for each month on whose last day `when` holds. */
export function createMonthlyRecurrence(rule: {
  when: Condition;
  due: (month: MonthIndex) => IsoDate;
}): Recurrence {
  return ({ company, startDate, endDate }) => {
    const occurrences: Occurrence[] = [];
    const lastMonth = getMonth(endDate);
    for (let month = getMonth(startDate) - 1; month <= lastMonth; month++) {
      if (isConditionMetOn(company, rule.when, getMonthEnd(month))) {
        const period = createMonthPeriod(month, month);
        occurrences.push({ period, originalDue: rule.due(month) });
      }
    }
    return occurrences;
  };
}

interface HalfYear {
  firstMonthNumber: number;
  due: (lastMonth: MonthIndex) => IsoDate;
}

/**
 * One occurrence for each run of months within a half in which `when` holds. A run that ends
 * before its half does is due on the 10th after its last month (所得税法219条).
 */
export function createHalfYearRecurrence(rule: {
  when: Condition;
  halves: HalfYear[];
}): Recurrence {
  function listRuns(company: Company, year: number, half: HalfYear) {
    const isInForce = (month: MonthIndex) =>
      isConditionMetOn(company, rule.when, getMonthEnd(month));
    const firstMonth = createMonth(year, half.firstMonthNumber);
    const lastMonth = firstMonth + 5;
    const occurrences: Occurrence[] = [];
    let runStart = firstMonth;
    for (let month = firstMonth; month <= lastMonth; month++) {
      if (!isInForce(month)) {
        runStart = month + 1;
      } else if (month === lastMonth || !isInForce(month + 1)) {
        occurrences.push({
          period: createMonthPeriod(runStart, month),
          originalDue:
            month === lastMonth ? half.due(month) : getTenthOfNextMonth(month),
        });
      }
    }
    return occurrences;
  }

  return scope =>
    listCalendarYears(scope).flatMap(year =>
      rule.halves.flatMap(half => listRuns(scope.company, year, half)),
    );
}

/** One occurrence for each calendar year in which `when` held on some day. */
export function createYearPaidRecurrence(rule: {
  when: Condition;
  due: (year: number) => IsoDate;
}): Recurrence {
  function hasHeldIn(company: Company, year: number): boolean {
    const startDate = getLaterDate(
      `${year}-01-01`,
      company.incorporatedOn ?? '',
    );
    const endDate = `${year}-12-31`;
    return (
      startDate <= endDate &&
      listProfilesIn(company, { startDate, endDate }).some(rule.when)
    );
  }

  return scope =>
    listCalendarYears(scope)
      .filter(year => hasHeldIn(scope.company, year))
      .map(year => ({ period: String(year), originalDue: rule.due(year) }));
}

/** One occurrence for each calendar year, if `when` holds on its original due date. */
export function createCalendarYearRecurrence(rule: {
  when: Condition;
  /** A condition that must also have held on `monthAndDay` (`MM-DD`) of that year. */
  earlier?: { when: Condition; monthAndDay: string };
  due: (year: number, company: Company) => IsoDate;
}): Recurrence {
  const { when, earlier, due } = rule;
  return scope =>
    listCalendarYears(scope).flatMap(year => {
      const { company } = scope;
      const originalDue = due(year, company);
      const hasHeldEarlier =
        !earlier ||
        isConditionMetOn(
          company,
          earlier.when,
          `${year}-${earlier.monthAndDay}`,
        );
      return hasHeldEarlier && isConditionMetOn(company, when, originalDue)
        ? [{ period: String(year), originalDue }]
        : [];
    });
}

/** One occurrence whose period is the incorporation date. */
export function createIncorporationRecurrence(rule: {
  when?: Condition;
  due: (incorporation: { date: IsoDate; firstYearEnd: IsoDate }) => IsoDate;
}): Recurrence {
  return ({ company }) => {
    const date = company.incorporatedOn;
    if (date === null) {
      return [];
    }
    const firstYearEnd = getYearEnd(company, date);
    const originalDue = rule.due({ date, firstYearEnd });
    return !rule.when || isConditionMetOn(company, rule.when, originalDue)
      ? [{ period: date, originalDue }]
      : [];
  };
}
