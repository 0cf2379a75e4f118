import { hasPayroll } from '../../company/payroll';
import type { TaxProfile } from '../../company/taxProfile';
import { getDayOfMonth } from '../../dates/month';
import type { RuleTable } from '../deadlineRule';
import { getTenthOfNextMonth } from '../dueDates';
import {
  createCalendarYearRecurrence,
  createHalfYearRecurrence,
  createMonthlyRecurrence,
  createYearPaidRecurrence,
} from '../recurrences';

const hasAssets = (profile: TaxProfile) => profile.hasDepreciableAssets;

export const payrollTaxRules = {
  withholding_monthly: {
    category: 'withholding',
    shift: 'next',
    basis: { ja: '所得税法 183条', en: 'Income Tax Act, Art. 183' },
    recurrence: createMonthlyRecurrence({
      when: profile => profile.hasWithholding && !profile.withholdingSpecial,
      due: getTenthOfNextMonth,
    }),
  },
  withholding_half_year: {
    category: 'withholding',
    shift: 'next',
    basis: { ja: '所得税法 216条', en: 'Income Tax Act, Art. 216' },
    recurrence: createHalfYearRecurrence({
      when: profile => profile.hasWithholding && profile.withholdingSpecial,
      halves: [
        { firstMonthNumber: 1, due: getTenthOfNextMonth },
        {
          firstMonthNumber: 7,
          due: december => getDayOfMonth(december + 1, 20),
        },
      ],
    }),
  },
  resident_monthly: {
    category: 'resident',
    shift: 'next',
    basis: { ja: '地方税法 321条の5', en: 'Local Tax Act, Art. 321-5' },
    recurrence: createMonthlyRecurrence({
      when: profile => profile.hasResidentTax && !profile.residentSpecial,
      due: getTenthOfNextMonth,
    }),
  },
  resident_half_year: {
    category: 'resident',
    shift: 'next',
    basis: { ja: '地方税法 321条の5の2', en: 'Local Tax Act, Art. 321-5-2' },
    recurrence: createHalfYearRecurrence({
      when: profile => profile.hasResidentTax && profile.residentSpecial,
      halves: [
        { firstMonthNumber: 6, due: getTenthOfNextMonth },
        { firstMonthNumber: 12, due: getTenthOfNextMonth },
      ],
    }),
  },
  year_end_adjustment: {
    category: 'annual',
    shift: 'previous',
    basis: { ja: '所得税法 190条', en: 'Income Tax Act, Art. 190' },
    recurrence: createYearPaidRecurrence({
      when: hasPayroll,
      due: year => `${year}-12-31`,
    }),
  },
  statutory_reports: {
    category: 'annual',
    shift: 'next',
    basis: {
      ja: '所得税法 225条・226条',
      en: 'Income Tax Act, Arts. 225, 226',
    },
    recurrence: createYearPaidRecurrence({
      when: profile => hasPayroll(profile) || profile.hasWithholding,
      due: year => `${year + 1}-01-31`,
    }),
  },
  salary_payment_report: {
    category: 'annual',
    shift: 'next',
    basis: { ja: '地方税法 317条の6', en: 'Local Tax Act, Art. 317-6' },
    recurrence: createYearPaidRecurrence({
      when: hasPayroll,
      due: year => `${year + 1}-01-31`,
    }),
  },
  depreciable_asset_return: {
    category: 'annual',
    shift: 'next',
    basis: { ja: '地方税法 383条', en: 'Local Tax Act, Art. 383' },
    recurrence: createCalendarYearRecurrence({
      when: hasAssets,
      earlier: { when: hasAssets, monthAndDay: '01-01' },
      due: year => `${year}-01-31`,
    }),
  },
} satisfies RuleTable;
