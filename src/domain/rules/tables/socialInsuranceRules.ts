import { hasPayroll } from '../../company/payroll';
import { getMonthEnd } from '../../dates/month';
import type { RuleTable } from '../deadlineRule';
import {
  createCalendarYearRecurrence,
  createMonthlyRecurrence,
} from '../recurrences';

const enrolledByMay = { when: hasPayroll, monthAndDay: '05-31' };

export const socialInsuranceRules = {
  social_premium: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法 164条、厚生年金保険法 83条',
      en: "Health Insurance Act, Art. 164; Employees' Pension Insurance Act, Art. 83",
    },
    recurrence: createMonthlyRecurrence({
      when: hasPayroll,
      due: month => getMonthEnd(month + 1),
    }),
  },
  standard_remuneration_report: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法 41条、同施行規則 25条',
      en: 'Health Insurance Act, Art. 41; its Ordinance, Art. 25',
    },
    opensOn: '07-01',
    recurrence: createCalendarYearRecurrence({
      when: hasPayroll,
      earlier: enrolledByMay,
      due: year => `${year}-07-10`,
    }),
  },
  standard_remuneration_update: {
    category: 'social',
    kind: 'advisory',
    shift: 'previous',
    basis: { ja: '健康保険法 41条2項', en: 'Health Insurance Act, Art. 41(2)' },
    recurrence: createCalendarYearRecurrence({
      when: hasPayroll,
      earlier: enrolledByMay,
      due: year => `${year}-09-30`,
    }),
  },
  social_rate_review: {
    category: 'social',
    kind: 'advisory',
    shift: 'previous',
    basis: {
      ja: '料率は3月分の保険料から改定',
      en: 'Rates change with the March premium',
    },
    recurrence: createCalendarYearRecurrence({
      when: hasPayroll,
      due: year => `${year}-03-31`,
    }),
  },
} satisfies RuleTable;
