import type { Company } from '../company/company';
import type { DateRange } from '../dates/isoDate';
import { shiftDate } from '../holidays/businessDays';
import type { HolidayCalendar } from '../holidays/holidayCalendar';
import { isReplacedByPayrollStart } from '../procedures/payrollStart';
import type { Procedure } from '../procedures/procedure';
import { RULE_KEYS } from '../rules/ruleKeys';
import { RULES } from '../rules/rules';
import { compareEvents, findOwningYear, type Deadline } from './deadline';

function generateRecurringDeadlines(
  company: Company,
  years: DateRange[],
  holidays: HolidayCalendar,
): Deadline[] {
  const startDate = years[0]?.startDate;
  const endDate = years.at(-1)?.endDate;
  if (startDate === undefined || endDate === undefined) {
    return [];
  }
  const scope = { company, years, startDate, endDate };
  return RULE_KEYS.flatMap(ruleKey => {
    const { recurrence, category, shift } = RULES[ruleKey];
    return (recurrence?.(scope) ?? []).map(({ period, originalDue }) => ({
      id: `${company.id}:${ruleKey}:${period}`,
      procedureId: null,
      ruleKey,
      category,
      period,
      originalDue,
      due: shiftDate(originalDue, shift, holidays),
    }));
  }).filter(
    deadline =>
      deadline.originalDue >= (company.incorporatedOn ?? '') &&
      findOwningYear(deadline, years),
  );
}

/** Returns the deadlines that `procedure` gives rise to, ordered by `compareEvents`. */
export function generateProcedureDeadlines(
  procedure: Procedure,
  holidays: HolidayCalendar,
): Deadline[] {
  const deadlines: Deadline[] = [];
  for (const ruleKey of RULE_KEYS) {
    const { triggers = [], category, shift } = RULES[ruleKey];
    for (const trigger of triggers) {
      const originalDue = trigger(procedure);
      if (originalDue !== null) {
        deadlines.push({
          id: `${procedure.id}:${ruleKey}`,
          procedureId: procedure.id,
          ruleKey,
          category: procedure.type === 'custom' ? procedure.category : category,
          period: procedure.date,
          originalDue,
          due: shiftDate(originalDue, shift, holidays),
        });
      }
    }
  }
  return deadlines.sort(compareEvents);
}

/** Returns the recurring deadlines that `years` own and those of every procedure, ordered by `compareEvents`. */
export function generateDeadlines(
  company: Company,
  procedures: Procedure[],
  years: DateRange[],
  holidays: HolidayCalendar,
): Deadline[] {
  return [
    ...generateRecurringDeadlines(company, years, holidays).filter(
      deadline => !isReplacedByPayrollStart(deadline, company, procedures),
    ),
    ...procedures.flatMap(procedure =>
      generateProcedureDeadlines(procedure, holidays),
    ),
  ].sort(compareEvents);
}
