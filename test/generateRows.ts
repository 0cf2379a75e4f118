import type { Company } from '../src/domain/company/company';
import type { IsoDate } from '../src/domain/dates/isoDate';
import { generateDeadlines } from '../src/domain/events/generateDeadlines';
import { listYearRanges } from '../src/domain/fiscalYears/yearRanges';
import { bundledHolidayCalendar } from '../src/domain/holidays/holidayCalendar';
import type { RuleKey } from '../src/domain/rules/ruleKeys';

/** One rule's deadlines in the fiscal years that overlap the range, as `period originalDue due`. */
export function generateRows(
  company: Company,
  ruleKey: RuleKey,
  startDate: IsoDate,
  endDate = startDate,
): string[] {
  const years = listYearRanges(company, { startDate, endDate });
  return generateDeadlines(company, [], years, bundledHolidayCalendar)
    .filter(deadline => deadline.ruleKey === ruleKey)
    .map(({ period, originalDue, due }) => `${period} ${originalDue} ${due}`);
}
