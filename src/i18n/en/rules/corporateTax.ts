import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  ESTIMATED_PAYMENT_LATE_NOTE,
  INTERIM_LATE_NOTE,
  LOCAL_TAX_OFFICE,
  NATIONAL_RETURN_LATE_NOTE,
  TAX_OFFICE,
  TOKYO_WARDS_NOTE,
} from './sharedText';

export const corporateTaxRules = {
  corporate_final: {
    title: 'Corporate tax return',
    explanation:
      'The final return (法人税の確定申告書) works out the year’s income and the national corporate taxes to pay on it.',
    office: TAX_OFFICE,
    timeLimit: '2 months after year-end (3 if extended)',
    counting:
      'Two months from the day after the year-end, or three with the filing extension.',
    notes: [
      'File even for a year with a loss and no tax.',
      'Even with the filing extension, interest starts two months after the year-end. Paying an estimate by then avoids it.',
    ],
    lateNote: NATIONAL_RETURN_LATE_NOTE,
    steps: [
      'Check the year-end balances of cash, receivables, payables and stock',
      'Post depreciation and other closing entries, and prepare the accounts',
      'Have the shareholders or members approve the accounts',
      'Prepare the return (別表), account breakdowns (内訳明細書) and business summary (概況説明書)',
      'File through e-Tax or on paper',
      'Pay the tax, less any interim and estimated payments',
    ],
  },
  local_corporate_final: {
    title: 'Local corporate tax returns',
    explanation:
      'These returns cover corporate inhabitant tax (法人住民税) and the enterprise taxes (法人事業税, 特別法人事業税) wherever the company has an office.',
    office: LOCAL_TAX_OFFICE,
    timeLimit: '2 months after year-end (3 if extended)',
    counting:
      'As for corporate tax: two months from the day after the year-end, or three with the filing extension.',
    notes: [
      'The flat levy (均等割) is due even for a year with a loss.',
      TOKYO_WARDS_NOTE,
      'Extending the enterprise tax return needs the prefecture’s own approval. Without it, that return stays due two months after the year-end.',
    ],
    lateNote:
      'You can still file. Interest, and a late-filing penalty on enterprise tax, may be added, so file and pay as soon as you can.',
    steps: [
      'Take the income and corporate tax from the national return',
      'Check the flat levy for your capital and number of staff',
      'Prepare the prefectural and municipal returns (one in Tokyo’s 23 wards)',
      'File through eLTAX or on paper',
      'Pay the tax, less any interim and estimated payments',
    ],
  },
  corporate_estimated_payment: {
    title: 'Estimated corporate tax payment',
    explanation:
      'With the filing extension, you pay an estimate (見込納付) of the national and local corporate taxes first, to avoid interest.',
    office: 'Tax office, prefecture and municipality',
    timeLimit: '2 months after year-end',
    counting:
      'Two months from the day after the year-end: the date on which the return would be due without the extension.',
    notes: [
      'Despite the extension, interest on national and local tax runs from the day after this date.',
      'Anything overpaid is refunded after the final return.',
    ],
    lateNote: ESTIMATED_PAYMENT_LATE_NOTE,
    steps: [
      'Estimate the national and local taxes from the draft accounts',
      'Subtract the interim payments',
      'Pay the tax office and each local government',
      'Record the amounts for the final returns',
    ],
  },
  corporate_interim: {
    title: 'Interim corporate tax',
    explanation:
      'If last year’s corporate tax was above about ¥200,000, you prepay about half of it with an interim return (中間申告).',
    office: TAX_OFFICE,
    timeLimit: '2 months after the first half',
    counting:
      'Two months after the first six months of the fiscal year: the last day of month 8.',
    notes: [
      'Companies that file through e-Tax get no payment slip by post, and many miss this payment as a result. Look for the amount in your e-Tax messages.',
      'If you file nothing, a return based on last year counts as filed. The payment is still due.',
    ],
    lateNote: INTERIM_LATE_NOTE,
    steps: [
      'Check whether last year’s corporate tax was above about ¥200,000',
      'Find the interim amount in your e-Tax messages or notice',
      'If profit has fallen, consider filing on half-year accounts (仮決算)',
      'Pay the corporate tax and local corporate tax (地方法人税)',
    ],
  },
  local_corporate_interim: {
    title: 'Interim local corporate taxes',
    explanation:
      'A company that owes interim corporate tax also prepays half a year of inhabitant and enterprise tax (予定申告).',
    office: LOCAL_TAX_OFFICE,
    timeLimit: '2 months after the first half',
    counting:
      'As for interim corporate tax: the last day of month 8 of the fiscal year.',
    notes: [TOKYO_WARDS_NOTE, 'The payment is due even if you file no return.'],
    lateNote:
      'Interest may be charged from the day after the due date until you pay. Check the amount for each local government and pay it soon.',
    steps: [
      'Find the interim amounts in the local notices or in eLTAX',
      'Check that they include six months of the flat levy (均等割)',
      'File the interim returns',
      'Pay the prefecture and the municipality (one payment in Tokyo’s 23 wards)',
    ],
  },
  director_remuneration_review: {
    title: 'Last day to change directors’ pay',
    explanation:
      'A change to directors’ monthly pay (定期同額給与) normally stays deductible if it is decided by this date.',
    office: 'Company resolution; nothing to file',
    timeLimit: 'First 3 months of the year',
    counting:
      'Three months, counting the fiscal year’s first day as day 1. A weekend or holiday does not extend it.',
    notes: [
      'If the pay stays the same, there is nothing to do for this date.',
      'A large change may also need a pay change report (月額変更届) for social insurance.',
    ],
    lateNote:
      'If the pay stays the same, nothing is lost. After this date, the difference made by a change is normally not deductible. Ask a tax accountant about exceptions, such as a new role or a serious downturn.',
    steps: [
      'Forecast this year’s profit and cash flow',
      'Weigh tax against social insurance and choose the monthly amount',
      'Pass a shareholders’ or members’ resolution and keep the minutes',
      'Update payroll and record the pay change under Procedures',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
