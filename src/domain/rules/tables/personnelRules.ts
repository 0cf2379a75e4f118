import { getTermEnd } from '../../dates/isoDate';
import { getMonth, getMonthEnd, getMonthStart } from '../../dates/month';
import type { RuleTable } from '../deadlineRule';
import { createDayOffset } from '../dueDates';
import { createTrigger } from '../triggers';

export const personnelRules = {
  bonus_report: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法施行規則 27条',
      en: 'Health Insurance Ordinance, Art. 27',
    },
    triggers: [
      createTrigger('bonus', {
        when: bonus => bonus.isPaid,
        due: createDayOffset(5),
      }),
    ],
  },
  no_bonus_report: {
    category: 'social',
    kind: 'advisory',
    shift: 'next',
    basis: {
      ja: '日本年金機構の事務取扱い',
      en: 'Japan Pension Service practice',
    },
    triggers: [
      createTrigger('bonus', {
        when: bonus => !bonus.isPaid,
        due: createDayOffset(5),
      }),
    ],
  },
  remuneration_change_report: {
    category: 'social',
    kind: 'advisory',
    shift: 'next',
    basis: { ja: '健康保険法 43条', en: 'Health Insurance Act, Art. 43' },
    triggers: [
      createTrigger('remuneration_change', {
        due: ({ date }) => getMonthStart(getMonth(date) + 3),
      }),
    ],
  },
  maternity_exemption_request: {
    category: 'social',
    kind: 'advisory',
    shift: 'previous',
    basis: {
      ja: '健康保険法 159条の3',
      en: 'Health Insurance Act, Art. 159-3',
    },
    triggers: [
      createTrigger('maternity_leave', { due: leave => leave.endDate }),
    ],
  },
  childcare_exemption_request: {
    category: 'social',
    kind: 'advisory',
    shift: 'previous',
    basis: { ja: '健康保険法 159条', en: 'Health Insurance Act, Art. 159' },
    triggers: [
      createTrigger('childcare_leave', { due: leave => leave.endDate }),
    ],
  },
  childcare_benefit_claim: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '雇用保険法施行規則 101条の30',
      en: 'Employment Insurance Ordinance, Art. 101-30',
    },
    triggers: [
      createTrigger('childcare_leave', {
        when: leave => leave.hasEmploymentInsurance,
        due: ({ date }) => getMonthEnd(getMonth(getTermEnd(date, 4))),
      }),
    ],
  },
  care_premium_start: {
    category: 'social',
    kind: 'advisory',
    shift: 'none',
    basis: { ja: '介護保険法 9条', en: 'Long-Term Care Insurance Act, Art. 9' },
    triggers: [
      createTrigger('age_threshold', {
        when: ({ age }) => age === 40,
        due: createDayOffset(-1),
      }),
    ],
  },
  care_premium_end: {
    category: 'social',
    kind: 'advisory',
    shift: 'none',
    basis: { ja: '介護保険法 9条', en: 'Long-Term Care Insurance Act, Art. 9' },
    triggers: [
      createTrigger('age_threshold', {
        when: ({ age }) => age === 65,
        due: createDayOffset(-1),
      }),
    ],
  },
  age_70_report: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '厚生年金保険法施行規則 15条の2',
      en: "Employees' Pension Insurance Ordinance, Art. 15-2",
    },
    triggers: [
      createTrigger('age_threshold', {
        when: ({ age }) => age === 70,
        due: createDayOffset(3),
      }),
    ],
  },
  age_75_report: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法施行規則 29条',
      en: 'Health Insurance Ordinance, Art. 29',
    },
    triggers: [
      createTrigger('age_threshold', {
        when: ({ age }) => age === 75,
        due: createDayOffset(4),
      }),
    ],
  },
} satisfies RuleTable;
