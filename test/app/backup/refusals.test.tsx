import { screen } from '@testing-library/react-native';
import type { Procedure } from '../../../src/domain/procedures/procedure';
import { FILE_TIMEOUT_MS } from '../../../src/store/actions/shareTemporaryFile';
import { buildCompanyData, TODAY } from '../../builders';
import { advanceClock, pressControl, runAndFlush } from '../../renderApp';
import {
  buildBackupText,
  launchIntoSettings,
  pickBackup,
  restoreBackupText,
} from './backupFlows';

const TEXT = buildBackupText();
const UNREADABLE_TITLE = "This file couldn't be read";

async function startHungRead() {
  const services = await launchIntoSettings();
  services.filePicker.faults.setMode('hang', 'readText');
  await pickBackup(services);
  return services;
}

test.each([
  ['This file is empty', ''],
  ['This file is cut off or damaged', TEXT.slice(0, 2000)],
  ["This isn't a Kijitsu backup", '{"version":1,"notes":[]}'],
  [
    'This backup is from a newer version',
    TEXT.replace('"formatVersion":1', '"formatVersion":2'),
  ],
  [
    'This backup has invalid records',
    TEXT.replace('"yearEndMonth":3', '"yearEndMonth":13'),
  ],
])('"%s" is shown and nothing changes', async (title, content) => {
  const services = await launchIntoSettings();
  const storedEntries = new Map(services.storage.entries);

  await pickBackup(services, content);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(services.storage.entries).toEqual(storedEntries);
});

test('a file over 50 MB is refused without being read', async () => {
  const services = await launchIntoSettings();

  await pickBackup(services, TEXT, 50_000_001);

  expect(screen.getByText('This file is over 50 MB')).toBeOnTheScreen();
  expect(services.filePicker.readCount).toBe(0);
});

test('a backup whose records could not be read back from the storage is refused', async () => {
  const services = await launchIntoSettings();
  const storedEntries = new Map(services.storage.entries);
  const procedures = Array.from({ length: 1200 }, (_, index): Procedure => ({
    id: `change-${index}`,
    type: 'dependant_change',
    date: TODAY,
    personName: '',
  }));
  const companyData = buildCompanyData({ procedures });
  const memo = 'あ'.repeat(500);
  const events = companyData.events.map(event => ({ ...event, memo }));

  await restoreBackupText(
    services,
    buildBackupText({ companies: [{ ...companyData, events }] }),
  );

  expect(
    screen.getByText('This backup has too many records'),
  ).toBeOnTheScreen();
  expect(services.storage.entries).toEqual(storedEntries);
});

test.each(['pickFile', 'readText'] as const)(
  'a failure of %s is reported',
  async method => {
    const services = await launchIntoSettings();
    services.filePicker.faults.setMode('fail', method);

    await pickBackup(services);

    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  },
);

test('a read that hangs shows progress and times out', async () => {
  const services = await startHungRead();
  expect(screen.getByText('Checking the file…')).toBeOnTheScreen();

  await advanceClock(services, FILE_TIMEOUT_MS);

  expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
});

test('a read that finishes after Cancel does not reopen the sheet', async () => {
  const { filePicker } = await startHungRead();

  await pressControl('Cancel');
  await runAndFlush(() => filePicker.faults.completeHungCalls());

  expect(screen.queryByText('Restored KK')).toBeNull();
});

test('cancelling the picker opens no sheet', async () => {
  await launchIntoSettings();

  await pressControl(/^Restore from a backup/);

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('another file can be chosen after a refusal', async () => {
  const services = await launchIntoSettings();
  await pickBackup(services, '');

  services.filePicker.file = { content: TEXT };
  await pressControl('Choose another file');

  expect(screen.getByText('Restored KK')).toBeOnTheScreen();
});
