import { pressControl, restartApp } from '../../renderApp';
import { exportCsv, openExport } from './exportFlows';

async function sharePdfOnAndroid() {
  const services = await openExport();
  services.platform = 'android';
  await pressControl('Export as PDF');
  return services;
}

test.each(['shared', 'cancelled'] as const)(
  'on iOS the file is removed once the share sheet reports %s',
  async result => {
    const { fileSharing } = await openExport();
    fileSharing.result = result;

    await pressControl('Export as PDF');

    expect(fileSharing.sharedFiles).toHaveLength(1);
    expect(fileSharing.temporaryFiles.size).toBe(0);
  },
);

test('on Android the file stays for the receiving app', async () => {
  const { fileSharing } = await sharePdfOnAndroid();

  expect(fileSharing.temporaryFiles.size).toBe(1);
});

test('on Android the file is removed before the next share', async () => {
  const { fileSharing } = await sharePdfOnAndroid();

  await pressControl('Export');
  await exportCsv();

  expect([...fileSharing.temporaryFiles.values()]).toMatchObject([
    { fileName: 'Sample KK_FY Mar 2027.csv' },
  ]);
});

test('on Android the file is removed at the next launch', async () => {
  const services = await sharePdfOnAndroid();

  await restartApp(services);

  expect(services.fileSharing.temporaryFiles.size).toBe(0);
});

test('a failed removal does not stop an export', async () => {
  const { fileSharing } = await openExport();
  fileSharing.faults.setMode('fail', 'removeTemporaryFiles');

  await pressControl('Export as PDF');

  expect(fileSharing.sharedFiles).toHaveLength(1);
});
