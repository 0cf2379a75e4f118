import type { IsoDate } from '../dates/isoDate';
import { getJapanDate } from '../dates/japanTime';
import {
  regenerateEvents,
  type GenerationContext,
} from '../events/regenerateEvents';
import { companySchema, getSetupDate, type Company } from './company';
import type { CompanyData } from './companyData';
import { applyProfileChanges } from './profileHistory';
import { getProfileChanges, type TaxProfile } from './taxProfile';

/** The fields that do not change over time. */
export type CompanyDetails = Pick<
  Company,
  'name' | 'incorporatedOn' | 'invoiceRegistrationNumber'
>;

export type CompanyInput = CompanyDetails & TaxProfile;

export interface CompanyEdit {
  details: Partial<CompanyDetails>;
  profileChanges: Partial<TaxProfile>;
  /** Null corrects the profile from the start. */
  effectiveFrom: IsoDate | null;
}

export function createCompany(
  id: string,
  input: CompanyInput,
  now: Date,
): Company {
  return companySchema.parse({
    ...input,
    id,
    createdAt: now.toISOString(),
    profileHistory: [],
    consumptionConfirmedOn: getJapanDate(now),
  });
}

/** The edit that turns `company` into `input` from the start. */
export function createCorrection(
  company: Company,
  input: CompanyInput,
): CompanyEdit {
  const { name, incorporatedOn, invoiceRegistrationNumber } = input;
  return {
    details: { name, incorporatedOn, invoiceRegistrationNumber },
    profileChanges: getProfileChanges(company, input),
    effectiveFrom: null,
  };
}

export function hasProfileChanges(edit: CompanyEdit): boolean {
  return Object.keys(edit.profileChanges).length > 0;
}

/** An edit that can change deadlines is shown to the user first, except on the day the company was added. */
export function needsReview(
  company: Company,
  edit: CompanyEdit,
  today: IsoDate,
): boolean {
  const { incorporatedOn = company.incorporatedOn } = edit.details;
  return (
    today !== getSetupDate(company) &&
    (hasProfileChanges(edit) || incorporatedOn !== company.incorporatedOn)
  );
}

export function applyCompanyEdit(
  data: CompanyData,
  { details, profileChanges, effectiveFrom }: CompanyEdit,
  context: GenerationContext,
): CompanyData {
  const company = companySchema.parse(
    applyProfileChanges(
      { ...data.company, ...details },
      profileChanges,
      effectiveFrom,
    ),
  );
  return regenerateEvents({ ...data, company }, context);
}
