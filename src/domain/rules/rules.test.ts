import { buildCompany, type CompanyOptions } from '../../../test/builders';
import { generateRows } from '../../../test/generateRows';
import type { RuleKey } from './ruleKeys';
import { RULES } from './rules';
import { getInvoiceCancellationDue } from './tables/consumptionRules';

type Case = [RuleKey, CompanyOptions, string[]];

const extension = { hasFilingExtension: true };
const bothExtensions = { ...extension, hasConsumptionFilingExtension: true };
const employees = { hasEmployees: true };
const instalments = { ...employees, hasLabourInstalments: true };
const directDebit = { ...instalments, hasLabourDirectDebit: true };
const nobodyPaid = { hasPaidDirector: false };
const exempt = { consumptionStatus: 'exempt' } as const;

describe('the fiscal year that contains 2026-10-01', () => {
  test.each<Case>([
    ['corporate_final', {}, ['2026-04..2027-03 2027-05-31 2027-05-31']],
    [
      'corporate_final',
      { yearEndMonth: 10 },
      ['2025-11..2026-10 2026-12-31 2027-01-04'],
    ],
    ['corporate_final', extension, ['2026-04..2027-03 2027-06-30 2027-06-30']],
    [
      'local_corporate_final',
      extension,
      ['2026-04..2027-03 2027-06-30 2027-06-30'],
    ],
    [
      'corporate_estimated_payment',
      extension,
      ['2026-04..2027-03 2027-05-31 2027-05-31'],
    ],
    ['corporate_estimated_payment', {}, []],
    ['corporate_interim', {}, ['2026-04..2026-09 2026-11-30 2026-11-30']],
    ['corporate_interim', { hasCorporateInterim: false }, []],
    ['local_corporate_interim', {}, ['2026-04..2026-09 2026-11-30 2026-11-30']],
    [
      'director_remuneration_review',
      { yearEndMonth: 2 },
      ['2026-03..2027-02 2026-05-31 2026-05-31'],
    ],
    ['director_remuneration_review', nobodyPaid, []],
    [
      'consumption_final',
      extension,
      ['2026-04..2027-03 2027-05-31 2027-05-31'],
    ],
    [
      'consumption_final',
      bothExtensions,
      ['2026-04..2027-03 2027-06-30 2027-06-30'],
    ],
    [
      'consumption_final',
      { hasConsumptionFilingExtension: true },
      ['2026-04..2027-03 2027-05-31 2027-05-31'],
    ],
    ['consumption_final', exempt, []],
    [
      'consumption_estimated_payment',
      bothExtensions,
      ['2026-04..2027-03 2027-05-31 2027-05-31'],
    ],
    [
      'consumption_interim',
      { consumptionInterims: 1 },
      ['2026-04..2026-09 2026-11-30 2026-11-30'],
    ],
    [
      'consumption_interim',
      { consumptionInterims: 3 },
      [
        '2026-04..2026-06 2026-08-31 2026-08-31',
        '2026-07..2026-09 2026-11-30 2026-11-30',
        '2026-10..2026-12 2027-02-28 2027-03-01',
      ],
    ],
    ['consumption_interim', { ...exempt, consumptionInterims: 11 }, []],
    [
      'consumption_election',
      { yearEndMonth: 12 },
      ['2026-01..2026-12 2026-12-31 2026-12-31'],
    ],
    [
      'withholding_half_year',
      { withholdingSpecial: true },
      [
        '2026-01..2026-06 2026-07-10 2026-07-10',
        '2026-07..2026-12 2027-01-20 2027-01-20',
      ],
    ],
    ['withholding_monthly', { withholdingSpecial: true }, []],
    ['withholding_monthly', { hasWithholding: false }, []],
    [
      'resident_half_year',
      { residentSpecial: true },
      [
        '2025-12..2026-05 2026-06-10 2026-06-10',
        '2026-06..2026-11 2026-12-10 2026-12-10',
      ],
    ],
    ['resident_monthly', { hasResidentTax: false }, []],
    ['year_end_adjustment', {}, ['2026 2026-12-31 2026-12-28']],
    ['year_end_adjustment', nobodyPaid, []],
    ['statutory_reports', nobodyPaid, ['2026 2027-01-31 2027-02-01']],
    ['statutory_reports', { ...nobodyPaid, hasWithholding: false }, []],
    ['salary_payment_report', {}, ['2026 2027-01-31 2027-02-01']],
    ['depreciable_asset_return', nobodyPaid, ['2027 2027-01-31 2027-02-01']],
    ['depreciable_asset_return', { hasDepreciableAssets: false }, []],
    ['social_premium', nobodyPaid, []],
    ['standard_remuneration_report', {}, ['2026 2026-07-10 2026-07-10']],
    ['standard_remuneration_update', {}, ['2026 2026-09-30 2026-09-30']],
    ['social_rate_review', {}, ['2027 2027-03-31 2027-03-31']],
    ['labour_annual_declaration', employees, ['2026 2026-07-10 2026-07-10']],
    ['labour_annual_declaration', {}, []],
    ['labour_direct_debit', directDebit, ['2026 2026-09-06 2026-09-07']],
    ['labour_instalment_2', instalments, ['2026 2026-10-31 2026-11-02']],
    ['labour_instalment_2', directDebit, ['2026 2026-11-14 2026-11-16']],
    ['labour_instalment_3', instalments, ['2026 2027-01-31 2027-02-01']],
    ['labour_instalment_3', directDebit, ['2026 2027-02-14 2027-02-15']],
    [
      'overtime_agreement',
      { ...employees, overtimeAgreementStartsOn: '2024-01-01' },
      ['2027 2026-12-31 2026-12-28'],
    ],
    [
      'overtime_agreement',
      { ...employees, overtimeAgreementStartsOn: '2024-02-29' },
      ['2027 2027-02-28 2027-02-26'],
    ],
    [
      'overtime_agreement',
      { ...employees, overtimeAgreementStartsOn: '2028-04-01' },
      [],
    ],
  ])('%s with %j gives %j', (ruleKey, options, expectedRows) => {
    expect(generateRows(buildCompany(options), ruleKey, '2026-10-01')).toEqual(
      expectedRows,
    );
  });

  test.each<[RuleKey, string]>([
    ['withholding_monthly', '2026-12 2027-01-10 2027-01-12'],
    ['resident_monthly', '2026-12 2027-01-10 2027-01-12'],
    ['social_premium', '2026-11 2026-12-31 2027-01-04'],
  ])('%s includes %s', (ruleKey, expectedRow) => {
    expect(generateRows(buildCompany(), ruleKey, '2026-10-01')).toContain(
      expectedRow,
    );
  });
});

