import { screen } from '@testing-library/react-native';
import { pressControl, renderHome } from '../../renderApp';
import { querySheet, returnToApp } from './handoffSteps';

test("Home's top bar opens the sheet", async () => {
  await renderHome();

  await pressControl('Create an invoice');

  expect(querySheet()).toBeOnTheScreen();
});

test("a consumption tax event's detail opens the sheet", async () => {
  await renderHome();
  await pressControl(/^Final returns, Consumption, Consumption tax/);

  await pressControl('Create an invoice');

  expect(querySheet()).toBeOnTheScreen();
});

test("another event's detail has no entry point", async () => {
  await renderHome();

  await pressControl(/^Final returns, Corporate, Corporate tax/);

  expect(
    screen.queryByRole('button', { name: 'Create an invoice' }),
  ).toBeNull();
});

test('the Settings row says that the app is not installed, and opens the sheet', async () => {
  await renderHome();
  await pressControl('Settings');

  await pressControl('Invoicing app, Not installed');

  expect(querySheet()).toBeOnTheScreen();
});

test('the Settings row notices an installation', async () => {
  const services = await renderHome();
  await pressControl('Settings');

  services.linkOpener.installInvoiceApp();
  await returnToApp(services);

  expect(
    screen.getByRole('button', { name: 'Invoicing app, Installed' }),
  ).toBeOnTheScreen();
});

test('the Settings row shows no status if the check fails', async () => {
  const services = await renderHome();
  services.linkOpener.faults.setMode('fail');

  await pressControl('Settings');

  expect(
    screen.getByRole('button', { name: 'Invoicing app' }),
  ).toBeOnTheScreen();
});
