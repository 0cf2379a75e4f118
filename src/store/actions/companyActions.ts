import {
  applyCompanyEdit,
  createCompany,
  type CompanyEdit,
  type CompanyInput,
} from '../../domain/company/companyEdit';
import type { TaxProfile } from '../../domain/company/taxProfile';
import { getJapanDate } from '../../domain/dates/japanTime';
import {
  FREE_COMPANY_LIMIT,
  PRO_COMPANY_LIMIT,
} from '../../domain/entitlement';
import { createCompanyData } from '../../domain/events/regenerateEvents';
import { getNearestYear } from '../../domain/fiscalYears/fiscalYear';
import { assertPro } from '../access';
import { findCompanyData, type AppData } from '../appData';
import type { AppStore } from '../appStore';
import { switchCompany } from './selectionActions';
import { updateCompanyData } from './updateCompanyData';

export function assertCanAddCompany(data: AppData): void {
  const companyCount = data.companies.length;
  if (companyCount >= FREE_COMPANY_LIMIT) {
    assertPro(data, 'companies');
  }
  if (companyCount >= PRO_COMPANY_LIMIT) {
    throw new Error(`companyCount=${companyCount} has reached the limit`);
  }
}

/** The form creates `companyId` when it opens, so a repeated submit adds nothing. */
export async function addCompany(
  store: AppStore,
  companyId: string,
  input: CompanyInput,
): Promise<void> {
  await store.commit((data, context) => {
    if (findCompanyData(data, companyId)) {
      return data;
    }
    assertCanAddCompany(data);
    const company = createCompany(companyId, input, context.now);
    const companies = [...data.companies, createCompanyData(company, context)];
    return { ...data, companies };
  });
  switchCompany(store, companyId);
}

export function editCompany(
  store: AppStore,
  companyId: string,
  edit: CompanyEdit,
): Promise<void> {
  return store.commit((data, context) =>
    updateCompanyData(data, companyId, companyData =>
      applyCompanyEdit(companyData, edit, context),
    ),
  );
}

/** Answers the yearly question on consumption tax. `profileChanges` apply from the current year's first day. */
export function confirmConsumptionSettings(
  store: AppStore,
  companyId: string,
  profileChanges: Partial<TaxProfile>,
): Promise<void> {
  return store.commit((data, context) =>
    updateCompanyData(data, companyId, companyData => {
      const today = getJapanDate(context.now);
      const company = { ...companyData.company, consumptionConfirmedOn: today };
      const { startDate } = getNearestYear(companyData.fiscalYears, today);
      return applyCompanyEdit(
        { ...companyData, company },
        { details: {}, profileChanges, effectiveFrom: startDate },
        context,
      );
    }),
  );
}

/** Also deletes the company's simulator runs, except the user's latest run, which stays viewable. */
export function deleteCompany(
  store: AppStore,
  companyId: string,
): Promise<void> {
  return store.commit(data => ({
    ...data,
    companies: data.companies.filter(({ company }) => company.id !== companyId),
    simulationRuns: data.simulationRuns.filter(
      run => run.companyId !== companyId || run === data.simulationRuns.at(-1),
    ),
  }));
}
