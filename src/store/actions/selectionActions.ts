import type { CompanyData } from '../../domain/company/companyData';
import { isPastYear } from '../../domain/events/eventQueries';
import {
  getNearestYear,
  type FiscalYear,
} from '../../domain/fiscalYears/fiscalYear';
import { assertPro } from '../access';
import type { AppStore } from '../appStore';
import { assignDeviceData } from './settingsActions';

export function switchCompany(store: AppStore, companyId: string): void {
  store.state.setState({
    selectedCompanyId: companyId,
    selectedYearId: null,
    isAllCompaniesSelected: false,
  });
  // If the write fails, the next launch only opens on another company.
  store
    .commit(data => assignDeviceData(data, { lastCompanyId: companyId }))
    .catch(() => {});
}

export function switchToAllCompanies(store: AppStore): void {
  store.state.setState({ isAllCompaniesSelected: true, selectedYearId: null });
}

/** Throws `ProRequiredError` for a past year without Pro. */
export function switchYear(
  store: AppStore,
  companyData: CompanyData,
  year: FiscalYear,
): void {
  const { data, today } = store.state.getState();
  if (isPastYear(companyData, year, today)) {
    assertPro(data, 'pastYears');
  }
  // A null selection follows the current year across a rollover.
  const isCurrent = year === getNearestYear(companyData.fiscalYears, today);
  store.state.setState({ selectedYearId: isCurrent ? null : year.id });
}

export function switchToCurrentYear(store: AppStore): void {
  store.state.setState({ selectedYearId: null });
}
