import { screen } from '@testing-library/react-native';
import { getProfileAt } from '../../../src/domain/company/profileHistory';
import { buildCompanyData, getEvent, withEventFields } from '../../builders';
import { openCompanyForm } from '../../flows';
import {
  pressControl,
  readCompanyData,
  renderApp,
  typeText,
} from '../../renderApp';

const companyData = buildCompanyData({ setupDate: '2026-05-01' });

async function openForm(data = companyData) {
  const services = await renderApp({ companies: [data] });
  await openCompanyForm();
  return services;
}

test('renaming asks nothing and keeps every memo', async () => {
  const events = companyData.events.map(event => ({
    ...event,
    memo: `memo of ${event.id}`,
  }));
  const services = await openForm({ ...companyData, events });

  await typeText('Company name', 'Renamed KK');
  await pressControl('Save');

  expect(await readCompanyData(services)).toMatchObject({
    company: { name: 'Renamed KK' },
    events,
  });
});

test('a consumption tax change preselects this fiscal year', async () => {
  await openForm();

  await pressControl('Exempt', 'radio');
  await pressControl('Save');

  expect(
    screen.getByRole('radio', { name: 'This fiscal year, From 1 April 2026' }),
  ).toBeChecked();
});

test("the half-year scheme starts next month and keeps January's payment", async () => {
  const services = await openForm();
  await pressControl('Half-year withholding scheme', 'switch');
  await pressControl('Save');
  expect(
    screen.getByRole('radio', { name: 'A month I choose, From February 2027' }),
  ).toBeChecked();

  await pressControl('Save these changes');

  const data = await readCompanyData(services);
  expect(getEvent(data, 'withholding_monthly', '2027-01').due).toBe(
    '2027-02-10',
  );
  expect(getEvent(data, 'withholding_half_year').period).toBe(
    '2027-02..2027-06',
  );
});

test.each([
  {
    option: /^Next fiscal year/,
    expectedStatuses: ['taxable', 'taxable', 'exempt'],
  },
  {
    option: /^This fiscal year/,
    expectedStatuses: ['taxable', 'exempt', 'exempt'],
  },
  {
    option: /^It was wrong from the start/,
    expectedStatuses: ['exempt', 'exempt', 'exempt'],
  },
])(
  '$option gives $expectedStatuses for last, this and next year',
  async ({ option, expectedStatuses }) => {
    const services = await openForm();
    await pressControl('Exempt', 'radio');
    await pressControl('Save');

    await pressControl(option, 'radio');
    await pressControl('Save these changes');

    const { company, fiscalYears } = await readCompanyData(services);
    expect(
      fiscalYears.map(
        year => getProfileAt(company, year.endDate).consumptionStatus,
      ),
    ).toEqual(expectedStatuses);
  },
);

test('the sheet marks a removed deadline that has a memo', async () => {
  const { id } = getEvent(companyData, 'consumption_final', '2026-04..2027-03');
  await openForm(withEventFields(companyData, id, { memo: 'Draft sent' }));

  await pressControl('Exempt', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Removed' })).toBeOnTheScreen();
  expect(screen.getByText('Has a memo')).toBeOnTheScreen();
});

test('the sheet shows a postponed deadline with both dates', async () => {
  await openForm();
  await pressControl(/^More settings/);

  await pressControl('Corporate tax filing extension', 'switch');
  await pressControl('Save');

  expect(
    screen.getAllByText('31 May 2027 → 30 Jun 2027 · FY Mar 2027'),
  ).toHaveLength(2);
});

test('leaving with unsaved changes asks first', async () => {
  await openForm();
  await typeText('Company name', 'Renamed KK');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Company name')).toHaveDisplayValue(
    'Renamed KK',
  );
});

test('a failed save keeps the form open with its values', async () => {
  const services = await openForm();
  await typeText('Company name', 'Renamed KK');
  services.storage.faults.setMode('fail');

  await pressControl('Save');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue(
    'Renamed KK',
  );
});
