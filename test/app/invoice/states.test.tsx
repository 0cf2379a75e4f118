import { screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../../src/components/invoice/useInvoiceAppStatus';
import { CHECK_TIMEOUT_MS } from '../../../src/store/actions/invoiceActions';
import { buildCompanyData } from '../../builders';
import {
  advanceClock,
  createTestServices,
  getButton,
  launchApp,
  pressControl,
  renderHome,
  runAndFlush,
} from '../../renderApp';
import {
  invoiceUrlMatcher,
  OPEN_APP,
  OPEN_STORE,
  openSheet,
  querySheet,
  renderInstalledSheet,
  returnToApp,
  storeAppUrl,
  webUrl,
} from './handoffSteps';

describe('checking', () => {
  async function renderHungCheck() {
    const services = await renderHome();
    services.linkOpener.installInvoiceApp();
    services.linkOpener.faults.setMode('hang', 'canOpenUrl');
    await openSheet();
    return services;
  }

  test('shows a busy button', async () => {
    await renderHungCheck();

    expect(getButton('Looking for the app')).toBeBusy();
  });

  test('a check that hangs times out', async () => {
    const services = await renderHungCheck();

    await advanceClock(services, CHECK_TIMEOUT_MS);

    expect(screen.getByText("Couldn't check for the app")).toBeOnTheScreen();
  });

  test('after the timeout the app can still be opened', async () => {
    const services = await renderHungCheck();
    await advanceClock(services, CHECK_TIMEOUT_MS);

    await pressControl(OPEN_APP);

    expect(services.linkOpener.openedUrls).toEqual([invoiceUrlMatcher]);
  });

  test('the timeout of an earlier check does not replace a later result', async () => {
    const services = await renderHungCheck();
    services.linkOpener.faults.setMode('succeed');
    await returnToApp(services);

    await advanceClock(services, CHECK_TIMEOUT_MS);

    expect(screen.queryByText("Couldn't check for the app")).toBeNull();
  });

  test('a failed check offers the store too', async () => {
    const services = await renderHome();
    services.linkOpener.faults.setMode('fail', 'canOpenUrl');
    await openSheet();

    await pressControl(OPEN_STORE);

    expect(services.linkOpener.openedUrls).toEqual([storeAppUrl]);
  });
});

describe('installed', () => {
  test('cancelling opens nothing', async () => {
    const services = await renderInstalledSheet();

    await pressControl('Cancel');

    expect(querySheet()).toBeNull();
    expect(services.linkOpener.openedUrls).toEqual([]);
  });

  test('confirming opens the app and closes the sheet', async () => {
    const services = await renderInstalledSheet();

    await pressControl(OPEN_APP);

    expect(services.linkOpener.openedUrls).toEqual([invoiceUrlMatcher]);
    expect(querySheet()).toBeNull();
  });

  test('the app opens offline', async () => {
    const services = await renderHome();
    services.linkOpener.installInvoiceApp();
    services.connectivity.isOnline = false;
    await openSheet();

    await pressControl(OPEN_APP);

    expect(services.linkOpener.openedUrls).toEqual([invoiceUrlMatcher]);
  });

  test('a double tap opens the app once', async () => {
    const { linkOpener } = await renderInstalledSheet();
    linkOpener.faults.setMode('hang', 'openUrl');

    await pressControl(OPEN_APP);
    await pressControl(OPEN_APP);
    await runAndFlush(() => linkOpener.faults.completeHungCalls());

    expect(linkOpener.openedUrls).toHaveLength(1);
  });
});

describe('not installed', () => {
  async function renderMissingSheet() {
    const services = await renderHome();
    await openSheet();
    return services;
  }

  test('says what the app does', async () => {
    await renderMissingSheet();

    expect(screen.getByText('Invoices on your phone')).toBeOnTheScreen();
  });

  test('opens the store app with a link that has no company data', async () => {
    const { linkOpener } = await renderMissingSheet();

    await pressControl(OPEN_STORE);

    expect(linkOpener.openedUrls).toEqual([storeAppUrl]);
  });

  test('opens Google Play on Android', async () => {
    const services = await createTestServices({
      companies: [buildCompanyData()],
    });
    await launchApp({ ...services, platform: 'android' });
    await openSheet();

    await pressControl('View on Google Play');

    expect(services.linkOpener.openedUrls).toEqual([
      'market://details?id=jp.kijitsu.invoice',
    ]);
  });

  test('opens the web page if the store app fails', async () => {
    const { linkOpener } = await renderMissingSheet();
    linkOpener.failingUrlPrefixes = [storeAppUrl];

    await pressControl(OPEN_STORE);

    expect(linkOpener.openedUrls).toEqual([webUrl]);
  });

  test('says what to search for if the web page fails too', async () => {
    const { linkOpener } = await renderMissingSheet();
    linkOpener.faults.setMode('fail', 'openUrl');

    await pressControl(OPEN_STORE);

    expect(
      screen.getByText(/search the App Store for “キジツ 請求書”/),
    ).toBeOnTheScreen();
  });

  test('a double tap opens the store once', async () => {
    const { linkOpener } = await renderMissingSheet();

    await pressControl(OPEN_STORE);
    await pressControl(OPEN_STORE);

    expect(linkOpener.openedUrls).toHaveLength(1);
  });

  test('back from the store without the app, the store can be opened again', async () => {
    const services = await renderMissingSheet();
    await pressControl(OPEN_STORE);
    await advanceClock(services, 5000);
    await returnToApp(services);

    await pressControl(OPEN_STORE);

    expect(services.linkOpener.openedUrls).toEqual([storeAppUrl, storeAppUrl]);
  });

  test('back from the store with the app, the sheet notices and waits for the user', async () => {
    const services = await renderMissingSheet();
    await pressControl(OPEN_STORE);

    services.linkOpener.installInvoiceApp();
    await returnToApp(services);

    expect(screen.getByText('The app is installed')).toBeOnTheScreen();
    expect(services.linkOpener.openedUrls).toEqual([storeAppUrl]);
  });

  test('a download that finishes after the return lets the user continue', async () => {
    const services = await renderMissingSheet();
    await pressControl(OPEN_STORE);
    await returnToApp(services);

    services.linkOpener.installInvoiceApp();
    await advanceClock(services, POLL_INTERVAL_MS);
    await pressControl('Continue to the app');

    expect(services.linkOpener.openedUrls).toEqual([
      storeAppUrl,
      invoiceUrlMatcher,
    ]);
  });
});
