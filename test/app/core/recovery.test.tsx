import { screen } from '@testing-library/react-native';
import { STORAGE_TIMEOUT_MS } from '../../../src/store/persistence/dataWriter';
import { buildCompanyData, TODAY } from '../../builders';
import {
  advanceClock,
  createTestServices,
  launchApp,
  pressControl,
  resumeOn,
} from '../../renderApp';

const LAST_YEAR_KEY = 'year:company-1:2025-04-01';

function createServicesWithDoneEvents() {
  return createTestServices({
    companies: [buildCompanyData({ doneBefore: TODAY })],
  });
}

async function launchWithRecord(key: string, value: string) {
  const services = await createServicesWithDoneEvents();
  services.storage.entries.set(key, value);
  const storedEntries = new Map(services.storage.entries);
  await launchApp(services);
  return { services, storedEntries };
}

test.each([
  ['root', '{'],
  ['app', '{}'],
  ['company:company-1', 'null'],
  [LAST_YEAR_KEY, '{"fiscalYear":'],
])(
  'a corrupt %s record shows the recovery screen and nothing is overwritten',
  async (key, value) => {
    const { services, storedEntries } = await launchWithRecord(key, value);

    await resumeOn(services, '2028-05-01');

    expect(
      screen.getByText("Some of your data can't be read"),
    ).toBeOnTheScreen();
    expect(services.storage.entries).toEqual(storedEntries);
  },
);

describe('continuing with one corrupt record among good ones', () => {
  async function continueWithCorruptYear() {
    const launch = await launchWithRecord(LAST_YEAR_KEY, 'corrupt');
    await pressControl('Continue with what can be read');
    await pressControl('Continue');
    return launch;
  }

  test('keeps the ticks of the good records', async () => {
    await continueWithCorruptYear();

    expect(screen.getByText('33/50')).toBeOnTheScreen();
  });

  test('keeps a copy of the corrupt record', async () => {
    const { services } = await continueWithCorruptYear();

    expect([...services.storage.entries.values()]).toContain('corrupt');
  });
});

test('data of a newer format asks for an update and offers no replacement', async () => {
  await launchWithRecord('root', '{"formatVersion":2}');

  expect(screen.getByText('Update Kijitsu to continue')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('a failed read can be retried', async () => {
  const services = await createServicesWithDoneEvents();
  services.storage.faults.setMode('fail');
  await launchApp(services);
  expect(screen.getByText("Your data couldn't be opened")).toBeOnTheScreen();

  services.storage.faults.setMode('succeed');
  await pressControl('Try again');

  expect(screen.getByText('33/50')).toBeOnTheScreen();
});

test('a read that hangs times out', async () => {
  const services = await createServicesWithDoneEvents();
  services.storage.faults.setMode('hang');
  await launchApp(services);

  await advanceClock(services, STORAGE_TIMEOUT_MS);

  expect(screen.getByText("Your data couldn't be opened")).toBeOnTheScreen();
});

test('a render error shows a recovery screen, and the data is intact afterwards', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const services = await createServicesWithDoneEvents();
  const { Gradient } = services.views;
  services.views.Gradient = () => {
    throw new Error('Injected render failure');
  };
  await launchApp(services);
  expect(screen.getByText("This screen couldn't be shown")).toBeOnTheScreen();
  consoleError.mockRestore();

  services.views.Gradient = Gradient;
  await pressControl('Reopen');

  expect(screen.getByText('33/50')).toBeOnTheScreen();
});
