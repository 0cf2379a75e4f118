import type { IsoDate } from '../../dates/isoDate';
import { getMonth, getMonthEnd } from '../../dates/month';
import type { RuleTable } from '../deadlineRule';
import { createDayOffset } from '../dueDates';
import { createTrigger } from '../triggers';

function getEndOfMonthAfterQuarter(date: IsoDate): IsoDate {
  const quarterStart = getMonth(date) - (getMonth(date) % 3);
  return getMonthEnd(quarterStart + 3);
}

export const workplaceRules = {
  social_office_change: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法施行規則 30条',
      en: 'Health Insurance Ordinance, Art. 30',
    },
    triggers: [
      createTrigger('office_change', {
        when: change => change.hasSocialInsurance,
        due: createDayOffset(4),
      }),
    ],
  },
  labour_office_change: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '労働保険徴収法施行規則 5条',
      en: 'Labour Insurance Premium Collection Ordinance, Art. 5',
    },
    triggers: [
      createTrigger('office_change', {
        when: change => change.hasLabourInsurance,
        due: createDayOffset(10),
      }),
    ],
  },
  employment_office_change: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '雇用保険法施行規則 142条',
      en: 'Employment Insurance Ordinance, Art. 142',
    },
    triggers: [
      createTrigger('office_change', {
        when: change => change.hasEmploymentInsurance,
        due: createDayOffset(10),
      }),
    ],
  },
  injury_report: {
    category: 'labour',
    shift: 'none',
    basis: {
      ja: '労働安全衛生規則 97条',
      en: 'Industrial Safety and Health Ordinance, Art. 97',
    },
    triggers: [
      createTrigger('work_injury', {
        when: injury => injury.requiresImmediateReport,
        due: injury => injury.date,
      }),
    ],
  },
  minor_injury_report: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '労働安全衛生規則 97条',
      en: 'Industrial Safety and Health Ordinance, Art. 97',
    },
    triggers: [
      createTrigger('work_injury', {
        when: injury => !injury.requiresImmediateReport,
        due: injury => getEndOfMonthAfterQuarter(injury.date),
      }),
    ],
  },
  // The event takes the category that the user chose instead of this one.
  custom_deadline: {
    category: 'annual',
    shift: 'none',
    basis: { ja: 'ご自身で追加した期限', en: 'Added by you' },
    triggers: [createTrigger('custom', { due: custom => custom.date })],
  },
} satisfies RuleTable;
