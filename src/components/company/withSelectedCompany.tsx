import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, type ComponentType } from 'react';
import type { CompanyData } from '../../domain/company/companyData';
import { useAppState } from '../../hooks/useAppStore';
import { selectCompanyData } from '../../store/selectors';

export interface SelectedCompanyProps {
  companyData: CompanyData;
}

/**
 * Makes a tab screen of `Content`. While the tab is hidden, it renders a change only after the
 * visible screen has. It draws nothing between deleting the last company and onboarding.
 */
export function withSelectedCompany(
  Content: ComponentType<SelectedCompanyProps>,
) {
  const MemoizedContent = memo(Content);
  return function SelectedCompanyScreen() {
    const latestData = useAppState(selectCompanyData);
    const deferredData = useDeferredValue(latestData);
    const companyData = useIsFocused() ? latestData : deferredData;
    return companyData ? <MemoizedContent companyData={companyData} /> : null;
  };
}
