import { screen } from '@testing-library/react-native';
import { buildCompanyData, TODAY } from '../../builders';
import { buildSimulationRun } from '../../buildSimulationRun';
import { openCompanyForm } from '../../flows';
import { buildProcedure } from '../../procedureBuilders';
import {
  pressControl,
  readCompanyData,
  readSavedData,
  renderApp,
  renderHome,
  typeText,
} from '../../renderApp';
import { BUY_LABEL } from '../billing/billingFlows';
import {} from '../invoice/handoffSteps';
import { openProcedures } from '../procedures/steps';
import {
  CONFIRM_LABEL,
  openSimulator,
  SUBMIT_LABEL,
  typeSampleAmounts,
} from '../simulator/simulatorFlows';
import { pressSecondTap, pressTwice } from './doubleTapFlows';

describe('a second tap on a sheet that the first tap opened', () => {
  test('does not use the free simulator run', async () => {
    const services = await openSimulator();
    await typeSampleAmounts();

    await pressControl(SUBMIT_LABEL);
    await pressSecondTap(CONFIRM_LABEL);

    expect((await readSavedData(services)).simulationRuns).toEqual([]);
  });

  test('does not confirm the review of a company edit', async () => {
    const services = await renderApp({
      companies: [buildCompanyData({ setupDate: '2026-05-01' })],
    });
    await openCompanyForm();
    await pressControl('Exempt', 'radio');

    await pressControl('Save');
    await pressSecondTap('Save these changes');

    const { company } = await readCompanyData(services);
    expect(company.consumptionStatus).toBe('taxable');
  });

  test('does not delete a procedure', async () => {
    const services = await openProcedures({
      procedures: [buildProcedure('bonus', TODAY, { isPaid: true })],
    });
    await pressControl(/^Bonus, /);

    await pressControl('Delete this procedure');
    await pressSecondTap('Delete');

    expect((await readCompanyData(services)).procedures).toHaveLength(1);
  });

  test('does not delete a simulator run', async () => {
    const services = await openSimulator({
      isPro: true,
      simulationRuns: [buildSimulationRun()],
    });
    await pressControl(/^FY Mar 2027, ¥/);

    await pressControl('Delete this estimate');
    await pressSecondTap('Delete');

    expect((await readSavedData(services)).simulationRuns).toHaveLength(1);
  });

  test('does not close the sheet', async () => {
    await renderHome();

    await pressControl(/^Switch company/);
    await pressSecondTap('Close');

    expect(screen.getByRole('radio', { name: /^Sample KK/ })).toBeOnTheScreen();
  });
});

describe('a second tap just after the write', () => {
  async function renderBackfilledList() {
    await renderHome();
    await pressControl(/^36 deadlines passed before you started/);
  }

  test('does not keep the next row as overdue', async () => {
    await renderBackfilledList();

    await pressControl('Not done, Social insurance premium, Nov');
    await pressSecondTap('Not done, Year-end adjustment, 2026 pay');

    expect(
      screen.getByRole('button', { name: 'Mark all 35 as done' }),
    ).toBeOnTheScreen();
  });

  test('does not press Undo', async () => {
    await renderBackfilledList();

    await pressControl('Mark all 36 as done');
    await pressSecondTap('Undo');

    expect(screen.queryByRole('button', { name: /^Mark all/ })).toBeNull();
  });

  test('does not press a control of the previous screen', async () => {
    await renderHome();
    await openCompanyForm();
    await typeText('Company name', 'Renamed KK');

    await pressControl('Save');
    await pressSecondTap(/^Manage companies/);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

test('a second tap on the Paywall that the first tap opened starts no purchase', async () => {
  const { billing } = await renderHome();
  await pressControl('Settings');
  await pressControl(/^Manage companies/);

  await pressControl('Add a company');
  await pressSecondTap(BUY_LABEL);

  expect(billing.purchaseRequestCount).toBe(0);
});

test('a double tap on Back goes back one screen', async () => {
  await renderHome();
  await openCompanyForm();

  await pressTwice('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('two quick presses of one control both count', async () => {
  await openProcedures();
  await pressControl('Leaver');
  await pressControl(/^Leaving date,/);

  await pressTwice('Next month');

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});
