import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../../builders';
import { buildSimulationRun } from '../../buildSimulationRun';
import { createCompanyThroughOnboarding } from '../../flows';
import { pressControl } from '../../renderApp';
import { openSimulator, SAMPLE_TOTAL, spendFreeRun } from './simulatorFlows';

async function deleteSampleCompany(): Promise<void> {
  await pressControl('Home', 'tab');
  await pressControl('Settings');
  await pressControl(/^Manage companies/);
  await pressControl('Delete Sample KK');
  await pressControl('Delete company');
}

test('a free user who starts over keeps the last result and gets no new run', async () => {
  await openSimulator();
  await spendFreeRun();
  await deleteSampleCompany();
  await createCompanyThroughOnboarding();

  await pressControl('Simulator', 'tab');
  expect(screen.getByText(/used this year's free estimate/)).toBeOnTheScreen();
  await pressControl('See the last result');

  expect(screen.getByText(SAMPLE_TOTAL)).toBeOnTheScreen();
});

test('an open result closes when its run is deleted with its company', async () => {
  await openSimulator({
    isPro: true,
    companies: [
      buildCompanyData(),
      buildCompanyData({ id: 'company-2', name: 'Second KK' }),
    ],
    simulationRuns: [
      buildSimulationRun(),
      buildSimulationRun({ id: 'run-2', companyId: 'company-2' }),
    ],
  });
  await pressControl(/^FY Mar 2027, ¥/);

  await deleteSampleCompany();
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Simulator', 'tab');

  expect(screen.getByLabelText('Taxable income')).toBeOnTheScreen();
});
