import { type DateRange, isInRange, type IsoDate } from '../dates/isoDate';
import { getPeriodRange } from '../dates/period';
import type { TaxEvent } from '../events/taxEvent';
import type { RuleKey } from './ruleKeys';

type ReformKind = 'tax' | 'insurance';

interface ReformNoteDefinition {
  key: string;
  kind: ReformKind;
  ruleKeys: readonly RuleKey[];
  effectiveOn: IsoDate;
  /** What must be inside `range`: any day of the event's period, its first day, or `originalDue`. */
  matchedBy: 'period' | 'periodStart' | 'originalDue';
  /** For a permanent reform, `endDate` is a display limit and has no legal meaning. */
  range: DateRange;
}

/** A reform that is phased in has one entry for each phase. */
const REFORM_NOTES = [
  {
    key: 'defence_corporate_tax',
    kind: 'tax',
    ruleKeys: ['corporate_final'],
    effectiveOn: '2026-04-01',
    matchedBy: 'periodStart',
    range: { startDate: '2026-04-01', endDate: '2028-03-31' },
  },
  {
    key: 'small_asset_limit',
    kind: 'tax',
    ruleKeys: ['corporate_final'],
    effectiveOn: '2026-04-01',
    matchedBy: 'period',
    range: { startDate: '2026-04-01', endDate: '2029-03-31' },
  },
  {
    key: 'non_invoice_credit_80',
    kind: 'tax',
    ruleKeys: ['consumption_final'],
    effectiveOn: '2023-10-01',
    matchedBy: 'period',
    range: { startDate: '2023-10-01', endDate: '2026-09-30' },
  },
  {
    key: 'non_invoice_credit_70',
    kind: 'tax',
    ruleKeys: ['consumption_final'],
    effectiveOn: '2026-10-01',
    matchedBy: 'period',
    range: { startDate: '2026-10-01', endDate: '2028-09-30' },
  },
  {
    key: 'non_invoice_credit_50',
    kind: 'tax',
    ruleKeys: ['consumption_final'],
    effectiveOn: '2028-10-01',
    matchedBy: 'period',
    range: { startDate: '2028-10-01', endDate: '2030-09-30' },
  },
  {
    key: 'non_invoice_credit_30',
    kind: 'tax',
    ruleKeys: ['consumption_final'],
    effectiveOn: '2030-10-01',
    matchedBy: 'period',
    range: { startDate: '2030-10-01', endDate: '2031-09-30' },
  },
  {
    key: 'twenty_percent_rule_end',
    kind: 'tax',
    ruleKeys: ['consumption_final', 'consumption_election'],
    effectiveOn: '2026-10-01',
    matchedBy: 'period',
    range: { startDate: '2026-09-30', endDate: '2027-09-30' },
  },
  {
    key: 'food_rate_reduction',
    kind: 'tax',
    ruleKeys: ['consumption_final'],
    effectiveOn: '2027-04-01',
    matchedBy: 'period',
    range: { startDate: '2027-04-01', endDate: '2029-03-31' },
  },
  {
    key: 'income_deductions_2025',
    kind: 'tax',
    ruleKeys: ['year_end_adjustment'],
    effectiveOn: '2025-12-01',
    matchedBy: 'period',
    range: { startDate: '2025-01-01', endDate: '2025-12-31' },
  },
  {
    key: 'income_deductions_2026',
    kind: 'tax',
    ruleKeys: ['year_end_adjustment'],
    effectiveOn: '2026-12-01',
    matchedBy: 'period',
    range: { startDate: '2026-01-01', endDate: '2027-12-31' },
  },
  {
    key: 'withholding_tables_2027',
    kind: 'tax',
    ruleKeys: ['withholding_monthly', 'withholding_half_year'],
    effectiveOn: '2027-01-01',
    matchedBy: 'period',
    range: { startDate: '2027-01-01', endDate: '2027-06-30' },
  },
  {
    key: 'single_salary_report',
    kind: 'tax',
    ruleKeys: ['statutory_reports', 'salary_payment_report'],
    effectiveOn: '2027-01-01',
    matchedBy: 'originalDue',
    range: { startDate: '2027-01-01', endDate: '2028-12-31' },
  },
  {
    key: 'electronic_report_threshold',
    kind: 'tax',
    ruleKeys: ['statutory_reports', 'salary_payment_report'],
    effectiveOn: '2027-01-01',
    matchedBy: 'originalDue',
    range: { startDate: '2027-01-01', endDate: '2028-12-31' },
  },
  {
    key: 'child_support_levy',
    kind: 'insurance',
    ruleKeys: ['social_premium'],
    effectiveOn: '2026-04-01',
    matchedBy: 'period',
    range: { startDate: '2026-04-01', endDate: '2027-03-31' },
  },
  {
    key: 'employment_rate_2026',
    kind: 'insurance',
    ruleKeys: ['labour_annual_declaration'],
    effectiveOn: '2026-04-01',
    matchedBy: 'originalDue',
    range: { startDate: '2026-01-01', endDate: '2026-12-31' },
  },
  {
    key: 'employment_rate_2027',
    kind: 'insurance',
    ruleKeys: ['labour_annual_declaration'],
    effectiveOn: '2026-04-01',
    matchedBy: 'originalDue',
    range: { startDate: '2027-01-01', endDate: '2027-12-31' },
  },
  {
    key: 'wage_test_end',
    kind: 'insurance',
    ruleKeys: ['social_enrolment'],
    effectiveOn: '2026-10-01',
    matchedBy: 'period',
    range: { startDate: '2026-10-01', endDate: '2028-09-30' },
  },
  {
    key: 'company_size_test_36',
    kind: 'insurance',
    ruleKeys: ['social_enrolment'],
    effectiveOn: '2027-10-01',
    matchedBy: 'period',
    range: { startDate: '2027-10-01', endDate: '2029-09-30' },
  },
  {
    key: 'company_size_test_21',
    kind: 'insurance',
    ruleKeys: ['social_enrolment'],
    effectiveOn: '2029-10-01',
    matchedBy: 'period',
    range: { startDate: '2029-10-01', endDate: '2031-09-30' },
  },
  {
    key: 'health_card_end',
    kind: 'insurance',
    ruleKeys: ['social_enrolment', 'social_loss_report'],
    effectiveOn: '2025-12-02',
    matchedBy: 'period',
    range: { startDate: '2025-12-02', endDate: '2027-12-01' },
  },
  {
    key: 'pension_cap_2027',
    kind: 'insurance',
    ruleKeys: ['standard_remuneration_report', 'standard_remuneration_update'],
    effectiveOn: '2027-09-01',
    matchedBy: 'originalDue',
    range: { startDate: '2027-01-01', endDate: '2027-12-31' },
  },
  {
    key: 'pension_cap_2028',
    kind: 'insurance',
    ruleKeys: ['standard_remuneration_report', 'standard_remuneration_update'],
    effectiveOn: '2028-09-01',
    matchedBy: 'originalDue',
    range: { startDate: '2028-01-01', endDate: '2028-12-31' },
  },
  {
    key: 'pension_cap_2029',
    kind: 'insurance',
    ruleKeys: ['standard_remuneration_report', 'standard_remuneration_update'],
    effectiveOn: '2029-09-01',
    matchedBy: 'originalDue',
    range: { startDate: '2029-01-01', endDate: '2029-12-31' },
  },
  {
    key: 'employment_hours_threshold',
    kind: 'insurance',
    ruleKeys: ['employment_enrolment'],
    effectiveOn: '2028-10-01',
    matchedBy: 'period',
    range: { startDate: '2028-10-01', endDate: '2030-09-30' },
  },
] as const satisfies readonly ReformNoteDefinition[];

export type ReformNoteKey = (typeof REFORM_NOTES)[number]['key'];

export interface ReformNote {
  key: ReformNoteKey;
  effectiveOn: IsoDate;
  kind: ReformKind;
}

type EventFields = Pick<TaxEvent, 'ruleKey' | 'period' | 'originalDue'>;

function matchesEvent(note: ReformNoteDefinition, event: EventFields): boolean {
  if (!note.ruleKeys.includes(event.ruleKey)) {
    return false;
  }
  const { startDate, endDate } = getPeriodRange(event.period);
  switch (note.matchedBy) {
    case 'period':
      return startDate <= note.range.endDate && note.range.startDate <= endDate;
    case 'periodStart':
      return isInRange(startDate, note.range);
    case 'originalDue':
      return isInRange(event.originalDue, note.range);
  }
}

/** Returns the notes that apply to the rule and period of `event`, in table order. */
export function getReformNotes(event: EventFields): ReformNote[] {
  return REFORM_NOTES.filter(note => matchesEvent(note, event)).map(
    ({ key, effectiveOn, kind }) => ({ key, effectiveOn, kind }),
  );
}
