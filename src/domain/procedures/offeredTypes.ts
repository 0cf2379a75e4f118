import type { Company } from '../company/company';
import { hasPayroll, type PayrollScope } from '../company/payroll';
import { listProfilesIn } from '../company/profileHistory';
import type { IsoDate } from '../dates/isoDate';
import type { ProcedureType } from './procedure';

const LAST_DATE: IsoDate = '9999-12-31';

// Directors have neither workers' compensation nor statutory childcare leave.
const EMPLOYEE_TYPES: ProcedureType[] = ['childcare_leave', 'work_injury'];

const TYPES_WITHOUT_PAYROLL: ProcedureType[] = [
  'payroll_start',
  'hire',
  'custom',
];

/** The widest scope in force today or later, so that a change to come can be prepared for. */
export function getOfferScope(company: Company, today: IsoDate): PayrollScope {
  const profiles = listProfilesIn(company, {
    startDate: today,
    endDate: LAST_DATE,
  });
  if (profiles.some(profile => profile.hasEmployees)) {
    return 'employees';
  }
  return profiles.some(hasPayroll) ? 'directors' : 'nobody';
}

export function isTypeOffered(
  type: ProcedureType,
  scope: PayrollScope,
): boolean {
  switch (scope) {
    case 'employees':
      return true;
    case 'directors':
      return !EMPLOYEE_TYPES.includes(type);
    case 'nobody':
      return TYPES_WITHOUT_PAYROLL.includes(type);
  }
}
