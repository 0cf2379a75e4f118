import type { IsoDate } from '../dates/isoDate';
import type { Period } from '../dates/period';
import { getReformNotes, type ReformNoteKey } from './reformNotes';
import type { RuleKey } from './ruleKeys';

type TestCase = [
  ruleKey: RuleKey,
  period: Period,
  originalDue: IsoDate,
  expectedKeys: ReformNoteKey[],
];

function expectNoteKeys(
  ...[ruleKey, period, originalDue, expectedKeys]: TestCase
): void {
  const notes = getReformNotes({ ruleKey, period, originalDue });
  expect(notes.map(note => note.key)).toEqual(expectedKeys);
}

describe('getReformNotes', () => {
  it('returns the effective date and kind of a note', () => {
    expect(
      getReformNotes({
        ruleKey: 'social_premium',
        period: '2026-04',
        originalDue: '2026-05-31',
      }),
    ).toEqual([
      {
        key: 'child_support_levy',
        effectiveOn: '2026-04-01',
        kind: 'insurance',
      },
    ]);
  });

  it('returns no note for a rule without a reform', () => {
    expectNoteKeys('resident_monthly', '2027-01', '2027-02-10', []);
  });

  it.each<TestCase>([
    ['corporate_final', '2025-04..2026-03', '2026-05-31', []],
    [
      'corporate_final',
      '2026-03..2027-02',
      '2027-04-30',
      ['small_asset_limit'],
    ],
    [
      'corporate_final',
      '2026-04..2027-03',
      '2027-05-31',
      ['defence_corporate_tax', 'small_asset_limit'],
    ],
    ['corporate_final', '2029-04..2030-03', '2030-05-31', []],
  ])(
    'distinguishes the first day of a year from its other days: %s %s',
    expectNoteKeys,
  );

  it.each<TestCase>([
    [
      'consumption_final',
      '2025-04..2026-03',
      '2026-05-31',
      ['non_invoice_credit_80'],
    ],
    [
      'consumption_final',
      '2026-04..2027-03',
      '2027-05-31',
      [
        'non_invoice_credit_80',
        'non_invoice_credit_70',
        'twenty_percent_rule_end',
      ],
    ],
    [
      'consumption_final',
      '2027-10..2028-09',
      '2028-11-30',
      ['non_invoice_credit_70', 'food_rate_reduction'],
    ],
    [
      'consumption_final',
      '2030-04..2031-03',
      '2031-05-31',
      ['non_invoice_credit_50', 'non_invoice_credit_30'],
    ],
    ['year_end_adjustment', '2025', '2025-12-31', ['income_deductions_2025']],
    ['year_end_adjustment', '2027', '2027-12-31', ['income_deductions_2026']],
    [
      'labour_annual_declaration',
      '2027',
      '2027-07-10',
      ['employment_rate_2027'],
    ],
    [
      'standard_remuneration_report',
      '2028',
      '2028-07-10',
      ['pension_cap_2028'],
    ],
    [
      'social_enrolment',
      '2027-09-30',
      '2027-10-04',
      ['wage_test_end', 'health_card_end'],
    ],
    ['social_enrolment', '2029-09-30', '2029-10-04', ['company_size_test_36']],
    ['social_enrolment', '2029-10-01', '2029-10-05', ['company_size_test_21']],
  ])('returns only the phases that overlap the period: %s %s', expectNoteKeys);

  it.each<TestCase>([
    ['withholding_monthly', '2026-12', '2027-01-10', []],
    [
      'withholding_monthly',
      '2027-01',
      '2027-02-10',
      ['withholding_tables_2027'],
    ],
    ['withholding_half_year', '2026-07..2026-12', '2027-01-20', []],
    [
      'withholding_half_year',
      '2027-01..2027-06',
      '2027-07-10',
      ['withholding_tables_2027'],
    ],
    ['social_premium', '2026-03', '2026-04-30', []],
    ['employment_enrolment', '2028-09-30', '2028-10-10', []],
    [
      'employment_enrolment',
      '2028-10-01',
      '2028-11-10',
      ['employment_hours_threshold'],
    ],
  ])(
    'matches a payroll reform by period, not by due date: %s %s',
    expectNoteKeys,
  );

  it.each<TestCase>([
    ['statutory_reports', '2025', '2026-01-31', []],
    [
      'statutory_reports',
      '2026',
      '2027-01-31',
      ['single_salary_report', 'electronic_report_threshold'],
    ],
  ])('matches a filing reform by due date: %s %s', expectNoteKeys);
});
