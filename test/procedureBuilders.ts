import type { CompanyData } from '../src/domain/company/companyData';
import type { IsoDate } from '../src/domain/dates/isoDate';
import {
  procedureSchema,
  type Procedure,
  type ProcedureOfType,
  type ProcedureType,
} from '../src/domain/procedures/procedure';
import { OPTION_FIELDS } from '../src/domain/procedures/procedureOptions';
import { applyPlan, planSave } from '../src/domain/procedures/procedurePlan';
import { buildCompanyData, createContext } from './builders';

/** The id defaults to `type`. Every option is off unless `fields` turns it on. */
export function buildProcedure<Type extends ProcedureType>(
  type: Type,
  date: IsoDate,
  fields: Partial<ProcedureOfType<Type>> = {},
): Procedure {
  return procedureSchema.parse({
    ...Object.fromEntries(OPTION_FIELDS.map(field => [field, false])),
    id: type,
    type,
    date,
    personName: '',
    ...fields,
  });
}

export const INSURED = {
  hasSocialInsurance: true,
  hasEmploymentInsurance: true,
};

export function buildFirstHire(date: IsoDate): Procedure {
  return buildProcedure('hire', date, { ...INSURED, isFirstEmployee: true });
}

export function buildLastSeparation(date: IsoDate): Procedure {
  return buildProcedure('separation', date, {
    ...INSURED,
    isLastEmployee: true,
  });
}

export function buildSecondHire(date: IsoDate): Procedure {
  return buildProcedure('hire', date, { ...INSURED, id: 'second' });
}

export const NOBODY = buildCompanyData({
  hasPaidDirector: false,
  hasWithholding: false,
  hasResidentTax: false,
});
export const DIRECTORS = buildCompanyData();
export const EMPLOYEES = buildCompanyData({ hasEmployees: true });

export const ACCEPTED = { updatesProfile: true };

export function saveProcedures(
  data: CompanyData,
  ...procedures: Procedure[]
): CompanyData {
  return procedures.reduce(
    (result, procedure) =>
      applyPlan(result, planSave(result, procedure), ACCEPTED, createContext()),
    data,
  );
}
