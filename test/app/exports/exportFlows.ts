import Papa from 'papaparse';
import type { CompanyData } from '../../../src/domain/company/companyData';
import { buildCompanyData } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import { pressControl, renderApp, type AppOptions } from '../../renderApp';

/** Launches the app, by default with Pro, and presses Export on the Schedule. */
export async function openExport(
  companyData: CompanyData = buildCompanyData(),
  options: AppOptions = {},
): Promise<FakeServices> {
  const services = await renderApp({
    isPro: true,
    companies: [companyData],
    ...options,
  });
  await pressControl('Schedule', 'tab');
  await pressControl('Export');
  return services;
}

/** From the export sheet. */
export async function exportCsv(): Promise<void> {
  await pressControl(/^CSV/, 'radio');
  await pressControl('Export as CSV');
}

export function getSharedContent({ fileSharing }: FakeServices): string {
  return fileSharing.sharedFiles.at(-1)?.content ?? '';
}

/** The header row comes first. */
export function listCsvRows(services: FakeServices): string[][] {
  return Papa.parse<string[]>(getSharedContent(services)).data;
}
