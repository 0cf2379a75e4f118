import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../../builders';
import { buildSimulationRun } from '../../buildSimulationRun';
import { createCompanyThroughOnboarding } from '../../flows';
import { press } from '../../renderApp';
import { openSimulator, SAMPLE_TOTAL, spendFreeRun } from './simulatorFlows';

async function deleteSampleCompany(): Promise<void> {
  await press('Home', 'tab');
  await press('Settings');
  await press(/^Manage companies/);
  await press('Delete Sample KK');
  await press('Delete company');
}

test('a free user who starts over keeps the last result and gets no new run', async () => {
  await openSimulator();
  await spendFreeRun();
  await deleteSampleCompany();
  await createCompanyThroughOnboarding();

  await press('Simulator', 'tab');
  expect(screen.getByText(/used this year's free estimate/)).toBeOnTheScreen();
  await press('See the last result');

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
  await press(/^FY Mar 2027, ¥/);

  await deleteSampleCompany();
  await press('Back');
  await press('Back');
  await press('Simulator', 'tab');

  expect(screen.getByLabelText('Taxable income')).toBeOnTheScreen();
});
