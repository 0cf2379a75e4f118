import type { RuleTable } from '../deadlineRule';
import { createDayOffset, getTenthOfMonthAfterDate } from '../dueDates';
import { createTrigger } from '../triggers';

export const hireRules = {
  social_enrolment: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法施行規則 24条',
      en: 'Health Insurance Ordinance, Art. 24',
    },
    triggers: [
      createTrigger('hire', {
        when: hire => hire.hasSocialInsurance,
        due: createDayOffset(4),
      }),
    ],
  },
  dependant_report: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法施行規則 38条',
      en: 'Health Insurance Ordinance, Art. 38',
    },
    triggers: [
      createTrigger('hire', {
        when: hire => hire.hasSocialInsurance && hire.hasDependants,
        due: createDayOffset(4),
      }),
      createTrigger('dependant_change', { due: createDayOffset(4) }),
    ],
  },
  employment_enrolment: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '雇用保険法施行規則 6条',
      en: 'Employment Insurance Ordinance, Art. 6',
    },
    triggers: [
      createTrigger('hire', {
        when: hire => hire.hasEmploymentInsurance,
        due: getTenthOfMonthAfterDate,
      }),
    ],
  },
  labour_registration: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '労働保険徴収法 4条の2',
      en: 'Labour Insurance Premium Collection Act, Art. 4-2',
    },
    triggers: [
      createTrigger('hire', {
        when: hire => hire.isFirstEmployee,
        due: createDayOffset(10),
      }),
    ],
  },
  labour_initial_premium: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '労働保険徴収法 15条',
      en: 'Labour Insurance Premium Collection Act, Art. 15',
    },
    triggers: [
      createTrigger('hire', {
        when: hire => hire.isFirstEmployee,
        due: createDayOffset(50),
      }),
    ],
  },
  employment_office_registration: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '雇用保険法施行規則 141条',
      en: 'Employment Insurance Ordinance, Art. 141',
    },
    triggers: [
      createTrigger('hire', {
        when: hire => hire.isFirstEmployee && hire.hasEmploymentInsurance,
        due: createDayOffset(10),
      }),
    ],
  },
} satisfies RuleTable;
