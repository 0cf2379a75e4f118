import type { Company } from '../company/company';
import { hasPayroll } from '../company/payroll';
import { getProfileAt } from '../company/profileHistory';
import { addDays, isInRange, type IsoDate } from '../dates/isoDate';
import { getMonth, getMonthEnd, getMonthStart } from '../dates/month';
import { isEmployeeHire } from './hires';
import type { ProcedureType } from './procedure';
import type { ProcedureRecords } from './procedurePlan';

export const OPTION_FIELDS = [
  'hasSocialInsurance',
  'hasDependants',
  'hasEmploymentInsurance',
  'hasLabourInsurance',
  'hasResidentTax',
  'isFirstEmployee',
  'isLastEmployee',
  'isPaid',
  'requiresImmediateReport',
] as const;

export type OptionField = (typeof OPTION_FIELDS)[number];

/** The switches of every procedure type. Each type stores only its own. */
export type ProcedureOptions = Record<OptionField, boolean>;

// The company form dates a payroll change from the first of a month. A change made there may
// thus precede the procedure that caused it, so these functions also read the month before.
function hadEmployeesBeforeMonth(company: Company, date: IsoDate): boolean {
  return getProfileAt(company, getMonthEnd(getMonth(date) - 1)).hasEmployees;
}

/** Whether a procedure on `date` can concern an employee. */
export function hasRecentEmployees(company: Company, date: IsoDate): boolean {
  return (
    getProfileAt(company, date).hasEmployees ||
    hadEmployeesBeforeMonth(company, date)
  );
}

/** Whether `records`, which must exclude the hire itself, have no employee before a hire on `date`. */
export function isFirstHire(
  { company, procedures }: ProcedureRecords,
  date: IsoDate,
): boolean {
  const monthToDate = {
    startDate: getMonthStart(getMonth(date)),
    endDate: date,
  };
  const hasEarlierHire = procedures.some(
    other => isEmployeeHire(other) && isInRange(other.date, monthToDate),
  );
  return (
    !getProfileAt(company, date).hasEmployees ||
    (!hadEmployeesBeforeMonth(company, date) && !hasEarlierHire)
  );
}

/** Whether the profile denies that a hire on `date` is the first, by having employees before it. */
export function contradictsFirstHire(
  records: ProcedureRecords,
  date: IsoDate,
): boolean {
  return (
    !isFirstHire(records, date) &&
    getProfileAt(records.company, addDays(date, -1)).hasEmployees
  );
}

/** The options that the profile on `date` suggests. `records` must exclude the procedure itself. */
export function getDefaultOptions(
  records: ProcedureRecords,
  type: ProcedureType,
  date: IsoDate,
): ProcedureOptions {
  const { company } = records;
  const profile = getProfileAt(company, date);
  const hasEmployees = hasRecentEmployees(company, date);
  const hasEmployeesNextDay = getProfileAt(
    company,
    addDays(date, 1),
  ).hasEmployees;
  return {
    hasSocialInsurance: type !== 'office_change' || hasPayroll(profile),
    hasDependants: false,
    hasEmploymentInsurance:
      type === 'hire' || type === 'childcare_leave' || hasEmployees,
    hasLabourInsurance: hasEmployees,
    hasResidentTax: profile.hasResidentTax,
    isFirstEmployee: isFirstHire(records, date),
    isLastEmployee: hasEmployees && !hasEmployeesNextDay,
    isPaid: true,
    requiresImmediateReport: true,
  };
}
