import type { CompanyData } from '../../src/domain/company/companyData';
import { addDays, type IsoDate } from '../../src/domain/dates/isoDate';
import { buildCompanyData } from '../../test/builders';

const DAYS_IN_YEAR = 365;

/** A company with employees in its second year of use, with a new hire and about one overdue payment. */
export function buildSampleCompany(
  today: IsoDate,
  name = 'サンプル株式会社',
): CompanyData {
  return buildCompanyData({
    today,
    name,
    setupDate: addDays(today, -2 * DAYS_IN_YEAR),
    doneBefore: addDays(today, -7),
    hasEmployees: true,
    consumptionInterims: 1,
    procedures: [
      {
        id: 'bonus-1',
        type: 'bonus',
        date: addDays(today, -32),
        personName: '',
        isPaid: true,
      },
      {
        id: 'hire-1',
        type: 'hire',
        date: addDays(today, -3),
        personName: '佐藤さん',
        hasSocialInsurance: true,
        hasDependants: false,
        hasEmploymentInsurance: true,
        isFirstEmployee: false,
      },
    ],
  });
}

const CLIENT_PROFILES = [
  { name: '合同会社みなと企画', yearEndMonth: 12, withholdingSpecial: true },
  { name: '株式会社あおば製作所', yearEndMonth: 9, consumptionInterims: 3 },
  { name: '有限会社こもれび商店', yearEndMonth: 6, hasLabourInstalments: true },
  { name: '株式会社つばさ設計', yearEndMonth: 11, hasFilingExtension: true },
  { name: '株式会社ひなた運送', yearEndMonth: 3, consumptionInterims: 11 },
] as const;

/** Companies with employees that have used the app for `yearCount` years and are up to date. */
export function buildClientCompanies(
  today: IsoDate,
  companyCount: number,
  yearCount: number,
): CompanyData[] {
  return CLIENT_PROFILES.slice(0, companyCount).map((profile, index) =>
    buildCompanyData({
      ...profile,
      id: `client-${index + 1}`,
      today,
      setupDate: addDays(today, -(yearCount - 1) * DAYS_IN_YEAR),
      doneBefore: today,
      hasEmployees: true,
    }),
  );
}