test('a February 2019 year-end is due after the ten-day holiday', () => {
  expect(
    generateRows(
      buildCompany({ yearEndMonth: 2 }),
      'corporate_final',
      '2019-02-01',
    ),
  ).toEqual(['2018-03..2019-02 2019-04-30 2019-05-07']);
});

describe('eleven consumption interims', () => {
  function generateInterims(options: CompanyOptions = {}) {
    return generateRows(
      buildCompany({ consumptionInterims: 11, ...options }),
      'consumption_interim',
      '2026-10-01',
    );
  }

  test('cover months 1 to 11', () => {
    const rows = generateInterims();
    expect(rows).toHaveLength(11);
    expect(rows.at(-1)).toBe('2027-02 2027-04-30 2027-04-30');
  });

  test('share one date for months 1 and 2', () => {
    expect(generateInterims().slice(0, 3)).toEqual([
      '2026-04 2026-07-31 2026-07-31',
      '2026-05 2026-07-31 2026-07-31',
      '2026-06 2026-08-31 2026-08-31',
    ]);
  });

  test('share one date for months 1 to 3 under the extension', () => {
    expect(generateInterims(bothExtensions).slice(0, 4)).toEqual([
      '2026-04 2026-08-31 2026-08-31',
      '2026-05 2026-08-31 2026-08-31',
      '2026-06 2026-08-31 2026-08-31',
      '2026-07 2026-09-30 2026-09-30',
    ]);
  });
});

describe('the first year', () => {
  const november = { incorporatedOn: '2026-11-16' };

  test.each<Case>([
    ['incorporation_notice', november, ['2026-11-16 2027-01-15 2027-01-15']],
    ['blue_return_application', november, ['2026-11-16 2027-02-15 2027-02-15']],
    [
      'blue_return_application',
      { ...november, yearEndMonth: 12 },
      ['2026-11-16 2026-12-30 2026-12-30'],
    ],
    ['payroll_office_notice', november, ['2026-11-16 2026-12-15 2026-12-15']],
    ['payroll_office_notice', { ...november, ...nobodyPaid }, []],
    [
      'social_office_registration',
      november,
      ['2026-11-16 2026-11-20 2026-11-20'],
    ],
    ['corporate_final', november, ['2026-11..2027-03 2027-05-31 2027-05-31']],
    ['corporate_interim', { incorporatedOn: '2026-04-01' }, []],
    [
      'consumption_interim',
      { incorporatedOn: '2026-04-01', consumptionInterims: 3 },
      [],
    ],
    [
      'withholding_half_year',
      { ...november, withholdingSpecial: true },
      ['2026-11..2026-12 2027-01-20 2027-01-20'],
    ],
    [
      'depreciable_asset_return',
      { incorporatedOn: '2026-01-05', yearEndMonth: 12 },
      [],
    ],
    [
      'statutory_reports',
      { incorporatedOn: '2026-01-05', yearEndMonth: 12 },
      [],
    ],
    ['standard_remuneration_report', { incorporatedOn: '2026-06-01' }, []],
    [
      'labour_annual_declaration',
      { incorporatedOn: '2026-04-01', ...employees },
      [],
    ],
    [
      'labour_instalment_2',
      { incorporatedOn: '2026-06-01', ...instalments },
      [],
    ],
    [
      'labour_instalment_3',
      { incorporatedOn: '2026-06-01', ...instalments },
      ['2026 2027-01-31 2027-02-01'],
    ],
  ])('%s with %j gives %j', (ruleKey, options, expectedRows) => {
    expect(generateRows(buildCompany(options), ruleKey, '2026-12-01')).toEqual(
      expectedRows,
    );
  });

  test('has no monthly payment for a month before incorporation', () => {
    const rows = generateRows(
      buildCompany(november),
      'withholding_monthly',
      '2026-01-01',
      '2026-12-01',
    );
    expect(rows[0]).toBe('2026-11 2026-12-10 2026-12-10');
  });
});

test('cancelling an invoice registration is due on 17 March for a March year-end', () => {
  expect(getInvoiceCancellationDue('2027-03-31')).toBe('2027-03-17');
});

test('every rule has a recurrence or a trigger', () => {
  const unreachableRules = Object.entries(RULES).filter(
    ([, rule]) => !rule.recurrence && !rule.triggers,
  );
  expect(unreachableRules).toEqual([]);
});
