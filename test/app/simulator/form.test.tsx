import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_PROFILE } from '../../../src/domain/company/taxProfile';
import { buildCompanyData } from '../../builders';
import { pressControl, readSavedData, typeText } from '../../renderApp';
import {
  openSimulator,
  SUBMIT_LABEL,
  typeSampleAmounts,
} from './simulatorFlows';

test('a typed amount is echoed in 万円 and 億円, and is not rewritten', async () => {
  await openSimulator();

  await typeText('Taxable sales', '１２０，０００，０００円');

  expect(screen.getByText('¥120,000,000')).toBeOnTheScreen();
  expect(screen.getByText('1億2,000万円')).toBeOnTheScreen();
  expect(
    screen.getByDisplayValue('１２０，０００，０００円'),
  ).toBeOnTheScreen();
});

test('the form says how to enter a loss', async () => {
  await openSimulator();

  expect(screen.getByText(/For a loss, enter 0/)).toBeOnTheScreen();
});

test.each([
  ['', /^Enter an amount/],
  ['-500', /can't be negative/],
  ['1.5', /without a decimal point/],
  ['0x10', /in digits/],
  ['1000000000001', /1 trillion or less/],
])('submitting %j names the cause', async (input, expectedMessage) => {
  await openSimulator();
  await typeSampleAmounts();
  await typeText('Taxable income', input);

  await pressControl(SUBMIT_LABEL);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an error waits until the field loses focus', async () => {
  await openSimulator();
  await fireEvent(screen.getByLabelText('Taxable income'), 'focus');
  await typeText('Taxable income', '1.');
  expect(screen.queryByText(/decimal point/)).not.toBeOnTheScreen();

  await fireEvent(screen.getByLabelText('Taxable income'), 'blur');

  expect(screen.getByText(/decimal point/)).toBeOnTheScreen();
});

test('the ¥10M question is asked only in the lower bracket', async () => {
  await openSimulator();

  await pressControl('Over ¥100M', 'radio');

  expect(screen.queryByText('Capital exceeds ¥10M')).not.toBeOnTheScreen();
});

test('the chosen year and switches reach the run', async () => {
  const services = await openSimulator({ isPro: true });
  await typeSampleAmounts();
  await pressControl(/^Switch fiscal year: FY Mar 2027/);
  await pressControl(/^FY Mar 2028/, 'radio');
  await pressControl('Capital exceeds ¥10M', 'switch');
  await pressControl('Amounts include consumption tax', 'switch');

  await pressControl(SUBMIT_LABEL);

  expect((await readSavedData(services)).simulationRuns).toMatchObject([
    {
      fiscalYearStart: '2027-04-01',
      isCapitalOver10m: true,
      isTaxIncluded: true,
    },
  ]);
});

test("the status on the year's last day decides whether sales are asked", async () => {
  const companyData = buildCompanyData({
    consumptionStatus: 'taxable',
    profileHistory: [
      { ...DEFAULT_PROFILE, yearEndMonth: 3, validUntil: '2027-02-28' },
    ],
  });
  await openSimulator({ companies: [companyData] });
  expect(screen.getByLabelText('Taxable sales')).toBeOnTheScreen();

  await pressControl(/^Switch fiscal year/);
  await pressControl(/^FY Mar 2026/, 'radio');

  expect(screen.queryByLabelText('Taxable sales')).not.toBeOnTheScreen();
});

test('a first year is estimated for its own months', async () => {
  const companyData = buildCompanyData({
    incorporatedOn: '2026-11-16',
    consumptionStatus: 'exempt',
  });
  await openSimulator({ isPro: true, companies: [companyData] });
  await typeText('Taxable income', '0');

  await pressControl(SUBMIT_LABEL);

  expect(
    screen.getByRole('button', { name: /^Inhabitant tax.*¥23,200$/ }),
  ).toBeOnTheScreen();
});
