import { screen } from '@testing-library/react-native';
import {
  openSimulator,
  SAMPLE_TOTAL,
  spendFreeRun,
  SUBMIT_LABEL,
} from '../app/simulator/simulatorFlows';
import { pressControl, readSavedData } from '../renderApp';

test("acceptance 8: a free user's first run of the year shows results", async () => {
  await openSimulator();

  await spendFreeRun();

  expect(
    screen.getByRole('heading', { name: 'Your estimate' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(SAMPLE_TOTAL)).toBeOnTheScreen();
});

test('acceptance 8: a second run opens the Paywall and is not made', async () => {
  const services = await openSimulator();
  await spendFreeRun();
  await pressControl('Back');

  await pressControl(SUBMIT_LABEL);

  expect(screen.getByText('Kijitsu Pro')).toBeOnTheScreen();
  expect((await readSavedData(services)).simulationRuns).toHaveLength(1);
});
