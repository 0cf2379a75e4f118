import { screen } from '@testing-library/react-native';
import { buildCompanyData, TODAY } from '../../builders';
import { setSubscribed } from '../../reconcilerSetup';
import { pressControl, renderApp } from '../../renderApp';
import { BUY_LABEL } from '../billing/billingFlows';

async function selectPreviousYear({ isPro = false, today = TODAY }) {
  const companyData = buildCompanyData({
    today,
    setupDate: '2025-04-01',
    doneBefore: today,
  });
  const services = await renderApp({ isPro, today, companies: [companyData] });
  await pressControl(/^Switch fiscal year/);
  await pressControl(/^FY Mar 2026/, 'radio');
  return services;
}

function getYearStrip(yearName: string) {
  return screen.getByRole('button', {
    name: new RegExp(`^Switch fiscal year: ${yearName},`),
  });
}

test('a past year opens the Paywall for a free user', async () => {
  await selectPreviousYear({});

  expect(screen.getByText('Look back at any year')).toBeOnTheScreen();
});

test('closing the Paywall keeps the current year', async () => {
  await selectPreviousYear({});

  await pressControl('Close');

  expect(getYearStrip('FY Mar 2027')).toBeOnTheScreen();
});

test('a purchase continues into the chosen year', async () => {
  await selectPreviousYear({});

  await pressControl(BUY_LABEL);

  expect(getYearStrip('FY Mar 2026')).toBeOnTheScreen();
});

test('an ended year stays free until its last due date has passed', async () => {
  await selectPreviousYear({ today: '2026-05-10' });

  expect(getYearStrip('FY Mar 2026')).toBeOnTheScreen();
});

test('an expiry returns from a past year to the current one', async () => {
  const services = await selectPreviousYear({ isPro: true });
  expect(getYearStrip('FY Mar 2026')).toBeOnTheScreen();

  await setSubscribed(services, false);

  expect(getYearStrip('FY Mar 2027')).toBeOnTheScreen();
});
