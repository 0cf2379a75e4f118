import { buildCompanyData } from '../../../test/builders';
import {
  buildProcedure,
  saveProcedures,
} from '../../../test/procedureBuilders';
import { isReplacedByPayrollStart } from './payrollStart';

const { company } = buildCompanyData({ incorporatedOn: '2026-11-16' });

test.each([
  { ruleKey: 'payroll_office_notice', date: '2026-12-01', expected: true },
  { ruleKey: 'social_office_registration', date: '2027-11-15', expected: true },
  {
    ruleKey: 'social_office_registration',
    date: '2027-11-16',
    expected: false,
  },
  { ruleKey: 'incorporation_notice', date: '2026-12-01', expected: false },
] as const)(
  'a start of pay on $date replaces $ruleKey: $expected',
  ({ ruleKey, date, expected }) => {
    const procedures = [buildProcedure('payroll_start', date)];

    expect(isReplacedByPayrollStart({ ruleKey }, company, procedures)).toBe(
      expected,
    );
  },
);

test('a start of pay two weeks after incorporation gives one payroll office notice', () => {
  const { events } = saveProcedures(
    buildCompanyData({ incorporatedOn: '2026-11-16' }),
    buildProcedure('payroll_start', '2026-12-01'),
  );

  expect(
    events.filter(event => event.ruleKey === 'payroll_office_notice'),
  ).toMatchObject([{ due: '2027-01-04' }]);
});
