import { screen } from '@testing-library/react-native';
import { buildSampleCompany } from '../../../dev/scenarios/sampleCompanies';
import { RECONCILE_DELAY_MS } from '../../../src/store/reconcilers/startReconcilers';
import { buildCompanyData, TODAY } from '../../builders';
import {
  advanceClock,
  createTestServices,
  launchApp,
  pressControl,
  readCompanyNames,
  readSavedData,
  renderApp,
} from '../../renderApp';
import { buildCompanies, selectCompany } from '../billing/billingFlows';
import {
  buildBackupText,
  launchIntoSettings,
  pickBackup,
  restoreBackupText,
} from './backupFlows';

function getSwitcher(name: string) {
  return screen.getByRole('button', { name: `Switch company: ${name}` });
}

test('the sheet shows what the file holds and what it replaces', async () => {
  const services = await launchIntoSettings();

  await pickBackup(
    services,
    buildBackupText({ companies: [buildSampleCompany(TODAY)] }),
  );

  for (const text of [
    'Backup of 10 January 2027',
    'サンプル株式会社',
    '191 done · 0 memos · 2 procedures',
    'To be replaced on this phone',
    '0 done · 0 memos · 0 procedures',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Cancel changes nothing', async () => {
  const services = await launchIntoSettings();
  await pickBackup(services);

  await pressControl('Cancel');

  expect(await readCompanyNames(services)).toEqual(['Sample KK']);
});

test('the records are replaced in one write, from one read of the file', async () => {
  const services = await launchIntoSettings();
  services.storage.writes = [];

  await restoreBackupText(services);

  expect(await readCompanyNames(services)).toEqual(['Restored KK']);
  expect(services.storage.writes).toHaveLength(1);
  expect(services.filePicker.readCount).toBe(1);
});

test('a failed write keeps the old records and can be retried', async () => {
  const services = await launchIntoSettings();
  services.storage.faults.setMode('fail', 'setMany');
  await restoreBackupText(services);
  expect(screen.getByText(/^That couldn't be saved/)).toBeOnTheScreen();
  expect(await readCompanyNames(services)).toEqual(['Sample KK']);

  services.storage.faults.setMode('succeed');
  await pressControl('Replace and restore');

  expect(await readCompanyNames(services)).toEqual(['Restored KK']);
});

test('the sheet stays open while the write is pending', async () => {
  const services = await launchIntoSettings();
  services.storage.faults.setMode('hang', 'setMany');
  await restoreBackupText(services);

  await pressControl('Close');

  expect(
    screen.getByRole('button', { name: 'Replace and restore' }),
  ).toBeBusy();
});

test("this phone's entitlement and spent simulator run are kept", async () => {
  const services = await launchIntoSettings({
    isPro: true,
    device: { lastSimulationOn: '2027-01-05' },
  });

  await restoreBackupText(services);

  expect((await readSavedData(services)).device).toMatchObject({
    entitlement: { isPro: true },
    lastSimulationOn: '2027-01-05',
  });
});

test('an old backup gains the fiscal years up to today', async () => {
  const services = await renderApp({ today: '2030-06-01' });

  await restoreBackupText(services);

  const { companies } = await readSavedData(services);
  expect(companies[0]?.fiscalYears.at(-1)?.endDate).toBe('2032-03-31');
});

test('the confirmation is in the restored language', async () => {
  const services = await launchIntoSettings();

  await restoreBackupText(
    services,
    buildBackupText({ settings: { language: 'ja' } }),
  );

  expect(screen.getByText('バックアップから復元しました')).toBeOnTheScreen();
});

test('onboarding restores and opens Home', async () => {
  const services = await renderApp();

  await restoreBackupText(services);

  expect(getSwitcher('Restored KK')).toBeOnTheScreen();
});

test('companies over the free limit come back read-only', async () => {
  const services = await renderApp();
  await restoreBackupText(
    services,
    buildBackupText({ isPro: true, companies: buildCompanies(2) }),
  );

  await selectCompany('Company 2');

  expect(screen.getByText(/^The free plan edits only/)).toBeOnTheScreen();
});

test('the recovery screen restores, and keeps a copy of the corrupt record', async () => {
  const services = await createTestServices({
    companies: [buildCompanyData()],
  });
  services.storage.entries.set('company:company-1', 'corrupt');
  await launchApp(services);

  await restoreBackupText(services);

  expect(getSwitcher('Restored KK')).toBeOnTheScreen();
  expect([...services.storage.entries.values()]).toContain('corrupt');
});

test('calendar sync stays off on a phone where it was never turned on', async () => {
  const services = await launchIntoSettings({ isPro: true });
  await pickBackup(
    services,
    buildBackupText({ settings: { calendarSync: true } }),
  );
  expect(screen.getByText(/^Turn calendar sync on again/)).toBeOnTheScreen();

  await pressControl('Replace and restore');

  expect((await readSavedData(services)).settings.calendarSync).toBe(false);
});

describe('on a phone with reminders and calendar sync', () => {
  async function restoreAndReconcile() {
    const services = await createTestServices({
      isPro: true,
      companies: [buildCompanyData()],
      settings: { calendarSync: true },
    });
    services.reminders.permissionState = 'granted';
    services.calendar.permissionState = 'granted';
    await launchApp(services);
    await advanceClock(services, RECONCILE_DELAY_MS);
    await pressControl('Settings');
    await restoreBackupText(services);
    await advanceClock(services, RECONCILE_DELAY_MS);
    return services;
  }

  test('the reminders are rebuilt', async () => {
    const { reminders } = await restoreAndReconcile();

    const companyIds = reminders
      .getPendingNotifications()
      .flatMap(notification => notification.reminders)
      .map(({ eventId }) => eventId.split(':')[0]);
    expect(new Set(companyIds)).toEqual(new Set(['restored']));
  });

  test('the calendar entries are rebuilt', async () => {
    const { calendar } = await restoreAndReconcile();

    const isRestored = [...calendar.calendars.values()]
      .flatMap(({ entries }) => [...entries.values()])
      .map(({ url }) => url.includes('restored'));
    expect(new Set(isRestored)).toEqual(new Set([true]));
  });
});
