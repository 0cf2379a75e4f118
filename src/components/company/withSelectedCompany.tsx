import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState, type ComponentType } from 'react';
import type { CompanyData } from '../../domain/company/companyData';
import { useAppState } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectCompanyData } from '../../store/selectors';

export interface SelectedCompanyProps {
  companyData: CompanyData;
}

const HIDDEN_UPDATE_DELAY_MS = 300;

/** Follows `value` at once while the screen is visible. A hidden screen waits, so that the visible one paints first. */
function useValueWhenVisible<Value>(value: Value): Value {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [renderedValue, setRenderedValue] = useState(value);
  const isStale = renderedValue !== value;
  if (isFocused && isStale) {
    setRenderedValue(value);
  }
  useEffect(() => {
    // Not a transition: `SectionList` mixes old and new sections after an interrupted render.
    const updateValue = () => setRenderedValue(value);
    return isStale
      ? clock.setTimer(updateValue, HIDDEN_UPDATE_DELAY_MS)
      : undefined;
  }, [clock, isStale, value]);
  return renderedValue;
}

/** Makes a tab screen of `Content`. It draws nothing between deleting the last company and onboarding. */
export function withSelectedCompany<Props extends object>(
  Content: ComponentType<Props & SelectedCompanyProps>,
) {
  const MemoizedContent = memo(Content);
  return function SelectedCompanyScreen(props: Props) {
    const companyData = useValueWhenVisible(useAppState(selectCompanyData));
    return companyData ? (
      <MemoizedContent {...props} companyData={companyData} />
    ) : null;
  };
}
