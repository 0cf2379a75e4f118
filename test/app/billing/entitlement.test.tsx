import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../fakes/createFakeServices';
import { renderProApp, setSubscribed } from '../../reconcilerSetup';
import {
  createTestServices,
  launchApp,
  pressControl,
  readSavedData,
  renderApp,
  restartApp,
  runAndFlush,
} from '../../renderApp';
import {
  buildCompanies,
  BUY_LABEL,
  queryPaywall,
  readIsPro,
  selectCompany,
} from './billingFlows';

const EXPIRY_TITLE = 'Pro has ended, so reminders have stopped';

function renderTwoCompanies() {
  return renderProApp({
    companies: buildCompanies(2),
    settings: { calendarSync: true },
  });
}

async function renderExpiredApp() {
  const services = await renderTwoCompanies();
  await setSubscribed(services, false);
  return services;
}

async function markFirstEventDone() {
  const [checkbox] = screen.getAllByRole('checkbox');
  await pressControl(checkbox?.props.accessibilityLabel, 'checkbox');
}

test('the expiry notice says that the other companies are read-only', async () => {
  await renderExpiredApp();

  expect(
    screen.getByText(/Your second company is now read-only/),
  ).toBeOnTheScreen();
});

test('a subscription from an earlier install is granted at launch', async () => {
  const services = await createTestServices({ companies: buildCompanies(1) });
  services.billing.isSubscribed = true;

  await launchApp(services);

  expect(await readIsPro(services)).toBe(true);
});

test('a subscription found at launch does not ask for notification permission', async () => {
  const services = await createTestServices({ companies: buildCompanies(1) });
  services.billing.isSubscribed = true;

  await launchApp(services);

  expect(services.reminders.permissionRequestCount).toBe(0);
});

test('a purchase made while the app was closed is finished at launch', async () => {
  const services = await createTestServices({ companies: buildCompanies(1) });
  await services.billing.completePurchase();

  await launchApp(services);

  expect(services.billing.transactions).toEqual([{ isFinished: true }]);
});

test.each(['fail', 'hang'] as const)(
  'a store with mode=%s leaves the stored entitlement in force',
  async mode => {
    const services = await renderTwoCompanies();
    services.billing.isSubscribed = false;
    services.billing.faults.setMode(mode);

    await restartApp(services);

    expect(await readIsPro(services)).toBe(true);
  },
);

test('a user who never had Pro sees no expiry notice', async () => {
  await renderApp({ companies: buildCompanies(1) });

  expect(screen.queryByText(EXPIRY_TITLE)).toBeNull();
});

describe('an expiry', () => {
  test('is announced on Home', async () => {
    await renderExpiredApp();

    expect(screen.getByText(EXPIRY_TITLE)).toBeOnTheScreen();
  });

  test('is not announced again after dismissal', async () => {
    const services = await renderExpiredApp();

    await pressControl('Dismiss');
    await restartApp(services);

    expect(screen.queryByText(EXPIRY_TITLE)).toBeNull();
  });

  test('loses no record', async () => {
    const services = await renderTwoCompanies();
    const { companies } = await readSavedData(services);

    await setSubscribed(services, false);

    expect((await readSavedData(services)).companies).toEqual(companies);
  });

  test('leaves the oldest company editable', async () => {
    await renderExpiredApp();

    await markFirstEventDone();

    expect(screen.getByText('Marked as done')).toBeOnTheScreen();
  });

  test('explains why another company is read-only', async () => {
    await renderExpiredApp();

    await selectCompany('Company 2');

    expect(screen.getByText(/edits only your first company/)).toBeOnTheScreen();
  });

  test('opens the Paywall on an edit to another company', async () => {
    await renderExpiredApp();
    await selectCompany('Company 2');

    await markFirstEventDone();

    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe('a renewal', () => {
  test('from the notice clears the notice', async () => {
    await renderExpiredApp();

    await pressControl('Renew Pro');
    await pressControl(BUY_LABEL);

    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
    expect(screen.queryByText(EXPIRY_TITLE)).toBeNull();
  });

  test('outside the app makes every company editable', async () => {
    const services = await renderExpiredApp();
    await selectCompany('Company 2');

    await runAndFlush(() => services.billing.completePurchase());
    await markFirstEventDone();

    expect(screen.getByText('Marked as done')).toBeOnTheScreen();
  });
});

describe('reminders and calendar entries', () => {
  function countDeviceItems({ reminders, calendar }: FakeServices) {
    return {
      notificationCount: reminders.getPendingNotifications().length,
      entryCount: calendar.getEntries().length,
    };
  }

  test('are removed on expiry', async () => {
    const services = await renderTwoCompanies();

    await setSubscribed(services, false);

    expect(countDeviceItems(services)).toEqual({
      notificationCount: 0,
      entryCount: 0,
    });
  });

  test('return on renewal', async () => {
    const services = await renderTwoCompanies();
    const expectedCounts = countDeviceItems(services);
    expect(Object.values(expectedCounts)).not.toContain(0);
    await setSubscribed(services, false);

    await setSubscribed(services, true);

    expect(countDeviceItems(services)).toEqual(expectedCounts);
  });
});
