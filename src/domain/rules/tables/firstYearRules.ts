import { hasPayroll } from '../../company/payroll';
import { addDays, getEarlierDate, getTermEnd } from '../../dates/isoDate';
import type { RuleTable } from '../deadlineRule';
import { dueAfterDays, dueWithinMonths } from '../dueDates';
import { atIncorporation } from '../recurrences';
import { onProcedure } from '../triggers';

export const firstYearRules = {
  incorporation_notice: {
    category: 'corporate',
    shift: 'next',
    basis: { ja: '法人税法 148条', en: 'Corporation Tax Act, Art. 148' },
    recurrence: atIncorporation({ due: dueWithinMonths(2) }),
  },
  blue_return_application: {
    category: 'corporate',
    shift: 'none',
    basis: { ja: '法人税法 122条2項', en: 'Corporation Tax Act, Art. 122(2)' },
    recurrence: atIncorporation({
      due: ({ date, firstYearEnd }) =>
        getEarlierDate(getTermEnd(date, 3), addDays(firstYearEnd, -1)),
    }),
  },
  payroll_office_notice: {
    category: 'withholding',
    shift: 'next',
    basis: { ja: '所得税法 230条', en: 'Income Tax Act, Art. 230' },
    recurrence: atIncorporation({ when: hasPayroll, due: dueWithinMonths(1) }),
    triggers: [onProcedure('payroll_start', { due: dueWithinMonths(1) })],
  },
  social_office_registration: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法施行規則 19条',
      en: 'Health Insurance Ordinance, Art. 19',
    },
    recurrence: atIncorporation({ when: hasPayroll, due: dueAfterDays(4) }),
    triggers: [onProcedure('payroll_start', { due: dueAfterDays(4) })],
  },
} satisfies RuleTable;
