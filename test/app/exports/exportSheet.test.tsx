import { screen } from '@testing-library/react-native';
import { FILE_TIMEOUT_MS } from '../../../src/store/actions/shareTemporaryFile';
import { buildCompanyData } from '../../builders';
import { advanceClock, pressControl, runAndFlush } from '../../renderApp';
import { setSubscribed } from '../../reconcilerSetup';
import { BUY_LABEL, queryPaywall } from '../billing/billingFlows';
import { exportCsv, openExport } from './exportFlows';

const SHEET_TITLE = 'Export the checklist';
const FAILURE_TITLE = "The file couldn't be exported";

async function startHungRendering() {
  const services = await openExport();
  services.pdfRenderer.faults.setMode('hang');
  await pressControl('Export as PDF');
  return services;
}

test('a free user gets the Paywall instead of the sheet', async () => {
  await openExport(buildCompanyData(), { isPro: false });

  expect(queryPaywall()).toBeOnTheScreen();
  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
});

test('a purchase continues into the sheet', async () => {
  await openExport(buildCompanyData(), { isPro: false });

  await pressControl(BUY_LABEL);

  expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
});

test('an entitlement that expires while the sheet is open leads to the Paywall', async () => {
  const services = await openExport();
  await setSubscribed(services, false);

  await pressControl('Export as PDF');

  expect(queryPaywall()).toBeOnTheScreen();
  expect(services.fileSharing.sharedFiles).toEqual([]);
});

test('the sheet closes after sharing', async () => {
  await openExport();

  await pressControl('Export as PDF');

  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
});

test('a cancelled share leaves the sheet open without an error', async () => {
  const services = await openExport();
  services.fileSharing.result = 'cancelled';

  await pressControl('Export as PDF');

  expect(screen.getByText('Export as PDF')).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

test('a second press during rendering starts nothing', async () => {
  const { pdfRenderer } = await startHungRendering();

  await pressControl('Creating the PDF…');

  expect(pdfRenderer.faults.hungCallCount).toBe(1);
});

test('rendering that hangs times out', async () => {
  const services = await startHungRendering();

  await advanceClock(services, FILE_TIMEOUT_MS);

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('closing the sheet during rendering keeps the share sheet closed', async () => {
  const { pdfRenderer, fileSharing } = await startHungRendering();

  await pressControl('Close');
  await runAndFlush(() => pdfRenderer.faults.completeHungCalls());

  expect(fileSharing.sharedFiles).toEqual([]);
});

test('the time spent in the share sheet has no timeout', async () => {
  const services = await openExport();
  services.fileSharing.faults.setMode('hang', 'shareFile');
  await pressControl('Export as PDF');

  await advanceClock(services, 10 * FILE_TIMEOUT_MS);

  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

test.each(['writeTemporaryFile', 'shareFile'] as const)(
  'a failure of %s can be retried',
  async method => {
    const { fileSharing } = await openExport();
    fileSharing.faults.setMode('fail', method);
    await exportCsv();
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();

    fileSharing.faults.setMode('succeed');
    await pressControl('Try again');

    expect(fileSharing.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  },
);
