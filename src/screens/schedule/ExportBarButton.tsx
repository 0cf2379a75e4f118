import type { CompanyData } from '../../domain/company/companyData';
import type { FiscalYear } from '../../domain/fiscalYears/fiscalYear';

export function ExportBarButton(_props: {
  companyData: CompanyData;
  year: FiscalYear;
}) {
  return null;
}
