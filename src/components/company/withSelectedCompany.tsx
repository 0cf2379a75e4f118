import type { ComponentType } from 'react';
import type { CompanyData } from '../../domain/company/companyData';
import { useAppState } from '../../hooks/useAppStore';
import { selectCompanyData } from '../../store/selectors';

export interface SelectedCompanyProps {
  companyData: CompanyData;
}

/** Makes a tab screen of `Content`. It draws nothing in the one render between deleting the last company and onboarding. */
export function withSelectedCompany(
  Content: ComponentType<SelectedCompanyProps>,
) {
  return function SelectedCompanyScreen() {
    const companyData = useAppState(selectCompanyData);
    return companyData ? <Content companyData={companyData} /> : null;
  };
}
