import { buildCompanyData } from '../../../test/builders';
import { buildSimulationRun } from '../../../test/buildSimulationRun';
import {
  countYearMonths,
  findPaymentEvent,
  getDefaultSimulationYear,
} from './simulationYears';

test.each([
  ['during the year', { today: '2027-01-11' }, '2027-03-31'],
  ['on the due date', { today: '2027-05-31' }, '2027-03-31'],
  ['after the due date', { today: '2027-06-01' }, '2028-03-31'],
  [
    'within a filing extension',
    { today: '2027-06-01', hasFilingExtension: true },
    '2027-03-31',
  ],
  [
    'once the return is done',
    { today: '2027-05-20', doneBefore: '2027-06-01' },
    '2028-03-31',
  ],
])('the default year %s', (_title, options, expectedEnd) => {
  const year = getDefaultSimulationYear(
    buildCompanyData(options),
    options.today,
  );

  expect(year.endDate).toBe(expectedEnd);
});

test.each([
  ['2026-04-01', 12, 12],
  ['2026-04-06', 12, 11],
  ['2026-11-01', 5, 5],
  ['2026-11-16', 5, 4],
  ['2027-03-20', 1, 1],
])(
  'a year from %s to March 2027 has %d months, and %d for the per-capita levy',
  (startDate, monthCount, wholeMonthCount) => {
    expect(countYearMonths({ startDate, endDate: '2027-03-31' })).toEqual({
      monthCount,
      wholeMonthCount,
    });
  },
);

test.each([
  [false, 'corporate_final'],
  [true, 'corporate_estimated_payment'],
])(
  'with hasFilingExtension=%s the payment is %s',
  (hasFilingExtension, ruleKey) => {
    const data = buildCompanyData({ hasFilingExtension });

    expect(findPaymentEvent(data, buildSimulationRun())).toMatchObject({
      ruleKey,
      due: '2027-05-31',
    });
  },
);

test('a run has no payment once its year-end has been changed', () => {
  const data = buildCompanyData({ yearEndMonth: 9 });

  expect(findPaymentEvent(data, buildSimulationRun())).toBeUndefined();
});
