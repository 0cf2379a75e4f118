import { buildSampleCompany } from '../../../dev/scenarios/sampleCompanies';
import {
  buildCompanyData,
  createInstant,
  getEvent,
  TODAY,
  withEventFields,
} from '../../builders';
import { pressControl, renderApp } from '../../renderApp';
import {
  exportCsv,
  getSharedContent,
  listCsvRows,
  openExport,
} from './exportFlows';

test('a done row has its period, category, original due date and done date in Japan', async () => {
  const companyData = buildCompanyData();
  const { id } = getEvent(companyData, 'withholding_monthly', '2026-12');
  const doneAt = createInstant('2027-01-08', '00:30').toISOString();
  const services = await openExport(
    withEventFields(companyData, id, { status: 'done', doneAt }),
  );

  await exportCsv();

  expect(listCsvRows(services).map(row => row.join())).toContain(
    'Withholding tax payment,2027-01-12,Done,,Dec,Withholding,2027-01-10,2027-01-08',
  );
});

test("a procedure's row names its person", async () => {
  const services = await openExport(buildSampleCompany(TODAY));

  await exportCsv();

  expect(listCsvRows(services).map(([title]) => title)).toContain(
    'Social insurance enrolment (佐藤さん)',
  );
});

test('the file follows the language', async () => {
  const companies = [buildCompanyData()];
  const services = await renderApp({ isPro: true, language: 'ja', companies });
  await pressControl('年間予定', 'tab');
  await pressControl('書き出す');

  await pressControl(/^CSV/, 'radio');
  await pressControl('CSVを書き出す');

  expect(listCsvRows(services)[0]?.join()).toBe(
    '件名,期限,状態,メモ,対象期間,区分,本来の期限,完了日',
  );
});

test('the selected year is exported whole, whatever the filter', async () => {
  const services = await renderApp({
    isPro: true,
    companies: [buildCompanyData()],
  });
  await pressControl('Schedule', 'tab');
  await pressControl(/^Switch fiscal year/);
  await pressControl(/^FY Mar 2028/, 'radio');
  await pressControl(/^Done/, 'radio');
  await pressControl('Export');

  await exportCsv();

  expect(getSharedContent(services)).toContain(
    'Corporate tax return,2028-05-31',
  );
});

test('a slash in the company name is replaced in the name of the PDF', async () => {
  const { fileSharing } = await openExport(buildCompanyData({ name: 'A/B' }));

  await pressControl('Export as PDF');

  expect(fileSharing.sharedFiles).toMatchObject([
    { fileName: 'A_B_FY Mar 2027.pdf', mimeType: 'application/pdf' },
  ]);
});

test('the PDF holds the company, year, progress, months, statuses, steps and memos', async () => {
  const companyData = buildSampleCompany(TODAY, '髙橋&𠮷田<b>合同会社');
  const { id } = getEvent(companyData, 'corporate_final', '2026-04..2027-03');
  const services = await openExport(
    withEventFields(companyData, id, { memo: '<控え>', completedSteps: [4] }),
  );

  await pressControl('Export as PDF');

  for (const expected of [
    '<h1>髙橋&amp;𠮷田&lt;b&gt;合同会社</h1>',
    'FY Mar 2027 (1 Apr 2026 – 31 Mar 2027)',
    '35/55 done',
    '<h2>May 2027</h2>',
    'Done 10 Apr 2026',
    'Overdue',
    '<span class="box checked"></span>File through e-Tax or on paper',
    '&lt;控え&gt;',
  ]) {
    expect(getSharedContent(services)).toContain(expected);
  }
});
