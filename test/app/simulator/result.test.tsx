import { screen } from '@testing-library/react-native';
import type { SimulationRun } from '../../../src/domain/simulator/simulationRun';
import { buildCompanyData } from '../../builders';
import { buildSimulationRun } from '../../buildSimulationRun';
import { pressControl, type AppOptions } from '../../renderApp';
import { openSimulator, SAMPLE_TOTAL } from './simulatorFlows';

async function openResult(
  fields: Partial<SimulationRun> = {},
  options: AppOptions = {},
): Promise<void> {
  await openSimulator({
    simulationRuns: [buildSimulationRun(fields)],
    ...options,
  });
  await pressControl('See the last result');
}

test.each([
  'Corporate 47%',
  'Local 22%',
  'Consumption 31%',
  '¥1,835,300',
  '¥860,400',
  '¥1,200,000',
  /estimate only.*standard rates, all sales and purchases at 10%/,
])('the result shows %s', async expectedText => {
  await openResult();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the result keeps the tab bar', async () => {
  await openResult();

  expect(screen.getByRole('tab', { name: 'Simulator' })).toBeSelected();
});

test('a tax shows its bases and rates on request', async () => {
  await openResult();
  expect(screen.queryByText('¥8,000,000 × 15%')).not.toBeOnTheScreen();

  await pressControl('Corporate tax, ¥1,664,000');

  expect(screen.getByText('¥8,000,000 × 15%')).toBeOnTheScreen();
  expect(screen.getByText('¥2,000,000 × 23.2%')).toBeOnTheScreen();
});

test('a refund is shown apart from the total to pay', async () => {
  await openResult({ sales: 2_000_000, purchases: 8_000_000 });

  expect(screen.getByText('Estimated refund: ¥600,000')).toBeOnTheScreen();
  expect(screen.getByText('¥2,695,700')).toBeOnTheScreen();
});

test.each<[Partial<SimulationRun>, RegExp]>([
  [{ capitalBracket: 'over_100m' }, /^At least ¥/],
  [{ capitalBracket: 'over_100m' }, /^Not included$/],
  [{ fiscalYearStart: '2027-04-01', fiscalYearEnd: '2028-03-31' }, /uses 19%/],
  [{ consumptionStatus: 'exempt' }, /no consumption tax and gets no refund/],
  [{ monthCount: 5, wholeMonthCount: 4 }, /shorter than 12 months/],
])('a run with %j shows %s', async (fields, expectedText) => {
  await openResult(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an ordinary run shows none of the special notices', async () => {
  await openResult();

  expect(
    screen.queryByText(/At least|Not included|19%|refund|shorter than/),
  ).not.toBeOnTheScreen();
});

test('the stored results are shown, not a new calculation', async () => {
  const { results } = buildSimulationRun();

  await openResult({ taxableIncome: 1, results });

  expect(screen.getByText(SAMPLE_TOTAL)).toBeOnTheScreen();
});

test('the payment link opens the final return', async () => {
  await openResult();

  await pressControl('Payment due, Mon 31 May');

  expect(
    screen.getByText('Corporation Tax Act, Arts. 74, 75-2'),
  ).toBeOnTheScreen();
});

test('under a filing extension the link opens the estimated payment', async () => {
  const companies = [buildCompanyData({ hasFilingExtension: true })];
  await openResult({}, { companies });

  await pressControl('Estimated payment due, Mon 31 May');

  expect(screen.getByText('Corporation Tax Act, Art. 75(7)')).toBeOnTheScreen();
});

test('the run of a deleted company is shown without a payment link', async () => {
  await openResult({ companyId: 'deleted-company' });

  expect(screen.getByText('Deleted company')).toBeOnTheScreen();
  expect(screen.queryByText('Payment due')).not.toBeOnTheScreen();
});

test("editing returns to the form with the run's inputs", async () => {
  await openResult({ isTaxIncluded: true });

  await pressControl(/^Edit the figures/);

  expect(screen.getByLabelText('Taxable sales')).toHaveDisplayValue('30000000');
  expect(
    screen.getByRole('switch', { name: 'Amounts include consumption tax' }),
  ).toBeChecked();
});

test('deleting the run returns to the form', async () => {
  await openResult();

  await pressControl('Delete this estimate');
  await pressControl('Delete');

  expect(screen.getByLabelText('Taxable income')).toBeOnTheScreen();
  expect(screen.queryByText(SAMPLE_TOTAL)).not.toBeOnTheScreen();
});
