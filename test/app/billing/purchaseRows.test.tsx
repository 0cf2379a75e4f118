import { screen } from '@testing-library/react-native';
import { createTestServices, launchApp, pressControl } from '../../renderApp';
import type { Services } from '../../../src/services/Services';
import { buildCompanies, readIsPro } from './billingFlows';

async function renderSettings(
  isPro: boolean,
  platform: Services['platform'] = 'ios',
) {
  const services = await createTestServices({
    isPro,
    companies: buildCompanies(1),
  });
  await launchApp({ ...services, platform });
  await pressControl('Settings');
  return services;
}

test('restore grants an existing subscription', async () => {
  const services = await renderSettings(false);
  services.billing.isSubscribed = true;

  await pressControl('Restore purchase');

  expect(screen.getByText('Your purchase is restored')).toBeOnTheScreen();
  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});

test('restore says when there is nothing to restore', async () => {
  await renderSettings(false);

  await pressControl('Restore purchase');

  expect(screen.getByText(/^No purchase to restore/)).toBeOnTheScreen();
});

test('a failed restore is reported and keeps Pro', async () => {
  const services = await renderSettings(true);
  services.billing.faults.setMode('fail');

  await pressControl('Restore purchase');

  expect(screen.getByText(/^The store couldn't be reached/)).toBeOnTheScreen();
  expect(await readIsPro(services)).toBe(true);
});

test.each([
  {
    platform: 'ios',
    expectedUrl: 'https://apps.apple.com/account/subscriptions',
  },
  {
    platform: 'android',
    expectedUrl:
      'https://play.google.com/store/account/subscriptions?sku=jp.kijitsu.app.pro.yearly&package=jp.kijitsu.app',
  },
] as const)(
  "managing the subscription on $platform opens the store's page",
  async ({ platform, expectedUrl }) => {
    const { linkOpener } = await renderSettings(true, platform);

    await pressControl(/^Manage subscription/);

    expect(linkOpener.openedUrls).toEqual([expectedUrl]);
  },
);

test('a subscription page that fails to open is reported', async () => {
  const { linkOpener } = await renderSettings(true);
  linkOpener.faults.setMode('fail', 'openUrl');

  await pressControl(/^Manage subscription/);

  expect(screen.getByText(/^That page couldn't be opened/)).toBeOnTheScreen();
});
