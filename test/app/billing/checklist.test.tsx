import { screen } from '@testing-library/react-native';
import { en } from '../../../src/i18n/en';
import { setSubscribed } from '../../reconcilerSetup';
import { pressControl, renderApp, restartApp } from '../../renderApp';
import { buildCompanies, BUY_LABEL } from './billingFlows';

const { steps } = en.rules.corporate_final;
const [firstStep = '', secondStep = ''] = steps;

function openFinalReturn() {
  return pressControl(/^Final returns, Corporate, Corporate tax/);
}

async function renderChecklist(isPro: boolean) {
  const services = await renderApp({ isPro, companies: buildCompanies(1) });
  await openFinalReturn();
  return services;
}

test('a free user sees only the first step', async () => {
  await renderChecklist(false);

  expect(screen.getByText(firstStep)).toBeOnTheScreen();
  expect(screen.queryByText(secondStep)).toBeNull();
});

test('a purchase from the locked preview shows every step', async () => {
  await renderChecklist(false);
  await pressControl(`See ${steps.length - 1} more steps`);
  expect(screen.getByText('Know every step, miss none')).toBeOnTheScreen();

  await pressControl(BUY_LABEL);

  for (const name of steps) {
    expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen();
  }
});

test('a completed step survives a restart', async () => {
  const services = await renderChecklist(true);
  await pressControl(secondStep, 'checkbox');

  await restartApp(services);
  await openFinalReturn();

  expect(screen.getByRole('checkbox', { name: secondStep })).toBeChecked();
});

test('a completed step can be reopened', async () => {
  await renderChecklist(true);
  await pressControl(secondStep, 'checkbox');

  await pressControl(secondStep, 'checkbox');

  expect(screen.getByRole('checkbox', { name: secondStep })).not.toBeChecked();
});

test('a completed step survives an expiry and a renewal', async () => {
  const services = await renderChecklist(true);
  await pressControl(secondStep, 'checkbox');

  await setSubscribed(services, false);
  await setSubscribed(services, true);

  expect(screen.getByRole('checkbox', { name: secondStep })).toBeChecked();
});
