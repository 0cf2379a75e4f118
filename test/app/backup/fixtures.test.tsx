import { screen } from '@testing-library/react-native';
import backupV1 from '../../fixtures/backup-v1.json';
import storageV1 from '../../fixtures/storage-v1.json';
import {
  createTestServices,
  launchApp,
  pressControl,
  readSavedData,
} from '../../renderApp';
import { restoreBackupText } from './backupFlows';

// The fixtures stand for data on users' phones. Never regenerate them: add one for each new format.

async function openStoredData() {
  const services = await createTestServices();
  services.billing.isSubscribed = true;
  services.storage.entries = new Map(Object.entries(storageV1));
  await launchApp(services);
  return services;
}

async function openBackupFile() {
  const services = await createTestServices();
  services.billing.isSubscribed = true;
  await launchApp(services);
  await restoreBackupText(services, JSON.stringify(backupV1));
  return services;
}

describe.each([
  ['stored data of format 1', openStoredData],
  ['a backup file of format 1', openBackupFile],
])('%s', (_, openFixture) => {
  test('opens Home with its company and its tick', async () => {
    await openFixture();

    expect(screen.getByText('髙橋&𠮷田合同会社')).toBeOnTheScreen();
    expect(screen.getByText('1/10')).toBeOnTheScreen();
  });

  test('shows the memo and the completed steps', async () => {
    await openFixture();

    await pressControl(/^Final returns, Corporate, Corporate tax/);

    expect(screen.getByDisplayValue('納付済, "控え"\n2行目')).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', { name: /^Have the shareholders/ }),
    ).toBeChecked();
  });

  test('lists the procedure whose date is outside every fiscal year', async () => {
    await openFixture();

    await pressControl('Procedures', 'tab');

    expect(
      screen.getByRole('button', { name: /事務所の契約更新/ }),
    ).toBeOnTheScreen();
  });

  test('lists the simulator run', async () => {
    await openFixture();

    await pressControl('Simulator', 'tab');

    expect(screen.getByText('¥3,895,700')).toBeOnTheScreen();
  });

  test('keeps the settings, the profile history and the removed event', async () => {
    const services = await openFixture();

    expect(await readSavedData(services)).toMatchObject({
      settings: { notifyHour: 8, reminderOffsets: [14, 3] },
      companies: [
        {
          company: {
            consumptionStatus: 'exempt',
            invoiceRegistrationNumber: 'T7000012050002',
            profileHistory: [
              { consumptionStatus: 'taxable', validUntil: '2027-03-31' },
            ],
          },
          procedures: [{ personName: '佐藤さん' }, { date: '2029-09-30' }],
          removedEvents: [{ memo: '免税に戻るか確認' }],
        },
      ],
    });
  });
});
