import type { CompanyData } from '../domain/company/companyData';
import { findProcedure, isPastYear } from '../domain/events/eventQueries';
import type { TaxEvent } from '../domain/events/taxEvent';
import {
  getNearestYear,
  type FiscalYear,
} from '../domain/fiscalYears/fiscalYear';
import type { Language } from '../domain/language';
import type { Procedure } from '../domain/procedures/procedure';
import { isPro } from './access';
import { findCompanyData, type AppData } from './appData';
import type { AppState } from './appStore';

export function selectLanguage(state: AppState): Language {
  return state.data.settings.language ?? state.deviceLanguage;
}

export function selectIsPro(state: AppState): boolean {
  return isPro(state.data);
}

/** The selected company, or the oldest. Undefined only when there is no company. */
export function selectCompanyData(state: AppState): CompanyData | undefined {
  return (
    findCompanyData(state.data, state.selectedCompanyId) ??
    state.data.companies[0]
  );
}

export function selectIsAllCompanies(state: AppState): boolean {
  return state.isAllCompaniesSelected && state.data.companies.length > 1;
}

export function isYearLocked(
  state: AppState,
  companyData: CompanyData,
  year: FiscalYear,
): boolean {
  return !isPro(state.data) && isPastYear(companyData, year, state.today);
}

/** The selected year of `companyData` while the user may browse it, otherwise its current year. */
export function selectYear(
  state: AppState,
  companyData: CompanyData,
): FiscalYear {
  const { fiscalYears } = companyData;
  const year = fiscalYears.find(({ id }) => id === state.selectedYearId);
  return year && !isYearLocked(state, companyData, year)
    ? year
    : getNearestYear(fiscalYears, state.today);
}

export function findEvent(
  data: AppData,
  eventId: string,
): TaxEvent | undefined {
  for (const { events } of data.companies) {
    const event = events.find(({ id }) => id === eventId);
    if (event) {
      return event;
    }
  }
  return undefined;
}

export function selectEventProcedure(
  state: AppState,
  event: TaxEvent,
): Procedure | undefined {
  const companyData = findCompanyData(state.data, event.companyId);
  return companyData && findProcedure(companyData, event);
}
