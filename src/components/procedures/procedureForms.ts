import type { ProcedureType } from '../../domain/procedures/procedure';
import type { OptionField } from '../../domain/procedures/procedureOptions';
import type { en } from '../../i18n/en';
import type { IconName } from '../Icon';

export interface Question {
  field: OptionField;
  textKey: keyof typeof en.procedures.questions;
  /** Folded away at a company without employees. */
  needsEmployees?: boolean;
  /** Asked only while this option is on. */
  dependsOn?: OptionField;
}

interface ProcedureFormLayout {
  icon: IconName;
  hasPerson: boolean;
  questions: Question[];
}

/** What each type looks like and asks. */
export const PROCEDURE_FORMS: Record<ProcedureType, ProcedureFormLayout> = {
  hire: {
    icon: 'account-plus-outline',
    hasPerson: true,
    questions: [
      { field: 'hasSocialInsurance', textKey: 'joinsSocialInsurance' },
      {
        field: 'hasDependants',
        textKey: 'hasDependants',
        dependsOn: 'hasSocialInsurance',
      },
      { field: 'hasEmploymentInsurance', textKey: 'joinsEmploymentInsurance' },
      { field: 'isFirstEmployee', textKey: 'isFirstEmployee' },
    ],
  },
  separation: {
    icon: 'account-minus-outline',
    hasPerson: true,
    questions: [
      { field: 'hasSocialInsurance', textKey: 'hasSocialInsurance' },
      {
        field: 'hasEmploymentInsurance',
        textKey: 'hasEmploymentInsurance',
        needsEmployees: true,
      },
      { field: 'hasResidentTax', textKey: 'hasResidentTax' },
      {
        field: 'isLastEmployee',
        textKey: 'isLastEmployee',
        needsEmployees: true,
      },
    ],
  },
  payroll_start: { icon: 'cash-plus', hasPerson: false, questions: [] },
  bonus: {
    icon: 'gift-outline',
    hasPerson: false,
    questions: [{ field: 'isPaid', textKey: 'isPaid' }],
  },
  remuneration_change: {
    icon: 'swap-vertical',
    hasPerson: true,
    questions: [],
  },
  dependant_change: {
    icon: 'account-child-outline',
    hasPerson: true,
    questions: [],
  },
  maternity_leave: { icon: 'baby-carriage', hasPerson: true, questions: [] },
  childcare_leave: {
    icon: 'baby-face-outline',
    hasPerson: true,
    questions: [
      { field: 'hasEmploymentInsurance', textKey: 'hasEmploymentInsurance' },
    ],
  },
  age_threshold: {
    icon: 'cake-variant-outline',
    hasPerson: true,
    questions: [],
  },
  office_change: {
    icon: 'office-building-marker-outline',
    hasPerson: false,
    questions: [
      { field: 'hasSocialInsurance', textKey: 'companyHasSocialInsurance' },
      {
        field: 'hasLabourInsurance',
        textKey: 'companyHasLabourInsurance',
        needsEmployees: true,
      },
      {
        field: 'hasEmploymentInsurance',
        textKey: 'companyHasEmploymentInsurance',
        needsEmployees: true,
      },
    ],
  },
  work_injury: {
    icon: 'bandage',
    hasPerson: true,
    questions: [
      { field: 'requiresImmediateReport', textKey: 'requiresImmediateReport' },
    ],
  },
  custom: { icon: 'calendar-plus-outline', hasPerson: false, questions: [] },
};

/** The questions of `type` that matter under the given answers. */
export function listQuestions(
  type: ProcedureType,
  options: Partial<Record<OptionField, boolean>>,
): Question[] {
  return PROCEDURE_FORMS[type].questions.filter(
    ({ dependsOn }) => !dependsOn || options[dependsOn],
  );
}
