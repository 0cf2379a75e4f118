import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  EARLIER_READING_NOTE,
  HELLO_WORK_OFFICE,
  LABOUR_PAYMENT_OFFICE,
  LABOUR_STANDARDS_OFFICE,
  PENSION_OFFICE,
} from './sharedText';

export const hiringRules = {
  social_enrolment: {
    title: 'Social insurance enrolment',
    explanation:
      'This form (健康保険・厚生年金保険 被保険者資格取得届) enrols a new joiner in health insurance and employees’ pension.',
    office: PENSION_OFFICE,
    timeLimit: 'Within 5 days',
    counting: '5 days from {{date}}, counting that first day of work as day 1.',
    notes: [
      'It covers staff on at least three quarters of full-time hours and days. Where 51 or more are insured (a number that falls in stages from October 2027), it also covers those on 20 hours a week.',
      EARLIER_READING_NOTE,
    ],
    lateNote:
      'You can still enrol them from their first day. Until then their health cover is hard to use and premiums build up, so file soon.',
    steps: [
      'Confirm their My Number and start date',
      'Estimate their monthly pay, commuting allowance included',
      'Ask whether they have dependants',
      'File the enrolment online or by post',
      'Enter the standard remuneration from the decision notice in payroll',
    ],
  },
  dependant_report: {
    title: 'Health insurance dependant report',
    explanation:
      'This form (被扶養者（異動）届) adds a family member to someone’s health insurance, or removes one.',
    office: PENSION_OFFICE,
    timeLimit: 'Within 5 days',
    counting: '5 days from {{date}}, counting that day as day 1.',
    notes: [
      'A dependant’s yearly income must be under ¥1.3 million. The limit is ¥1.5 million at ages 19 to 22 (except a spouse), and ¥1.8 million from 60 or with a qualifying disability.',
      EARLIER_READING_NOTE,
    ],
    lateNote:
      'You can still file. Medical costs covered after someone stopped qualifying must be repaid, so send it soon.',
    steps: [
      'Confirm the family member’s relationship, date of birth and My Number',
      'Check their expected income for the next year and where they live',
      'Gather proof of the relationship and income where needed',
      'File the dependant report',
      'Return any eligibility certificate (資格確認書) of someone being removed',
    ],
  },
  employment_enrolment: {
    title: 'Employment insurance enrolment',
    explanation:
      'This form (雇用保険被保険者資格取得届) enrols a new joiner in employment insurance.',
    office: HELLO_WORK_OFFICE,
    timeLimit: 'By the 10th of the next month',
    counting: 'The 10th of the month after their first day, {{date}}.',
    notes: [
      'It covers staff who work at least 20 hours a week (10 from October 2028) and are expected to stay 31 days or more. Daytime students are normally excluded.',
      'If they are the first person it covers at the company, also register the workplace (適用事業所設置届) within 10 days of their first day.',
    ],
    lateNote:
      'You can still enrol them from their first day. Hello Work may ask for wage and attendance records and a written reason, so check with them and file.',
    steps: [
      'Check their weekly hours and contract length',
      'Confirm their My Number, and their insurance number from any earlier job',
      'File the enrolment with Hello Work',
      'Give them their insurance certificate (被保険者証)',
      'Start deducting the premium in payroll',
    ],
  },
  labour_registration: {
    title: 'Register for labour insurance',
    explanation:
      'This form (労働保険 保険関係成立届) registers the company for labour insurance when it hires its first employee.',
    office: LABOUR_STANDARDS_OFFICE,
    timeLimit: 'Within 10 days',
    counting: '10 days, starting the day after the hire on {{date}}.',
    notes: [
      'Workers’ compensation covers every worker, part-time and casual staff included.',
      'File this first, as Hello Work needs your copy of it. Construction, farming and a few other trades register the employment insurance part separately, at Hello Work.',
    ],
    lateNote:
      'You can still file. If someone is injured before you register, the company may be charged for their benefits, so send it soon.',
    steps: [
      'Get a registry certificate (登記事項証明書)',
      'Confirm the type of business, the hire date and the number of staff',
      'File the form with the labour standards office',
      'Keep the copy that shows your labour insurance number',
    ],
  },
  labour_initial_premium: {
    title: 'First labour insurance premium',
    explanation:
      'With this declaration (概算保険料申告書) you prepay labour insurance from the first hire to the end of March.',
    office: LABOUR_PAYMENT_OFFICE,
    timeLimit: 'Within 50 days',
    counting: '50 days, starting the day after the hire on {{date}}.',
    notes: [
      'You can file it together with the registration. The next annual renewal settles any difference from actual wages.',
    ],
    lateNote:
      'You can still file. Otherwise the government may set the premium itself. Contact the labour bureau, then file and pay soon.',
    steps: [
      'Estimate wages up to 31 March, bonuses included',
      'Look up the two insurance rates for your industry',
      'Fill in and file the declaration',
      'Pay the premium and keep your copy',
    ],
  },
  employment_office_registration: {
    title: 'Register with Hello Work',
    explanation:
      'This form (雇用保険適用事業所設置届) registers the company for employment insurance when it first hires someone who is covered.',
    office: HELLO_WORK_OFFICE,
    timeLimit: 'Within 10 days',
    counting: '10 days, starting the day after the hire on {{date}}.',
    notes: [
      'File the labour insurance registration (保険関係成立届) first, and attach your copy of it.',
    ],
    lateNote:
      'You can still file. Nobody can be enrolled in employment insurance until you do, so send it soon.',
    steps: [
      'Find your copy of the labour insurance registration',
      'Get a registry certificate and evidence that the business is trading',
      'Gather the staff register, attendance records and employment contract',
      'File it together with the employee’s enrolment',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
