import type { Company } from '../company/company';
import { getTermEnd } from '../dates/isoDate';
import type { Deadline } from '../events/deadline';
import type { RuleKey } from '../rules/ruleKeys';
import type { Procedure } from './procedure';

const PAYROLL_START_RULE_KEYS: RuleKey[] = [
  'payroll_office_notice',
  'social_office_registration',
];

// A later start of pay is a resumption, which needs the filings a second time.
const FIRST_START_MONTH_COUNT = 12;

/**
 * Whether the recurring `deadline` assumes that pay began at incorporation although `procedures`
 * record its actual start, which generates the same filing.
 */
export function isReplacedByPayrollStart(
  deadline: Pick<Deadline, 'ruleKey'>,
  { incorporatedOn }: Company,
  procedures: Procedure[],
): boolean {
  return (
    incorporatedOn !== null &&
    PAYROLL_START_RULE_KEYS.includes(deadline.ruleKey) &&
    procedures.some(
      ({ type, date }) =>
        type === 'payroll_start' &&
        date <= getTermEnd(incorporatedOn, FIRST_START_MONTH_COUNT),
    )
  );
}
