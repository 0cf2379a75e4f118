import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../../builders';
import { openCompanyForm } from '../../flows';
import {
  pressControl,
  readCompanyData,
  readSavedData,
  renderApp,
  typeText,
} from '../../renderApp';
import { buildCompanies, openCompanyList } from '../billing/billingFlows';
import { renderInstalledSheet, VALID_NUMBER } from '../invoice/handoffSteps';
import { pressTwiceDuringWrite } from './doubleTapFlows';

async function fillCompanyForm() {
  await typeText('Company name', 'New KK');
  await pressControl('Mar', 'radio');
}

test('onboarding creates one company and opens no Paywall', async () => {
  const services = await renderApp();
  await fillCompanyForm();

  await pressTwiceDuringWrite(services, 'Create my deadlines');

  expect((await readSavedData(services)).companies).toHaveLength(1);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('the form adds one company and goes back one screen', async () => {
  const services = await renderApp({
    isPro: true,
    companies: buildCompanies(1),
  });
  await openCompanyList();
  await pressControl('Add a company');
  await fillCompanyForm();

  await pressTwiceDuringWrite(services, 'Create my deadlines');

  expect((await readSavedData(services)).companies).toHaveLength(2);
  expect(
    screen.getByRole('heading', { name: 'Manage companies' }),
  ).toBeOnTheScreen();
});

test('saving an edit goes back one screen', async () => {
  const services = await renderApp({ companies: buildCompanies(1) });
  await openCompanyForm();
  await typeText('Company name', 'Renamed KK');

  await pressTwiceDuringWrite(services, 'Save');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('confirming a reviewed edit records one profile change and goes back one screen', async () => {
  const services = await renderApp({
    companies: [buildCompanyData({ setupDate: '2026-05-01' })],
  });
  await openCompanyForm();
  await pressControl('Exempt', 'radio');
  await pressControl('Save');

  await pressTwiceDuringWrite(services, 'Save these changes');

  const { company } = await readCompanyData(services);
  expect(company.profileHistory).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the yearly consumption tax answer records one profile change', async () => {
  const setupDate = '2026-01-05';
  const services = await renderApp({
    companies: [
      buildCompanyData({ setupDate, consumptionConfirmedOn: setupDate }),
    ],
  });
  await pressControl(/^A new fiscal year has begun/);
  await pressControl('Exempt', 'radio');

  await pressTwiceDuringWrite(services, 'Confirm');

  const { company } = await readCompanyData(services);
  expect(company.profileHistory).toHaveLength(1);
});

test('a deletion removes one company', async () => {
  const services = await renderApp({
    isPro: true,
    companies: buildCompanies(2),
  });
  await openCompanyList();
  await pressControl('Delete Company 1');

  await pressTwiceDuringWrite(services, 'Delete company');

  expect((await readSavedData(services)).companies).toMatchObject([
    { company: { name: 'Company 2' } },
  ]);
});

test('a registration number is saved and the invoicing app stays closed', async () => {
  const services = await renderInstalledSheet();
  await pressControl(/^Registration no/);
  await typeText('Invoice registration number (optional)', VALID_NUMBER);

  await pressTwiceDuringWrite(services, 'Save');

  const { company } = await readCompanyData(services);
  expect(company.invoiceRegistrationNumber).toBe(VALID_NUMBER);
  expect(services.linkOpener.openedUrls).toEqual([]);
});
