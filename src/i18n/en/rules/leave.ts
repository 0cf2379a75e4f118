import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  EXEMPTION_LATE_NOTE,
  EXEMPTION_REQUEST_NOTE,
  HELLO_WORK_OFFICE,
  PENSION_OFFICE,
} from './sharedText';

export const leaveRules = {
  maternity_exemption_request: {
    title: 'Maternity leave premium exemption',
    explanation:
      'This request (産前産後休業取得者申出書) waives social insurance premiums during maternity leave.',
    office: PENSION_OFFICE,
    timeLimit: 'Aim to file during the leave',
    counting:
      'For leave from {{date}}, the target is its last day, {{endDate}}, or the business day before if offices are closed.',
    notes: [
      EXEMPTION_REQUEST_NOTE,
      'Maternity leave is 42 days up to the birth (98 for twins or more) and 56 days after it.',
    ],
    lateNote: EXEMPTION_LATE_NOTE,
    steps: [
      'Confirm the expected date of birth and the dates of the leave',
      'File the request',
      'Stop deducting premiums for the exempt months',
      'File a change notice if the birth or end date differs from the plan',
    ],
  },
  childcare_exemption_request: {
    title: 'Childcare leave premium exemption',
    explanation:
      'This request (育児休業等取得者申出書) waives social insurance premiums during childcare leave.',
    office: PENSION_OFFICE,
    timeLimit: 'Aim to file during the leave',
    counting:
      'For leave from {{date}}, the target is its last day, {{endDate}}, or the business day before if offices are closed.',
    notes: [
      EXEMPTION_REQUEST_NOTE,
      'Leave that starts and ends within one month, before its last day, is exempt only if it lasts 14 days or more.',
      'Childcare leave needs its own request, even straight after maternity leave.',
    ],
    lateNote: EXEMPTION_LATE_NOTE,
    steps: [
      'Confirm the child’s date of birth and the dates of the leave',
      'Work out which months are exempt',
      'File the request',
      'Stop deducting premiums for the exempt months',
      'Report any extension or early return',
    ],
  },
  childcare_benefit_claim: {
    title: 'First childcare benefit claim',
    explanation:
      'You confirm eligibility and make the first claim for an employee’s childcare leave benefit (育児休業給付金).',
    office: HELLO_WORK_OFFICE,
    timeLimit: 'By the month-end after 4 months',
    counting:
      'Count four months with {{date}} as day 1, then go to the end of that month.',
    notes: [
      'For example, leave from 10 July gives 30 November, and leave from 1 July gives 31 October.',
      'Later claims, and the benefit for paternity leave at birth (産後パパ育休), have different limits. Check Hello Work’s guidance.',
    ],
    lateNote:
      'A claim may still be accepted within the two-year limitation period. The employee is waiting for the money, so contact Hello Work now.',
    steps: [
      'Check that they have been in employment insurance long enough',
      'Get their bank details and a copy of the maternal health handbook (母子健康手帳)',
      'Prepare the wage certificate (休業開始時賃金月額証明書) from pay and attendance records',
      'File it with the eligibility form and first claim',
      'Add the next claim date from Hello Work’s notice under Procedures',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
