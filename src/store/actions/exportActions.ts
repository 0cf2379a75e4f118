import type { CompanyData } from '../../domain/company/companyData';
import { buildChecklistCsv } from '../../domain/exports/buildChecklistCsv';
import { buildChecklistHtml } from '../../domain/exports/buildChecklistHtml';
import { buildFileName } from '../../domain/exports/buildFileName';
import type { FiscalYear } from '../../domain/fiscalYears/fiscalYear';
import {
  buildChecklistDocument,
  listChecklistRows,
} from '../../i18n/checklistText';
import { formatYearName } from '../../i18n/dateText';
import { getTranslator } from '../../i18n/i18n';
import type { ShareResult } from '../../services/FileSharing';
import { assertPro } from '../access';
import type { AppStore } from '../appStore';
import { selectLanguage } from '../selectors';
import { shareTemporaryFile } from './shareTemporaryFile';

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

interface ExportRequest {
  companyData: CompanyData;
  year: FiscalYear;
  format: ExportFormat;
}

export function assertCanExport(store: AppStore): void {
  assertPro(store.state.getState().data, 'export');
}

function createExportFile(
  store: AppStore,
  { companyData, year, format }: ExportRequest,
): Promise<string> {
  const { pdfRenderer, fileSharing } = store.services;
  const state = store.state.getState();
  const t = getTranslator(selectLanguage(state));
  const fileName = buildFileName(
    [companyData.company.name, formatYearName(t, year)],
    format,
  );
  if (format === 'pdf') {
    const checklist = buildChecklistDocument(t, companyData, year, state.today);
    return pdfRenderer.renderPdf(buildChecklistHtml(checklist), fileName);
  }
  const csv = buildChecklistCsv(
    t('exports.columns', { returnObjects: true }),
    listChecklistRows(t, companyData, year),
  );
  return fileSharing.writeTemporaryFile(fileName, csv);
}

/** Offers the checklist of the year's own events in the share sheet, unless `signal` aborts first. */
export async function exportChecklist(
  store: AppStore,
  request: ExportRequest,
  signal: AbortSignal,
): Promise<ShareResult> {
  assertCanExport(store);
  return shareTemporaryFile(store.services, {
    mimeType: MIME_TYPES[request.format],
    createFile: () => createExportFile(store, request),
    signal,
  });
}
