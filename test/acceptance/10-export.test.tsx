import { exportCsv, listCsvRows, openExport } from '../app/exports/exportFlows';
import { buildCompanyData, getEvent, withEventFields } from '../builders';

const MEMO = '納付済, "控え"\n2行目';

async function exportCompanyWithMemo() {
  const companyData = buildCompanyData();
  const { id } = getEvent(companyData, 'corporate_final', '2026-04..2027-03');
  const services = await openExport(
    withEventFields(companyData, id, { memo: MEMO }),
  );
  await exportCsv();
  return services;
}

test('acceptance 10: the share sheet offers a CSV file named after the company and the year', async () => {
  const { fileSharing } = await exportCompanyWithMemo();

  expect(fileSharing.sharedFiles).toMatchObject([
    { fileName: 'Sample KK_FY Mar 2027.csv', mimeType: 'text/csv' },
  ]);
});

test("acceptance 10: the file has a header and one row for each of the year's 50 events", async () => {
  const services = await exportCompanyWithMemo();

  expect(listCsvRows(services)).toHaveLength(51);
});

test('acceptance 10: a row begins with title, due, status and memo', async () => {
  const services = await exportCompanyWithMemo();

  const rows = listCsvRows(services).map(row => row.slice(0, 4));
  expect(rows[0]).toEqual(['Title', 'Due', 'Status', 'Memo']);
  expect(rows).toContainEqual([
    'Corporate tax return',
    '2027-05-31',
    'Open',
    MEMO,
  ]);
});
