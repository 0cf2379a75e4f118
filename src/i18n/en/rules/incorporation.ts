import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import { EARLIER_READING_NOTE, PENSION_OFFICE, TAX_OFFICE } from './sharedText';

export const incorporationRules = {
  incorporation_notice: {
    title: 'Notice of incorporation',
    explanation:
      'This notice (法人設立届出書) tells the tax office that the company exists and when its fiscal year ends.',
    office: TAX_OFFICE,
    timeLimit: 'Within 2 months',
    counting: 'Two months from incorporation, counting {{date}} as day 1.',
    notes: [
      'The prefecture and the municipality need their own notices. Their limits vary and can be shorter: Tokyo allows 15 days.',
    ],
    lateNote:
      'You can still file. Until you do, the tax office’s notices may not reach you, so send it soon.',
    steps: [
      'Get a copy of the articles (定款) and a registry certificate',
      'Fill in the notice and file it with the tax office',
      'Look up the prefecture’s and municipality’s limits and notify each',
      'Keep copies of what you filed',
    ],
  },
  blue_return_application: {
    title: 'Blue return application',
    explanation:
      'This application (青色申告の承認申請書) gives you blue return benefits, such as carrying losses forward, from the first year.',
    office: TAX_OFFICE,
    timeLimit: 'Within 3 months, and before year-end',
    counting:
      'Three months counting {{date}} as day 1, or the day before the first year-end if that is earlier.',
    notes: [
      'To be safe, this date is not moved for a weekend or holiday. If it falls on one, use e-Tax or file on the business day before.',
    ],
    lateNote:
      'The first year becomes a white return, and its loss normally cannot be carried forward. Apply soon for the second year. After a short first year that limit differs too, so check it with the tax office.',
    steps: [
      'Check the first year-end in the articles',
      'Decide which books and accounting software you will keep',
      'Fill in the application and file it with the tax office',
      'Keep proof of the filing date',
    ],
  },
  payroll_office_notice: {
    title: 'Payroll office opening notice',
    explanation:
      'This notice (給与支払事務所等の開設届出書) tells the tax office that the company is starting to pay salaries.',
    office: TAX_OFFICE,
    timeLimit: 'Within 1 month',
    counting: 'One month, counting {{date}} as day 1.',
    notes: [
      'It is needed even if only one director is paid.',
      'With fewer than 10 people on the payroll, you can also apply to pay withholding tax twice a year (納期の特例).',
    ],
    lateNote:
      'You can still file. Withholding tax is due with or without this notice, so check that no payment has been missed.',
    steps: [
      'Confirm when pay starts and how many people receive it',
      'Fill in the notice and file it with the tax office',
      'Apply for the half-year scheme too, if you want it',
      'Collect a dependant declaration (扶養控除等申告書) from each person',
    ],
  },
  social_office_registration: {
    title: 'Register for social insurance',
    explanation:
      'This form (新規適用届) registers the company for health insurance and employees’ pension.',
    office: PENSION_OFFICE,
    timeLimit: 'Within 5 days',
    counting: '5 days from {{date}}, counting that day as day 1.',
    notes: [
      'A company must join even if only one director is paid.',
      'The registry certificate often arrives after this date. File as soon as you have it.',
      EARLIER_READING_NOTE,
    ],
    lateNote:
      'You can still file. Premiums may be charged back to the day cover began, so send it as soon as you have the documents.',
    steps: [
      'Get a registry certificate and proof of the corporate number',
      'Confirm each person’s monthly pay and My Number',
      'Fill in the registration and an enrolment (資格取得届) for each person',
      'Add a dependant report for anyone who supports family',
      'File them together with the pension office',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
