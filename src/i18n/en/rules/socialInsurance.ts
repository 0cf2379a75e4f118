import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import { NO_OFFICE, PENSION_OFFICE } from './sharedText';

export const socialInsuranceRules = {
  social_premium: {
    title: 'Social insurance premium',
    explanation:
      'You pay the month’s health and pension premiums (社会保険料), both the staff’s share and the company’s.',
    office: PENSION_OFFICE,
    timeLimit: 'By the end of the next month',
    counting:
      'The last day of the following month. November’s premium meets the New Year closure, so it moves to January’s first business day.',
    notes: [
      'The bill (納入告知書) arrives around the 20th. If you pay by direct debit, check the balance the day before.',
      'Nothing is due for the month in which cover ends. Someone who leaves on a month’s last day is covered until the 1st, so that month is still due.',
    ],
    lateNote:
      'A demand follows, and interest is charged if its date is missed too. Pay soon, or talk to the pension office if paying is difficult.',
    steps: [
      'Check the amount on the bill',
      'Compare it with payroll deductions, joiners, leavers and bonuses',
      'Pay it, or check the balance if you use direct debit',
    ],
  },
  standard_remuneration_report: {
    title: 'Annual remuneration report',
    explanation:
      'This report (算定基礎届) gives the pay for April to June, which sets social insurance premiums from September.',
    office: PENSION_OFFICE,
    timeLimit: '1 to 10 July',
    counting: 'It is filed between 1 and 10 July each year.',
    notes: [
      'A one-person company files too, even if the pay has not changed.',
      'Leave out anyone enrolled from 1 June, and anyone whose grade is revised in July, August or September.',
      'The new amounts apply from September. If you deduct premiums a month later, they first affect October’s pay.',
    ],
    lateNote:
      'You can still file. The pension office sends a reminder, and September’s premiums depend on the report, so send it soon.',
    steps: [
      'List everyone insured on 1 July, less those who are left out',
      'Total the pay given in April, May and June, commuting allowance included',
      'Average it, dropping months with under 17 paid days (check the rules for part-timers)',
      'File the report online or by post',
      'Keep the decision notice when it arrives',
    ],
  },
  standard_remuneration_update: {
    title: 'Apply the new premium grades',
    explanation:
      'From September’s premium, payroll uses the standard monthly remuneration (標準報酬月額) set by July’s report.',
    office: NO_OFFICE,
    timeLimit: 'Aim for September',
    counting:
      'The amounts change with September’s premium, so the target is 30 September or the business day before it.',
    notes: [
      'Deductions change with October’s pay if you deduct a month later, or with September’s if you deduct in the same month.',
    ],
    lateNote:
      'This date is a target and carries no penalty. If you deducted the old amounts, explain it to those affected and settle the difference.',
    steps: [
      'Find each person’s new amount on the decision notice',
      'Check whether you deduct in the same month or a month later',
      'Update the payroll settings',
      'Tell each person their new amount',
    ],
  },
  social_rate_review: {
    title: 'Check new health insurance rates',
    explanation:
      'Health and long-term care insurance rates (保険料率) change with March’s premium, and payroll must follow.',
    office: NO_OFFICE,
    timeLimit: 'Aim for March',
    counting:
      'The rates change with March’s premium, so the target is 31 March or the business day before it.',
    notes: [
      'Kyokai Kenpo (協会けんぽ) rates differ by prefecture. If you belong to a health insurance society, use its notice.',
      'If you deduct premiums a month later, the new rates first affect April’s pay.',
    ],
    lateNote:
      'This date is a target and carries no penalty. If you deducted at the old rates, explain it to those affected and settle the difference.',
    steps: [
      'Get your insurer’s new premium table',
      'Enter the health and care rates in payroll',
      'Check the deductions on the first payslips that use them',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
