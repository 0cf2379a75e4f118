import type { RuleKey } from '../../../domain/rules/ruleKeys';
import type { RuleText } from '../../ruleText';
import {
  EARLIER_READING_NOTE,
  HELLO_WORK_OFFICE,
  LABOUR_STANDARDS_OFFICE,
  OFFICE_CHANGE_LATE_NOTE,
  OFFICE_CHANGE_TAX_NOTE,
  PENSION_OFFICE,
  REGISTRY_CERTIFICATE_STEP,
} from './sharedText';

export const officeChangesRules = {
  social_office_change: {
    title: 'Social insurance office change',
    explanation:
      'This form (適用事業所名称／所在地変更（訂正）届) gives the pension office the company’s new name or address.',
    office: PENSION_OFFICE,
    timeLimit: 'Within 5 days',
    counting: '5 days from the change, counting {{date}} as day 1.',
    notes: [
      'Attach a registry certificate that shows the change.',
      OFFICE_CHANGE_TAX_NOTE,
      EARLIER_READING_NOTE,
    ],
    lateNote: OFFICE_CHANGE_LATE_NOTE,
    steps: [
      REGISTRY_CERTIFICATE_STEP,
      'File the form with the pension office for the old address',
      'If you moved to another prefecture, check the health insurance rate',
      'Notify the tax office, prefecture and municipality too',
    ],
  },
  labour_office_change: {
    title: 'Labour insurance office change',
    explanation:
      'This form (労働保険 名称、所在地等変更届) updates the company’s name or address for labour insurance.',
    office: LABOUR_STANDARDS_OFFICE,
    timeLimit: 'Within 10 days',
    counting: '10 days, starting the day after the change on {{date}}.',
    notes: [
      'File this first, as Hello Work needs your copy of it.',
      OFFICE_CHANGE_TAX_NOTE,
    ],
    lateNote: OFFICE_CHANGE_LATE_NOTE,
    steps: [
      REGISTRY_CERTIFICATE_STEP,
      'Find your labour insurance number and fill in the form',
      'File it with the labour standards office for the new address',
      'Keep a copy for Hello Work',
    ],
  },
  employment_office_change: {
    title: 'Employment insurance office change',
    explanation:
      'This form (雇用保険事業主事業所各種変更届) gives Hello Work the company’s new name or address.',
    office: HELLO_WORK_OFFICE,
    timeLimit: 'Within 10 days',
    counting: '10 days, starting the day after the change on {{date}}.',
    notes: [
      'File the labour insurance change first, then attach your copy of it and a registry certificate.',
    ],
    lateNote: OFFICE_CHANGE_LATE_NOTE,
    steps: [
      REGISTRY_CERTIFICATE_STEP,
      'Find your copy of the labour insurance change form',
      'File with the Hello Work office for the new address',
    ],
  },
} satisfies Partial<Record<RuleKey, RuleText>>;
