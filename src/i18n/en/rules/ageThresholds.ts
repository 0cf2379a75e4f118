import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  BIRTHDAY_NOTE,
  EARLIER_READING_NOTE,
  NO_OFFICE,
  PENSION_OFFICE,
} from './sharedText';

export const ageThresholdsRules = {
  care_premium_start: {
    title: 'Care premium starts (age 40)',
    explanation:
      'The long-term care premium (介護保険料) is added to health insurance from the month in which someone reaches 40.',
    office: NO_OFFICE,
    timeLimit: 'The day before the 40th birthday',
    counting:
      'They reach 40 on the day before {{date}}. The premium starts with the month that contains that day.',
    notes: [BIRTHDAY_NOTE],
    lateNote:
      'There is nothing to file, and the premium is added to your bill automatically. If you missed the deduction, explain it to them and settle the difference.',
    steps: [
      'Find the month that contains the day before the birthday',
      'Add the care premium to the payroll that deducts that month’s premiums',
      'Tell them that their take-home pay will change',
    ],
  },
  care_premium_end: {
    title: 'Care premium ends (age 65)',
    explanation:
      'You stop deducting the long-term care premium (介護保険料) from the month in which someone reaches 65.',
    office: NO_OFFICE,
    timeLimit: 'The day before the 65th birthday',
    counting:
      'They reach 65 on the day before {{date}}. Deductions stop from the month that contains that day.',
    notes: [
      BIRTHDAY_NOTE,
      'From 65 they pay the care premium to their own municipality.',
    ],
    lateNote:
      'There is nothing to file, and the premium leaves your bill automatically. If you kept deducting it, refund that amount to them.',
    steps: [
      'Find the month that contains the day before the birthday',
      'Remove the care premium from the payroll that deducts that month’s premiums',
      'Tell them that their municipality will collect it from now on',
    ],
  },
  age_70_report: {
    title: 'Pension report at age 70',
    explanation:
      'This form (70歳到達届) reports the pay of someone who keeps working after employees’ pension cover ends at 70.',
    office: PENSION_OFFICE,
    timeLimit: 'Within 5 days',
    counting:
      '5 days, counting the day before the birthday on {{date}} as day 1.',
    notes: [
      'It is needed only if their pay at 70 gives a different standard remuneration from before.',
      'Pension premiums stop from the month in which they reach 70. Health insurance continues.',
      EARLIER_READING_NOTE,
    ],
    lateNote:
      'If the standard remuneration is unchanged, nothing is needed. If it differs, it can affect their pension, so file now.',
    steps: [
      'Work out the standard remuneration for their current pay',
      'File the report only if it differs from the previous amount',
      'Stop deducting the pension premium from the month in which they reach 70',
    ],
  },
  age_75_report: {
    title: 'Health cover ends (age 75)',
    explanation:
      'This form (健康保険 被保険者資格喪失届) ends company health insurance for someone who moves to the scheme for people aged 75 and over.',
    office: PENSION_OFFICE,
    timeLimit: 'Within 5 days',
    counting: '5 days from the 75th birthday, counting {{date}} as day 1.',
    notes: [
      'Health cover ends on the 75th birthday itself, not the day before.',
      'Their dependants lose cover on the same day and must join another scheme, such as National Health Insurance.',
      EARLIER_READING_NOTE,
    ],
    lateNote:
      'You can still file. Send it soon, so that their dependants’ next insurance is not held up.',
    steps: [
      'Collect any health insurance certificates (資格確認書, 高齢受給者証) from them and their family',
      'File the report with the birthday as the loss date',
      'Stop deducting the health premium from the birthday month',
      'Tell their dependants to join another scheme',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
