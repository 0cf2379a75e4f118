import { screen } from '@testing-library/react-native';
import { buildSimulationRun } from '../../buildSimulationRun';
import {
  pressControl,
  readSavedData,
  restartApp,
  resumeOn,
  runAndFlush,
  typeText,
} from '../../renderApp';
import {
  CONFIRM_LABEL,
  openSimulator,
  SAMPLE_TOTAL,
  spendFreeRun,
  SUBMIT_LABEL,
  typeSampleAmounts,
} from './simulatorFlows';

const UNUSED_TEXT = /Yours is unused/;
const USED_TEXT = "You've used this year's free estimate";

test('the confirmation repeats the amounts', async () => {
  await openSimulator();
  await typeSampleAmounts();

  await pressControl(SUBMIT_LABEL);

  expect(screen.getByText("Use this year's free estimate?")).toBeOnTheScreen();
  // Once in the form and once in the sheet.
  expect(
    screen.getAllByText('¥30,000,000', {
      includeHiddenElements: true,
    }),
  ).toHaveLength(2);
});

test('declining the confirmation spends nothing', async () => {
  await openSimulator();
  await typeSampleAmounts();
  await pressControl(SUBMIT_LABEL);

  await pressControl('Edit the figures');

  expect(screen.getByText(UNUSED_TEXT)).toBeOnTheScreen();
});

test('invalid input spends nothing and asks for no confirmation', async () => {
  await openSimulator();
  await typeSampleAmounts();
  await typeText('Taxable sales', '1e3');

  await pressControl(SUBMIT_LABEL);

  expect(screen.queryByText(CONFIRM_LABEL)).not.toBeOnTheScreen();
  expect(screen.getByText(UNUSED_TEXT)).toBeOnTheScreen();
});

test('a failed save is reported, and keeps the allowance and the amounts', async () => {
  const services = await openSimulator();
  services.storage.faults.setMode('fail', 'setMany');

  await spendFreeRun();

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByText(UNUSED_TEXT)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('10,000,000')).toBeOnTheScreen();
});

test('a second press during the save makes one run and opens no Paywall', async () => {
  const services = await openSimulator();
  services.storage.faults.setMode('hang', 'setMany');
  await spendFreeRun();

  await pressControl(SUBMIT_LABEL);
  services.storage.faults.setMode('succeed');
  await runAndFlush(() => services.storage.faults.completeHungCalls());

  expect(screen.getByText(SAMPLE_TOTAL)).toBeOnTheScreen();
  expect((await readSavedData(services)).simulationRuns).toHaveLength(1);
});

test('the last result stays viewable after a restart', async () => {
  const services = await openSimulator();
  await spendFreeRun();
  await restartApp(services);
  await pressControl('Simulator', 'tab');

  await pressControl('See the last result');

  expect(screen.getByText(SAMPLE_TOTAL)).toBeOnTheScreen();
});

test('a purchase on the Paywall lets the run go through', async () => {
  await openSimulator({ device: { lastSimulationOn: '2027-01-04' } });
  await typeSampleAmounts();
  await pressControl(SUBMIT_LABEL);

  await pressControl(/¥2,400/);

  expect(screen.getByText(SAMPLE_TOTAL)).toBeOnTheScreen();
});

test('with the run used, an empty form leads to the Paywall', async () => {
  await openSimulator({ device: { lastSimulationOn: '2027-01-04' } });

  await pressControl(SUBMIT_LABEL);

  expect(screen.getByText('Kijitsu Pro')).toBeOnTheScreen();
});

test('the allowance returns on 1 January', async () => {
  const services = await openSimulator({ today: '2026-12-31' });
  await spendFreeRun();
  await pressControl('Back');
  expect(screen.getByText(USED_TEXT)).toBeOnTheScreen();

  await resumeOn(services, '2027-01-01');

  expect(screen.getByText(UNUSED_TEXT)).toBeOnTheScreen();
});

test('a Pro user runs again without a confirmation', async () => {
  const services = await openSimulator({
    isPro: true,
    simulationRuns: [buildSimulationRun()],
  });
  await typeSampleAmounts();

  await pressControl(SUBMIT_LABEL);

  expect((await readSavedData(services)).simulationRuns).toHaveLength(2);
});
