import { hasPayroll } from '../../company/payroll';
import { addDays, getEarlierDate, getTermEnd } from '../../dates/isoDate';
import type { RuleTable } from '../deadlineRule';
import { createDayOffset, createMonthTerm } from '../dueDates';
import { createIncorporationRecurrence } from '../recurrences';
import { createTrigger } from '../triggers';

export const firstYearRules = {
  incorporation_notice: {
    category: 'corporate',
    shift: 'next',
    basis: { ja: '法人税法 148条', en: 'Corporation Tax Act, Art. 148' },
    recurrence: createIncorporationRecurrence({ due: createMonthTerm(2) }),
  },
  blue_return_application: {
    category: 'corporate',
    shift: 'none',
    basis: { ja: '法人税法 122条2項', en: 'Corporation Tax Act, Art. 122(2)' },
    recurrence: createIncorporationRecurrence({
      due: ({ date, firstYearEnd }) =>
        getEarlierDate(getTermEnd(date, 3), addDays(firstYearEnd, -1)),
    }),
  },
  payroll_office_notice: {
    category: 'withholding',
    shift: 'next',
    basis: { ja: '所得税法 230条', en: 'Income Tax Act, Art. 230' },
    recurrence: createIncorporationRecurrence({
      when: hasPayroll,
      due: createMonthTerm(1),
    }),
    triggers: [createTrigger('payroll_start', { due: createMonthTerm(1) })],
  },
  social_office_registration: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法施行規則 19条',
      en: 'Health Insurance Ordinance, Art. 19',
    },
    recurrence: createIncorporationRecurrence({
      when: hasPayroll,
      due: createDayOffset(4),
    }),
    triggers: [createTrigger('payroll_start', { due: createDayOffset(4) })],
  },
} satisfies RuleTable;
