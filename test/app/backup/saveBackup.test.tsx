import { screen } from '@testing-library/react-native';
import { FILE_TIMEOUT_MS } from '../../../src/store/actions/shareTemporaryFile';
import { advanceClock, pressControl, restartApp } from '../../renderApp';
import { getSharedContent } from '../exports/exportFlows';
import { launchIntoSettings } from './backupFlows';

const SAVE_LABEL = /^Save a backup/;
const NO_BACKUP_TEXT = /^None yet/;

test('a free user shares a dated JSON file', async () => {
  const { fileSharing } = await launchIntoSettings();

  await pressControl(SAVE_LABEL);

  expect(fileSharing.sharedFiles).toMatchObject([
    {
      fileName: 'kijitsu-backup-2027-01-11.json',
      mimeType: 'application/json',
    },
  ]);
});

test('the file carries no entitlement, calendar id or notification id', async () => {
  const services = await launchIntoSettings({
    isPro: true,
    device: { appCalendarId: 'calendar-1' },
  });

  await pressControl(SAVE_LABEL);

  const content = getSharedContent(services);
  expect(content).toContain('Sample KK');
  expect(content).not.toMatch(/isPro"|entitlement|calendar-1|notificationId/);
});

test('the date of the last backup survives a restart', async () => {
  const services = await launchIntoSettings();
  await pressControl(SAVE_LABEL);

  await restartApp(services);
  await pressControl('Settings');

  expect(screen.getByText('Last backup: 11 January 2027')).toBeOnTheScreen();
});

test('a cancelled share records no date and shows no message', async () => {
  const { fileSharing } = await launchIntoSettings();
  fileSharing.result = 'cancelled';

  await pressControl(SAVE_LABEL);

  expect(screen.getByText(NO_BACKUP_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(/Backup exported|couldn't be saved/)).toBeNull();
});

test('a write that hangs shows progress, then an error, and records no date', async () => {
  const services = await launchIntoSettings();
  services.fileSharing.faults.setMode('hang', 'writeTemporaryFile');
  await pressControl(SAVE_LABEL);
  expect(screen.getByText('Creating the file…')).toBeOnTheScreen();

  await advanceClock(services, FILE_TIMEOUT_MS);

  expect(screen.getByText(/^That couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByText(NO_BACKUP_TEXT)).toBeOnTheScreen();
});

test('a backup succeeds although the storage rejects writes', async () => {
  const { storage } = await launchIntoSettings();
  storage.faults.setMode('fail', 'setMany');

  await pressControl(SAVE_LABEL);

  expect(screen.getByText(/^Backup exported/)).toBeOnTheScreen();
});
