import { screen } from '@testing-library/react-native';
import {
  buildCompanies,
  BUY_LABEL,
  openCompanyList,
  queryPaywall,
} from '../app/billing/billingFlows';
import { pressControl, readSavedData, renderApp } from '../renderApp';

test('acceptance 6: adding a second company on the free plan opens the Paywall and creates none', async () => {
  const services = await renderApp({ companies: buildCompanies(1) });
  await openCompanyList();

  await pressControl('Add a company');

  expect(queryPaywall()).toBeOnTheScreen();
  expect(screen.getByText('All your companies in one place')).toBeOnTheScreen();
  expect((await readSavedData(services)).companies).toHaveLength(1);
});

test('acceptance 6: a purchase continues into the company form', async () => {
  await renderApp({ companies: buildCompanies(1) });
  await openCompanyList();
  await pressControl('Add a company');

  await pressControl(BUY_LABEL);

  expect(screen.getByLabelText('Company name')).toBeOnTheScreen();
});
