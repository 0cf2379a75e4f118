import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../../builders';
import type { FakeServices } from '../../fakes/createFakeServices';
import { openCompanyForm } from '../../flows';
import {
  pressControl,
  readSavedData,
  renderHome,
  typeText,
  type AppOptions,
} from '../../renderApp';
import {
  confirmHandoff,
  openSheet,
  renderInstalledSheet,
  VALID_NUMBER,
} from './handoffSteps';

const FIELD_LABEL = 'Invoice registration number (optional)';
const FULL_WIDTH_NUMBER = 'ｔ７０００-０１２０-５０００２';

async function renderTypedNumber(text: string, options?: AppOptions) {
  const services = await renderInstalledSheet(options);
  await pressControl(/^Registration no/);
  await typeText(FIELD_LABEL, text);
  return services;
}

async function readSavedNumber(services: FakeServices) {
  const { companies } = await readSavedData(services);
  return companies[0]?.company.invoiceRegistrationNumber;
}

test('a number typed in the sheet is saved in its normal form', async () => {
  const services = await renderTypedNumber(FULL_WIDTH_NUMBER);

  await pressControl('Save');

  expect(await readSavedNumber(services)).toBe(VALID_NUMBER);
});

test('a number typed in the sheet is passed', async () => {
  const services = await renderTypedNumber(VALID_NUMBER);

  await pressControl('Save');

  expect(await confirmHandoff(services)).toMatchObject({
    registrationNumber: VALID_NUMBER,
  });
});

test('a number typed in the company form is passed', async () => {
  const services = await renderHome();
  services.linkOpener.installInvoiceApp();
  await openCompanyForm();
  await pressControl(/^More settings/);
  await typeText(FIELD_LABEL, FULL_WIDTH_NUMBER);
  await pressControl('Save');
  await pressControl('Back');

  await openSheet();

  expect(await confirmHandoff(services)).toMatchObject({
    registrationNumber: VALID_NUMBER,
  });
});

test.each([
  ['T8000012050002', /^A digit is mistyped/],
  ['T7000', /^Enter T followed by 13 digits/],
])('%s is refused with its cause', async (text, expectedMessage) => {
  const services = await renderTypedNumber(text);

  await pressControl('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readSavedNumber(services)).toBeNull();
});

test('an emptied field removes the number', async () => {
  const services = await renderTypedNumber('', {
    companies: [buildCompanyData({ invoiceRegistrationNumber: VALID_NUMBER })],
  });

  await pressControl('Save');

  expect(await readSavedNumber(services)).toBeNull();
});

test('a failed save is shown and keeps the text', async () => {
  const services = await renderTypedNumber(VALID_NUMBER);
  services.storage.faults.setMode('fail', 'setMany');

  await pressControl('Save');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(VALID_NUMBER);
});

test('closing the sheet asks before it discards the text', async () => {
  await renderTypedNumber('T7000');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('T7000');
});

test('a cancelled number is not passed', async () => {
  const services = await renderTypedNumber(VALID_NUMBER);

  await pressControl('Cancel');

  expect(await confirmHandoff(services)).toMatchObject({
    registrationNumber: null,
  });
});
