import type { TaxProfile } from './taxProfile';

/** The answers to "Who is paid?". */
export const PAYROLL_SCOPES = ['nobody', 'directors', 'employees'] as const;

export type PayrollScope = (typeof PAYROLL_SCOPES)[number];

type PayrollFields = Pick<TaxProfile, 'hasEmployees' | 'hasPaidDirector'>;

export function hasPayroll(profile: PayrollFields): boolean {
  return profile.hasEmployees || profile.hasPaidDirector;
}

export function getPayrollScope(profile: PayrollFields): PayrollScope {
  if (profile.hasEmployees) {
    return 'employees';
  }
  return profile.hasPaidDirector ? 'directors' : 'nobody';
}

/** Returns the profile fields to set when the scope changes from `previous` to `next`. */
export function getPayrollChanges(
  previous: PayrollScope,
  next: PayrollScope,
): Partial<TaxProfile> {
  const payrollFields = {
    hasEmployees: next === 'employees',
    hasPaidDirector: next !== 'nobody',
  };
  if (next === 'nobody') {
    return { ...payrollFields, hasResidentTax: false };
  }
  return previous === 'nobody'
    ? { ...payrollFields, hasWithholding: true, hasResidentTax: true }
    : payrollFields;
}
