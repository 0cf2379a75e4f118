import type { CompanyData } from '../../domain/company/companyData';
import type { FiscalYear } from '../../domain/fiscalYears/fiscalYear';
import { useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { switchYear } from '../../store/actions/selectionActions';
import { isYearLocked } from '../../store/selectors';
import { YearPickerStrip } from './YearPickerStrip';

interface YearStripProps {
  companyData: CompanyData;
  year: FiscalYear;
}

/** The year that Home, Schedule and Calendar share. A locked past year opens the Paywall. */
export function YearStrip({ companyData, year }: YearStripProps) {
  const store = useAppStore();
  const runAction = useRunAction();
  return (
    <YearPickerStrip
      years={companyData.fiscalYears}
      selectedYear={year}
      isLocked={option =>
        isYearLocked(store.state.getState(), companyData, option)
      }
      onChange={option =>
        runAction(() => switchYear(store, companyData, option))
      }
    />
  );
}
