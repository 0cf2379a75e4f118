import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  ESTIMATED_PAYMENT_LATE_NOTE,
  INTERIM_LATE_NOTE,
  NATIONAL_RETURN_LATE_NOTE,
  TAX_OFFICE,
} from './sharedText';

export const consumptionTaxRules = {
  consumption_final: {
    title: 'Consumption tax return',
    explanation:
      'The final return (消費税の確定申告書) sets the tax on your purchases against the tax on your sales, and you pay the difference.',
    office: TAX_OFFICE,
    timeLimit: '2 months after year-end (3 if extended)',
    counting:
      'Two months from the day after the year-end, or three with the consumption tax filing extension.',
    notes: [
      'Tax can be due even for a year with a loss, so set the money aside early.',
      'The corporate tax extension alone does not extend this return. It needs its own notice.',
    ],
    lateNote: NATIONAL_RETURN_LATE_NOTE,
    steps: [
      'Total sales and purchases by tax rate and tax treatment',
      'Check that you hold qualified invoices with registration numbers',
      'Confirm this year’s method, such as standard or simplified (簡易課税)',
      'Prepare and file the return with its schedules',
      'Pay the tax, less any interim and estimated payments',
    ],
  },
  consumption_estimated_payment: {
    title: 'Estimated consumption tax payment',
    explanation:
      'With the consumption tax filing extension, you pay an estimate (見込納付) first, to avoid interest.',
    office: TAX_OFFICE,
    timeLimit: '2 months after year-end',
    counting:
      'Two months from the day after the year-end: the date on which the return would be due without the extension.',
    notes: [
      'Despite the extension, interest runs from the day after this date.',
    ],
    lateNote: ESTIMATED_PAYMENT_LATE_NOTE,
    steps: [
      'Estimate the tax from the year’s sales and purchases',
      'Subtract the interim payments',
      'Pay the national and local parts together',
      'Record the amount for the final return',
    ],
  },
  consumption_interim: {
    title: 'Interim consumption tax',
    explanation:
      'If last year’s national consumption tax was over ¥480,000, you prepay part of this year’s with an interim return (中間申告).',
    office: TAX_OFFICE,
    timeLimit: 'Usually 2 months after the period',
    counting:
      'Two months from the day after the period ends. With 11 payments a year, month 1 shares month 2’s date; if the consumption tax return is also extended, months 1 and 2 share month 3’s.',
    notes: [
      'Last year’s national consumption tax sets the number of payments: 1 if over ¥480,000, 3 if over ¥4 million, and 11 if over ¥48 million.',
      'If you file nothing, a return based on last year counts as filed. The payment is still due.',
    ],
    lateNote: INTERIM_LATE_NOTE,
    steps: [
      'Check the national tax on last year’s return and the number of payments',
      'Find this payment’s amount in your notice or e-Tax messages',
      'If sales have fallen, consider filing on actual figures (仮決算)',
      'Pay the national and local parts together',
    ],
  },
  consumption_election: {
    title: 'Consumption tax elections',
    explanation:
      'This is the last day to choose or leave the simplified method (簡易課税), or to withdraw an election to be taxable (課税事業者選択), for next year.',
    office: TAX_OFFICE,
    timeLimit: 'By year-end, even on a holiday',
    counting:
      'The day before the next fiscal year begins, which is the year-end itself. It never moves to the next business day.',
    notes: [
      'This date never moves. If the year ends on a Sunday, filing on the Monday delays the change by a year.',
      'Cancelling an invoice registration from next year is due earlier, by {{invoiceCancellationDate}}: 15 days before that year begins.',
      'After a year under the 20% rule (2割特例), the simplified method may be chosen later than this. Ask the tax office for that date.',
    ],
    lateNote:
      'If you want no change, nothing is lost. A notice filed after this date normally takes effect a year later. If that is too late for you, speak to a tax accountant soon.',
    steps: [
      'Forecast next year’s sales and any large purchases',
      'Check from last year’s taxable sales whether you qualify as simplified or exempt',
      'Compare the tax under the standard and simplified methods',
      'Decide whether to keep your invoice registration',
      'If you are changing, file the notice and keep proof of the date',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
