import { screen } from '@testing-library/react-native';
import {
  CHECK_TIMEOUT_MS,
  OPEN_TIMEOUT_MS,
} from '../../../src/store/actions/invoiceActions';
import {
  advanceClock,
  getButton,
  pressControl,
  renderHome,
} from '../../renderApp';
import {
  invoiceUrlMatcher,
  OPEN_APP,
  OPEN_STORE,
  openSheet,
  renderInstalledSheet,
  storeAppUrl,
} from './handoffSteps';

describe('offline and not installed', () => {
  async function renderOfflineSheet() {
    const services = await renderHome();
    services.connectivity.isOnline = false;
    await openSheet();
    return services;
  }

  test('asks for a connection instead of offering the store', async () => {
    await renderOfflineSheet();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: OPEN_STORE })).toBeNull();
  });

  test('checking again when online offers the store', async () => {
    const services = await renderOfflineSheet();
    services.connectivity.isOnline = true;

    await pressControl('Check again');

    expect(getButton(OPEN_STORE)).toBeOnTheScreen();
  });

  test('a connection check that hangs times out and offers the store', async () => {
    const services = await renderHome();
    services.connectivity.faults.setMode('hang');
    await openSheet();

    await advanceClock(services, CHECK_TIMEOUT_MS);

    expect(getButton(OPEN_STORE)).toBeOnTheScreen();
  });
});

describe('opening failed', () => {
  async function renderFailedSheet() {
    const services = await renderInstalledSheet();
    services.linkOpener.failingUrlPrefixes = ['kijitsu-invoice:'];
    await pressControl(OPEN_APP);
    return services;
  }

  test('says so', async () => {
    await renderFailedSheet();

    expect(screen.getByText("The app didn't open")).toBeOnTheScreen();
  });

  test('a retry opens the app', async () => {
    const { linkOpener } = await renderFailedSheet();
    linkOpener.failingUrlPrefixes = [];

    await pressControl('Try again');

    expect(linkOpener.openedUrls).toEqual([invoiceUrlMatcher]);
  });

  test('the store can be opened instead', async () => {
    const { linkOpener } = await renderFailedSheet();

    await pressControl(OPEN_STORE);

    expect(linkOpener.openedUrls).toEqual([storeAppUrl]);
  });

  test('an opening that hangs times out', async () => {
    const services = await renderInstalledSheet();
    services.linkOpener.faults.setMode('hang', 'openUrl');
    await pressControl(OPEN_APP);

    await advanceClock(services, OPEN_TIMEOUT_MS);

    expect(screen.getByText("The app didn't open")).toBeOnTheScreen();
  });
});
