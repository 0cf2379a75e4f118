import { screen } from '@testing-library/react-native';
import type { PurchaseOutcome } from '../../../dev/fakes/FakeBilling';
import { publisher } from '../../../src/constants/publisher';
import {
  PRODUCT_TIMEOUT_MS,
  TRANSACTION_TIMEOUT_MS,
} from '../../../src/store/actions/billingActions';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  advanceClock,
  pressControl,
  renderApp,
  runAndFlush,
} from '../../renderApp';
import {
  buildCompanies,
  BUY_LABEL,
  openCompanyList,
  openPaywall,
  queryPaywall,
  readIsPro,
} from './billingFlows';

async function renderPaywall(
  configureServices?: (services: FakeServices) => void,
): Promise<FakeServices> {
  const services = await renderApp({ companies: buildCompanies(1) });
  configureServices?.(services);
  await openPaywall();
  return services;
}

async function startPurchase(outcome: PurchaseOutcome): Promise<FakeServices> {
  const services = await renderPaywall();
  services.billing.purchaseOutcome = outcome;
  await pressControl(BUY_LABEL);
  return services;
}

describe('the price', () => {
  test("comes with the store's period", async () => {
    await renderPaywall(({ billing }) => {
      billing.getProduct = async () => ({
        productId: publisher.proProductId,
        localizedPrice: '£4.99',
        period: { unit: 'month', count: 3 },
      });
    });

    expect(screen.getByText('Start for £4.99 / 3 months')).toBeOnTheScreen();
  });

  test('comes with the renewal terms of the platform', async () => {
    await renderPaywall();

    expect(
      screen.getByText(/^Renews automatically.*App Store settings$/),
    ).toBeOnTheScreen();
  });

  test('must load before anything can be bought', async () => {
    const { billing } = await renderPaywall(services =>
      services.billing.faults.setMode('hang', 'getProduct'),
    );

    await pressControl('Getting the price');

    expect(billing.purchaseRequestCount).toBe(0);
  });

  test('is reported unavailable after a timeout', async () => {
    const services = await renderPaywall(({ billing }) =>
      billing.faults.setMode('hang', 'getProduct'),
    );

    await advanceClock(services, PRODUCT_TIMEOUT_MS);

    expect(screen.getByText("The price couldn't be loaded")).toBeOnTheScreen();
  });

  test('loads on a retry after a failure', async () => {
    const { billing } = await renderPaywall(services =>
      services.billing.faults.setMode('fail', 'getProduct'),
    );
    billing.faults.setMode('succeed');

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });
});

describe('a successful purchase', () => {
  test('is saved and its transaction finished', async () => {
    const services = await startPurchase('succeed');

    expect(await readIsPro(services)).toBe(true);
    expect(services.billing.transactions).toEqual([{ isFinished: true }]);
  });

  test('returns to the screen that opened the Paywall', async () => {
    await startPurchase('succeed');

    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });

  test('asks for notification permission once', async () => {
    const { reminders } = await startPurchase('succeed');

    expect(reminders.permissionRequestCount).toBe(1);
  });

  test('closes the Paywall without waiting for the permission prompt', async () => {
    await renderPaywall(({ reminders }) =>
      reminders.faults.setMode('hang', 'requestPermission'),
    );

    await pressControl(BUY_LABEL);

    expect(queryPaywall()).toBeNull();
  });

  test('that cannot be saved says so and leaves its transaction unfinished', async () => {
    const { billing } = await renderPaywall(({ storage }) =>
      storage.faults.setMode('fail', 'setMany'),
    );

    await pressControl(BUY_LABEL);

    expect(screen.getByText(/purchase couldn't be saved/)).toBeOnTheScreen();
    expect(billing.transactions).toEqual([{ isFinished: false }]);
  });
});

describe('an unfinished purchase', () => {
  test('ignores a second press', async () => {
    const { billing } = await startPurchase('hang');

    await pressControl('Waiting for the store');

    expect(billing.purchaseRequestCount).toBe(1);
  });

  test('shows no error when cancelled', async () => {
    await startPurchase('cancel');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
    expect(screen.queryByText(/didn't|couldn't|isn't/)).toBeNull();
  });

  test.each([
    { outcome: 'pending', expectedTitle: 'Waiting for approval' },
    { outcome: 'fail', expectedTitle: "The purchase didn't go through" },
    { outcome: 'hang', expectedTitle: "The store isn't answering" },
  ] as const)(
    'with outcome=$outcome says "$expectedTitle" and grants nothing',
    async ({ outcome, expectedTitle }) => {
      const services = await startPurchase(outcome);

      await advanceClock(services, TRANSACTION_TIMEOUT_MS);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(await readIsPro(services)).toBe(false);
    },
  );

  test.each(['pending', 'hang'] as const)(
    'with outcome=%s closes the Paywall when it completes late',
    async outcome => {
      const services = await startPurchase(outcome);
      await advanceClock(services, TRANSACTION_TIMEOUT_MS);

      await runAndFlush(() => services.billing.completePurchase());

      expect(screen.getByText('Pro is active')).toBeOnTheScreen();
    },
  );

  test('that completes under the terms page continues once that page closes', async () => {
    const { billing } = await startPurchase('pending');
    await pressControl('Terms');
    await runAndFlush(() => billing.completePurchase());

    await pressControl('Back');

    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });

  test('that completes after the Paywall was closed asks for notification permission', async () => {
    const { billing, reminders } = await startPurchase('pending');
    await pressControl('Close');

    await runAndFlush(() => billing.completePurchase());

    expect(reminders.permissionRequestCount).toBe(1);
  });

  test('that completes after the Paywall was closed does not navigate', async () => {
    const { billing } = await renderApp({ companies: buildCompanies(1) });
    billing.purchaseOutcome = 'pending';
    await openCompanyList();
    await pressControl('Add a company');
    await pressControl(BUY_LABEL);
    await pressControl('Close');

    await runAndFlush(() => billing.completePurchase());

    expect(screen.getByText('You can add 4 more companies')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('grants an existing subscription and closes the Paywall', async () => {
    await renderPaywall(({ billing }) => {
      billing.isSubscribed = true;
    });

    await pressControl('Restore purchase');

    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressControl('Restore purchase');

    expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
  });

  test.each(['fail', 'hang'] as const)(
    'with mode=%s says that the store is unreachable',
    async mode => {
      const services = await renderPaywall(({ billing }) =>
        billing.faults.setMode(mode, 'restorePurchases'),
      );

      await pressControl('Restore purchase');
      await advanceClock(services, TRANSACTION_TIMEOUT_MS);

      expect(
        screen.getByText("The store couldn't be reached"),
      ).toBeOnTheScreen();
    },
  );
});

test.each([
  { link: 'Terms', expectedHeading: 'Kijitsu Pro subscription' },
  { link: 'Privacy', expectedHeading: 'When the app goes online' },
])('$link opens inside the app', async ({ link, expectedHeading }) => {
  await renderPaywall();

  await pressControl(link);

  expect(
    screen.getByRole('heading', { name: expectedHeading }),
  ).toBeOnTheScreen();
});
