import { buildCompany, type CompanyOptions } from '../../../test/builders';
import { generateRows } from '../../../test/generateRows';
import type { IsoDate } from '../dates/isoDate';
import { applyProfileChanges, getProfileAt } from './profileHistory';
import type { TaxProfile } from './taxProfile';

function buildChangedCompany(
  changes: Partial<TaxProfile>,
  effectiveFrom: IsoDate,
  options?: CompanyOptions,
) {
  return applyProfileChanges(buildCompany(options), changes, effectiveFrom);
}

describe('applyProfileChanges', () => {
  const exemptFromApril = buildChangedCompany(
    { consumptionStatus: 'exempt' },
    '2027-04-01',
  );

  test('takes effect on effectiveFrom and not before', () => {
    expect(getProfileAt(exemptFromApril, '2027-03-31').consumptionStatus).toBe(
      'taxable',
    );
    expect(getProfileAt(exemptFromApril, '2027-04-01').consumptionStatus).toBe(
      'exempt',
    );
  });

  test('an earlier change to another field keeps a later change at its own date', () => {
    const company = applyProfileChanges(
      exemptFromApril,
      { hasEmployees: true },
      '2027-01-01',
    );
    expect(getProfileAt(company, '2027-02-01')).toMatchObject({
      hasEmployees: true,
      consumptionStatus: 'taxable',
    });
    expect(getProfileAt(company, '2027-04-01')).toMatchObject({
      hasEmployees: true,
      consumptionStatus: 'exempt',
    });
  });

  test('a correction reaches every earlier profile', () => {
    const company = applyProfileChanges(
      exemptFromApril,
      { hasEmployees: true },
      null,
    );
    expect(getProfileAt(company, '2020-01-01').hasEmployees).toBe(true);
  });

  test('reverting a change leaves no history', () => {
    const company = applyProfileChanges(
      exemptFromApril,
      { consumptionStatus: 'taxable' },
      '2027-04-01',
    );
    expect(company.profileHistory).toEqual([]);
  });
});

describe('deadlines after a profile change', () => {
  test("becoming exempt from April keeps last year's consumption return", () => {
    const company = buildChangedCompany(
      { consumptionStatus: 'exempt' },
      '2027-04-01',
    );
    expect(
      generateRows(company, 'consumption_final', '2026-04-01', '2028-03-31'),
    ).toEqual(['2026-04..2027-03 2027-05-31 2027-05-31']);
  });

  test("the half-year scheme from February keeps January's payment", () => {
    const company = buildChangedCompany(
      { withholdingSpecial: true },
      '2027-02-01',
    );
    expect(
      generateRows(
        company,
        'withholding_monthly',
        '2026-04-01',
        '2028-03-31',
      ).at(-1),
    ).toBe('2027-01 2027-02-10 2027-02-10');
  });

  test('the first half-year payment covers only the months under the scheme', () => {
    const company = buildChangedCompany(
      { withholdingSpecial: true },
      '2027-02-01',
    );
    expect(
      generateRows(company, 'withholding_half_year', '2027-04-01')[0],
    ).toBe('2027-02..2027-06 2027-07-10 2027-07-12');
  });

  test('a scheme that ends within a half is due on the 10th after its last month', () => {
    const company = buildChangedCompany(
      { withholdingSpecial: false },
      '2026-10-01',
      { withholdingSpecial: true },
    );
    expect(
      generateRows(company, 'withholding_half_year', '2026-10-01').at(-1),
    ).toBe('2026-07..2026-09 2026-10-10 2026-10-13');
  });

  test('a March year-end changed to December gives a nine-month year', () => {
    const company = buildChangedCompany({ yearEndMonth: 12 }, '2026-04-01');
    expect(
      generateRows(company, 'corporate_final', '2026-03-01', '2027-01-01'),
    ).toEqual([
      '2025-04..2026-03 2026-05-31 2026-06-01',
      '2026-04..2026-12 2027-02-28 2027-03-01',
      '2027-01..2027-12 2028-02-29 2028-02-29',
    ]);
  });

  test('a year of six months has no corporate interim', () => {
    const company = buildChangedCompany({ yearEndMonth: 9 }, '2026-04-01');
    expect(generateRows(company, 'corporate_interim', '2026-05-01')).toEqual(
      [],
    );
  });

  test('pay that ended in May still needs that year’s salary report', () => {
    const company = buildChangedCompany(
      { hasPaidDirector: false },
      '2026-06-01',
    );
    expect(
      generateRows(
        company,
        'salary_payment_report',
        '2026-04-01',
        '2028-03-31',
      ),
    ).toEqual(['2026 2027-01-31 2027-02-01']);
  });

  test('an overtime agreement that is set from its own first day is filed the day before', () => {
    const company = buildChangedCompany(
      { overtimeAgreementStartsOn: '2027-04-01' },
      '2027-04-01',
      { hasEmployees: true },
    );
    expect(generateRows(company, 'overtime_agreement', '2027-01-01')).toEqual([
      '2027 2027-03-31 2027-03-31',
    ]);
  });

  test('a second overtime agreement term in one year has its own period', () => {
    const company = buildChangedCompany(
      { overtimeAgreementStartsOn: '2027-10-01' },
      '2027-09-01',
      {
        hasEmployees: true,
        overtimeAgreementStartsOn: '2026-04-01',
      },
    );
    expect(
      generateRows(company, 'overtime_agreement', '2027-01-01', '2027-12-31'),
    ).toEqual(['2027 2027-03-31 2027-03-31', '2027-10 2027-09-30 2027-09-30']);
  });
});
