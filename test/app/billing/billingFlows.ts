import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import { pressControl, readSavedData } from '../../renderApp';

export const BUY_LABEL = 'Start for ¥2,400 / year';

/** "Company 1" is the oldest. */
export function buildCompanies(companyCount: number) {
  return Array.from({ length: companyCount }, (_, index) =>
    buildCompanyData({
      id: `company-${index + 1}`,
      name: `Company ${index + 1}`,
    }),
  );
}

/** From Home. */
export async function openCompanyList(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Manage companies/);
}

/** From Home, as a free user. */
export async function openPaywall(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Upgrade to Pro/);
}

/** From Home. */
export async function selectCompany(name: string): Promise<void> {
  await pressControl(/^Switch company/);
  await pressControl(new RegExp(`^${name}`), 'radio');
}

export function queryPaywall() {
  return screen.queryByText('Kijitsu Pro');
}

export async function readIsPro(services: FakeServices): Promise<boolean> {
  return (await readSavedData(services)).device.entitlement?.isPro ?? false;
}
