import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  EARLIER_READING_NOTE,
  HELLO_WORK_OFFICE,
  MUNICIPAL_OFFICE,
  PENSION_OFFICE,
} from './sharedText';

export const separationRules = {
  social_loss_report: {
    title: 'Social insurance leaver report',
    explanation:
      'This form (健康保険・厚生年金保険 被保険者資格喪失届) ends a leaver’s health insurance and employees’ pension.',
    office: PENSION_OFFICE,
    timeLimit: 'Within 5 days',
    counting: '5 days, starting the day after they left on {{date}}.',
    notes: [
      'The loss date (資格喪失日) on the form is the day after the leaving date. Someone who leaves on a month’s last day still owes that month’s premium.',
      'Collect any eligibility certificate (資格確認書), the family’s too.',
      EARLIER_READING_NOTE,
    ],
    lateNote:
      'You can still file. Until you do, premiums keep being billed and their next insurance may be held up, so send it soon.',
    steps: [
      'Confirm the leaving date and the loss date, one day later',
      'Collect any eligibility certificates from them and their family',
      'File the report online or by post',
      'Check which months’ premiums come out of the final pay',
      'Give them proof that cover has ended, if they ask',
    ],
  },
  employment_loss_report: {
    title: 'Employment insurance leaver report',
    explanation:
      'This form (雇用保険被保険者資格喪失届) ends a leaver’s employment insurance and gets them the slip (離職票) for claiming benefit.',
    office: HELLO_WORK_OFFICE,
    timeLimit: 'Within 10 days of cover ending',
    counting: '10 days, starting two days after they left on {{date}}.',
    notes: [
      'You can skip the separation certificate (離職証明書) only if they decline the slip and are under 59.',
    ],
    lateNote:
      'You can still file. Their unemployment benefit waits on this, so tell them when to expect the slip and send the report soon.',
    steps: [
      'Ask whether they want the separation slip (always needed from age 59)',
      'Gather the wage ledger, attendance records and evidence of why they left',
      'Fill in the report and, if needed, the separation certificate',
      'File with Hello Work',
      'Send them the separation slip',
    ],
  },
  resident_change_report: {
    title: 'Resident tax leaver report',
    explanation:
      'This form (給与所得者異動届出書) tells a leaver’s municipality that you can no longer deduct their resident tax.',
    office: MUNICIPAL_OFFICE,
    timeLimit: 'By the 10th of the next month',
    counting: 'The 10th of the month after they left on {{date}}.',
    notes: [
      'If they leave in January to April, deduct the rest of the tax up to May in one sum. In June to December, do so only if they ask.',
    ],
    lateNote:
      'You can still file. Until you do, the municipality still expects their tax from you, so send it soon.',
    steps: [
      'Check on the tax notice how much is deducted and how much remains',
      'Settle how the rest is paid: in one sum, by them, or through their next employer',
      'File the report through eLTAX or on paper',
      'Adjust your later resident tax payments',
    ],
  },
  withholding_certificate: {
    title: 'Leaver’s withholding certificate',
    explanation:
      'You give a leaver a certificate (源泉徴収票) of this year’s pay and the tax withheld from it.',
    office: 'To the employee',
    timeLimit: 'Within 1 month of leaving',
    counting:
      'One month, counting the leaving date of {{date}} as day 1. If that ends on a weekend or holiday, the business day before.',
    notes: [
      'They need it for their next employer or their own tax return. A retirement payment has a separate certificate.',
    ],
    lateNote:
      'You can still issue it. They need it to settle their own tax, so prepare and send it soon.',
    steps: [
      'Finalise their last pay',
      'Total their pay, insurance premiums and tax withheld since January',
      'Prepare the certificate with the leaving date',
      'Confirm their address and send it',
    ],
  },
  labour_final_premium: {
    title: 'Final labour insurance declaration',
    explanation:
      'When no employees remain, this declaration (確定保険料申告書) settles the prepaid premium against actual wages.',
    office: 'Labour bureau or labour standards office',
    timeLimit: 'Within 50 days',
    counting:
      '50 days, starting the day after the last employee left on {{date}}.',
    notes: [
      'To get an overpayment back, also file a refund claim (還付請求書).',
      'If you plan to hire again soon, ask the labour bureau whether the registration can stay open.',
    ],
    lateNote:
      'You can still file. Otherwise the government may set the premium and add a surcharge. Contact the labour bureau and settle it soon.',
    steps: [
      'Total the wages from April to the leaving date',
      'Calculate the final premium and compare it with what you prepaid',
      'File the declaration',
      'Pay the shortfall or file a refund claim',
    ],
  },
  employment_office_closure: {
    title: 'Deregister with Hello Work',
    explanation:
      'This form (雇用保険適用事業所廃止届) ends the employment insurance registration when nobody is insured and you do not expect to hire.',
    office: HELLO_WORK_OFFICE,
    timeLimit: 'Within 10 days',
    counting:
      '10 days, starting the day after the last employee left on {{date}}.',
    notes: [
      'It does not close the company. If you plan to hire again soon, talk to Hello Work before filing.',
    ],
    lateNote:
      'You can still file. Check that every leaver’s report is in as well, and send it soon.',
    steps: [
      'Check that nobody remains in employment insurance',
      'Fill in the form and ask Hello Work what evidence it needs',
      'File it together with the last employee’s leaver report',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
