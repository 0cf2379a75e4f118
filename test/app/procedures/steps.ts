import { screen } from '@testing-library/react-native';
import type { CompanyData } from '../../../src/domain/company/companyData';
import type { IsoDate } from '../../../src/domain/dates/isoDate';
import { getMonth } from '../../../src/domain/dates/month';
import { formatDate } from '../../../src/i18n/dateText';
import { getTranslator } from '../../../src/i18n/i18n';
import {
  buildCompanyData,
  TODAY,
  type CompanyDataOptions,
} from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import { pressControl, renderApp } from '../../renderApp';

export const NOBODY_PAID = {
  hasPaidDirector: false,
  hasWithholding: false,
  hasResidentTax: false,
};

export async function openProceduresWith(
  companyData: CompanyData,
): Promise<FakeServices> {
  const services = await renderApp({ companies: [companyData] });
  await pressControl('Procedures', 'tab');
  return services;
}

/** By default the company has employees. */
export function openProcedures(
  options: CompanyDataOptions = {},
): Promise<FakeServices> {
  return openProceduresWith(
    buildCompanyData({ hasEmployees: true, ...options }),
  );
}

/** `shownDate` is in the month that the picker opens on. */
export async function pickDate(
  label: string,
  date: IsoDate,
  shownDate = TODAY,
): Promise<void> {
  await pressControl(new RegExp(`^${label},`));
  const offset = getMonth(date) - getMonth(shownDate);
  const direction = offset < 0 ? 'Previous' : 'Next';
  const monthCount = Math.abs(offset);
  for (let index = 0; index < Math.floor(monthCount / 12); index++) {
    await pressControl(`${direction} year`);
  }
  for (let index = 0; index < monthCount % 12; index++) {
    await pressControl(`${direction} month`);
  }
  const dateText = formatDate(getTranslator('en'), date, 'mediumWithYear');
  await pressControl(new RegExp(`^${dateText}`), 'radio');
}

/** The date and the title of each row in the form's live list. */
export function listFilings(): string[] {
  return screen
    .queryAllByRole('listitem')
    .map(row => String(row.props['aria-label']).split(', ', 2).join(', '));
}
