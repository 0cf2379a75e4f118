import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../../builders';
import { buildSimulationRun } from '../../buildSimulationRun';
import { pressControl } from '../../renderApp';
import { openSimulator, SAMPLE_TOTAL } from './simulatorFlows';

/** Run `n` has an income of `n` yen, and belongs to `companyIds[n - 1]`. */
function buildRuns(companyIds: string[]) {
  return companyIds.map((companyId, index) =>
    buildSimulationRun({
      id: `run-${index + 1}`,
      companyId,
      taxableIncome: index + 1,
    }),
  );
}

function listShownIncomes() {
  return screen
    .getAllByText(/Income ¥/)
    .map(subtitle => /Income ¥(\d+)/.exec(subtitle.children.join(''))?.[1]);
}

const FOUR_RUNS = buildRuns(Array(4).fill('company-1'));

test('the form lists the three latest runs, newest first', async () => {
  await openSimulator({ isPro: true, simulationRuns: FOUR_RUNS });

  expect(listShownIncomes()).toEqual(['4', '3', '2']);
});

test('the history lists every run', async () => {
  await openSimulator({ isPro: true, simulationRuns: FOUR_RUNS });

  await pressControl('Show all 4');

  expect(listShownIncomes()).toEqual(['4', '3', '2', '1']);
});

test("another company's runs are left out, but not a deleted company's", async () => {
  await openSimulator({
    isPro: true,
    companies: [buildCompanyData(), buildCompanyData({ id: 'company-2' })],
    simulationRuns: buildRuns(['company-1', 'company-2', 'deleted-company']),
  });

  expect(listShownIncomes()).toEqual(['3', '1']);
});

test('an earlier run opens its result', async () => {
  await openSimulator({ isPro: true, simulationRuns: [buildSimulationRun()] });

  await pressControl(new RegExp(`^FY Mar 2027, ${SAMPLE_TOTAL}`));

  expect(screen.getByText('¥1,835,300')).toBeOnTheScreen();
});

test('an empty history leads back to the form', async () => {
  await openSimulator();
  await pressControl('Earlier estimates');

  await pressControl('Go to the simulator');

  expect(screen.getByLabelText('Taxable income')).toBeOnTheScreen();
});
