import type { RuleTable } from '../deadlineRule';
import {
  createDayOffset,
  createMonthTerm,
  getTenthOfMonthAfterDate,
} from '../dueDates';
import { createTrigger } from '../triggers';

export const separationRules = {
  social_loss_report: {
    category: 'social',
    shift: 'next',
    basis: {
      ja: '健康保険法施行規則 29条',
      en: 'Health Insurance Ordinance, Art. 29',
    },
    triggers: [
      createTrigger('separation', {
        when: separation => separation.hasSocialInsurance,
        due: createDayOffset(5),
      }),
    ],
  },
  employment_loss_report: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '雇用保険法施行規則 7条',
      en: 'Employment Insurance Ordinance, Art. 7',
    },
    triggers: [
      createTrigger('separation', {
        when: separation => separation.hasEmploymentInsurance,
        due: createDayOffset(11),
      }),
    ],
  },
  resident_change_report: {
    category: 'resident',
    shift: 'next',
    basis: { ja: '地方税法 321条の5第3項', en: 'Local Tax Act, Art. 321-5(3)' },
    triggers: [
      createTrigger('separation', {
        when: separation => separation.hasResidentTax,
        due: getTenthOfMonthAfterDate,
      }),
    ],
  },
  withholding_certificate: {
    category: 'withholding',
    shift: 'previous',
    basis: { ja: '所得税法 226条', en: 'Income Tax Act, Art. 226' },
    triggers: [createTrigger('separation', { due: createMonthTerm(1) })],
  },
  labour_final_premium: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '労働保険徴収法 19条',
      en: 'Labour Insurance Premium Collection Act, Art. 19',
    },
    triggers: [
      createTrigger('separation', {
        when: separation => separation.isLastEmployee,
        due: createDayOffset(50),
      }),
    ],
  },
  employment_office_closure: {
    category: 'labour',
    shift: 'next',
    basis: {
      ja: '雇用保険法施行規則 141条',
      en: 'Employment Insurance Ordinance, Art. 141',
    },
    triggers: [
      createTrigger('separation', {
        when: separation =>
          separation.isLastEmployee && separation.hasEmploymentInsurance,
        due: createDayOffset(10),
      }),
    ],
  },
} satisfies RuleTable;
