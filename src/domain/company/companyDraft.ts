import { isWithinDateLimit } from '../dates/dateLimit';
import { getTermEnd, type IsoDate } from '../dates/isoDate';
import {
  parseRegistrationNumber,
  type RegistrationNumberError,
} from '../invoice/registrationNumber';
import { validateName, type NameError } from '../text';
import type { Company } from './company';
import type { CompanyInput } from './companyEdit';
import {
  getPayrollChanges,
  getPayrollScope,
  type PayrollScope,
} from './payroll';
import {
  DEFAULT_PROFILE,
  taxProfileSchema,
  type TaxProfile,
} from './taxProfile';

type QuestionField = 'yearEndMonth' | 'hasWithholding' | 'hasDepreciableAssets';

/** The company form's values. A question that has no answer yet is null. */
export type CompanyDraft = Omit<TaxProfile, QuestionField> & {
  [Field in QuestionField]: TaxProfile[Field] | null;
} & {
  name: string;
  incorporatedOn: IsoDate | null;
  registrationNumberText: string;
};

/** The defaults omit no filing: a wrong "exempt" would hide a return, a wrong "taxable" only shows one. */
export const NEW_COMPANY_DRAFT: CompanyDraft = {
  ...DEFAULT_PROFILE,
  consumptionStatus: 'taxable',
  hasPaidDirector: true,
  yearEndMonth: null,
  name: '',
  incorporatedOn: null,
  registrationNumberText: '',
};

export function createCompanyDraft(company: Company): CompanyDraft {
  return {
    ...taxProfileSchema.parse(company),
    name: company.name,
    incorporatedOn: company.incorporatedOn,
    registrationNumberText: company.invoiceRegistrationNumber ?? '',
  };
}

/** "Nobody" clears the answers on fees and equipment, so that the user must give them. */
export function getPayrollDraftChanges(
  draft: CompanyDraft,
  scope: PayrollScope,
): Partial<CompanyDraft> {
  const previousScope = getPayrollScope(draft);
  if (scope === previousScope) {
    return {};
  }
  const changes = getPayrollChanges(previousScope, scope);
  return scope === 'nobody'
    ? { ...changes, hasWithholding: null, hasDepreciableAssets: null }
    : { ...changes, hasDepreciableAssets: draft.hasDepreciableAssets ?? true };
}

export interface CompanyDraftErrors {
  name: NameError | null;
  yearEndMonth: 'required' | null;
  hasWithholding: 'required' | null;
  hasDepreciableAssets: 'required' | null;
  overtimeAgreementStartsOn: 'tooFar' | null;
  incorporatedOn: 'tooLate' | null;
  registrationNumberText: RegistrationNumberError | null;
}

function requireAnswer(answer: unknown): 'required' | null {
  return answer === null ? 'required' : null;
}

export interface ParsedCompanyDraft {
  /** Null while any field has an error. */
  input: CompanyInput | null;
  errors: CompanyDraftErrors;
}

/** `initialDraft` is what the form opened with: a stored date stays valid however old it grows. */
export function parseCompanyDraft(
  draft: CompanyDraft,
  initialDraft: CompanyDraft,
  today: IsoDate,
): ParsedCompanyDraft {
  const { incorporatedOn, overtimeAgreementStartsOn: agreementStart } = draft;
  const registrationNumber = parseRegistrationNumber(
    draft.registrationNumberText,
  );
  const isAgreementStartValid =
    agreementStart === null ||
    agreementStart === initialDraft.overtimeAgreementStartsOn ||
    isWithinDateLimit(agreementStart, today);
  const errors: CompanyDraftErrors = {
    name: validateName(draft.name, { isRequired: true }),
    yearEndMonth: requireAnswer(draft.yearEndMonth),
    hasWithholding: requireAnswer(draft.hasWithholding),
    hasDepreciableAssets: requireAnswer(draft.hasDepreciableAssets),
    overtimeAgreementStartsOn: isAgreementStartValid ? null : 'tooFar',
    incorporatedOn:
      incorporatedOn !== null && incorporatedOn > getTermEnd(today, 12)
        ? 'tooLate'
        : null,
    registrationNumberText: registrationNumber.error,
  };
  if (Object.values(errors).some(error => error !== null)) {
    return { input: null, errors };
  }
  const input = {
    ...taxProfileSchema.parse(draft),
    name: draft.name.trim(),
    incorporatedOn,
    invoiceRegistrationNumber: registrationNumber.value,
  };
  return { input, errors };
}
