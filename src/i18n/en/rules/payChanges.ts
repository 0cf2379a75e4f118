import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import { PENSION_OFFICE } from './sharedText';

export const payChangesRules = {
  bonus_report: {
    title: 'Bonus payment report',
    explanation:
      'This form (賞与支払届) reports each person’s bonus, so that social insurance premiums can be charged on it.',
    office: PENSION_OFFICE,
    timeLimit: 'Within 5 days',
    counting: '5 days, starting the day after the payment on {{date}}.',
    notes: [
      'It covers payments made three times a year or fewer. Anything paid more often counts as monthly pay.',
    ],
    lateNote:
      'You can still file. Until you do, the bonus does not count towards their pension, and the premiums are billed later, so send it soon.',
    steps: [
      'Confirm each insured person’s bonus',
      'Round each down to the nearest ¥1,000 on the form',
      'File the report online or by post',
      'Set aside the premiums that will be added to a monthly bill',
    ],
  },
  no_bonus_report: {
    title: 'No-bonus report',
    explanation:
      'This form (賞与不支給報告書) tells the pension office that nobody was paid in a month you registered as a bonus month.',
    office: PENSION_OFFICE,
    timeLimit: 'Aim for 5 days',
    counting:
      'As for a bonus report, the target is 5 days, starting the day after the planned date of {{date}}.',
    notes: [
      'If even one person received a bonus, file the bonus payment report instead.',
    ],
    lateNote:
      'This date is a target. The pension office may write to ask about the bonus, so send the report when you can.',
    steps: [
      'Check which bonus months you have registered',
      'Confirm that nobody was paid a bonus that month',
      'File the report, noting any change to your bonus months',
    ],
  },
  remuneration_change_report: {
    title: 'Pay change report',
    explanation:
      'This form (月額変更届) revises someone’s social insurance grade after a large rise or cut in pay.',
    office: PENSION_OFFICE,
    timeLimit: 'Promptly after 3 months’ pay',
    counting:
      'The target is the 1st of month 4, where month 1 holds the first pay at the new amount, {{date}}.',
    notes: [
      'File only if all three hold: fixed pay changed; the three-month average moved two grades or more in the same direction; and each month has at least 17 paid days.',
      'The new grade applies from the fourth month’s premium.',
    ],
    lateNote:
      'The law says only “promptly”, so this date is a target. The grade still changes from the fourth month, so file and settle the difference in premiums.',
    steps: [
      'Confirm that fixed pay, such as base salary or an allowance, changed',
      'Check that the three-month average moved two grades or more the same way',
      'Check that each of the three months has at least 17 paid days',
      'If all three hold, file the report',
      'Use the new grade in payroll from the fourth month’s premium',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
