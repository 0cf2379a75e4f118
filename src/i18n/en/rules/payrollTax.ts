import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  HALF_YEAR_SCHEME_NOTE,
  MUNICIPAL_OFFICE,
  RESIDENT_LATE_NOTE,
  TAX_OFFICE,
  WITHHOLDING_LATE_NOTE,
  ZERO_TAX_SLIP_NOTE,
} from './sharedText';

export const payrollTaxRules = {
  withholding_monthly: {
    title: 'Withholding tax payment',
    explanation:
      'You pay over one month’s income tax withheld (源泉所得税) from salaries and professional fees.',
    office: TAX_OFFICE,
    timeLimit: 'By the 10th of the next month',
    counting:
      'The 10th of the month after the one in which the salary or fee was actually paid.',
    notes: [ZERO_TAX_SLIP_NOTE],
    lateNote: WITHHOLDING_LATE_NOTE,
    steps: [
      'Total the month’s salaries, bonuses and tax withheld',
      'Total the tax withheld from fees, such as your accountant’s',
      'Fill in the payment slip (所得税徴収高計算書)',
      'Pay through e-Tax or a bank, or just file the slip if the tax is zero',
    ],
  },
  withholding_half_year: {
    title: 'Half-year withholding tax',
    explanation:
      'Under the half-year scheme (納期の特例), you pay over up to six months’ income tax withheld from salaries and professional fees.',
    office: TAX_OFFICE,
    timeLimit: '10 July and 20 January',
    counting:
      '10 July for January to June, and 20 January for July to December. If the scheme ends part-way, the 10th after its last month.',
    notes: [
      HALF_YEAR_SCHEME_NOTE,
      'Tax withheld from fees for writing, design and similar work is outside the scheme. Pay it by the 10th of the next month.',
      ZERO_TAX_SLIP_NOTE,
    ],
    lateNote: WITHHOLDING_LATE_NOTE,
    steps: [
      'Total the period’s salaries, bonuses and tax withheld',
      'Total the tax withheld from fees, such as your accountant’s',
      'Include any refund or shortfall from the year-end adjustment',
      'Fill in the payment slip for the half-year scheme',
      'Pay through e-Tax or a bank, or just file the slip if the tax is zero',
    ],
  },
  resident_monthly: {
    title: 'Resident tax payment',
    explanation:
      'You pay over the resident tax deducted from salaries (住民税の特別徴収) to each person’s municipality.',
    office: MUNICIPAL_OFFICE,
    timeLimit: 'By the 10th of the next month',
    counting:
      'The 10th of the month after the one in which the tax was deducted.',
    notes: [
      'The amounts change every June. Take them from each municipality’s notice (税額通知書).',
    ],
    lateNote: RESIDENT_LATE_NOTE,
    steps: [
      'Find the month’s amounts on the municipal notices',
      'Adjust for anyone who has left or whose tax has changed',
      'Pay each municipality through eLTAX or with its slip',
    ],
  },
  resident_half_year: {
    title: 'Half-year resident tax',
    explanation:
      'Under the half-year scheme (納期の特例), you pay over up to six months’ deducted resident tax to each municipality.',
    office: MUNICIPAL_OFFICE,
    timeLimit: '10 December and 10 June',
    counting:
      '10 December for June to November, and 10 June for December to May. If the scheme ends part-way, the 10th after its last month.',
    notes: [
      HALF_YEAR_SCHEME_NOTE,
      'Each municipality approves it separately. Its months and dates differ from those of the withholding tax scheme.',
    ],
    lateNote: RESIDENT_LATE_NOTE,
    steps: [
      'Add up the period’s amounts from the municipal notices',
      'Adjust for leavers and changes, and compare with what you deducted',
      'Pay each municipality through eLTAX or with its slip',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
