import type { CompanyData } from '../../domain/company/companyData';
import { assertCompanyEditable } from '../access';
import { findCompanyData, type AppData } from '../appData';

/** Applies `update` to one company. Throws `ProRequiredError` if the company is read-only. */
export function updateCompanyData(
  data: AppData,
  companyId: string,
  update: (companyData: CompanyData) => CompanyData,
): AppData {
  const target = findCompanyData(data, companyId);
  if (!target) {
    throw new Error(`No company has companyId=${companyId}`);
  }
  assertCompanyEditable(data, companyId);
  const companies = data.companies.map(companyData =>
    companyData === target ? update(companyData) : companyData,
  );
  return { ...data, companies };
}
