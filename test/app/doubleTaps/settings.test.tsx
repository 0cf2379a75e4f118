import { screen } from '@testing-library/react-native';
import { en } from '../../../src/i18n/en';
import { buildCompanyData } from '../../builders';
import {
  createProServices,
  launchAndReconcile,
  renderProApp,
  setSubscribed,
} from '../../reconcilerSetup';
import {
  createTestServices,
  launchApp,
  pressControl,
  readSavedData,
} from '../../renderApp';
import { launchIntoSettings, pickBackup } from '../backup/backupFlows';
import {
  pressTwice,
  pressTwiceDuringWrite,
  runWhileHanging,
} from './doubleTapFlows';

test('saving a backup opens one share sheet', async () => {
  const { fileSharing } = await launchIntoSettings();

  await runWhileHanging(fileSharing.faults, 'shareFile', () =>
    pressTwice(new RegExp(`^${en.backup.save.title}`)),
  );

  expect(fileSharing.sharedFiles).toHaveLength(1);
});

test('restoring a backup opens one file picker', async () => {
  const { filePicker } = await launchIntoSettings();

  const pickCount = await runWhileHanging(filePicker.faults, 'pickFile', () =>
    pressTwice(/^Restore from a backup/),
  );

  expect(pickCount).toBe(1);
});

test('a confirmed restore is written once', async () => {
  const services = await launchIntoSettings();
  await pickBackup(services);
  services.storage.writes = [];

  await pressTwiceDuringWrite(services, 'Replace and restore');

  expect(services.storage.writes).toHaveLength(1);
});

test('continuing with the readable data replaces the store once', async () => {
  const services = await createTestServices({
    companies: [buildCompanyData()],
  });
  services.storage.entries.set('app', 'corrupt');
  await launchApp(services);
  await pressControl('Continue with what can be read');

  const writeCount = await runWhileHanging(
    services.storage.faults,
    'setMany',
    () => pressTwice('Continue'),
  );

  expect(writeCount).toBe(1);
});

test('restoring purchases asks the store once', async () => {
  const { billing } = await launchIntoSettings();

  const requestCount = await runWhileHanging(
    billing.faults,
    'restorePurchases',
    async () => {
      await pressControl(en.pro.restore);
      await pressControl(en.pro.restoring);
    },
  );

  expect(requestCount).toBe(1);
});

test('restoring purchases on the Paywall asks the store once', async () => {
  const { billing } = await launchIntoSettings();
  await pressControl(/^Upgrade to Pro/);

  const requestCount = await runWhileHanging(
    billing.faults,
    'restorePurchases',
    () => pressTwice(en.pro.restore),
  );

  expect(requestCount).toBe(1);
});

test('calendar sync is turned on once', async () => {
  const services = await createProServices();
  services.platform = 'android';
  await launchAndReconcile(services);
  await pressControl('Settings');

  await pressTwiceDuringWrite(services, /^Sync to calendar/, 'switch');

  expect(
    screen.getByRole('switch', { name: /^Sync to calendar/ }),
  ).toBeChecked();
  expect(services.calendar.calendars.size).toBe(1);
});

test('a default reminder is turned off once', async () => {
  const services = await renderProApp();
  await pressControl('Settings');

  await pressTwiceDuringWrite(services, 'D-7', 'checkbox');

  const { settings } = await readSavedData(services);
  expect(settings.reminderOffsets).toEqual([30, 14, 3, 1]);
});

test('the expiry notice is dismissed', async () => {
  const services = await renderProApp();
  await setSubscribed(services, false);

  await pressTwiceDuringWrite(services, en.pro.expiry.dismiss);

  expect(screen.queryByText(en.pro.expiry.title)).toBeNull();
});
