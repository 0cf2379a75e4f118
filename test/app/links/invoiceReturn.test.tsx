import { screen } from '@testing-library/react-native';
import { pressControl, readSavedData, renderHome } from '../../renderApp';
import { confirmHandoff } from '../invoice/handoffSteps';
import { expectHome, sendUrl, startCold } from './linkSteps';

const CREATED_URL = 'kijitsu://invoice-return?result=created';
const TOAST_TEXT = 'Invoice created';

async function handOffFromSettings() {
  const services = await renderHome();
  services.linkOpener.installInvoiceApp();
  await pressControl('Settings');
  await pressControl(/^Invoicing app/);
  await confirmHandoff(services);
  return services;
}

function expectSettings() {
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
}

test('result=created shows a toast on the screen that the user left', async () => {
  const services = await handOffFromSettings();

  await sendUrl(services, CREATED_URL);

  expectSettings();
  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
});

test.each([
  'kijitsu://invoice-return?result=cancelled',
  'kijitsu://invoice-return?result=%',
  'kijitsu://invoice-return',
])('%s leaves the screen as it was', async url => {
  const services = await handOffFromSettings();

  await sendUrl(services, url);

  expectSettings();
  expect(screen.queryByText(TOAST_TEXT)).toBeNull();
});

test('after a cold start the toast shows on Home', async () => {
  await startCold(CREATED_URL);

  expectHome('Sample KK');
  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
});

test('a return link changes no stored data, whatever it carries', async () => {
  const services = await handOffFromSettings();
  const expectedData = await readSavedData(services);

  await sendUrl(
    services,
    `${CREATED_URL}&companyName=Other&registrationNumber=T7000012050002`,
  );

  expect(await readSavedData(services)).toEqual(expectedData);
});
